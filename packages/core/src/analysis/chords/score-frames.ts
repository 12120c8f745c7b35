import { DETECTED_CHORDS } from '../../music';
import type { TimedPartials } from '../key/partial-tracker';
import { chordFeatures } from './features';
import { isLoneTone } from './lone-tone';
import { runNetwork, type FrameScores } from './network';

export type ScoredFrame = TimedPartials & FrameScores;

const SURELY_NO_CHORD = DETECTED_CHORDS.map((notes) => Number(notes.length === 0));

/** Adds the chord network's scores to each frame. Both the chords and the keys are read from them. */
export function scoreFrames(frames: readonly TimedPartials[]): ScoredFrame[] {
  if (frames.length === 0) return [];
  return runNetwork(chordFeatures(frames)).map(({ chordChances, keyScores }, i) => ({
    ...frames[i],
    keyScores,
    // The harmonics of a low, bright tone spell a major chord, which can mislead the network.
    chordChances: isLoneTone(frames[i]) ? SURELY_NO_CHORD : chordChances,
  }));
}
