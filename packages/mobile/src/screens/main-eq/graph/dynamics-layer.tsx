import { dynamicsPaths, MAX_BANDS, type Plot, type Samples } from '@musical-eq/core';
import { memo, useCallback, useRef } from 'react';
import { useLive } from '../../../components/live/live';
import { LivePath } from '../../../components/live/live-path';
import { useRedraw } from '../../../hooks/use-redraw';
import { onMeters } from '../../../services/audio/frames';
import { yieldToFinger } from '../../../services/pace';
import { usePalette } from '../../../theme/theme';
import { graphPort } from './graph-port';
import { Layer, units } from './layer';

interface DynamicsLayerProps {
  plot: Plot;
  samples: Samples;
}

/** Where the dynamics have moved each band, and the selected band's shape as it is now heard. */
export const DynamicsLayer = memo(function DynamicsLayer({ plot, samples }: DynamicsLayerProps) {
  const paint = { fill: 'none', stroke: usePalette().fine, strokeLinejoin: 'bevel' } as const;
  const markers = useLive<string>();
  const shape = useLive<string>();
  const changesDb = useRef<number[]>(new Array(MAX_BANDS).fill(0));
  const onChanges = useCallback(
    (changed: () => void) =>
      onMeters(({ gainChangeDb }) => {
        changesDb.current = gainChangeDb;
        yieldToFinger(changed);
      }),
    [],
  );

  useRedraw(onChanges, () => {
    const paths = dynamicsPaths({ ...graphPort.scene(), plot }, changesDb.current, samples);
    markers.current?.(paths.markers);
    shape.current?.(paths.shape);
  });

  return (
    <Layer {...plot}>
      <LivePath ref={shape} testID="dynamic-shape" strokeWidth={units(1)} {...paint} />
      <LivePath ref={markers} strokeWidth={units(2)} strokeLinecap="round" {...paint} />
    </Layer>
  );
});
