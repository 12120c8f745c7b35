import type { Band } from '../state/types';

/** The selected bands, by index. The bar and the Band editor show the primary one. */
export interface Selection {
  /** An index may outlive its band, so that undo brings the band back selected. */
  indices: readonly number[];
  primary: number | null;
}

export const selectionOf = (indices: readonly number[]): Selection => ({
  indices,
  primary: indices.at(-1) ?? null,
});

export const selectedAmong = (bands: Band[], { indices }: Selection): Band[] =>
  bands.filter((band) => indices.includes(band.index));

/** Makes a band the primary one. The others stay selected only if it was among them. */
export const withPrimary = ({ indices }: Selection, index: number): Selection => ({
  indices: indices.includes(index) ? indices : [index],
  primary: index,
});

/** Adds the first of these bands that is not selected. When all of them are, it removes them. */
export function toggleSelected({ indices }: Selection, candidates: number[]): Selection {
  const missing = candidates.find((index) => !indices.includes(index));
  return selectionOf(
    missing === undefined
      ? indices.filter((index) => !candidates.includes(index))
      : [...indices, missing],
  );
}
