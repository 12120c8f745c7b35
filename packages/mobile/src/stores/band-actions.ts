import {
  activeScale,
  addBand,
  freeBandIndex,
  isZoomed,
  MAX_BANDS,
  octaveToHz,
  removeBand,
  snapHz,
  viewRangeHz,
  type BandPatch,
} from '@musical-eq/core';
import i18next from 'i18next';
import { currentEq, editEq } from './eq-store';
import { useGraphStore } from './graph-store';
import { notify } from './toast-store';
import { selectBand } from './view-store';

/** Where a button puts a band in a zoomed view, so that it shows. */
function middleOfView(): number | undefined {
  const { snap, viewport } = useGraphStore.getState();
  if (!isZoomed(viewport)) return undefined;
  const freqHz = octaveToHz(viewport.start + viewport.span / 2);
  return snapHz(freqHz, snap, activeScale(currentEq()), viewRangeHz(viewport));
}

/** Adds and selects a band, and returns its index. With no room it says so, and returns null. */
export function createBand(patch: BandPatch = {}): number | null {
  const index = freeBandIndex(currentEq());
  if (index === null) {
    notify(i18next.t('maxBands', { count: MAX_BANDS }), 'error');
    return null;
  }
  editEq((state) => addBand(state, { freqHz: middleOfView(), ...patch }));
  selectBand(index);
  return index;
}

/** The selection stays on the index, so that undo brings the band back selected. */
export const deleteBand = (index: number) => editEq((state) => removeBand(state, index));
