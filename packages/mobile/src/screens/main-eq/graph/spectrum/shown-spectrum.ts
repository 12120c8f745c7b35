import {
  activeScale,
  createSpectrumFilter,
  SPECTRUM_BINS,
  SPECTRUM_FLOOR_DB,
  type PluginState,
  type SpectrumFrame,
} from '@musical-eq/core';
import { anyOf, type ChangeSource } from '../../../../services/frame-loop';
import { yielding } from '../../../../services/frame-throttle';
import { inputSummary, useAnalysisStore } from '../../../../stores/analysis/analysis-store';
import { heardState, onHeardChange } from '../../../../stores/listening/heard-state';
import { useHostStore } from '../../../../stores/player/host-store';
import {
  latestSpectrum,
  useSpectrumStore,
  type SpectrumMode,
} from '../../../../stores/listening/spectrum-store';

const FLOOR = new Array<number>(SPECTRUM_BINS).fill(SPECTRUM_FLOOR_DB);
export const SILENCE: SpectrumFrame = { before: FLOOR, after: FLOOR };

let filter: { sampleRate: number; apply: ReturnType<typeof createSpectrumFilter> } | undefined;

/** The song's mean spectrum, and what the bands make of it. */
function songFrame(before: number[], state: PluginState): SpectrumFrame {
  const { sampleRate } = useHostStore.getState();
  if (filter?.sampleRate !== sampleRate) {
    filter = { sampleRate, apply: createSpectrumFilter(sampleRate) };
  }
  const after = state.bypass ? before : filter.apply(before, state.bands, activeScale(state));
  return { before, after };
}

export function shownSpectrum(): SpectrumFrame | null {
  const { mode, frozen } = useSpectrumStore.getState();
  if (mode !== 'song') return frozen ?? latestSpectrum.getState();
  const summary = inputSummary(useAnalysisStore.getState());
  return summary && songFrame(summary.spectrum, heardState());
}

const inMode =
  (mode: SpectrumMode, source: ChangeSource): ChangeSource =>
  (changed) =>
    source(() => useSpectrumStore.getState().mode === mode && changed());

export const onSummary: ChangeSource = (changed) =>
  useAnalysisStore.subscribe(
    (now, before) => inputSummary(now) !== inputSummary(before) && changed(),
  );

export const onShownSpectrum = anyOf(
  useSpectrumStore.subscribe,
  yielding(inMode('live', latestSpectrum.subscribe)),
  yielding(inMode('song', anyOf(onHeardChange, onSummary))),
);
