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

/** Threads the tips into a sum. Combs are smooth between their samples; the rest is computed. */
function withTips(sum: Float64Array, bands: Band[], scale: Scale, samples: Samples): Trace {
  const plain = bands.filter((band) => !isHarmonic(band.type));
  const plainCurves = plain.map((band) => curveOf(band, scale, samples));
  const tipsHz = plainCurves.flatMap((curve) => curve.tipsHz).sort((a, b) => a - b);
  if (tipsHz.length === 0) return { octaves: samples.octaves, db: sum };

  const tips = samplesAt(tipsHz, samples.sampleRate);
  const exact = plain.map((band) => bandCurveDb(band, scale, tips.grid));
  const octaves: number[] = [];
  const db: number[] = [];
  for (let i = 0, tip = 0; i < sum.length; i++) {
    for (; tip < tips.octaves.length && tips.octaves[tip] < samples.octaves[i]; tip++) {
      const before = samples.octaves[i - 1];
      const along = (tips.octaves[tip] - before) / (samples.octaves[i] - before);
      let value = sum[i - 1] + (sum[i] - sum[i - 1]) * along;
      for (let b = 0; b < plain.length; b++) {
        const own = plainCurves[b].db;
        value += exact[b][tip] - own[i - 1] - (own[i] - own[i - 1]) * along;
      }
      octaves.push(tips.octaves[tip]);
      db.push(value);
    }
    octaves.push(samples.octaves[i]);
    db.push(sum[i]);
  }
  return { octaves, db };
}

/**
 * Gives a function that sums the curves of some bands. It keeps its last sum, so a drag costs one
 * band however many there are. A trace holds until the next call.
 */
export function createTracer() {
  let last: Samples | null = null;
  let parts: Float64Array[] = [];
  let sum = new Float64Array(0);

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
    last = samples;
    parts = wanted;
    return withTips(sum, bands, scale, samples);
  };
}
