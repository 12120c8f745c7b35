import { isHarmonic } from '../../state/band-traits';
import { bandsOnCurve, curveHeightsDb } from '../curve-height';
import { handleOf, REACH } from '../handles';
import { distance, hzAt, keyWidth, yOfDb, type Point } from '../plot';
import { selectedAmong, selectionOf } from '../selection';
import { snapHz } from '../snap';
import { isZoomed, MIN_KEY_WIDTH, viewRangeHz } from '../viewport';
import { dragging } from './drag';
import { lassoing } from './lasso';
import { panning } from './pan';
import { SPENT, type Go, type Phase } from './phases';
import { HOLD_MS, TAP_SLOP, type Finger, type GraphPort, type GraphScene } from './port';
import type { Taps } from './taps';
import { resting, twoFingers } from './two-fingers';

/** Mid and side each have a curve. Where keys are narrow, harmonic bands are stems and no part of it. */
function isOnCurve({ plot, bands, scale }: GraphScene, { x, y }: Point): boolean {
  const drawn = bands.filter(({ type }) => keyWidth(plot) >= MIN_KEY_WIDTH || !isHarmonic(type));
  return [bandsOnCurve(drawn, 'mid'), bandsOnCurve(drawn, 'side')].some((curve) => {
    const [db] = curveHeightsDb(curve, scale, [hzAt(plot, x)]);
    return Math.abs(y - yOfDb(plot, db)) <= REACH;
  });
}

function addAt(port: GraphPort, { x }: Point) {
  const { plot, snap, scale } = port.scene();
  return port.add(snapHz(hzAt(plot, x), snap, scale, viewRangeHz(plot.viewport)));
}

function addAndDrag(port: GraphPort, origin: Finger, finger: Finger): Phase {
  const formerSelection = port.scene().selection;
  // Begun here, so that adding the band is part of the drag's undo step.
  port.beginEdit();
  const index = addAt(port, origin);
  const { plot, bands } = port.scene();
  const band = bands.find((each) => each.index === index);
  const grab = band && { origin, target: handleOf(plot, band) };
  const next = grab ? dragging(port, [grab], [finger], formerSelection) : resting(port);
  port.endEdit();
  return next;
}

/** A finger is down on the plot, away from any handle. */
export function onEmpty(port: GraphPort, taps: Taps, origin: Finger, go: Go): Phase {
  const scene = port.scene();
  const { selecting, selection, bands, plot } = scene;
  let latest = origin;
  const addHere = () => go(addAndDrag(port, latest, latest));
  return {
    move([finger]) {
      latest = finger;
      if (distance(finger, origin) < TAP_SLOP) return undefined;
      if (selecting) return lassoing(port, origin, finger);
      const upright = Math.abs(finger.y - origin.y) > 2 * Math.abs(finger.x - origin.x);
      if (upright && isOnCurve(scene, origin)) return addAndDrag(port, origin, finger);
      return (isZoomed(plot.viewport) ? panning : lassoing)(port, origin, finger);
    },
    down: (fingers) => twoFingers(port, fingers),
    up() {
      const deselects = selecting || selectedAmong(bands, selection).length > 1;
      taps.tapEmpty(origin, () => (deselects ? port.select(selectionOf([])) : addAt(port, origin)));
      return SPENT;
    },
    leave: selecting ? undefined : port.after(HOLD_MS, addHere),
  };
}
