import type { Handle } from '../handles';
import { distance, type Point } from '../plot';
import { DRAG_SLOP, dragging } from './drag';
import { SPENT, type Phase } from './phases';
import { twoFingers } from './pinch';
import { HOLD_MS, TAP_SLOP, type GraphPort } from './port';
import type { Taps } from './taps';

/** A fingertip rolls as it lands. After this long, a small move is meant. */
const LANDING_MS = 220;

/** A finger is down on a handle: a tap, a long press or the start of a drag. */
export function onHandle(port: GraphPort, taps: Taps, handle: Handle, origin: Point): Phase {
  const { index } = handle.band;
  const grip = { index, kind: handle.kind, finger: origin };
  let latest = origin;
  let landed: Point | null = null;
  let held = false;
  let dragged = false;

  port.showGrip({ ...grip, phase: 'pressed' });
  const timers = [
    port.after(LANDING_MS, () => (landed = latest)),
    port.after(HOLD_MS, () => {
      held = true;
      port.showGrip({ ...grip, phase: 'held' });
    }),
  ];

  // A finger that rests for a long press drifts a little too.
  const hasMoved = () =>
    distance(latest, origin) >= TAP_SLOP ||
    (landed !== null && distance(latest, landed) >= (held ? 2 : 1) * DRAG_SLOP);

  return {
    move(fingers) {
      [latest] = fingers;
      if (!hasMoved()) return undefined;
      const formerIndex = port.scene().selectedIndex;
      dragged = true;
      taps.forget();
      port.select(index);
      port.beginEdit();
      const next = dragging(port, handle, origin, formerIndex);
      next.move?.(fingers);
      return next;
    },
    down: (fingers) => twoFingers(port, fingers),
    up() {
      if (held) {
        port.select(index);
        port.openEditor();
      } else {
        taps.tap(handle, origin);
      }
      return SPENT;
    },
    leave() {
      for (const stop of timers) stop();
      if (!dragged) port.showGrip(null);
    },
  };
}
