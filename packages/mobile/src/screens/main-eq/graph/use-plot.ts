import type { Band, Plot } from '@musical-eq/core';
import { useEffect, useMemo, useState } from 'react';
import { createQuietTimer } from '../../../services/quiet-timer';
import { useGraphStore } from '../../../stores/view/graph-store';
import { isInGesture } from '../../../stores/history/history';
import { heardState, onHeardChange } from '../../../stores/listening/heard-state';
import { useSettingsStore } from '../../../stores/settings/settings-store';

export interface PlotProps {
  plot: Plot;
}

/** The plot as it was when the view last stood still, so that a pinch or a pan renders nothing. */
export function usePlot(): Plot {
  const width = useGraphStore((graph) => graph.width);
  const height = useGraphStore((graph) => graph.height);
  const viewport = useGraphStore((graph) => graph.restingViewport);
  const spectrumTopDb = useGraphStore((graph) => graph.spectrumTopDb);
  const rangeDb = useSettingsStore((settings) => settings.graphRangeDb);
  return useMemo(
    () => ({ width, height, viewport, rangeDb, spectrumTopDb }),
    [width, height, viewport, rangeDb, spectrumTopDb],
  );
}

/** Whether a finger is moving a handle. */
export const useDragging = (): boolean =>
  useGraphStore(({ grips }) => grips.some(({ phase }) => phase === 'moving' || phase === 'fine'));

/** The bands as they were when they last stood still with no finger on them, so that a drag renders nothing. */
export function useRestingBands(): Band[] {
  const [bands, setBands] = useState(() => heardState().bands);
  useEffect(() => {
    const timer = createQuietTimer(() => setBands(heardState().bands), isInGesture);
    const stop = onHeardChange(timer.poke);
    return () => {
      timer.cancel();
      stop();
    };
  }, []);
  return bands;
}
