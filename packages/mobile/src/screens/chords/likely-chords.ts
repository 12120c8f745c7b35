import {
  changesUpTo,
  DETECTED_CHORDS,
  diatonicTriads,
  sameChord,
  type Scale,
} from '@musical-eq/core';
import { useAnalysisStore } from '../../stores/analysis/analysis-store';
import type { ChordSpan } from '../../stores/song/chord-choices';
import { currentSong } from '../../stores/song/song-store';

const OFFERED = 4;

/** What the analysis heard in the middle of a span, best first. */
function heardIn({ fromSec, toSec }: ChordSpan): (readonly number[])[] {
  const analysis = useAnalysisStore.getState();
  const summary = currentSong().usesSecondHarmony ? analysis.second?.summary : analysis.summary;
  if (!summary || fromSec >= summary.durationSec) return [];
  const index = changesUpTo(summary.chords, (fromSec + toSec) / 2) - 1;
  if (index < 0) return [];
  const { notes } = summary.chords[index];
  // The runners-up in drums or noise mean nothing.
  const others = notes.length > 0 ? summary.otherChords[index] : [];
  return [notes, ...others.map((other) => DETECTED_CHORDS[other])];
}

/** The likeliest other chords: the analysis's, and then the key's triads that share the most notes. */
export function likelyChords(span: ChordSpan, key: Scale): number[][] {
  const shared = (notes: number[]) => notes.filter((note) => span.notes.includes(note)).length;
  const triads = diatonicTriads(key).map(({ notes }) => notes);
  return [span.notes, ...heardIn(span), ...triads.sort((a, b) => shared(b) - shared(a))]
    .filter((notes, at, all) => all.findIndex((other) => sameChord(other, notes)) === at)
    .slice(1, 1 + OFFERED)
    .map((notes) => [...notes]);
}
