import { pitchClassOf } from '../../music/pitch';
import { resetHandle } from '../band-axes';
import { handleNear, overlapping, type Handle } from '../handles';
import { distance, type Point } from '../plot';
import { selectionOf, toggleSelected } from '../selection';
import { type Cancel, type GraphDelegate } from './delegate';
import { handlesOf, targetAt, type Target } from './target';

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 12;

export type Taps = ReturnType<typeof createTaps>;

const idOf = (target: Target) =>
  `${target.band.index} ${target.kind === 'tooth' ? target.midi : target.kind}`;

/** Decides which target a finger means, and what a tap on it does, from the taps before it. */
export function createTaps(delegate: GraphDelegate) {
  /** Where taps are cycling through a pile of nodes. Its members are looked up at each tap. */
  let pileSpot: Point | null = null;
  let justTappedId: string | null = null;
  let justTappedEmptyAt: Point | null = null;
  let stopTimer: Cancel | undefined;

  const earlierSpot = (point: Point) =>
    pileSpot && distance(point, pileSpot) <= SAME_SPOT ? pileSpot : null;

  /** The node nearest to a point, with those that overlap it. */
  function pileAt(point: Point): Handle[] {
    const handles = handlesOf(delegate.scene());
    const nearest = handleNear(handles, point, null);
    return nearest ? overlapping(handles, nearest) : [];
  }

  function forget() {
    stopTimer?.();
    pileSpot = justTappedId = justTappedEmptyAt = null;
  }

  /** The node that taps chose from a pile is the one that a finger on that spot grabs. */
  function target(point: Point): Target | null {
    const scene = delegate.scene();
    const nearest = targetAt(scene, point);
    const spot = earlierSpot(point);
    if (nearest?.kind !== 'node' || !spot) return nearest;
    return pileAt(spot).find(({ band }) => band.index === scene.selection.primary) ?? nearest;
  }

  function reset(tapped: Target) {
    if (tapped.kind === 'tooth')
      delegate.setNoteAmount(delegate.scene().slot, pitchClassOf(tapped.midi), 1);
    else delegate.edit({ [tapped.band.index]: resetHandle(tapped.band, tapped.kind) });
  }

  function tap(tapped: Target, point: Point) {
    const { selection, selecting } = delegate.scene();
    const { index } = tapped.band;
    const isNode = tapped.kind === 'node';
    const twice = justTappedId === idOf(tapped);
    const spot = earlierSpot(point) ?? point;
    const pile = isNode ? pileAt(spot).map(({ band }) => band.index) : [];
    forget();

    if (isNode && selecting) {
      delegate.select(toggleSelected(selection, [index, ...pile]));
    } else if (pile.length > 1) {
      const next = pile.find((each) => each > index) ?? pile[0];
      delegate.select(selectionOf([index === selection.primary ? next : index]));
      pileSpot = spot;
    } else if (twice) {
      reset(tapped);
    } else {
      if (isNode) delegate.select(selectionOf([index]));
      justTappedId = idOf(tapped);
      stopTimer = delegate.after(DOUBLE_TAP_MS, forget);
    }
  }

  /** A double tap on the empty graph acts once, so that it adds one band and not a pile. */
  function tapEmpty(point: Point, act: () => void) {
    const twice = justTappedEmptyAt && distance(point, justTappedEmptyAt) <= SAME_SPOT;
    forget();
    if (twice) return;
    act();
    justTappedEmptyAt = point;
    stopTimer = delegate.after(DOUBLE_TAP_MS, forget);
  }

  return { target, tap, tapEmpty, forget };
}
