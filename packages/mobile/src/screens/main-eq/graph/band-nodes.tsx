import { findBand, handleOf, isHarmonic, type Band } from '@musical-eq/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useEqStore, useScale } from '../../../stores/eq-store';
import { useViewStore } from '../../../stores/view-store';
import { HandleSpot } from './handle-spot';
import { nodeAccess } from './node-access';
import { NodeFace } from './node-face';
import type { PlotProps } from './use-plot';

const DIAMOND = (
  <View
    pointerEvents="none"
    className="h-4 w-4 rotate-45 rounded-sm border-[1.5px] border-chosen bg-card"
  />
);

function OutOfKeyHandle({ plot, band }: PlotProps & { band: Band }) {
  return (
    <HandleSpot
      aria-hidden
      testID={`out-of-key-handle-${band.index}`}
      handle={handleOf(plot, band, 'outOfKey')}
      raised
    >
      {DIAMOND}
    </HandleSpot>
  );
}

const BandNode = memo(function BandNode({ plot, index }: PlotProps & { index: number }) {
  const band = useEqStore(({ state }) => findBand(state, index));
  const selected = useViewStore((view) => view.selectedIndex === index);
  const scale = useScale();
  if (!band) return null;
  return (
    <>
      {selected && isHarmonic(band.type) && <OutOfKeyHandle plot={plot} band={band} />}
      <HandleSpot
        testID={`band-node-${index}`}
        handle={handleOf(plot, band)}
        raised={selected}
        {...nodeAccess(band, scale)}
      >
        <NodeFace
          number={index + 1}
          selected={selected}
          enabled={band.enabled}
          solo={band.solo}
          channel={band.channel}
        />
      </HandleSpot>
    </>
  );
});

/** Each node follows its own band, so a drag renders one of them. */
export function BandNodes({ plot }: PlotProps) {
  const indexes = useEqStore(useShallow(({ state }) => state.bands.map((band) => band.index)));
  return indexes.map((index) => <BandNode key={index} plot={plot} index={index} />);
}
