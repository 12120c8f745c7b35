import { expect, it } from 'vitest';
import { LIMITS } from '../state';
import { valueExamples } from './examples';

it.each([
  ['hz', LIMITS.freqHz, ['440', '1.2k', 'C#3+13']],
  ['hz', LIMITS.bassMonoHz, ['C#3+13', '120', 'A2']],
  ['hz', LIMITS.tuningA4Hz, ['440', '432.5 Hz']],
  ['db', LIMITS.ceilingDb, ['0', '-3.5 dB']],
  ['clock', { min: 0, max: 19 }, ['12.5 s']],
  ['clock', { min: 0, max: 4 }, ['0:02.0']],
])('suggests only %s values within %j', (unit, range, examples) => {
  expect(valueExamples(unit, range)).toEqual(examples);
});
