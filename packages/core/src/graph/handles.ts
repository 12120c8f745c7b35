import { clamp } from '../math';
import { isHarmonic } from '../state/band-traits';
import type { Band } from '../state/types';
import { heightDb, type HandleKind } from './band-axes';
import { distance, PLOT_GUTTER, xOfHz, yOfDb, type Plot, type Point } from './plot';

export interface Handle extends Point {
  band: Band;
  kind: HandleKind;
}

export const NODE_RADIUS = 14;
/** How far from a handle's centre a finger still grabs it: a little over a 44-point target. */
export const REACH = 26;
const HANDLE_GAP = 44;

/** A gain beyond the range shown stays at the edge, where it can be grabbed. */
export const pointOnPlot = (plot: Plot, freqHz: number, db: number): Point => ({
  x: xOfHz(plot, freqHz),
  y: yOfDb(plot, clamp(db, -plot.rangeDb, plot.rangeDb)),
});

/** The nearest x in a direction at which a point is `HANDLE_GAP` from each of the others. */
function clearOf({ x, y }: Point, others: Point[], direction: 1 | -1): number {
  const shifts = others
    .filter((other) => Math.abs(y - other.y) < HANDLE_GAP)
    .map((other) => direction * (other.x - x) + Math.sqrt(HANDLE_GAP ** 2 - (y - other.y) ** 2));
  return x + direction * Math.max(0, ...shifts);
}

/** A band's other handles swing round its node as their heights meet, so all stay in reach. */
export function handleOf(plot: Plot, band: Band, kind: HandleKind = 'node'): Handle {
  const point = pointOnPlot(plot, band.freqHz, heightDb(band, kind));
  if (kind === 'node') return { band, kind, ...point };
  const others = [handleOf(plot, band)];
  if (kind === 'range' && isHarmonic(band.type)) others.push(handleOf(plot, band, 'outOfKey'));
  const room = HANDLE_GAP + REACH;
  const toTheRight = kind === 'outOfKey' ? point.x + room <= plot.width : point.x < room;
  return { band, kind, y: point.y, x: clearOf(point, others, toTheRight ? 1 : -1) };
}

/** The handles that show: each band's node, and the selected band's other handles. */
export function visibleHandles(plot: Plot, bands: Band[], selectedIndex: number | null): Handle[] {
  const handles = bands.map((band) => handleOf(plot, band));
  const selected = bands.find((band) => band.index === selectedIndex);
  if (selected && isHarmonic(selected.type)) handles.push(handleOf(plot, selected, 'outOfKey'));
  if (selected?.dynamics?.enabled) handles.push(handleOf(plot, selected, 'range'));
  const overhang = PLOT_GUTTER + NODE_RADIUS;
  return handles.filter(({ x }) => x > -overhang && x < plot.width + overhang);
}

/** The selected band is drawn on top, so it wins over one that it overlaps unless that is this much nearer. */
const SELECTED_ADVANTAGE = 10;

export function handleNear(
  handles: Handle[],
  point: Point,
  selectedIndex: number | null,
  reach = REACH,
): Handle | null {
  const away = (handle: Handle) => distance(handle, point);
  const inReach = handles.filter((each) => away(each) <= reach).sort((a, b) => away(a) - away(b));
  const nearest = inReach.at(0);
  if (!nearest) return null;
  const covers = (handle: Handle) =>
    handle.band.index === selectedIndex &&
    distance(handle, nearest) < 2 * NODE_RADIUS &&
    away(handle) < away(nearest) + SELECTED_ADVANTAGE;
  return inReach.find(covers) ?? nearest;
}

/** The nodes that overlap a node, itself included, in the order of their bands. */
export const overlapping = (handles: Handle[], node: Handle): Handle[] =>
  handles.filter((each) => each.kind === 'node' && distance(each, node) < 2 * NODE_RADIUS);
