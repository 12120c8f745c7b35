import { semitones } from '@tonaljs/interval';
import { mod } from '../math';
import type { Scale } from '../state/types';
import { buildChord, CHORD_TYPES, chordTypeOf, type ChordType } from './chord-types';
import { pitchClassOf } from './pitch';
import { keyIntervals } from './scales';
import { pitchClassName } from './spelling';

/** The sign for no chord on a lead sheet. */
export const NO_CHORD_NAME = 'N.C.';
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
/** Each letter stands at its pitch class. */
const LETTERS = 'C D EF G A B';
const ACCIDENTALS = ['♭', '', '♯'];

const degreesOf = (scale: Scale): number[] =>
  keyIntervals(scale).map((interval) => pitchClassOf(scale.root + semitones(interval)));
const isMinor = ({ steps }: ChordType): boolean => steps[1] === 3;
const isDiminished = ({ steps }: ChordType): boolean => steps[2] === 6;
/** From −6 to 5. */
const semitonesBetween = (from: number, to: number): number => mod(to - from + 6, 12) - 6;

/**
 * The degree (from 0) that a chord stands on, and how far its root is raised from it. Outside the
 * key, a diminished chord leads up, so it is a raised degree. Others are ♭II, III, ♯IV, VI or VII.
 */
function placeRoot(root: number, type: ChordType, scale: Scale) {
  const degrees = degreesOf(scale);
  const leadsUp = isDiminished(type) && !degrees.includes(root);
  const own = degrees.indexOf(leadsUp ? pitchClassOf(root - 1) : root);
  const degree =
    own >= 0 ? own : [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6][pitchClassOf(root - scale.root)];
  return { degree, raise: semitonesBetween(degrees[degree], root) };
}

/** The root takes its degree's letter: B♭ in C major, not A♯. */
function rootName(root: number, type: ChordType, scale: Scale): string {
  const { raise } = placeRoot(root, type, scale);
  if (raise !== 0 && LETTERS[root] !== ' ') return LETTERS[root];
  const [letter] = pitchClassName(root - raise, scale);
  const accidental = ACCIDENTALS[semitonesBetween(LETTERS.indexOf(letter), root) + 1];
  return accidental ? letter + accidental : pitchClassName(root, scale);
}

/** "B♭maj7", "Am/F♯" or "N.C.", spelled for the key. Notes that make no known chord are listed. */
export function chordName(notes: readonly number[], scale: Scale): string {
  if (notes.length === 0) return NO_CHORD_NAME;
  const type = chordTypeOf(notes);
  if (type) return rootName(notes[0], type, scale) + type.suffixes[0];
  const names = notes.map((note) => pitchClassName(note, scale));
  const upper = notes.slice(0, -1);
  return chordTypeOf(upper) ? `${chordName(upper, scale)}/${names.at(-1)}` : names.join(' ');
}

/** The numeral of the key's triad that a chord from outside the key is the dominant of. */
function tonicisedNumeral(notes: readonly number[], { steps }: ChordType, scale: Scale) {
  const degrees = degreesOf(scale);
  const isInKey = (note: number) => degrees.includes(note);
  const isDominant = steps[1] === 4 && steps[2] === 7 && (steps[3] ?? 10) === 10;
  const isMajorTonic = notes[0] === scale.root && steps.length === 3;
  const target = degrees.indexOf(pitchClassOf(notes[0] + 5));
  if (!isDominant || isMajorTonic || target <= 0) return null;
  if (!isInKey(notes[0]) || notes.every(isInKey)) return null;
  const third = pitchClassOf(degrees[(target + 2) % 7] - degrees[target]);
  // A major IV in a minor key is the Dorian colour, and seldom leads to VII.
  if (target === 6 && third === 4) return null;
  return third === 3 ? NUMERALS[target].toLowerCase() : NUMERALS[target];
}

/** "vi7", "V/V" or "♭VII", counted on the key's own degrees. Empty if the notes make no chord. */
export function chordNumeral(notes: readonly number[], scale: Scale): string {
  const type = chordTypeOf(notes) ?? chordTypeOf(notes.slice(0, -1));
  if (!type) return '';
  const target = tonicisedNumeral(notes.slice(0, type.steps.length), type, scale);
  if (target) return `V${type.figure}/${target}`;
  const { degree, raise } = placeRoot(notes[0], type, scale);
  const numeral = isMinor(type) ? NUMERALS[degree].toLowerCase() : NUMERALS[degree];
  return ACCIDENTALS[Math.sign(raise) + 1] + numeral + type.figure;
}

const readNote = ([letter, accidental]: string): number =>
  pitchClassOf(
    LETTERS.indexOf(letter.toUpperCase()) + (accidental ? (accidental === '#' ? 1 : -1) : 0),
  );

/** The notes of a typed name such as "f#m7", "B♭ maj7" or "C/E". None for "N.C.", null if unknown. */
export function parseChord(text: string): number[] | null {
  const plain = text
    .replace(/[\s()]/g, '')
    .replace(/♭|flat/gi, 'b')
    .replace(/♯|sharp/gi, '#');
  if (/^n\.?c\.?$/i.test(plain)) return [];
  const [, root, typed, bass] = /^([a-g][#b]?)(.*?)(?:\/([a-g][#b]?))?$/i.exec(plain) ?? [];
  if (!root) return null;
  // Case matters only for a lone M, which is major where m is minor.
  const suffix = typed.replace(/^(minor|min|mi|-|−)/i, 'm');
  const [type] = [suffix, suffix.toLowerCase()].flatMap((each) =>
    CHORD_TYPES.filter(({ suffixes }) => suffixes.includes(each)),
  );
  if (!type) return null;
  return [...new Set([...buildChord(readNote(root), type), readNote(bass ?? root)])];
}
