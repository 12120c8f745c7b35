import { createMemory, runStill, tidyMemory } from '../engine/kernel';
import { MeteredIo } from '../engine/metered-io';
import { createPeriod, PERIOD_FRAMES } from '../engine/timing';
import { K_WEIGHTING_SECTIONS, kWeightingSections } from './k-weighting';

// Working space, shared by all instances.
const io = new MeteredIo();
const weighted = createPeriod();

/** K-weights a stream, and gives the sum of the squared samples in each piece of it. */
export class WeightedEnergy {
  private readonly coefs: Float64Array;
  private readonly memory = createMemory(K_WEIGHTING_SECTIONS);

  constructor(sampleRate: number) {
    this.coefs = kWeightingSections(sampleRate);
  }

  /** Of frames `from` up to `to` of the engine's interleaved period, on both sides together. */
  ofPeriod(audio: Float64Array, from: number, to: number): number {
    weighted.set(audio);
    return this.weigh(from, to);
  }

  /** Of frames `start` up to `end` of one or two channels. A single channel counts once. */
  ofChannels(channels: Float32Array[], start: number, end: number): number {
    let energy = 0;
    for (let at = start; at < end; at += PERIOD_FRAMES) {
      const count = Math.min(PERIOD_FRAMES, end - at);
      io.read(channels, at, weighted, 0, count);
      energy += this.weigh(0, count);
    }
    return channels.length > 1 ? energy : energy / 2;
  }

  reset(): void {
    this.memory.fill(0);
  }

  private weigh(from: number, to: number): number {
    runStill(this.coefs, this.memory, K_WEIGHTING_SECTIONS, weighted, from, to);
    tidyMemory(this.memory, K_WEIGHTING_SECTIONS);
    let energy = 0;
    for (let i = 2 * from; i < 2 * to; i++) energy += weighted[i] * weighted[i];
    return energy;
  }
}
