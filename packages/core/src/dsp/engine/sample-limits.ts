/** +36 dBFS. Nothing louder is sound, and a narrow filter would ring with it for minutes. */
export const LOUDEST_INPUT = 64;
/** Sixteen boosts can pass what a 32-bit float holds. */
export const LOUDEST_OUTPUT = 1e30;
/** 84 dB. A sample this far over the limit is broken data, not an overload. */
const GARBAGE_RATIO = 2 ** 14;

/** Clamps samples to ±`limit`, and replaces NaN, infinity and garbage with silence. */
export function sanitize(limit: number, audio: Float64Array, from: number, to: number): void {
  for (let i = 2 * from; i < 2 * to; i++) {
    const size = Math.abs(audio[i]);
    if (!(size <= limit)) audio[i] = size < limit * GARBAGE_RATIO ? limit * Math.sign(audio[i]) : 0;
  }
}
