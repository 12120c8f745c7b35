import { distance, type Point } from '../plot';
import { TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { dragging } from './drag';
import { grabsAt, midpoint, pairReader, type PairIntent } from './intent';
import { pinching, spread } from './pinch';
import { ENDED, RESTING, type Stage } from './stages';

const TAP_MS = 500;
/** Two fingers that land and lift in one quick move slide further than one, and still mean a tap. */
const QUICK_MS = 250;
const QUICK_SLOP = 20;
/** One finger may start this much later than the other. Until then the first reading can change. */
const LATE_START_MS = 300;

/** One finger of a two-finger tap has lifted. If the other follows soon, the zoom toggles. */
function lastFinger(delegate: GraphDelegate, from: Point, x: number): Stage {
  let quick = true;
  return {
    ...RESTING,
    move: ([finger]) => (distance(finger, from) < QUICK_SLOP ? undefined : RESTING),
    up() {
      if (quick) delegate.toggleZoom(x);
      return ENDED;
    },
    leave: delegate.after(TAP_MS, () => (quick = false)),
  };
}

/**
 * Two fingers are down. If they lift at once it is a tap, which toggles the zoom. What their moves
 * mean runs inside this stage, so that it can be taken back.
 */
export function twoFingers(delegate: GraphDelegate, start: Finger[]): Stage {
  const { plot, selection } = delegate.scene();
  const read = pairReader(delegate.scene(), start);
  let intent: PairIntent | null = null;
  let gesture: Stage | undefined;
  let isSettled = false;
  /** The fingers' joint travel at the last reading. Only a longer travel is read again. */
  let travelRead = 0;
  let farthest = 0;
  /** How far the fingers may have moved if lifting them is to count as a tap. */
  let slop = QUICK_SLOP;
  const timers = [
    delegate.after(QUICK_MS, () => (slop = TAP_SLOP)),
    delegate.after(TAP_MS, () => (slop = 0)),
  ];

  function follow(next: PairIntent | null) {
    if (next === intent) return;
    if (intent) takeBack();
    else timers.push(delegate.after(LATE_START_MS, () => (isSettled = true)));
    intent = next;
    if (!next) return;
    gesture =
      next.kind === 'drag'
        ? dragging(delegate, next.grabs, start)
        : pinching(delegate, next.handle, start);
  }

  function takeBack() {
    if (gesture) delegate.revertEdit();
    gesture?.leave?.();
    gesture = undefined;
    delegate.select(selection);
    delegate.setViewport(plot.viewport);
  }

  /** The number of fingers has changed, so the gesture goes on by itself, or ends in `next`. */
  function handOver(next: Stage | undefined) {
    if (next) return next;
    const chosen = gesture;
    gesture = undefined;
    return chosen;
  }

  function dragEach(fingers: Finger[]) {
    const held = grabsAt(delegate.scene(), fingers).filter(({ target }) => target.kind !== 'tooth');
    return held.length > 0 ? dragging(delegate, held, fingers) : RESTING;
  }

  return {
    move(fingers) {
      const distances = start.map((from, at) => distance(from, fingers[at]));
      const travel = distances[0] + distances[1];
      if (!(isSettled && intent) && Math.max(...distances) >= TAP_SLOP && travel > travelRead) {
        travelRead = travel;
        follow(read(fingers));
      }
      const spreading = gesture ? Math.abs(spread(fingers) - spread(start)) : 0;
      farthest = Math.max(farthest, ...distances, spreading);
      return gesture?.move?.(fingers);
    },
    down: (fingers) => (gesture ? handOver(gesture.down?.(fingers)) : dragEach(fingers)),
    up(id, left) {
      if (farthest >= slop) return gesture ? handOver(gesture.up?.(id, left)) : dragEach(left);
      takeBack();
      return lastFinger(delegate, left[0], midpoint(start).x);
    },
    leave() {
      for (const stop of timers) stop();
      gesture?.leave?.();
    },
  };
}
