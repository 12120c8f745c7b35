// The chords that a song plays: those detected, with the user's choices laid over them.
import type { TimeSpan } from '@musical-eq/audio/messages';
import { changesUpTo, type Chords } from '@musical-eq/core';

export interface ChordSpan extends TimeSpan {
  /** Pitch classes, the root first. None means no chord. */
  notes: number[];
}

/** Cuts a stretch of time out of the spans, which are in order, and puts `filling` in the gap. */
export function replaceSpan(
  spans: ChordSpan[],
  gap: TimeSpan,
  ...filling: ChordSpan[]
): ChordSpan[] {
  const before = spans.filter(({ fromSec }) => fromSec < gap.fromSec);
  const after = spans.filter(({ toSec }) => toSec > gap.toSec);
  const [last, first] = [before.pop(), after.shift()];
  return before.concat(
    last ? { ...last, toSec: Math.min(last.toSec, gap.fromSec) } : [],
    filling,
    first ? { ...first, fromSec: Math.max(first.fromSec, gap.toSec) } : [],
    after,
  );
}

/** Each span makes a change at both of its ends, and hides the detected changes between them. */
export function layChords(spans: ChordSpan[], detected: Chords): Chords {
  if (spans.length === 0) return detected;
  const chords: Chords = [];
  let next = 0;
  spans.forEach(({ fromSec, toSec, notes }, i) => {
    while (next < detected.length && detected[next].atSec < fromSec) chords.push(detected[next++]);
    chords.push({ atSec: fromSec, notes });
    next = changesUpTo(detected, toSec);
    if (toSec >= (spans.at(i + 1)?.fromSec ?? Infinity)) return;
    chords.push({ ...(next > 0 ? detected[next - 1] : { notes: [] }), atSec: toSec });
  });
  return chords.concat(detected.slice(next));
}
