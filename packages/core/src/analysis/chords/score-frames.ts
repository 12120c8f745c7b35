import type { TimedPartials } from '../key/partial-tracker';
import { chordFeatures } from './features';
import { runNetwork, type FrameScores } from './network';

export type ScoredFrame = TimedPartials & FrameScores;

/** Adds the chord network's scores to each frame. Both the chords and the keys are read from them. */
export function scoreFrames(frames: readonly TimedPartials[]): ScoredFrame[] {
  if (frames.length === 0) return [];
  return runNetwork(chordFeatures(frames)).map((scores, i) => ({ ...frames[i], ...scores }));
}
