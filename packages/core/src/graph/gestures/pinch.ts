import { widened } from '../band-axes';
import { handleNear, handleOf, REACH, type Handle } from '../handles';
import { distance, octaveAt, type Point } from '../plot';
import { withPrimary } from '../selection';
import { viewAround } from '../viewport';
import { ENDED, type Stage } from './stages';
import { FINE_SPEED, TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { gripOn, handlesOf } from './target';

/** Q spans a ratio of 300 and a pinch about 4, so the band widens faster than the fingers. */
const WIDTH_EXPONENT = 1.5;

export const midpoint = ([a, b]: Point[]): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const spread = ([a, b]: Point[]): number => Math.max(TAP_SLOP, distance(a, b));

/** The handle that a pinch belongs to: one under either finger, or near their midpoint. */
function pinchedHandle(delegate: GraphDelegate, fingers: Point[]): Handle | null {
  const handles = handlesOf(delegate.scene());
  const { primary } = delegate.scene().selection;
  const found = [
    handleNear(handles, fingers[0], primary),
    handleNear(handles, fingers[1], primary),
    handleNear(handles, midpoint(fingers), primary, 1.5 * REACH),
  ].filter((handle) => handle !== null);
  return found.find(({ band }) => band.index === primary) ?? found[0] ?? null;
}

function widening(delegate: GraphDelegate, { band }: Handle, start: Point[]): Stage {
  const { plot, selection, abSide } = delegate.scene();
  let last = spread(start);
  let factor = 1;
  delegate.select(withPrimary(selection, band.index));
  return {
    move(fingers) {
      const scene = delegate.scene();
      const ratio = spread(fingers) / last;
      last = spread(fingers);
      if (scene.abSide !== abSide) return undefined;
      factor *= ratio ** (WIDTH_EXPONENT * (scene.fine ? FINE_SPEED : 1));
      delegate.edit({ [band.index]: widened(band, factor) });
      const finger = { x: midpoint(fingers).x, y: Math.min(fingers[0].y, fingers[1].y) };
      const phase = scene.fine ? 'fine' : 'moving';
      delegate.showGrips([gripOn(delegate.scene(), handleOf(plot, band), finger, phase)]);
      return undefined;
    },
  };
}

/** The frequency between the fingers stays between them, so two fingers pan as well. */
function zooming(delegate: GraphDelegate, start: Point[]): Stage {
  const { plot } = delegate.scene();
  const octave = octaveAt(plot, midpoint(start).x);
  return {
    move(fingers) {
      const span = (plot.viewport.span * spread(start)) / spread(fingers);
      delegate.setViewport(viewAround(octave, midpoint(fingers).x / plot.width, span));
      return undefined;
    },
  };
}

/** Two fingers change a band's width if they are on or around its node, and else the zoom. */
export function pinching(delegate: GraphDelegate, start: Finger[]): Stage {
  const handle = pinchedHandle(delegate, start);
  delegate.beginEdit();
  return {
    ...(handle ? widening(delegate, handle, start) : zooming(delegate, start)),
    up: (id) => (start.some((finger) => finger.id === id) ? ENDED : undefined),
    leave() {
      delegate.endEdit();
      delegate.showGrips([]);
    },
  };
}
