import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { HeldKey } from '../keyboard/held-key';
import { LassoOutline } from './lasso-outline';
import { RangeHandle } from '../bands/range-handle';
import { PulledTooth } from '../bands/tooth-tips';
import type { PlotProps } from '../use-plot';

/** What the gestures add to the plot. Each part is mounted only while it has something to show. */
export const GestureOverlays = memo(function GestureOverlays({ plot }: PlotProps) {
  const lassoing = useGraphStore((graph) => graph.lasso !== null);
  const pulled = useGraphStore(
    useShallow(({ grips }) => grips.flatMap(({ tooth }) => tooth?.midi ?? [])),
  );
  const heldKey = useGraphStore((graph) => graph.heldKey);
  return (
    <>
      {pulled.map((midi) => (
        <PulledTooth key={midi} midi={midi} />
      ))}
      <RangeHandle />
      {lassoing && <LassoOutline plot={plot} />}
      {heldKey !== null && <HeldKey key={heldKey} plot={plot} midi={heldKey} />}
    </>
  );
});
