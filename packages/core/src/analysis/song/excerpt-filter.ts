import FFT from 'fft.js';
import { EnvelopeRecorder, type PeakEnvelope } from '../../dsp';
import { EXCERPT_STEPS, type Excerpt } from './excerpts';
import type { Spectrogram } from './spectrogram';
import type { Gains } from './step-powers';
import { STEPS_PER_HOP } from './timing';

/** −200 dB, so that a notch has a logarithm. */
const LEAST_POWER = 1e-20;

/** A complex gain at each line, laid out as an excerpt's lines are. */
export type Response = Float64Array;

/** Left + i × right, with the lines in reverse, so that a forward FFT gives interleaved stereo. */
function writeStereoSpectrum(
  lines: Float32Array,
  response: Response,
  spectrum: Float64Array,
): void {
  const size = spectrum.length >> 1;
  spectrum[size] = spectrum[size + 1] = 0;
  for (let line = 0, at = 0; at < lines.length; line++, at += 4) {
    const midRe = lines[at] * response[at] - lines[at + 1] * response[at + 1];
    const midIm = lines[at] * response[at + 1] + lines[at + 1] * response[at];
    const sideRe = lines[at + 2] * response[at + 2] - lines[at + 3] * response[at + 3];
    const sideIm = lines[at + 2] * response[at + 3] + lines[at + 3] * response[at + 2];
    const mirror = 2 * ((size - line) & (size - 1));
    spectrum[mirror] = midRe + sideRe - (midIm - sideIm);
    spectrum[mirror + 1] = midIm + sideIm + (midRe - sideRe);
    spectrum[2 * line] = midRe + sideRe + (midIm - sideIm);
    spectrum[2 * line + 1] = midRe - sideRe - (midIm + sideIm);
  }
}

/**
 * Plays excerpts through a curve, as loops. A product of spectra costs the same for any number of
 * filters, where the engine would take a second for a few harmonic bands.
 */
export class ExcerptFilter {
  private readonly size: number;
  private readonly lineHz: number;
  private readonly fft: FFT;
  private readonly spectrum: Float64Array;
  private readonly samples: Float64Array;

  constructor(private readonly spectrogram: Spectrogram) {
    this.size = spectrogram.excerpts[0].lines.length >> 1;
    this.lineHz = STEPS_PER_HOP / EXCERPT_STEPS / spectrogram.hopSec;
    this.fft = new FFT(this.size);
    this.spectrum = new Float64Array(2 * this.size);
    this.samples = new Float64Array(2 * this.size);
  }

  /** The bands are minimum phase, so their phase follows from their gains. Bass mono's does not. */
  responseOf(gains: Gains, crossoverHz: number | null): Response {
    const response = new Float64Array(2 * this.size);
    [gains.mid, gains.side].forEach((powers, channel) => {
      const logs = this.minimumPhaseLogs(powers);
      for (let line = 0; line < this.size / 2; line++) {
        const x = crossoverHz && channel === 0 ? (line * this.lineHz) / crossoverHz : 0;
        const phase = logs[2 * line + 1] - (x && 2 * Math.atan2(Math.SQRT2 * x, 1 - x * x));
        const gain = Math.exp(logs[2 * line]);
        response[4 * line + 2 * channel] = gain * Math.cos(phase);
        response[4 * line + 2 * channel + 1] = gain * Math.sin(phase);
      }
    });
    return response;
  }

  play({ lines }: Excerpt, response: Response): PeakEnvelope {
    const { size, spectrum, samples } = this;
    writeStereoSpectrum(lines, response, spectrum);
    this.fft.transform(samples, spectrum);
    const recorder = new EnvelopeRecorder(size * this.lineHz);
    recorder.pushInterleaved(samples);
    return recorder.result();
  }

  /** The natural logarithm of the complex gain at each line, by folding the cepstrum. */
  private minimumPhaseLogs(powers: Float64Array): Float64Array {
    const { size, lineHz, spectrum, samples: cepstrum } = this;
    const { freqsHz } = this.spectrogram;
    spectrum.fill(0);
    for (let line = 0, point = 0, log = 0; line <= size / 2; line++) {
      const first = point;
      let total = 0;
      while (point < freqsHz.length && freqsHz[point] < (line + 0.5) * lineHz)
        total += powers[point++];
      if (point > first) log = Math.log(total / (point - first) + LEAST_POWER) / 2;
      spectrum[2 * line] = spectrum[2 * ((size - line) % size)] = log / size;
    }
    this.fft.transform(cepstrum, spectrum);
    for (let i = 2; i < size; i++) cepstrum[i] *= 2;
    this.fft.transform(spectrum, cepstrum.fill(0, size + 2));
    return spectrum;
  }
}
