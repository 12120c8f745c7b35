import { expect, it } from 'vitest';
import { formatClock, formatValue } from './format';

it.each([
  ['hz', 440 * 2 ** (7 / 12), '659.3 Hz'],
  ['hz', 999.9612345, '1.00 kHz'],
  ['hz', 1200, '1.20 kHz'],
  ['db', 9, '+9.0 dB'],
  ['db', -3.5, '−3.5 dB'],
  ['db', -0.05, '−0.05 dB'],
  ['db', -0.0412345, '0.0 dB'],
  ['hz', 440.25, '440.25 Hz'],
  ['hz', 1234, '1.234 kHz'],
  ['q', 0.707, '0.707'],
  ['q', 0.8, '0.80'],
  ['q', 9.9991234, '10.0'],
  ['ratio', 4, '4:1'],
  ['ratio', 0.5, '1:2'],
  ['ratio', 0.9999, '1:1'],
  ['ms', 0.25, '0.25 ms'],
  ['ms', 999.7123456, '1 s'],
  ['ms', 1500, '1.5 s'],
  ['cents', 1, '1 cent'],
  ['cents', 40, '40 cents'],
  ['percent', 100, '100%'],
  ['percent', 100 * 0.333, '33.3%'],
  ['hz', 1234.5, '1234.5 Hz'],
  ['hz', 999.96, '999.96 Hz'],
  ['sec', 1.25, '1.25 s'],
  ['slope', 24, '24 dB/oct'],
  ['clock', 62.3, '1:02.3'],
  ['clock', 59.9912345, '0:59.9'],
])('prints %s %d as %s', (unit, value, text) => {
  expect(formatValue(value, unit)).toBe(text);
});

it('marks a value that is rounded for lack of room', () => {
  expect(formatValue(-3.125, 'db', 4)).toBe('−3.125 dB');
  expect(formatValue(-13.125, 'db', 4)).toBe('≈−13.1 dB');
  expect(formatValue(1 / 3, 'db', 4)).toBe('+0.3 dB');
});

it('shows whole seconds on the clock', () => {
  const times = [-1, 2.9, 59.9991234, 60, 610].map((sec) => formatClock(sec));
  expect(times).toEqual(['0:00', '0:02', '0:59', '1:00', '10:10']);
});
