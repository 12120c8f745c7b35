import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setKey, updateBand, updateMaster } from '../state';
import { stateWith } from '../testing/states';
import {
  createPreset,
  freeName,
  sameEq,
  matcher,
  nameProblem,
  readPresets,
  tidyName,
  withDistinctNames,
} from '.';

describe('names', () => {
  it.each([
    ['', 'empty'],
    [' \u200b\t', 'empty'],
    ['x'.repeat(41), 'tooLong'],
    ['🎹'.repeat(40), null],
    ['e\u0301'.repeat(40), null],
    ['  VOCAL   air\n', 'taken'],
    ['CAFE\u0301', 'taken'],
    ['cafe', null],
    ['ΜΠΆΣΟΣ', 'taken'],
  ])('%j: %s', (name, problem) =>
    expect(nameProblem(name, ['Vocal Air', 'Café', 'Μπάσος'])).toBe(problem),
  );

  it('finds a legal name for any number of copies', () => {
    const legal = fc
      .string({ unit: 'binary', maxLength: 40, size: 'max' })
      .map(tidyName)
      .filter((name) => !nameProblem(name, []));
    fc.assert(
      fc.property(legal, (name) => {
        const names = [name];
        for (let copy = 0; copy < 11; copy++) {
          const free = freeName(name, names);
          expect(nameProblem(free, names)).toBeNull();
          names.push(free);
        }
      }),
    );
  });

  it('numbers the later holder of a name', () => {
    const named = withDistinctNames([{ name: 'Air' }, { name: 'Bass' }, { name: 'air' }]);
    expect(named.map(({ name }) => name)).toEqual(['Air', 'Bass', 'air 2']);
  });

  it('searches by words in any order, case and accent, and takes signs literally', () => {
    const found = (query) => ['Café Air', 'Kick (808)', '低音'].filter(matcher(query));
    expect(['air CAFE', '(8', '.*', '音'].map(found)).toEqual([
      ['Café Air'],
      ['Kick (808)'],
      [],
      ['低音'],
    ]);
  });
});

it('counts changes of bands and master as edits, and no change of key', () => {
  const origin = stateWith([{ gainDb: 3 }]);
  expect(sameEq(setKey(structuredClone(origin), 9, 'minor'), origin)).toBe(true);
  expect(sameEq(updateMaster(origin, { autoGain: false }), origin)).toBe(true);
  expect(sameEq(updateBand(origin, 0, { q: 2 }), origin)).toBe(false);
  expect(sameEq(updateMaster(origin, { widthPct: 0 }), origin)).toBe(false);
});

it.each([
  ['Vocal', ['Vocal'], 'Vocal 2'],
  ['Vocal 2', ['Vocal', 'Vocal 2'], 'Vocal 3'],
  ['Vocal 9', ['Vocal 9', 'Vocal 10'], 'Vocal 11'],
  ['808', ['808'], '808 2'],
  ['Kick 808', ['Kick 808'], 'Kick 808 2'],
])('names a duplicate of %s', (name, taken, free) => expect(freeName(name, taken)).toBe(free));

it.each(['deesser', 'de esser', 'De–Esser'])('finds De-esser by "%s"', (query) =>
  expect(['De-esser', 'Mud Tamer'].filter(matcher(query))).toEqual(['De-esser']),
);

it('keeps the good presets of a stored list', () => {
  const [one, two] = ['One', 'Two'].map((name) => createPreset(name, stateWith([{}])));
  expect(readPresets([one, two])).toEqual({ presets: [one, two], complete: true });
  for (const bad of [null, one, { ...two, name: 5 }, { ...two, state: { version: 1 } }]) {
    expect(readPresets([one, bad, two])).toEqual({ presets: [one, two], complete: false });
  }
  expect(() => readPresets({})).toThrow();
});
