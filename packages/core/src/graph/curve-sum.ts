import { bandCurveDb } from '../dsp';
import type { Band } from '../state/types';
import { curveOf, tipsOf, type CurveContext } from './band-curves';
import type { Trace } from './paths';
import { samplesAt, type Samples } from './sampling';

/**
 * Gives a function that adds curves up. It keeps its last sum, so a drag costs one curve however
 * many there are. A sum holds until the next call.
 */
export function createRunningSum() {
  let parts: Float64Array[] = [];
  let sum = new Float64Array(0);

  function mix(curve: Float64Array, sign: number) {
    for (let i = 0; i < curve.length; i++) sum[i] += sign * curve[i];
  }

  return (curves: Float64Array[], length: number): Float64Array => {
    if (curves.length === 1) return curves[0];
    if (!curves.some((curve) => parts.includes(curve)))
      [sum, parts] = [new Float64Array(length), []];
    for (const curve of parts) if (!curves.includes(curve)) mix(curve, -1);
    for (const curve of curves) if (!parts.includes(curve)) mix(curve, 1);
    parts = curves;
    return sum;
  };
}

interface Tip {
  octave: number;
  /** The tip lies `along` of the way from the sample before this one. */
  next: number;
  along: number;
  /** How far the bands stand from the straight line between those samples. */
  riseDb: number;
}

const between = (db: Float64Array, next: number, along: number): number =>
  db[next - 1] + (db[next] - db[next - 1]) * along;

/** Only a band with a sharp tip departs visibly from the straight line between two samples. */
function sumAtTips(bands: Band[], context: CurveContext): Tip[] {
  const { scale, samples } = context;
  const sharp = bands
    .map((band) => ({ band, db: curveOf(band, context), ...tipsOf(band, context) }))
    .filter(({ tipsHz }) => tipsHz.length > 0);
  if (sharp.length === 0) return [];
  const tipsHz = sharp.flatMap((each) => each.tipsHz).sort((a, b) => a - b);
  const { grid, octaves } = samplesAt(tipsHz, samples.sampleRate);
  const exact = sharp.map(({ band, changeDb }) => bandCurveDb(band, scale, grid, changeDb));
  let next = 1;
  return Array.from(octaves, (octave, tip) => {
    while (next < samples.octaves.length - 1 && samples.octaves[next] <= octave) next++;
    const before = samples.octaves[next - 1];
    const along = (octave - before) / (samples.octaves[next] - before);
    let riseDb = 0;
    for (let b = 0; b < sharp.length; b++) {
      riseDb += exact[b][tip] - between(sharp[b].db, next, along);
    }
    return { octave, next, along, riseDb };
  });
}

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

export interface CurveSum {
  /** The sum at the samples. */
  db: Float64Array;
  /** The sum with its sharp tips, and with `extraDb` on top. All its traces have the same places. */
  trace(extraDb?: Float64Array): Trace;
}

/** Gives a function that sums the curves of plain bands. A sum holds until the next call. */
export function createCurveSum() {
  const add = createRunningSum();
  let tipped: Float64Array[] = [];
  let tips: Tip[] = [];

  return (bands: Band[], context: CurveContext): CurveSum => {
    const { samples } = context;
    const curves = bands.map((band) => curveOf(band, context));
    const db = add(curves, samples.octaves.length);
    if (curves.length !== tipped.length || curves.some((curve, i) => curve !== tipped[i])) {
      [tips, tipped] = [sumAtTips(bands, context), curves];
    }
    return {
      db,
      trace(extraDb) {
        if (!extraDb) return withTips(db, samples, tips);
        const total = new Float64Array(db.length);
        for (let i = 0; i < total.length; i++) total[i] = db[i] + extraDb[i];
        return withTips(total, samples, tips);
      },
    };
  };
}
