import type { Partials } from '../key/partials';
import { BINS_PER_NOTE, LOWEST_NOTE, OCTAVES, PITCH_BINS, SPARE_BINS } from '../key/pitch-spectrum';
import { estimateTuning } from '../key/tuning';

const NOTE_COUNT = 12 * OCTAVES;
/**
 * For each pitch class: its bass and treble chroma, and in each octave the note's strength, its
 * level, and its three whitened bins.
 */
export const FEATURE_COUNT = 2 + 5 * OCTAVES;

/** Whitening compares a bin with those within three semitones. */
const REACH = 3 * BINS_PER_NOTE;
const HAMMING = new Float64Array(2 * REACH + 1).map(
  (_, i) => (0.54 - 0.46 * Math.cos((Math.PI * i) / REACH)) / (1.08 * REACH + 0.08),
);
/** Whitening does not raise what lies this far under the frame's peak, such as leakage. */
const WHITENING_FLOOR = 0.002;

const HARMONIC_DECAY = 0.7;
const SOLVER_SWEEPS = 4;

/** The entries of a vector that matter, and where they are. */
function sparse(values: number[]) {
  const places = values.flatMap((value, i) => (value > 0.02 ? [i] : []));
  return { places: Int32Array.from(places), values: Float64Array.from(places, (i) => values[i]) };
}

const hann = (x: number): number => (Math.abs(x) < 1 ? Math.cos((Math.PI * x) / 2) ** 2 : 0);
const eachNote = <T>(valueOf: (note: number) => T): T[] =>
  Array.from({ length: NOTE_COUNT }, (_, note) => valueOf(note));
const BASS_WEIGHTS = eachNote((note) => hann((LOWEST_NOTE + note - 39.7) / 19.2));
const TREBLE_WEIGHTS = eachNote((note) => hann((LOWEST_NOTE + note - 62.5) / 42));

/** The spectrum of a typical note. */
function harmonicSeries(note: number): number[] {
  const bins = new Array<number>(PITCH_BINS).fill(0);
  for (let harmonic = 1; harmonic <= 12; harmonic++) {
    const centre = BINS_PER_NOTE * (note + 12 * Math.log2(harmonic)) + 1;
    for (let bin = Math.round(centre) - 1; bin < Math.min(centre + 1.5, PITCH_BINS); bin++) {
      bins[bin] += HARMONIC_DECAY ** (harmonic - 1) * hann((bin - centre) / 1.5);
    }
  }
  return bins;
}

/** `padded` has `REACH` more values at each end, which are set to the nearest real one. */
function smooth(padded: Float64Array, output: Float64Array): void {
  padded.fill(padded[REACH], 0, REACH).fill(padded[REACH + PITCH_BINS - 1], REACH + PITCH_BINS);
  for (let bin = 0; bin < PITCH_BINS; bin++) {
    let mean = HAMMING[REACH] * padded[bin + REACH];
    for (let i = 0; i < REACH; i++) {
      mean += HAMMING[i] * (padded[bin + i] + padded[bin + 2 * REACH - i]);
    }
    output[bin] = mean;
  }
}

/**
 * The chord network's input, by frame, pitch class and feature. Each spectrum is tuned, whitened
 * and explained as a non-negative sum of notes with their harmonics, after Mauch and Dixon (2010).
 */
export function chordFeatures(frames: readonly Partials[]): Float32Array {
  const dense = eachNote(harmonicSeries);
  const series = dense.map(sparse);
  const overlaps = series.map(({ places, values }) =>
    sparse(dense.map((other) => values.reduce((sum, x, i) => sum + x * other[places[i]], 0))),
  );
  const norms = series.map(({ values }) => values.reduce((sum, x) => sum + x * x, 0));
  const padded = new Float64Array(PITCH_BINS + 2 * REACH);
  const [tuned, mean, variance, white] = [0, 0, 0, 0].map(() => new Float64Array(PITCH_BINS));
  const [strengths, residuals] = [0, 0].map(() => new Float64Array(NOTE_COUNT));
  const shift = SPARE_BINS + BINS_PER_NOTE * estimateTuning(frames).offsetSemitones;
  const [whole, fraction] = [Math.floor(shift), shift % 1];

  /** Returns the spectrum's peak. */
  function tuneAndWhiten(spectrum: Float32Array): number {
    let peak = 1e-9;
    for (let bin = 0; bin < PITCH_BINS; bin++) {
      tuned[bin] = (1 - fraction) * spectrum[bin + whole] + fraction * spectrum[bin + whole + 1];
      if (tuned[bin] > peak) peak = tuned[bin];
    }
    padded.set(tuned, REACH);
    smooth(padded, mean);
    for (let bin = 0; bin < PITCH_BINS; bin++) {
      white[bin] = tuned[bin] - mean[bin];
      padded[REACH + bin] = white[bin] * white[bin];
    }
    smooth(padded, variance);
    for (let bin = 0; bin < PITCH_BINS; bin++) {
      white[bin] = Math.max(0, white[bin]) / (Math.sqrt(variance[bin]) + WHITENING_FLOOR * peak);
    }
    return peak;
  }

  /** Non-negative least squares, by coordinate descent. */
  function findStrengths(): void {
    strengths.fill(0);
    for (let note = 0; note < NOTE_COUNT; note++) {
      const { places, values } = series[note];
      let match = 0;
      for (let i = 0; i < places.length; i++) match += values[i] * white[places[i]];
      residuals[note] = match;
    }
    for (let sweep = 0; sweep < SOLVER_SWEEPS; sweep++) {
      for (let note = 0; note < NOTE_COUNT; note++) {
        const step = Math.max(-strengths[note], residuals[note] / norms[note]);
        if (step === 0) continue;
        strengths[note] += step;
        const { places, values } = overlaps[note];
        for (let i = 0; i < places.length; i++) residuals[places[i]] -= step * values[i];
      }
    }
  }

  const features = new Float32Array(frames.length * 12 * FEATURE_COUNT);
  frames.forEach(({ pitchSpectrum }, frame) => {
    const peak = tuneAndWhiten(pitchSpectrum);
    findStrengths();
    for (let note = 0; note < NOTE_COUNT; note++) {
      const row = (12 * frame + ((LOWEST_NOTE + note) % 12)) * FEATURE_COUNT;
      const at = row + 2 + 5 * Math.floor(note / 12);
      const bin = BINS_PER_NOTE * note + 1;
      features[row] += BASS_WEIGHTS[note] * strengths[note];
      features[row + 1] += TREBLE_WEIGHTS[note] * strengths[note];
      features[at] = strengths[note];
      features[at + 1] = 3 * Math.sqrt(tuned[bin] / peak);
      features[at + 2] = white[bin];
      features[at + 3] = white[bin - 1];
      features[at + 4] = white[bin + 1];
    }
  });
  return features;
}
