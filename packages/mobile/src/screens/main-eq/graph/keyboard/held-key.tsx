import {
  clamp,
  KEY_HOLD_MS,
  midiToHz,
  pitchClassName,
  pitchClassOf,
  xOfHz,
} from '@musical-eq/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../../../components/label';
import { useSetterRef } from '../../../../components/direct/direct';
import { DirectSlide } from '../../../../components/direct/direct-slide';
import { eachFrame } from '../../../../services/frame-loop';
import { useScale } from '../../../../stores/listening/heard-state';
import { usePalette } from '../../../../theme/theme';
import type { PlotProps } from '../use-plot';

const WIDTH = 168;
/** A plain tap is over by then, and should flash no hint. */
const SHOWN_AFTER_MS = 150;

/** Says what holding a key will do, above the finger, and fills until it does. */
export function HeldKey({ plot, midi }: PlotProps & { midi: number }) {
  const { t } = useTranslation('gestures');
  const palette = usePalette();
  const scale = useScale();
  const fill = useSetterRef<number>();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const startMs = performance.now();
    const timer = setTimeout(() => setShown(true), SHOWN_AFTER_MS);
    const stop = eachFrame(() =>
      fill.current?.(Math.min(1, (performance.now() - startMs) / KEY_HOLD_MS)),
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [fill]);

  const inKey = scale.notes[pitchClassOf(midi)];
  const centre = xOfHz(plot, midiToHz(midi, scale.tuningA4Hz));
  return (
    <View
      testID="held-key"
      aria-hidden
      pointerEvents="none"
      className="absolute bottom-6 z-10 h-8 items-center justify-center overflow-hidden rounded-full border border-track bg-raised"
      style={{
        opacity: shown ? 1 : 0,
        width: WIDTH,
        left: clamp(centre - WIDTH / 2, 0, plot.width - WIDTH),
      }}
    >
      <DirectSlide
        ref={fill}
        style={{ backgroundColor: palette[inKey ? 'off-key-soft' : 'key-soft'] }}
      />
      <TextGrowth value={1.2}>
        <Label size="pill" numberOfLines={1}>
          {t(inKey ? 'holdToRemove' : 'holdToAdd', { note: pitchClassName(midi, scale) })}
        </Label>
      </TextGrowth>
    </View>
  );
}
