import { bandCurveDb } from '../dsp';
import { isHarmonic } from '../state/band-traits';
import type { Band, Scale } from '../state/types';
import { samplesAt, type Samples } from './sampling';

/** A curve: decibels at ascending places on the frequency axis. */
export interface Trace {
  octaves: ArrayLike<number>;
  db: ArrayLike<number>;
}

interface BandCurve {
  /** The scale that a harmonic band's curve was computed for. */
  scale: Scale | null;
  db: Float64Array;
  /** Frequencies between the samples that the curve needs to keep its sharp tips. */
  tipsHz: number[];
}

const curves = new WeakMap<Samples, WeakMap<Band, BandCurve>>();
const SHARP_DB = 0.3;
const TIP_SAMPLES = 12;

function findTips(band: Band, db: Float64Array, freqsHz: ArrayLike<number>): number[] {
  const tips: number[] = [];
  for (let i = 1; i < db.length - 1; i++) {
    const rise = db[i] - db[i - 1];
    const fall = db[i] - db[i + 1];
    if (rise * fall < 0 || Math.abs(rise + fall) < SHARP_DB) continue;
    const [low, high] = [freqsHz[i - 1], freqsHz[i + 1]];
    for (let k = 1; k < TIP_SAMPLES; k++) tips.push(low + ((high - low) * k) / TIP_SAMPLES);
    if (band.freqHz > low && band.freqHz < high) tips.push(band.freqHz);
  }
  return tips;
}

function curveOf(band: Band, anyScale: Scale, samples: Samples): BandCurve {
  const scale = isHarmonic(band.type) ? anyScale : null;
  let known = curves.get(samples);
  if (!known) curves.set(samples, (known = new WeakMap()));
  let curve = known.get(band);
  if (curve?.scale !== scale) {
    const db = bandCurveDb(band, anyScale, samples.grid);
    curve = { scale, db, tipsHz: scale ? [] : findTips(band, db, samples.grid.freqsHz) };
    known.set(band, curve);
  }
  return curve;
}

interface Tip {
  octave: number;
  /** The tip lies `along` of the way from the sample before this one. */
  next: number;
  along: number;
  /** How far the plain bands stand from the straight line between those samples. */
  riseDb: number;
}

/** Combs are smooth between their samples, so only the plain bands are computed at the tips. */
function tipsOf(plain: Band[], scale: Scale, samples: Samples): Tip[] {
  const plainCurves = plain.map((band) => curveOf(band, scale, samples));
  const tipsHz = plainCurves.flatMap((curve) => curve.tipsHz).sort((a, b) => a - b);
  if (tipsHz.length === 0) return [];
  const { grid, octaves } = samplesAt(tipsHz, samples.sampleRate);
  const exact = plain.map((band) => bandCurveDb(band, scale, grid));
  let next = 1;
  return Array.from(octaves, (octave, tip) => {
    while (next < samples.octaves.length - 1 && samples.octaves[next] <= octave) next++;
    const before = samples.octaves[next - 1];
    const along = (octave - before) / (samples.octaves[next] - before);
    let riseDb = 0;
    for (let b = 0; b < plain.length; b++) {
      riseDb += exact[b][tip] - between(plainCurves[b].db, next, along);
    }
    return { octave, next, along, riseDb };
  });
}

const between = (db: Float64Array, next: number, along: number): number =>
  db[next - 1] + (db[next] - db[next - 1]) * along;

function withTips(sum: Float64Array, samples: Samples, tips: Tip[]): Trace {
  if (tips.length === 0) return { octaves: samples.octaves, db: sum };
  const octaves = new Float64Array(sum.length + tips.length);
  const db = new Float64Array(octaves.length);
  let copied = 0;
  function copyUpTo(end: number, tipsSoFar: number) {
    if (end === copied) return;
    octaves.set(samples.octaves.subarray(copied, end), copied + tipsSoFar);
    db.set(sum.subarray(copied, end), copied + tipsSoFar);
    copied = end;
  }
  tips.forEach(({ octave, next, along, riseDb }, i) => {
    copyUpTo(next, i);
    octaves[next + i] = octave;
    db[next + i] = between(sum, next, along) + riseDb;
  });
  copyUpTo(sum.length, tips.length);
  return { octaves, db };
}

/**
 * Gives a function that sums the curves of some bands. It keeps its last sum, so a drag costs one
 * band however many there are. A trace holds until the next call.
 */
export function createCurveSum() {
  let last: Samples | null = null;
  let parts: Float64Array[] = [];
  let sum = new Float64Array(0);
  let tipped: Band[] = [];
  let tips: Tip[] = [];

  function mix(curve: Float64Array, sign: number) {
    for (let i = 0; i < curve.length; i++) sum[i] += sign * curve[i];
  }

  return (bands: Band[], scale: Scale, samples: Samples): Trace => {
    const wanted = bands.map((band) => curveOf(band, scale, samples).db);
    if (samples !== last || !wanted.some((curve) => parts.includes(curve))) {
      sum = new Float64Array(samples.octaves.length);
      parts = [];
    }
    for (const curve of parts) if (!wanted.includes(curve)) mix(curve, -1);
    for (const curve of wanted) if (!parts.includes(curve)) mix(curve, 1);
    const plain = bands.filter((band) => !isHarmonic(band.type));
    const samePlain =
      plain.length === tipped.length && plain.every((band, i) => band === tipped[i]);
    if (samples !== last || !samePlain) tips = tipsOf(plain, scale, samples);
    [last, parts, tipped] = [samples, wanted, plain];
    return withTips(sum, samples, tips);
  };
}
