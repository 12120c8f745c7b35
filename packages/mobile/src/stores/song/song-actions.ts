import type { LoopRegion } from '@musical-eq/audio/messages';
import {
  setActiveSlot,
  buildScale,
  changesUpTo,
  setScale,
  tidyTimeline,
  type Keys,
  type Scale,
  type ScaleType,
  type TimelineChange,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import { playheadSec } from '../../services/audio/frames';
import { amendSong, asUndoStep } from '../history/history';
import { changeListening, useListeningStore } from '../listening/listening-store';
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

/** When the section of the timeline that the playhead is in began. */
function sectionStartSec(): number {
  const { timeline } = currentSong();
  return timeline[changesUpTo(timeline, playheadSec()) - 1]?.atSec ?? 0;
}

export function endAuditionIfLeft() {
  const { audition } = useListeningStore.getState();
  if (audition && audition.atSec !== sectionStartSec()) changeListening({ audition: null });
}

/** With a timeline this is listening, and holds until the timeline next switches. */
export function pickSlot(slot: number) {
  const song = currentSong();
  if (song.timeline.length > 0) changeListening({ audition: { atSec: sectionStartSec(), slot } });
  else editSong(setActiveSlot(song, slot));
}

export const setLoopRegion = (loopRegion: LoopRegion | null) => editSong({ loopRegion });

export interface DetectedKeys {
  /** For the first slots, in order. */
  keys: { root: number; type: ScaleType }[];
  tuningA4Hz: number;
  timeline: TimelineChange[];
}

/** Gives a slot another key. Its amounts were set for notes of this song, so they stay on them. */
export const withKey = (song: Song, slot: number, scale: Scale): Song =>
  setScale(song, slot, { ...scale, noteAmounts: song.scaleSlots[slot].scale.noteAmounts });

function withDetectedKeys(song: Song, { keys, tuningA4Hz, timeline }: DetectedKeys): Song {
  if (song.keySource !== 'default') return song;
  const keyed = keys.reduce(
    (each, { root, type }, slot) => withKey(each, slot, buildScale(root, type, tuningA4Hz)),
    song,
  );
  return { ...keyed, timeline: tidyTimeline(timeline), keySource: 'detected' };
}

/**
 * Gives a song the keys that its analysis found, with no undo step. It does so once, and never in
 * place of keys that were chosen. Labels and note amounts stay. Returns whether it set them.
 */
export function setDetectedKeys(songId: string, detected: DetectedKeys) {
  const { id, keySource } = currentSong();
  if (id !== songId || keySource !== 'default') return false;
  changeListening({ audition: null });
  amendSong((song) => withDetectedKeys(song, detected));
  return true;
}
