import { distance, type Point } from '../plot';
import { dragging, type Grab } from './drag';
import { ENDED, type Stage } from './stages';
import { midpoint, pinching, spread } from './pinch';
import { TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { isUpright, targetAt } from './target';

const TAP_MS = 500;
/** Two fingers that land and lift in one quick move slide further than one, and still mean a tap. */
const QUICK_MS = 250;
const QUICK_SLOP = 20;
/** A finger rests if it has gone less than this share of the other's way. */
const RESTING_SHARE = 1 / 3;
/** One finger of a pinch may start this much later than the other. */
const LATE_START_MS = 300;

/** The fingers that are still down hold nothing, but one more may begin a gesture with them. */
export const resting = (delegate: GraphDelegate): Stage => ({
  down: (fingers) => (fingers.length === 2 ? twoFingers(delegate, fingers) : undefined),
});

function grabsOf(delegate: GraphDelegate, fingers: Finger[]): Grab[] {
  return fingers.flatMap((origin) => {
    const target = targetAt(delegate.scene(), origin);
    return target ? [{ origin, target }] : [];
  });
}

const onHandles = (grabs: Grab[]) => grabs.filter(({ target }) => target.kind !== 'tooth');

/** One finger of a two-finger tap has lifted. If the other follows soon, the zoom toggles. */
function lastFinger(delegate: GraphDelegate, from: Point, x: number): Stage {
  let quick = true;
  return {
    ...resting(delegate),
    move: ([finger]) => (distance(finger, from) < QUICK_SLOP ? undefined : resting(delegate)),
    up() {
      if (quick) delegate.toggleZoom(x);
      return ENDED;
    },
    leave: delegate.after(TAP_MS, () => (quick = false)),
  };
}

/**
 * Two fingers are down, and what they do first says what they mean:
 * - lift: a tap, which toggles the zoom;
 * - move, from two bands' handles: each drags its own;
 * - one moves from a handle or tooth while the other rests: a fine drag;
 * - anything else: a pinch.
 * The chosen gesture runs inside this stage for as long as it may have to be taken back.
 */
export function twoFingers(delegate: GraphDelegate, start: Finger[]): Stage {
  const { plot, selection } = delegate.scene();
  const grabs = grabsOf(delegate, start);
  const onTwoBands = new Set(onHandles(grabs).map(({ target }) => target.band.index)).size === 2;
  let gesture: Stage | undefined;
  /** Which of `start` rests in a fine drag, for as long as it may still begin a pinch. */
  let restingIndex: number | null = null;
  let farthest = 0;
  /** How far the fingers may have moved if lifting them is to count as a tap. */
  let slop = QUICK_SLOP;
  const timers = [
    delegate.after(QUICK_MS, () => (slop = TAP_SLOP)),
    delegate.after(TAP_MS, () => (slop = 0)),
  ];

  function choose(fingers: Finger[], distances: number[]): Stage {
    if (onTwoBands) return dragging(delegate, grabs, start);
    const [moving, other] = distances[0] >= distances[1] ? [0, 1] : [1, 0];
    const grab = grabs.find(({ origin }) => origin === start[moving]);
    const rests = distances[other] < Math.min(TAP_SLOP, RESTING_SHARE * distances[moving]);
    const pulls = grab?.target.kind !== 'tooth' || isUpright(start[moving], fingers[moving]);
    if (!grab || !rests || !pulls) return pinching(delegate, start);
    restingIndex = other;
    timers.push(delegate.after(LATE_START_MS, () => (restingIndex = null)));
    return dragging(delegate, [grab], start);
  }

  function takeBack() {
    if (gesture) delegate.revertEdit();
    gesture?.leave?.();
    gesture = undefined;
    restingIndex = null;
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
    const held = onHandles(grabsOf(delegate, fingers));
    return held.length > 0 ? dragging(delegate, held, fingers) : resting(delegate);
  }

  return {
    move(fingers) {
      const distances = start.map((from, at) => distance(from, fingers[at]));
      if (restingIndex !== null && distances[restingIndex] >= TAP_SLOP) {
        takeBack();
        gesture = pinching(delegate, start);
      }
      if (Math.max(...distances) >= TAP_SLOP) gesture ??= choose(fingers, distances);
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
