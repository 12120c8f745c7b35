import { DB_PER_NEPER } from '../sections';
import { NOTE_COUNT, NoteTable } from './note-table';
import type { Peaks } from './peaks';

const BLOCK = 12;
/** Peaks within this many notes of a block count one by one on each of its notes. */
const REACH = 8;
/** The others add up to something smooth, which is taken on these notes of the block only. */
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

/** Adds up what all the peaks give on each note. */
export class PeakSums {
  readonly notes: NoteTable;
  /** For each note, its squared distance to each peak, in semitones. */
  readonly distances = Array.from({ length: NOTE_COUNT }, () => new Float64Array(NOTE_COUNT));

  constructor(sampleRate: number) {
    this.notes = new NoteTable(sampleRate);
  }

  tune(tuningA4Hz: number): void {
    if (tuningA4Hz === this.notes.tuningA4Hz) return;
    this.notes.tune(tuningA4Hz);
    const { xs, semitones, first, end } = this.notes;
    for (let note = first; note < end; note++) {
      const row = this.distances[note];
      const x = xs[note];
      const scale = 1 / (x - x * x);
      for (let peak = first; peak < end; peak++) {
        const distance = (x - xs[peak]) / semitones[peak];
        row[peak] = distance * distance * scale;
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
        const below = powerOf(row, zeros, poles, first, nearFrom);
        farDb[node] = DB_PER_NEPER * Math.log(below * powerOf(row, zeros, poles, nearTo, end));
      }
      for (let note = block, at = 0; note < block + BLOCK; note++, at += NODES.length) {
        sumsDb[note] =
          DB_PER_NEPER * Math.log(powerOf(this.distances[note], zeros, poles, nearFrom, nearTo)) +
          WEIGHTS[at] * farDb[0] +
          WEIGHTS[at + 1] * farDb[1] +
          WEIGHTS[at + 2] * farDb[2] +
          WEIGHTS[at + 3] * farDb[3];
      }
    }
  }
}

/** The power of the peaks from `from` up to `to`, at these squared distances from them. */
export function powerOf(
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
