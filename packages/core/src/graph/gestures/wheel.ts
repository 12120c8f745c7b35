import { widened } from '../band-axes';
import { handleNear, handleOf, visibleHandles, type Handle } from '../handles';
import { octaveAt, pointsPerOctave, type Point } from '../plot';
import { withPrimary } from '../selection';
import { panView, viewAround } from '../viewport';
import { widthField } from '../../state/band-traits';
import { FINE_SPEED, type Cancel, type GraphDelegate } from './delegate';
import { gripOn } from './target';

const PAUSE_MS = 300;
/** How far the wheel turns, in points, to double each value. A mouse's notch is about 100. */
const DOUBLING = { q: 400, slopeDbOct: 110, span: 400 };

/** Wheel turns that follow each other closely keep their target, even if a node slides past. */
export function createWheel(delegate: GraphDelegate) {
  let turn: { node: Handle | null; factor: number } | null = null;
  let stopTimer: Cancel | undefined;

  // A trackpad's pinch comes as a wheel whose spreading is upward; on a node it must widen.
  return (point: Point, delta: Point, isPinch = false) => {
    const { plot, bands, selection, fine } = delegate.scene();
    const { primary } = selection;
    const hit = handleNear(visibleHandles(plot, bands, primary), point, primary);
    if (!turn || (turn.node && turn.node.band.index !== hit?.band.index)) {
      delegate.showGrips([]);
      turn = { node: hit, factor: 1 };
    }
    stopTimer?.();
    stopTimer = delegate.after(PAUSE_MS, () => {
      if (turn?.node) delegate.showGrips([]);
      turn = null;
    });

    if (turn.node) {
      const { band } = turn.node;
      const field = widthField(band);
      // With Shift held, browsers report a wheel's turn as sideways.
      const turned = (delta.y || delta.x) * (fine && field === 'q' ? FINE_SPEED : 1);
      turn.factor *= 2 ** ((isPinch ? -turned : turned) / DOUBLING[field]);
      delegate.select(withPrimary(selection, band.index));
      delegate.edit({ [band.index]: widened(band, turn.factor) }, `wheel ${band.index}`);
      delegate.showGrips([gripOn(delegate.scene(), handleOf(plot, band), point, 'moving')]);
    } else if (Math.abs(delta.x) > Math.abs(delta.y)) {
      delegate.setViewport(panView(plot.viewport, delta.x / pointsPerOctave(plot)));
    } else {
      const span = plot.viewport.span * 2 ** (delta.y / DOUBLING.span);
      delegate.setViewport(viewAround(octaveAt(plot, point.x), point.x / plot.width, span));
    }
  };
}
