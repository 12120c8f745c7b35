import { FULL_VIEW, narrowestPeakCents, samplesFor, type Plot } from '@musical-eq/core';
import { useMemo, useSyncExternalStore } from 'react';
import { requestDraw } from '../../../services/frame-loop';
import { useGraphStore } from '../../../stores/graph-store';
import { useHeard, useScale } from '../../../stores/heard-state';
import { useHostStore } from '../../../stores/host-store';
import { useSettingsStore } from '../../../stores/settings-store';

export interface PlotProps {
  plot: Plot;
}

/** Each finger of a pinch reports its own move, and a frame needs only the last. */
const onceAFrame = (changed: () => void) => useGraphStore.subscribe(() => requestDraw(changed));

export function usePlot(): Plot {
  const width = useGraphStore((graph) => graph.width);
  const height = useGraphStore((graph) => graph.height);
  const viewport = useSyncExternalStore(onceAFrame, () => useGraphStore.getState().viewport);
  const rangeDb = useSettingsStore((settings) => settings.graphRangeDb);
  return useMemo(() => ({ width, height, viewport, rangeDb }), [width, height, viewport, rangeDb]);
}

export function useSamples(width: number, viewport = FULL_VIEW) {
  const { tuningA4Hz } = useScale();
  const narrowestCents = useHeard((state) => narrowestPeakCents(state.bands));
  const sampleRate = useHostStore((host) => host.sampleRate);
  return useMemo(
    () => samplesFor({ viewport, width, tuningA4Hz, narrowestCents, sampleRate }),
    [viewport, width, tuningA4Hz, narrowestCents, sampleRate],
  );
}
