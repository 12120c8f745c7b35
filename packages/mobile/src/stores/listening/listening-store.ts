import {
  PLAIN_LISTENING,
  type Listening,
  type TimelineChange,
  type TrackMix,
} from '@musical-eq/core';
import { create } from 'zustand';

/** Ways of listening. None is an undo step, and presets and A/B leave them as they are. */
interface ListeningStore extends Listening {
  /** A finger is on Bypass, and has switched it. */
  isBypassHeld: boolean;
  delta: boolean;
  mix: TrackMix;
  /** A slot that is tried in one section of the timeline, until the playhead leaves that. */
  audition: TimelineChange | null;
  /** The pitch classes that are held on the resonator's keyboard. */
  heldNotes: number[] | null;
  /** The held notes, if Latch holds them. They are then the chord of the whole track. */
  latchedNotes: number[] | null;
  /** The band whose level the engine measures, for its threshold's slider. */
  meteredBand: number | null;
}

export const useListeningStore = create<ListeningStore>(() => ({
  ...PLAIN_LISTENING,
  isBypassHeld: false,
  delta: false,
  mix: 'song',
  audition: null,
  heldNotes: null,
  latchedNotes: null,
  meteredBand: null,
}));

export const changeListening = (patch: Partial<ListeningStore>) =>
  useListeningStore.setState(patch);

export function setSolo(indices: readonly number[], solo: boolean) {
  const others = useListeningStore.getState().soloed.filter((index) => !indices.includes(index));
  changeListening({ soloed: solo ? [...others, ...indices] : others });
}
