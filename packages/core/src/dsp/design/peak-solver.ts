import { powerToDb } from '../sections';
import { NOTE_COUNT, NoteTable } from './note-table';
import { Peaks, WIDEST_ROOT } from './peaks';

/** A step taken from an error this small leaves a tenth or so of it. */
const LAST_STEP_DB = 0.03;
const MAX_STEPS = 30;
/** How the model of a peak's skirt falls from one note to the next. */
const FALL = 0.55;

/** The sum of a²/(n² + a²) over all whole n but 0, given a²: close to πa·coth(πa) − 1. */
function spill(root: number): number {
  const t = Math.PI * Math.PI * root;
  return Math.sqrt(1 + (t * (4 + t)) / (6 + t)) - 1;
}

/**
 * Finds the gains at which overlapping peaks add up to a wanted gain on every note.
 *
 * It is Newton's method with a model of the Jacobian in which every skirt falls geometrically. The
 * inverse of such a matrix is tridiagonal, so a step costs one pass over the notes.
 */
export class PeakSolver {
  readonly notes: NoteTable;
  readonly peaks = new Peaks();
  /** Row i holds the squared distance, in semitones, from note i to each note's peak. */
  private readonly distances = new Float64Array(NOTE_COUNT * NOTE_COUNT);
  private readonly errorsDb = new Float64Array(NOTE_COUNT);
  private readonly sweep = new Float64Array(NOTE_COUNT);
  private readonly couplings = new Float64Array(NOTE_COUNT);
  steps = 0;

  constructor(sampleRate: number) {
    this.notes = new NoteTable(sampleRate);
  }

  tune(tuningA4Hz: number): void {
    if (!this.notes.tune(tuningA4Hz)) return;
    const { xs, semitones, first, end } = this.notes;
    for (let note = first; note < end; note++) {
      const x = xs[note];
      const scale = 1 / (x - x * x);
      for (let peak = first, at = note * NOTE_COUNT + first; peak < end; peak++, at++) {
        const distance = (x - xs[peak]) / semitones[peak];
        this.distances[at] = distance * distance * scale;
      }
    }
  }

  /** Improves `gainsDb` in place, from the guess that it holds. */
  solve(targetsDb: Float64Array, widthCents: number, gainsDb: Float64Array): void {
    gainsDb.fill(0, 0, this.notes.first).fill(0, this.notes.end, NOTE_COUNT);
    for (let step = 0; step < MAX_STEPS; step++) {
      this.peaks.shape(gainsDb, widthCents);
      const worstDb = this.measureErrors(targetsDb);
      this.step(gainsDb);
      this.steps = step + 1;
      if (worstDb < LAST_STEP_DB) return;
    }
  }

  private measureErrors(targetsDb: Float64Array): number {
    const { distances, errorsDb } = this;
    const { zeros, poles } = this.peaks;
    const { first, end } = this.notes;
    let worstDb = 0;
    for (let note = first; note < end; note++) {
      let power = 1;
      for (let peak = first, at = note * NOTE_COUNT + first; peak < end; peak++, at++) {
        const distance = distances[at];
        power *= (distance + zeros[peak]) / (distance + poles[peak]);
      }
      errorsDb[note] = targetsDb[note] - powerToDb(power);
      worstDb = Math.max(worstDb, Math.abs(errorsDb[note]));
    }
    return worstDb;
  }

  /**
   * With J = (I − C) + E·C, where E holds FALL^|i − j| and C is diagonal, and T = E⁻¹, J·step = error
   * becomes the tridiagonal (T·(I − C) + C)·step = T·error. Thomas's algorithm solves that.
   */
  private step(gainsDb: Float64Array): void {
    const { errorsDb, sweep, couplings } = this;
    const { zeros, poles } = this.peaks;
    const { first, end } = this.notes;
    for (let note = first; note < end; note++) {
      const wide = Math.max(zeros[note], poles[note]);
      const narrow = Math.min(zeros[note], poles[note]);
      const share = (1 - (wide / WIDEST_ROOT) ** 2) / 2;
      couplings[note] =
        ((share * spill(wide) + (1 - share) * spill(narrow)) * (1 - FALL)) / (2 * FALL);
    }
    let lastError = 0;
    let lastSweep = 0;
    let lastValue = 0;
    let below = 0;
    for (let note = first; note < end; note++) {
      const isLast = note === end - 1;
      const error = errorsDb[note];
      const middle = note === first || isLast ? 1 : 1 + FALL * FALL;
      const coupling = couplings[note];
      const pivot = middle * (1 - coupling) + coupling * (1 - FALL * FALL) - below * lastSweep;
      const wanted = middle * error - FALL * (lastError + (isLast ? 0 : errorsDb[note + 1]));
      lastSweep = sweep[note] = isLast ? 0 : (-FALL * (1 - couplings[note + 1])) / pivot;
      lastValue = errorsDb[note] = (wanted - below * lastValue) / pivot;
      lastError = error;
      below = -FALL * (1 - coupling);
    }
    for (let note = end - 1, stepDb = 0; note >= first; note--) {
      stepDb = errorsDb[note] - sweep[note] * stepDb;
      gainsDb[note] += stepDb;
    }
  }
}
