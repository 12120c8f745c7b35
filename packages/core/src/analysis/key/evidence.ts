import { chanceOfAny, FAMILIES } from '../chords/families';
import type { FrameScores } from '../chords/network';
import type { Chromagram } from './chroma';
import type { Key } from './detection';
import { FRAMES_PER_SEC } from './partial-tracker';
import { dot, weightedSum, standardise, sum } from './vectors';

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
const FIFTH = 7;
/** The degrees that bear a key's major triads, and its minor ones. A minor key has both V and v. */
const TRIAD_ROOTS = {
  major: { major: [0, 5, 7], minor: [2, 4, 9] },
  minor: { major: [3, 7, 8, 10], minor: [0, 5, 7] },
};
/** For each key, 1 at each of its triads and 0 at the others. */
const DIATONIC_TRIADS = KEYS.map((key) =>
  KEYS.map(({ root, mode }) =>
    Number(TRIAD_ROOTS[key.mode][mode].includes((root - key.root + 12) % 12)),
  ),
);

/** A cadence's two chords are looked for this many frames apart. */
const CADENCE_FRAMES = 5;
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
  /** How much of the time one of the key's own triads sounds. */
  diatonic: number;
  /** The chord network's mean log-odds for the key. */
  progression: number;
  /** How much each degree sounds, from the tonic up. */
  degrees: number[];
}

/** The chance of each key's tonic triad, with or without a seventh. */
const triadChances = (frame: FrameScores): number[] =>
  KEYS.map((_, triad) => chanceOfAny(FAMILIES[triad], frame));

/** The evidence for each of `KEYS`. Square roots keep one long note or chord from deciding alone. */
export function gatherEvidence(
  { weights, shares }: Chromagram,
  frames: readonly FrameScores[],
): Evidence[] {
  const chords = frames.map(triadChances);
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
    for (let frame = CADENCE_FRAMES; frame < chords.length; frame++) {
      cadences += weights[frame] * chords[frame - CADENCE_FRAMES][dominant] * chords[frame][tonic];
    }
    const degrees = [...shape.slice(root), ...shape.slice(0, root)];
    return {
      profile: dot(degrees, PROFILES[mode]),
      tonicChord: Math.sqrt(chordShares[tonic]),
      opening: openingShares[tonic],
      cadence: Math.sqrt(cadences / totalWeight),
      diatonic: dot(DIATONIC_TRIADS[tonic], chordShares),
      progression: progressions[tonic],
      degrees,
    };
  });
}
