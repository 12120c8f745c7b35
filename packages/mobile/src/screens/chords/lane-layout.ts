// Where the chords lie along the lane. A chord's width follows its length within limits, so that a
// short one can be tapped and a long one leaves the next in view.
import { changesUpTo, clamp, type Chords } from '@musical-eq/core';
import type { ChordSpan } from '../../stores/song/chord-choices';

export interface Cell extends ChordSpan {
  left: number;
  right: number;
}

const POINTS_PER_SEC = 42;
const LEAST_WIDTH = 60;
/** Shares of the lane's width: the widest chord, and the room before the one that sounds. */
const [WIDEST, BEHIND] = [0.4, 0.25];

/** The whole track as cells. Time before the first change has no chord. */
export function layCells(chords: Chords, durationSec: number, laneWidth: number): Cell[] {
  const changes = [{ atSec: 0, notes: [] }, ...chords.slice(0, changesUpTo(chords, durationSec))];
  const cells: Cell[] = [];
  let left = 0;
  changes.forEach(({ atSec: fromSec, notes }, index) => {
    const toSec = changes.at(index + 1)?.atSec ?? durationSec;
    if (toSec <= fromSec) return;
    const width = clamp((toSec - fromSec) * POINTS_PER_SEC, LEAST_WIDTH, WIDEST * laneWidth);
    cells.push({ fromSec, toSec, notes, left, right: (left += Math.round(width)) });
  });
  const stretch = laneWidth / left;
  if (stretch <= 1) return cells;
  return cells.map((cell) => ({ ...cell, left: cell.left * stretch, right: cell.right * stretch }));
}

/** The last cell that starts at or before a time or a place, or else the first. */
export function cellAt(cells: Cell[], start: 'fromSec' | 'left', value: number): number {
  const next = cells.findIndex((cell) => cell[start] > value);
  return next < 0 ? cells.length - 1 : Math.max(0, next - 1);
}

/** The cell whose left edge is nearest to a place. */
export function nearestStart(cells: Cell[], x: number): number {
  const index = cellAt(cells, 'left', x);
  const { left, right } = cells[index];
  return Math.min(cells.length - 1, x - left > right - x ? index + 1 : index);
}

/** How far the lane is scrolled while this cell sounds. */
export const scrollFor = (cells: Cell[], index: number, laneWidth: number): number =>
  Math.round(
    clamp(cells[index].left - BEHIND * laneWidth, 0, cells[cells.length - 1].right - laneWidth),
  );

export function secAt(cells: Cell[], x: number): number {
  const { left, right, fromSec, toSec } = cells[cellAt(cells, 'left', x)];
  return fromSec + ((x - left) / (right - left)) * (toSec - fromSec);
}
