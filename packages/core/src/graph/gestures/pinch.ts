import { widened } from '../band-axes';
import { handleOf, type Handle } from '../handles';
import { distance, octaveAt, type Point } from '../plot';
import { withPrimary } from '../selection';
import { viewAround } from '../viewport';
import { ENDED, type Stage } from './stages';
import { FINE_SPEED, TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { midpoint } from './intent';
import { gripOn } from './target';

/** Q spans a ratio of 300 and a pinch about 4, so the band widens faster than the fingers. */
const WIDTH_EXPONENT = 1.5;

export const spread = ([a, b]: Point[]): number => Math.max(TAP_SLOP, distance(a, b));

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

/** Two fingers change the width of a handle's band, or with no handle the zoom. */
export function pinching(delegate: GraphDelegate, handle: Handle | null, start: Finger[]): Stage {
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
