import { expect, it } from 'vitest';
import { stateWith } from '../../testing/states';
import { isTooMildToSing, makeResonatorSing } from './resonator-edits';

it('makes a resonator sing, and leaves a band that has become something else', () => {
  const mild = { inKeyGainDb: 3, outKeyGainDb: 0 };
  const state = stateWith([
    { type: 'harmonicResonator', ...mild },
    { type: 'harmonicBell', ...mild },
  ]);
  expect(makeResonatorSing(state, 0).bands.map(isTooMildToSing)).toEqual([false, true]);
  expect(makeResonatorSing(state, 1)).toBe(state);
});
