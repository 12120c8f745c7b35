import type { GraphDelegate, TouchInput } from './delegate';
import { onPlot } from './plot-touch';
import { runStages } from './stages';
import { onKey, onOverview } from './strip-touch';
import { createTapHandler } from './tap-handler';
import { twoFingers } from './two-fingers';

/**
 * Every touch gesture of the graph, in the plot's coordinates. The overview above the plot and the
 * note strip below it are the same surface, so two fingers that straddle an edge are one gesture.
 *
 * The words of this folder: a handle is a band's node or a point for its other gains, a tooth is one
 * note's peak, and a target is either. A grab is a target with the place where a finger landed on
 * it, and a grip describes it for the readout. A stroke is one finger's move.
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
