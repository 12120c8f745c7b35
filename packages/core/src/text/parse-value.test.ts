import fc from 'fast-check';
import { expect, it } from 'vitest';
import { midiToHz, noteName } from '../music';
import { LIMITS } from '../state';
import { anyScale, linear } from '../testing/states';
import { formatSigned, formatValue } from './format';
import { parseValue } from './parse-value';

const RANGES = {
  hz: LIMITS.freqHz,
  db: LIMITS.gainDb,
  dbSpan: LIMITS.rangeDb,
  q: LIMITS.q,
  ratio: LIMITS.ratio,
  ms: { min: LIMITS.attackMs.min, max: LIMITS.releaseMs.max },
  sec: { min: 0.1, max: 10 },
  cents: LIMITS.harmonicWidthCents,
  percent: LIMITS.widthPct,
  slope: { min: 6, max: 48 },
  clock: { min: 0, max: 1200 },
};
const parse = (text, unit) => parseValue(text, unit, RANGES[unit]);
const anyUnit = fc.constantFrom(...Object.keys(RANGES));

it.each([
  ['hz', 1200, ['1.2k', '1200 Hz', '1,2k', '1k2', ' 1.20 KHZ ', '1,200', '1 200', '1’200 Hz']],
  ['hz', 1200, ['1.200 kHz', '1\u00a0200\u202fHz', '１２００', '1200.', '+1200']],
  ['hz', 1200.5, ['1,200.5', '1.200,5', '1200,5hz']],
  ['hz', 440, ['A4', 'a 4', 'A4+0', '.44k']],
  ['hz', 139.636, ['c#3+13', 'C♯3 +13 cents', 'Db3 + 13c']],
  ['hz', 116.541, ['Bb2', 'bb2', 'B♭2', 'A#2', 'B2−100']],
  ['hz', 123.471, ['b2', 'Cb3']],
  ['db', -3.5, ['-3,5 dB', '−3.5 dB', '–3.5', '- 3.5db', '-3.500 dBFS']],
  ['db', -1, ['-1 dBTP', '-1dbtp', '−1.0 dB TP', '-1 dB(TP)', '-1 dB FS']],
  ['dbSpan', 6, ['6', '±6.0 dB', '+/- 6']],
  ['q', 1.414, ['1.414', '1,414', 'Q 1.414', 'q=1,414']],
  ['ratio', 4, ['4:1', '4', '4 : 1', '8/2', '4 to 1']],
  ['ratio', 0.4, ['1:2.5', '1:2,5', '0,4']],
  ['ms', 1500, ['1.5 s', '1,5sec', '1500', '1500 ms']],
  ['cents', 40, ['40', '40 cents', '40ct', '40¢']],
  ['percent', 150, ['150', '150 %']],
  ['slope', 24, ['24', '24 dB', '24 dB/oct', '24db per octave']],
  ['clock', 90, ['1:30', '01:30,0', '0:01:30', '90', '90 s', '1.5 min']],
])('reads %s %d from %j', (unit, value, texts) => {
  for (const text of texts) expect(parse(text, unit).value, text).toBeCloseTo(value, 2);
});

it.each([
  ['hz', 'unreadable', ['', 'k', 'loud', '1.2.3', '1,2,3', '12 34', '3 dB', 'H4', 'A', '0x40']],
  ['hz', 'unreadable', ['1e3', 'Infinity', 'A4+', '1.2kk', '100-200', '1'.repeat(100_000)]],
  ['hz', 'outOfRange', ['19', '21k', '-100', 'C0', 'A99', '1,200,000']],
  ['hz', 'ambiguous', ['20,000', '20.000', '16.352']],
  ['db', 'unreadable', ['--3', '3-', '+-3', '3 Hz', 'A4']],
  ['db', 'outOfRange', ['24.1', '-30']],
  ['ratio', 'outOfRange', ['1:0', '0:0', '20:1', '-4']],
  ['ratio', 'unreadable', ['4:', ':1', '4:1:1', '4:.']],
  ['ms', 'ambiguous', ['1,500']],
  ['clock', 'unreadable', ['1:75', '1:5']],
])('calls %s %s', (unit, problem, texts) => {
  for (const text of texts) expect(parse(text, unit), text.slice(0, 20)).toEqual({ problem });
});

it('gives exact numbers', () => {
  expect(parse('1.1k', 'hz')).toEqual({ value: 1100 });
  expect(parse('-0', 'db')).toEqual({ value: 0 });
  expect(parse('1:10', 'ratio')).toEqual({ value: 0.1 });
});

it('reads back whatever the app prints, with a point or a comma', () => {
  const anyValue = anyUnit.chain((unit) => fc.tuple(fc.constant(unit), linear(RANGES[unit])));
  fc.assert(
    fc.property(anyValue, fc.constantFrom('.', ','), ([unit, value], point) => {
      const text = formatValue(unit === 'slope' ? Math.round(value) : value, unit);
      expect(formatValue(parse(text.replace('.', point), unit).value, unit)).toBe(text);
    }),
    { numRuns: 2000 },
  );
});

it('takes a typed number exactly, and shows all of it', () => {
  const anyValue = anyUnit.chain((unit) => fc.tuple(fc.constant(unit), linear(RANGES[unit])));
  fc.assert(
    fc.property(anyValue, fc.nat(6), ([unit, near], decimals) => {
      const value = Number((near * 0.99991237).toFixed(decimals));
      // A ratio under 1 is shown by its inverse.
      fc.pre(value >= (unit === 'ratio' ? 1 : RANGES[unit].min));
      expect(parse(String(value), unit)).toEqual({ value: value + 0 });
      expect(parse(formatValue(value, unit), unit)).toEqual({ value: value + 0 });
    }),
    { numRuns: 2000 },
  );
});

it('reads every note as any key spells it, in that tuning', () => {
  const anyCents = fc.integer({ min: -50, max: 50 }).filter(Boolean);
  fc.assert(
    fc.property(anyScale, fc.integer({ min: 18, max: 133 }), anyCents, (scale, midi, cents) => {
      const text = `${noteName(midi, scale)} ${formatSigned(cents)}`;
      const { value } = parseValue(text, 'hz', LIMITS.freqHz, scale.tuningA4Hz);
      expect(value).toBeCloseTo(midiToHz(midi + cents / 100, scale.tuningA4Hz), 6);
    }),
  );
});

it('answers any text with a legal value or a problem', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'00123569.,:-+ kabc#s/%'), maxLength: 7 });
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string({ unit: 'binary' })), anyUnit, (text, unit) => {
      const { value, problem } = parse(text, unit);
      const { min, max } = RANGES[unit];
      expect(Boolean(problem) || (value >= min && value <= max)).toBe(true);
    }),
    { numRuns: 5000 },
  );
});
