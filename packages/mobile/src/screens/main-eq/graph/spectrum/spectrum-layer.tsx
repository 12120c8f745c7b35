import {
  spectrumHeight,
  spectrumPath,
  TINT_STEPS,
  tintPaths,
  toUnits,
  type ByKey,
} from '@musical-eq/core';
import { memo, useRef } from 'react';
import { useSetterRef, type Setter } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { useScale } from '../../../../stores/listening/heard-state';
import { usePalette } from '../../../../theme/theme';
import { drawnPlot, onDrawnView } from '../drawn-view';
import { KeyPaths } from '../keyboard/key-paths';
import { Layer } from '../layer';
import { onShownSpectrum, shownSpectrum, SILENCE } from './shown-spectrum';
import { useMotion, usePixels } from '../motion';
import type { PlotProps } from '../use-plot';

/** The stripes begin a little under the cover's top, so that none shows round its edge. */
const COVER_OVERLAP = 4;
const STEPS = Array.from({ length: TINT_STEPS }, (_, step) => (step + 1) / TINT_STEPS);

/** Still stripes in the notes' colours, on grey. In-key ones are brighter too. */
function Tint({ width, height, top }: { width: number; height: number; top: number }) {
  const palette = usePalette();
  const scale = useScale();
  const ground = useSetterRef<string>();
  const steps = useRef<(Setter<ByKey> | null)[]>([]);

  useRedraw(onDrawnView, () => {
    ground.current?.(`M${toUnits(1)} 0H${toUnits(width - 1)}V${toUnits(height)}H${toUnits(1)}Z`);
    tintPaths(drawnPlot(), scale).forEach((paths, step) => steps.current[step]?.(paths));
  });

  return (
    <Layer width={width} height={height} top={top} uniform="down">
      <DirectPath ref={ground} fill={palette['spectrum-after']} />
      {STEPS.map((strength, step) => (
        <KeyPaths
          key={step}
          ref={(show) => void (steps.current[step] = show)}
          name={`tint-${step}`}
          opacity={0.95 * strength}
          outOfKeyOpacity={0.8 * strength}
        />
      ))}
    </Layer>
  );
}

const onChange = anyOf(onShownSpectrum, onDrawnView);

/**
 * Only two plain fills move. One covers the stripes above the sound after the EQ. The other lays the
 * sound before it over them in grey, so what the EQ adds is bright, and what it takes out is grey.
 */
export const SpectrumLayer = memo(function SpectrumLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const rough = useMotion((motion) => motion === 'edit');
  const pixels = usePixels('spectrum');
  const [before, after] = [useSetterRef<string>(), useSetterRef<string>()];
  const { width } = plot;
  const height = spectrumHeight(plot);
  const top = plot.height - height;

  useRedraw(onChange, () => {
    const frame = shownSpectrum() ?? SILENCE;
    after.current?.(spectrumPath(frame.after, drawnPlot(), 'above', rough));
    before.current?.(spectrumPath(frame.before, drawnPlot(), 'below', rough));
  });

  return (
    <>
      <Tint width={width} height={Math.max(0, height - COVER_OVERLAP)} top={top + COVER_OVERLAP} />
      <Layer {...{ width, height, top }} testID="spectrum-layer" pixels={pixels} aspect={3}>
        <DirectPath ref={after} testID="spectrum-after" fill={palette.well} />
        <DirectPath
          ref={before}
          testID="spectrum-before"
          fill={palette['spectrum-before']}
          fillOpacity={0.4}
        />
      </Layer>
    </>
  );
});
