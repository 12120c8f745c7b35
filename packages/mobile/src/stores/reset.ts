import { defaultState } from '@musical-eq/core';
import { loadEq, useEqStore } from './eq-store';
import { changeSettings, DEFAULT_SETTINGS } from './settings-store';

/** Back to a fresh install, but for the user's presets. Undo brings back the EQ that was heard. */
export function resetApp() {
  changeSettings(DEFAULT_SETTINGS);
  loadEq({ state: defaultState(), preset: null });
  useEqStore.setState({ side: 'A', other: null });
}
