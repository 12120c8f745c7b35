import { defaultState } from '@musical-eq/core';
import { loadEq, useEqStore } from './eq-store';
import { changeSettings, DEFAULT_SETTINGS } from './settings-store';
import { setChanges } from './timeline-store';

/** Presets and other songs' timelines are kept. Undo brings back the EQ that was heard. */
export function resetApp() {
  changeSettings(DEFAULT_SETTINGS);
  setChanges([]);
  loadEq({ state: defaultState(), preset: null });
  useEqStore.setState({ side: 'A', other: null });
}
