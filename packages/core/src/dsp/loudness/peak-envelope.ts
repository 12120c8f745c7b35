// What a limiter takes from the loudness can be told from an outline of the sound, at any gain, far
// sooner than by limiting it.
import { createMemory, runStill, tidyMemory } from '../engine/kernel';
import { LIMITER_RELEASE_SEC } from '../engine/limiter';
import { lagStep, tickFrames } from '../engine/timing';
import { K_WEIGHTING_SECTIONS, kWeightingSections } from './k-weighting';

const TICK_SEC = 1 / 750;

/** The highest peak, and the K-weighted mean square of both channels together, in each tick. */
export interface PeakEnvelope {
  tickSec: number;
  peaks: Float64Array;
  powers: Float64Array;
}

export class EnvelopeRecorder {
  private readonly coefs: Float64Array;
  private readonly memory = createMemory(K_WEIGHTING_SECTIONS);
  private readonly tick: Float64Array;
  private readonly peaks: number[] = [];
  private readonly powers: number[] = [];
  private filled = 0;
  private peak = 0;

  constructor(private readonly sampleRate: number) {
    this.coefs = kWeightingSections(sampleRate);
    this.tick = new Float64Array(2 * tickFrames(TICK_SEC, sampleRate));
  }

  /** One or two channels of any length, with each frame's true peak where that matters. */
  push([left, right = left]: Float32Array[], truePeaks: Float32Array): void {
    const { tick } = this;
    for (let i = 0; i < left.length; i++) {
      tick[this.filled++] = left[i];
      tick[this.filled++] = right[i];
      if (truePeaks[i] > this.peak) this.peak = truePeaks[i];
      if (this.filled === tick.length) this.endTick();
    }
  }

  /** Whole ticks of stereo. */
  pushInterleaved(samples: Float64Array): void {
    const { tick } = this;
    for (let at = 0; at < samples.length; at += tick.length) {
      tick.set(samples.subarray(at, at + tick.length));
      this.endTick();
    }
  }

  result(): PeakEnvelope {
    const tickSec = this.tick.length / 2 / this.sampleRate;
    return { tickSec, peaks: new Float64Array(this.peaks), powers: new Float64Array(this.powers) };
  }

  private endTick(): void {
    const { tick } = this;
    let { peak } = this;
    for (let i = 0; i < tick.length; i++) if (Math.abs(tick[i]) > peak) peak = Math.abs(tick[i]);
    runStill(this.coefs, this.memory, K_WEIGHTING_SECTIONS, tick, 0, tick.length / 2);
    tidyMemory(this.memory, K_WEIGHTING_SECTIONS);
    let energy = 0;
    for (let i = 0; i < tick.length; i++) energy += tick[i] * tick[i];
    this.peaks.push(peak);
    this.powers.push(energy / tick.length);
    this.filled = this.peak = 0;
  }
}

/** The envelope as a limiter sees it, which holds each peak, and may see it coming. */
export function holdPeaks(envelope: PeakEnvelope, holdSec: number, aheadSec = 0): PeakEnvelope {
  const { tickSec, peaks } = envelope;
  const [behind, ahead] = [holdSec, aheadSec].map((seconds) => Math.round(seconds / tickSec));
  const held = new Float64Array(peaks.length);
  for (let tick = 0; tick < peaks.length; tick++) {
    const last = Math.min(peaks.length - 1, tick + ahead);
    let peak = 0;
    for (let i = Math.max(0, tick - behind); i <= last; i++) if (peaks[i] > peak) peak = peaks[i];
    held[tick] = peak;
  }
  return { ...envelope, peaks: held };
}

/** Writes the mean square that a limiter leaves in each of `steps`, which share the ticks equally. */
export function limitEnvelope(held: PeakEnvelope, ceiling: number, steps: Float64Array): void {
  const { peaks, powers } = held;
  const release = lagStep(held.tickSec, LIMITER_RELEASE_SEC);
  for (let step = 0, tick = 0, gain = 1; step < steps.length; step++) {
    const first = tick;
    let total = 0;
    for (const end = ((step + 1) * peaks.length) / steps.length; tick < end; tick++) {
      const allowed = peaks[tick] > ceiling ? ceiling / peaks[tick] : 1;
      gain = allowed < gain ? allowed : gain + release * (allowed - gain);
      total += gain * gain * powers[tick];
    }
    steps[step] = total / (tick - first || 1);
  }
}
