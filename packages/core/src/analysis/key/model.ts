import { KEYS, type Evidence } from './evidence';
import { dot } from './vectors';

/** What each kind of evidence is worth. `degrees` corrects the textbook profile of each mode. */
export interface KeyModel extends Omit<Evidence, 'degrees'> {
  minorBias: number;
  degrees: { major: number[]; minor: number[] };
}

/** The log-odds of each of `KEYS`, given that the sound has a key. */
export const scoreKeys = (evidence: Evidence[], model: KeyModel): number[] =>
  evidence.map(({ profile, tonicChord, opening, cadence, progression, degrees }, key) => {
    const { mode } = KEYS[key];
    return (
      model.profile * profile +
      model.tonicChord * tonicChord +
      model.opening * opening +
      model.cadence * cadence +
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
  profile: 10.43,
  tonicChord: 6.24,
  opening: 0.95,
  cadence: 3.78,
  progression: 0,
  minorBias: 0.12,
  degrees: {
    major: [-0.86, -0.04, -0.08, 0.33, -0.33, -0.92, 1.12, 0.64, 0.85, -0.35, -1.3, 0.92],
    minor: [0.87, -1.24, 1.19, 0, -0.09, -0.39, -0.09, 0.96, -1.82, 0.33, 0.18, 0.11],
  },
};
