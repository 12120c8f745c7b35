import {
  defaultState,
  FACTORY_PRESETS,
  isEdited,
  readPresets,
  withDistinctNames,
  type Preset,
} from '@musical-eq/core';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { keepStored, mergeEntries, type Keeper } from '../services/storage';
import { useEqStore } from './eq-store';

/** The user's own presets. */
export const usePresetStore = create<{ presets: Preset[]; restored: boolean }>(() => ({
  presets: [],
  restored: false,
}));

let keeper: Keeper | undefined;

/** Starts to restore and autosave the presets, the first time that it is called. */
export function keepPresets(): Keeper {
  if (keeper) return keeper;
  keeper = keepStored({
    key: 'presets',
    what: i18next.t('library:stored.presets'),
    store: usePresetStore,
    select: ({ presets }) => presets,
    read(json, lostPart) {
      const { presets, complete } = readPresets(json);
      if (!complete) lostPart();
      return presets;
    },
    apply: (presets) => usePresetStore.setState({ presets }),
    merge: (versions) => withDistinctNames(mergeEntries(versions, ({ id }) => id)),
  });
  void keeper.restored.then(() => usePresetStore.setState({ restored: true }));
  return keeper;
}

const FLAT = defaultState();

/** What the toolbar calls the current EQ. A drag re-renders its user once, when `edited` turns. */
export function usePresetTitle(): { name: string; edited: boolean } {
  const { t } = useTranslation('library');
  const id = useEqStore(({ preset }) => preset?.id);
  const own = usePresetStore(({ presets }) => presets.find((each) => each.id === id));
  const awaited = usePresetStore(({ restored }) => !restored && id !== undefined);
  const source = own ?? FACTORY_PRESETS.find((each) => each.id === id);
  const edited = useEqStore(({ state, preset }) =>
    isEdited(state, source && preset ? preset.state : FLAT, !own),
  );
  if (!source && awaited) return { name: '…', edited: false };
  return { name: source?.name ?? t('presets.default'), edited };
}
