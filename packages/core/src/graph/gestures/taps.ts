import { withHeight } from '../band-axes';
import { handleNear, overlapping, visibleHandles, type Handle } from '../handles';
import { distance, type Point } from '../plot';
import type { Cancel, GraphPort } from './port';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 12;

export type Taps = ReturnType<typeof createTaps>;

/** Decides which handle a finger means, and what a tap on it does, from the taps before it. */
export function createTaps(port: GraphPort) {
  /** While taps cycle through a pile of nodes: where, and which nodes. */
  let pile: { at: Point; indexes: number[] } | null = null;
  let justTapped: Handle | null = null;
  let justAddedAt: Point | null = null;
  let stopTimer: Cancel | undefined;

  const handles = () => {
    const { plot, bands, selectedIndex } = port.scene();
    return visibleHandles(plot, bands, selectedIndex);
  };
  const onPile = (point: Point) => (pile && distance(point, pile.at) <= SAME_SPOT ? pile : null);

  function forget() {
    stopTimer?.();
    pile = justTapped = justAddedAt = null;
  }

  /** The node that taps chose from a pile is the one that a finger on that spot grabs. */
  function target(point: Point): Handle | null {
    const { selectedIndex } = port.scene();
    const all = handles();
    const nearest = handleNear(all, point, selectedIndex);
    if (nearest?.kind !== 'node' || !onPile(point)) return nearest;
    return overlapping(all, nearest).find(({ band }) => band.index === selectedIndex) ?? nearest;
  }

  function tap(handle: Handle, point: Point) {
    const { band, kind } = handle;
    const twice = justTapped?.band.index === band.index && justTapped.kind === kind;
    const neighbours = kind === 'node' ? overlapping(handles(), handle) : [];
    const earlier = onPile(point)?.indexes;
    forget();

    if (neighbours.length > 1) {
      const indexes = earlier ?? neighbours.map((node) => node.band.index);
      const again = band.index === port.scene().selectedIndex;
      const next = indexes.find((index) => index > band.index) ?? indexes[0];
      port.select(again ? next : band.index);
      pile = { at: point, indexes };
    } else if (twice) {
      port.edit(band.index, withHeight(band, kind, 0));
    } else {
      port.select(band.index);
      justTapped = handle;
      stopTimer = port.after(DOUBLE_TAP_MS, forget);
    }
  }

  /** A double tap on the empty graph adds one band, and not two in a pile. */
  function tapEmpty(point: Point, add: () => void) {
    const twice = justAddedAt && distance(point, justAddedAt) <= SAME_SPOT;
    forget();
    if (twice) return;
    add();
    justAddedAt = point;
    stopTimer = port.after(DOUBLE_TAP_MS, forget);
  }

  return { target, tap, tapEmpty, forget };
}
