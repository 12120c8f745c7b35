import { NODE_RADIUS } from '../handles';
import { distance, type Point } from '../plot';
import { selectionOf } from '../selection';
import { ENDED, START_OVER, type Stage } from './stages';
import type { GraphDelegate } from './delegate';
import { handlesOf } from './target';

/** The path keeps a point each time the finger has gone this far. */
const SPACING = 6;
/** A path whose ends are this share of its length apart is a box's diagonal, not a loop. */
const STRAIGHT_SHARE = 0.8;

const edgesOf = (outline: Point[]) =>
  outline.map((from, at) => [from, outline[(at + 1) % outline.length]]);

/** The even-odd rule. */
const encloses = (outline: Point[], { x, y }: Point): boolean =>
  edgesOf(outline).filter(
    ([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x),
  ).length %
    2 ===
  1;

function outlineOf(path: Point[]): Point[] {
  const [first, last] = [path[0], path[path.length - 1]];
  const length = path.slice(1).reduce((sum, point, at) => sum + distance(path[at], point), 0);
  if (distance(first, last) < STRAIGHT_SHARE * length) return path;
  return [first, { x: last.x, y: first.y }, last, { x: first.x, y: last.y }];
}

function distanceToEdge(point: Point, [a, b]: Point[]): number {
  const along =
    ((point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y)) / distance(a, b) ** 2;
  const share = along > 0 ? Math.min(1, along) : 0;
  return distance(point, { x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) });
}

/** One finger draws a loop or a box, and selects the nodes that are inside it or touch it. */
export function lassoing(delegate: GraphDelegate, origin: Point, finger: Point): Stage {
  const former = delegate.scene().selection;
  const nodes = handlesOf(delegate.scene()).filter(({ kind }) => kind === 'node');
  const path = [origin];
  let caught: number[] = [];

  function move([latest]: Point[]) {
    const outline = outlineOf([...path, latest]);
    if (distance(latest, path[path.length - 1]) >= SPACING) path.push(latest);
    delegate.showLasso(outline);
    const edges = edgesOf(outline);
    const touches = (node: Point) => edges.some((edge) => distanceToEdge(node, edge) < NODE_RADIUS);
    const indices = nodes
      .filter((node) => encloses(outline, node) || touches(node))
      .map(({ band }) => band.index);
    if (indices.join() === caught.join()) return undefined;
    caught = indices;
    delegate.select(caught.length > 0 ? selectionOf(caught) : former);
    return undefined;
  }

  move([finger]);
  return {
    move,
    down() {
      delegate.select(former);
      return START_OVER;
    },
    up: () => ENDED,
    cancel: () => delegate.select(former),
    leave: () => delegate.showLasso(null),
  };
}
