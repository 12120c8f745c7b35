// Phones paint a whole layer on the CPU at each change, so a layer that keeps changing gets fewer pixels.
import { followsChords } from '@musical-eq/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { METER_FLOOR_DB } from '../../../services/audio/meter-model';
import { createQuietTimer } from '../../../services/quiet-timer';
import { isInGesture } from '../../../stores/history/history';
import { heardState, onHeardChange } from '../../../stores/listening/heard-state';
import { useListeningStore } from '../../../stores/listening/listening-store';
import { useMeterStore } from '../../../stores/listening/meter-store';
import { onViewport } from './drawn-view';

/** What keeps changing the curve: nothing, the music (dynamics, chords or pads), or edits and zooming. */
type Motion = 'still' | 'music' | 'edit';

/** The most pixels of each layer. Those that change in one frame add up to what paints in 8 ms. */
const PIXELS = {
  still: { curve: Infinity, spectrum: 560_000, litKeys: 90_000, keys: Infinity },
  music: { curve: 440_000, spectrum: 130_000, litKeys: 45_000, keys: Infinity },
  edit: { curve: 440_000, spectrum: 120_000, litKeys: 45_000, keys: 45_000 },
} satisfies Record<Motion, object>;

export const useMotion = create<Motion>(() => 'still');

export const usePixels = (layer: keyof typeof PIXELS.still): number =>
  useMotion((motion) => PIXELS[motion][layer]);

function followsMusic(): boolean {
  const sounds = useMeterStore.getState().input.peaks.some(({ heldDb }) => heldDb > METER_FLOOR_DB);
  const played = useListeningStore.getState().heldNotes !== null;
  return (
    sounds &&
    heardState().bands.some(
      (band) => band.enabled && (played || band.dynamics?.enabled || followsChords(band)),
    )
  );
}

/** Keeps `useMotion` up to date. A single edit is no motion, so it is drawn sharp at once. */
export function useMotionWatch() {
  useEffect(() => {
    let editing = false;
    const update = () =>
      useMotion.setState(editing ? 'edit' : followsMusic() ? 'music' : 'still', true);
    const timer = createQuietTimer(() => {
      editing = false;
      update();
    }, isInGesture);
    function noteEdit() {
      editing = timer.isWaiting() || isInGesture();
      timer.poke();
      update();
    }
    const stops = [onHeardChange(noteEdit), onViewport(noteEdit), useMeterStore.subscribe(update)];
    update();
    return () => [timer.cancel, ...stops].forEach((stop) => stop());
  }, []);
}
