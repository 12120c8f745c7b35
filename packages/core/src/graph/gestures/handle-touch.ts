import { distance, type Point } from '../plot';
import { withPrimary } from '../selection';
import { DRAG_SLOP, dragging } from './drag';
import { panning } from './pan';
import { SPENT, type Phase } from './phases';
import { HOLD_MS, TAP_SLOP, type Finger, type GraphPort } from './port';
import type { Taps } from './taps';
import { gripOn, isUpright, type Target } from './target';
import { twoFingers } from './two-fingers';

/** A fingertip rolls as it lands. After this long, a small move is meant. */
const LANDING_MS = 220;

/** A finger is down on a handle or a tooth: a tap, a long press or the start of a drag. */
export function onTarget(port: GraphPort, taps: Taps, target: Target, origin: Finger): Phase {
  const grip = gripOn(port.scene(), target, origin, 'pressed');
  const isTooth = target.kind === 'tooth';
  let latest = origin;
  let landed: Point | null = null;
  let held = false;
  let dragged = false;

  function hold() {
    held = true;
    port.showGrips([{ ...grip, phase: 'held' }]);
  }
  port.showGrips([grip]);
  const timers = [port.after(LANDING_MS, () => (landed = latest))];
  if (!isTooth) timers.push(port.after(HOLD_MS, hold));

  // A finger that rests for a long press drifts a little too.
  const hasMoved = () =>
    distance(latest, origin) >= TAP_SLOP ||
    (landed !== null && distance(latest, landed) >= (held ? 2 : 1) * DRAG_SLOP);

  return {
    move(fingers) {
      [latest] = fingers;
      if (!hasMoved()) return undefined;
      taps.forget();
      // Teeth fill the zoomed view, so a sideways drag from one still pans.
      if (isTooth && !isUpright(landed ?? origin, latest)) return panning(port, origin, latest);
      dragged = true;
      return dragging(port, [{ origin, target }], fingers);
    },
    down: (fingers) => twoFingers(port, fingers),
    up() {
      if (held) {
        port.select(withPrimary(port.scene().selection, grip.index));
        port.openEditor();
      } else {
        taps.tap(target, origin);
      }
      return SPENT;
    },
    leave() {
      for (const stop of timers) stop();
      if (!dragged) port.showGrips([]);
    },
  };
}
