import { hzToMidi, pitchClassOf } from '../../music/pitch';
import { LIMITS } from '../../state/limits';
import { distance, hzAt, keyWidth } from '../plot';
import { snapHz } from '../snap';
import { FULL_VIEW, MIN_KEY_WIDTH, panView, viewAround } from '../viewport';
import { panning } from './pan';
import { runPhases, SPENT } from './phases';
import { zooming } from './pinch';
import { HOLD_MS, TAP_SLOP, type GraphPort, type TouchInput } from './port';

/** The note strip, which shares the plot's frequency axis. */
export function createKeyTouch(port: GraphPort): TouchInput {
  return runPhases((origin, go) => {
    const { plot, scale, bands, selectedIndex } = port.scene();
    const roomy = keyWidth(plot) >= MIN_KEY_WIDTH;
    const noteHz = snapHz(hzAt(plot, origin.x), 'notes', scale, LIMITS.freqHz);
    const band = bands.find(({ index }) => index === selectedIndex);
    const toggle = () => {
      port.toggleNote(pitchClassOf(Math.round(hzToMidi(noteHz, scale.tuningA4Hz))));
      go(SPENT);
    };
    return {
      move: ([finger]) =>
        distance(finger, origin) < TAP_SLOP ? undefined : panning(port, origin, finger),
      down: (fingers) => zooming(port, fingers),
      up() {
        if (!roomy) port.zoomIn(origin.x);
        else if (band) port.edit(band.index, { freqHz: noteHz });
        else port.askForBand();
        return SPENT;
      },
      leave: roomy ? port.after(HOLD_MS, toggle) : undefined,
    };
  });
}

/** The overview of the whole axis. A finger carries its window; one that misses fetches it. */
export function createOverviewTouch(port: GraphPort): TouchInput {
  return runPhases((origin) => {
    const { viewport, width } = port.scene().plot;
    const octaves = (points: number) => (points / width) * FULL_VIEW.span;
    const fraction = (octaves(origin.x) - viewport.start) / viewport.span;
    const grabbed =
      fraction >= 0 && fraction <= 1 ? viewport : viewAround(octaves(origin.x), 0.5, viewport.span);
    port.setViewport(grabbed);
    return {
      move: ([{ x }]) => void port.setViewport(panView(grabbed, octaves(x - origin.x))),
      up: (place) => (place === 0 ? SPENT : undefined),
    };
  });
}
