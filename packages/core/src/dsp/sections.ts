/**
 * Every filter is a cascade of biquads (second-order sections), packed in one array:
 * b0, b1, b2, a1, a2 for each, with a0 = 1.
 */
export const SECTION_SIZE = 5;

/** The harmonic resonator has the most: one for each of 122 notes, and up to 13 for its floor. */
export const MAX_SECTIONS = 135;

/** A 48 dB slope is four analog sections, and each of those takes two digital ones. */
export const MAX_PLAIN_SECTIONS = 8;

export const createSections = (count: number): Float64Array =>
  new Float64Array(count * SECTION_SIZE);

/** sin²(ω/2), in which a section's power is a ratio of quadratics. Holds still past Nyquist. */
export const halfSineSquared = (freqHz: number, sampleRate: number): number =>
  Math.sin(Math.PI * Math.min(freqHz / sampleRate, 0.5)) ** 2;

/** Multiplies `power[i]` by the cascade's |H|² at `xs[i]`, a `halfSineSquared`. */
export function applyPower(
  coefs: Float64Array,
  sectionCount: number,
  xs: Float64Array,
  power: Float64Array,
): void {
  for (let at = 0; at < sectionCount * SECTION_SIZE; at += SECTION_SIZE) {
    const numSum = coefs[at] + coefs[at + 2];
    const numDc = numSum + coefs[at + 1];
    const numOdd = (coefs[at] - coefs[at + 2]) ** 2;
    const denSum = 1 + coefs[at + 4];
    const denDc = denSum + coefs[at + 3];
    const denOdd = (1 - coefs[at + 4]) ** 2;
    const numHalf = numDc / 2;
    const denHalf = denDc / 2;
    for (let i = 0, count = xs.length; i < count; i++) {
      const x = xs[i];
      const y = x - x * x;
      const num = numHalf - numSum * x;
      const den = denHalf - denSum * x;
      power[i] *= (num * num + numOdd * y) / (den * den + denOdd * y);
    }
  }
}

/** Turns the natural logarithm of a power into decibels. */
export const DB_PER_NEPER = 10 / Math.LN10;
/** Turns decibels into the natural logarithm of a gain. */
export const NEPERS_PER_DB = Math.LN10 / 20;
/** −300 dB: what a true zero reads as. */
const LEAST_POWER = 1e-30;

export const powerToDb = (power: number): number => DB_PER_NEPER * Math.log(power + LEAST_POWER);
