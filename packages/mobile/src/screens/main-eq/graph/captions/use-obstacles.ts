import {
  acrossPlot,
  controlAt,
  curveObstacles,
  HIDING_COST,
  type Obstacle,
  type Plot,
} from '@musical-eq/core';
import { heardScale, heardState } from '../../../../stores/listening/heard-state';
import { primaryIndex } from '../../../../stores/view/selected-bands';
import { AXIS_LABELS_HEIGHT } from '../axes/axis-labels';
import { usePeaks } from '../spectrum/peak-labels';
import { hintObstacles, useIsEmpty } from './empty-hint';
import { LEGEND_HEIGHT } from './plot-legend';
import { useStartPlaces } from './start-buttons';
import { STRAY_BUTTON, useStrayBand } from '../bands/stray-band';

/** Gives a function that lists what messages and notes should leave in view. */
export function useObstacles(plot: Plot): () => Obstacle[] {
  const peaks = usePeaks({ plot });
  const isEmpty = useIsEmpty();
  const stray = useStrayBand(plot);
  const starts = useStartPlaces(plot);
  const { text } = HIDING_COST;
  return () => [
    ...curveObstacles({ plot, bands: heardState().bands, scale: heardScale() }, primaryIndex()),
    ...peaks.map((peak) => controlAt(peak, peak.width)),
    ...starts.map((start) => controlAt(start, start.width)),
    ...(stray ? [controlAt(stray, STRAY_BUTTON)] : []),
    acrossPlot(0, LEGEND_HEIGHT, text),
    ...(isEmpty ? hintObstacles(plot) : []),
    acrossPlot(plot.height - AXIS_LABELS_HEIGHT, plot.height, text / 2),
  ];
}
