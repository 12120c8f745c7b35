import { dbToGain, gainToDb } from '../../math';
import type { Limiter } from '../../state';
import { LONGEST_HALF_CYCLE_SEC, PeakHold } from './peak-hold';
import type { MeteredIo } from './metered-io';
import { lagStep, type Clock } from './timing';

export const LIMITER_HOLD_SEC = LONGEST_HALF_CYCLE_SEC;
export const LIMITER_RELEASE_SEC = 0.06;
/** One step of a 32-bit float, so that rounding the output cannot lift it over the ceiling. */
const ROUNDING_ROOM = 1 - 2 ** -23;

/**
 * A stereo-linked brickwall with no look-ahead. Its gain drops at once, and holds for half a cycle
 * of the lowest tone before it recovers, so that a steady tone is turned down and not reshaped.
 */
export class PeakLimiter {
  private ceiling = Infinity;
  gain = 1;
  /** Since the last reading. */
  private lowestGain = 1;
  private readonly release: number;
  private readonly hold = new PeakHold();

  /** With a clock, the hold's length doesn't depend on where a render started. */
  constructor(
    sampleRate: number,
    private readonly clock?: Clock,
  ) {
    this.release = lagStep(1 / sampleRate, LIMITER_RELEASE_SEC);
    this.hold.setWindow(LIMITER_HOLD_SEC * sampleRate);
  }

  set({ enabled, ceilingDb }: Limiter): void {
    const ceiling = ceilingDb === 0 ? 1 : dbToGain(ceilingDb) * ROUNDING_ROOM;
    this.ceiling = enabled ? ceiling : Infinity;
  }

  clear(): void {
    this.gain = this.lowestGain = 1;
    this.hold.clear();
  }

  /** The deepest gain reduction since the last reading, as a positive number. */
  readReductionDb(): number {
    const reductionDb = gainToDb(1 / this.lowestGain);
    this.lowestGain = 1;
    return reductionDb;
  }

  /** Whether the frames that `io` last moved need no limiting. */
  passes(io: MeteredIo): boolean {
    return this.gain === 1 && Math.max(io.leftPeak, io.rightPeak) <= this.ceiling * this.ceiling;
  }

  process(audio: Float64Array, from: number, to: number): void {
    const { ceiling, hold, release } = this;
    let { gain, lowestGain } = this;
    if (gain === 1 && ceiling === Infinity) return;
    for (let i = 2 * from; i < 2 * to; i += 2) {
      const left = Math.abs(audio[i]);
      const right = Math.abs(audio[i + 1]);
      if (gain === 1) {
        if (left <= ceiling && right <= ceiling) continue;
        if (this.clock) hold.align(this.clock, i >> 1, 1);
      }
      hold.filling = Math.max(hold.filling, left, right);
      hold.step();
      const allowed = hold.peak > ceiling ? ceiling / hold.peak : 1;
      gain = allowed - gain < 1e-7 ? allowed : gain + release * (allowed - gain);
      if (gain === 1) hold.clear();
      if (gain < lowestGain) lowestGain = gain;
      audio[i] *= gain;
      audio[i + 1] *= gain;
    }
    this.gain = gain;
    this.lowestGain = lowestGain;
  }
}
