import FFT from 'fft.js';
import { CONCERT_A4_HZ, hzToMidi, midiToHz } from '../../music';
import { createPitchBinner } from './pitch-spectrum';

/** About a third of a second at the analysis rate: long enough to part the notes of a bass line. */
export const FRAME_LENGTH = 2048;
/** D2 to D♯7. Below are kick drums and mains hum, above are cymbals and stray overtones. */
export const NOTE_RANGE = { min: 38, max: 99 };

/** The noise floor is the geometric mean of this many bins on each side. */
const FLOOR_BINS = 16;
/** Only what rises above this multiple of the floor counts, which drums and hiss seldom do. */
const FLOOR_MARGIN = 2.5;
const TINY_POWER = 1e-20;

/** The spectral peaks of one frame. */
export interface Partials {
  /** Note numbers with their fractions, at A4 = 440 Hz. */
  pitches: Float32Array;
  amplitudes: Float32Array;
  /** The whole spectrum, in thirds of a semitone. */
  pitchSpectrum: Float32Array;
}

const WINDOW = new Float64Array(FRAME_LENGTH).map(
  (_, i) => Math.sin((Math.PI * i) / FRAME_LENGTH) ** 2,
);

/** The finder adds its channels by power, so that opposite phases don't cancel. */
export function createPartialFinder(sampleRate: number): (channels: Float32Array[]) => Partials {
  const binHz = sampleRate / FRAME_LENGTH;
  const firstBin = Math.floor(midiToHz(NOTE_RANGE.min - 1, CONCERT_A4_HZ) / binHz);
  const lastBin = Math.ceil(midiToHz(NOTE_RANGE.max + 1, CONCERT_A4_HZ) / binHz);
  const binCount = lastBin + FLOOR_BINS + 1;

  const fft = new FFT(FRAME_LENGTH);
  const windowed = new Float64Array(FRAME_LENGTH);
  const spectrum = new Float64Array(2 * FRAME_LENGTH);
  const power = new Float64Array(binCount);
  const magnitudes = new Float64Array(binCount);
  const toPitchSpectrum = createPitchBinner(binHz);
  const logs = new Float64Array(binCount);
  const logSums = new Float64Array(binCount + 1);
  const pitches = new Float32Array(binCount);
  const amplitudes = new Float32Array(binCount);

  function measure(channels: Float32Array[]): void {
    power.fill(TINY_POWER);
    for (const samples of channels) {
      for (let i = 0; i < FRAME_LENGTH; i++) windowed[i] = samples[i] * WINDOW[i];
      fft.realTransform(spectrum, windowed);
      for (let bin = 0; bin < binCount; bin++) {
        power[bin] += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
      }
    }
    for (let bin = 0; bin < binCount; bin++) {
      magnitudes[bin] = Math.sqrt(power[bin]);
      logs[bin] = Math.log(magnitudes[bin]);
      logSums[bin + 1] = logSums[bin] + logs[bin];
    }
  }

  return (channels) => {
    measure(channels);
    let count = 0;
    for (let bin = firstBin; bin <= lastBin; bin++) {
      const rise = logs[bin] - logs[bin - 1];
      const fall = logs[bin] - logs[bin + 1];
      if (rise <= 0 || fall < 0) continue;
      const logFloor =
        (logSums[bin + FLOOR_BINS + 1] - logSums[bin - FLOOR_BINS]) / (2 * FLOOR_BINS + 1);
      const amplitude = magnitudes[bin] - FLOOR_MARGIN * Math.exp(logFloor);
      if (amplitude <= 0) continue;
      const vertex = bin + (rise - fall) / (2 * (rise + fall));
      pitches[count] = hzToMidi(vertex * binHz, CONCERT_A4_HZ);
      amplitudes[count++] = amplitude;
    }
    return {
      pitches: pitches.slice(0, count),
      amplitudes: amplitudes.slice(0, count),
      pitchSpectrum: toPitchSpectrum(magnitudes),
    };
  };
}
