import { pointsPerOctave, type Point } from '../plot';
import { panView } from '../viewport';
import { ENDED, START_OVER, type Stage } from './stages';
import type { GraphDelegate } from './delegate';

/** One finger slides the frequency axis. */
export function panning(delegate: GraphDelegate, origin: Point, finger: Point): Stage {
  const { plot } = delegate.scene();
  const move = ([{ x }]: Point[]) =>
    void delegate.setViewport(panView(plot.viewport, (origin.x - x) / pointsPerOctave(plot)));
  move([finger]);
  return { move, down: () => START_OVER, up: () => ENDED };
}
