import { clamp, type TimelineChange } from '@musical-eq/core';
import { create } from 'zustand';
import { onPlayhead, playheadSec } from '../services/audio/frames';
import { currentEq, useEqStore } from './eq-store';
import { usePlayerStore } from './player-store';

export interface SongTimeline {
  /** The file's size and name, or "demo". */
  song: string;
  changes: TimelineChange[];
}

interface TimelineStore {
  /** The current file's changes, in order of time. Actions name a change by its index here. */
  changes: TimelineChange[];
  /** Every file that has changes, the current one included. */
  songs: SongTimeline[];
}

const NO_CHANGES: TimelineChange[] = [];

export const useTimelineStore = create<TimelineStore>(() => ({ changes: NO_CHANGES, songs: [] }));

export function currentSong() {
  const { file } = usePlayerStore.getState().track;
  return file ? `${file.sizeBytes} ${file.name.normalize()}` : 'demo';
}

const currentChanges = () => useTimelineStore.getState().changes;

export const inTimeOrder = (changes: TimelineChange[]) =>
  [...changes].sort((a, b) => a.atSec - b.atSec);

/** Shows the list that belongs to the current file. */
export function showTimeline(songs = useTimelineStore.getState().songs) {
  const changes = songs.find(({ song }) => song === currentSong())?.changes ?? NO_CHANGES;
  useTimelineStore.setState({ songs, changes });
  useEqStore.setState({ hasTimeline: changes.length > 0 });
}

export function setChanges(changes: TimelineChange[]) {
  const song = currentSong();
  const others = useTimelineStore.getState().songs.filter((each) => each.song !== song);
  showTimeline(changes.length > 0 ? [...others, { song, changes: inTimeOrder(changes) }] : others);
}

/** Rounded down to a hundredth, so that a change made at a paused playhead already acts there. */
const onTrack = (atSec: number) =>
  Math.floor(clamp(atSec, 0, usePlayerStore.getState().track.durationSec) * 100 + 1e-6) / 100;

/** The slot that was active when the playhead last left 0:00. */
let slotAtStart = 0;

export const watchOpeningSlot = () =>
  onPlayhead((_, beforeSec) => {
    if (beforeSec === 0) slotAtStart = currentEq().activeSlot;
  });

/** Adds a change at the playhead, in place of one that is already there. */
export function addChange(slot: number) {
  const atSec = onTrack(playheadSec());
  const changes = currentChanges();
  const { activeSlot } = currentEq();
  // Before the first change the first slot plays, which would replace what is heard there now.
  const opening = activeSlot === slot ? slotAtStart : activeSlot;
  const keepsOpening = changes.length === 0 && atSec > 0 && opening !== 0 && opening !== slot;
  setChanges([
    ...(keepsOpening ? [{ atSec: 0, slot: opening }] : []),
    ...changes.filter((change) => change.atSec !== atSec),
    { atSec, slot },
  ]);
}

function patchChange(index: number, patch: Partial<TimelineChange>): number {
  const changes = currentChanges().map((each, i) => (i === index ? { ...each, ...patch } : each));
  setChanges(changes);
  return currentChanges().indexOf(changes[index]);
}

/** Returns the change's new index, which differs once it has passed another. */
export const moveChange = (index: number, atSec: number) =>
  patchChange(index, { atSec: onTrack(atSec) });

export const setChangeSlot = (index: number, slot: number) => void patchChange(index, { slot });

export const removeChange = (index: number) =>
  setChanges(currentChanges().filter((_, i) => i !== index));
