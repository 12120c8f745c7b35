// A spectrogram has no phase, so it can't say how high the peaks will be after a filter. A hundred
// short stretches of the sound itself can.
import FFT from 'fft.js';
import { STEPS_PER_FRAME, STEPS_PER_HOP } from './timing';

/** Filters and limiter settle in the first step, and the others are measured. */
export const EXCERPT_STEPS = 4;
const MAX_EXCERPTS = 128;
/** Lines over about 24 kHz are left out, so that a high rate costs no more. */
const MAX_LINES = 8192;
/** Multiples of these, less their whole part, spread evenly and fall in step with no beat. */
const [RANK_STRIDE, PLACE_STRIDE] = [(Math.sqrt(5) - 1) / 2, Math.SQRT2];

export interface Excerpt {
  /** The step at which it starts, counted from the start of the sound. */
  step: number;
  /** Those under any rank are spread evenly over the sound. */
  rank: number;
  /** For each FFT line: mid's real and imaginary part, then side's. */
  lines: Float32Array;
}

export class ExcerptRecorder {
  /** By rank. */
  excerpts: readonly Excerpt[] = [];
  private readonly size: number;
  private readonly fft: FFT;
  private readonly transform: Float64Array;

  constructor(frameSize: number) {
    this.size = (frameSize * EXCERPT_STEPS) / STEPS_PER_FRAME;
    this.fft = new FFT(this.size);
    this.transform = new Float64Array(2 * this.size);
  }

  /** Takes each frame of the spectrogram in turn, as interleaved mid and side with no window. */
  offer(frame: number, samples: Float64Array): void {
    const rank = (frame * RANK_STRIDE) % 1;
    if (rank > (this.excerpts[MAX_EXCERPTS - 1]?.rank ?? 1)) return;
    const firstStep = STEPS_PER_HOP - Math.floor(((frame * PLACE_STRIDE) % 1) * STEPS_PER_HOP);
    const start = (samples.length * firstStep) / STEPS_PER_FRAME;
    const lines = this.linesOf(samples.subarray(start, start + 2 * this.size));
    this.excerpts = [
      ...this.excerpts,
      { step: (frame - 1) * STEPS_PER_HOP + firstStep, rank, lines },
    ]
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MAX_EXCERPTS);
  }

  private linesOf(samples: Float64Array): Float32Array {
    const { size, transform } = this;
    this.fft.transform(transform, samples);
    const lines = new Float32Array(4 * Math.min(size / 2, MAX_LINES));
    const scale = 0.5 / size;
    for (let line = 0; 4 * line < lines.length; line++) {
      const at = 2 * line;
      const mirror = 2 * ((size - line) % size);
      lines[4 * line] = scale * (transform[at] + transform[mirror]);
      lines[4 * line + 1] = scale * (transform[at + 1] - transform[mirror + 1]);
      lines[4 * line + 2] = scale * (transform[at + 1] + transform[mirror + 1]);
      lines[4 * line + 3] = scale * (transform[mirror] - transform[at]);
    }
    return lines;
  }
}
