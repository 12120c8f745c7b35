import { clampTo, type Range } from '../math';
import { hzToMidi, midiToHz, pitchClassOf } from '../music/pitch';
import type { Scale } from '../state/types';

export const SNAP_MODES = ['off', 'notes', 'key'] as const;
export type SnapMode = (typeof SNAP_MODES)[number];

/** The nearest frequency within `range` that the mode allows. A key with no notes allows any note. */
export function snapHz(freqHz: number, mode: SnapMode, scale: Scale, range: Range): number {
  const free = clampTo(freqHz, range);
  if (mode === 'off') return free;
  const anyNote = mode === 'notes' || !scale.notes.includes(true);
  const exact = hzToMidi(free, scale.tuningA4Hz);
  let best = free;
  let bestSemitones = Infinity;
  for (let midi = Math.round(exact) - 12; midi <= exact + 13; midi++) {
    const noteHz = midiToHz(midi, scale.tuningA4Hz);
    const allowed =
      (anyNote || scale.notes[pitchClassOf(midi)]) && clampTo(noteHz, range) === noteHz;
    if (allowed && Math.abs(midi - exact) < bestSemitones) {
      best = noteHz;
      bestSemitones = Math.abs(midi - exact);
    }
  }
  return best;
}
