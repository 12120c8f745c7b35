/** ITU-R BS.1770's gates, as powers: −70 LUFS in two channels, and 10 LU under the mean. */
export const ABSOLUTE_GATE = 10 ** ((-70 + 0.691) / 10) / 2;
const RELATIVE_GATE = 0.1;
const BLOCK_SEC = 0.4;

function meanAbove(powers: Float64Array, gate: number): number {
  let total = 0;
  let count = 0;
  for (let i = 0; i < powers.length; i++) {
    if (!(powers[i] > gate)) continue;
    total += powers[i];
    count++;
  }
  return total / (count || 1);
}

/** The mean of the 400 ms that start at each step. */
export function gatingBlocks(steps: Float64Array, stepSec: number): Float64Array {
  const span = BLOCK_SEC / stepSec;
  const blocks = new Float64Array(steps.length);
  for (let i = 0; i < span; i++) {
    const weight = Math.min(1, span - i) / span;
    for (let block = 0; block + i < steps.length; block++)
      blocks[block] += weight * steps[block + i];
  }
  return blocks;
}

/** The integrated loudness of K-weighted blocks, as a power. It is 0 if all are under `floor`. */
export const gatedPower = (blocks: Float64Array, floor = ABSOLUTE_GATE): number =>
  meanAbove(blocks, Math.max(floor, RELATIVE_GATE * meanAbove(blocks, floor)));
