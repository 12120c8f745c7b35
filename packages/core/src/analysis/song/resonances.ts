// A ring lifts everything near its frequency, all the time. A note is narrower, and comes and goes.
// So rings are looked for in the spectrum's floor: its quiet moments, with the narrow peaks removed.
import { clampTo, roundTo } from '../../math';
import { dot, percentile90, sum } from '../key/vectors';
import {
  SPECTRUM_BINS,
  SPECTRUM_BINS_PER_OCTAVE,
  spectrumBinAt,
  spectrumBinHz,
} from '../spectrum/grid';
import type { Spectrogram, Spectrum } from './spectrogram';

/** A ring, as the bell that would make it. */
export interface Resonance {
  freqHz: number;
  heightDb: number;
  q: number;
}

const MAX_COUNT = 5;
/** Lower down, a short bass note is as wide as a ring. */
const RANGE_HZ = { min: 140, max: 12_000 };
/** Frames this far under the loud ones are pauses and fades. */
const PAUSE_POWER = 1e-3;
/** The share of a bin's moments that count as its quiet ones. */
const QUIET_SHARE = 0.15;
/** A level this far under the highest is a codec's cut-off or an empty band. */
const DEPTH_DB = 80;

/** Peaks that end within this many bins of their tip are notes. */
const NOTE_BINS = 2;
/** A ring's own slopes end here, and its flanks lie from here to `FLANK_BINS`. */
const SLOPE_BINS = SPECTRUM_BINS_PER_OCTAVE / 8;
const FLANK_BINS = SPECTRUM_BINS_PER_OCTAVE / 3;
const REACH_BINS = SPECTRUM_BINS_PER_OCTAVE / 2;

/** How far the floor must rise over its octave's median, and over the higher of its two flanks. */
const LEAST_RISE_DB = 4.25;
const LEAST_CLEARANCE_DB = 2.5;
/** Roughness is how far the floor nearby strays from its median. A ring must stand out from that. */
const LEAST_RISE_OVER_ROUGHNESS = 1.8;
/** A rise is a note's own skirt if the note's tip towers over it, or stands on it in a rough floor. */
const SKIRT = { tipOverRise: 1.35, roughnessDb: 2.8, tipDb: 3 };
/** Anything taller is a tone that sounds almost alone. */
const HEIGHT_DB = { min: 8, max: 24 };
const QS = [5, 7, 10, 14, 20];

const mean = (values: number[]) => sum(values) / values.length;
const quantile = (values: number[], share: number) =>
  Float64Array.from(values).sort()[Math.floor(share * values.length)];
const around = (values: number[], bin: number, reach: number) =>
  values.slice(Math.max(0, bin - reach), bin + reach + 1);
const flanks = (values: number[], bin: number, reach: number) => [
  values.slice(bin - reach, bin - SLOPE_BINS),
  values.slice(bin + SLOPE_BINS + 1, bin + reach + 1),
];

/** A morphological opening: it removes narrow peaks, and leaves wider ones. */
const withoutNotes = (levelsDb: number[]) =>
  levelsDb
    .map((_, bin) => Math.min(...around(levelsDb, bin, NOTE_BINS)))
    .map((_, bin, eroded) => Math.max(...around(eroded, bin, NOTE_BINS)));

function powerOf({ mid, side }: Spectrum): number {
  let power = 0;
  for (let point = 0; point < mid.length; point++) power += mid[point] + side[point];
  return power;
}

/** Each frame that is no pause, as density in dB on the graph's grid. */
function soundingLevelsDb({ freqsHz, widthsHz, frames }: Spectrogram): Float64Array[] {
  const powers = frames.map(powerOf);
  const pause = PAUSE_POWER * percentile90(powers);
  const bins = Int16Array.from(freqsHz, (freqHz) => Math.round(spectrumBinAt(freqHz)));
  const first = bins.findIndex((bin) => bin >= 0);
  return frames
    .filter((_, i) => powers[i] > pause)
    .map(({ mid, side }) => {
      const levelsDb = new Float64Array(SPECTRUM_BINS);
      // A bin with no point of its own, in the bass or past Nyquist, repeats the one before it.
      for (let bin = 0, point = first, db = -300; bin < SPECTRUM_BINS; bin++) {
        let product = 1;
        let count = 0;
        for (; bins[point] === bin; point++, count++) {
          product *= (mid[point] + side[point] + 1e-30) / widthsHz[point];
        }
        if (count > 0) db = (10 * Math.log10(product)) / count;
        levelsDb[bin] = db;
      }
      return levelsDb;
    });
}

