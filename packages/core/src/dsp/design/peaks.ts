import { NEPERS_PER_DB, SECTION_SIZE } from '../sections';
import { NOTE_COUNT, type NoteTable } from './note-table';

/*
 * A note's peak is one biquad: a bilinear bell of exact bandwidth. At d semitones from its note,
 * its power is (d² + zero) / (d² + pole), where zero / pole is its power on the note, and
 * zero × pole is the fourth power of its half width.
 */

/**
 * A soft limit on the zero and the pole, in semitones². Without it, wide peaks that must cancel
 * their neighbours' overlap would grow skirts that span octaves.
 */
export const MAX_WIDTH_SQUARED = 9;

export class Peaks {
  widthCents = 0;
  readonly zeros = new Float64Array(NOTE_COUNT);
  readonly poles = new Float64Array(NOTE_COUNT);

  /** Shapes every note's peak from its gain, the first `NOTE_COUNT` of `gainsDb`. */
  shape(gainsDb: Float64Array): void {
    const { zeros, poles } = this;
    const halfWidthSquared = (this.widthCents / 200) * (this.widthCents / 200);
    for (let note = 0; note < NOTE_COUNT; note++) {
      const gain = Math.exp(gainsDb[note] * NEPERS_PER_DB);
      const excess = (halfWidthSquared / MAX_WIDTH_SQUARED) * (gain > 1 ? gain : 1 / gain);
      const limitedWidthSquared = halfWidthSquared / Math.sqrt(1 + excess * excess);
      zeros[note] = limitedWidthSquared * gain;
      poles[note] = limitedWidthSquared / gain;
    }
  }

  /** Writes one section for each note, from section number `section` on. */
  write(coefs: Float64Array, section: number, notes: NoteTable): void {
    for (let note = 0, at = section * SECTION_SIZE; note < NOTE_COUNT; note++, at += SECTION_SIZE) {
      const zero = Math.sqrt(this.zeros[note]) * notes.semitones[note];
      const pole = Math.sqrt(this.poles[note]) * notes.semitones[note];
      const normalizer = 1 / (1 + pole);
      coefs[at] = (1 + zero) * normalizer;
      coefs[at + 1] = coefs[at + 3] = (4 * notes.xs[note] - 2) * normalizer;
      coefs[at + 2] = (1 - zero) * normalizer;
      coefs[at + 4] = (1 - pole) * normalizer;
    }
  }
}
