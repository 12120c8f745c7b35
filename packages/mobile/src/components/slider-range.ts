import { clampTo, roundTo, type Range } from '@musical-eq/core';

/** How a control's movement maps to its value. */
export interface SliderRange extends Range {
  /** Equal distances multiply the value equally. */
  log?: boolean;
  /** What one arrow key adds to the value or, on a log scale, multiplies it by. */
  step: number;
  /** A drag rounds to these. Without them it keeps every digit. */
  decimals?: number;
  /** The neutral value: the fill grows from it either way, and a drag clicks into it. */
  origin?: number;
}

const DETENT = 0.005;

/** From 0 to 1. */
export function positionOf(value: number, { min, max, log }: SliderRange): number {
  const position = log ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
  return Math.min(1, Math.max(0, position || 0));
}

/** A `fine` drag has no detent, so that it can reach the values next to the neutral one. */
export function valueAt(position: number, range: SliderRange, fine = false): number {
  const { min, max, log, decimals, origin } = range;
  if (!fine && origin !== undefined && Math.abs(position - positionOf(origin, range)) < DETENT) {
    return origin;
  }
  const value = log ? min * (max / min) ** position : min + (max - min) * position;
  return clampTo(decimals === undefined ? value : roundTo(value, decimals), range);
}

export const stepValue = (value: number, steps: number, range: SliderRange): number =>
  clampTo(range.log ? value * range.step ** steps : roundTo(value + range.step * steps, 12), range);
