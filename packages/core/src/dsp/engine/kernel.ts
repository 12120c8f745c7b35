import { SECTION_SIZE } from '../sections';

/*
 * The filters run in direct form I. Its memory is the signal itself, whatever the coefficients,
 * so they can move under it. Audio is interleaved: left, right, left, right.
 *
 * The memory holds the last two frames before the first section, and after each: left₁, left₂,
 * right₁, right₂. One section's output is the next one's input, so they share it.
 */
const TAP_SIZE = 4;

export const createMemory = (sectionCount: number): Float64Array =>
  new Float64Array((sectionCount + 1) * TAP_SIZE);

/** Far under anything audible, and far over the denormal numbers that slow a processor down. */
const QUIETEST = 1e-40;
const LOUDEST = 1e100;

/** Empties the taps that have died away, or blown up. */
export function tidyMemory(memory: Float64Array, sectionCount: number): void {
  for (let at = 0; at < (sectionCount + 1) * TAP_SIZE; at += 2) {
    const size = Math.abs(memory[at]) + Math.abs(memory[at + 1]);
    if (!(size > QUIETEST && size < LOUDEST)) memory[at] = memory[at + 1] = 0;
  }
}

/**
 * Filters the frames from `from` up to `to` in place, while every coefficient moves by its entry
 * in `slopes` each frame.
 */
export function runMoving(
  coefs: Float64Array,
  slopes: Float64Array,
  memory: Float64Array,
  sectionCount: number,
  audio: Float64Array,
  from: number,
  to: number,
): void {
  let outL1 = 0,
    outL2 = 0,
    outR1 = 0,
    outR2 = 0;
  for (let section = 0; section < sectionCount; section++) {
    const at = section * SECTION_SIZE;
    const tap = section * TAP_SIZE;
    let b0 = coefs[at],
      b1 = coefs[at + 1],
      b2 = coefs[at + 2],
      a1 = coefs[at + 3],
      a2 = coefs[at + 4];
    const db0 = slopes[at],
      db1 = slopes[at + 1],
      db2 = slopes[at + 2],
      da1 = slopes[at + 3],
      da2 = slopes[at + 4];
    let inL1 = memory[tap],
      inL2 = memory[tap + 1],
      inR1 = memory[tap + 2],
      inR2 = memory[tap + 3];
    outL1 = memory[tap + 4];
    outL2 = memory[tap + 5];
    outR1 = memory[tap + 6];
    outR2 = memory[tap + 7];
    for (let i = 2 * from; i < 2 * to; i += 2) {
      b0 += db0;
      b1 += db1;
      b2 += db2;
      a1 += da1;
      a2 += da2;
      const inL = audio[i];
      const inR = audio[i + 1];
      const outL = b0 * inL + b1 * inL1 + b2 * inL2 - a2 * outL2 - a1 * outL1;
      const outR = b0 * inR + b1 * inR1 + b2 * inR2 - a2 * outR2 - a1 * outR1;
      inL2 = inL1;
      inL1 = inL;
      outL2 = outL1;
      audio[i] = outL1 = outL;
      inR2 = inR1;
      inR1 = inR;
      outR2 = outR1;
      audio[i + 1] = outR1 = outR;
    }
    coefs[at] = b0;
    coefs[at + 1] = b1;
    coefs[at + 2] = b2;
    coefs[at + 3] = a1;
    coefs[at + 4] = a2;
    memory[tap] = inL1;
    memory[tap + 1] = inL2;
    memory[tap + 2] = inR1;
    memory[tap + 3] = inR2;
  }
  const tap = sectionCount * TAP_SIZE;
  memory[tap] = outL1;
  memory[tap + 1] = outL2;
  memory[tap + 2] = outR1;
  memory[tap + 3] = outR2;
}

const STILL = new Float64Array(700);
/** Filters the frames from `from` up to `to` in place. */
export function runStill(
  coefs: Float64Array,
  memory: Float64Array,
  sectionCount: number,
  audio: Float64Array,
  from: number,
  to: number,
): void {
  runMoving(coefs, STILL, memory, sectionCount, audio, from, to);
}
