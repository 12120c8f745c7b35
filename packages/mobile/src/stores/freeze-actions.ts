import { SPECTRUM_SHOWN_FROM_DB, type SpectrumFrame } from '@musical-eq/core';
import i18next from 'i18next';
import { onSpectrum } from '../services/audio/frames';
import { changeGraph, useGraphStore } from './graph-store';
import { usePlayerStore } from './player-store';
import { notify } from './notice-store';

let latest: SpectrumFrame | null = null;

export const followSpectrum = () => [
  onSpectrum((frame) => (latest = frame)),
  // A frozen spectrum belongs to the sound that it was taken from.
  usePlayerStore.subscribe(({ track, live }, before) => {
    if (track.file !== before.track.file || live !== before.live) changeGraph({ frozen: null });
  }),
];

export const latestSpectrum = () => latest;

export function toggleFreeze() {
  if (useGraphStore.getState().frozen) changeGraph({ frozen: null });
  else if (latest?.after.some((db) => db > SPECTRUM_SHOWN_FROM_DB)) changeGraph({ frozen: latest });
  else notify(i18next.t('graph:nothingToFreeze'));
}
