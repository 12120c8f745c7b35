import type { TimelineChange } from './types';

/** The changes in order of time. Of those that share a time, the last one stays. */
export const tidyTimeline = (changes: readonly TimelineChange[]): TimelineChange[] =>
  [...new Map(changes.map((change) => [change.atSec, change])).values()].sort(
    (a, b) => a.atSec - b.atSec,
  );
