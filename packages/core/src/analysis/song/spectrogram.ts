import FFT from 'fft.js';
import { kWeightingPower } from '../../dsp';
import { LOUDEST_INPUT } from '../../dsp/engine/sample-limits';
import { measureTiming } from './timing';

/** About 65,536 samples at 48 kHz: long enough to resolve a 15-cent peak in the bass. */
const WINDOW_SEC = 1.37;
/**
 * FFT lines are pooled into points at least this far apart. It does not divide a semitone, so the
 * points don't all hit, or all miss, the tips of a narrow comb.
 */
const POINT_CENTS = 3.7;

/** The mean square at each point of the grid. Together they make the mean square of the frame. */
export interface Spectrum {
  mid: Float32Array;
  side: Float32Array;
}

export interface SpectrogramFrame extends Spectrum {
  /** See `measureTiming`. */
  timing: Record<keyof Spectrum, Float32Array>;
}

/** A sound's power, finely resolved in frequency. It takes 1.8 MB a minute. */
export interface Spectrogram {
  sampleRate: number;
  freqsHz: Float64Array;
  /** The width that each point stands for. */
  widthsHz: Float64Array;
  /** The K-weighting's power gain at each point. */
  kWeights: Float64Array;
  /** Frame `n` is centred on `n * hopSec`. */
  hopSec: number;
  frames: SpectrogramFrame[];
  channelCount: number;
  durationSec: number;
}

/** The first FFT line of each point, and then the end of the last. */
function poolEdges(lineCount: number): number[] {
  const edges = [1];
  for (let line = 1; line < lineCount; edges.push(line)) {
    line = Math.min(lineCount, line + Math.max(1, Math.round((line * POINT_CENTS) / 1731)));
  }
  return edges;
}

const frameSize = (sampleRate: number): number =>
  1 << Math.round(Math.log2(sampleRate * WINDOW_SEC));

/** All of a spectrogram that follows from the sample rate. */
export function frameGrid(
  sampleRate: number,
): Omit<Spectrogram, 'frames' | 'channelCount' | 'durationSec'> {
  const size = frameSize(sampleRate);
  const edges = poolEdges(size / 2);
  const lineHz = sampleRate / size;
  const ends = Float64Array.from(edges.slice(1));
  const freqsHz = ends.map((end, point) => ((edges[point] + end - 1) / 2) * lineHz);
  return {
    sampleRate,
    freqsHz,
    kWeights: kWeightingPower(freqsHz, sampleRate),
    widthsHz: ends.map((end, point) => (end - edges[point]) * lineHz),
    hopSec: size / 2 / sampleRate,
  };
}

/** A sample that is too loud to be sound is damage, like NaN, and is read as zero. */
export const mended = (sample: number): number => (Math.abs(sample) < LOUDEST_INPUT ? sample : 0);

/** Half-overlapping sine windows, whose squares add up to one: every sample counts the same. */
export class SpectrogramRecorder {
  private readonly size: number;
  private readonly fft: FFT;
  private readonly window: Float64Array;
  /** Complex samples, with mid as the real part and side as the imaginary, so one FFT does both. */
  private readonly samples: Float64Array;
  private readonly windowed: Float64Array;
  private readonly transform: Float64Array;
  private readonly edges: number[];
  private readonly frames: SpectrogramFrame[] = [];
  private channelCount = 1;
  private length = 0;
  private filled: number;

  constructor(private readonly sampleRate: number) {
    const size = (this.size = frameSize(sampleRate));
    this.fft = new FFT(size);
    this.window = new Float64Array(size).map((_, i) => Math.sin((Math.PI * (i + 0.5)) / size));
    this.samples = new Float64Array(2 * size);
    this.windowed = new Float64Array(2 * size);
    this.transform = new Float64Array(2 * size);
    this.edges = poolEdges(size / 2);
    this.filled = size / 2;
  }

  push(channels: Float32Array[]): void {
    const [left, right = left] = channels;
    this.channelCount = Math.min(2, channels.length);
    this.length += left.length;
    const { size, samples } = this;
    for (let from = 0; from < left.length;) {
      const to = Math.min(left.length, from + size - this.filled);
      for (let i = from, at = 2 * this.filled; i < to; i++, at += 2) {
        const l = mended(left[i]);
        const r = mended(right[i]);
        samples[at] = (l + r) / 2;
        samples[at + 1] = (l - r) / 2;
      }
      this.filled += to - from;
      from = to;
      if (this.filled < size) return;
      this.frames.push(this.measure(samples));
      samples.copyWithin(0, size).fill(0, size);
      this.filled = size / 2;
    }
  }

  /** Everything pushed so far. More can be pushed afterwards. */
  result(): Spectrogram {
    const { sampleRate, size, samples } = this;
    const tails = [samples, samples.slice().copyWithin(0, size).fill(0, size)];
    return {
      ...frameGrid(sampleRate),
      frames: [...this.frames, ...tails.map((tail) => this.measure(tail))],
      channelCount: this.channelCount,
      durationSec: this.length / sampleRate,
    };
  }

  private measure(samples: Float64Array): SpectrogramFrame {
    const { size, window, windowed, transform, edges } = this;
    // Until the FFT, its output is working space for the two channels.
    for (let i = 0; i < size; i++) {
      transform[i] = windowed[2 * i] = samples[2 * i] * window[i];
      transform[size + i] = windowed[2 * i + 1] = samples[2 * i + 1] * window[i];
    }
    const timing = {
      mid: measureTiming(transform.subarray(0, size)),
      side: measureTiming(transform.subarray(size)),
    };
    this.fft.transform(transform, windowed);
    const mid = new Float32Array(edges.length - 1);
    const side = new Float32Array(edges.length - 1);
    for (let point = 0; point < mid.length; point++) {
      let midPower = 0;
      let sidePower = 0;
      for (let line = edges[point]; line < edges[point + 1]; line++) {
        const re = transform[2 * line];
        const im = transform[2 * line + 1];
        const mirrorRe = transform[2 * (size - line)];
        const mirrorIm = transform[2 * (size - line) + 1];
        midPower += (re + mirrorRe) * (re + mirrorRe) + (im - mirrorIm) * (im - mirrorIm);
        sidePower += (re - mirrorRe) * (re - mirrorRe) + (im + mirrorIm) * (im + mirrorIm);
      }
      mid[point] = midPower / (size * size);
      side[point] = sidePower / (size * size);
    }
    return { mid, side, timing };
  }
}

/** The sum of some frames. */
export function sumFrames(frames: readonly Spectrum[], points: number): Spectrum {
  const total = { mid: new Float32Array(points), side: new Float32Array(points) };
  for (const { mid, side } of frames) {
    for (let point = 0; point < points; point++) {
      total.mid[point] += mid[point];
      total.side[point] += side[point];
    }
  }
  return total;
}
