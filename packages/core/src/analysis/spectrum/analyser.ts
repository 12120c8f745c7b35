import { clamp } from '../../math';
import { SPECTRUM_BINS, spectrumBinAt, toSpectrumDb } from './grid';
import { Decimator } from './decimator';
import { SpectrumTier } from './tier';

export interface SpectrumAnalyser {
  /** Takes the next samples, in blocks of any length. */
  push(left: Float32Array, right: Float32Array): void;
  /** One side of a `SpectrumFrame`, moved on by the time pushed since the last read. */
  read(): number[];
}

/** The window of the highest tier. Each lower tier runs at half the rate, so its window doubles. */
const SHORTEST_WINDOW_SEC = 0.085;
/** Where each tier hands over to the next, highest first. Semitones stay apart above 60 Hz. */
const HANDOVERS_HZ = [2000, 450, 130];
/** A half-rate signal is free of aliases up to this part of its rate. */
const CLEAN_PART = 0.12;
const BLEND_BINS = 36;
const RISE_SEC = 0.025;
const FALL_SEC = 0.1;

const perBin = (value: (bin: number) => number): Float64Array =>
  Float64Array.from({ length: SPECTRUM_BINS }, (_, bin) => value(bin));

/** Each tier's share of each bin. The shares of a bin add up to 1. */
function tierShares(sampleRate: number): Float64Array[] {
  const partAbove = HANDOVERS_HZ.map((handoverHz, tier) => {
    const centre = spectrumBinAt(Math.min(handoverHz, (CLEAN_PART * sampleRate) / 2 ** (tier + 1)));
    return perBin((bin) => clamp((bin - centre) / BLEND_BINS + 0.5, 0, 1));
  });
  return [...partAbove, perBin(() => 1)].map((above, tier) =>
    above.map((part, bin) => part - (tier > 0 ? partAbove[tier - 1][bin] : 0)),
  );
}

/** A multi-resolution analyser: long windows tell bass notes apart, and short ones follow highs. */
export function createSpectrumAnalyser(sampleRate: number): SpectrumAnalyser {
  const size = 2 ** Math.round(Math.log2(sampleRate * SHORTEST_WINDOW_SEC));
  const tiers = tierShares(sampleRate).map(
    (shares, tier) => new SpectrumTier(sampleRate / 2 ** tier, size, shares),
  );
  const decimators = HANDOVERS_HZ.map(() => [new Decimator(), new Decimator()]);
  const power = new Float64Array(SPECTRUM_BINS);
  const smoothed = new Float64Array(SPECTRUM_BINS);
  let pushedSec = 0;

  return {
    push(left, right) {
      pushedSec += left.length / sampleRate;
      tiers[0].push(left, right);
      decimators.forEach(([leftDecimator, rightDecimator], above) => {
        left = leftDecimator.process(left);
        right = rightDecimator.process(right);
        tiers[above + 1].push(left, right);
      });
    },

    read() {
      power.fill(0);
      for (const tier of tiers) tier.addPowerTo(power);
      const rise = 1 - Math.exp(-pushedSec / RISE_SEC);
      const fall = 1 - Math.exp(-pushedSec / FALL_SEC);
      pushedSec = 0;
      return Array.from(power, (now, bin) => {
        smoothed[bin] += (now - smoothed[bin]) * (now > smoothed[bin] ? rise : fall);
        return toSpectrumDb(smoothed[bin], bin);
      });
    },
  };
}
