import { applyPower, halfSineSquared } from '../sections';

/*
 * The K-weighting of ITU-R BS.1770: a high shelf, then a high-pass. The standard lists coefficients
 * for 48 kHz only. These are the analog values whose bilinear transform gives them.
 */
const SHELF = { freqHz: 1681.974450955533, q: 0.7071752369554196, gainDb: 3.999843853973347 };
const SHELF_MID_EXPONENT = 0.4996667741545416;
const HIGH_PASS = { freqHz: 38.13547087602444, q: 0.5003270373238773 };

export const K_WEIGHTING_SECTIONS = 2;

/** The prewarped frequency, and the denominator of the bilinear transform. */
function poles({ freqHz, q }: { freqHz: number; q: number }, sampleRate: number) {
  const k = Math.tan(Math.PI * Math.min(freqHz / sampleRate, 0.49));
  const a0 = 1 + k / q + k * k;
  return { k, a0, feedback: [(2 * (k * k - 1)) / a0, (1 - k / q + k * k) / a0] };
}

export function kWeightingSections(sampleRate: number): Float64Array {
  const { k, a0, feedback } = poles(SHELF, sampleRate);
  const high = 10 ** (SHELF.gainDb / 20);
  const mid = (high ** SHELF_MID_EXPONENT * k) / SHELF.q;
  const shelf = [high + mid + k * k, 2 * (k * k - high), high - mid + k * k].map((b) => b / a0);
  return Float64Array.of(...shelf, ...feedback, 1, -2, 1, ...poles(HIGH_PASS, sampleRate).feedback);
}

/** The K-weighting's |H|² at each frequency. */
export function kWeightingPower(freqsHz: ArrayLike<number>, sampleRate: number): Float64Array {
  const xs = Float64Array.from(freqsHz, (freqHz) => halfSineSquared(freqHz, sampleRate));
  const power = new Float64Array(xs.length).fill(1);
  applyPower(kWeightingSections(sampleRate), K_WEIGHTING_SECTIONS, xs, power);
  return power;
}
