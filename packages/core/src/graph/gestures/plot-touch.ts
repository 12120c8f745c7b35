import { distance, type Point } from '../plot';
import { withPrimary } from '../selection';
import { HOLD_MS, TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { DRAG_SLOP } from './drag';
import { ENDED, START_OVER, type Stage } from './stages';
import { beginStroke } from './stroke';
import type { TapHandler } from './tap-handler';
import { gripOn } from './target';

/** A fingertip rolls as it lands. After this long, a small move is meant. */
const LANDING_MS = 220;
/** A finger that stays this long is resting, and lifting it is no tap. */
const REST_MS = 700;

/** One finger is down on the plot: a tap, a long press, a rest or the start of a stroke. */
export function onPlot(delegate: GraphDelegate, taps: TapHandler, origin: Finger): Stage {
  const { target, tap } = taps.land(origin);
  const grip = target && gripOn(delegate.scene(), target, origin, 'pressed');
  let latest = origin;
  let landed: Point | null = null;
  let held = false;
  let isTap = true;
  let stroke: Stage | undefined;

  const timers = [
    delegate.after(LANDING_MS, () => (landed = latest)),
    delegate.after(REST_MS, () => (isTap = false)),
  ];
  if (grip) delegate.showGrips([grip]);
  if (grip && grip.kind !== 'tooth') {
    const hold = () => {
      held = true;
      delegate.showGrips([{ ...grip, phase: 'held' }]);
    };
    timers.push(delegate.after(HOLD_MS, hold));
  }

  // A finger that rests for a long press drifts a little too.
  const hasMoved = () =>
    distance(latest, origin) >= TAP_SLOP ||
    (landed !== null && distance(latest, landed) >= (held ? 2 : 1) * DRAG_SLOP);

  return {
    move(fingers) {
      [latest] = fingers;
      if (!hasMoved()) return undefined;
      isTap &&= distance(latest, origin) < TAP_SLOP;
      taps.forget();
      return (stroke = beginStroke(delegate, target, origin, latest));
    },
    down: () => START_OVER,
    up() {
      if (grip && held) {
        delegate.select(withPrimary(delegate.scene().selection, grip.index));
        delegate.openEditor();
      } else if (isTap) {
        tap?.();
      }
      return ENDED;
    },
    leave() {
      for (const stop of timers) stop();
      if (grip && !stroke) delegate.showGrips([]);
    },
  };
}
