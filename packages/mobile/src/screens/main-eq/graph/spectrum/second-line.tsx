import { smoothSpectrum, spectrumHeight, spectrumPath, toUnits } from '@musical-eq/core';
import { memo } from 'react';
import { useStore } from 'zustand';
import { useSetterRef } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { yielding } from '../../../../services/frame-throttle';
import { secondSpectrum } from '../../../../stores/listening/second-spectrum';
import { latestSpectrum } from '../../../../stores/listening/spectrum-store';
import { memoLast } from '../../../../stores/memo-last';
import { usePalette } from '../../../../theme/theme';
import { drawnPlot, onDrawnView } from '../drawn-view';
import { Layer } from '../layer';
import type { PlotProps } from '../use-plot';

/** A line that moves with the sound is painted small, as the spectrum is. */
const PIXELS = { still: 450_000, moving: 150_000 };

const smoothed = memoLast(smoothSpectrum);
const onFrameOrView = anyOf(onDrawnView, yielding(latestSpectrum.subscribe));

/** The second track's spectrum as one line. In the plugin it is the sidechain input's, as it plays. */
export const SecondLine = memo(function SecondLine({ plot }: PlotProps) {
  const palette = usePalette();
  const wholeTrack = useStore(secondSpectrum);
  const moves = useStore(latestSpectrum, (frame) => frame?.sidechain !== undefined);
  const line = useSetterRef<string>();

  useRedraw(moves ? onFrameOrView : onDrawnView, () => {
    const levelsDb = wholeTrack ?? latestSpectrum.getState()?.sidechain;
    if (levelsDb) line.current?.(spectrumPath(smoothed(levelsDb), drawnPlot(), 'line'));
  });

  if (!wholeTrack && !moves) return null;
  const height = spectrumHeight(plot);
  return (
    <Layer
      width={plot.width}
      height={height}
      top={plot.height - height}
      pixels={PIXELS[moves ? 'moving' : 'still']}
    >
      <DirectPath
        ref={line}
        testID="second-line"
        fill="none"
        stroke={palette.second}
        strokeWidth={toUnits(1.5)}
      />
    </Layer>
  );
});
