import { activeScale, toggleNote, updateBand, type GraphPort } from '@musical-eq/core';
import i18next from 'i18next';
import { eachFrame } from '../../../services/frame-loop';
import { createBand } from '../../../stores/band-actions';
import { editEq } from '../../../stores/eq-actions';
import { changeGraph, currentPlot, useGraphStore } from '../../../stores/graph-store';
import { heardState, heardSlot } from '../../../stores/heard-state';
import { beginGesture, endGesture, revertGesture } from '../../../stores/history';
import { notify } from '../../../stores/notice-store';
import { editKeys } from '../../../stores/song-actions';
import { openPanel, selectBand, useViewStore } from '../../../stores/view-store';
import { setViewport, toggleZoom, zoomIn } from '../../../stores/zoom-actions';

/** Joins core's gestures to the stores. */
export const graphPort: GraphPort = {
  scene() {
    const { snap, fine, shiftHeld } = useGraphStore.getState();
    return {
      plot: currentPlot(),
      bands: heardState().bands,
      scale: activeScale(heardState()),
      selectedIndex: useViewStore.getState().selection.primary,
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
  toggleNote: (pitchClass) => editKeys(heardSlot(), (keys) => toggleNote(keys, pitchClass)),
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
