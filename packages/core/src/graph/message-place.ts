import { visibleHandles } from './handles';
import { yOfDb, type Plot, type Point } from './plot';
import { visibleTeeth, type Curve } from './teeth';

/** Something on the plot that a message should not hide, and how bad it is if one does. */
export interface Obstacle {
  left: number;
  right: number;
  top: number;
  bottom: number;
  cost: number;
}

/** One thing to touch counts for more than all there is to read. `message` is for what would hide it. */
export const HIDING_COST = { message: 10_000, control: 100, text: 4, curve: 1 };

const TARGET = 44;
const TOOTH_TIP = 16;
const STEP = 2;

export const controlAt = ({ x, y }: Point, width = TARGET, height = TARGET): Obstacle => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
  cost: HIDING_COST.control,
});

export const acrossPlot = (top: number, bottom: number, cost: number): Obstacle => ({
  left: -Infinity,
  right: Infinity,
  top,
  bottom,
  cost,
});

/** The handles, the teeth's tips, and the height over which the curve runs between them. */
export function curveObstacles(curve: Curve, selectedIndex: number | null): Obstacle[] {
  const handles = visibleHandles(curve.plot, curve.bands, selectedIndex);
  const heights = [yOfDb(curve.plot, 0), ...handles.map(({ y }) => y)];
  return [
    ...handles.map((handle) => controlAt(handle)),
    ...visibleTeeth(curve, selectedIndex).map((tip) => controlAt(tip, TOOTH_TIP, TOOTH_TIP)),
    acrossPlot(Math.min(...heights), Math.max(...heights), HIDING_COST.curve),
  ];
}

type Size = Pick<Plot, 'width' | 'height'>;

/** The highest place where a box that is centred on `x` hides the least. */
function placeInColumn({ width, height }: Size, x: number, plot: Plot, obstacles: Obstacle[]) {
  const left = x - width / 2;
  const inColumn = obstacles.filter((it) => it.right > left && it.left < left + width);
  let best = { left, top: 0, cost: Infinity };
  for (let top = 0; top + height <= plot.height; top += STEP) {
    const cost = inColumn
      .filter((it) => it.bottom > top && it.top < top + height)
      .reduce((sum, it) => sum + it.cost, 0);
    if (cost < best.cost) best = { left, top, cost };
  }
  return best;
}

/** The top of a centred box of messages. */
export const placeMessages = (size: Size, plot: Plot, obstacles: Obstacle[]): number =>
  placeInColumn(size, plot.width / 2, plot, obstacles).top;

/** The corner of a box that stays on the plot. It goes to a side if it hides less there. */
export function placeNotes(size: Size, plot: Plot, obstacles: Obstacle[]) {
  const [{ left, top }] = [plot.width / 2, plot.width - size.width / 2, size.width / 2]
    .map((x) => placeInColumn(size, x, plot, obstacles))
    .sort((a, b) => a.cost - b.cost);
  return { left, top };
}
