export interface Range {
  readonly min: number;
  readonly max: number;
}

export const clamp = (value: number, min: number, max: number): number =>
  value < min ? min : value > max ? max : value;

export const clampTo = (value: number, range: Range): number => clamp(value, range.min, range.max);

/** The remainder that is never negative: `mod(-1, 12)` is 11. */
export const mod = (value: number, modulus: number): number =>
  ((value % modulus) + modulus) % modulus;

/** Rounds to a number of decimals, and never gives −0. */
export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0;

export const dbToGain = (db: number): number => 10 ** (db / 20);

export const gainToDb = (gain: number): number => 20 * Math.log10(gain);

/** The modified Bessel function I₀, of which a Kaiser window is made. */
export function besselI0(x: number): number {
  let sum = 1;
  for (let k = 1, term = 1; term > 1e-12 * sum; k++) sum += term *= (x / (2 * k)) ** 2;
  return sum;
}
