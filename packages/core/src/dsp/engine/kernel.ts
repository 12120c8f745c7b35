import { createSections, MAX_SECTIONS, SECTION_SIZE } from '../sections';
import { INDEX_MASK } from './timing';

/*
 * The filters run in direct form I. Its memory is the signal itself, whatever the coefficients,
 * so they can move under it. Audio is interleaved: left, right, left, right.
 *
 * The memory holds the last two frames before the first section, and after each: left₁, left₂,
 * right₁, right₂. One section's output is the next one's input, so they share it.
 */
const TAP_SIZE = 4;
const NO_SLOPES = createSections(MAX_SECTIONS);

export const createMemory = (sectionCount: number): Float64Array =>
  new Float64Array((sectionCount + 1) * TAP_SIZE);

/** Far under anything audible, and far over the denormal numbers that slow a processor down. */
const QUIETEST = 1e-40;
const LOUDEST = 1e100;

/** Zeroes the filter memory that is near denormal, or has blown up. */
export function tidyMemory(
  memory: Float64Array,
  sectionCount = memory.length / TAP_SIZE - 1,
): void {
  for (let at = 0; at < (sectionCount + 1) * TAP_SIZE; at += 2) {
    const size = Math.abs(memory[at]) + Math.abs(memory[at + 1]);
    if (!(size > QUIETEST && size < LOUDEST)) memory[at] = memory[at + 1] = 0;
  }
}

/**
 * Filters the frames from `from` up to `to` in place. Nearly all the engine's time goes here.
 *
 * Both channels share a loop, so that one computes while the other waits for its last output, which
 * each sum takes last. From frame to frame the newer and the older memory trade roles, so that no
 * value is moved. That leaves just enough registers: two sections in one loop are slower.
 */
// prettier-ignore
export function runStill(
  coefs: Float64Array, memory: Float64Array, sectionCount: number,
  audio: Float64Array, from: number, to: number,
): void {
  const oddFrom = to - ((to - from) & 3);
  const start = (2 * from) & INDEX_MASK;
  const end = (2 * oddFrom) & INDEX_MASK;
  for (let section = 0; section < sectionCount; section++) {
    const at = section * SECTION_SIZE;
    const tap = section * TAP_SIZE;
    const b0 = coefs[at], b1 = coefs[at + 1], b2 = coefs[at + 2], a1 = coefs[at + 3], a2 = coefs[at + 4];
    let xL1 = memory[tap], xL2 = memory[tap + 1], xR1 = memory[tap + 2], xR2 = memory[tap + 3];
    let yL1 = memory[tap + 4], yL2 = memory[tap + 5], yR1 = memory[tap + 6], yR2 = memory[tap + 7];
    for (let i = start; i < end; i += 8) {
      audio[i] = yL2 = b2 * xL2 + b0 * (xL2 = audio[i]) + b1 * xL1 - a2 * yL2 - a1 * yL1;
      audio[i + 1] = yR2 = b2 * xR2 + b0 * (xR2 = audio[i + 1]) + b1 * xR1 - a2 * yR2 - a1 * yR1;
      audio[i + 2] = yL1 = b2 * xL1 + b0 * (xL1 = audio[i + 2]) + b1 * xL2 - a2 * yL1 - a1 * yL2;
      audio[i + 3] = yR1 = b2 * xR1 + b0 * (xR1 = audio[i + 3]) + b1 * xR2 - a2 * yR1 - a1 * yR2;
      audio[i + 4] = yL2 = b2 * xL2 + b0 * (xL2 = audio[i + 4]) + b1 * xL1 - a2 * yL2 - a1 * yL1;
      audio[i + 5] = yR2 = b2 * xR2 + b0 * (xR2 = audio[i + 5]) + b1 * xR1 - a2 * yR2 - a1 * yR1;
      audio[i + 6] = yL1 = b2 * xL1 + b0 * (xL1 = audio[i + 6]) + b1 * xL2 - a2 * yL1 - a1 * yL2;
      audio[i + 7] = yR1 = b2 * xR1 + b0 * (xR1 = audio[i + 7]) + b1 * xR2 - a2 * yR1 - a1 * yR2;
    }
    remember(memory, tap, xL1, xL2, xR1, xR2);
    if (section === sectionCount - 1) remember(memory, tap + TAP_SIZE, yL1, yL2, yR1, yR2);
  }
  if (oddFrom < to) runMoving(coefs, NO_SLOPES, memory, sectionCount, audio, oddFrom, to);
}

