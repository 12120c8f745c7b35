import { PATH_UNITS, pointsPerDb } from '..';

const toDb = (y, plot) => (plot.height / 2 - y / PATH_UNITS) / pointsPerDb(plot);

/** A path's points, as a place in points and a level in dB. */
export const pointsOf = (path, plot) =>
  [...path.matchAll(/[ML](-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: x / PATH_UNITS,
    db: toDb(y, plot),
  }));

/** The lowest and highest level that a line has within a path unit of a place. */
export function levelsAt(points, x) {
  const on = (at) => {
    const next = points.findIndex((point, i) => i > 0 && point.x >= at);
    const [a, b] = next < 0 ? points.slice(-2) : [points[next - 1], points[next]];
    return a.db + ((b.db - a.db) * (at - a.x)) / (b.x - a.x || 1);
  };
  const near = points.filter((point) => Math.abs(point.x - x) <= 0.1).map(({ db }) => db);
  const levels = [on(x - 0.1), on(x + 0.1), ...near];
  return { lowest: Math.min(...levels), highest: Math.max(...levels) };
}

/** A path's upright bars: the middle and width of each, and the levels of its foot and tip. */
export const barsOf = (path, plot) =>
  [...path.matchAll(/M(-?\d+) (-?\d+)V(-?\d+)h(\d+)/g)].map(([, x, foot, tip, width]) => ({
    x: (+x + width / 2) / PATH_UNITS,
    width: width / PATH_UNITS,
    footDb: toDb(foot, plot),
    tipDb: toDb(tip, plot),
  }));
