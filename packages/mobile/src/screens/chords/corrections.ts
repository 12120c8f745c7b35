// Each correction is the spans that it chooses. `spans` cover the track, in order.
import { clampTo, roundTo, sameChord, type Range } from '@musical-eq/core';
import type { ChordSpan } from '../../stores/song/chord-choices';

/** No correction leaves a chord shorter than this. */
const SHORTEST_SEC = 0.1;

/** Where the change into a chord can go. */
export function boundaryRange(spans: ChordSpan[], index: number): Range {
  const { fromSec, toSec } = spans[index];
  return {
    min: Math.min(fromSec, spans[index - 1].fromSec + SHORTEST_SEC),
    max: Math.max(fromSec, toSec - SHORTEST_SEC),
  };
}

export function moveBoundary(spans: ChordSpan[], index: number, wantedSec: number): ChordSpan[] {
  const atSec = clampTo(roundTo(wantedSec, 2), boundaryRange(spans, index));
  if (atSec === spans[index].fromSec) return [];
  return [
    { ...spans[index - 1], toSec: atSec },
    { ...spans[index], fromSec: atSec },
  ];
}

/** Splits at the playhead if that is in the chord, and else in the middle. */
export function split(span: ChordSpan, playheadSec: number): ChordSpan[] {
  const atSec = [playheadSec, (span.fromSec + span.toSec) / 2].find(
    (sec) => sec >= span.fromSec + SHORTEST_SEC && sec <= span.toSec - SHORTEST_SEC,
  );
  if (atSec === undefined) return [];
  return [
    { ...span, toSec: atSec },
    { ...span, fromSec: atSec },
  ];
}

/** The neighbour's chord takes over the span. */
export const join = (span: ChordSpan, neighbour: ChordSpan): ChordSpan[] => [
  {
    fromSec: Math.min(span.fromSec, neighbour.fromSec),
    toSec: Math.max(span.toSec, neighbour.toSec),
    notes: neighbour.notes,
  },
];

/** The places that a new chord can go: this one, this chord after the same chord, or all of it. */
export function placesLike(spans: ChordSpan[], index: number) {
  const matches = (at: number, model: number) =>
    at >= 0 && model >= 0 && sameChord(spans[at].notes, spans[model].notes);
  return {
    here: [spans[index]],
    after: spans.filter((_, at) => matches(at, index) && matches(at - 1, index - 1)),
    all: spans.filter((_, at) => matches(at, index)),
  };
}
