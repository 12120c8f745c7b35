import { bandCurveDb, createCurveGrid } from '../../dsp';
import { handleOf, REACH } from '../handles';
import { distance, hzAt, yOfDb, type Point } from '../plot';
import { snapHz } from '../snap';
import { viewRangeHz } from '../viewport';
import { dragging } from './drag';
import { panning } from './pan';
import { SPENT, type Go, type Phase } from './phases';
import { twoFingers } from './pinch';
import { HOLD_MS, TAP_SLOP, type GraphPort } from './port';
import type { Taps } from './taps';

/** Near enough to any rate for telling whether a finger is on the curve. */
const SAMPLE_RATE = 48_000;

function isOnCurve(port: GraphPort, { x, y }: Point): boolean {
  const { plot, bands, scale } = port.scene();
  const grid = createCurveGrid([hzAt(plot, x)], SAMPLE_RATE);
  const heard = bands.filter((band) => band.enabled);
  const db = heard.reduce((sum, band) => sum + bandCurveDb(band, scale, grid)[0], 0);
  return Math.abs(y - yOfDb(plot, db)) <= REACH;
}

function addAt(port: GraphPort, { x }: Point) {
  const { plot, snap, scale } = port.scene();
  return port.add(snapHz(hzAt(plot, x), snap, scale, viewRangeHz(plot.viewport)));
}

function addAndDrag(port: GraphPort, origin: Point, finger: Point): Phase {
  const formerIndex = port.scene().selectedIndex;
  port.beginEdit();
  const index = addAt(port, origin);
  const { plot, bands } = port.scene();
  const band = bands.find((each) => each.index === index);
  if (!band) {
    port.endEdit();
    return SPENT;
  }
  const next = dragging(port, handleOf(plot, band), origin, formerIndex);
  next.move?.([finger]);
  return next;
}

/** A finger is down on the plot, away from any handle. */
export function onEmpty(port: GraphPort, taps: Taps, origin: Point, go: Go): Phase {
  let latest = origin;
  return {
    move([finger]) {
      latest = finger;
      if (distance(finger, origin) < TAP_SLOP) return undefined;
      const upright = Math.abs(finger.y - origin.y) > 2 * Math.abs(finger.x - origin.x);
      return upright && isOnCurve(port, origin)
        ? addAndDrag(port, origin, finger)
        : panning(port, origin, finger);
    },
    down: (fingers) => twoFingers(port, fingers),
    up() {
      taps.tapEmpty(origin, () => addAt(port, origin));
      return SPENT;
    },
    leave: port.after(HOLD_MS, () => go(addAndDrag(port, latest, latest))),
  };
}
