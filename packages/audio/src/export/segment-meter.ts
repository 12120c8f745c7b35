// Loudness and true peak (ITU-R BS.1770) of a file whose segments are measured apart.
import {
  gainToDb,
  integratedLufs,
  TRUE_PEAK_DELAY,
  TruePeakDetector,
  WeightedEnergy,
} from '@musical-eq/core';
import type { ExportReport } from '../messages';
import { silentBlock, type Block } from '../track/track';

const STEP_SEC = 0.1;
/** −120 dBTP. */
const SILENT_PEAK = 1e-6;

/** Segments must start on a multiple of this, so that their steps join. */
export const loudnessStepFrames = (sampleRate: number): number => Math.round(STEP_SEC * sampleRate);

export interface SegmentLevels {
  /** The K-weighted power of each whole step. */
  powers: number[];
  truePeak: number;
}

export class SegmentMeter {
  readonly levels: SegmentLevels = { powers: [], truePeak: SILENT_PEAK };
  private readonly weighting: WeightedEnergy;
  private readonly detectors: TruePeakDetector[];
  private readonly stepFrames: number;
  private framesInStep = 0;
  private energy = 0;

  constructor(sampleRate: number) {
    this.weighting = new WeightedEnergy(sampleRate);
    this.detectors = [new TruePeakDetector(sampleRate), new TruePeakDetector(sampleRate)];
    this.stepFrames = loudnessStepFrames(sampleRate);
  }

  /** Takes sound from before the segment, which fills the filters and is not measured. */
  preRoll(block: Block): void {
    this.weighting.ofChannels(block, 0, block[0].length);
    block.forEach((samples, channel) => this.detectors[channel].process(samples, Infinity));
  }

  process(block: Block): void {
    this.findPeaks(block);
    for (let start = 0, count; start < block[0].length; start += count) {
      count = Math.min(block[0].length - start, this.stepFrames - this.framesInStep);
      this.energy += this.weighting.ofChannels(block, start, start + count);
      this.framesInStep += count;
      if (this.framesInStep < this.stepFrames) continue;
      this.levels.powers.push(this.energy / this.stepFrames);
      this.energy = this.framesInStep = 0;
    }
  }

  /** Includes the peaks of the last few frames, which are otherwise left to the next segment. */
  endFile(): void {
    this.findPeaks(silentBlock(2, TRUE_PEAK_DELAY));
  }

  private findPeaks(block: Block): void {
    block.forEach((samples, channel) => {
      this.levels.truePeak = this.detectors[channel].process(samples, this.levels.truePeak);
    });
  }
}

export function joinLevels(segments: SegmentLevels[]): Omit<ExportReport, 'bits'> {
  const powers = Float64Array.from(segments.flatMap((levels) => levels.powers));
  const truePeak = Math.max(...segments.map((levels) => levels.truePeak));
  return {
    integratedLufs: integratedLufs(powers, STEP_SEC),
    truePeakDb: truePeak > SILENT_PEAK ? gainToDb(truePeak) : null,
  };
}
