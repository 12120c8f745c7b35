import {
  describePitch,
  findBand,
  formatSigned,
  updateBand,
  updateBands,
  type Band,
  type BandPatch,
  type Scale,
  type ShapeField,
} from '@musical-eq/core';
import { editEq } from '../../stores/eq/eq-actions';
import { useHeard } from '../../stores/listening/heard-state';
import type { FieldBinding } from '../parts/use-field';

export interface BandProps {
  index: number;
}

export interface BandsProps {
  indices: readonly number[];
}

/** One fact about a band, so that a drag renders only what shows the facts that it changes. */
export const useBand = <T>(index: number | null, pick: (band: Band) => T): T | undefined =>
  useHeard((state) => {
    const band = findBand(state, index);
    return band && pick(band);
  });

/** What the bands have in common, or null if they differ. */
export const useShared = <T>(indices: readonly number[], pick: (band: Band) => T): T | null =>
  useHeard(({ bands }) => {
    const values = new Set(bands.filter(({ index }) => indices.includes(index)).map(pick));
    return values.size === 1 ? [...values][0] : null;
  });

export const editBands = (indices: readonly number[], patch: BandPatch) =>
  editEq((eq) => updateBands(eq, Object.fromEntries(indices.map((index) => [index, patch]))));

/** "E5", or "E5 +12" with the cents. */
export function nearestNote(freqHz: number, scale: Scale): string {
  const { name, cents } = describePitch(freqHz, scale);
  return cents === 0 ? name : `${name} ${formatSigned(cents)}`;
}

export type BandField = 'freqHz' | 'offChordGainDb' | ShapeField;

export const bindBand = (index: number, field: BandField): FieldBinding => ({
  field,
  read(state) {
    const band = findBand(state, index);
    // Only the gain for the rest of the key can be absent, which means 0.
    return band && (band[field] ?? 0);
  },
  write: (state, value) => updateBand(state, index, { [field]: value }),
});
