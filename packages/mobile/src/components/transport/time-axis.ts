import { clamp } from '@musical-eq/core';

/** A track laid out from left to right. */
export interface TimeAxis {
  width: number;
  durationSec: number;
}

export const xOfSec = ({ width, durationSec }: TimeAxis, atSec: number): number =>
  clamp(atSec / durationSec, 0, 1) * width;

export const secAt = ({ width, durationSec }: TimeAxis, x: number): number =>
  clamp(x / width, 0, 1) * durationSec;
