import { gainToDb } from '../../math';
import { createMemory, runStill, tidyMemory } from '../engine/kernel';
import { MeteredIo } from '../engine/metered-io';
import { GatedLoudness, gatedLufs } from './gating';
import { K_WEIGHTING_SECTIONS, kWeightingSections } from './k-weighting';
import { TRUE_PEAK_DELAY, TruePeakDetector } from './true-peak';

/** Each is null while there has been nothing but silence to measure. */
export interface Loudness {
  /** Over the last 3 s. */
  shortTermLufs: number | null;
  /** Since the last reset, gated. */
  integratedLufs: number | null;
  /** The highest since the last reset, in dBTP. */
  truePeakDb: number | null;
}

const STEP_SEC = 0.1;
const STEPS_PER_BLOCK = 4;
const STEPS_PER_SHORT_TERM = 30;
const CHUNK_FRAMES = 1024;
/** −120 dBTP. */
const SILENT_PEAK = 1e-6;

// Working space, shared by all meters.
const io = new MeteredIo();
const weighted = new Float64Array(2 * CHUNK_FRAMES);

/** Loudness and true peak of mono or stereo audio, by ITU-R BS.1770-4 and EBU Tech 3341. */
export class LoudnessMeter {
  private readonly coefs: Float64Array;
  private readonly memory = createMemory(K_WEIGHTING_SECTIONS);
  private readonly detectors: TruePeakDetector[];
  private readonly gated = new GatedLoudness();
  private readonly stepFrames: number;
  /** A ring with the K-weighted energy of each 100 ms step. */
  private readonly steps = new Float64Array(STEPS_PER_SHORT_TERM);
  private stepCount = 0;
  private framesInStep = 0;
  private energy = 0;
  private truePeak = SILENT_PEAK;

  constructor(sampleRate: number) {
    this.coefs = kWeightingSections(sampleRate);
    this.detectors = [new TruePeakDetector(sampleRate), new TruePeakDetector(sampleRate)];
    this.stepFrames = Math.round(STEP_SEC * sampleRate);
  }

  /** One or two channels of any length. A single channel counts once, as in a mono file. */
  process(channels: Float32Array[]): void {
    this.findPeaks(channels);
    for (let start = 0, count; start < channels[0].length; start += count) {
      count = Math.min(
        CHUNK_FRAMES,
        channels[0].length - start,
        this.stepFrames - this.framesInStep,
      );
      io.read(channels, start, weighted, 0, count);
      this.addWeighted(count, channels.length);
      this.framesInStep += count;
      if (this.framesInStep === this.stepFrames) this.endStep();
    }
  }

  read(): Loudness {
    return {
      shortTermLufs: gatedLufs(this.meanPower(STEPS_PER_SHORT_TERM)),
      integratedLufs: this.gated.lufs(),
      truePeakDb: this.truePeak > SILENT_PEAK ? gainToDb(this.truePeak) : null,
    };
  }

  /** The reading for audio that ends here: it includes the peaks of the last few frames. */
  finish(): Loudness {
    this.findPeaks(this.detectors.map(() => new Float32Array(TRUE_PEAK_DELAY)));
    return this.read();
  }

  /** Starts the integrated loudness and the true peak again. */
  resetTotals(): void {
    this.gated.reset();
    this.truePeak = SILENT_PEAK;
  }

  /** Forgets the last 3 s, as after a long silence. */
  resetWindow(): void {
    this.memory.fill(0);
    this.steps.fill(0);
    this.stepCount = this.framesInStep = this.energy = 0;
    for (const detector of this.detectors) detector.reset();
  }

  private findPeaks(channels: Float32Array[]): void {
    for (let channel = 0; channel < channels.length; channel++) {
      this.truePeak = this.detectors[channel].process(channels[channel], this.truePeak);
    }
  }

  private addWeighted(count: number, channelCount: number): void {
    runStill(this.coefs, this.memory, K_WEIGHTING_SECTIONS, weighted, 0, count);
    tidyMemory(this.memory, K_WEIGHTING_SECTIONS);
    let left = 0;
    let right = 0;
    for (let i = 0; i < 2 * count; i += 2) {
      left += weighted[i] * weighted[i];
      right += weighted[i + 1] * weighted[i + 1];
    }
    this.energy += channelCount > 1 ? left + right : left;
  }

  private endStep(): void {
    this.steps[this.stepCount++ % STEPS_PER_SHORT_TERM] = this.energy;
    this.energy = this.framesInStep = 0;
    if (this.stepCount >= STEPS_PER_BLOCK) this.gated.add(this.meanPower(STEPS_PER_BLOCK));
  }

  private meanPower(stepCount: number): number {
    let energy = 0;
    for (let age = 1; age <= Math.min(stepCount, this.stepCount); age++) {
      energy += this.steps[(this.stepCount - age) % STEPS_PER_SHORT_TERM];
    }
    return energy / (stepCount * this.stepFrames);
  }
}

export function measureLoudness(channels: Float32Array[], sampleRate: number): Loudness {
  const meter = new LoudnessMeter(sampleRate);
  meter.process(channels);
  return meter.finish();
}
