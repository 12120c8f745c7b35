import { lowestLevelDb, type SpectrumFrame } from '@musical-eq/core';
import i18next from 'i18next';
import { create, createStore } from 'zustand';
import { currentPlot } from '../view/graph-store';
import { notify } from '../view/notice-store';

export const SPECTRUM_MODES = ['live', 'frozen', 'song'] as const;
export type SpectrumMode = (typeof SPECTRUM_MODES)[number];

interface SpectrumStore {
  mode: SpectrumMode;
  /** Set in the frozen mode only. */
  frozen: SpectrumFrame | null;
}

export const useSpectrumStore = create<SpectrumStore>(() => ({ mode: 'live', frozen: null }));

/** The latest frame. It changes 30 times a second, so it is kept out of React. */
export const latestSpectrum = createStore<SpectrumFrame | null>(() => null);

/** Sound that has stopped fades faster than this, in dB a frame, and music mostly does not. */
const FADE_DB = 0.5;
/** A frame this far under the last sounding one is what is left after the sound. */
const FADED_DB = 12;

let sounding: { frame: SpectrumFrame; peakDb: number; age: number } | null = null;

function peakDbOf({ before }: SpectrumFrame): number {
  let peakDb = -Infinity;
  for (let bin = 0; bin < before.length; bin++) if (before[bin] > peakDb) peakDb = before[bin];
  return peakDb;
}

export function receiveSpectrum(frame: SpectrumFrame) {
  const peakDb = peakDbOf(frame);
  const leastDb = sounding ? sounding.peakDb - FADE_DB * ++sounding.age : -Infinity;
  if (peakDb > Math.max(leastDb, lowestLevelDb(currentPlot())))
    sounding = { frame, peakDb, age: 0 };
  latestSpectrum.setState(frame, true);
}

/** A frozen spectrum belongs to the sound that it was taken from. */
export function forgetSpectrum() {
  sounding = null;
  if (useSpectrumStore.getState().mode === 'frozen') setSpectrumMode('live');
}

/** After a pause, Frozen shows the last sound that played. */
export function setSpectrumMode(mode: SpectrumMode) {
  const latest = latestSpectrum.getState();
  if (mode !== 'frozen') useSpectrumStore.setState({ mode, frozen: null });
  else if (!sounding || !latest) notify(i18next.t('plot:nothingToFreeze'));
  else {
    const faded = peakDbOf(latest) < sounding.peakDb - FADED_DB;
    useSpectrumStore.setState({ mode, frozen: faded ? sounding.frame : latest });
  }
}
