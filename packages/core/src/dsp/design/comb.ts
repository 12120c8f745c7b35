import { isResonator, type Band, type Scale } from '../../state';
import { applyPower, createSections, DB_PER_NEPER } from '../sections';
import { writeBell } from './bell';
import { writeNoteGains, type ChangeDb } from './note-gains';
import { LOWEST_MIDI, NOTE_COUNT, type NoteTable } from './note-table';
import { Shape, SHAPE_SIZE } from './shape';
import {
  TONE_OCTAVES,
  TONE_SECTIONS,
  toneDbAt,
  writeToneLevels,
  writeToneSections,
} from './tone-floor';

/** Only a shallow bell has the envelope's shape in decibels, so a resonator has four shallow ones. */
const RESONATOR_SECTIONS = 4;

/** How many numbers a saved floor takes. */
export const FLOOR_SIZE = SHAPE_SIZE + TONE_OCTAVES;

const sections = createSections(RESONATOR_SECTIONS + TONE_SECTIONS);
const notePower = new Float64Array(NOTE_COUNT);

/** The smooth part of a comb, under its peaks: a resonator's w(f) × out-of-key gain, and Keep tone. */
export class CombFloor {
  private readonly bell = new Shape();
  private readonly toneLevelsDb = new Float64Array(TONE_OCTAVES);

  design(band: Band, scale: Scale, sampleRate: number): this {
    this.bell.place(band, sampleRate).gainDb = band.outKeyGainDb / RESONATOR_SECTIONS;
    writeToneLevels(this.toneLevelsDb, band, scale);
    return this;
  }

  save(params: Float64Array, at: number): void {
    this.bell.save(params, at);
    params.set(this.toneLevelsDb, at + SHAPE_SIZE);
  }

  restore(params: Float64Array, at: number): this {
    this.bell.restore(params, at);
    for (let i = 0; i < TONE_OCTAVES; i++) this.toneLevelsDb[i] = params[at + SHAPE_SIZE + i];
    return this;
  }

  /** Returns the number of sections, which depends only on the band's type and on Keep tone. */
  writeSections(coefs: Float64Array, band: Band, sampleRate: number): number {
    const bellCount = isResonator(band) ? RESONATOR_SECTIONS : 0;
    for (let section = 0; section < bellCount; section++) writeBell(coefs, section, this.bell);
    if (!band.keepTone) return bellCount;
    writeToneSections(coefs, bellCount, this.toneLevelsDb, sampleRate);
    return bellCount + TONE_SECTIONS;
  }

  writePower(power: Float64Array, band: Band, xs: Float64Array, sampleRate: number): void {
    applyPower(sections, this.writeSections(sections, band, sampleRate), xs, power.fill(1));
  }

  /** The peaks' target at each note = the band's law − what the floor's sections give, in decibels. */
  writeTargets(
    targetsDb: Float64Array,
    band: Band,
    scale: Scale,
    notes: NoteTable,
    changeDb: ChangeDb,
  ): void {
    this.writePower(notePower, band, notes.xs, notes.sampleRate);
    writeNoteGains(targetsDb, band, scale, notes.freqsHz, LOWEST_MIDI, changeDb);
    for (let note = notes.first; note < notes.end; note++) {
      if (band.keepTone) targetsDb[note] += toneDbAt(this.toneLevelsDb, notes.freqsHz[note]);
      if (notePower[note] !== 1) targetsDb[note] -= DB_PER_NEPER * Math.log(notePower[note]);
    }
  }
}
