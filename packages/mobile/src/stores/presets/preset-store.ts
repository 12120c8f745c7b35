import {
  FACTORY_PRESETS,
  factoryEq,
  readPresets,
  sameEq,
  splitState,
  withDistinctNames,
  type FactoryPreset,
  type Preset,
} from '@musical-eq/core';
import i18next from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { mergeEntries, type Keeper } from '../../services/storage';
import { FLAT_SIDE, sideOf, useEqStore } from '../eq/eq-store';
import { keep } from '../stored/keep';

/** The user's own presets. */
export const usePresetStore = create<{ presets: Preset[]; restored: boolean }>(() => ({
  presets: [],
  restored: false,
}));

let keeper: Keeper | undefined;

/** Starts to restore and autosave the presets, the first time that it is called. */
export function keepPresets(): Keeper {
  if (keeper) return keeper;
  keeper = keep(i18next.t('library:stored.presets'), {
    key: 'presets',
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

export type AnyPreset = Preset | FactoryPreset;

export const eqOf = (preset: AnyPreset) =>
  'state' in preset ? splitState(preset.state).eq : factoryEq(preset);

export const useLoadedPresetId = () =>
  useEqStore((sides) => {
    const { origin } = sideOf(sides);
    return origin && 'presetId' in origin ? origin.presetId : null;
  });

/** What the toolbar calls the current EQ. A drag re-renders its user once, when `edited` turns. */
export function usePresetTitle(): { name: string; edited: boolean } {
  const { t } = useTranslation('library');
  const id = useLoadedPresetId();
  const origin = useEqStore((sides) => sideOf(sides).origin);
  const own = usePresetStore(({ presets }) => presets.find((each) => each.id === id));
  const awaited = usePresetStore(({ restored }) => !restored && id !== null);
  const source = useMemo(() => {
    if (origin && 'fileName' in origin) return { name: origin.fileName, eq: origin.eq };
    const preset = own ?? FACTORY_PRESETS.find((each) => each.id === id);
    return preset && { name: preset.name, eq: eqOf(preset) };
  }, [origin, own, id]);
  const edited = useEqStore((sides) => !sameEq(sideOf(sides).eq, (source ?? FLAT_SIDE).eq));
  if (!source && awaited) return { name: '…', edited: false };
  return { name: source?.name ?? t('presets.default'), edited };
}
