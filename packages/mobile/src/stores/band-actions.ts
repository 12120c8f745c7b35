import {
  activeScale,
  addBand,
  freeBandIndex,
  freeSpotHz,
  MAX_BANDS,
  removeBand,
  snapHz,
  viewRangeHz,
  type BandPatch,
} from '@musical-eq/core';
import i18next from 'i18next';
import { currentEq, editEq } from './eq-store';
import { useGraphStore } from './graph-store';
import { notify } from './notice-store';
import { selectBand } from './view-store';

function freeSpot() {
  const { snap, viewport } = useGraphStore.getState();
  const state = currentEq();
  return snapHz(freeSpotHz(viewport, state.bands), snap, activeScale(state), viewRangeHz(viewport));
}

/** Adds and selects a band, and returns its index. With no room it says so, and returns null. */
export function createBand(patch: BandPatch = { freqHz: freeSpot() }): number | null {
  const index = freeBandIndex(currentEq());
  if (index === null) {
    notify(i18next.t('maxBands', { count: MAX_BANDS }), 'error');
    return null;
  }
  editEq((state) => addBand(state, patch));
  selectBand(index);
  return index;
}

/** The selection stays on the index, so that undo brings the band back selected. */
export const deleteBand = (index: number) => editEq((state) => removeBand(state, index));
