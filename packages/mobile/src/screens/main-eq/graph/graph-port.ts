import { activeScale, toggleNote, updateBand, type GraphPort } from '@musical-eq/core';
import i18next from 'i18next';
import { eachFrame } from '../../../services/frame-loop';
import { createBand } from '../../../stores/band-actions';
import {
  beginGesture,
  currentEq,
  editEq,
  endGesture,
  revertGesture,
} from '../../../stores/eq-store';
import { changeGraph, currentPlot, useGraphStore } from '../../../stores/graph-store';
import { notify } from '../../../stores/notice-store';
import { openPanel, selectBand, useViewStore } from '../../../stores/view-store';
import { setViewport, toggleZoom, zoomIn } from '../../../stores/zoom-actions';

/** Joins core's gestures to the stores. */
export const graphPort: GraphPort = {
  scene() {
    const { snap, fine, shiftHeld } = useGraphStore.getState();
    return {
      plot: currentPlot(),
      bands: currentEq().bands,
      scale: activeScale(currentEq()),
      selectedIndex: useViewStore.getState().selectedIndex,
      snap,
      fine: fine || shiftHeld,
    };
  },
  select: selectBand,
  add: (freqHz) => createBand({ freqHz }),
  edit: (index, patch, run) => editEq((state) => updateBand(state, index, patch), run),
  beginEdit: beginGesture,
  endEdit: endGesture,
  revertEdit: revertGesture,
  toggleNote: (pitchClass) => editEq((state) => toggleNote(state, pitchClass)),
  openEditor: () => openPanel('band'),
  askForBand: () => notify(i18next.t('graph:selectBandFirst')),
  setViewport,
  zoomIn,
  toggleZoom,
  showGrip: (grip) => changeGraph({ grip }),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  eachFrame,
};
