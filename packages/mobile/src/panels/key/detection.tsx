import { formatClock } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { usePlayerParts } from '../../components/player-parts';
import { ProgressLine } from '../../components/progress-line';
import {
  cancelDetection,
  isDetecting,
  useDetectionStore,
} from '../../stores/analysis/detection-store';
import { Warning } from '../parts/warning';
import { DetectionResult } from './detection-result';

export function DetectButton() {
  const { t } = useTranslation('panels');
  const running = useDetectionStore(isDetecting);
  const { detectKey } = usePlayerParts();
  if (!detectKey) return null;
  return (
    <Pill
      label={t(running ? 'detect.cancel' : 'detect.start')}
      onPress={running ? cancelDetection : detectKey}
    />
  );
}

/** Progress, the result or what went wrong. It is always mounted, so that changes are announced. */
export function DetectionStatus() {
  const { t } = useTranslation(['panels', 'analysis']);
  const { state, source, progress, detection, error } = useDetectionStore();
  const span = 'fromSec' in source && {
    from: formatClock(source.fromSec),
    to: formatClock(source.toSec),
  };
  const heard = t(`analysis:heard.${source.kind}`, { ...span });
  return (
    <View aria-live="polite" testID="detection">
      {(state === 'listening' || state === 'analysing') && (
        <View className="gap-1.5 pb-2">
          <Label size="caption" tone="muted">
            {t(`analysis:hearing.${source.kind}`, { ...span })}
          </Label>
          <ProgressLine label={t('detect.progress')} percent={Math.round(progress * 100)} />
        </View>
      )}
      {error ? <Warning>{error}</Warning> : null}
      {detection && <DetectionResult detection={detection} />}
      {(state === 'done' || state === 'failed') && (
        <Label size="caption" tone="muted" className="pb-1">
          {heard}
        </Label>
      )}
    </View>
  );
}
