import { semitones } from '@tonaljs/interval';
import type { Scale } from '../state/types';
import { CONCERT_A4_HZ, pitchClassOf } from './pitch';

/** Intervals above the root. Their numbers decide how the notes are spelled. */
const INTERVALS = {
  major: '1P 2M 3M 4P 5P 6M 7M',
  minor: '1P 2M 3m 4P 5P 6m 7m',
  harmonicMinor: '1P 2M 3m 4P 5P 6m 7M',
  melodicMinor: '1P 2M 3m 4P 5P 6M 7M',
  dorian: '1P 2M 3m 4P 5P 6M 7m',
  phrygian: '1P 2m 3m 4P 5P 6m 7m',
  lydian: '1P 2M 3M 4A 5P 6M 7M',
  mixolydian: '1P 2M 3M 4P 5P 6M 7m',
  locrian: '1P 2m 3m 4P 5d 6m 7m',
  majorPentatonic: '1P 2M 3M 5P 6M',
  minorPentatonic: '1P 3m 4P 5P 7m',
  blues: '1P 3m 4P 5d 5P 7m',
  chromatic: '1P 2m 2M 3m 3M 4P 4A 5P 6m 6M 7m 7M',
  majorTriad: '1P 3M 5P',
  minorTriad: '1P 3m 5P',
  majorSeventh: '1P 3M 5P 7M',
  dominantSeventh: '1P 3M 5P 7m',
  minorSeventh: '1P 3m 5P 7m',
  fifths: '1P 5P',
};

export type ScaleType = keyof typeof INTERVALS;
export const SCALE_TYPES = Object.keys(INTERVALS) as ScaleType[];

export const intervalsOf = (type: ScaleType): string[] => INTERVALS[type].split(' ');

export function buildScale(root: number, type: ScaleType, tuningA4Hz = CONCERT_A4_HZ): Scale {
  const notes = new Array<boolean>(12).fill(false);
  for (const interval of intervalsOf(type)) notes[pitchClassOf(root + semitones(interval))] = true;
  return { root, name: type, notes, tuningA4Hz };
}

/** The entry of the scale list that has exactly these notes, or null for an edited set. */
export const scaleTypeOf = (scale: Scale): ScaleType | null =>
  SCALE_TYPES.find((type) =>
    buildScale(scale.root, type).notes.every((on, note) => on === scale.notes[note]),
  ) ?? null;

/** The entry that the notes match, else the one that they were edited from. */
export const baseScaleType = (scale: Scale): ScaleType =>
  scaleTypeOf(scale) ??
  SCALE_TYPES.find((type) => type === scale.name) ??
  (scale.notes[pitchClassOf(scale.root + 3)] ? 'minor' : 'major');

/** The seven degrees of a scale's key. Chords and pentatonics sit in a major or minor key. */
export function keyIntervals(scale: Scale): string[] {
  const own = intervalsOf(baseScaleType(scale));
  if (own.length === 7) return own;
  return intervalsOf(own.includes('3m') && !own.includes('3M') ? 'minor' : 'major');
}

/** The factor on a harmonic band's gain at this pitch class: 0 leaves the note alone. */
export const noteAmount = (scale: Scale, pitchClass: number): number =>
  scale.noteAmounts?.[pitchClass] ?? 1;

export type NoteRole = 'root' | 'inKey' | 'outOfKey';

export function noteRole(midi: number, scale: Scale): NoteRole {
  const pitchClass = pitchClassOf(midi);
  if (!scale.notes[pitchClass]) return 'outOfKey';
  return pitchClass === scale.root ? 'root' : 'inKey';
}
