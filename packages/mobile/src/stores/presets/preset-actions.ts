import {
  activeScale,
  composeState,
  createPreset,
  freeName,
  isHarmonic,
  MAX_PRESET_NAME_LENGTH,
  MAX_PRESETS_BYTES,
  nameProblem,
  PLAIN_LISTENING,
  setScale,
  tidyName,
  type NameProblem,
  type Preset,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { keyName } from '../../locales/key-name';
import { loadEq } from '../eq/eq-actions';
import { heardSide, useEqStore } from '../eq/eq-store';
import { heardScale, heardSlot, heardState } from '../listening/heard-state';
import { notify } from '../view/notice-store';
import { eqOf, keepPresets, usePresetStore, type AnyPreset } from './preset-store';
import { offerChordsToResonators } from '../song/chord-actions';
import { chooseKey } from '../song/song-actions';

/** Why an action was refused, in words for the user. Null when it was done. */
type Refusal = string | null;

const refusal = (problem: NameProblem | 'full' | null): Refusal =>
  problem && i18next.t(`library:presets.problems.${problem}`, { max: MAX_PRESET_NAME_LENGTH });

const ownPresets = () => usePresetStore.getState().presets;
const without = (id?: string) => ownPresets().filter((preset) => preset.id !== id);
const namesBesides = (id?: string) => without(id).map(({ name }) => name);

const withChange = (id: string, change: Partial<Preset>) =>
  ownPresets().map((each) =>
    each.id === id ? { ...each, ...change, updatedAt: new Date().toISOString() } : each,
  );

/** What a preset holds: an EQ with the keys of now, and no way of listening. */
const stateToKeep = (eq = heardSide().eq) =>
  composeState({ eq, keys: heardState(), listening: PLAIN_LISTENING });

const sizeBytes = (presets: Preset[]) => new TextEncoder().encode(JSON.stringify(presets)).length;

/** Saves at once, and says that it is done only when it is. */
function commit(presets: Preset[], done: 'saved' | 'renamed' | 'deleted', name: string): Refusal {
  if (done === 'saved' && sizeBytes(presets) > MAX_PRESETS_BYTES) return refusal('full');
  const { saveNow } = keepPresets();
  usePresetStore.setState({ presets });
  void saveNow().then((saved) => saved && notify(i18next.t(`library:presets.${done}`, { name })));
  return null;
}

const markSavedAs = (presetId: string) =>
  useEqStore.setState(({ side }) => ({ [side]: { ...heardSide(), origin: { presetId } } }));

/** The scale goes to the slot that is heard now, whichever is heard when the offer is taken. */
function offerScale({ name, state }: Preset) {
  const scale = activeScale(state);
  if (!state.bands.some(({ type }) => isHarmonic(type)) || dequal(scale, heardScale())) return;
  const slot = heardSlot();
  const key = keyName(scale);
  const sameName = key === keyName(heardScale());
  notify(
    i18next.t(`library:presets.${sameName ? 'otherNotes' : 'otherKey'}`, { name, key }),
    'info',
    {
      label: i18next.t(`library:presets.${sameName ? 'useNotes' : 'useKey'}`, { key }),
      run: () => chooseKey(slot, (keys) => setScale(keys, slot, scale)),
      topic: 'eq',
    },
  );
}

/** Sets the bands and the master, as one undo step. */
export function loadPreset(preset: AnyPreset) {
  loadEq({ eq: eqOf(preset), origin: { presetId: preset.id } });
  offerChordsToResonators();
  if ('state' in preset) offerScale(preset);
}

export function savePresetAs(typed: string): Refusal {
  const preset = createPreset(tidyName(typed), stateToKeep());
  const problem =
    refusal(nameProblem(typed, namesBesides())) ??
    commit([...ownPresets(), preset], 'saved', preset.name);
  if (!problem) markSavedAs(preset.id);
  return problem;
}

/** Replaces an own preset's sound with the one that is heard. */
export function updatePreset({ id, name }: AnyPreset): Refusal {
  const problem = commit(withChange(id, { state: stateToKeep() }), 'saved', name);
  if (!problem) markSavedAs(id);
  return problem;
}

export function duplicatePreset(preset: AnyPreset): Refusal {
  const state = 'state' in preset ? preset.state : stateToKeep(eqOf(preset));
  const copy = createPreset(freeName(preset.name, namesBesides()), state);
  return commit([...ownPresets(), copy], 'saved', copy.name);
}

export function renamePreset(id: string, typed: string): Refusal {
  const name = tidyName(typed);
  return (
    refusal(nameProblem(typed, namesBesides(id))) ??
    commit(withChange(id, { name }), 'renamed', name)
  );
}

export const deletePreset = ({ id, name }: AnyPreset) => void commit(without(id), 'deleted', name);
