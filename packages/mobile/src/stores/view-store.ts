import type { Selection } from '@musical-eq/core';
import { create } from 'zustand';

export const PANELS = ['band', 'key', 'master'] as const;
export type PanelName = (typeof PANELS)[number];

/** What is on screen. None of it is saved, and none of it is an undo step. */
interface ViewStore {
  selection: Selection;
  /** In the order in which they were opened. */
  openPanels: PanelName[];
}

export const useViewStore = create<ViewStore>(() => ({
  selection: { indices: [], primary: null },
  openPanels: [],
}));

export const currentSelection = () => useViewStore.getState().selection;

export const selectBands = (indices: readonly number[], primary = indices.at(-1) ?? null) =>
  useViewStore.setState({ selection: { indices, primary } });

export const selectBand = (index: number | null) => selectBands(index === null ? [] : [index]);

const without = (name: PanelName) =>
  useViewStore.getState().openPanels.filter((each) => each !== name);

export const openPanel = (name: PanelName) =>
  useViewStore.setState({ openPanels: [...without(name), name] });

export const closePanel = (name: PanelName) => useViewStore.setState({ openPanels: without(name) });

export const togglePanel = (name: PanelName) =>
  (useViewStore.getState().openPanels.includes(name) ? closePanel : openPanel)(name);
