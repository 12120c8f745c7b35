import type { GraphDelegate, TouchInput } from './delegate';
import { onPlot } from './plot-touch';
import { runStages } from './stages';
import { onKey, onOverview } from './strip-touch';
import { createTapHandler } from './tap-handler';
import { twoFingers } from './two-fingers';

/**
 * Every touch gesture of the graph, in the plot's coordinates. The overview above the plot and the
 * note strip below it are the same surface, so two fingers that straddle an edge are one gesture.
 */
export function createGraphTouch(delegate: GraphDelegate): TouchInput {
  const taps = createTapHandler(delegate);
  return runStages((fingers, enter) => {
    if (fingers.length > 1) return twoFingers(delegate, fingers);
    const [origin] = fingers;
    if (origin.y < 0) return onOverview(delegate, origin);
    if (origin.y > delegate.scene().plot.height) return onKey(delegate, origin, enter);
    return onPlot(delegate, taps, origin);
  });
}
