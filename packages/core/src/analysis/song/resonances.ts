import { roundTo } from '../../math';
import { SPECTRUM_BINS, spectrumBinAt, spectrumBinHz } from '../spectrum/grid';
import { summit } from '../spectrum/summit';
import type { Spectrogram } from './spectrogram';

export interface Resonance {
  freqHz: number;
  /** How far it stands above its surroundings. */
  heightDb: number;
}

export function findResonances({ freqsHz, widthsHz, frames }: Spectrogram): Resonance[] {
  const totals = new Float64Array(SPECTRUM_BINS);
  const counts = new Float64Array(SPECTRUM_BINS);
  const bins = Array.from(freqsHz, (freqHz) => Math.round(spectrumBinAt(freqHz)));
  for (const { mid, side } of frames) {
    bins.forEach((bin, point) => {
      totals[bin] += 10 * Math.log10((mid[point] + side[point]) / widthsHz[point] + 1e-16);
      counts[bin]++;
    });
  }
  const levels = totals.map((total, bin) => total / counts[bin]);
  const mean = (from: number, to: number) =>
    levels.subarray(from, to + 1).reduce((a, b) => a + b, 0) / (to - from + 1);
  const heights = levels.map(
    (_, bin) => mean(bin - 3, bin + 3) - (mean(bin - 24, bin - 9) + mean(bin + 9, bin + 24)) / 2,
  );
  const found: Resonance[] = [];
  for (let bin = Math.ceil(spectrumBinAt(120)); bin < spectrumBinAt(10_000); bin++) {
    if (!(heights[bin] >= 3) || heights.subarray(bin - 9, bin + 10).some((h) => h > heights[bin]))
      continue;
    const { at, db } = summit(heights, bin);
    found.push({ freqHz: roundTo(spectrumBinHz(at), 1), heightDb: roundTo(db, 1) });
  }
  return found.sort((a, b) => b.heightDb - a.heightDb).slice(0, 5);
}
