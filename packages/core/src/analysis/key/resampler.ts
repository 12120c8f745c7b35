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

/**
 * The detector's hottest loop. Computes the outputs at `places`, which all use one kernel, four at
 * a time, so that each tap is read once for the four.
 */
function convolve(
  kernel: Float64Array,
  places: Int32Array,
  step: number,
  input: Float64Array,
  output: Float32Array,
): void {
  for (let i = 0; i < places.length; i += 4) {
    const startA = (places[i] * step) | 0;
    const startB = (places[i + 1] * step) | 0;
    const startC = (places[i + 2] * step) | 0;
    const startD = (places[i + 3] * step) | 0;
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    for (let tap = 0; tap < kernel.length; tap += 2) {
      const even = kernel[tap];
      const odd = kernel[tap + 1];
      a += even * input[(startA + tap) | 0] + odd * input[(startA + tap + 1) | 0];
      b += even * input[(startB + tap) | 0] + odd * input[(startB + tap + 1) | 0];
      c += even * input[(startC + tap) | 0] + odd * input[(startC + tap + 1) | 0];
      d += even * input[(startD + tap) | 0] + odd * input[(startD + tap + 1) | 0];
    }
    output[places[i]] = a;
    output[places[i + 1]] = b;
    output[places[i + 2]] = c;
    output[places[i + 3]] = d;
  }
}

/** Turns blocks of one fixed length into blocks of another. Good enough to analyse, not to hear. */
export function createResampler(inputLength: number, outputLength: number): Resampler {
  const step = inputLength / outputLength;
  const width = Math.max(1, step);
  const taps = 4 * Math.ceil((SPAN * width) / 4);
  const placesByPhase = Array.from({ length: PHASES }, (): number[] => []);
  for (let i = 0; i < outputLength; i++)
    placesByPhase[Math.floor(((i * step) % 1) * PHASES)].push(i);
  const phases = placesByPhase.map((places, phase) => {
    while (places.length % 4 !== 0) places.push(places[0]);
    return { kernel: lowPassKernel(taps, width, phase / PHASES), places: Int32Array.from(places) };
  });

  return {
    history: taps,
    resample(input, output) {
      for (const { kernel, places } of phases) convolve(kernel, places, step, input, output);
    },
  };
}
