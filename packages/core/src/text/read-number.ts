/** One way to understand what was typed. A doubtful one is never taken, only asked about. */
export interface Reading {
  value: number;
  doubtful?: boolean;
}

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Every number that the text could mean. A point and a comma each mark decimals in some countries
 * and thousands in others, so "1,200" has two readings and "1,2" has one.
 */
export function readNumber(text: string): Reading[] {
  const digits = text.replace(/^[+-] ?/, '');
  const sign = text.startsWith('-') ? -1 : 1;
  const isDecimal = DECIMAL.test(digits);
  const readings: Reading[] = isDecimal ? [{ value: sign * Number(digits.replace(',', '.')) }] : [];

  const grouped = GROUPED.exec(digits);
  if (grouped) {
    const [, whole, separator, fraction = '0'] = grouped;
    readings.push({
      value: sign * Number(`${whole.replace(/\D/g, '')}.${fraction}`),
      // The app itself prints decimal points: "16.352" must not silently become 16 kHz.
      doubtful: isDecimal && separator === '.',
    });
  }
  return readings;
}
