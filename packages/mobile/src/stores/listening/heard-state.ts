// The `PluginState` that is heard, composed from its owners. Read it here, and write to them.
import { activeScale, composeState, slotAt, type PluginState } from '@musical-eq/core';
import { useStore } from 'zustand';
import { heardSide, useEqStore } from '../eq/eq-store';
import { useListeningStore } from './listening-store';
import { currentSong, useSongStore } from '../song/song-store';

export function heardSlot(): number {
  const { timeline, activeSlot } = currentSong();
  const openingSlot = slotAt(timeline, 0);
  if (openingSlot === null) return activeSlot;
  return useListeningStore.getState().playingSlot ?? openingSlot;
}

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

export function onHeardChange(listener: (state: PluginState, before: PluginState) => void) {
  let seen = heardState();
  return onOwnerChange(() => {
    const before = seen;
    seen = heardState();
    if (seen !== before) listener(seen, before);
  });
}

const heard = { getState: heardState, getInitialState: heardState, subscribe: onHeardChange };

export const useHeard = <T>(select: (state: PluginState) => T): T => useStore(heard, select);

export const useScale = () => useHeard(activeScale);
