import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { ProgressLine } from '../../components/progress-line';
import { cancelDetection, startDetection, useDetectionStore } from '../../stores/detection-store';
import { Warning } from '../parts/warning';
import { DetectionResult } from './detection-result';

export function DetectButton() {
  const { t } = useTranslation('panels');
  const running = useDetectionStore(({ state }) => state === 'listening' || state === 'analysing');
  return (
    <Pill
      label={t(running ? 'detect.cancel' : 'detect.start')}
      onPress={running ? cancelDetection : () => void startDetection()}
    />
  );
}

/** Progress, the result or what went wrong. It is always mounted, so that changes are announced. */
export function DetectionStatus() {
  const { t } = useTranslation('panels');
  const { state, progress, detection, error } = useDetectionStore();
  return (
    <View aria-live="polite" testID="detection">
      {(state === 'listening' || state === 'analysing') && (
        <View className="gap-1.5 pb-2">
          <Label size="caption" tone="muted">
            {t(`detect.${state}`)}
          </Label>
          <ProgressLine label={t('detect.progress')} percent={Math.round(progress * 100)} />
        </View>
      )}
      {error ? <Warning>{error}</Warning> : null}
      {detection && <DetectionResult detection={detection} />}
    </View>
  );
}
