import { bandCurveDb } from '../dsp';
import type { Band } from '../state/types';
import { curveOf, tipsOf, type CurveContext } from './band-curves';
import { gainAxis, linePath, project, samplesInView, type Polyline } from './paths';
import type { Plot } from './plot';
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

/** `places` has each point's sample number, which is fractional at a tip. */
function withTips(sum: Float64Array, samples: Samples, tips: Tip[]) {
  const octaves = new Float64Array(sum.length + tips.length);
  const db = new Float64Array(octaves.length);
  const places = new Float64Array(octaves.length);
  let copied = 0;
  function copyUpTo(end: number, tipsSoFar: number) {
    if (end === copied) return;
    octaves.set(samples.octaves.subarray(copied, end), copied + tipsSoFar);
    db.set(sum.subarray(copied, end), copied + tipsSoFar);
    for (; copied < end; copied++) places[copied + tipsSoFar] = copied;
  }
  tips.forEach(({ octave, next, along, riseDb }, i) => {
    copyUpTo(next, i);
    octaves[next + i] = octave;
    db[next + i] = between(sum, next, along) + riseDb;
    places[next + i] = next - 1 + along;
  });
  copyUpTo(sum.length, tips.length);
  return { octaves, db, places };
}

export interface CurveSum {
  /** The sum at the samples. */
  db: Float64Array;
  /** The sum on the plot, with its sharp tips. */
  line: Polyline;
  path(): string;
  /** The line with `extraDb` on top, at the same places across. */
  raised(extraDb: Float64Array): Polyline;
}

const sameItems = (a: unknown[], b: unknown[]): boolean =>
  a.length === b.length && a.every((item, i) => item === b[i]);

/** Gives a function that sums the curves of plain bands. A sum holds until the next call. */
export function createCurveSum() {
  const add = createRunningSum();
  let last: { inputs: unknown[]; sum: CurveSum } | undefined;

  return (bands: Band[], context: CurveContext, plot: Plot): CurveSum => {
    const { samples } = context;
    const curves = bands.map((band) => curveOf(band, context));
    const inputs = [samples, plot.width, plot.height, plot.viewport, plot.rangeDb, ...curves];
    if (last && sameItems(inputs, last.inputs)) return last.sum;

    const db = add(curves, samples.octaves.length);
    const trace = withTips(db, samples, sumAtTips(bands, context));
    const line = project(trace, plot);
    const { first } = samplesInView(trace.octaves, plot);
    let path: string | undefined;
    const sum = {
      db,
      line,
      path: () => (path ??= linePath(line)),
      raised(extraDb: Float64Array) {
        const levels = trace.db;
        const { places } = trace;
        const { zero, perDb, highest, lowest } = gainAxis(plot);
        const ys = new Float64Array(line.ys.length);
        for (let i = 0; i < ys.length; i++) {
          const place = places[first + i];
          const sample = place | 0;
          let rise = extraDb[sample];
          if (place > sample) rise += (extraDb[sample + 1] - rise) * (place - sample);
          const y = zero - (levels[first + i] + rise) * perDb;
          ys[i] = y > lowest ? lowest : y < highest ? highest : y;
        }
        return { xs: line.xs, ys };
      },
    };
    last = { inputs, sum };
    return sum;
  };
}
