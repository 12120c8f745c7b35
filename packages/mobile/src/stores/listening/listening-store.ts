import { PLAIN_LISTENING, type Listening } from '@musical-eq/core';
import { create } from 'zustand';

/** Ways of listening. None is an undo step, and presets and A/B leave them as they are. */
interface ListeningStore extends Listening {
  delta: boolean;
  /** The slot that plays in a song with a timeline. Null is the one that the song starts in. */
  playingSlot: number | null;
  /** The pitch classes that are held on the resonator's keyboard. */
  heldNotes: number[] | null;
  /** The band whose level the engine measures, for its threshold's slider. */
  meteredBand: number | null;
}

export const useListeningStore = create<ListeningStore>(() => ({
  ...PLAIN_LISTENING,
  delta: false,
  playingSlot: null,
  heldNotes: null,
  meteredBand: null,
}));

export const changeListening = (patch: Partial<ListeningStore>) =>
  useListeningStore.setState(patch);

export function setSolo(indices: readonly number[], solo: boolean) {
  const others = useListeningStore.getState().soloed.filter((index) => !indices.includes(index));
  changeListening({ soloed: solo ? [...others, ...indices] : others });
}
