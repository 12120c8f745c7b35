import { clamp } from '../math';
import { isHarmonic } from '../state/band-traits';
import type { Band } from '../state/types';
import { heightDb, type HandleKind } from './band-axes';
import { distance, xOfHz, yOfDb, type Plot, type Point } from './plot';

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

export function handleOf(plot: Plot, band: Band, kind: HandleKind = 'node'): Handle {
  const { x, y } = pointOnPlot(plot, band.freqHz, heightDb(band, kind));
  if (kind === 'node') return { band, kind, x, y };
  // The second handle swings round the node as their gains meet, so both stay in reach.
  const rise = y - handleOf(plot, band).y;
  const aside = Math.sqrt(Math.max(0, HANDLE_GAP ** 2 - rise ** 2));
  return { band, kind, y, x: x + HANDLE_GAP + REACH > plot.width ? x - aside : x + aside };
}

/** The handles that show: each band's node, and the selected band's second handle. */
export function visibleHandles(plot: Plot, bands: Band[], selectedIndex: number | null): Handle[] {
  const handles = bands.map((band) => handleOf(plot, band));
  const selected = bands.find((band) => band.index === selectedIndex);
  if (selected && isHarmonic(selected.type)) handles.push(handleOf(plot, selected, 'outOfKey'));
  return handles.filter(({ x }) => x > -NODE_RADIUS && x < plot.width + NODE_RADIUS);
}

/** The selected band is drawn on top, so it wins unless another is this much nearer. */
const SELECTED_ADVANTAGE = 10;

export function handleNear(
  handles: Handle[],
  point: Point,
  selectedIndex: number | null,
  reach = REACH,
): Handle | null {
  const cost = (handle: Handle) =>
    distance(handle, point) - (handle.band.index === selectedIndex ? SELECTED_ADVANTAGE : 0);
  const inReach = handles.filter((handle) => distance(handle, point) <= reach);
  return inReach.sort((a, b) => cost(a) - cost(b))[0] ?? null;
}

/** The nodes that overlap a node, itself included, in the order of their bands. */
export const overlapping = (handles: Handle[], node: Handle): Handle[] =>
  handles.filter((each) => each.kind === 'node' && distance(each, node) < 2 * NODE_RADIUS);
