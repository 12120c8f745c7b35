import { clamp } from '../../math';

/**
 * The engine counts its own periods of this many frames, whatever blocks it is given, and takes up
 * changes between them. So the block length has no effect on the sound.
 */
export const PERIOD_FRAMES = 128;

/**
 * Counts the frames that an engine has processed, from its position in the song when it was reset.
 * Periods, ticks and peak holds take their phase from it, so it doesn't matter where a render starts.
 */
export interface Clock {
  /** The count at the start of the present period. */
  periodStart: number;
}

/** One period of interleaved stereo. */
export const createPeriod = (): Float64Array => new Float64Array(2 * PERIOD_FRAMES);

/** Changes no index of a period, but shows the compiler that none can overflow. */
export const INDEX_MASK = 0xffff;

/** How often a moving filter is designed anew: a plain one while it glides, and any at the least. */
export const SHORTEST_TICK_SEC = 1 / 3000;
export const LONGEST_TICK_SEC = 1 / 750;
/** A note's level moves more slowly than a region's, and a tick with Each note costs more. */
export const NOTE_TICK_SEC = 1 / 375;

/** The frames in a tick of about `seconds`: a power of two, so that ticks fill a period. */
export const tickFrames = (seconds: number, sampleRate: number): number =>
  clamp(2 ** Math.round(Math.log2(seconds * sampleRate)), 2, PERIOD_FRAMES) | 0;

/** The first frame after `frame` on which a tick starts. */
export const nextTick = (frame: number, framesInTick: number): number =>
  (frame | (framesInTick - 1)) + 1;

/** The share of the way that a one-pole lag covers in one step. */
export const lagStep = (stepSec: number, timeConstantSec: number): number =>
  1 - Math.exp(-stepSec / timeConstantSec);
