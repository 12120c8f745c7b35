import { DETECTED_CHORDS, sameChord } from '../../music';
import type { FrameScores } from './network';

/**
 * Each triad with the sevenths that are built on it, as indices of `DETECTED_CHORDS`. The major and
 * minor triads come first, and no chord is last.
 */
export const FAMILIES = DETECTED_CHORDS.filter((notes) => notes.length <= 3).map((triad) =>
  DETECTED_CHORDS.flatMap((notes, chord) => (sameChord(notes.slice(0, 3), triad) ? [chord] : [])),
);

export const chanceOfAny = (chords: number[], { chordChances }: FrameScores): number =>
  chords.reduce((sum, chord) => sum + chordChances[chord], 0);
