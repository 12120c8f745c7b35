import { applyPower, halfSineSquared } from '../../dsp/sections';

/** ITU-R BS.1770's K-weighting at 48 kHz: a high shelf, then a low cut. */
const K_WEIGHTING = Float64Array.of(
  ...[1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  ...[1, -2, 1, -1.99004745483398, 0.99007225036621],
);
/** The gates, as powers: −70 LUFS in two channels, and 10 LU under the mean. */
export const ABSOLUTE_GATE = 10 ** ((-70 + 0.691) / 10) / 2;
const RELATIVE_GATE = 0.1;

/** The K-weighting's power gain at each frequency. */
export function kWeights(freqsHz: Float64Array): Float64Array {
  const weights = new Float64Array(freqsHz.length).fill(1);
  const xs = freqsHz.map((freqHz) => halfSineSquared(freqHz, 48000));
  applyPower(K_WEIGHTING, 2, xs, weights);
  return weights;
}

function meanAbove(powers: Float64Array, gate: number): number {
  const passed = powers.filter((power) => power > gate);
  return passed.reduce((total, power) => total + power, 0) / (passed.length || 1);
}

/** The integrated loudness of K-weighted blocks, as a power. It is 0 if all are under `floor`. */
export const gatedPower = (powers: Float64Array, floor: number): number =>
  meanAbove(powers, Math.max(floor, RELATIVE_GATE * meanAbove(powers, floor)));
