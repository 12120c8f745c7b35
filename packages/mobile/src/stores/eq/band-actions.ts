import {
  activeScale,
  addBand,
  findBand,
  freeBandIndex,
  freeSpotHz,
  MAX_BANDS,
  removeBands,
  snapHz,
  viewRangeHz,
  type BandPatch,
  type BandType,
} from '@musical-eq/core';
import i18next from 'i18next';
import { endDrags } from '../../services/drags';
import { editEq, editedEq } from './eq-actions';
import { useGraphStore } from '../view/graph-store';
import { heardState } from '../listening/heard-state';
import { setSolo } from '../listening/listening-store';
import { notify } from '../view/notice-store';
import { selectBand, selectBands } from '../view/view-store';

function freeSpot() {
  const { snap, viewport } = useGraphStore.getState();
  const state = heardState();
  return snapHz(freeSpotHz(viewport, state.bands), snap, activeScale(state), viewRangeHz(viewport));
}

const sayFull = () => notify(i18next.t('maxBands', { count: MAX_BANDS }), 'error');

/** Adds and selects a band, and returns its index. With no room it says so, and returns null. */
export function createBand(
  patch: BandPatch & { type?: BandType } = { freqHz: freeSpot() },
): number | null {
  endDrags();
  const index = freeBandIndex(editedEq());
  if (index === null) {
    sayFull();
    return null;
  }
  editEq((state) => addBand(state, patch));
  setSolo([index], false);
  selectBand(index);
  return index;
}

/** Adds and selects a copy of each band, as one undo step. With no room for all it adds none. */
export function duplicateBands(indices: readonly number[]) {
  endDrags();
  const before = editedEq();
  const originals = before.bands.filter(({ index }) => indices.includes(index));
  if (before.bands.length + originals.length > MAX_BANDS) return sayFull();
  editEq((eq) => originals.reduce(addBand, eq));
  const copies = editedEq().bands.flatMap(({ index }) => (findBand(before, index) ? [] : [index]));
  setSolo(copies, false);
  selectBands(copies);
}

/** The selection stays on the indices, so that undo brings the bands back selected. */
export function deleteBands(indices: readonly number[]) {
  endDrags();
  editEq((eq) => removeBands(eq, indices));
  setSolo(indices, false);
}

export const deleteBand = (index: number) => deleteBands([index]);
