import {
  createPreset,
  factoryState,
  freeName,
  MAX_PRESET_NAME_LENGTH,
  MAX_PRESETS_BYTES,
  nameProblem,
  tidyName,
  type FactoryPreset,
  type NameProblem,
  type Preset,
} from '@musical-eq/core';
import i18next from 'i18next';
import { currentEq, loadEq, useEqStore } from './eq-store';
import { keepPresets, usePresetStore } from './preset-store';
import { notify } from './notice-store';

export type AnyPreset = Preset | FactoryPreset;

/** Why an action was refused, in words for the user. Null when it was done. */
type Refusal = string | null;

const refusal = (problem: NameProblem | 'full' | null): Refusal =>
  problem && i18next.t(`library:presets.problems.${problem}`, { max: MAX_PRESET_NAME_LENGTH });

const ownPresets = () => usePresetStore.getState().presets;
const without = (id?: string) => ownPresets().filter((preset) => preset.id !== id);
const namesBesides = (id?: string) => without(id).map(({ name }) => name);

const stateOf = (preset: AnyPreset) =>
  'state' in preset ? preset.state : factoryState(preset, currentEq());

/** Saves at once, and says that it is done only when it is. */
function commit(presets: Preset[], done: 'saved' | 'renamed' | 'deleted', name: string) {
  const { saveNow } = keepPresets();
  usePresetStore.setState({ presets });
  void saveNow().then((saved) => saved && notify(i18next.t(`library:presets.${done}`, { name })));
}

function add(preset: Preset): Refusal {
  const presets = [...ownPresets(), preset];
  const sizeBytes = new TextEncoder().encode(JSON.stringify(presets)).length;
  if (sizeBytes > MAX_PRESETS_BYTES) return refusal('full');
  commit(presets, 'saved', preset.name);
  return null;
}

/** One undo step. */
export function loadPreset(preset: AnyPreset) {
  const state = stateOf(preset);
  loadEq({ state, preset: { id: preset.id, state } });
}

export function savePresetAs(typed: string): Refusal {
  const preset = createPreset(tidyName(typed), currentEq());
  const problem = refusal(nameProblem(typed, namesBesides())) ?? add(preset);
  if (!problem) useEqStore.setState({ preset: { id: preset.id, state: preset.state } });
  return problem;
}

/** A copy of a factory preset takes the current key for good. */
export const duplicatePreset = (preset: AnyPreset) =>
  add(createPreset(freeName(preset.name, namesBesides()), stateOf(preset)));

export function renamePreset(id: string, typed: string): Refusal {
  const problem = nameProblem(typed, namesBesides(id));
  if (problem) return refusal(problem);
  const change = { name: tidyName(typed), updatedAt: new Date().toISOString() };
  const renamed = ownPresets().map((each) => (each.id === id ? { ...each, ...change } : each));
  commit(renamed, 'renamed', change.name);
  return null;
}

export const deletePreset = ({ id, name }: AnyPreset) => commit(without(id), 'deleted', name);
