import { buildScale } from '../../music';
import type { Band, Scale } from '../../state';
import { CombFloor } from './comb';
import { LOWEST_MIDI, NOTE_COUNT, NoteTable, SEMITONE } from './note-table';
import { Peaks } from './peaks';
import { resonatorRingSec, RING_TIME_CONSTANTS } from './resonator-ring';
import type { GainChange } from './shape';

/*
 * A played resonator has the peaks of its comb, but side by side instead of in series. A peak is
 * 1 + (its gain − 1) × a band-pass, so the bank is the input plus one band-pass for each note, and a
 * note can lose its input and ring on without disturbing the others.
 *
 * The parameters are three lists, each with a number for every note.
 */
/** How much input the band-pass takes: 0 unless the note is held. */
export const DRIVE = 0;
/** The half width of its pole, in radians a sample. */
export const DAMPING = NOTE_COUNT;
/** Its frequency, in radians a sample. */
export const ANGLE = 2 * NOTE_COUNT;
export const BANK_PARAM_COUNT = 3 * NOTE_COUNT;

/** The ring time once the band is switched off. */
const MUTED_RING_SEC = 0.06;
/** Any note can be played, and at its full gain, whatever the song's scale and amounts. */
const EVERY_NOTE = buildScale(0, 'chromatic');
/** The scale of the comb that plays the floor meanwhile. */
const NO_NOTE = { ...EVERY_NOTE, notes: EVERY_NOTE.notes.map(() => false) };

const floor = new CombFloor();
const gainsDb = new Float64Array(NOTE_COUNT);
const peaks = new Peaks();

export class ResonatorBankDesign {
  private readonly notes: NoteTable;
  private band!: Band;
  private readonly isHeld = new Uint8Array(NOTE_COUNT);
  /** No released note is damped less than this, so that none outlasts the ring time. */
  private releaseDamping = 0;

  constructor(sampleRate: number) {
    this.notes = new NoteTable(sampleRate);
  }

  load(band: Band, scale: Scale, heldNotes: readonly number[]): void {
    const { notes } = this;
    this.band = band;
    if (notes.tuningA4Hz !== scale.tuningA4Hz) notes.tune(scale.tuningA4Hz);
    this.isHeld.fill(0);
    for (let note = notes.first; note < notes.end; note++) {
      if (heldNotes.includes((LOWEST_MIDI + note) % 12)) this.isHeld[note] = 1;
    }
    this.releaseDamping = RING_TIME_CONSTANTS / (resonatorRingSec(band) * notes.sampleRate);
  }

  mute(): void {
    this.isHeld.fill(0);
    this.releaseDamping = RING_TIME_CONSTANTS / (MUTED_RING_SEC * this.notes.sampleRate);
  }

  readParams({ changeDb }: GainChange, params: Float64Array): void {
    const { band, notes, isHeld, releaseDamping } = this;
    floor.design(band, NO_NOTE, notes.sampleRate);
    floor.writeTargets(gainsDb, band, EVERY_NOTE, notes, changeDb);
    peaks.widthCents = band.harmonicWidthCents;
    peaks.shape(gainsDb);
    for (let note = 0; note < NOTE_COUNT; note++) {
      const semitone = notes.semitones[note];
      const zero = Math.sqrt(peaks.zeros[note]) * semitone;
      const pole = Math.sqrt(peaks.poles[note]) * semitone;
      params[DRIVE + note] = isHeld[note] ? 2 * (zero - pole) : 0;
      params[DAMPING + note] = isHeld[note] ? pole : Math.max(pole, releaseDamping);
      params[ANGLE + note] = semitone / SEMITONE;
    }
  }
}
