import { besselI0, mod } from '@musical-eq/core';
import { isStored, readFrames, silentBlock, type Block, type Track } from './track';

// A Kaiser-windowed sinc, read from a table (Julius O. Smith, "Digital Audio Resampling").
const ZERO_CROSSINGS = 40;
const KAISER_BETA = 10;
/** The middle of the transition band, as a part of the lower Nyquist frequency. */
const CUTOFF = 0.98;
const STEPS_PER_CROSSING = 512;

const buildKernel = (): Float64Array =>
  Float64Array.from({ length: ZERO_CROSSINGS * STEPS_PER_CROSSING + 2 }, (_, step) => {
    const x = step / STEPS_PER_CROSSING;
    if (x >= ZERO_CROSSINGS) return 0;
    const window = besselI0(KAISER_BETA * Math.sqrt(1 - (x / ZERO_CROSSINGS) ** 2));
    return ((x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x)) * window) / besselI0(KAISER_BETA);
  });
let builtKernel: Float64Array | undefined;

/** Wraps around both ends. Before the start is silence until the track's end has been decoded. */
async function readAround(track: Track, start: number, count: number): Promise<Block> {
  const block = silentBlock(track.channels, count);
  for (let done = start < 0 && !isStored(track) ? -start : 0; done < count;) {
    const from = mod(start + done, track.frames);
    const piece = await readFrames(track, from, Math.min(count - done, track.frames - from));
    piece.forEach((samples, channel) => block[channel].set(samples, done));
    done += piece[0].length;
  }
  return block;
}

/** `first` is where the first output frame lies in the input, and `step` the distance to the next. */
function convolve(input: Block, output: Block, first: number, step: number, scale: number): void {
  const kernel = (builtKernel ??= buildKernel());
  const reach = ZERO_CROSSINGS / scale;
  const [left, right = left] = input;
  const [leftOut, rightOut = leftOut] = output;
  for (let frame = 0; frame < leftOut.length; frame++) {
    const centre = first + frame * step;
    let leftSum = 0;
    let rightSum = 0;
    for (let i = Math.ceil(centre - reach), last = Math.floor(centre + reach); i <= last; i++) {
      const at = Math.abs(i - centre) * scale * STEPS_PER_CROSSING;
      const below = at | 0;
      const weight = kernel[below] + (at - below) * (kernel[below + 1] - kernel[below]);
      leftSum += weight * left[i];
      rightSum += weight * right[i];
    }
    leftOut[frame] = leftSum * scale;
    rightOut[frame] = rightSum * scale;
  }
}

export const framesAtRate = (track: Track, sampleRate: number): number =>
  Math.max(1, Math.round(track.info.durationSec * sampleRate));

/**
 * Any stretch of a track at another sample rate; silent past the end. The track is taken as one
 * turn of a loop, a whole number of frames long at both rates, so that a seamless loop stays so.
 */
export async function readAtRate(
  track: Track,
  sampleRate: number,
  start: number,
  count: number,
): Promise<Block> {
  if (sampleRate === track.info.sampleRate) return readFrames(track, start, count);
  const block = silentBlock(track.channels, count);
  const frames = framesAtRate(track, sampleRate);
  const sounding = Math.min(count, frames - start);
  if (sounding <= 0) return block;

  const step = track.frames / frames;
  const scale = CUTOFF * Math.min(1, 1 / step);
  const margin = Math.ceil(ZERO_CROSSINGS / scale) + 1;
  const from = Math.floor(start * step) - margin;
  const input = await readAround(track, from, Math.ceil(sounding * step) + 2 * margin);
  const output = block.map((samples) => samples.subarray(0, sounding));
  convolve(input, output, start * step - from, step, scale);
  return block;
}
