import { get as readInterval } from '@tonaljs/interval';
import { fromMidi, fromMidiSharps, get as readNote, simplify, transpose } from '@tonaljs/note';
import type { Scale } from '../state/types';
import { hzToMidi, pitchClassOf } from './pitch';
import { baseScaleType, intervalsOf, keyIntervals, noteRole, type NoteRole } from './scales';

interface Spelling {
  name: string;
  /** Semitones that the accidental adds; C♭ and B♯ cross into another octave by it. */
  alteration: number;
  degree: number;
}

const CHROMATIC = intervalsOf('chromatic');
/** By the scale's notes, which stay the same array while an amount or the tuning is dragged. */
const spellings = new WeakMap<boolean[], { scale: Scale; all: Spelling[] }>();

const sharpName = (pitchClass: number) => readNote(fromMidiSharps(60 + pitchClass)).pc;
const flatName = (pitchClass: number) => readNote(fromMidi(60 + pitchClass)).pc;

/** Sharps less flats, over the scale built on `root`. */
const signature = (root: string, intervals: string[]): number =>
  intervals.reduce((sum, interval) => sum + readNote(transpose(root, interval)).alt, 0);

function spell(scale: Scale): Spelling[] {
  const type = baseScaleType(scale);
  const own = type === 'chromatic' ? [] : intervalsOf(type);
  const key = keyIntervals(scale);
  const [sharp, flat] = [sharpName(scale.root), flatName(scale.root)];
  const excess = Math.abs(signature(sharp, key)) - Math.abs(signature(flat, key));
  // Six sharps or six flats: musicians say F♯ major, and E♭ minor.
  const root = excess < 0 || (excess === 0 && !key.includes('3m')) ? sharp : flat;
  const hasFlats = signature(root, key) < 0;
  const outsider = hasFlats ? flatName : sharpName;
  // The leading note is a raised seventh even among flats: C♯ in D minor, not D♭.
  const spelled = [...own, ...key, ...(hasFlats ? ['7M'] : [])];

  return CHROMATIC.map((_, pitchClass) => {
    const steps = pitchClassOf(pitchClass - scale.root);
    const interval = spelled.find((each) => readInterval(each).semitones === steps);
    const exact = readNote(interval ? transpose(root, interval) : outsider(pitchClass));
    const note = Math.abs(exact.alt) > 1 ? readNote(simplify(exact.name)) : exact;
    return {
      name: note.letter + ['♭', '', '♯'][note.alt + 1],
      alteration: note.alt,
      degree: readInterval(interval ?? CHROMATIC[steps]).num,
    };
  });
}

function spellingOf(midi: number, scale: Scale): Spelling {
  let known = spellings.get(scale.notes);
  if (known?.scale.root !== scale.root || known.scale.name !== scale.name) {
    spellings.set(scale.notes, (known = { scale, all: spell(scale) }));
  }
  return known.all[pitchClassOf(midi)];
}

/** A pitch class as the key spells it: "B♭" in F major, "A♯" in B major. */
export const pitchClassName = (pitchClass: number, scale: Scale): string =>
  spellingOf(pitchClass, scale).name;

/** A note with its octave, such as "B♭2". */
export function noteName(midi: number, scale: Scale): string {
  const { name, alteration } = spellingOf(midi, scale);
  return `${name}${Math.floor((midi - alteration) / 12) - 1}`;
}

export interface PitchInKey {
  midi: number;
  name: string;
  /** −50 to 50, from the nearest note. */
  cents: number;
  role: NoteRole;
  /** 1 to 7, counted from the root. */
  degree: number;
}

export function describePitch(freqHz: number, scale: Scale): PitchInKey {
  const exact = hzToMidi(freqHz, scale.tuningA4Hz);
  const midi = Math.round(exact);
  return {
    midi,
    name: noteName(midi, scale),
    cents: Math.round((exact - midi) * 100) + 0,
    role: noteRole(midi, scale),
    degree: spellingOf(midi, scale).degree,
  };
}
