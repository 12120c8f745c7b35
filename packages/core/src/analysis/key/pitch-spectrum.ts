import { CONCERT_A4_HZ, midiToHz } from '../../music';

/** Six octaves from E1, the lowest note of a bass guitar. */
export const LOWEST_NOTE = 28;
export const OCTAVES = 6;
export const BINS_PER_NOTE = 3;
/** Bins past each end, so that the spectrum can be moved to the song's tuning. */
export const SPARE_BINS = 2;
export const PITCH_BINS = 12 * OCTAVES * BINS_PER_NOTE;

/** Gives a function that averages an FFT's magnitudes into bins of a third of a semitone. */
export function createPitchBinner(binHz: number): (magnitudes: Float64Array) => Float32Array {
  const kernels = Array.from({ length: PITCH_BINS + 2 * SPARE_BINS }, (_, i) => {
    const pitch = LOWEST_NOTE + (i - SPARE_BINS - 1) / BINS_PER_NOTE;
    const centre = midiToHz(pitch, CONCERT_A4_HZ) / binHz;
    const reach = Math.hypot(1, centre * (2 ** (1 / 12 / BINS_PER_NOTE) - 1));
    const first = Math.ceil(centre - reach);
    const weights = new Float64Array(Math.floor(centre + reach) - first + 1).map(
      (_, tap) => 1 + Math.cos((Math.PI * (first + tap - centre)) / reach),
    );
    const total = weights.reduce((a, b) => a + b);
    return { first, weights: weights.map((weight) => weight / total) };
  });

  return (magnitudes) => {
    const spectrum = new Float32Array(kernels.length);
    for (let i = 0; i < kernels.length; i++) {
      const { first, weights } = kernels[i];
      let mean = 0;
      for (let tap = 0; tap < weights.length; tap++) mean += weights[tap] * magnitudes[first + tap];
      spectrum[i] = mean;
    }
    return spectrum;
  };
}
