import { spectrumPath } from '@musical-eq/core';
import { memo } from 'react';
import { useLive } from '../../../components/live/live';
import { LivePath } from '../../../components/live/live-path';
import { useRedraw } from '../../../hooks/use-redraw';
import { onSpectrum } from '../../../services/audio/frames';
import { yielding } from '../../../services/pace';
import { liveSpectrum, useSpectrumStore } from '../../../stores/spectrum-store';
import { usePalette } from '../../../theme/theme';
import { Layer, units } from './layer';
import type { PlotProps } from './use-plot';

const onNewSpectrum = yielding(onSpectrum);
const never = () => () => undefined;

/** The sound before the equalizer is a plain fill, and the sound after it has an outline. */
export const SpectrumLayer = memo(function SpectrumLayer({ plot }: PlotProps) {
  const { ink } = usePalette();
  const frozen = useSpectrumStore((spectrum) => spectrum.frozen);
  const before = useLive<string>();
  const after = useLive<string>();

  useRedraw(frozen ? never : onNewSpectrum, () => {
    const frame = frozen ?? liveSpectrum.getState();
    if (!frame) return;
    before.current?.(spectrumPath(frame.before, plot));
    after.current?.(spectrumPath(frame.after, plot));
  });

  return (
    <Layer {...plot}>
      <LivePath ref={before} testID="spectrum-before" fill={ink} fillOpacity={0.08} />
      <LivePath
        ref={after}
        testID="spectrum-after"
        fill={ink}
        fillOpacity={0.07}
        stroke={ink}
        strokeOpacity={0.3}
        strokeWidth={units(0.75)}
        strokeLinejoin="bevel"
      />
    </Layer>
  );
});
