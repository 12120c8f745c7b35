import { widened } from '../band-axes';
import { handleNear, REACH, visibleHandles, type Handle } from '../handles';
import { distance, octaveAt, type Point } from '../plot';
import { viewAround } from '../viewport';
import { SPENT, type Phase } from './phases';
import { FINE_SPEED, TAP_SLOP, type GraphPort } from './port';

const TAP_MS = 500;
/** Two fingers that land and lift in one quick move slide further than one, and still mean a tap. */
const QUICK_MS = 250;
const QUICK_SLOP = 20;
/** Q spans a ratio of 300 and a pinch about 4, so the band widens faster than the fingers. */
const WIDTH_EXPONENT = 1.5;

const midpoint = ([a, b]: Point[]): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const spread = ([a, b]: Point[]): number => Math.max(TAP_SLOP, distance(a, b));

/** The node that a pinch belongs to: one under either finger, or near their midpoint. */
function pinchedNode(port: GraphPort, fingers: Point[]): Handle | null {
  const { plot, bands, selectedIndex } = port.scene();
  const handles = visibleHandles(plot, bands, selectedIndex);
  const found = [
    handleNear(handles, fingers[0], selectedIndex),
    handleNear(handles, fingers[1], selectedIndex),
    handleNear(handles, midpoint(fingers), selectedIndex, 1.5 * REACH),
  ].filter((handle) => handle !== null);
  return found.find(({ band }) => band.index === selectedIndex) ?? found[0] ?? null;
}

function widening(port: GraphPort, { band }: Handle, start: Point[]): Phase {
  let last = spread(start);
  let factor = 1;
  port.select(band.index);
  port.beginEdit();
  return {
    move(fingers) {
      const { fine } = port.scene();
      factor *= (spread(fingers) / last) ** (WIDTH_EXPONENT * (fine ? FINE_SPEED : 1));
      last = spread(fingers);
      port.edit(band.index, widened(band, factor));
      const finger = { x: midpoint(fingers).x, y: Math.min(fingers[0].y, fingers[1].y) };
      port.showGrip({ index: band.index, kind: 'node', finger, phase: fine ? 'fine' : 'moving' });
      return undefined;
    },
    leave() {
      port.endEdit();
      port.showGrip(null);
    },
  };
}

/** The frequency between the fingers stays between them, so two fingers pan as well. */
function zooming(port: GraphPort, start: Point[]): Phase {
  const { plot } = port.scene();
  const octave = octaveAt(plot, midpoint(start).x);
  return {
    move(fingers) {
      const span = (plot.viewport.span * spread(start)) / spread(fingers);
      port.setViewport(viewAround(octave, midpoint(fingers).x / plot.width, span));
      return undefined;
    },
  };
}

/** Two fingers are down and have not moved yet: a tap, or the start of a pinch. */
export function twoFingers(port: GraphPort, start: Point[]): Phase {
  const { plot, selectedIndex } = port.scene();
  const node = pinchedNode(port, start);
  let pinch: Phase | undefined;
  let farthest = 0;
  /** How far the fingers may have moved if lifting them is to count as a tap. */
  let slop = QUICK_SLOP;
  const timers = [
    port.after(QUICK_MS, () => (slop = TAP_SLOP)),
    port.after(TAP_MS, () => (slop = 0)),
  ];

  function lastFinger(from: Point): Phase {
    let quick = true;
    return {
      move: ([finger]) => (distance(finger, from) < QUICK_SLOP ? undefined : SPENT),
      down: (fingers) => twoFingers(port, fingers),
      up() {
        if (quick) port.toggleZoom(midpoint(start).x);
        return SPENT;
      },
      leave: port.after(TAP_MS, () => (quick = false)),
    };
  }

  return {
    move(fingers) {
      const travels = start.map((from, place) => distance(from, fingers[place]));
      if (Math.max(...travels) >= TAP_SLOP) {
        pinch ??= node ? widening(port, node, start) : zooming(port, start);
      }
      farthest = Math.max(
        farthest,
        ...travels,
        pinch ? Math.abs(spread(fingers) - spread(start)) : 0,
      );
      return pinch?.move?.(fingers);
    },
    down: () => (pinch ? undefined : SPENT),
    up(place) {
      if (place > 1) return undefined;
      if (farthest >= slop) return SPENT;
      if (pinch && node) port.revertEdit();
      port.select(selectedIndex);
      port.setViewport(plot.viewport);
      return lastFinger(start[1 - place]);
    },
    leave() {
      for (const stop of timers) stop();
      pinch?.leave?.();
    },
  };
}
