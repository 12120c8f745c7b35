import { pointsPerOctave, type Point } from '../plot';
import { panView } from '../viewport';
import { SPENT, type Phase } from './phases';
import { twoFingers } from './two-fingers';
import type { GraphPort } from './port';

/** One finger slides the frequency axis. */
export function panning(port: GraphPort, origin: Point, finger: Point): Phase {
  const { plot } = port.scene();
  const move = ([{ x }]: Point[]) =>
    void port.setViewport(panView(plot.viewport, (origin.x - x) / pointsPerOctave(plot)));
  move([finger]);
  return { move, down: (fingers) => twoFingers(port, fingers), up: () => SPENT };
}
