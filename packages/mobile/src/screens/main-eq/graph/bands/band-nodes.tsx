import { findBand, handleOf, isHarmonic, overlapping, type Band } from '@musical-eq/core';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { useHeard, useScale } from '../../../../stores/listening/heard-state';
import { useViewStore } from '../../../../stores/view/view-store';
import { usePrimaryIndex, useSelectedIndices } from '../../../../stores/view/selected-bands';
import { HandleSpot } from './handle-spot';
import { nodeAccess } from './node-access';
import { NodeFace } from './node-face';
import { useRestingBands, type PlotProps } from '../use-plot';

const DIAMOND = (
  <View
    pointerEvents="none"
    className="h-4 w-4 rounded-sm border-[1.5px] border-off-key bg-card"
    style={{ transform: [{ rotate: '45deg' }] }}
  />
);

/** The band as it was before a finger took it or its group, since a drag changes only a node's place. */
function useBandAtRest(index: number) {
  const selected = useViewStore((view) => view.selection.indices.includes(index));
  const gripped = useGraphStore(({ grips }) =>
    grips.some((grip) => selected || grip.index === index),
  );
  const atRest = useRef<Band>(undefined);
  const band = useHeard((state) => (gripped && atRest.current) || findBand(state, index));
  atRest.current = band;
  return band;
}

interface BandNodeProps {
  index: number;
  pile: number;
  /** The number of selected bands if this is one of them, and else 0. */
  groupSize: number;
  primary: boolean;
}

const BandNode = memo(function BandNode({ index, pile, groupSize, primary }: BandNodeProps) {
  const band = useBandAtRest(index);
  const selected = groupSize > 0;
  const scale = useScale();
  if (!band) return null;
  const spot = { index, selected };
  return (
    <>
      {primary && isHarmonic(band.type) && (
        <HandleSpot aria-hidden testID={`out-of-key-handle-${index}`} kind="outOfKey" {...spot}>
          {DIAMOND}
        </HandleSpot>
      )}
      <HandleSpot
        testID={`band-node-${index}`}
        kind="node"
        {...spot}
        {...nodeAccess(band, scale, groupSize)}
      >
        <NodeFace
          number={index + 1}
          selected={selected}
          enabled={band.enabled}
          solo={band.solo}
          channel={band.channel}
          harmonic={isHarmonic(band.type)}
          dynamic={band.dynamics?.enabled === true}
          pile={pile}
        />
      </HandleSpot>
    </>
  );
});

export const BandNodes = memo(function BandNodes({ plot }: PlotProps) {
  const indexes = useHeard(useShallow((state) => state.bands.map((band) => band.index)));
  const nodes = useRestingBands().map((band) => handleOf(plot, band));
  const selected = useSelectedIndices();
  const primary = usePrimaryIndex();

  /** The node on top of a pile carries its count. Selected nodes lie over the others. */
  function pileOn(index: number): number {
    const node = nodes.find(({ band }) => band.index === index);
    const pile = node ? overlapping(nodes, node).map(({ band }) => band.index) : [];
    const top = pile.filter((each) => selected.includes(each)).at(-1) ?? pile.at(-1);
    return top === index ? pile.length : 1;
  }

  return indexes.map((index) => (
    <BandNode
      key={index}
      index={index}
      primary={index === primary}
      pile={pileOn(index)}
      groupSize={selected.includes(index) ? selected.length : 0}
    />
  ));
});
