import { clamp, type Range } from '../../math';
import type { Chromagram } from './chroma';
import { FRAMES_PER_SEC } from './partial-tracker';
import { dot, sum, unit } from './vectors';

// Below each range lie noise, drums or a steady tone. Nearly all tonal music lies above it.
const IN_TUNE: Range = { min: 0.15, max: 0.4 };
const PITCH_CLASSES: Range = { min: 2, max: 5 };
const MOVEMENT: Range = { min: 0.003, max: 0.03 };

/** 0 up to the range's start, and 1 from its end. */
export const ramp = (value: number, { min, max }: Range): number =>
  clamp((value - min) / (max - min), 0, 1);

/** From 0 to 1: whether the sound is made of held notes in one tuning, unlike noise and drums. */
export function pitchedness({ weights }: Chromagram, agreements: number[]): number {
  // The gaps between drum hits count against the sound. Long stretches without notes don't.
  const nearbyWeights = weights.map((_, frame) =>
    Math.max(...weights.slice(Math.max(0, frame - FRAMES_PER_SEC), frame + FRAMES_PER_SEC + 1)),
  );
  return ramp(dot(agreements, weights) / (sum(nearbyWeights) || 1), IN_TUNE);
}

/** From 0 to 1: whether there are enough different notes to make a key, and they change. */
export function variety({ harmonies, weights, shares }: Chromagram): number {
  const overall = unit(shares);
  const distances = harmonies.map((harmony) => 1 - dot(harmony, overall));
  const movement = dot(distances, weights) / (sum(weights) || 1);
  const pitchClasses = 1 / (dot(shares, shares) || 1);
  return ramp(pitchClasses, PITCH_CLASSES) * ramp(movement, MOVEMENT);
}
