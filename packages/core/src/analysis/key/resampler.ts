/** The filter's length, in samples of the lower of the two rates. */
const SPAN = 10;
/** Positions between two input samples that get a kernel of their own. */
const PHASES = 64;

interface Resampler {
  /** How many samples from before the block must lead the input. */
  readonly history: number;
  resample(input: Float64Array, output: Float32Array): void;
}

/** A Hann-windowed sinc with a gain of one, delayed by a fraction of a sample. */
function lowPassKernel(taps: number, width: number, fraction: number): Float64Array {
  const kernel = new Float64Array(taps).map((_, tap) => {
    const offset = tap + 1 - taps / 2 - fraction;
    const angle = (Math.PI * offset) / width;
    return (angle === 0 ? 1 : Math.sin(angle) / angle) * Math.cos((Math.PI * offset) / taps) ** 2;
  });
  const gain = kernel.reduce((total, value) => total + value);
  return kernel.map((value) => value / gain);
}

/** The detector's hottest loop. Four separate sums let the processor overlap the additions. */
function convolve(kernel: Float64Array, input: Float64Array, start: number): number {
  let a = 0;
  let b = 0;
  let c = 0;
  let d = 0;
  for (let tap = 0, at = start | 0; tap < kernel.length; tap += 4, at += 4) {
    a += kernel[tap] * input[at];
    b += kernel[tap + 1] * input[at + 1];
    c += kernel[tap + 2] * input[at + 2];
    d += kernel[tap + 3] * input[at + 3];
  }
  return a + b + c + d;
}

/** Turns blocks of one fixed length into blocks of another. Good enough to analyse, not to hear. */
export function createResampler(inputLength: number, outputLength: number): Resampler {
  const step = inputLength / outputLength;
  const width = Math.max(1, step);
  const taps = 4 * Math.ceil((SPAN * width) / 4);
  const kernels = Array.from({ length: PHASES }, (_, i) => lowPassKernel(taps, width, i / PHASES));

  return {
    history: taps,
    resample(input, output) {
      for (let i = 0; i < outputLength; i++) {
        const start = Math.floor(i * step);
        const kernel = kernels[Math.floor((i * step - start) * PHASES)];
        output[i] = convolve(kernel, input, start);
      }
    },
  };
}
