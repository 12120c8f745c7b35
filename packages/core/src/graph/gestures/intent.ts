// What a touch means, from what is nearest and how the fingers move. Nothing here changes anything:
// the stages carry the answers out.
import { handleNear, NODE_RADIUS, REACH, type Handle } from '../handles';
import { distance, keyWidth, type Point } from '../plot';
import type { Tooth } from '../teeth';
import { isZoomed, MIN_KEY_WIDTH } from '../viewport';
import { TAP_SLOP, type Finger, type GraphScene, type TapArea } from './delegate';
import { handlesOf, subjectOf, type Grab, type Target } from './target';
import { distanceToTooth, teethNear } from './whole-teeth';

/** Half of a 44-point target. */
const TARGET_RADIUS = 22;
/** A finger this near to a handle's centre is on its drawing. */
const ON_HANDLE = NODE_RADIUS;
/** A tap that misses something by less than this may have been aimed at it. */
const NEAR_MISS = 8;
/** The row of frequency labels. With it, even a slim note strip is a 44-point target. */
const AXIS_ROW = 18;
/** A pull goes this much further up or down than sideways. */
const PULL_LEAD = 7;
/** Two readings of a move that fit within this share of each other are equally likely. */
const TIE = 0.03;
/** A finger rests if it has gone less than this share of the other's way. */
const RESTING_SHARE = 1 / 3;

export const midpoint = ([a, b]: Point[]): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

function toothNear(scene: GraphScene, point: Point, reach: number): Tooth | null {
  let nearest: Tooth | null = null;
  let least = reach;
  for (const tooth of teethNear(scene, point.x, reach)) {
    const away = distanceToTooth(scene, tooth, point);
    if (away < least) [nearest, least] = [tooth, away];
  }
  return nearest;
}

/** A handle keeps its whole target from the teeth, except where a tip is nearer than its edge. */
export function targetAt(scene: GraphScene, point: Point): Target | null {
  const handle = handleNear(handlesOf(scene), point, scene.selection.primary);
  const toHandle = handle ? distance(handle, point) : Infinity;
  if (scene.selecting || toHandle <= ON_HANDLE) return handle;
  const tooth = toothNear(scene, point, Math.min(TARGET_RADIUS, toHandle - ON_HANDLE));
  if (!tooth) return handle;
  return toHandle > TARGET_RADIUS || distance(tooth, point) < toHandle - ON_HANDLE ? tooth : handle;
}

/** A key is a handle for its note's tooth, so a tooth that a node hides can be pulled too. */
export const toothOfKey = (scene: GraphScene, { x }: Point): Tooth | null =>
  teethNear(scene, x, keyWidth(scene.plot) / 2).at(0) ?? null;

const areaAt = ({ tapAreas }: GraphScene, { x, y }: Point, margin = 0) =>
  tapAreas.find(
    (area) =>
      Math.abs(x - area.x) <= area.width / 2 + margin &&
      Math.abs(y - area.y) <= area.height / 2 + margin,
  );

function isNearMiss(scene: GraphScene, point: Point): boolean {
  const { width, height } = scene.plot;
  const atEdge =
    point.x < -NEAR_MISS || point.x > width + NEAR_MISS || point.y > height - NEAR_MISS;
  // A change of chord can take a tooth away just before the finger lands.
  const wholeKey = { ...scene, scale: { ...scene.scale, chord: undefined } };
  const missed =
    areaAt(scene, point, NEAR_MISS) ??
    handleNear(handlesOf(scene), point, null, REACH + NEAR_MISS) ??
    toothNear(scene, point, TARGET_RADIUS + NEAR_MISS) ??
    toothNear(wholeKey, point, TARGET_RADIUS);
  return atEdge || missed !== null;
}

type TapIntent =
  | { kind: 'target'; target: Target }
  | { kind: 'area'; area: TapArea }
  | { kind: 'narrowKeys' | 'empty' | 'nearMiss' };

/** What a tap means. `target` is what the finger landed on. */
export function tapIntent(scene: GraphScene, point: Point, target: Target | null): TapIntent {
  const area = areaAt(scene, point);
  if (target && !(area && target.kind === 'tooth')) return { kind: 'target', target };
  if (area) return { kind: 'area', area };
  if (keyWidth(scene.plot) < MIN_KEY_WIDTH && point.y > scene.plot.height - AXIS_ROW)
    return { kind: 'narrowKeys' };
  return { kind: isNearMiss(scene, point) ? 'nearMiss' : 'empty' };
}

