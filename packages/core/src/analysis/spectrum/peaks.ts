import { SPECTRUM_BINS_PER_OCTAVE, SPECTRUM_FLOOR_DB, spectrumBinHz } from './grid';
import { parabolicPeak } from './parabolic-peak';

export interface SpectrumPeak {
  freqHz: number;
  db: number;
}

const SEMITONE_BINS = SPECTRUM_BINS_PER_OCTAVE / 12;
const MIN_SPACING_BINS = 1.5 * SEMITONE_BINS;
const MIN_PROMINENCE_DB = 6;
const CLEAR_BEND_DB = 2;
/** A peak this far under the strongest one in the whole spectrum is masked, and not worth a name. */
const MAX_DEPTH_DB = 50;

/** Whether the level drops far enough, walking away from a bin, before anything higher comes. */
function isProminent(spectrum: ArrayLike<number>, bin: number, step: 1 | -1): boolean {
  const reach = SPECTRUM_BINS_PER_OCTAVE / 2;
  for (let at = bin + step; Math.abs(at - bin) <= reach; at += step) {
    if (at < 0 || at >= spectrum.length) return true;
    if (spectrum[at] > spectrum[bin]) return false;
    if (spectrum[bin] - spectrum[at] >= MIN_PROMINENCE_DB) return true;
  }
  return false;
}

/**
 * In the bass a peak spans many bins, and rounding flattens its top. The parabola then goes through
 * bins that are far enough apart to differ clearly.
 */
function refinePeak(spectrum: ArrayLike<number>, bin: number): { bin: number; db: number } {
  const around = (step: number) => [spectrum[bin - step], spectrum[bin], spectrum[bin + step]];
  const bendDb = (step: number) => 2 * spectrum[bin] - spectrum[bin - step] - spectrum[bin + step];
  const widest = Math.min(bin, spectrum.length - 1 - bin, 2 * SEMITONE_BINS);
  let step = 1;
  while (step < widest && bendDb(step) < CLEAR_BEND_DB) step++;
  const { at, db } = parabolicPeak(around(step), 1);
  return { bin: bin + (at - 1) * step, db };
}

/** The highest peaks in a range that stand clear of their surroundings, strongest first. */
export function strongestPeaks(
  spectrum: ArrayLike<number>,
  lowHz: number,
  highHz: number,
  count: number,
): SpectrumPeak[] {
  const quietestDb = Math.max(SPECTRUM_FLOOR_DB, Math.max(...Array.from(spectrum)) - MAX_DEPTH_DB);
  const candidates = [];
  for (let bin = 1; bin < spectrum.length - 1; bin++) {
    const rises = spectrum[bin] > quietestDb && spectrum[bin] > spectrum[bin - 1];
    if (!rises || !isProminent(spectrum, bin, 1) || !isProminent(spectrum, bin, -1)) continue;
    const top = refinePeak(spectrum, bin);
    const freqHz = spectrumBinHz(top.bin);
    if (freqHz >= lowHz && freqHz <= highHz) candidates.push({ ...top, freqHz });
  }

  const chosen: typeof candidates = [];
  for (const peak of candidates.sort((a, b) => b.db - a.db)) {
    if (chosen.every(({ bin }) => Math.abs(bin - peak.bin) >= MIN_SPACING_BINS)) chosen.push(peak);
  }
  return chosen.slice(0, count).map(({ freqHz, db }) => ({ freqHz, db }));
}