/** The same sums, while every coefficient moves by its entry in `slopes` each frame. */
// prettier-ignore
export function runMoving(
  coefs: Float64Array, slopes: Float64Array, memory: Float64Array, sectionCount: number,
  audio: Float64Array, from: number, to: number,
): void {
  const start = (2 * from) & INDEX_MASK;
  const end = (2 * to) & INDEX_MASK;
  const pairsEnd = end - 2;
  for (let section = 0; section < sectionCount; section++) {
    const at = section * SECTION_SIZE;
    const tap = section * TAP_SIZE;
    let b0 = coefs[at], b1 = coefs[at + 1], b2 = coefs[at + 2], a1 = coefs[at + 3], a2 = coefs[at + 4];
    let xL1 = memory[tap], xL2 = memory[tap + 1], xR1 = memory[tap + 2], xR2 = memory[tap + 3];
    let yL1 = memory[tap + 4], yL2 = memory[tap + 5], yR1 = memory[tap + 6], yR2 = memory[tap + 7];
    const db0 = slopes[at], db1 = slopes[at + 1], db2 = slopes[at + 2];
    const da1 = slopes[at + 3], da2 = slopes[at + 4];
    let i = start;
    for (; i < pairsEnd; i += 4) {
      audio[i] = yL2 = b2 * xL2 + b0 * (xL2 = audio[i]) + b1 * xL1 - a2 * yL2 - a1 * yL1;
      audio[i + 1] = yR2 = b2 * xR2 + b0 * (xR2 = audio[i + 1]) + b1 * xR1 - a2 * yR2 - a1 * yR1;
      b0 += db0; b1 += db1; b2 += db2; a1 += da1; a2 += da2;
      audio[i + 2] = yL1 = b2 * xL1 + b0 * (xL1 = audio[i + 2]) + b1 * xL2 - a2 * yL1 - a1 * yL2;
      audio[i + 3] = yR1 = b2 * xR1 + b0 * (xR1 = audio[i + 3]) + b1 * xR2 - a2 * yR1 - a1 * yR2;
      b0 += db0; b1 += db1; b2 += db2; a1 += da1; a2 += da2;
    }
    if (i < end) {
      const xL = audio[i], yL = b2 * xL2 + b0 * xL + b1 * xL1 - a2 * yL2 - a1 * yL1;
      const xR = audio[i + 1], yR = b2 * xR2 + b0 * xR + b1 * xR1 - a2 * yR2 - a1 * yR1;
      xL2 = xL1; xL1 = xL; yL2 = yL1; audio[i] = yL1 = yL;
      xR2 = xR1; xR1 = xR; yR2 = yR1; audio[i + 1] = yR1 = yR;
      b0 += db0; b1 += db1; b2 += db2; a1 += da1; a2 += da2;
    }
    coefs[at] = b0; coefs[at + 1] = b1; coefs[at + 2] = b2; coefs[at + 3] = a1; coefs[at + 4] = a2;
    remember(memory, tap, xL1, xL2, xR1, xR2);
    if (section === sectionCount - 1) remember(memory, tap + TAP_SIZE, yL1, yL2, yR1, yR2);
  }
}

function remember(
  memory: Float64Array,
  tap: number,
  left1: number,
  left2: number,
  right1: number,
  right2: number,
): void {
  memory[tap] = left1;
  memory[tap + 1] = left2;
  memory[tap + 2] = right1;
  memory[tap + 3] = right2;
}
