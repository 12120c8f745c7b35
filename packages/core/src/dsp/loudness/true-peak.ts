import { besselI0, clamp } from '../../math';

/** The interpolator reads this many frames on each side, so its results are this late. */
export const TRUE_PEAK_DELAY = 16;

const TAPS = 2 * TRUE_PEAK_DELAY;
const CHUNK_FRAMES = 4096;
const OVERSAMPLED_RATE = 192000;
const KAISER_BETA = 9;
/** A gap is interpolated only if a sample at its edge is within 7 dB of the level that matters, */
const SAMPLE_MARGIN = 0.45;
/** and all through only if that sample or the gap's midpoint is within 2 dB of it. */
const MIDPOINT_MARGIN = 0.8;

/** A Kaiser-windowed sinc that gives the value `fraction` of the way between its middle taps. */
function interpolator(fraction: number): Float64Array {
  const taps = Float64Array.from({ length: TAPS }, (_, i) => {
    const t = i - (TRUE_PEAK_DELAY - 1) - fraction;
    return (
      (Math.sin(Math.PI * t) / t) *
      besselI0(KAISER_BETA * Math.sqrt(1 - (t / TRUE_PEAK_DELAY) ** 2))
    );
  });
  const sum = taps.reduce((total, tap) => total + tap);
  return taps.map((tap) => tap / sum);
}

/** Finds the peaks between one channel's samples, by oversampling to about 192 kHz (BS.1770). */
export class TruePeakDetector {
  /** The last `TAPS - 1` samples, then the chunk that is being searched. */
  private readonly window = new Float32Array(TAPS - 1 + CHUNK_FRAMES);
  private readonly midpoint = interpolator(0.5);
  /** The phases before the midpoint. Read backwards, each gives its mirror image after it. */
  private readonly phases: Float64Array[];

  constructor(sampleRate: number) {
    const factor = 2 ** clamp(Math.round(Math.log2(OVERSAMPLED_RATE / sampleRate)), 1, 4);
    this.phases = Array.from({ length: factor / 2 - 1 }, (_, i) => interpolator((i + 1) / factor));
  }

  /**
   * Returns the block's highest true peak as a gain, or `floor` if none is higher. Stretches far
   * under `floor` are skipped, so a high one is much faster.
   *
   * `peaks[i]` is raised to the peak from frame `i - TRUE_PEAK_DELAY` to the next, both included,
   * wherever that is over `floor`. So channels can share one array.
   */
  process(samples: Float32Array, floor = 0, peaks?: Float32Array): number {
    const { window } = this;
    let highest = floor;
    for (let start = 0; start < samples.length; start += CHUNK_FRAMES) {
      const count = Math.min(CHUNK_FRAMES, samples.length - start);
      window.set(
        count === samples.length ? samples : samples.subarray(start, start + count),
        TAPS - 1,
      );
      highest = Math.max(highest, this.search(count, peaks ? floor : highest, peaks, start));
      window.copyWithin(0, count, count + TAPS - 1);
    }
    return highest;
  }

  reset(): void {
    this.window.fill(0, 0, TAPS - 1);
  }

  private search(
    count: number,
    floor: number,
    peaks: Float32Array | undefined,
    start: number,
  ): number {
    const { window, midpoint, phases } = this;
    let highest = floor;
    let after = Math.abs(window[TRUE_PEAK_DELAY - 1]);
    for (let i = 0; i < count; i++) {
      const before = after;
      after = Math.abs(window[i + TRUE_PEAK_DELAY]);
      // Taking the larger first would add a branch that the processor can't predict.
      if (!(before > SAMPLE_MARGIN * floor || after > SAMPLE_MARGIN * floor)) continue;

      const last = i + TAPS - 1;
      let middle = 0;
      for (let tap = 0; tap < TRUE_PEAK_DELAY; tap++) {
        middle += midpoint[tap] * (window[i + tap] + window[last - tap]);
      }
      let peak = before > after ? before : after;
      if (Math.abs(middle) > peak) peak = Math.abs(middle);
      if (!(peak > MIDPOINT_MARGIN * floor)) continue;

      for (let phase = 0; phase < phases.length; phase++) {
        const taps = phases[phase];
        let early = 0;
        let late = 0;
        for (let tap = 0; tap < TAPS; tap++) {
          early += taps[tap] * window[i + tap];
          late += taps[tap] * window[last - tap];
        }
        peak = Math.max(peak, Math.abs(early), Math.abs(late));
      }
      if (peak > highest) highest = peak;
      if (!peaks) floor = highest;
      else if (peak > floor && peak > peaks[start + i]) peaks[start + i] = peak;
    }
    return highest;
  }
}
