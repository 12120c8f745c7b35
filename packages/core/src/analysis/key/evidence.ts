import type { FrameScores } from '../chords/network';
import { HARMONY_REACH, type Chromagram } from './chroma';
import type { Key } from './detection';
import { FRAMES_PER_SEC } from './partial-tracker';
import { dot, weightedSum, softmax, standardise, sum } from './vectors';

/** The 24 keys, major first. A key's tonic triad has the same index. */
export const KEYS: readonly Key[] = (['major', 'minor'] as const).flatMap((mode) =>
  Array.from({ length: 12 }, (_, root) => ({ root, mode })),
);

/** How often each degree sounds in the Kostka-Payne corpus (David Temperley's key profiles). */
const PROFILES = {
  major: standardise([
    0.748, 0.06, 0.488, 0.082, 0.67, 0.46, 0.096, 0.715, 0.104, 0.366, 0.057, 0.4,
  ]),
  minor: standardise([
    0.712, 0.084, 0.474, 0.618, 0.049, 0.46, 0.105, 0.747, 0.404, 0.067, 0.133, 0.33,
  ]),
};
const THIRDS = { major: 4, minor: 3 };
const FIFTH = 7;

/** How strongly the best-fitting triad is preferred to those that share two of its notes. */
const CHORD_SHARPNESS = 7;
/** The first frame whose harmony does not overlap this one's. */
const NEXT_CHORD = 2 * HARMONY_REACH + 1;
const OPENING_SEC = 1;

/** The features of one key, which the model weighs. */
export interface Evidence {
  /** How well the pitch classes match the textbook profile. */
  profile: number;
  /** How much of the time the tonic triad sounds. */
  tonicChord: number;
  /** How much of the opening it takes. */
  opening: number;
  /** How often the dominant triad leads to it. */
  cadence: number;
  /** The chord network's mean log-odds for the key. */
  progression: number;
  /** How much each degree sounds, from the tonic up. */
  degrees: number[];
}

const chordChances = (harmony: number[]): number[] =>
  softmax(
    KEYS.map(
      ({ root, mode }) =>
        CHORD_SHARPNESS *
        (harmony[root] + harmony[(root + THIRDS[mode]) % 12] + harmony[(root + FIFTH) % 12]),
    ),
  );

/** The evidence for each of `KEYS`. Square roots keep one long note or chord from deciding alone. */
export function gatherEvidence(
  { harmonies, weights, shares }: Chromagram,
  frames: readonly FrameScores[],
): Evidence[] {
  const chords = harmonies.map(chordChances);
  const totalWeight = sum(weights) || 1;
  const chordShares = weightedSum(chords, (frame) => weights[frame] / totalWeight);

  // The opening decays with the weight of notes, not with time, so noise or a count-in is skipped.
  let openingLeft = 1;
  const openingShares = weightedSum(chords, (frame) => {
    const share = (openingLeft * weights[frame]) / (OPENING_SEC * FRAMES_PER_SEC);
    openingLeft -= share;
    return share;
  });

  const keyScores = frames.map((frame) => frame.keyScores);
  const progressions = weightedSum(keyScores, (frame) => weights[frame] / totalWeight);
  const shape = standardise(shares.map(Math.sqrt));
  return KEYS.map(({ root, mode }, tonic) => {
    const dominant = (root + FIFTH) % 12;
    let cadences = 0;
    for (let frame = NEXT_CHORD; frame < chords.length; frame++) {
      cadences += weights[frame] * chords[frame - NEXT_CHORD][dominant] * chords[frame][tonic];
    }
    const degrees = [...shape.slice(root), ...shape.slice(0, root)];
    return {
      profile: dot(degrees, PROFILES[mode]),
      tonicChord: Math.sqrt(chordShares[tonic]),
      opening: openingShares[tonic],
      cadence: Math.sqrt(cadences / totalWeight),
      progression: progressions[tonic],
      degrees,
    };
  });
}
