import { KEYS, type Evidence } from './evidence';
import { dot } from './vectors';

/** What each kind of evidence is worth. `degrees` corrects the textbook profile of each mode. */
export interface KeyModel extends Omit<Evidence, 'degrees'> {
  minorBias: number;
  degrees: { major: number[]; minor: number[] };
}

/** The log-odds of each of `KEYS`, given that the sound has a key. */
export const scoreKeys = (evidence: Evidence[], model: KeyModel): number[] =>
  evidence.map(({ profile, tonicChord, opening, cadence, diatonic, progression, degrees }, key) => {
    const { mode } = KEYS[key];
    return (
      model.profile * profile +
      model.tonicChord * tonicChord +
      model.opening * opening +
      model.cadence * cadence +
      model.diatonic * diatonic +
      model.progression * progression +
      dot(model.degrees[mode], degrees) +
      (mode === 'minor' ? model.minorBias : 0)
    );
  });

/**
 * Fitted by `node bench/run.mjs key`, which prints new values when the evidence changes.
 * The method is in docs/key-detection.md.
 */
export const FITTED_MODEL: KeyModel = {
  profile: 3.67,
  tonicChord: 1.04,
  opening: 0.46,
  cadence: 0.35,
  diatonic: 3.79,
  progression: 0.53,
  minorBias: -0.01,
  degrees: {
    major: [0.18, 0.18, -0.23, 0.21, 0.35, 0.04, 0.17, 0.25, 0.17, -0.82, -0.58, 0.1],
    minor: [0.1, -0.13, 0.28, -0.05, 0.01, -0.13, 0.14, -0.01, -0.44, 0.17, -0.03, 0.09],
  },
};
