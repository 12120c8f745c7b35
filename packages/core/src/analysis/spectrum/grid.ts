import { LIMITS } from '../../state/limits';

// The graph draws bins straight onto its own axis, so both start at the same frequency.
const { min: LOWEST_HZ, max: HIGHEST_HZ } = LIMITS.freqHz;

export const SPECTRUM_BINS_PER_OCTAVE = 72;

/** The frequency of a bin of the spectrum's log grid. The bin may be fractional. */
export const spectrumBinHz = (bin: number): number =>
  LOWEST_HZ * 2 ** (bin / SPECTRUM_BINS_PER_OCTAVE);

/** The fractional bin of a frequency: the inverse of `spectrumBinHz`. */
export const spectrumBinAt = (freqHz: number): number =>
  Math.log2(freqHz / LOWEST_HZ) * SPECTRUM_BINS_PER_OCTAVE;

/** The first bin is at 20 Hz, and the last is the first at or past 20 kHz. */
export const SPECTRUM_BINS = Math.ceil(spectrumBinAt(HIGHEST_HZ)) + 1;

export const SPECTRUM_FLOOR_DB = -120;

const TILT_DB_PER_OCTAVE = 4.5;
const UNTILTED_BIN = spectrumBinAt(1000);

const tiltDb = (bin: number): number =>
  (TILT_DB_PER_OCTAVE * (bin - UNTILTED_BIN)) / SPECTRUM_BINS_PER_OCTAVE;

/** The level that is drawn for a power at a bin, to a tenth of a decibel. */
export function toSpectrumDb(power: number, bin: number): number {
  return Math.round(10 * Math.max(10 * Math.log10(power) + tiltDb(bin), SPECTRUM_FLOOR_DB)) / 10;
}

export const fromSpectrumDb = (db: number, bin: number): number => 10 ** ((db - tiltDb(bin)) / 10);

/** A typed array crosses between threads many times faster. JSON gives a plain one. */
type SpectrumLevels = Float64Array | number[];

/**
 * The sound before and after the equalizer, one level in dB for each bin. Levels are smoothed in
 * time and tilted by 4.5 dB an octave about 1 kHz, where a full-scale sine reads 0.
 */
export interface SpectrumFrame {
  before: SpectrumLevels;
  after: SpectrumLevels;
  /** The plugin's sidechain input, while one is connected. */
  sidechain?: SpectrumLevels;
}
