import { followsChords, harmonyAt, NO_CHORD, withChord } from '../../state';
import type { Harmony, PluginState, Scale } from '../../state';
import type { Spectrogram } from '../song/spectrogram';

/** Each chord costs a curve at every step of a drag, so rarer ones count as no chord. */
const MAX_CHORDS = 24;

export interface ScaleFrames {
  /** With its chord, if a band follows the chords. */
  scale: Scale;
  frames: number[];
}

function group(scales: Scale[]): ScaleFrames[] {
  const groups = new Map<Scale, ScaleFrames>();
  scales.forEach((scale, frame) => {
    if (!groups.has(scale)) groups.set(scale, { scale, frames: [] });
    groups.get(scale)?.frames.push(frame);
  });
  return [...groups.values()].sort((a, b) => b.frames.length - a.frames.length);
}

/** Groups a spectrogram's frames by the scale and chord that sound at their centres. */
export function framesByScale(
  { frames, hopSec }: Spectrogram,
  { bands, scaleSlots, activeSlot }: PluginState,
  harmony: Harmony,
): ScaleFrames[] {
  const hasChords = bands.some((band) => band.enabled && followsChords(band));
  const moments = frames.map((_, frame) => harmonyAt(harmony, frame * hopSec));
  const keys = moments.map(({ slot }) => scaleSlots[slot ?? activeSlot].scale);
  const scales = keys.map((key, i) => withChord(key, hasChords ? moments[i].chord : NO_CHORD));
  const rare = new Set(
    group(scales)
      .slice(MAX_CHORDS)
      .map(({ scale }) => scale),
  );
  return group(scales.map((scale, i) => (rare.has(scale) ? keys[i] : scale)));
}
