import { expect, it } from 'vitest';
import { buildScale, diatonicTriads, SCALE_TYPES, scaleOfNotes } from '.';

const list = (root, type, field) =>
  diatonicTriads(buildScale(root, type))
    .map((triad) => triad[field])
    .join(' ');

it('names a key’s triads as musicians do', () => {
  expect(list(7, 'major', 'symbol')).toBe('G Am Bm C D Em F♯°');
  expect(list(7, 'major', 'numeral')).toBe('I ii iii IV V vi vii°');
  expect(list(2, 'harmonicMinor', 'symbol')).toBe('Dm E° F+ Gm A B♭ C♯°');
});

it('gives a pentatonic or a chord the triads of the key that it sits in', () => {
  expect(list(9, 'minorPentatonic', 'symbol')).toBe('Am B° C Dm Em F G');
  expect(list(9, 'minorTriad', 'symbol')).toBe('Am B° C Dm Em F G');
  expect(list(0, 'chromatic', 'symbol')).toBe('C Dm Em F G Am B°');
});

it('uses only the notes of a seven-note scale', () => {
  for (const type of SCALE_TYPES) {
    const scale = buildScale(5, type);
    if (scale.notes.filter(Boolean).length !== 7) continue;
    const used = diatonicTriads(scale).flatMap(({ notes }) => notes);
    expect(used.every((note) => scale.notes[note])).toBe(true);
  }
});

it('finds the root of held notes, in whatever order they were pressed', () => {
  expect(scaleOfNotes([11, 7, 4], 432)).toEqual(buildScale(4, 'minorTriad', 432));
  expect(scaleOfNotes([6, 9, 0], 440)).toMatchObject({ root: 6, name: 'minor' });
});
