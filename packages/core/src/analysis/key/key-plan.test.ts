import { expect, it } from 'vitest';
import { buildScale, wheelCode } from '../../music';
import { betterScale, planKeys, strayNote } from '.';

const songIn = (roots) => ({
  sections: roots.map((root, i) => ({ atSec: 10 * i, root, mode: 'major' })),
  tuningA4Hz: 441,
});

it('gives a ninth key the slot of the nearest one', () => {
  const { keys, timeline, tuningA4Hz } = planKeys(songIn([0, 1, 2, 3, 4, 5, 6, 8, 7]));
  expect([keys.length, timeline.at(-1), tuningA4Hz]).toEqual([8, { atSec: 80, slot: 0 }, 440]);
});

it('gives each key its code on the wheel', () => {
  const codes = [
    [7, 'major'],
    [4, 'minor'],
    [11, 'major'],
    [4, 'major'],
    [2, 'dorian'],
    [0, 'fifths'],
  ].map(([root, type]) => wheelCode(buildScale(root, type)));
  expect(codes).toEqual(['9B', '9A', '1B', '12B', '7A', null]);
});

/** Mostly the scale's notes, and a little of each other one. */
const sharesOf = ({ notes }) => notes.map((on) => (on ? 0.13 : 0.018));

it.each(['dorian', 'harmonicMinor', 'major', 'phrygian'])('offers %s for its notes', (type) => {
  const heard = buildScale(9, type);
  expect(betterScale(buildScale(9, 'minor'), sharesOf(heard))).toEqual(heard);
  expect(betterScale(heard, sharesOf(heard))).toBeNull();
  expect(strayNote(heard, sharesOf(heard))).toBeNull();
});

it('offers the root that was heard, and nothing in place of a chord colour', () => {
  const heard = buildScale(10, 'major');
  expect(betterScale(buildScale(0, 'major'), sharesOf(heard), 10)).toEqual(heard);
  expect(betterScale(buildScale(10, 'fifths'), sharesOf(heard), 10)).toBeNull();
  expect(strayNote(buildScale(5, 'major'), sharesOf(heard))).toBe(3);
});
