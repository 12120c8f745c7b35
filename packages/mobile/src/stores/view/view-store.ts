import type { Selection } from '@musical-eq/core';
import { create } from 'zustand';

export type PanelName = 'band' | 'key' | 'master' | 'keyboard';

/** What is on screen. None of it is saved, and none of it is an undo step. */
interface ViewStore {
  selection: Selection;
  /** In the order in which they were opened. */
  openPanels: PanelName[];
  /** Panels that gave way when a phone zoomed, and come back when it zooms out. */
  shelvedPanels: PanelName[];
  toolsOpen: boolean;
  /** The type picker has been open since the app started. */
  typesSeen: boolean;
}

export const useViewStore = create<ViewStore>(() => ({
  selection: { indices: [], primary: null },
  openPanels: [],
  shelvedPanels: [],
  toolsOpen: false,
  typesSeen: false,
}));

export const currentSelection = () => useViewStore.getState().selection;

export const selectBands = (indices: readonly number[], primary = indices.at(-1) ?? null) =>
  useViewStore.setState({ selection: { indices, primary } });

export const selectBand = (index: number | null) => selectBands(index === null ? [] : [index]);

const without = (name: PanelName) =>
  useViewStore.getState().openPanels.filter((each) => each !== name);

/** Open panels that are scrolled away, or behind another. */
const outOfView = new Set<PanelName>();

export function setPanelInView(name: PanelName, inView: boolean) {
  if (inView) outOfView.delete(name);
  else outOfView.add(name);
}

/** The newest panel is the one in view, so Tools gets out of its way. */
export const openPanel = (name: PanelName) =>
  useViewStore.setState({ openPanels: [...without(name), name], toolsOpen: false });

export const closePanel = (name: PanelName) =>
  useViewStore.setState(({ shelvedPanels }) => ({
    openPanels: without(name),
    shelvedPanels: shelvedPanels.filter((each) => each !== name),
  }));

/** Closes a panel that is in view, and shows any other. */
export function togglePanel(name: PanelName) {
  const inView = useViewStore.getState().openPanels.includes(name) && !outOfView.has(name);
  (inView ? closePanel : openPanel)(name);
}

export const showTools = (toolsOpen: boolean) => useViewStore.setState({ toolsOpen });
