import { clamp } from '../../math';
import type { BandPatches } from '../../state/band-edits';
import { followersOf } from '../group-move';
import { distance, pointsPerOctave, type Point } from '../plot';
import { withPrimary } from '../selection';
import { panView } from '../viewport';
import { dragHandle, type FingerDrag } from './handle-drag';
import { joinsDrag, targetAt } from './intent';
import { RESTING, START_OVER, type Stage } from './stages';
import { FINE_SPEED, TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { gripOn, subjectOf, type Grab } from './target';
import { dragTooth } from './tooth-drag';

/** A finger that has come to rest on a handle carries it once it moves this far. */
export const DRAG_SLOP = 4;
const EDGE_ZONE = 36;
const EDGE_POINTS_PER_MS = 0.45;

interface Hold extends Grab {
  drag: FingerDrag;
  finger: Point;
  /** It edits nothing until the finger has gone this far from `origin`. */
  slop: number;
  farthest: number;
}

/**
 * Each finger drags what it grabbed, all as one undo step. While an extra finger is down on
 * nothing, the drags run at `FINE_SPEED`.
 */
export function dragging(delegate: GraphDelegate, grabs: Grab[], fingers: Finger[]): Stage {
  const { abSide, selection: formerSelection } = delegate.scene();
  const holds = new Map<number, Hold>();
  let fingerCount = fingers.length;

  /** Collects all fingers' edits of one move, so that the store's listeners run only once. */
  let patches: BandPatches | null = null;
  const gathering: GraphDelegate = {
    ...delegate,
    edit: (more) => (patches = { ...patches, ...more }),
  };

  const speed = () => (fingerCount > holds.size || delegate.scene().fine ? FINE_SPEED : 1);
  /** The drag edits nothing while A/B is switched to the other side. */
  const isPaused = () => delegate.scene().abSide !== abSide;

  const heldTargets = () => [...holds.values()].map(({ target }) => target);

  function grab({ origin, target }: Grab, isAlone: boolean) {
    const { index } = target.band;
    if (heldTargets().map(subjectOf).includes(subjectOf(target))) return;
    for (const { drag } of holds.values()) drag.dropFollower?.(index);
    const { bands, selection } = delegate.scene();
    const followers = isAlone && target.kind === 'node' ? followersOf(index, bands, selection) : [];
    const drag =
      target.kind === 'tooth'
        ? dragTooth(delegate, target, origin)
        : dragHandle(gathering, target, origin, followers);
    const slop = isAlone ? DRAG_SLOP : TAP_SLOP;
    holds.set(origin.id, { origin, target, drag, finger: origin, slop, farthest: 0 });
  }

  function follow(hold: Hold, finger: Point) {
    if (finger.x === hold.finger.x && finger.y === hold.finger.y) return;
    const { plot, selection } = delegate.scene();
    hold.finger = finger;
    if (isPaused()) return hold.drag.follow(finger, plot, 0);
    const wasStill = hold.farthest < hold.slop;
    hold.farthest = Math.max(hold.farthest, distance(finger, hold.origin));
    if (hold.farthest < hold.slop) return;
    hold.drag.follow(finger, plot, speed());
    if (wasStill) delegate.select(withPrimary(selection, hold.target.band.index));
    hold.drag.apply();
  }

  /** Sends the collected edits, and updates the halos and the readout. */
  function show() {
    if (patches) delegate.edit(patches);
    patches = null;
    const scene = delegate.scene();
    const phase = speed() < 1 ? 'fine' : 'moving';
    const grips = [...holds.values()].map((hold) => gripOn(scene, hold.target, hold.finger, phase));
    // The readout shows the last grip, which should be the band that the bar shows too.
    const isPrimary = ({ index }: { index: number }) => Number(index === scene.selection.primary);
    delegate.showGrips(grips.sort((a, b) => isPrimary(a) - isPrimary(b)));
  }

  const onlyHold = () => (holds.size === 1 ? [...holds.values()][0] : undefined);
  let canTakeBack = fingers.length === 1;
  /** Reverts a one-finger drag that is still within `TAP_SLOP`, as when it begins a pinch. */
  function takeBackIfUnmoved() {
    if (!canTakeBack || (onlyHold()?.farthest ?? 0) >= TAP_SLOP) return false;
    delegate.revertEdit();
    delegate.select(formerSelection);
    return true;
  }

  /** Only for one hold: scrolling would pull other nodes from under their fingers. */
  function scrollAtEdge(elapsedMs: number) {
    const hold = onlyHold();
    if (!hold?.drag.movesSideways?.() || isPaused()) return;
    const { finger, origin, drag } = hold;
    const { plot } = delegate.scene();
    const depth = finger.x - clamp(finger.x, EDGE_ZONE, plot.width - EDGE_ZONE);
    if (hold.farthest < hold.slop || depth * (finger.x - origin.x) <= 0) return;
    const points = clamp(depth / EDGE_ZONE, -1, 1) * EDGE_POINTS_PER_MS * elapsedMs * speed();
    const next = panView(plot.viewport, points / pointsPerOctave(plot));
    if (next.start === plot.viewport.start) return;
    delegate.setViewport(next);
    drag.scroll?.(next.start - plot.viewport.start);
    drag.apply();
    show();
  }

  function move(moved: Finger[]) {
    for (const finger of moved) {
      const hold = holds.get(finger.id);
      if (hold) follow(hold, finger);
    }
    show();
    return undefined;
  }

  delegate.beginEdit();
  for (const each of grabs) grab(each, grabs.length === 1);
  const stopScrolling = delegate.eachFrame(scrollAtEdge);
  move(fingers);

  return {
    move,
    down(touching) {
      if (takeBackIfUnmoved()) return START_OVER;
      canTakeBack = false;
      fingerCount = touching.length;
      const origin = touching[touching.length - 1];
      const target = targetAt(delegate.scene(), origin);
      if (target && joinsDrag(target, heldTargets()) && !isPaused())
        grab({ origin, target }, false);
      show();
      return undefined;
    },
    up(id, left) {
      holds.delete(id);
      if (holds.size === 0) return RESTING;
      fingerCount = left.length;
      show();
      return undefined;
    },
    cancel: takeBackIfUnmoved,
    leave() {
      stopScrolling();
      delegate.endEdit();
      delegate.showGrips([]);
    },
  };
}
