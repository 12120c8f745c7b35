import { pointsPerDb, pointsPerOctave, type Plot } from './plot';

/** Paths are in whole tenths of a point, since integers turn into text much faster. */
export const PATH_UNITS = 10;

/** A length in points, in the units of a path. */
export const toUnits = (points: number): number => Math.round(points * PATH_UNITS);

/** A curve: decibels at ascending places on the frequency axis. */
export interface Trace {
  octaves: ArrayLike<number>;
  db: ArrayLike<number>;
}

/** The part of a trace that is in view, in path units. */
export interface Polyline {
  xs: Float64Array;
  ys: Float64Array;
}

/** The samples in view, and one more on each side. */
export function samplesInView(octaves: ArrayLike<number>, { viewport: { start, span } }: Plot) {
  let first = 0;
  let last = octaves.length - 1;
  while (first < last && octaves[first + 1] <= start) first++;
  while (last > first && octaves[last - 1] >= start + span) last--;
  return { first, last };
}

/** The gain axis in path units. Lines are held within half a plot's height outside it. */
export function gainAxis(plot: Plot) {
  const zero = (plot.height * PATH_UNITS) / 2;
  return { zero, perDb: pointsPerDb(plot) * PATH_UNITS, highest: -zero, lowest: 3 * zero };
}

export function project({ octaves, db }: Trace, plot: Plot): Polyline {
  const { first, last } = samplesInView(octaves, plot);
  const { start } = plot.viewport;
  const xScale = pointsPerOctave(plot) * PATH_UNITS;
  const { zero, perDb, highest, lowest } = gainAxis(plot);
  const xs = new Float64Array(last - first + 1);
  const ys = new Float64Array(xs.length);
  for (let i = first; i <= last; i++) {
    const y = zero - db[i] * perDb;
    xs[i - first] = (octaves[i] - start) * xScale;
    ys[i - first] = y > lowest ? lowest : y < highest ? highest : y;
  }
  return { xs, ys };
}

/** How far a simplified line may lie above or below a point that it leaves out, in path units. */
const TOLERANCE = 2;

/**
 * Commands that go on from point `from` to point `to`, in either direction, and leave out the points
 * that lie on the way (the Zhao-Saalfeld sleeve). Fewer points are quicker to send and to paint.
 */
export function lineThrough({ xs, ys }: Polyline, from: number, to: number): string {
  const step = to < from ? -1 : 1;
  let path = '';
  let x = xs[from];
  let y = ys[from];
  let least = -Infinity;
  let most = Infinity;
  for (let i = from + step; i !== to + step; i += step) {
    let run = (xs[i] - x) * step + 1e-9;
    let slope = (ys[i] - y) / run;
    if (slope < least || slope > most) {
      x = xs[i - step];
      y = ys[i - step];
      path += 'L' + ((x + 0.5) | 0) + ' ' + ((y + 0.5) | 0);
      run = (xs[i] - x) * step + 1e-9;
      slope = (ys[i] - y) / run;
      least = -Infinity;
      most = Infinity;
    }
    const slack = TOLERANCE / run;
    if (slope - slack > least) least = slope - slack;
    if (slope + slack < most) most = slope + slack;
  }
  return path + 'L' + pointAt({ xs, ys }, to);
}

export const pointAt = ({ xs, ys }: Polyline, i: number): string =>
  ((xs[i] + 0.5) | 0) + ' ' + ((ys[i] + 0.5) | 0);

export const linePath = (line: Polyline, from = 0, to = line.xs.length - 1): string =>
  'M' + pointAt(line, from) + lineThrough(line, from, to);

/** The area between two lines that have the same places across. */
export const areaBetween = (a: Polyline, b: Polyline, from = 0, to = a.xs.length - 1): string =>
  linePath(a, from, to) + 'L' + pointAt(b, to) + lineThrough(b, to, from) + 'Z';

/** The first and last point of the stretch in which two lines are a visible distance apart. */
export function stretchApart(a: Polyline, b: Polyline): [from: number, to: number] | null {
  const visible = 0.6 * PATH_UNITS;
  const end = a.ys.length - 1;
  let [from, to] = [0, end];
  while (from <= to && Math.abs(a.ys[from] - b.ys[from]) < visible) from++;
  while (to > from && Math.abs(a.ys[to] - b.ys[to]) < visible) to--;
  return from > to ? null : [Math.max(0, from - 1), Math.min(end, to + 1)];
}

/** An upright rectangle, from sizes in path units. */
export const barPath = (left: number, width: number, fromY: number, toY: number): string =>
  `M${(left + 0.5) | 0} ${(fromY + 0.5) | 0}V${(toY + 0.5) | 0}h${(width + 0.5) | 0}V${(fromY + 0.5) | 0}Z`;
