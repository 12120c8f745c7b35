import { formatClock, MIN_SIGNAL_SEC, wheelCode, type SongSummary } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { keyName } from '../../locales/key-name';
import { useAnalysisStore } from '../../stores/analysis/analysis-store';
import { useHeard, useScale } from '../../stores/listening/heard-state';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { useAtPlayhead, useDetectedSection, useKeyStatus } from './use-heard-key';

/** Key detection takes sound under about this level for silence. */
const SILENCE_LUFS = -50;

function whyNoKey({ loudnessLufs, durationSec }: SongSummary) {
  if ((loudnessLufs ?? -Infinity) < SILENCE_LUFS) return 'silent';
  return durationSec < MIN_SIGNAL_SEC ? 'short' : 'unpitched';
}

/** "Detected · 95% · 9B", and under it "Changes to A major at 1:58". */
export function KeyOrigin() {
  const { t } = useTranslation('analysis');
  const status = useKeyStatus();
  const section = useDetectedSection();
  const slots = useHeard((state) => state.scaleSlots);
  const timeline = useSongHarmony((harmony) => harmony.timeline);
  const isLive = useAnalysisStore(({ live }) => live !== null);
  const next = useAtPlayhead((positionSec) => timeline.find(({ atSec }) => atSec > positionSec));
  const scale = useScale();
  const summary = useAnalysisStore((analysis) => analysis.summary);
  const isAsAnalysed =
    status !== 'chosen' && section?.root === scale.root && section.mode === scale.name;

  const parts = [
    t(`origin.${status}`),
    isAsAnalysed && !isLive && `${Math.floor(100 * section.confidence)}%`,
    wheelCode(scale),
  ];
  return (
    <View testID="key-origin" className="pb-1">
      <Label size="caption" tone="muted">
        {parts.filter(Boolean).join(' · ')}
      </Label>
      {status === 'noKey' && summary && (
        <Label size="caption" tone="muted">
          {t(`whyNoKey.${whyNoKey(summary)}`, { seconds: MIN_SIGNAL_SEC })}
        </Label>
      )}
      {timeline.length > 0 && (
        <Label size="caption" tone="muted">
          {next
            ? t('origin.changes', {
                key: keyName(slots[next.slot].scale),
                time: formatClock(next.atSec),
              })
            : t('origin.stays')}
        </Label>
      )}
    </View>
  );
}
