import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildScale } from '../music';
import { harmonyAt, NO_HARMONY, withChord } from './harmony';

const times = fc.uniqueArray(fc.nat(40)).map((each) => each.sort((a, b) => a - b));

test('the latest key and chord hold until the next change of either', () => {
  fc.assert(
    fc.property(times, times, fc.nat(45), (keyTimes, chordTimes, now) => {
      const timeline = keyTimes.map((atSec) => ({ atSec, slot: 1 + (atSec % 7) }));
      const chords = chordTimes.map((atSec) => ({ atSec, notes: [atSec % 12] }));
      const latest = (changes) => changes.findLast(({ atSec }) => atSec <= now);
      expect(harmonyAt({ timeline, chords }, now)).toEqual({
        slot: timeline.length ? (latest(timeline)?.slot ?? 0) : null,
        chord: latest(chords)?.notes ?? [],
        untilSec: Math.min(...[...keyTimes, ...chordTimes].filter((atSec) => atSec > now)),
      });
    }),
  );
});

test('an empty harmony asks for no slot and no chord', () => {
  expect(harmonyAt(NO_HARMONY, 3)).toEqual({ slot: null, chord: [], untilSec: Infinity });
});

test('a scale under the same chord is the same object', () => {
  const scale = buildScale(0, 'major');
  expect(withChord(scale, [7, 11, 2])).toBe(withChord(scale, [7, 11, 2]));
  expect(withChord(scale, [7, 11, 2])).toEqual({ ...scale, chord: [7, 11, 2] });
  expect(withChord(scale, [])).toBe(scale);
});
