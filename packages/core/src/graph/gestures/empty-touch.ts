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
import { ENDED, type EnterStage, type Stage } from './stages';
import { HOLD_MS, TAP_SLOP, type Finger, type GraphDelegate, type GraphScene } from './delegate';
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

function addAt(delegate: GraphDelegate, { x }: Point) {
  const { plot, snap, scale } = delegate.scene();
  return delegate.add(snapHz(hzAt(plot, x), snap, scale, viewRangeHz(plot.viewport)));
}

function addAndDrag(delegate: GraphDelegate, origin: Finger, finger: Finger): Stage {
  const formerSelection = delegate.scene().selection;
  // Begun here, so that adding the band is part of the drag's undo step.
  delegate.beginEdit();
  const index = addAt(delegate, origin);
  const { plot, bands } = delegate.scene();
  const band = bands.find((each) => each.index === index);
  const grab = band && { origin, target: handleOf(plot, band) };
  const next = grab ? dragging(delegate, [grab], [finger], formerSelection) : resting(delegate);
  delegate.endEdit();
  return next;
}

/** A finger is down on the plot, away from any handle. */
export function onEmpty(
  delegate: GraphDelegate,
  taps: Taps,
  origin: Finger,
  enter: EnterStage,
): Stage {
  const scene = delegate.scene();
  const { selecting, selection, bands, plot } = scene;
  let latest = origin;
  const addHere = () => enter(addAndDrag(delegate, latest, latest));
  return {
    move([finger]) {
      latest = finger;
      if (distance(finger, origin) < TAP_SLOP) return undefined;
      if (selecting) return lassoing(delegate, origin, finger);
      const upright = Math.abs(finger.y - origin.y) > 2 * Math.abs(finger.x - origin.x);
      if (upright && isOnCurve(scene, origin)) return addAndDrag(delegate, origin, finger);
      return (isZoomed(plot.viewport) ? panning : lassoing)(delegate, origin, finger);
    },
    down: (fingers) => twoFingers(delegate, fingers),
    up() {
      const deselects = selecting || selectedAmong(bands, selection).length > 1;
      taps.tapEmpty(origin, () =>
        deselects ? delegate.select(selectionOf([])) : addAt(delegate, origin),
      );
      return ENDED;
    },
    leave: selecting ? undefined : delegate.after(HOLD_MS, addHere),
  };
}
