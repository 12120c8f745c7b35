import { clampTo } from '../../math';
import { fromSpectrumDb, SPECTRUM_BINS, spectrumBinHz, toSpectrumDb } from '../spectrum/grid';
import { sumFrames, type Spectrogram } from './spectrogram';

/** The spectrum analyser's narrowest and widest bandwidths. Keeping to them gives noise its level. */
const BANDWIDTH_HZ = { min: 3, max: 24 };

/** The song's mean power on the graph's grid, on the same scale as a `SpectrumFrame`. */
export function averageSpectrum({ freqsHz, frames }: Spectrogram): number[] {
  const { mid, side } = sumFrames(frames, freqsHz.length);
  let first = 0;
  return Array.from({ length: SPECTRUM_BINS }, (_, bin) => {
    const centreHz = spectrumBinHz(bin);
    const reachHz = Math.max(BANDWIDTH_HZ.min, spectrumBinHz(bin + 1) - centreHz);
    while (freqsHz[first] < centreHz - reachHz) first++;
    let power = 0;
    for (let point = first; freqsHz[point] < centreHz + reachHz; point++) {
      power += (mid[point] + side[point]) * (1 - Math.abs(freqsHz[point] - centreHz) / reachHz);
    }
    // A full-scale sine has a mean square of one half, and reads 0 dB.
    const meanPower = (2 * power) / frames.length;
    return toSpectrumDb(meanPower * Math.min(1, BANDWIDTH_HZ.max / reachHz), bin);
  });
}

/** Undoes that scale: each bin's own part of the song's power, where a full-scale sine has 1. */
export const binPowers = (spectrum: number[]): number[] =>
  spectrum.map((db, bin) => {
    const widthHz = spectrumBinHz(bin + 1) - spectrumBinHz(bin);
    return (fromSpectrumDb(db, bin) * widthHz) / clampTo(widthHz, BANDWIDTH_HZ);
  });