/** What one finger's move means, or null while that can't be told. */
export function strokeIntent(
  { plot, selecting }: GraphScene,
  target: Target | null,
  from: Point,
  to: Point,
): 'drag' | 'pan' | 'lasso' | null {
  const [across, along] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
  if (target?.kind === 'tooth') {
    // Teeth fill the zoomed view, so a sideways drag from one still pans.
    if (across >= Math.max(TAP_SLOP, along)) return 'pan';
    return along >= Math.max(across + PULL_LEAD, 1.5 * across) ? 'drag' : null;
  }
  if (target) return 'drag';
  if (distance(from, to) < TAP_SLOP) return null;
  return from.y > plot.height || (isZoomed(plot.viewport) && !selecting) ? 'pan' : 'lasso';
}

/** A pinch belongs to a handle at its middle or under a finger: the selected one if there is a choice. */
function pinchedHandle(scene: GraphScene, fingers: Point[]): Handle | null {
  const { primary } = scene.selection;
  const found = [midpoint(fingers), ...fingers]
    .map((point) => handleNear(handlesOf(scene), point, primary))
    .filter((handle) => handle !== null);
  return found.find(({ band }) => band.index === primary) ?? found.at(0) ?? null;
}

/**
 * Whether two fingers pull up and down, rather than pinch along the line between them. Null if
 * their moves fit both.
 */
function isPull(start: Point[], now: Point[]): boolean | null {
  const travelAlong = (x: number, y: number) =>
    start.map((from, at) => (now[at].x - from.x) * x + (now[at].y - from.y) * y);
  const size = ([a, b]: number[]) => Math.abs(a) + Math.abs(b);
  const [a, b] = travelAlong(start[1].x - start[0].x, start[1].y - start[0].y);
  const spreading = Math.abs(b - a) / distance(start[0], start[1]);
  const upright = size(travelAlong(0, 1));
  if (upright < 1.5 * size(travelAlong(1, 0))) return false;
  if (Math.abs(upright - spreading) > TIE * upright) return upright > spreading;
  // Nobody pulls two teeth with one finger straight above the other.
  return Math.abs(start[1].x - start[0].x) < TARGET_RADIUS ? false : null;
}

export type PairIntent = { kind: 'drag'; grabs: Grab[] } | { kind: 'pinch'; handle: Handle | null };

/**
 * Reads the moves of two fingers that landed at `start`. Results can be compared by identity.
 * Null means that the moves are still ambiguous.
 * - From two bands' handles, or up and down from two notes' teeth: each drags its own.
 * - One drags or pulls while the other rests: a fine drag.
 * - Anything else: a pinch.
 */
export function pairReader(
  scene: GraphScene,
  start: Finger[],
): (now: Point[]) => PairIntent | null {
  const grabs = grabsAt(scene, start);
  const pinch: PairIntent = { kind: 'pinch', handle: pinchedHandle(scene, start) };
  const both: PairIntent = { kind: 'drag', grabs };
  const singles = grabs.map((grab) => ({ kind: 'drag' as const, grabs: [grab] }));
  const teeth = grabs.filter(({ target }) => target.kind === 'tooth').length;
  const onTwo = teeth !== 1 && new Set(grabs.map(({ target }) => subjectOf(target))).size === 2;

  return (now) => {
    const pulls = isPull(start, now);
    const ifPulled = (drag: PairIntent) => (pulls === null ? null : pulls ? drag : pinch);
    if (onTwo) return teeth === 0 ? both : ifPulled(both);
    const distances = start.map((from, at) => distance(from, now[at]));
    const [moving, other] = distances[0] >= distances[1] ? [0, 1] : [1, 0];
    const single = singles.find(({ grabs }) => grabs[0].origin === start[moving]);
    const rests = distances[other] < Math.min(TAP_SLOP, RESTING_SHARE * distances[moving]);
    if (!single || !rests) return pinch;
    return single.grabs[0].target.kind === 'tooth' ? ifPulled(single) : single;
  };
}

export const grabsAt = (scene: GraphScene, fingers: Finger[]): Grab[] =>
  fingers.flatMap((origin) => {
    const target = targetAt(scene, origin);
    return target ? [{ origin, target }] : [];
  });

/** Whether a finger that lands during a drag takes its target. Otherwise it rests, for Fine. */
export const joinsDrag = (target: Target, held: Target[]): boolean =>
  target.kind === 'node' || (target.kind === 'tooth' && held.some(({ kind }) => kind === 'tooth'));
