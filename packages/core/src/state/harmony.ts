import type { Keys, Scale, TimelineChange } from './types';

export interface ChordChange {
  atSec: number;
  /** Pitch classes (C = 0), the root first. None means no chord. */
  notes: number[];
}

/** In order of time. */
export type Chords = ChordChange[];

/** When a song's key and its chord change. The timeline names slots of the state. */
export interface Harmony {
  timeline: TimelineChange[];
  chords: Chords;
}

export const NO_HARMONY: Harmony = { timeline: [], chords: [] };
export const NO_CHORD: readonly number[] = [];

/** What holds at one time. */
export interface HarmonyNow {
  /** Null when the timeline is empty, and the state's `activeSlot` holds. */
  slot: number | null;
  chord: readonly number[];
  /** The time of the next change of key or chord, or Infinity. */
  untilSec: number;
}

/** How many of the changes, which are in order, lie at or before a time. */
export function changesUpTo(changes: readonly { atSec: number }[], atSec: number): number {
  let low = 0;
  for (let high = changes.length; low < high;) {
    const middle = (low + high) >> 1;
    if (changes[middle].atSec <= atSec) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The latest key and chord at a time. Before any change, they are the first slot and no chord.
 * The audio thread passes a `now` to overwrite.
 */
export function harmonyAt(
  { timeline, chords }: Harmony,
  atSec: number,
  now: HarmonyNow = { slot: null, chord: NO_CHORD, untilSec: Infinity },
): HarmonyNow {
  const key = changesUpTo(timeline, atSec);
  const chord = changesUpTo(chords, atSec);
  now.slot = key > 0 ? timeline[key - 1].slot : timeline.length > 0 ? 0 : null;
  now.chord = chord > 0 ? chords[chord - 1].notes : NO_CHORD;
  now.untilSec = Math.min(timeline.at(key)?.atSec ?? Infinity, chords.at(chord)?.atSec ?? Infinity);
  return now;
}

/** The state with the slot that the harmony plays at a time. */
export const stateAt = <S extends Keys>(state: S, harmony: Harmony, atSec: number): S => ({
  ...state,
  activeSlot: harmonyAt(harmony, atSec).slot ?? state.activeSlot,
});

/** Curves are cached by scale object, so a scale under a chord must be the same object each time. */
const scalesByChord = new WeakMap<Scale, Map<string, Scale>>();

/** The scale while a chord sounds. */
export function withChord(scale: Scale, chord: readonly number[]): Scale {
  if (chord.length === 0) return scale;
  const known = scalesByChord.get(scale) ?? new Map<string, Scale>();
  const sounding = known.get(chord.join()) ?? { ...scale, chord };
  scalesByChord.set(scale, known.set(chord.join(), sounding));
  return sounding;
}
