import { pitchClassOf } from '../../music';
import { NOTE_RANGE, type Partials } from './partials';
import { percentile90, weightedSum, sum, unit } from './vectors';

const NOTE_COUNT = NOTE_RANGE.max - NOTE_RANGE.min + 1;
/** Notes this far under the music's loud notes are hum, leakage or the room. */
const NOTE_FLOOR = 0.01;
/** Frames on each side that are heard as one harmony, so that an arpeggio is a chord. */
const HARMONY_REACH = 2;

export interface Chromagram {
  /** The twelve pitch classes around each frame, as a vector of length one. */
  harmonies: number[][];
  /** How much each frame counts, 0 to 1: nothing without notes, and no more for being loud. */
  weights: number[];
  /** Each pitch class's share of the whole. */
  shares: number[];
}

/**
 * Adds a frame's partials to its notes, from `at` on, and returns the loudest note. A partial counts
 * less the further it is from a note, and not at all halfway between two.
 */
function addNotes(notes: Float32Array, at: number, partials: Partials, offsetSemitones: number) {
  const { pitches, amplitudes } = partials;
  let loudest = 0;
  for (let i = 0; i < pitches.length; i++) {
    const pitch = pitches[i] - offsetSemitones - NOTE_RANGE.min;
    const note = Math.round(pitch);
    if (note < 0 || note >= NOTE_COUNT) continue;
    notes[at + note] += amplitudes[i] * Math.cos(Math.PI * (pitch - note)) ** 4;
    loudest = Math.max(loudest, notes[at + note]);
  }
  return loudest;
}

export function toChromagram(frames: readonly Partials[], offsetSemitones: number): Chromagram {
  const notes = new Float32Array(frames.length * NOTE_COUNT);
  const loudest = frames.map((frame, i) => addNotes(notes, i * NOTE_COUNT, frame, offsetSemitones));
  const floor = NOTE_FLOOR * percentile90(loudest);

  const chromas = frames.map((_, frame) => {
    const now = frame * NOTE_COUNT;
    const before = Math.max(now - NOTE_COUNT, 0);
    const after = Math.min(now + NOTE_COUNT, notes.length - NOTE_COUNT);
    const chroma = new Array<number>(12).fill(0);
    for (let note = 0; note < NOTE_COUNT; note++) {
      // A note lasts into a neighbouring frame; a drum hit's stray peak does not.
      const held = Math.min(notes[now + note], Math.max(notes[before + note], notes[after + note]));
      if (held > floor) chroma[pitchClassOf(NOTE_RANGE.min + note)] += Math.sqrt(held - floor);
    }
    return chroma;
  });

  const levels = chromas.map(sum);
  const fullLevel = percentile90(levels) || 1;
  const gainOf = (frame: number): number => 1 / Math.max(fullLevel, levels[frame]);
  const weights = levels.map((level, frame) => level * gainOf(frame));
  const totalWeight = sum(weights) || 1;
  return {
    harmonies: chromas.map((_, frame) => {
      const from = Math.max(0, frame - HARMONY_REACH);
      return unit(
        weightedSum(chromas.slice(from, frame + HARMONY_REACH + 1), (i) => gainOf(from + i)),
      );
    }),
    weights,
    shares: weightedSum(chromas, (frame) => gainOf(frame) / totalWeight),
  };
}
