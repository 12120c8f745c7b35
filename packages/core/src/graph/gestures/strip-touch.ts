import { hzToMidi, pitchClassOf } from '../../music/pitch';
import { LIMITS } from '../../state/limits';
import { distance, hzAt, keyWidth, type Point } from '../plot';
import { snapHz } from '../snap';
import { FULL_VIEW, MIN_KEY_WIDTH, panView, viewAround } from '../viewport';
import { panning } from './pan';
import { SPENT, type Go, type Phase } from './phases';
import { KEY_HOLD_MS, TAP_SLOP, type GraphPort } from './port';
import { twoFingers } from './two-fingers';

/** The note strip, which shares the plot's frequency axis. */
export function onKey(port: GraphPort, origin: Point, go: Go): Phase {
  const { plot, scale, slot, bands, selection } = port.scene();
  const roomy = keyWidth(plot) >= MIN_KEY_WIDTH;
  const noteHz = snapHz(hzAt(plot, origin.x), 'notes', scale, LIMITS.freqHz);
  const band = bands.find(({ index }) => index === selection.primary);
  const midi = Math.round(hzToMidi(noteHz, scale.tuningA4Hz));
  const toggle = () => {
    port.toggleNote(slot, pitchClassOf(midi));
    go(SPENT);
  };
  const stopHold = roomy ? port.after(KEY_HOLD_MS, toggle) : undefined;
  if (roomy) port.showHeldKey(midi);
  return {
    move: ([finger]) =>
      distance(finger, origin) < TAP_SLOP ? undefined : panning(port, origin, finger),
    down: (fingers) => twoFingers(port, fingers),
    up() {
      if (!roomy) port.zoomIn(origin.x);
      else if (band) port.edit({ [band.index]: { freqHz: noteHz } });
      else port.askForBand();
      return SPENT;
    },
    leave() {
      stopHold?.();
      port.showHeldKey(null);
    },
  };
}

/** The overview of the whole axis. A finger carries its window; one that misses fetches it. */
export function onOverview(port: GraphPort, origin: Point): Phase {
  const { viewport, width } = port.scene().plot;
  const octaves = (points: number) => (points / width) * FULL_VIEW.span;
  const fraction = (octaves(origin.x) - viewport.start) / viewport.span;
  const grabbed =
    fraction >= 0 && fraction <= 1 ? viewport : viewAround(octaves(origin.x), 0.5, viewport.span);
  port.setViewport(grabbed);
  return {
    move: ([{ x }]) => void port.setViewport(panView(grabbed, octaves(x - origin.x))),
    down: (fingers) => twoFingers(port, fingers),
  };
}
