import { clamp } from '../../math';
import type { Handle } from '../handles';
import { distance, pointsPerOctave, type Point } from '../plot';
import { panView } from '../viewport';
import { trackDrag } from './drag-track';
import { SPENT, type Phase } from './phases';
import { twoFingers } from './pinch';
import { FINE_SPEED, TAP_SLOP, type GraphPort } from './port';

/** A finger that has come to rest on a handle carries it once it moves this far. */
export const DRAG_SLOP = 4;
const EDGE_ZONE = 36;
const EDGE_POINTS_PER_MS = 0.45;

/**
 * A finger holds a handle. The caller has begun the edit, and this stage ends it.
 * `formerIndex` is the selection to go back to if the touch turns out to be half of a pinch.
 */
export function dragging(
  port: GraphPort,
  handle: Handle,
  origin: Point,
  formerIndex: number | null,
): Phase {
  const { index } = handle.band;
  const track = trackDrag(handle, origin, port.scene().plot);
  let finger = origin;
  let fingerCount = 1;
  let farthest = 0;

  const speed = () => (fingerCount > 1 || port.scene().fine ? FINE_SPEED : 1);
  function show() {
    if (farthest >= DRAG_SLOP) port.edit(index, track.patch(port.scene()));
    port.showGrip({ index, kind: handle.kind, finger, phase: speed() < 1 ? 'fine' : 'moving' });
  }

  function takeBackIfUnmoved() {
    if (farthest >= TAP_SLOP) return false;
    port.revertEdit();
    port.select(formerIndex);
    return true;
  }

  function scrollAtEdge(elapsedMs: number) {
    const { plot } = port.scene();
    const depth = finger.x - clamp(finger.x, EDGE_ZONE, plot.width - EDGE_ZONE);
    if (!track.movesSideways() || depth * (finger.x - origin.x) <= 0) return;
    const points = clamp(depth / EDGE_ZONE, -1, 1) * EDGE_POINTS_PER_MS * elapsedMs * speed();
    const next = panView(plot.viewport, points / pointsPerOctave(plot));
    if (next.start === plot.viewport.start) return;
    port.setViewport(next);
    track.carry(next.start - plot.viewport.start);
    show();
  }
  const stopScrolling = port.eachFrame(scrollAtEdge);

  return {
    move(fingers) {
      [finger] = fingers;
      farthest = Math.max(farthest, distance(finger, origin));
      track.follow(finger, port.scene().plot, speed());
      show();
      return undefined;
    },
    down(fingers) {
      if (takeBackIfUnmoved()) return twoFingers(port, fingers);
      fingerCount = fingers.length;
      show();
      return undefined;
    },
    up(place, fingers) {
      if (place === 0) return SPENT;
      fingerCount = fingers.length;
      show();
      return undefined;
    },
    cancel: takeBackIfUnmoved,
    leave() {
      stopScrolling();
      port.endEdit();
      port.showGrip(null);
    },
  };
}
