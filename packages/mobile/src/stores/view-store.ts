import { create } from 'zustand';

export const PANELS = ['band', 'key', 'master'] as const;
export type PanelName = (typeof PANELS)[number];

/** What is on screen. None of it is saved, and none of it is an undo step. */
interface ViewStore {
  selectedIndex: number | null;
  /** In the order in which they were opened. */
  openPanels: PanelName[];
}

export const useViewStore = create<ViewStore>(() => ({ selectedIndex: null, openPanels: [] }));

export const selectBand = (selectedIndex: number | null) =>
  useViewStore.setState({ selectedIndex });

const without = (name: PanelName) =>
  useViewStore.getState().openPanels.filter((each) => each !== name);

export const openPanel = (name: PanelName) =>
  useViewStore.setState({ openPanels: [...without(name), name] });

export const closePanel = (name: PanelName) => useViewStore.setState({ openPanels: without(name) });

export const togglePanel = (name: PanelName) =>
  (useViewStore.getState().openPanels.includes(name) ? closePanel : openPanel)(name);
