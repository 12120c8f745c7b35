import { roundTo } from '../../math';
import {
  SPECTRUM_BINS,
  SPECTRUM_BINS_PER_OCTAVE,
  spectrumBinAt,
  spectrumBinHz,
} from '../spectrum/grid';
import { parabolicPeak } from '../spectrum/parabolic-peak';
import { dot, percentile90, sum } from '../key/vectors';
import type { Spectrogram, SpectrogramFrame } from './spectrogram';

export interface Resonance {
  freqHz: number;
  /** The gain of the bell that would make such a ring. */
  heightDb: number;
}

const MAX_COUNT = 5;
const LEAST_HEIGHT_DB = 4;
/** Lower down, every bass note stands out. */
const RANGE_HZ = { min: 140, max: 12_000 };
/** Two rings are at least a semitone and a half apart. */
const SPACING_BINS = SPECTRUM_BINS_PER_OCTAVE / 8;
/** Frames this far under the loud ones are pauses and fades. */
const QUIET_POWER = 1e-3;
/** A level this far under the highest is a codec's cut-off or an empty band. */
const DEPTH_DB = 80;

const RING = { gainDb: 12, q: 10 };
const REACH_BINS = SPECTRUM_BINS_PER_OCTAVE / 2;

/** The matched filter for `RING`. On a spectrum in dB it gives the height of the best such bell. */
const RING_FILTER = (() => {
  const a = 10 ** (RING.gainDb / 40);
  const bell = Array.from({ length: 2 * REACH_BINS + 1 }, (_, i) => {
    const ratio = 2 ** ((i - REACH_BINS) / SPECTRUM_BINS_PER_OCTAVE);
    const detuning = (RING.q * (ratio - 1 / ratio)) ** 2;
    return 10 * Math.log10((detuning + a * a) / (detuning + 1 / (a * a)));
  });
  const shape = bell.map((db) => db - sum(bell) / bell.length);
  return shape.map((db) => (RING.gainDb * db) / dot(shape, shape));
})();

function powerOf({ mid, side }: SpectrogramFrame): number {
  let power = 0;
  for (let point = 0; point < mid.length; point++) power += mid[point] + side[point];
  return power;
}

/** The mean over time, in dB, on the graph's grid. That favours what is always there over notes. */
function meanLevelsDb({ freqsHz, widthsHz, frames }: Spectrogram): number[] {
  const powers = frames.map(powerOf);
  const quiet = QUIET_POWER * percentile90(powers);
  const sounding = frames.filter((_, i) => powers[i] > quiet);
  const logSums = new Float64Array(freqsHz.length);
  for (const { mid, side } of sounding) {
    for (let point = 0; point < mid.length; point++) {
      logSums[point] += Math.log(mid[point] + side[point] + 1e-30);
    }
  }
  const bins = Array.from({ length: SPECTRUM_BINS }, (): number[] => []);
  freqsHz.forEach((freqHz, point) => {
    const density = Math.exp(logSums[point] / sounding.length) / widthsHz[point];
    bins[Math.round(spectrumBinAt(freqHz))]?.push(10 * Math.log10(density));
  });
  return bins.map((levels) => sum(levels) / levels.length);
}

/** Narrow regions that stand above their surroundings all through a song, worst first. */
export function findResonances(spectrogram: Spectrogram): Resonance[] {
  const levels = meanLevelsDb(spectrogram);
  const floorDb = Math.max(...levels.filter(Number.isFinite)) - DEPTH_DB;
  const heights = levels.map((_, bin) => {
    const around = levels.slice(Math.max(0, bin - REACH_BINS), bin + REACH_BINS + 1);
    const isWhole = around.length === RING_FILTER.length && around.every((db) => db > floorDb);
    return isWhole ? dot(around, RING_FILTER) : NaN;
  });

  const found: Resonance[] = [];
  for (let bin = Math.ceil(spectrumBinAt(RANGE_HZ.min)); bin < spectrumBinAt(RANGE_HZ.max); bin++) {
    const rivals = heights.slice(bin - SPACING_BINS, bin + SPACING_BINS + 1);
    if (!(heights[bin] >= Math.max(LEAST_HEIGHT_DB, ...rivals))) continue;
    const { at, db } = parabolicPeak(heights, bin);
    found.push({ freqHz: roundTo(spectrumBinHz(at), 1), heightDb: roundTo(db, 1) });
  }
  return found.sort((a, b) => b.heightDb - a.heightDb).slice(0, MAX_COUNT);
}
