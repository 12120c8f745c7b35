import type { Plot, Point } from './plot';

export const START_HEIGHT = 44;
const WIDTH = 168;
const GAP = 6;
/** The room that they leave under the 0 dB line, where a tap adds a band. */
const CLEARANCE = { wanted: 42, least: 24 };
const AXIS_LABELS = 36;

/** The centres of buttons under the 0 dB line: a column on a narrow plot that is tall enough, else a row. */
export function placeStarts(plot: Plot, count: number): (Point & { width: number })[] {
  const room = plot.height / 2 - AXIS_LABELS;
  const columnHeight = count * (START_HEIGHT + GAP) - GAP;
  const isColumn = plot.width < count * (WIDTH + GAP) && room >= columnHeight + CLEARANCE.wanted;
  const width = Math.min(WIDTH, isColumn ? plot.width : (plot.width + GAP) / count - GAP);
  const spare = room - (isColumn ? columnHeight : START_HEIGHT);
  const clearance = Math.max(CLEARANCE.least, Math.min(spare, CLEARANCE.wanted), 0.7 * spare);
  const y = plot.height / 2 + clearance + START_HEIGHT / 2;
  if (y + START_HEIGHT / 2 > plot.height) return [];
  return Array.from({ length: count }, (_, i) => ({
    x: plot.width / 2 + (isColumn ? 0 : (i - (count - 1) / 2) * (width + GAP)),
    y: y + (isColumn ? i * (START_HEIGHT + GAP) : 0),
    width,
  }));
}
