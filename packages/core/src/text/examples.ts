import type { Range } from '../math';
import { formatValue, type Unit } from './format';
import { parseValue } from './parse-value';

const EXAMPLES: Partial<Record<Unit, string[]>> = {
  hz: ['440', '1.2k', 'C#3+13', '120', 'A2', '432.5 Hz'],
  db: ['0', '-3.5 dB'],
  dbSpan: ['6', '12 dB'],
  q: ['0.7', '4'],
  ratio: ['4:1', '1:2'],
  ms: ['20 ms', '0.15 s'],
  sec: ['2', '800 ms', '0.3', '6'],
  cents: ['40', '12.5 cents'],
  percent: ['100', '150%'],
  slope: ['12', '24 dB/oct'],
  clock: ['1:05', '12.5 s'],
};

/** Up to three ways to type a value that the range allows. */
export function valueExamples(unit: Unit, range: Range): string[] {
  const legal = (EXAMPLES[unit] ?? []).filter((text) => 'value' in parseValue(text, unit, range));
  return legal.length > 0 ? legal.slice(0, 3) : [formatValue((range.min + range.max) / 2, unit)];
}
