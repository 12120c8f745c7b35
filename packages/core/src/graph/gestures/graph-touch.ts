import { onEmpty } from './empty-touch';
import { onTarget } from './target-touch';
import { runStages } from './stages';
import type { GraphDelegate, TouchInput } from './delegate';
import { onKey, onOverview } from './strip-touch';
import { createTaps } from './taps';

/**
 * Every touch gesture of the graph, in the plot's coordinates. The overview above the plot and the
 * note strip below it are the same surface, so two fingers that straddle an edge are one gesture.
 */
export function createGraphTouch(delegate: GraphDelegate): TouchInput {
  const taps = createTaps(delegate);
  return runStages((origin, enter) => {
    if (origin.y < 0) return onOverview(delegate, origin);
    if (origin.y > delegate.scene().plot.height) return onKey(delegate, origin, enter);
    const target = taps.target(origin);
    return target
      ? onTarget(delegate, taps, target, origin)
      : onEmpty(delegate, taps, origin, enter);
  });
}
