import type { LoopRegion } from '@musical-eq/audio/messages';
import {
  setActiveSlot,
  setKey,
  setTuning,
  tidyTimeline,
  type Keys,
  type ScaleType,
  type TimelineChange,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import { asUndoStep, forgetHistory } from './history';
import { changeListening } from './listening-store';
import { currentSong, useSongStore, type Song } from './song-store';

/** Which key plays when. Labels and note amounts are no part of that. */
const keyPlan = ({ scaleSlots, activeSlot, timeline }: Song) => [
  scaleSlots.map(({ scale: { root, notes, tuningA4Hz } }) => [root, notes, tuningA4Hz]),
  activeSlot,
  timeline,
];

/** An edit by hand, as one undo step. If it changes which key plays when, the keys are chosen. */
export function editSong(patch: Partial<Omit<Song, 'id'>>, run?: string) {
  const before = currentSong();
  const song = { ...before, ...patch };
  if (dequal(song, before)) return;
  if (!dequal(keyPlan(song), keyPlan(before))) song.keySource = 'chosen';
  asUndoStep(() => useSongStore.setState(song), run);
}

const editSlot = (song: Song, slot: number, edit: (keys: Keys) => Keys) =>
  edit({ scaleSlots: song.scaleSlots, activeSlot: slot }).scaleSlots;

/** Applies one of core's scale edits to a slot. Pass the slot that was heard when the edit began. */
export const editKeys = (slot: number, edit: (keys: Keys) => Keys, run?: string) =>
  editSong({ scaleSlots: editSlot(currentSong(), slot, edit) }, run);

/** As `editKeys`, for an explicit choice of key: it counts as chosen even if the slot already has it. */
export const chooseKey = (slot: number, edit: (keys: Keys) => Keys) =>
  editSong({ scaleSlots: editSlot(currentSong(), slot, edit), keySource: 'chosen' });

/** With a timeline this is listening, and holds until the timeline next switches. */
export function pickSlot(slot: number) {
  const song = currentSong();
  if (song.timeline.length > 0) changeListening({ playingSlot: slot });
  else editSong(setActiveSlot(song, slot));
}

export const setLoopRegion = (loopRegion: LoopRegion | null) => editSong({ loopRegion });

export interface DetectedKeys {
  /** For the first slots, in order. */
  keys: { root: number; type: ScaleType }[];
  tuningA4Hz: number;
  timeline: TimelineChange[];
}

/**
 * Gives a song the keys that its analysis found, with no undo step. It does so once, and never in
 * place of keys that were chosen. Labels and note amounts stay. Returns whether it set them.
 */
export function setDetectedKeys(songId: string, { keys, tuningA4Hz, timeline }: DetectedKeys) {
  let song = currentSong();
  if (song.id !== songId || song.keySource !== 'default') return false;
  keys.forEach(({ root, type }, slot) => {
    const detect = (each: Keys) => setTuning(setKey(each, root, type), tuningA4Hz);
    song = { ...song, scaleSlots: editSlot(song, slot, detect) };
  });
  changeListening({ playingSlot: null });
  useSongStore.setState({ ...song, timeline: tidyTimeline(timeline), keySource: 'detected' });
  forgetHistory(['song']);
  return true;
}
