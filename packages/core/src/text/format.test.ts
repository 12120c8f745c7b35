import { expect, it } from 'vitest';
import { formatClock, formatValue } from './format';

it.each([
  ['hz', 659.255, '659.3 Hz'],
  ['hz', 999.961, '1.00 kHz'],
  ['hz', 1200, '1.20 kHz'],
  ['db', 9, '+9.0 dB'],
  ['db', -3.5, '−3.5 dB'],
  ['db', -0.05, '−0.05 dB'],
  ['db', -0.0412, '0.0 dB'],
  ['hz', 440.25, '440.25 Hz'],
  ['hz', 1234, '1.234 kHz'],
  ['q', 0.707, '0.707'],
  ['q', 0.8, '0.80'],
  ['q', 9.9991, '10.0'],
  ['ratio', 4, '4:1'],
  ['ratio', 0.5, '1:2'],
  ['ratio', 0.9999, '1:1'],
  ['ms', 0.25, '0.25 ms'],
  ['ms', 999.71, '1 s'],
  ['ms', 1500, '1.5 s'],
  ['cents', 1, '1 cent'],
  ['cents', 40, '40 cents'],
  ['percent', 100, '100%'],
  ['slope', 24, '24 dB/oct'],
  ['clock', 62.3, '1:02.3'],
  ['clock', 59.991, '0:59.9'],
])('prints %s %d as %s', (unit, value, text) => {
  expect(formatValue(value, unit)).toBe(text);
});

it('prints more decimals when asked, if they are exact', () => {
  expect(formatValue(1234.5, 'hz', 4)).toBe('1.2345 kHz');
  expect(formatValue(1 / 3, 'db', 4)).toBe('+0.3 dB');
});

it('shows whole seconds on the clock', () => {
  const times = [-1, 2.9, 59.9991, 60, 610].map((sec) => formatClock(sec));
  expect(times).toEqual(['0:00', '0:02', '0:59', '1:00', '10:10']);
});
