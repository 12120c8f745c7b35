import { roundTo } from '../../math';

export const WAVEFORM_POINTS = 400;
const STEP_SEC = 0.01;

/** Records the level of a stream whose length is not known yet. */
export class WaveformRecorder {
  private readonly stepLength: number;
  private readonly energies: number[] = [];
  private energy = 0;
  private filled = 0;

  constructor(sampleRate: number) {
    this.stepLength = Math.round(sampleRate * STEP_SEC);
  }

  push(left: Float32Array, right: Float32Array): void {
    for (let from = 0; from < left.length;) {
      const to = Math.min(left.length, from + this.stepLength - this.filled);
      let { energy } = this;
      for (let i = from; i < to; i++) energy += left[i] * left[i] + right[i] * right[i];
      this.filled = (this.filled + to - from) % this.stepLength;
      if (this.filled === 0) this.energies.push(Number.isFinite(energy) ? energy : 0);
      this.energy = this.filled === 0 ? 0 : energy;
      from = to;
    }
  }

  /** RMS levels in equal steps of time. The loudest is 1, unless all are 0. */
  result(): number[] {
    const { energies } = this;
    const stepAt = (point: number) => Math.floor((point * energies.length) / WAVEFORM_POINTS);
    const levels = Array.from({ length: WAVEFORM_POINTS }, (_, point) => {
      const steps = energies.slice(stepAt(point), Math.max(stepAt(point + 1), stepAt(point) + 1));
      return Math.sqrt(steps.reduce((total, energy) => total + energy / steps.length, 0));
    });
    const loudest = Math.max(...levels) || 1;
    return levels.map((level) => roundTo(level / loudest, 2));
  }
}
