import { bandCurveDb } from '../../dsp/response/curve';
import { createCurveGrid, type CurveGrid } from '../../dsp/response/grid';
import { roundTo, type Range } from '../../math';
import { defaultBand, defaultSlot, FLAT_Q, type Band } from '../../state';
import type { SongSummary } from '../song';
import { SPECTRUM_BINS, spectrumBinHz } from '../spectrum/grid';
import { BALANCE_FREQS_HZ, balanceErrors, MAX_BOOST_DB } from './balance';
import { leastSquares } from './least-squares';

export const MAX_MATCH_BANDS = 6;

type MatchType = 'bell' | 'lowShelf' | 'highShelf';
type MatchBand = Pick<Band, 'freqHz' | 'gainDb' | 'q'> & { type: MatchType };
type Sound = Pick<SongSummary, 'spectrum'>;

/** The bands don't cramp, so their curves are alike at every rate. */
const RATE = 48_000;
/** No band is added once every error is under this. */
const CLOSE_ENOUGH_DB = 0.25;
/** Nor one that leaves more than this share of the squared error. */
const WORTHWHILE = 0.95;
/** Each decibel of gain counts as this much error, so that no two bands work against each other. */
const GAIN_WEIGHT = 0.025;
/** How many of the likeliest new bands are tried together with those already there. */
const FINALISTS = 3;

// The fit moves three values a band: frequency and Q in steps of a quarter octave, and gain in dB.
const toSteps = (value: number) => 4 * Math.log2(value);
const fromSteps = (steps: number) => 2 ** (steps / 4);
const stepRange = (min: number, max: number): Range => ({ min: toSteps(min), max: toSteps(max) });

/** A bell is about an octave wide or more, and a shelf has no bump, so neither can pick out a note. */
const rangesOf = (type: MatchType): Range[] => [
  stepRange(35, 14_000),
  { min: -24, max: MAX_BOOST_DB },
  type === 'bell' ? stepRange(0.3, 1.6) : stepRange(0.4, FLAT_Q),
];

const CANDIDATES = (
  [
    ['bell', [63, 125, 250, 500, 1000, 2000, 4000, 8000]],
    ['lowShelf', [90, 350]],
    ['highShelf', [1400, 5600, 11_000]],
  ] as const
).flatMap(([type, freqsHz]) =>
  freqsHz.map((freqHz) => ({
    type,
    values: [toSteps(freqHz), 0, toSteps(type === 'bell' ? 1 : FLAT_Q)],
  })),
);

const bandsOf = (types: MatchType[], values: number[]): MatchBand[] =>
  types.map((type, i) => ({
    type,
    freqHz: fromSteps(values[3 * i]),
    gainDb: values[3 * i + 1],
    q: fromSteps(values[3 * i + 2]),
  }));

/** Returns a function that sums bands' curves. It keeps each, since a probe moves only one band. */
function curveSummer(grid: CurveGrid) {
  const { scale } = defaultSlot(0);
  const curves = new Map<string, Float64Array>();
  return (bands: MatchBand[]): number[] => {
    const totalDb = new Array<number>(grid.freqsHz.length).fill(0);
    for (const band of bands) {
      const key = Object.values(band).join();
      const curve = curves.get(key) ?? bandCurveDb({ ...defaultBand(0), ...band }, scale, grid);
      curves.set(key, curve);
      for (let point = 0; point < curve.length; point++) totalDb[point] += curve[point];
    }
    return totalDb;
  };
}

/** Rounds the values, and lowers the gains until the summed curve is nowhere over the limit. */
function finish(bands: MatchBand[]): MatchBand[] {
  const freqsHz = Array.from({ length: SPECTRUM_BINS }, (_, bin) => spectrumBinHz(bin));
  const curveOf = curveSummer(createCurveGrid(freqsHz, RATE));
  for (let amount = 1; ; amount -= 0.01) {
    const rounded = bands.map(({ type, freqHz, gainDb, q }) => ({
      type,
      freqHz: Number(freqHz.toPrecision(3)),
      gainDb: roundTo(amount * gainDb, 1),
      q: roundTo(q, 2),
    }));
    if (Math.max(...curveOf(rounded)) < MAX_BOOST_DB - 0.05) {
      return rounded.sort((a, b) => a.freqHz - b.freqHz);
    }
  }
}

/**
 * Wide bells and shelves that give the song the reference's balance, from low to high. They are
 * added one at a time, each where it helps most, and all are fitted again after each.
 */
export function matchBands(song: Sound, reference: Sound, maxBands = MAX_MATCH_BANDS): MatchBand[] {
  const errorsOf = balanceErrors(song.spectrum, reference.spectrum);
  const curveOf = curveSummer(createCurveGrid(BALANCE_FREQS_HZ, RATE));

  const fit = (fixed: MatchBand[], types: MatchType[], start: number[], maxSteps: number) => {
    const errorsAt = (values: number[]) => {
      const bands = fixed.concat(bandsOf(types, values));
      return errorsOf(curveOf(bands)).concat(bands.map(({ gainDb }) => GAIN_WEIGHT * gainDb));
    };
    return { types, ...leastSquares(errorsAt, start, types.flatMap(rangesOf), maxSteps) };
  };
  const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

  let best = fit([], [], [], 0);
  while (best.types.length < maxBands && best.errors.some((db) => Math.abs(db) > CLOSE_ENOUGH_DB)) {
    const { types, values, cost } = best;
    const [next] = CANDIDATES.map((it) => fit(bandsOf(types, values), [it.type], it.values, 2))
      .sort(byCost)
      .slice(0, FINALISTS)
      .map((added) => fit([], types.concat(added.types), values.concat(added.values), 15))
      .sort(byCost);
    if (next.cost > WORTHWHILE * cost) break;
    best = next;
  }
  return finish(bandsOf(best.types, best.values));
}
