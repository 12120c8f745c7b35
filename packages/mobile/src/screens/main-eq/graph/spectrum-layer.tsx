import { spectrumPath } from '@musical-eq/core';
import { memo, useEffect } from 'react';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { onSpectrum } from '../../../services/audio/frames';
import { shownSpectrum } from '../../../stores/freeze-actions';
import { useGraphStore } from '../../../stores/graph-store';
import { usePalette } from '../../../theme/theme';
import { AnimatedPath, Layer } from './layer';
import type { PlotProps } from './use-plot';

/** The sound before the equalizer, faint, and after it, stronger: cuts show as the faint rest. */
export const SpectrumLayer = memo(function SpectrumLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const frozen = useGraphStore((graph) => graph.frozen);
  const before = useSharedValue('');
  const after = useSharedValue('');

  useEffect(() => {
    function draw(frame = shownSpectrum()) {
      if (!frame) return;
      before.value = spectrumPath(frame.before, plot);
      after.value = spectrumPath(frame.after, plot);
    }
    draw();
    return frozen ? undefined : onSpectrum(draw);
  }, [plot, frozen, before, after]);

  return (
    <Layer {...plot}>
      <AnimatedPath
        testID="spectrum-before"
        animatedProps={useAnimatedProps(() => ({ d: before.value }))}
        fill={palette.ink}
        fillOpacity={0.06}
      />
      <AnimatedPath
        testID="spectrum-after"
        animatedProps={useAnimatedProps(() => ({ d: after.value }))}
        fill={palette.ink}
        fillOpacity={0.09}
      />
    </Layer>
  );
});
