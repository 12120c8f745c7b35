import { pitchClassOf } from './pitch';

export interface ChordType {
  /** Semitones above the root. */
  steps: number[];
  /** What follows the root in a name. The first is shown, and all can be typed. */
  suffixes: string[];
  /** What follows a Roman numeral, whose case already tells the third. */
  figure: string;
}

const type = (steps: number[], suffixes: string, figure: string): ChordType => ({
  steps,
  suffixes: suffixes.split(' '),
  figure,
});

/** The types that the analysis tells apart, in the order of the chord network's outputs. */
export const DETECTED_CHORD_TYPES: readonly ChordType[] = [
  type([0, 4, 7], ' M maj major', ''),
  type([0, 3, 7], 'm', ''),
  type([0, 4, 7, 10], '7 dom7', '7'),
  type([0, 4, 7, 11], 'maj7 M7 ma7 major7 Δ Δ7', 'maj7'),
  type([0, 3, 7, 10], 'm7', '7'),
  type([0, 3, 6], '° o dim diminished mb5', '°'),
  type([0, 5, 7], 'sus4 sus', 'sus4'),
  type([0, 2, 7], 'sus2', 'sus2'),
];

export const CHORD_TYPES: readonly ChordType[] = [
  ...DETECTED_CHORD_TYPES,
  type([0, 4, 8], '+ aug augmented #5', '+'),
  type([0, 7], '5', '5'),
  type([0, 4, 7, 9], '6 maj6 M6 add6', 'add6'),
  type([0, 3, 7, 9], 'm6', 'add6'),
  type([0, 3, 6, 10], 'm7♭5 m7b5 ø ø7', 'ø7'),
  type([0, 3, 6, 9], '°7 o7 dim7', '°7'),
  type([0, 3, 7, 11], 'm(maj7) mmaj7 mM7', 'maj7'),
  type([0, 4, 8, 10], '+7 aug7 7#5', '+7'),
  type([0, 5, 7, 10], '7sus4 7sus', '7sus4'),
  type([0, 4, 7, 2], 'add9 add2 2', 'add9'),
  type([0, 3, 7, 2], 'm(add9) madd9 madd2', 'add9'),
  type([0, 4, 7, 9, 2], '6/9 69', '6/9'),
  type([0, 4, 7, 10, 2], '9', '9'),
  type([0, 4, 7, 11, 2], 'maj9 M9 Δ9', 'maj9'),
  type([0, 3, 7, 10, 2], 'm9', '9'),
  type([0, 4, 7, 10, 1], '7♭9 7b9', '7♭9'),
  type([0, 4, 7, 10, 3], '7♯9 7#9', '7♯9'),
  type([0, 7, 10, 2, 5], '11 9sus4', '11'),
  type([0, 3, 7, 10, 2, 5], 'm11', '11'),
  type([0, 4, 7, 10, 2, 9], '13', '13'),
];

export const buildChord = (root: number, { steps }: ChordType): number[] =>
  steps.map((step) => pitchClassOf(root + step));

/** Each detected type on each root from C, and last no chord. */
export const DETECTED_CHORDS: readonly (readonly number[])[] = [
  ...DETECTED_CHORD_TYPES.flatMap((each) =>
    Array.from({ length: 12 }, (_, root) => buildChord(root, each)),
  ),
  [],
];

/** The type that has exactly these pitch classes, with the first as its root. */
export const chordTypeOf = (notes: readonly number[]): ChordType | undefined =>
  CHORD_TYPES.find(
    (each) =>
      each.steps.length === notes.length &&
      each.steps.every((step) => notes.includes((notes[0] + step) % 12)),
  );

/** Whether two chords have the same root and the same notes. */
export const sameChord = (a: readonly number[], b: readonly number[]): boolean =>
  a.length === b.length && a[0] === b[0] && a.every((note) => b.includes(note));