/** Each bin's level less the mean of the octave around it. */
function overOctave(levelsDb: Float64Array): Float64Array {
  const totals = new Float64Array(SPECTRUM_BINS + 1);
  levelsDb.forEach((db, bin) => (totals[bin + 1] = totals[bin] + db));
  return levelsDb.map((db, bin) => {
    const from = Math.max(0, bin - REACH_BINS);
    const to = Math.min(SPECTRUM_BINS, bin + REACH_BINS + 1);
    return db - (totals[to] - totals[from]) / (to - from);
  });
}

/** Each bin's mean level, lowered to where it is in the moments when it stands out least. */
function quietLevelsDb(frames: Float64Array[]): number[] {
  const relative = frames.map(overOctave);
  const column = new Float64Array(frames.length);
  const quietCount = Math.ceil(QUIET_SHARE * frames.length);
  return Array.from({ length: SPECTRUM_BINS }, (_, bin) => {
    let octaveDb = 0;
    for (let i = 0; i < frames.length; i++) {
      column[i] = relative[i][bin];
      octaveDb += (frames[i][bin] - column[i]) / frames.length;
    }
    return octaveDb + mean([...column.sort().subarray(0, quietCount)]);
  });
}

/** Values less the straight line that fits them best. */
function detrended(values: number[]): number[] {
  const ramp = values.map((_, i) => i - (values.length - 1) / 2);
  const [level, slope] = [mean(values), dot(values, ramp) / dot(ramp, ramp)];
  return values.map((value, i) => value - level - slope * ramp[i]);
}

function bellDb({ freqHz, heightDb, q }: Resonance, bin: number): number {
  const ratio = spectrumBinHz(bin) / freqHz;
  const detuning = (q * (ratio - 1 / ratio)) ** 2;
  const gain = 10 ** (heightDb / 20);
  return 10 * Math.log10((detuning + gain) / (detuning + 1 / gain));
}

/** The bell near a bin that explains most of the floor there, by least squares. */
function fitBell(floorDb: number[], bin: number): Resonance {
  const seen = detrended(around(floorDb, bin, REACH_BINS));
  let best = { freqHz: 0, heightDb: 0, q: 0, explained: -Infinity };
  for (let centre = bin - 2 * NOTE_BINS; centre <= bin + 2 * NOTE_BINS; centre += 0.5) {
    for (const q of QS) {
      const bell = { freqHz: spectrumBinHz(centre), heightDb: 12, q };
      const shape = detrended(withoutNotes(seen.map((_, i) => bellDb(bell, bin - REACH_BINS + i))));
      const scale = dot(seen, shape) / dot(shape, shape);
      const explained = scale * Math.sqrt(dot(shape, shape));
      if (explained > best.explained)
        best = { ...bell, heightDb: scale * bell.heightDb, explained };
    }
  }
  return { freqHz: roundTo(best.freqHz, 1), heightDb: roundTo(best.heightDb, 1), q: best.q };
}

/** Narrow regions that stand above their surroundings all through a song, worst first. */
export function findResonances(spectrogram: Spectrogram): Resonance[] {
  const frames = soundingLevelsDb(spectrogram);
  if (frames.length === 0) return [];
  const quietDb = quietLevelsDb(frames);
  const floorDb = withoutNotes(quietDb);
  const risesDb = floorDb.map((db, bin) => db - quantile(around(floorDb, bin, REACH_BINS), 0.5));
  const emptyDb = Math.max(...quietDb) - DEPTH_DB;

  const isRing = (bin: number): boolean => {
    const riseDb = risesDb[bin];
    const rivals = around(risesDb, bin, SLOPE_BINS);
    if (riseDb < LEAST_RISE_DB || rivals.indexOf(Math.max(...rivals)) !== SLOPE_BINS) return false;
    const flankDb = Math.max(...flanks(floorDb, bin, FLANK_BINS).map((it) => quantile(it, 0.5)));
    const nearby = flanks(risesDb, bin, SPECTRUM_BINS_PER_OCTAVE).flat();
    const roughnessDb = quantile(nearby.map(Math.abs), 0.8);
    const tipDb = Math.max(...around(quietDb, bin, NOTE_BINS + 1)) - floorDb[bin];
    return (
      flankDb > emptyDb &&
      floorDb[bin] - flankDb >= LEAST_CLEARANCE_DB &&
      riseDb >= LEAST_RISE_OVER_ROUGHNESS * roughnessDb &&
      tipDb <= (roughnessDb > SKIRT.roughnessDb ? SKIRT.tipDb : SKIRT.tipOverRise * riseDb)
    );
  };

  const found: Resonance[] = [];
  for (let bin = Math.ceil(spectrumBinAt(RANGE_HZ.min)); bin < spectrumBinAt(RANGE_HZ.max); bin++) {
    if (isRing(bin)) found.push(fitBell(floorDb, bin));
  }
  return found
    .filter(({ heightDb }) => clampTo(heightDb, HEIGHT_DB) === heightDb)
    .sort((a, b) => b.heightDb - a.heightDb)
    .slice(0, MAX_COUNT);
}
