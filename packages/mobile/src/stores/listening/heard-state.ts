// The `PluginState` that is heard, composed from its owners. Read it here, and write to them.
import {
  activeScale,
  composeState,
  harmonyAt,
  tidyTimeline,
  withChord,
  type Chords,
  type Eq,
  type Harmony,
  type PluginState,
  type ScaleSlot,
  type TimelineChange,
} from '@musical-eq/core';
import { useStore } from 'zustand';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { heardSide, useEqStore } from '../eq/eq-store';
import { memoLast } from '../memo-last';
import { useListeningStore } from './listening-store';
import { useDetectedStore } from '../analysis/detected-store';
import { songHarmony } from '../song/song-harmony';
import { useSongStore } from '../song/song-store';

const withListening = memoLast(
  (
    timeline: TimelineChange[],
    chords: Chords,
    audition: TimelineChange | null,
    latchedNotes: number[] | null,
  ): Harmony => ({
    timeline: audition && timeline.length > 0 ? tidyTimeline([...timeline, audition]) : timeline,
    chords: latchedNotes ? [{ atSec: 0, notes: latchedNotes }] : chords,
  }),
);

/** What playback, auto gain and export are given. It is the same object until it changes. */
export function heardHarmony(): Harmony {
  const { timeline, chords } = songHarmony();
  const { audition, latchedNotes } = useListeningStore.getState();
  return withListening(timeline, chords, audition, latchedNotes);
}

export const heardSlot = () =>
  harmonyAt(heardHarmony(), playheadSec()).slot ?? songHarmony().activeSlot;

/** The notes that are held, or else the chord at the playhead. None means no chord. */
function heardChord(): readonly number[] {
  const { heldNotes } = useListeningStore.getState();
  return heldNotes?.length ? heldNotes : harmonyAt(heardHarmony(), playheadSec()).chord;
}

const compose = memoLast(
  (
    eq: Eq,
    scaleSlots: ScaleSlot[],
    activeSlot: number,
    bypass: boolean,
    soloed: readonly number[],
  ) => composeState({ eq, keys: { scaleSlots, activeSlot }, listening: { bypass, soloed } }),
);

/** The same object until one of its parts changes. */
export function heardState(): PluginState {
  const { bypass, soloed } = useListeningStore.getState();
  return compose(heardSide().eq, songHarmony().scaleSlots, heardSlot(), bypass, soloed);
}

export const heardScale = () => activeScale(heardState());

const OWNERS = [useEqStore, useSongStore, useDetectedStore, useListeningStore];

/**
 * Makes a function that calls a listener whenever `read` gives another value. Its listeners share
 * one subscription, since there are about a hundred and the playhead moves on most frames.
 */
function watch<T>(read: () => T) {
  const watchers = new Set<{ seen: T; listener: (now: T, before: T) => void }>();
  let latest: T | undefined;
  let stops: (() => void)[] = [];

  function check() {
    if (latest === read()) return;
    latest = read();
    for (const watcher of watchers) {
      const before = watcher.seen;
      // A listener's own edit runs `check` again, so `latest` is up to date for the next one.
      watcher.seen = latest;
      if (latest !== before) watcher.listener(latest, before);
    }
  }

  return (listener: (now: T, before: T) => void) => {
    if (watchers.size === 0) {
      latest = read();
      stops = [...OWNERS.map((store) => store.subscribe(check)), onPlayhead(check)];
    }
    const watcher = { seen: read(), listener };
    watchers.add(watcher);
    return () => {
      if (watchers.delete(watcher) && watchers.size === 0) stops.forEach((stop) => stop());
    };
  };
}

export const onHeardChange = watch(heardState);

export const onHarmonyChange = watch(heardHarmony);

const heard = { getState: heardState, getInitialState: heardState, subscribe: onHeardChange };

export const useHeard = <T>(select: (state: PluginState) => T): T => useStore(heard, select);

export const useScale = () => useHeard(activeScale);

/** The heard scale with its chord. The state has no chord, so a chord change reaches only this. */
export const soundingScale = () => withChord(heardScale(), heardChord());

export const onSoundingScale = watch(soundingScale);
