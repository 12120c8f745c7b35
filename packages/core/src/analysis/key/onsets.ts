import { sum } from './vectors';

/** The power of two slices is compared with that of the four before. */
const SLICE = 75;
const [AFTER, BEFORE] = [2, 4];

export interface Onset {
  /** How many samples before the end of the frame it lies. */
  age: number;
  /** The log of the rise in power. */
  strength: number;
}

/** The power of the first difference, which stresses attacks over held bass notes. */
function slicePower(channels: Float32Array[], age: number): number {
  let power = 1e-12;
  for (const samples of channels) {
    const end = samples.length - age;
    for (let i = end - SLICE; i < end; i++) power += (samples[i] - samples[i - 1]) ** 2;
  }
  return power;
}

/** The sharpest attack that has come into the frame with its last `hop` samples. */
export function strongestOnset(channels: Float32Array[], hop: number): Onset {
  const newestFirst: number[] = [];
  for (let age = 0; age < hop + (AFTER + BEFORE) * SLICE; age += SLICE) {
    newestFirst.push(slicePower(channels, age));
  }
  const mean = (from: number, count: number) => sum(newestFirst.slice(from, from + count)) / count;
  let best = { age: 0, strength: 0 };
  for (let slice = 0; slice < hop / SLICE; slice++) {
    const strength = Math.log(mean(slice, AFTER) / mean(slice + AFTER, BEFORE));
    if (strength > best.strength) best = { age: (slice + AFTER) * SLICE, strength };
  }
  return best;
}
