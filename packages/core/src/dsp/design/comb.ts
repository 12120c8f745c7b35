import type { Band, Scale } from '../../state';
import { applyPower, createSections, DB_PER_NEPER } from '../sections';
import { writeBell } from './bell';
import { writeNoteGains, type ChangeDb } from './note-gains';
import { LOWEST_MIDI, NOTE_COUNT, type NoteTable } from './note-table';
import { Shape } from './shape';

/** Only a shallow bell has the envelope's shape in decibels, so the floor is four shallow ones. */
const FLOOR_SECTIONS = 4;

/** One of the floor's bells. */
export function floorShape(shape: Shape, band: Band, sampleRate: number): Shape {
  shape.gainDb = band.outKeyGainDb / FLOOR_SECTIONS;
  return shape.place(band, sampleRate);
}

/** Writes the resonator's floor, w(f) × out-of-key gain. Returns its section count: 0 for the rest. */
export function writeFloor(coefs: Float64Array, band: Band, bell: Shape): number {
  if (band.type !== 'harmonicResonator') return 0;
  for (let section = 0; section < FLOOR_SECTIONS; section++) writeBell(coefs, section, bell);
  return FLOOR_SECTIONS;
}

const shape = new Shape();
const floor = createSections(FLOOR_SECTIONS);
const floorPower = new Float64Array(NOTE_COUNT);

/** Sets `power` to that of the band's floor at `xs`: all ones, unless it is a resonator. */
export function writeFloorPower(
  power: Float64Array,
  band: Band,
  xs: Float64Array,
  sampleRate: number,
): void {
  const count = writeFloor(floor, band, floorShape(shape, band, sampleRate));
  applyPower(floor, count, xs, power.fill(1));
}

/** The peaks' target at each note = the band's law − its floor, in decibels. */
export function writeTargets(
  targetsDb: Float64Array,
  band: Band,
  scale: Scale,
  notes: NoteTable,
  changeDb: ChangeDb,
): void {
  writeFloorPower(floorPower, band, notes.xs, notes.sampleRate);
  writeNoteGains(targetsDb, band, scale, notes.freqsHz, LOWEST_MIDI, changeDb);
  for (let note = notes.first; note < notes.end; note++) {
    if (floorPower[note] !== 1) targetsDb[note] -= DB_PER_NEPER * Math.log(floorPower[note]);
  }
}
