import { pitchClassOf } from '../../music/pitch';
import { resetHandle } from '../band-axes';
import { handleNear, overlapping, type Handle } from '../handles';
import { distance, hzAt, type Point } from '../plot';
import { selectedAmong, selectionOf, toggleSelected, withPrimary } from '../selection';
import { snapHz } from '../snap';
import { viewRangeHz } from '../viewport';
import { type Cancel, type GraphDelegate } from './delegate';
import { tapIntent, targetAt } from './intent';
import { handlesOf, type Target } from './target';

const DOUBLE_TAP_MS = 350;
/** Two taps at one place may land this far apart. */
const SAME_SPOT = 24;

export type TapHandler = ReturnType<typeof createTapHandler>;

const idOf = (target: Target) =>
  `${target.band.index} ${target.kind === 'tooth' ? target.midi : target.kind}`;

/** Carries out taps, and remembers what the next touch needs to know of them. */
export function createTapHandler(delegate: GraphDelegate) {
  /** Where taps are cycling through a pile of nodes. Its members are looked up at each tap. */
  let pileSpot: Point | null = null;
  let justTappedId: string | null = null;
  let justTappedEmpty: { at: Point; added: number | null } | null = null;
  let stopTimer: Cancel | undefined;

  const earlierSpot = (point: Point) =>
    pileSpot && distance(point, pileSpot) <= SAME_SPOT / 2 ? pileSpot : null;

  /** The node nearest to a point, with those that overlap it. */
  function pileAt(point: Point): Handle[] {
    const handles = handlesOf(delegate.scene());
    const nearest = handleNear(handles, point, null);
    return nearest ? overlapping(handles, nearest) : [];
  }

  function forget() {
    stopTimer?.();
    pileSpot = justTappedId = justTappedEmpty = null;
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

  function tapTarget(tapped: Target, point: Point) {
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
      delegate.select(isNode ? selectionOf([index]) : withPrimary(selection, index));
      justTappedId = idOf(tapped);
      stopTimer = delegate.after(DOUBLE_TAP_MS, forget);
    }
  }

  const repeatsEmptyTap = (point: Point) =>
    justTappedEmpty !== null && distance(point, justTappedEmpty.at) <= SAME_SPOT;

  /** Ends a selection of several, or else adds a band if the tap can mean nothing else. */
  function tapEmpty(point: Point, isClear: boolean) {
    const { plot, bands, selection, selecting, snap, scale } = delegate.scene();
    const freqHz = snapHz(hzAt(plot, point.x), snap, scale, viewRangeHz(plot.viewport));
    const deselects = selecting || selectedAmong(bands, selection).length > 1;
    if (deselects) delegate.select(selectionOf([]));
    return !deselects && isClear ? delegate.add(freqHz) : null;
  }

  function tap(point: Point, landedOn: Target | null) {
    if (delegate.isPaired()) return delegate.toggleZoom(point.x);
    const intent = tapIntent(delegate.scene(), point, landedOn);
    if (intent.kind === 'target') return tapTarget(intent.target, point);
    forget();
    if (intent.kind === 'narrowKeys') return delegate.zoomIn(point.x);
    if (intent.kind === 'area') intent.area.onTap?.();
    const added = intent.kind === 'area' ? null : tapEmpty(point, intent.kind === 'empty');
    justTappedEmpty = { at: point, added };
    stopTimer = delegate.after(DOUBLE_TAP_MS, forget);
  }

  /**
   * What a finger that lands here holds, and what its tap does. The second touch of a double tap on
   * the empty graph adds nothing more, and holds the band that the first one added.
   */
  function land(point: Point): { target: Target | null; tap?: () => void } {
    if (repeatsEmptyTap(point)) {
      const nodes = handlesOf(delegate.scene());
      return { target: nodes.find(({ band }) => band.index === justTappedEmpty?.added) ?? null };
    }
    const landedOn = target(point);
    return { target: landedOn, tap: () => tap(point, landedOn) };
  }

  return { land, forget };
}
