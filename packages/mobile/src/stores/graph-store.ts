import {
  FULL_VIEW,
  type Grip,
  type Plot,
  type SnapMode,
  type SpectrumFrame,
  type Viewport,
} from '@musical-eq/core';
import { create } from 'zustand';
import { useSettingsStore } from './settings-store';

/** How the graph is being looked at and handled. None of it is saved, or an undo step. */
interface GraphStore {
  width: number;
  height: number;
  viewport: Viewport;
  /** Whether the screen is laid out for a zoomed graph. It waits for the fingers to lift. */
  zoomLayout: boolean;
  snap: SnapMode;
  fine: boolean;
  /** The Select tool is on. */
  selecting: boolean;
  shiftHeld: boolean;
  frozen: SpectrumFrame | null;
  grip: Grip | null;
}

export const useGraphStore = create<GraphStore>(() => ({
  width: 0,
  height: 0,
  viewport: FULL_VIEW,
  zoomLayout: false,
  snap: 'off',
  fine: false,
  selecting: false,
  shiftHeld: false,
  frozen: null,
  grip: null,
}));

export const changeGraph = (patch: Partial<GraphStore>) => useGraphStore.setState(patch);

export function currentPlot(): Plot {
  const { width, height, viewport } = useGraphStore.getState();
  return { width, height, viewport, rangeDb: useSettingsStore.getState().graphRangeDb };
}
