import type { Band, Scale } from '../../state';
import { DB_PER_NEPER } from '../sections';
import { NOTE_COUNT, NoteTable } from './note-table';
import { Peaks, MAX_WIDTH_SQUARED } from './peaks';

const BLOCK = 12;
/** Peaks within this many notes of a block count one by one on each of its notes. */
const REACH = 8;
/** The far peaks' sum is smooth, so it is computed at these notes of a block and interpolated. */
const NODES = [0, 3, 8, 11];

/** Lagrange's weights, from the nodes to each note of a block. */
const WEIGHTS = Float64Array.from({ length: BLOCK * NODES.length }, (_, at) => {
  const node = NODES[at % NODES.length];
  const note = Math.floor(at / NODES.length);
  return NODES.reduce(
    (w, other) => (other === node ? w : (w * (note - other)) / (node - other)),
    1,
  );
});

const farDb = new Float64Array(NODES.length);

/** Computes the summed gain of all peaks at each note. */
class PeakSums {
  readonly notes: NoteTable;
  /** For each note, its squared distance to each peak, in semitones. */
  readonly distances = Array.from({ length: NOTE_COUNT }, () => new Float64Array(NOTE_COUNT));

  constructor(sampleRate: number) {
    this.notes = new NoteTable(sampleRate);
  }

  tune({ tuningA4Hz }: Scale): void {
    if (tuningA4Hz === this.notes.tuningA4Hz) return;
    this.notes.tune(tuningA4Hz);
    const { xs, semitones, first, end } = this.notes;
    for (let note = first; note < end; note++) {
      const row = this.distances[note];
      const x = xs[note];
      const normalizer = 1 / (x - x * x);
      for (let peak = first; peak < end; peak++) {
        const distance = (x - xs[peak]) / semitones[peak];
        row[peak] = distance * distance * normalizer;
      }
    }
  }

  write({ zeros, poles }: Peaks, sumsDb: Float64Array): void {
    const { first, end } = this.notes;
    for (let next = first; next < end; next += BLOCK) {
      const block = Math.min(next, end - BLOCK);
      const nearFrom = Math.max(first, block - REACH);
      const nearTo = Math.min(end, block + BLOCK + REACH);
      for (let node = 0; node < NODES.length; node++) {
        const row = this.distances[block + NODES[node]];
        const below = peaksPower(row, zeros, poles, first, nearFrom);
        farDb[node] = DB_PER_NEPER * Math.log(below * peaksPower(row, zeros, poles, nearTo, end));
      }
      for (let note = block, at = 0; note < block + BLOCK; note++, at += NODES.length) {
        sumsDb[note] =
          DB_PER_NEPER *
            Math.log(peaksPower(this.distances[note], zeros, poles, nearFrom, nearTo)) +
          WEIGHTS[at] * farDb[0] +
          WEIGHTS[at + 1] * farDb[1] +
          WEIGHTS[at + 2] * farDb[2] +
          WEIGHTS[at + 3] * farDb[3];
      }
    }
  }
}

/** The power of the peaks from `from` up to `to`, at these squared distances from them. */
export function peaksPower(
  distances: Float64Array,
  zeros: Float64Array,
  poles: Float64Array,
  from: number,
  to: number,
): number {
  let power = 1;
  for (let peak = from; peak < to; peak++) {
    const distance = distances[peak];
    power *= (distance + zeros[peak]) / (distance + poles[peak]);
  }
  return power;
}

const TOLERANCE_DB = 0.008;
/** The stop test assumes that a step leaves at least this share of the error. */
const BEST_PROGRESS = 0.15;
export const MAX_STEPS = 30;

/** The sum of a²/(n² + a²) over all whole n but 0, given a²: close to πa·coth(πa) − 1. */
function skirtSum(widthSquared: number): number {
  const t = Math.PI * Math.PI * widthSquared;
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

export function clearSolution(solution: Solution): Solution {
  solution.gainsDb.fill(0);
  solution.sumsDb.fill(0);
  return solution;
}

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

  /** Updates the solution in place. The closer it starts to these targets, the fewer steps. */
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

  /** Takes one step toward targets that have moved a little. */
  refine(targetsDb: Float64Array, band: Band, { gainsDb, sumsDb }: Solution): void {
    const { errorsDb, peaks, sums } = this;
    peaks.widthCents = band.harmonicWidthCents;
    peaks.shape(gainsDb);
    sums.write(peaks, sumsDb);
    for (let note = 0; note < NOTE_COUNT; note++) errorsDb[note] = targetsDb[note] - sumsDb[note];
    this.step(gainsDb);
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
      const share = (1 - (wide / MAX_WIDTH_SQUARED) ** 2) / 2;
      couplings[note] =
        ((share * skirtSum(wide) + (1 - share) * skirtSum(narrow)) * (1 - fall)) / (2 * fall);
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
