// The open song's harmony: its analysis with the user's choices laid over it. It is never stored.
import { NO_HARMONY, type Chords } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import { useSyncExternalStore } from 'react';
import { useDetectedStore, type Detected } from '../analysis/detected-store';
import { memoLast } from '../memo-last';
import { layChords } from './chord-choices';
import { layKeys, type PlayedKeys } from './key-choices';
import { currentSong, useSongStore, type Song } from './song-store';

export interface SongHarmony extends PlayedKeys {
  chords: Chords;
}

/** The analysis that a song's choices are laid over. */
export function detectedFor({ id, secondTrack, usesSecondHarmony }: Song) {
  const byHash = useDetectedStore.getState();
  return (usesSecondHarmony && secondTrack && byHash[secondTrack.audioHash]) || byHash[id];
}

/** A second track's last chord ends with it, and its changes after the song's end are dropped. */
const fitToSong = memoLast((detected?: Detected, songSec: number = Infinity) => {
  if (!detected || detected.durationSec === songSec) return detected;
  const isInSong = ({ atSec }: { atSec: number }) => atSec < songSec;
  const chords = [...detected.chords, { atSec: detected.durationSec, notes: [] }];
  return {
    ...detected,
    timeline: detected.timeline.filter(isInSong),
    chords: chords.filter(isInSong),
  };
});

const chordsOf = memoLast(layChords);
let latest: SongHarmony | undefined;

/** Returns the earlier object if it is equal, since curves and renders are cached by identity. */
const unlessEqual = <T>(now: T, before = now) => (dequal(now, before) ? before : now);

const harmonyOf = memoLast((song: Song, detected?: Detected) => {
  const keys = layKeys(song, detected);
  return (latest = {
    activeSlot: keys.activeSlot,
    scaleSlots: unlessEqual(keys.scaleSlots, latest?.scaleSlots),
    timeline: unlessEqual(keys.timeline, latest?.timeline),
    sources: unlessEqual(keys.sources, latest?.sources),
    chords: chordsOf(song.chords, detected?.chords ?? NO_HARMONY.chords),
  });
});

export function songHarmony(): SongHarmony {
  const song = currentSong();
  const songSec = useDetectedStore.getState()[song.id]?.durationSec;
  return harmonyOf(song, fitToSong(detectedFor(song), songSec));
}

function subscribe(listener: () => void) {
  const stops = [useSongStore.subscribe(listener), useDetectedStore.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

export const useSongHarmony = <T>(select: (harmony: SongHarmony) => T): T =>
  useSyncExternalStore(subscribe, () => select(songHarmony()));
