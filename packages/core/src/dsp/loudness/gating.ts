import { powerToDb } from '../sections';

const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const BLOCK_SEC = 0.4;
const BINS_PER_LU = 20;
const BIN_COUNT = 100 * BINS_PER_LU;

/** From the K-weighted mean square, summed over the channels. */
export const powerToLufs = (power: number): number => powerToDb(power) - 0.691;

const binOf = (lufs: number): number => Math.floor((lufs - ABSOLUTE_GATE_LUFS) * BINS_PER_LU);

/** BS.1770's gated mean of 400 ms blocks. A histogram keeps it to a fixed size, however long it runs. */
export class GatedLoudness {
  private readonly counts = new Float64Array(BIN_COUNT);
  private readonly powers = new Float64Array(BIN_COUNT);

  add(blockPower: number): void {
    const bin = Math.min(binOf(powerToLufs(blockPower)), BIN_COUNT - 1);
    if (!(bin >= 0)) return;
    this.counts[bin]++;
    this.powers[bin] += blockPower;
  }

  /** Null until a block has passed the absolute gate. */
  lufs(): number | null {
    const ungated = this.meanFrom(0);
    if (ungated === null) return null;
    return this.meanFrom(Math.min(Math.max(0, binOf(ungated + RELATIVE_GATE_LU)), BIN_COUNT - 1));
  }

  reset(): void {
    this.counts.fill(0);
    this.powers.fill(0);
  }

  private meanFrom(firstBin: number): number | null {
    let count = 0;
    let power = 0;
    for (let bin = firstBin; bin < BIN_COUNT; bin++) {
      count += this.counts[bin];
      power += this.powers[bin];
    }
    return count === 0 ? null : powerToLufs(power / count);
  }
}

/** The integrated loudness of a sound after a gain, from its K-weighted power in equal steps. */
export function integratedLufs(steps: Float64Array, stepSec: number, gainDb = 0): number | null {
  const gated = new GatedLoudness();
  const span = Math.min(steps.length, BLOCK_SEC / stepSec);
  const scale = 10 ** (gainDb / 10) / span;
  for (let first = 0; first + span <= steps.length; first++) {
    let total = 0;
    for (let i = 0; i < span; i++) total += Math.min(1, span - i) * steps[first + i];
    gated.add(scale * total);
  }
  return gated.lufs();
}

/** Null under the absolute gate. */
export function gatedLufs(power: number): number | null {
  const lufs = powerToLufs(power);
  return lufs >= ABSOLUTE_GATE_LUFS ? lufs : null;
}
