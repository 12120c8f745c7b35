// The `PluginState` that is heard, composed from its owners. Read it here, and write to them.
import {
  activeScale,
  composeState,
  harmonyAt,
  tidyTimeline,
  withChord,
  type Harmony,
  type PluginState,
  type TimelineChange,
} from '@musical-eq/core';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { heardSide, useEqStore } from '../eq/eq-store';
import { memoLast } from '../memo-last';
import { useListeningStore } from './listening-store';
import { currentSong, useSongStore } from '../song/song-store';

const withAudition = memoLast(
  (timeline: TimelineChange[], audition: TimelineChange | null): Harmony => ({
    timeline: audition && timeline.length > 0 ? tidyTimeline([...timeline, audition]) : timeline,
    chords: [],
  }),
);

/** What the engine is given. It is the same object until it changes. */
export const heardHarmony = () =>
  withAudition(currentSong().timeline, useListeningStore.getState().audition);

export const heardSlot = () =>
  harmonyAt(heardHarmony(), playheadSec()).slot ?? currentSong().activeSlot;

/** The pitch classes of the chord at the playhead, the root first. None means no chord. */
export const heardChord = () => harmonyAt(heardHarmony(), playheadSec()).chord;

let latest: { inputs: unknown[]; state: PluginState } | undefined;

/** The same object until one of its parts changes. */
export function heardState(): PluginState {
  const { eq } = heardSide();
  const keys = { scaleSlots: currentSong().scaleSlots, activeSlot: heardSlot() };
  const listening = useListeningStore.getState();
  const inputs = [eq, keys.scaleSlots, keys.activeSlot, listening.bypass, listening.soloed];
  if (!latest || latest.inputs.some((input, i) => input !== inputs[i])) {
    latest = { inputs, state: composeState({ eq, keys, listening }) };
  }
  return latest.state;
}

export const heardScale = () => activeScale(heardState());

/** Calls back when the EQ, the song or the listening changes, whether or not that is heard. */
export function onOwnerChange(listener: () => void): () => void {
  const stops = [useEqStore, useSongStore, useListeningStore].map((store) =>
    store.subscribe(listener),
  );
  return () => stops.forEach((stop) => stop());
}

/** Makes a function that calls a listener whenever `read` gives another value. */
const watch =
  <T>(read: () => T) =>
  (listener: (now: T, before: T) => void) => {
    let seen = read();
    function check() {
      const before = seen;
      seen = read();
      if (seen !== before) listener(seen, before);
    }
    const stops = [onOwnerChange(check), onPlayhead(check)];
    return () => stops.forEach((stop) => stop());
  };

export const onHeardChange = watch(heardState);

export const onHarmonyChange = watch(heardHarmony);

const heard = { getState: heardState, getInitialState: heardState, subscribe: onHeardChange };

export const useHeard = <T>(select: (state: PluginState) => T): T => useStore(heard, select);

export const useScale = () => useHeard(activeScale);

/** The heard scale with its chord. The state has no chord, so a chord change reaches only this. */
export const soundingScale = () => withChord(heardScale(), heardChord());

export const onSoundingScale = watch(soundingScale);

export const useSoundingScale = () => useSyncExternalStore(onSoundingScale, soundingScale);
