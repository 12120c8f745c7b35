import { expect, it } from 'vitest';
import { buildChord, buildScale, CHORD_TYPES, chordName, chordNumeral, parseChord } from '.';

it.each([
  [0, 'major', 'C Dm7 Em Fmaj7 G7 Am B° Gsus4', 'I ii7 iii IVmaj7 V7 vi vii° Vsus4'],
  [0, 'major', 'D E7 A C7 B', 'V/V V7/vi V/ii V7/IV V/iii'],
  [0, 'major', 'B♭ A♭ E♭ D♭ Fm Gm C♯° F♯m7♭5 F7', '♭VII ♭VI ♭III ♭II iv v ♯i° ♯ivø7 IV7'],
  [9, 'minor', 'Am C E7 G D A B7 B♭ G♯° F♯m', 'i III V7 VII IV I V7/v ♭II ♯vii° ♯vi'],
  [4, 'major', 'G♯m C D F♯', 'iii ♭VI ♭VII V/V'],
  [1, 'major', 'D♭ G♭ A B', 'I IV ♭VI ♭VII'],
])('spells chords on root %i, %s: %s', (root, type, names, numerals) => {
  const scale = buildScale(root, type);
  const chords = names.split(' ').map(parseChord);
  expect(chords.map((notes) => chordName(notes, scale)).join(' ')).toBe(names);
  expect(chords.map((notes) => chordNumeral(notes, scale)).join(' ')).toBe(numerals);
});

it('reads back every name that it writes, in every key', () => {
  for (const mode of ['major', 'minor', 'locrian']) {
    for (let tonic = 0; tonic < 12; tonic++) {
      const scale = buildScale(tonic, mode);
      const chords = CHORD_TYPES.flatMap((type) => scale.notes.map((_, i) => buildChord(i, type)));
      expect(chords.map((notes) => parseChord(chordName(notes, scale)))).toEqual(chords);
      expect(chords.filter((notes) => !/^[♭♯]?[iv]/i.test(chordNumeral(notes, scale)))).toEqual([]);
    }
  }
});

it.each([
  [' f# Minor 7 ', [6, 9, 1, 4]],
  ['bb', [10, 2, 5]],
  ['B flat major', [10, 2, 5]],
  ['CM7', [0, 4, 7, 11]],
  ['CMAJ7', [0, 4, 7, 11]],
  ['C-7', [0, 3, 7, 10]],
  ['Adim', [9, 0, 3]],
  ['C/E', [0, 4, 7]],
  ['C/F#', [0, 4, 7, 6]],
  ['nc', []],
  ['', null],
  ['H7', null],
  ['Cat', null],
])('reads "%s"', (text, notes) => expect(parseChord(text)).toEqual(notes));

it('names no chord, a foreign bass note and a cluster', () => {
  const scale = buildScale(0, 'major');
  const chords = [[], [0, 4, 7, 6], [0, 1, 2]];
  expect(chords.map((notes) => chordName(notes, scale))).toEqual(['N.C.', 'C/F♯', 'C C♯ D']);
  expect(chords.map((notes) => chordNumeral(notes, scale))).toEqual(['', 'I', '']);
});
