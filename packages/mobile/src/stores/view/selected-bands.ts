// The selection keeps the indices of bands that are gone, for undo. These give only those that exist.
import { findBand, type PluginState, type Selection } from '@musical-eq/core';
import { useShallow } from 'zustand/react/shallow';
import { heardState, useHeard } from '../listening/heard-state';
import { currentSelection, useViewStore } from './view-store';

const existing = (state: PluginState, indices: readonly number[]) =>
  indices.filter((index) => findBand(state, index));

function primaryIn(state: PluginState, { indices, primary }: Selection): number | null {
  return findBand(state, primary) ? primary : (existing(state, indices).at(-1) ?? null);
}

export function useSelectedIndices(): number[] {
  const indices = useViewStore((view) => view.selection.indices);
  return useHeard(useShallow((state) => existing(state, indices)));
}

/** The primary band, or the last selected one if that is gone. */
export const primaryIndex = () => primaryIn(heardState(), currentSelection());

export function usePrimaryIndex(): number | null {
  const selection = useViewStore((view) => view.selection);
  return useHeard((state) => primaryIn(state, selection));
}
