import type { TimelineChange } from './types';

/**
 * The slot that a time-ordered list of changes asks for at a time: that of the latest change so
 * far, or the first slot before any. An empty list asks for none.
 */
export function slotAt(timeline: readonly TimelineChange[], atSec: number): number | null {
  if (timeline.length === 0) return null;
  let slot = 0;
  for (let i = 0; i < timeline.length && timeline[i].atSec <= atSec; i++) slot = timeline[i].slot;
  return slot;
}

/** The changes in order of time. Of those that share a time, the last one stays. */
export const tidyTimeline = (changes: readonly TimelineChange[]): TimelineChange[] =>
  [...new Map(changes.map((change) => [change.atSec, change])).values()].sort(
    (a, b) => a.atSec - b.atSec,
  );
