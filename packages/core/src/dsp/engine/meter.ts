import { powerToDb } from '../sections';
import { MeteredIo } from './metered-io';
import { PERIOD_FRAMES } from './timing';

const METER_FLOOR_DB = -120;
const RMS_WINDOW_SEC = 0.3;

export interface Levels {
  /** Left and right: the highest sample since the last reading. */
  peakDb: [number, number];
  /** Left and right, over the last 300 ms. */
  rmsDb: [number, number];
  /** Whether a sample has passed full scale since the last reading. */
  clipped: boolean;
}

export const meterDb = (power: number): number => Math.max(METER_FLOOR_DB, powerToDb(power));

export class Meter {
  readonly io = new MeteredIo();
  private readonly peaks = this.io.heldPeaks;
  /** A ring with each period's sum of squares, left and right. */
  private readonly energies: Float64Array;
  private at = 0;
  private framesInPeriod = 0;

  constructor(sampleRate: number) {
    const periodCount = Math.max(1, Math.round((RMS_WINDOW_SEC * sampleRate) / PERIOD_FRAMES));
    this.energies = new Float64Array(2 * periodCount);
  }

  /** Adds the frames that `io` last moved. */
  add(from: number, to: number): void {
    const { io, peaks, energies } = this;
    if (from === 0) {
      this.at = (this.at + 2) % energies.length;
      energies[this.at] = energies[this.at + 1] = 0;
    }
    peaks[0] = io.leftPeak;
    peaks[1] = io.rightPeak;
    energies[this.at] += io.leftEnergy;
    energies[this.at + 1] += io.rightEnergy;
    this.framesInPeriod = to;
  }

  read(): Levels {
    // As the 32-bit samples that leave the engine.
    const [left, right] = this.peaks.map((power) => Math.fround(Math.sqrt(power)));
    this.peaks.fill(0);
    return {
      peakDb: [meterDb(left * left), meterDb(right * right)],
      rmsDb: [this.rmsDb(0), this.rmsDb(1)],
      clipped: left > 1 || right > 1,
    };
  }

  clear(): void {
    this.peaks.fill(0);
    this.energies.fill(0);
  }

  private rmsDb(channel: number): number {
    const { energies } = this;
    let energy = 0;
    for (let at = channel; at < energies.length; at += 2) energy += energies[at];
    return meterDb(energy / ((energies.length / 2 - 1) * PERIOD_FRAMES + this.framesInPeriod || 1));
  }
}
