import type { Band } from '../../state';

/** A harmonic band's envelope w(f): the share of its gains that a note at each frequency gets. */
export function writeWeights(weights: Float64Array, band: Band, freqsHz: Float64Array): void {
  const { type, freqHz, q, slopeDbOct } = band;
  const isShelf = type === 'harmonicShelfLow' || type === 'harmonicShelfHigh';
  const exponent = slopeDbOct / (type === 'harmonicShelfLow' ? 3 : -3);
  for (let i = 0; i < freqsHz.length; i++) {
    const ratio = freqsHz[i] / freqHz;
    const detune = q * (ratio - 1 / ratio);
    weights[i] = 1 / (1 + (isShelf ? Math.exp(exponent * Math.log(ratio)) : detune * detune));
  }
}
