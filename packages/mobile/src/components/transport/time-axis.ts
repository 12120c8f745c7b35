import { clamp } from '@musical-eq/core';

/** A track laid out from left to right. */
export interface TimeAxis {
  width: number;
  durationSec: number;
}

export const xOfSec = ({ width, durationSec }: TimeAxis, atSec: number): number =>
  clamp(atSec / durationSec, 0, 1) * width;

export const secAt = ({ width, durationSec }: TimeAxis, x: number): number =>
  clamp(x / width, 0, 1) * durationSec;

const CROWDED_POINTS = 8;

/** Of things in order of time, those on the track that lie far enough before the next to be told from it. */
export function uncrowded<T extends { atSec: number }>(axis: TimeAxis, things: readonly T[]): T[] {
  const kept: T[] = [];
  let nextX = Infinity;
  for (const thing of [...things].reverse()) {
    const x = xOfSec(axis, thing.atSec);
    if (thing.atSec > axis.durationSec || nextX - x < CROWDED_POINTS) continue;
    kept.push(thing);
    nextX = x;
  }
  return kept.reverse();
}
