import { clamp, distance, type Finger, type TouchInput } from '@musical-eq/core';
import { cellAt, nearestStart, type Cell } from './lane-layout';

/** What the lane shows. A finger holds it still, so nothing slides away under a tap. */
export interface LaneView {
  cells: Cell[];
  /** The cell that is lit, and has a grip at each end. */
  current: number;
  scroll: number;
  /** The boundary under the finger, by the cell that it starts. */
  boundary?: { index: number; x: number };
}

export interface LaneDelegate {
  view(): LaneView;
  /** Null gives the lane back to the playhead. */
  hold(view: LaneView | null): void;
  open(cells: Cell[], index: number, finger: Finger): void;
  seek(atSec: number): void;
  moveBoundary(cells: Cell[], index: number, x: number): void;
}

const SLOP = 8;
const REACH = 22;
/** A boundary with no grip is taken by resting on it for this long, so a swipe never moves it. */
const REST_MS = 250;
/** A dragged boundary leaves each chord this many points. */
const LEAST_LEFT = 8;

/** One finger taps a chord, drags a boundary, or slides the lane to another chord. */
export function createLaneTouch(lane: LaneDelegate): TouchInput {
  let touch: { origin: Finger; start: LaneView; now: LaneView; hasMoved: boolean } | null = null;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function boundaryAt({ cells, scroll }: LaneView, finger: Finger) {
    const index = nearestStart(cells, scroll + finger.x);
    const x = cells[index].left;
    return index > 0 && Math.abs(scroll + finger.x - x) <= REACH ? { index, x } : undefined;
  }

  function dragged(start: LaneView, dx: number): LaneView {
    const { cells, current, scroll, boundary } = start;
    if (!boundary) {
      return { cells, current: nearestStart(cells, cells[current].left - dx), scroll: scroll - dx };
    }
    const { index, x } = boundary;
    const [min, max] = [cells[index - 1].left + LEAST_LEFT, cells[index].right - LEAST_LEFT];
    return { ...start, boundary: { index, x: clamp(x + dx, min, max) } };
  }

  function cancel() {
    clearTimeout(restTimer);
    if (touch) lane.hold(null);
    touch = null;
  }

  return {
    cancel,
    down([origin, second]) {
      if (touch || second) return cancel();
      const start = lane.view();
      const held = (touch = { origin, start, now: start, hasMoved: false });
      lane.hold(start);
      const boundary = boundaryAt(start, origin);
      if (!boundary) return;
      const take = () => lane.hold((held.now = held.start = { ...start, boundary }));
      if ([start.current, start.current + 1].includes(boundary.index)) take();
      else restTimer = setTimeout(take, REST_MS);
    },
    move(fingers) {
      const finger = fingers.find(({ id }) => id === touch?.origin.id);
      if (!touch || !finger) return;
      const dx = finger.x - touch.origin.x;
      if (!touch.hasMoved) {
        if (distance(finger, touch.origin) < SLOP) return;
        if (Math.abs(dx) < Math.abs(finger.y - touch.origin.y)) return cancel();
        touch.hasMoved = true;
        clearTimeout(restTimer);
      }
      lane.hold((touch.now = dragged(touch.start, dx)));
    },
    up(fingers) {
      if (!touch || !fingers.some(({ id }) => id === touch?.origin.id)) return;
      const { origin, start, now, hasMoved } = touch;
      const { cells, boundary } = now;
      if (!hasMoved) lane.open(cells, cellAt(cells, 'left', start.scroll + origin.x), origin);
      else if (boundary) lane.moveBoundary(cells, boundary.index, boundary.x);
      else if (now.current !== start.current) lane.seek(cells[now.current].fromSec);
      cancel();
    },
  };
}
