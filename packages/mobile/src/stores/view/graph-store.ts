import {
  FULL_VIEW,
  USUAL_SPECTRUM_TOP_DB,
  type Grip,
  type Plot,
  type Point,
  type SnapMode,
  type Viewport,
} from '@musical-eq/core';
import { create } from 'zustand';
import { useSettingsStore } from '../settings/settings-store';

/** How the graph is being looked at and handled. None of it is saved, or an undo step. */
interface GraphStore {
  width: number;
  height: number;
  viewport: Viewport;
  /** The viewport when it last stood still. It lags behind in a pinch, a pan or a glide. */
  restingViewport: Viewport;
  /** Whether the screen is laid out for a zoomed graph. It waits for the fingers to lift. */
  zoomLayout: boolean;
  spectrumTopDb: number;
  snap: SnapMode;
  fine: boolean;
  /** The Select tool is on. */
  selecting: boolean;
  shiftHeld: boolean;
  /** One for each finger that holds something. The readout shows the last. */
  grips: Grip[];
  lasso: Point[] | null;
  /** The MIDI note of the key that a finger is holding. */
  heldKey: number | null;
}

export const useGraphStore = create<GraphStore>(() => ({
  width: 0,
  height: 0,
  viewport: FULL_VIEW,
  restingViewport: FULL_VIEW,
  zoomLayout: false,
  spectrumTopDb: USUAL_SPECTRUM_TOP_DB,
  snap: 'off',
  fine: false,
  selecting: false,
  shiftHeld: false,
  grips: [],
  lasso: null,
  heldKey: null,
}));

export const changeGraph = (patch: Partial<GraphStore>) => useGraphStore.setState(patch);

export function currentPlot(): Plot {
  const { width, height, viewport, spectrumTopDb } = useGraphStore.getState();
  return {
    width,
    height,
    viewport,
    spectrumTopDb,
    rangeDb: useSettingsStore.getState().graphRangeDb,
  };
}
