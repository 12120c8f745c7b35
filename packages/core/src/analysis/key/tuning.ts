import type { Partials } from './partials';
import { percentile90, weightedSum } from './vectors';

/** Below C3, a partial's pitch is measured too coarsely to tune by. */
const LOWEST_PITCH = 48;

export interface Tuning {
  /** From the nearest notes at A4 = 440 Hz: −0.5 to 0.5. */
  offsetSemitones: number;
  /** For each frame: 1 if its partials are all in that tuning, about 0 if they lie anywhere. */
  agreements: number[];
}

/** A partial is a phasor that turns once a semitone. Gives their sum (x, y) and total amplitude. */
function sumPhasors({ pitches, amplitudes }: Partials): number[] {
  let x = 0;
  let y = 0;
  let length = 0;
  for (let i = 0; i < pitches.length; i++) {
    if (pitches[i] < LOWEST_PITCH) continue;
    x += amplitudes[i] * Math.cos(2 * Math.PI * pitches[i]);
    y += amplitudes[i] * Math.sin(2 * Math.PI * pitches[i]);
    length += amplitudes[i];
  }
  return [x, y, length];
}

/** The circular mean of where the partials lie within a semitone. */
export function estimateTuning(frames: readonly Partials[]): Tuning {
  const phasors = frames.map(sumPhasors);
  const lengths = phasors.map(([, , length]) => length);
  const fullLength = percentile90(lengths) || 1;
  const [x, y] = weightedSum(phasors, (frame) => 1 / Math.max(fullLength, lengths[frame]));
  const angle = Math.atan2(y, x);
  return {
    offsetSemitones: angle / (2 * Math.PI),
    agreements: phasors.map(
      ([x, y, length]) => (x * Math.cos(angle) + y * Math.sin(angle)) / (length || 1),
    ),
  };
}
