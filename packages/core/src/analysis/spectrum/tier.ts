import FFT from 'fft.js';
import { SPECTRUM_BINS, spectrumBinAt, spectrumBinHz } from './grid';
import { parabolicPeak } from './parabolic-peak';

/** The four-term Blackman-Harris window. Its side lobes are 92 dB down. */
const WINDOW_TERMS = [0.35875, -0.48829, 0.14128, -0.01168];
const SILENT_POWER = 1e-20;
/** A peak narrower than the grid is drawn as a parabola that falls this much in its first bin. */
const SKIRT_DB = 2;
const SKIRT_BINS = 6;

/** The Catmull-Rom curve through evenly spaced values, at a fractional index. */
function interpolate(values: Float64Array, at: number): number {
  const i = Math.floor(at);
  const t = at - i;
  const a = values[i - 1];
  const b = values[i];
  const c = values[i + 1];
  const d = values[i + 2];
  return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** One window length of the analyser: the latest samples, and their power on the log grid. */
export class SpectrumTier {
  private readonly fft: FFT;
  private readonly window: Float64Array;
  /** A ring of complex samples: left is the real part and right the imaginary, so one FFT does. */
  private readonly ring: Float64Array;
  private readonly windowed: Float64Array;
  private readonly transform: Float64Array;
  private readonly lineDb: Float64Array;
  private readonly binDb = new Float64Array(SPECTRUM_BINS);
  private readonly lineHz: number;
  /** The grid bins that this tier has a share in, and where each falls among the FFT's lines. */
  private readonly bins: { bin: number; line: number; share: number }[];
  private head = 0;

  constructor(
    sampleRate: number,
    private readonly size: number,
    shares: Float64Array,
  ) {
    this.fft = new FFT(size);
    this.window = Float64Array.from(
      { length: size },
      (_, i) =>
        WINDOW_TERMS.reduce((sum, a, k) => sum + a * Math.cos((2 * Math.PI * k * i) / size), 0) /
        (WINDOW_TERMS[0] * size),
    );
    this.ring = new Float64Array(2 * size);
    this.windowed = new Float64Array(2 * size);
    this.transform = new Float64Array(2 * size);
    this.lineHz = sampleRate / size;
    this.bins = Array.from(shares, (share, bin) => ({
      bin,
      line: spectrumBinHz(bin) / this.lineHz,
      share,
    })).filter(({ line, share }) => share > 0 && line < size / 2 - 2);
    const highestLine = this.bins[this.bins.length - 1].line;
    this.lineDb = new Float64Array(Math.min(size / 2 + 1, Math.ceil(highestLine * 1.06) + 3));
  }

  push(left: Float32Array, right: Float32Array): void {
    for (let i = 0; i < left.length; i++) {
      this.ring[2 * this.head] = Number.isFinite(left[i]) ? left[i] : 0;
      this.ring[2 * this.head + 1] = Number.isFinite(right[i]) ? right[i] : 0;
      this.head = (this.head + 1) & (this.size - 1);
    }
  }

  addPowerTo(power: Float64Array): void {
    this.measureLines();
    for (const { bin, line } of this.bins) this.binDb[bin] = interpolate(this.lineDb, line);
    this.drawNarrowPeaks();
    for (const { bin, share } of this.bins) {
      power[bin] += share * Math.exp((this.binDb[bin] * Math.LN10) / 10);
    }
  }

  /** The mean power of the two channels at each line, so that sound in the side shows too. */
  private measureLines(): void {
    const { size, ring, window, windowed, transform, lineDb } = this;
    for (let i = 0; i < size; i++) {
      const from = 2 * ((this.head + i) & (size - 1));
      windowed[2 * i] = ring[from] * window[i];
      windowed[2 * i + 1] = ring[from + 1] * window[i];
    }
    this.fft.transform(transform, windowed);
    for (let line = 0; line < lineDb.length; line++) {
      const up = 2 * line;
      const down = 2 * ((size - line) & (size - 1));
      const power =
        transform[up] ** 2 +
        transform[up + 1] ** 2 +
        transform[down] ** 2 +
        transform[down + 1] ** 2;
      lineDb[line] = 10 * Math.log10(power + SILENT_POWER);
    }
  }

  /** In the highs a tone can lie between two bins. Its skirt keeps its level and exact pitch. */
  private drawNarrowPeaks(): void {
    const { lineDb, binDb } = this;
    for (let line = Math.floor(this.bins[0].line); line < lineDb.length - 1; line++) {
      if (lineDb[line] <= lineDb[line - 1] || lineDb[line] < lineDb[line + 1]) continue;
      const top = parabolicPeak(lineDb, line);
      const centre = spectrumBinAt(top.at * this.lineHz);
      const last = Math.min(centre + SKIRT_BINS, SPECTRUM_BINS - 1);
      for (let bin = Math.max(Math.ceil(centre - SKIRT_BINS), 0); bin <= last; bin++) {
        binDb[bin] = Math.max(binDb[bin], top.db - SKIRT_DB * (bin - centre) ** 2);
      }
    }
  }
}
