import { pitchClassOf } from '../../music';
import type { Band, Scale } from '../../state';
import { applyPower, createSections, powerToDb } from '../sections';
import { writeBell } from './bell';
import { harmonicWeight } from './envelope';
import { LOWEST_MIDI, NOTE_COUNT, type NoteTable } from './note-table';

/** In decibels a small bell has the envelope's shape and a large one does not, hence several. */
const FLOOR_SECTIONS = 4;

/** Writes the resonator's floor, w(f) × `gainDb`, and returns its section count: 0 for the rest. */
export function writeFloor(
  coefs: Float64Array,
  band: Band,
  centre: number,
  q: number,
  gainDb: number,
): number {
  if (band.type !== 'harmonicResonator') return 0;
  for (let section = 0; section < FLOOR_SECTIONS; section++) {
    writeBell(coefs, section, centre, q, gainDb / FLOOR_SECTIONS);
  }
  return FLOOR_SECTIONS;
}

const floor = createSections(FLOOR_SECTIONS);
const floorPower = new Float64Array(NOTE_COUNT);

/** What the peaks must add up to on each note: the band's law, less what its floor gives. */
export function writeTargets(
  targetsDb: Float64Array,
  band: Band,
  scale: Scale,
  notes: NoteTable,
  changeDb: number,
): void {
  const centre = (2 * Math.PI * band.freqHz) / notes.sampleRate;
  const floorCount = writeFloor(floor, band, centre, band.q, band.outKeyGainDb);
  applyPower(floor, floorCount, notes.xs, floorPower.fill(1));
  const inKeyDb = band.inKeyGainDb + changeDb;
  for (let note = notes.first; note < notes.end; note++) {
    const gainDb = scale.notes[pitchClassOf(LOWEST_MIDI + note)] ? inKeyDb : band.outKeyGainDb;
    targetsDb[note] = gainDb * harmonicWeight(band, notes.freqsHz[note]);
    if (floorCount > 0) targetsDb[note] -= powerToDb(floorPower[note]);
  }
}
