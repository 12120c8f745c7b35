import { findBand, updateBand, type Band, type BandPatch, type ShapeField } from '@musical-eq/core';
import { editEq } from '../../stores/eq-actions';
import { useHeard } from '../../stores/heard-state';
import { useViewStore } from '../../stores/view-store';
import type { FieldBinding } from '../parts/use-field';

export interface BandProps {
  index: number;
}

/** One fact about a band, so that a drag renders only what shows the facts that it changes. */
export const useBand = <T>(index: number | null, pick: (band: Band) => T): T | undefined =>
  useHeard((state) => {
    const band = findBand(state, index);
    return band && pick(band);
  });

/** Undefined when nothing is selected, or the selected band has been deleted. */
export function useSelectedIndex(): number | undefined {
  const selected = useViewStore((view) => view.selection.primary);
  return useBand(selected, (band) => band.index);
}

export const editBand = (index: number, patch: BandPatch) =>
  editEq((state) => updateBand(state, index, patch));

export type BandField = 'freqHz' | ShapeField;

export const bindBand = (index: number, field: BandField): FieldBinding => ({
  field,
  read: (state) => findBand(state, index)?.[field],
  write: (state, value) => updateBand(state, index, { [field]: value }),
});
