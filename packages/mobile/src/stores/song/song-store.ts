import type { LoopRegion } from '@musical-eq/audio/messages';
import {
  buildScale,
  defaultState,
  setScale,
  type Keys,
  type Scale,
  type TimelineChange,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import { create } from 'zustand';

export const KEY_SOURCES = ['default', 'detected', 'chosen'] as const;

/** What belongs to the music, whichever EQ is used on it. `activeSlot` acts without a timeline. */
export interface Song extends Keys {
  /** The file's size and name, or "demo". */
  id: string;
  /** In order of time, and one change a time. */
  timeline: TimelineChange[];
  loopRegion: LoopRegion | null;
  /** Only `default` keys may be replaced by the analysis. */
  keySource: (typeof KEY_SOURCES)[number];
}

export const DEMO_ID = 'demo';

export const songIdOf = (file: { name: string; sizeBytes: number } | null) =>
  file ? `${file.sizeBytes} ${file.name.normalize()}` : DEMO_ID;

export function fileOfSong(id: string) {
  const [, size, name] = /^(\d+) ([^]*)$/.exec(id) ?? [];
  return size ? { name, sizeBytes: Number(size) } : null;
}

const DEMO_SCALE = buildScale(9, 'minor');

/**
 * A song that has not been opened before. It has `scale` until its key is known, but not that
 * scale's amounts, which were set for the notes of another song.
 */
export function newSong(id: string, scale?: Scale): Song {
  const { scaleSlots, activeSlot } = defaultState();
  const song: Song = {
    id,
    scaleSlots,
    activeSlot,
    timeline: [],
    loopRegion: null,
    keySource: 'default',
  };
  if (id === DEMO_ID) return { ...setScale(song, 0, DEMO_SCALE), keySource: 'detected' };
  return scale ? setScale(song, 0, { ...scale, noteAmounts: undefined }) : song;
}

/** A song of which only the keys are known. They count as chosen if they aren't a new song's. */
export function songWithKeys(id: string, keys: Keys & Partial<Pick<Song, 'timeline'>>): Song {
  const untouched = newSong(id);
  const song = { ...untouched, ...keys };
  return dequal(song, untouched) ? song : { ...song, keySource: 'chosen' };
}

/** The open song. Change it through song-actions and timeline-actions. */
export const useSongStore = create<Song>(() => newSong(DEMO_ID));

export const currentSong = () => useSongStore.getState();
