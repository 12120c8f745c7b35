import {
  activeScale,
  addBand,
  findBand,
  freeSpotHz,
  MAX_BANDS,
  removeBands,
  snapHz,
  updateMaster,
  viewRangeHz,
  type BandPatch,
  type BandType,
  type MasterSettings,
} from '@musical-eq/core';
import i18next from 'i18next';
import { endDrags } from '../../services/drags';
import { editEq, editedEq } from './eq-actions';
import { useGraphStore } from '../view/graph-store';
import { heardState } from '../listening/heard-state';
import { setSolo } from '../listening/listening-store';
import { notify } from '../view/notice-store';
import { selectBands } from '../view/view-store';

function freeSpot() {
  const { snap, viewport } = useGraphStore.getState();
  const state = heardState();
  return snapHz(freeSpotHz(viewport, state.bands), snap, activeScale(state), viewRangeHz(viewport));
}

export const sayFull = () => notify(i18next.t('maxBands', { count: MAX_BANDS }), 'error');

type NewBand = BandPatch & { type?: BandType };

/**
 * Adds and selects bands as one undo step, with any change to the master, and returns their indices.
 * With no room for all it says so, and adds none.
 */
export function createBands(bands: NewBand[], master: Partial<MasterSettings> = {}): number[] {
  endDrags();
  const before = editedEq();
  if (before.bands.length + bands.length > MAX_BANDS) {
    sayFull();
    return [];
  }
  editEq((eq) => bands.reduce(addBand, updateMaster(eq, master)));
  const added = editedEq().bands.flatMap(({ index }) => (findBand(before, index) ? [] : [index]));
  setSolo(added, false);
  selectBands(added);
  return added;
}

export const createBand = (band: NewBand = { freqHz: freeSpot() }): number | null =>
  createBands([band]).at(0) ?? null;

export function duplicateBands(indices: readonly number[]) {
  createBands(editedEq().bands.filter(({ index }) => indices.includes(index)));
}

/** The selection stays on the indices, so that undo brings the bands back selected. */
export function deleteBands(indices: readonly number[]) {
  endDrags();
  editEq((eq) => removeBands(eq, indices));
  setSolo(indices, false);
}

export const deleteBand = (index: number) => deleteBands([index]);
