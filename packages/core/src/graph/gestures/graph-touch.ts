import { onEmpty } from './empty-touch';
import { onTarget } from './handle-touch';
import { runPhases } from './phases';
import type { GraphPort, TouchInput } from './port';
import { onKey, onOverview } from './strip-touch';
import { createTaps } from './taps';

/**
 * Every touch gesture of the graph, in the plot's coordinates. The overview above the plot and the
 * note strip below it are the same surface, so two fingers that straddle an edge are one gesture.
 */
export function createGraphTouch(port: GraphPort): TouchInput {
  const taps = createTaps(port);
  return runPhases((origin, go) => {
    if (origin.y < 0) return onOverview(port, origin);
    if (origin.y > port.scene().plot.height) return onKey(port, origin, go);
    const target = taps.target(origin);
    return target ? onTarget(port, taps, target, origin) : onEmpty(port, taps, origin, go);
  });
}
