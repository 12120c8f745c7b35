/** ITU-R BS.1770's gates, as powers: −70 LUFS in two channels, and 10 LU under the mean. */
export const ABSOLUTE_GATE = 10 ** ((-70 + 0.691) / 10) / 2;
const RELATIVE_GATE = 0.1;

function meanAbove(powers: Float64Array, gate: number): number {
  const passed = powers.filter((power) => power > gate);
  return passed.reduce((total, power) => total + power, 0) / (passed.length || 1);
}

/** The integrated loudness of K-weighted blocks, as a power. It is 0 if all are under `floor`. */
export const gatedPower = (powers: Float64Array, floor: number): number =>
  meanAbove(powers, Math.max(floor, RELATIVE_GATE * meanAbove(powers, floor)));
