import { clamp, findBand, formatDb } from '@musical-eq/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { SlidingView } from '../../components/live/sliding-view';
import { onMeters } from '../../services/audio/frames';
import { heardState } from '../../stores/heard-state';
import { usePalette } from '../../theme/theme';
import { MeterText } from '../../components/live/meter-text';
import type { BandProps } from './band-state';

/** Frames end with the sound, perhaps in the middle of a long release. */
const NO_FRAME_MS = 500;
const MIRRORED = { transform: [{ scaleX: -1 }] };

function onGainChange(index: number, listener: (changeDb: number) => void) {
  const rest = () => listener(0);
  let timer: ReturnType<typeof setTimeout> | undefined;
  rest();
  const stop = onMeters(({ gainChangeDb }) => {
    clearTimeout(timer);
    timer = setTimeout(rest, NO_FRAME_MS);
    listener(gainChangeDb[index]);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** Reduction grows to the left of the middle and expansion to the right, each up to the range. */
export function GainChangeMeter({ index }: BandProps) {
  const { t } = useTranslation('panels');
  const fill = { backgroundColor: usePalette().fine };
  const follow = useMemo(() => {
    const half = (sign: number) => (slideTo: (fraction: number) => void) =>
      onGainChange(index, (changeDb) => {
        const rangeDb = findBand(heardState(), index)?.dynamics?.rangeDb;
        slideTo(rangeDb ? clamp((sign * changeDb) / rangeDb, 0, 1) : 0);
      });
    const text = (show: (text: string) => void) =>
      onGainChange(index, (changeDb) => show(formatDb(changeDb)));
    return { reduction: half(-1), expansion: half(1), text };
  }, [index]);

  return (
    <View role="group" aria-label={t('dynamics.change')} className="gap-1.5 pb-1">
      <View className="flex-row items-center justify-between">
        <Label tone="muted">{t('dynamics.change')}</Label>
        <MeterText follow={follow.text} width={72} testID="gain-change" />
      </View>
      <View className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full">
        <View testID="reduction-bar" className="flex-1 overflow-hidden bg-track" style={MIRRORED}>
          <SlidingView follow={follow.reduction} style={fill} />
        </View>
        <View testID="expansion-bar" className="flex-1 overflow-hidden bg-track">
          <SlidingView follow={follow.expansion} style={fill} />
        </View>
      </View>
      <View className="flex-row justify-between">
        <Label size="axis" tone="muted">
          {t('dynamics.reduction')}
        </Label>
        <Label size="axis" tone="muted">
          {t('dynamics.expansion')}
        </Label>
      </View>
    </View>
  );
}
