import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyScale } from '../testing/states';
import { buildScale, describePitch, noteName, pitchClassName, scaleTypeOf, SCALE_TYPES } from '.';

const names = (root, type) => {
  const scale = buildScale(root, type);
  const notes = [...Array(12).keys()].map((step) => (root + step) % 12);
  return notes.filter((note) => scale.notes[note]).map((note) => pitchClassName(note, scale));
};

it.each([
  [5, 'major', 'F G A B♭ C D E'],
  [11, 'major', 'B C♯ D♯ E F♯ G♯ A♯'],
  [1, 'major', 'D♭ E♭ F G♭ A♭ B♭ C'],
  [1, 'minor', 'C♯ D♯ E F♯ G♯ A B'],
  [6, 'major', 'F♯ G♯ A♯ B C♯ D♯ E♯'],
  [3, 'minor', 'E♭ F G♭ A♭ B♭ C♭ D♭'],
  [2, 'harmonicMinor', 'D E F G A B♭ C♯'],
  [9, 'blues', 'A C D E♭ E G'],
  [10, 'fifths', 'B♭ F'],
])('spells root %i %s as %s', (root, type, spelled) => {
  expect(names(root, type).join(' ')).toBe(spelled);
});

it('puts C♭ in the octave above the B that it sounds as', () => {
  expect(noteName(59, buildScale(3, 'minor'))).toBe('C♭4');
});

it('describes a frequency in the key, by its tuning', () => {
  expect(describePitch(659.26, buildScale(9, 'minor'))).toEqual({
    midi: 76,
    name: 'E5',
    cents: 0,
    role: 'inKey',
    degree: 5,
  });
  expect(describePitch(440, buildScale(9, 'minor', 432))).toMatchObject({ name: 'A4', cents: 32 });
});

it('recognises every listed scale from its notes', () => {
  for (const type of SCALE_TYPES) expect(scaleTypeOf(buildScale(7, type))).toBe(type);
});

it('gives any note set twelve different names', () => {
  fc.assert(
    fc.property(anyScale, (scale) => {
      const all = scale.notes.map((_, note) => pitchClassName(note, scale));
      expect(new Set(all).size).toBe(12);
      for (const name of all) expect(name).toMatch(/^[A-G][♭♯]?$/);
    }),
  );
});

it('spells the leading note of a flat minor key as a sharp', () => {
  expect(pitchClassName(1, buildScale(2, 'minor'))).toBe('C♯');
  expect(pitchClassName(6, buildScale(7, 'minor'))).toBe('F♯');
});
