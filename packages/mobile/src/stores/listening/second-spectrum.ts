import { createStore } from 'zustand';

/** The second track's whole spectrum, at the song's loudness. */
export const secondSpectrum = createStore<number[] | null>(() => null);
