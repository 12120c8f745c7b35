import { defaultState } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';
import { useEqStore } from './eq-store';

const FLAT = defaultState();

/** What the toolbar calls the current EQ. A drag re-renders its user once, when `edited` turns. */
export function usePresetTitle(): { name: string; edited: boolean } {
  const { t } = useTranslation('library');
  const edited = useEqStore(({ state, preset }) => {
    const origin = preset?.state ?? FLAT;
    return !dequal(state.bands, origin.bands) || !dequal(state.master, origin.master);
  });
  return { name: t('presets.default'), edited };
}
