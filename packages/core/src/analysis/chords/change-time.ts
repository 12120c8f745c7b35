import { clamp } from '../../math';
import { FRAMES_PER_SEC } from '../key/partial-tracker';
import { sum } from '../key/vectors';
import type { ScoredFrame } from './score-frames';

export interface HeldChord {
  /** An index of `DETECTED_CHORDS`. */
  chord: number;
  frames: readonly ScoredFrame[];
}

const ONSET_REACH_SEC = 0.08;
const WEAKEST_ONSET = 0.4;

/** A change moves to an attack nearby. The further off that is, the sharper it must be. */
export function snapToOnset(roughSec: number, frames: readonly ScoredFrame[]): number {
  const pull = ({ atSec, strength }: ScoredFrame['onset']) =>
    strength * Math.exp(-(((atSec - roughSec) / ONSET_REACH_SEC) ** 2));
  return frames
    .map((frame) => frame.onset)
    .reduce((a, b) => (pull(b) > pull(a) ? b : a), { atSec: roughSec, strength: WEAKEST_ONSET })
    .atSec;
}

/** When the old sound ends, given the part of each frame that it fills. */
const crossingSec = (frames: ScoredFrame[], oldPart: (frame: ScoredFrame) => number): number =>
  frames[frames.length - 1].atSec +
  (0.5 - frames.length + sum(frames.map(oldPart))) / FRAMES_PER_SEC;

/** Where a spectrum lies on the line from `next` (0) to `old` (1). */
function likeness(spectrum: Float32Array, old: Float32Array, next: Float32Array): number {
  let [along, length] = [0, 0];
  for (let bin = 0; bin < spectrum.length; bin++) {
    along += (spectrum[bin] - next[bin]) * (old[bin] - next[bin]);
    length += (old[bin] - next[bin]) ** 2;
  }
  return clamp(along / (length || 1), 0, 1);
}

/**
 * Where the two chords' chances cross. If they jump between two frames, they give only a coarse
 * time, and it moves half way to where the spectra cross.
 */
export function changeSec(before: HeldChord, after: HeldChord): number {
  const around = (back: number, on: number) => [
    ...before.frames.slice(-back),
    ...after.frames.slice(0, on),
  ];
  const oldChance = ({ chordChances }: ScoredFrame) => {
    const [old, next] = [chordChances[before.chord], chordChances[after.chord]];
    return old / (old + next || 1);
  };
  const sides = around(1, 1);
  const byChance = crossingSec(sides, oldChance);
  const near = around(3, 2);
  const bySpectrum = crossingSec(near, ({ pitchSpectrum }) =>
    likeness(pitchSpectrum, near[0].pitchSpectrum, near[near.length - 1].pitchSpectrum),
  );
  const jump = Math.abs(oldChance(sides[0]) - oldChance(sides[1]));
  return snapToOnset(byChance + (jump / 2) * (bySpectrum - byChance), around(4, 2));
}
