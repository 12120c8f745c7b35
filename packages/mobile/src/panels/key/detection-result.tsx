import {
  buildScale,
  formatHz,
  isRetuned,
  LOW_CONFIDENCE,
  scaleTypeOf,
  type Key,
  type KeyDetection,
} from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { keyName } from '../../locales/key-name';
import {
  applyDetectedTuning,
  applyDetection,
  cancelDetection,
  useDetectionStore,
} from '../../stores/analysis/detection-store';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { Warning } from '../parts/warning';

interface OfferProps {
  name: string;
  note: string;
  applied: boolean;
  onApply: () => void;
}

function Offer({ name, note, applied, onApply }: OfferProps) {
  const { t } = useTranslation('panels');
  return (
    <View className="min-h-touch flex-row items-center justify-between gap-2">
      <View className="shrink">
        <Label size="value">{name}</Label>
        <Label size="caption" tone="muted">
          {note}
        </Label>
      </View>
      {applied ? (
        <View className="flex-row items-center gap-1">
          <Icon name="check" size={14} tone="fine" />
          <Label size="pill">{t('detect.applied')}</Label>
        </View>
      ) : (
        <Pill
          label={t('detect.apply')}
          aria-label={t('detect.applyNamed', { name })}
          onPress={onApply}
        />
      )}
    </View>
  );
}

/** The key, its runner-up and the tuning, each one tap from the slot that they were found for. */
export function DetectionResult({ detection }: { detection: KeyDetection }) {
  const { t } = useTranslation('panels');
  const slot = useDetectionStore((store) => store.slot);
  const scale = useSongHarmony((harmony) => harmony.scaleSlots[slot].scale);
  const { confidence, runnerUp, tuningA4Hz } = detection;
  const offer = (key: Key) => ({
    name: keyName(buildScale(key.root, key.mode)),
    applied: scale.root === key.root && scaleTypeOf(scale) === key.mode,
    onApply: () => applyDetection(key),
  });
  // A slot left retuned by another song needs the way back to 440 Hz too.
  const offersTuning = isRetuned(detection) || isRetuned(scale);

  return (
    <View className="mb-1 flex-row items-start rounded-lg bg-raised py-1 pl-3">
      <View className="flex-1">
        {confidence < LOW_CONFIDENCE && <Warning>{t('detect.low')}</Warning>}
        <Offer
          {...offer(detection)}
          note={t('detect.confidence', { percent: Math.floor(confidence * 100) })}
        />
        {runnerUp && <Offer {...offer(runnerUp)} note={t('detect.runnerUp')} />}
        {offersTuning && (
          <Offer
            name={t('detect.tuning', { hz: formatHz(tuningA4Hz) })}
            note={t('detect.tuningNote')}
            applied={Math.abs(scale.tuningA4Hz - tuningA4Hz) < 0.1}
            onApply={applyDetectedTuning}
          />
        )}
      </View>
      <IconButton icon="x" tone="muted" label={t('detect.dismiss')} onPress={cancelDetection} />
    </View>
  );
}
