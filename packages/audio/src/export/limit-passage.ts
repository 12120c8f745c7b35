import { dbToGain, type Limit } from '@musical-eq/core';
import { TruePeakLimiter } from './true-peak-limiter';

/** The export's limiter on one whole passage, for auto gain to measure. */
export const exportLimiter =
  (sampleRate: number): Limit =>
  (channels, ceilingDb) => {
    const limiter = new TruePeakLimiter(dbToGain(ceilingDb), channels.length, sampleRate);
    const padded = channels.map((samples) => {
      const longer = new Float32Array(samples.length + limiter.delayFrames);
      longer.set(samples);
      return longer;
    });
    return limiter.process(padded).map((samples) => samples.subarray(limiter.delayFrames));
  };
