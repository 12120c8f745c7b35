import { midiToHz } from '../../music';
import { LIMITS } from '../../state';
import { halfSineSquared } from '../sections';

/** The notes that some legal tuning brings between 20 Hz and 20 kHz. */
export const LOWEST_MIDI = 15;
export const NOTE_COUNT = 122;

/** A peak needs a little room under Nyquist. */
const HIGHEST_SHARE_OF_RATE = 0.4999;
/**
 * Where the flat sections of higher notes lie. Nearer to Nyquist, one that a retuning has just
 * moved there would ring for minutes.
 */
const UNUSED_SHARE_OF_RATE = 0.48;
/** The natural logarithm of a semitone's frequency ratio. */
export const SEMITONE = Math.LN2 / 12;

/** Where the notes of one tuning lie at one sample rate. Every array is indexed by note. */
export class NoteTable {
  readonly freqsHz = new Float64Array(NOTE_COUNT);
  /** sin²(ω/2). */
  readonly xs = new Float64Array(NOTE_COUNT);
  /** The length of a semitone, in radians a sample. */
  readonly semitones = new Float64Array(NOTE_COUNT);
  /** The notes from `first` up to `end` are in the band's range; the others stay flat. */
  first = 0;
  end = 0;
  tuningA4Hz = 0;

  constructor(readonly sampleRate: number) {}

  tune(tuningA4Hz: number): void {
    this.tuningA4Hz = tuningA4Hz;
    this.first = this.end = 0;
    const topHz = HIGHEST_SHARE_OF_RATE * this.sampleRate;
    for (let note = 0; note < NOTE_COUNT; note++) {
      const freqHz = midiToHz(LOWEST_MIDI + note, tuningA4Hz);
      if (freqHz < LIMITS.freqHz.min) this.first = note + 1;
      if (freqHz <= Math.min(topHz, LIMITS.freqHz.max)) this.end = note + 1;
      const placedHz = freqHz <= topHz ? freqHz : UNUSED_SHARE_OF_RATE * this.sampleRate;
      this.freqsHz[note] = freqHz;
      this.xs[note] = halfSineSquared(placedHz, this.sampleRate);
      this.semitones[note] = (2 * Math.PI * SEMITONE * placedHz) / this.sampleRate;
    }
  }
}
