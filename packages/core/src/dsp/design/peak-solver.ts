import type { Band } from '../../state';
import { NOTE_COUNT } from './note-table';
import { PeakSums } from './peak-sums';
import { Peaks, WIDEST_ROOT } from './peaks';

const TOLERANCE_DB = 0.008;
/** No step is trusted to leave less than this share of the error. */
const BEST_PROGRESS = 0.15;
const MAX_STEPS = 30;

/** The sum of a²/(n² + a²) over all whole n but 0, given a²: close to πa·coth(πa) − 1. */
function spill(root: number): number {
  const t = Math.PI * Math.PI * root;
  return Math.sqrt(1 + (t * (4 + t)) / (6 + t)) - 1;
}

/** The peaks' own gains, and what they add up to on each note. */
export interface Solution {
  readonly gainsDb: Float64Array;
  readonly sumsDb: Float64Array;
}

/** The solution for a flat band. */
export const createSolution = (): Solution => ({
  gainsDb: new Float64Array(NOTE_COUNT),
  sumsDb: new Float64Array(NOTE_COUNT),
});

/**
 * Finds the gains at which overlapping peaks add up to a wanted gain on every note.
 *
 * It is Newton's method with a model of the Jacobian in which every skirt falls geometrically. The
 * inverse of such a matrix is tridiagonal, so a step costs one pass over the notes.
 */
export class PeakSolver {
  readonly sums: PeakSums;
  readonly peaks = new Peaks();
  private readonly errorsDb = new Float64Array(NOTE_COUNT);
  private readonly sweep = new Float64Array(NOTE_COUNT);
  private readonly couplings = new Float64Array(NOTE_COUNT);

  constructor(sampleRate: number) {
    this.sums = new PeakSums(sampleRate);
  }

  /** Moves any solution for the same notes to these targets. A near one takes fewer steps. */
  solve(targetsDb: Float64Array, band: Band, { gainsDb, sumsDb }: Solution): void {
    const { errorsDb, peaks, sums } = this;
    const { first, end } = sums.notes;
    peaks.widthCents = band.harmonicWidthCents;
    let lastDb = 0;
    for (let step = 0; step < MAX_STEPS; step++) {
      peaks.shape(gainsDb);
      if (step > 0) sums.write(peaks, sumsDb);
      let worstDb = 0;
      for (let note = first; note < end; note++) {
        errorsDb[note] = targetsDb[note] - sumsDb[note];
        worstDb = Math.max(worstDb, Math.abs(errorsDb[note]));
      }
      this.step(gainsDb);
      const progress = worstDb < lastDb ? Math.max(BEST_PROGRESS, worstDb / lastDb) : 1;
      if (step > 0 && worstDb * progress < TOLERANCE_DB) break;
      lastDb = worstDb;
    }
    sumsDb.set(targetsDb);
  }

  /**
   * With J = (I − C) + E·C, where E holds fall^|i − j| and C is diagonal, and T = E⁻¹, J·step = error
   * becomes the tridiagonal (T·(I − C) + C)·step = T·error. Thomas's algorithm solves that.
   */
  private step(gainsDb: Float64Array): void {
    const { errorsDb, sweep, couplings } = this;
    const { zeros, poles } = this.peaks;
    const { first, end } = this.sums.notes;
    let widest = 0;
    for (let note = first; note < end; note++) widest = Math.max(widest, zeros[note], poles[note]);
    const fall = 0.5 + 0.065 * Math.sqrt(widest);
    for (let note = first; note < end; note++) {
      const wide = Math.max(zeros[note], poles[note]);
      const narrow = Math.min(zeros[note], poles[note]);
      const share = (1 - (wide / WIDEST_ROOT) ** 2) / 2;
      couplings[note] =
        ((share * spill(wide) + (1 - share) * spill(narrow)) * (1 - fall)) / (2 * fall);
    }
    let lastError = 0;
    let lastSweep = 0;
    let lastValue = 0;
    let below = 0;
    for (let note = first; note < end; note++) {
      const isLast = note === end - 1;
      const error = errorsDb[note];
      const middle = note === first || isLast ? 1 : 1 + fall * fall;
      const coupling = couplings[note];
      const pivot = middle * (1 - coupling) + coupling * (1 - fall * fall) - below * lastSweep;
      const wanted = middle * error - fall * (lastError + (isLast ? 0 : errorsDb[note + 1]));
      lastSweep = sweep[note] = isLast ? 0 : (-fall * (1 - couplings[note + 1])) / pivot;
      lastValue = errorsDb[note] = (wanted - below * lastValue) / pivot;
      lastError = error;
      below = -fall * (1 - coupling);
    }
    for (let note = end - 1, stepDb = 0; note >= first; note--) {
      stepDb = errorsDb[note] - sweep[note] * stepDb;
      gainsDb[note] += stepDb;
    }
  }
}
