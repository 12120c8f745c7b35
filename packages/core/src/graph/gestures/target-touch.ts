import { distance, type Point } from '../plot';
import { withPrimary } from '../selection';
import { DRAG_SLOP, dragging } from './drag';
import { panning } from './pan';
import { ENDED, type Stage } from './stages';
import { HOLD_MS, TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import type { Taps } from './taps';
import { gripOn, isUpright, type Target } from './target';
import { twoFingers } from './two-fingers';

/** A fingertip rolls as it lands. After this long, a small move is meant. */
const LANDING_MS = 220;

/** A finger is down on a handle or a tooth: a tap, a long press or the start of a drag. */
export function onTarget(
  delegate: GraphDelegate,
  taps: Taps,
  target: Target,
  origin: Finger,
): Stage {
  const grip = gripOn(delegate.scene(), target, origin, 'pressed');
  const isTooth = target.kind === 'tooth';
  let latest = origin;
  let landed: Point | null = null;
  let held = false;
  let dragged = false;

  function hold() {
    held = true;
    delegate.showGrips([{ ...grip, phase: 'held' }]);
  }
  delegate.showGrips([grip]);
  const timers = [delegate.after(LANDING_MS, () => (landed = latest))];
  if (!isTooth) timers.push(delegate.after(HOLD_MS, hold));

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
      if (isTooth && !isUpright(landed ?? origin, latest)) return panning(delegate, origin, latest);
      dragged = true;
      return dragging(delegate, [{ origin, target }], fingers);
    },
    down: (fingers) => twoFingers(delegate, fingers),
    up() {
      if (held) {
        delegate.select(withPrimary(delegate.scene().selection, grip.index));
        delegate.openEditor();
      } else {
        taps.tap(target, origin);
      }
      return ENDED;
    },
    leave() {
      for (const stop of timers) stop();
      if (!dragged) delegate.showGrips([]);
    },
  };
}
