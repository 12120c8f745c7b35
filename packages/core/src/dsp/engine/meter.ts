import { powerToDb } from '../sections';
import { PERIOD_FRAMES } from './timing';

export const METER_FLOOR_DB = -120;
const RMS_WINDOW_SEC = 0.3;

export interface Levels {
  /** Left and right: the highest sample since the last reading. */
  peakDb: [number, number];
  /** Left and right, over the last 300 ms. */
  rmsDb: [number, number];
  /** Whether a sample has passed full scale since the last reading. */
  clipped: boolean;
}

const levelDb = (power: number): number => Math.max(METER_FLOOR_DB, powerToDb(power));

export class Meter {
  private readonly peaks = new Float64Array(2);
  /** A ring with each period's sum of squares, left and right. */
  private readonly energies: Float64Array;
  private at = 0;
  private framesInPeriod = 0;

  constructor(sampleRate: number) {
    const periodCount = Math.max(1, Math.round((RMS_WINDOW_SEC * sampleRate) / PERIOD_FRAMES));
    this.energies = new Float64Array(2 * periodCount);
  }

  add(audio: Float64Array, from: number, to: number): void {
    const { peaks, energies } = this;
    if (from === 0) {
      this.at = (this.at + 2) % energies.length;
      energies[this.at] = energies[this.at + 1] = 0;
    }
    let leftPeak = peaks[0];
    let rightPeak = peaks[1];
    let leftEnergy = 0;
    let rightEnergy = 0;
    for (let i = 2 * from; i < 2 * to; i += 2) {
      const left = audio[i] * audio[i];
      const right = audio[i + 1] * audio[i + 1];
      if (left > leftPeak) leftPeak = left;
      if (right > rightPeak) rightPeak = right;
      leftEnergy += left;
      rightEnergy += right;
    }
    peaks[0] = leftPeak;
    peaks[1] = rightPeak;
    energies[this.at] += leftEnergy;
    energies[this.at + 1] += rightEnergy;
    this.framesInPeriod = to;
  }

  read(): Levels {
    const [left, right] = this.peaks;
    this.peaks.fill(0);
    return {
      peakDb: [levelDb(left), levelDb(right)],
      rmsDb: [this.rmsDb(0), this.rmsDb(1)],
      clipped: Math.fround(Math.sqrt(Math.max(left, right))) > 1,
    };
  }

  clear(): void {
    this.peaks.fill(0);
    this.energies.fill(0);
  }

  private rmsDb(side: number): number {
    const { energies } = this;
    let energy = 0;
    for (let at = side; at < energies.length; at += 2) energy += energies[at];
    return levelDb(energy / ((energies.length / 2 - 1) * PERIOD_FRAMES + this.framesInPeriod || 1));
  }
}
