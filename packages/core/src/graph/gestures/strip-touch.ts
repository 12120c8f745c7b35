import { hzToMidi, pitchClassOf } from '../../music/pitch';
import { LIMITS } from '../../state/limits';
import { distance, hzAt, keyWidth, type Point } from '../plot';
import { snapHz } from '../snap';
import { FULL_VIEW, MIN_KEY_WIDTH, panView, viewAround } from '../viewport';
import { toothOfKey } from './intent';
import { ENDED, START_OVER, type EnterStage, type Stage } from './stages';
import { KEY_HOLD_MS, TAP_SLOP, type Finger, type GraphDelegate } from './delegate';
import { beginStroke } from './stroke';

/** The note strip, which shares the plot's frequency axis. */
export function onKey(delegate: GraphDelegate, origin: Finger, enter: EnterStage): Stage {
  const { plot, scale, slot, bands, selection } = delegate.scene();
  const keysAreWide = keyWidth(plot) >= MIN_KEY_WIDTH;
  const noteHz = snapHz(hzAt(plot, origin.x), 'notes', scale, LIMITS.freqHz);
  const band = bands.find(({ index }) => index === selection.primary);
  const midi = Math.round(hzToMidi(noteHz, scale.tuningA4Hz));
  const toggle = () => {
    delegate.toggleNote(slot, pitchClassOf(midi));
    enter(ENDED);
  };
  const stopHold = keysAreWide ? delegate.after(KEY_HOLD_MS, toggle) : undefined;
  if (keysAreWide) delegate.showHeldKey(midi);
  const tooth = toothOfKey(delegate.scene(), origin);
  const sliding = {
    move: ([finger]: Finger[]) => beginStroke(delegate, tooth, origin, finger),
    down: () => START_OVER,
  };
  return {
    move: (fingers) =>
      distance(fingers[0], origin) < TAP_SLOP ? undefined : (sliding.move(fingers) ?? sliding),
    down: () => START_OVER,
    up() {
      if (!keysAreWide) delegate.zoomIn(origin.x);
      else if (band) delegate.edit({ [band.index]: { freqHz: noteHz } });
      else delegate.askForBand();
      return ENDED;
    },
    leave() {
      stopHold?.();
      delegate.showHeldKey(null);
    },
  };
}

/** The overview of the whole axis. A drag moves its window, and a touch beside the window centres it there. */
export function onOverview(delegate: GraphDelegate, origin: Point): Stage {
  const { viewport, width } = delegate.scene().plot;
  const octaves = (points: number) => (points / width) * FULL_VIEW.span;
  const fraction = (octaves(origin.x) - viewport.start) / viewport.span;
  const grabbed =
    fraction >= 0 && fraction <= 1 ? viewport : viewAround(octaves(origin.x), 0.5, viewport.span);
  delegate.setViewport(grabbed);
  return {
    move: ([{ x }]) => void delegate.setViewport(panView(grabbed, octaves(x - origin.x))),
    down: () => START_OVER,
  };
}
