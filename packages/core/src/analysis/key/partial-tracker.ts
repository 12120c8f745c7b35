import { dbToGain, roundTo } from '../../math';
import { strongestOnset } from './onsets';
import { createPartialFinder, FRAME_LENGTH, type Partials } from './partials';
import { createResampler } from './resampler';

export const FRAMES_PER_SEC = 8;
/** Signal past this is not analysed, which bounds the memory and time of an endless input. */
const MAX_SIGNAL_SEC = 20 * 60;

/** Samples per frame step once resampled, for an analysis rate of 6 kHz. */
const HOP = 750;
const SIGNAL_LEVEL = dbToGain(-50);
/** A sample beyond this is damage, like NaN, and is read as zero. */
const MAX_SAMPLE = 1e6;
const SAMPLE_RATES = { min: 3000, max: 768_000 };

export interface TimedPartials extends Partials {
  /** The middle of the frame, counted from the first sample that was pushed. */
  atSec: number;
  /** Its end. The last step before this holds signal. */
  endSec: number;
  /** The sharpest attack near the end, and the log of its rise in power. */
  onset: { atSec: number; strength: number };
}

interface PartialTracker {
  push(buffer: Float32Array[]): void;
  readonly signalSec: number;
  /** One for each step that held signal. */
  readonly frames: readonly TimedPartials[];
}

interface ChannelBuffer {
  /** The resampler's history, then the block that is being filled. */
  input: Float64Array;
  frame: Float32Array;
  sum: number;
  sumOfSquares: number;
}

/** Whether the samples' RMS is above −50 dBFS, where a full-scale sine is 0 dBFS. */
export const hasSignal = (samples: Float32Array): boolean =>
  2 * samples.reduce((sum, sample) => sum + sample * sample, 0) >
  samples.length * SIGNAL_LEVEL ** 2;

/** The first sample that is above the signal level in any channel. */
function firstSound(buffer: Float32Array[], length: number): number {
  let first = length;
  for (const samples of buffer) {
    let i = 0;
    while (i < first && !(Math.abs(samples[i]) > SIGNAL_LEVEL)) i++;
    first = i;
  }
  return first;
}

function fillBuffer(
  channel: ChannelBuffer,
  at: number,
  samples: Float32Array,
  from: number,
  to: number,
): void {
  const { input } = channel;
  const end = Math.min(to, samples.length);
  let { sum, sumOfSquares } = channel;
  for (let i = from; i < end; i++) {
    const sample = Math.abs(samples[i]) < MAX_SAMPLE ? samples[i] : 0;
    input[at++] = sample;
    sum += sample;
    sumOfSquares += sample * sample;
  }
  channel.sum = sum;
  channel.sumOfSquares = sumOfSquares;
}

/** Cuts a stream into overlapping frames, and keeps the partials of those that are not silent. */
export function createPartialTracker(sampleRate: number): PartialTracker {
  if (!(sampleRate >= SAMPLE_RATES.min && sampleRate <= SAMPLE_RATES.max)) {
    throw new RangeError(
      `Key detection needs a sample rate from ${SAMPLE_RATES.min} to ${SAMPLE_RATES.max} Hz, not ${sampleRate}.`,
    );
  }
  const blockLength = Math.round(sampleRate / FRAMES_PER_SEC);
  const { history, resample } = createResampler(blockLength, HOP);
  const analysisRate = (sampleRate * HOP) / blockLength;
  const findPartials = createPartialFinder(analysisRate);
  const channels: ChannelBuffer[] = [];
  const frames: TimedPartials[] = [];
  let pushedLength = 0;
  let started = false;
  let filled = 0;

  /** The level is RMS without DC, on the scale where a full-scale sine is 0 dBFS. */
  const blockHasSignal = (): boolean =>
    channels.some(
      ({ sum, sumOfSquares }) =>
        2 * (sumOfSquares / filled - (sum / filled) ** 2) > SIGNAL_LEVEL ** 2,
    );

  function analyseFrame(endSec: number): TimedPartials {
    const samples = channels.map((channel) => channel.frame);
    const { age, strength } = strongestOnset(samples, HOP);
    return {
      ...findPartials(samples),
      atSec: endSec - FRAME_LENGTH / 2 / analysisRate,
      endSec,
      onset: { atSec: endSec - age / analysisRate, strength },
    };
  }

  function finishBlock(endSec: number): void {
    const sounding = blockHasSignal();
    for (const channel of channels) {
      const newest = channel.frame.copyWithin(0, HOP).subarray(-HOP);
      if (channel.sumOfSquares > 0) resample(channel.input, newest);
      else newest.fill(0);
      channel.input.copyWithin(0, blockLength).fill(0, history);
      channel.sum = channel.sumOfSquares = 0;
    }
    if (sounding) frames.push(analyseFrame(endSec));
    filled = 0;
  }

  return {
    frames,
    get signalSec() {
      return roundTo(
        (frames.length * blockLength + (blockHasSignal() ? filled : 0)) / sampleRate,
        2,
      );
    },
    push(buffer) {
      while (channels.length < buffer.length) {
        const input = new Float64Array(history + blockLength);
        channels.push({ input, frame: new Float32Array(FRAME_LENGTH), sum: 0, sumOfSquares: 0 });
      }
      const length = Math.max(0, ...buffer.map((samples) => samples.length));
      // Frames are counted from the first sound, so leading silence changes nothing at all.
      let from = started ? 0 : firstSound(buffer, length);
      started ||= from < length;
      while (from < length && frames.length < MAX_SIGNAL_SEC * FRAMES_PER_SEC) {
        const to = Math.min(length, from + blockLength - filled);
        for (let i = 0; i < buffer.length; i++) {
          fillBuffer(channels[i], history + filled, buffer[i], from, to);
        }
        filled += to - from;
        from = to;
        if (filled === blockLength) finishBlock((pushedLength + to) / sampleRate);
      }
      pushedLength += length;
    },
  };
}
