import type { Band } from '../../state';

/** How many numbers a saved shape takes, and which of them is its gain. */
export const SHAPE_SIZE = 3;
export const SHAPE_GAIN = 2;

/**
 * The numbers of a filter that can glide. Designs run on the audio thread, so they hand these
 * around in reused objects: as arguments, V8 would allocate a box for each.
 */
export class Shape {
  /** In radians a sample. */
  centre = 0;
  q = 0;
  gainDb = 0;

  /** Takes the band's frequency and Q. */
  place(band: Band, sampleRate: number): this {
    this.centre = (2 * Math.PI * band.freqHz) / sampleRate;
    this.q = band.q;
    return this;
  }

  /** Stores log frequency, log Q and gain in decibels, which glide evenly to the ear. */
  save(params: Float64Array, at: number): void {
    params[at] = Math.log(this.centre);
    params[at + 1] = Math.log(this.q);
    params[at + SHAPE_GAIN] = this.gainDb;
  }

  restore(params: Float64Array, at: number): this {
    this.centre = Math.exp(params[at]);
    this.q = Math.exp(params[at + 1]);
    this.gainDb = params[at + SHAPE_GAIN];
    return this;
  }
}

/** What a band's dynamics add to its gain. */
export interface GainChange {
  readonly changeDb: number;
  /** With Each note, every note's change, in place of `changeDb`. */
  readonly noteChangesDb?: Float64Array | null;
  /** Whether the comb still has to follow those. */
  readonly areNotesMoving?: boolean;
}
