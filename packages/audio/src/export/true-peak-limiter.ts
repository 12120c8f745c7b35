import {
  LIMITER_HOLD_SEC,
  LIMITER_RELEASE_SEC,
  TRUE_PEAK_DELAY,
  TruePeakDetector,
} from '@musical-eq/core';
import { silentBlock, type Block } from '../track/track';

/** The gain is worked out once in this many frames, and moves in a straight line between. */
const TICK_FRAMES = 32;
const LOOK_AHEAD_SEC = 0.005;

const ticksIn = (seconds: number, sampleRate: number): number =>
  Math.ceil((seconds * sampleRate) / TICK_FRAMES);

/** The look-ahead, one tick to find a peak in, and one for the samples before it that shape it. */
const delayFramesAt = (sampleRate: number): number =>
  TRUE_PEAK_DELAY + (ticksIn(LOOK_AHEAD_SEC, sampleRate) + 2) * TICK_FRAMES;

/** The frames that a limiter needs to treat `start` to `end` as one that runs through the track. */
export const limiterSpan = (start: number, end: number, sampleRate: number) => ({
  from: start - (start % TICK_FRAMES),
  to: end + delayFramesAt(sampleRate),
});

/**
 * A stereo-linked limiter of true peaks. Its gain is the lowest that a sliding window allows, then
 * a moving average as long as the look-ahead, so it has fallen all the way when the peak arrives.
 */
export class TruePeakLimiter {
  readonly delayFrames: number;
  private readonly detectors: TruePeakDetector[];
  private readonly releaseStep: number;
  /** Rings, by tick: the gain that each peak allows, and the gain before averaging. */
  private readonly allowedGains: Float64Array;
  private readonly heldGains: Float64Array;
  private delayed: Block;
  private ticks = 0;
  private framesInTick = 0;
  private tickPeak = 0;
  private heldGain = 1;
  private fromGain = 1;
  private toGain = 1;

  constructor(
    private readonly ceiling: number,
    channels: number,
    sampleRate: number,
  ) {
    const lookAheadTicks = ticksIn(LOOK_AHEAD_SEC, sampleRate);
    const holdTicks = ticksIn(LIMITER_HOLD_SEC, sampleRate);
    this.delayFrames = delayFramesAt(sampleRate);
    this.delayed = silentBlock(channels, this.delayFrames);
    this.detectors = this.delayed.map(() => new TruePeakDetector(sampleRate));
    this.releaseStep = 1 - Math.exp(-TICK_FRAMES / (LIMITER_RELEASE_SEC * sampleRate));
    this.allowedGains = new Float64Array(lookAheadTicks + 2 + holdTicks).fill(1);
    this.heldGains = new Float64Array(lookAheadTicks).fill(1);
  }

  /** Gives as many frames as it takes, `delayFrames` late. */
  process(block: Block): Block {
    const frames = block[0].length;
    const peaks = new Float32Array(frames);
    block.forEach((samples, channel) =>
      this.detectors[channel].process(samples, this.ceiling, peaks),
    );
    const gains = this.gainsFor(peaks);
    return block.map((samples, channel) => {
      const joined = new Float32Array(this.delayFrames + frames);
      joined.set(this.delayed[channel]);
      joined.set(samples, this.delayFrames);
      this.delayed[channel] = joined.subarray(frames);
      for (let i = 0; i < frames; i++) joined[i] *= gains[i];
      return joined.subarray(0, frames);
    });
  }

  private gainsFor(peaks: Float32Array): Float64Array {
    const gains = new Float64Array(peaks.length);
    for (let i = 0; i < peaks.length;) {
      const { fromGain } = this;
      const slope = (this.toGain - fromGain) / TICK_FRAMES;
      let { framesInTick, tickPeak } = this;
      for (; framesInTick < TICK_FRAMES && i < peaks.length; i++, framesInTick++) {
        if (peaks[i] > tickPeak) tickPeak = peaks[i];
        gains[i] = fromGain + slope * framesInTick;
      }
      this.framesInTick = framesInTick;
      this.tickPeak = tickPeak;
      if (framesInTick === TICK_FRAMES) this.endTick();
    }
    return gains;
  }

  private endTick(): void {
    const { allowedGains, heldGains } = this;
    allowedGains[this.ticks % allowedGains.length] = Math.min(1, this.ceiling / this.tickPeak);
    let allowed = 1;
    for (let i = 0; i < allowedGains.length; i++) allowed = Math.min(allowed, allowedGains[i]);
    const gap = allowed - this.heldGain;
    this.heldGain = gap < 1e-7 ? allowed : this.heldGain + this.releaseStep * gap;
    heldGains[this.ticks++ % heldGains.length] = this.heldGain;

    let sum = 0;
    for (let i = 0; i < heldGains.length; i++) sum += heldGains[i];
    this.fromGain = this.toGain;
    this.toGain = sum / heldGains.length;
    this.framesInTick = this.tickPeak = 0;
  }
}

/** Holds the true peak to `ceiling`, a gain. The audio keeps its length and its timing. */
export async function* limitTruePeaks(
  blocks: AsyncIterable<Block> | Iterable<Block>,
  ceiling: number,
  channels: number,
  sampleRate: number,
): AsyncGenerator<Block> {
  const limiter = new TruePeakLimiter(ceiling, channels, sampleRate);
  let earlyFrames = limiter.delayFrames;
  const process = (block: Block) => {
    const limited = limiter.process(block).map((samples) => samples.subarray(earlyFrames));
    earlyFrames = Math.max(0, earlyFrames - block[0].length);
    return limited;
  };
  for await (const block of blocks) yield process(block);
  yield process(silentBlock(channels, limiter.delayFrames));
}
