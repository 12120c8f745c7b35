import { setNoteAmount, updateBands, type GraphDelegate } from '@musical-eq/core';
import i18next from 'i18next';
import { isPaired } from '../../../../components/over-plot';
import { eachFrame } from '../../../../services/frame-loop';
import { createBand } from '../../../../stores/eq/band-actions';
import { editEq } from '../../../../stores/eq/eq-actions';
import { useEqStore } from '../../../../stores/eq/eq-store';
import { changeGraph, currentPlot, useGraphStore } from '../../../../stores/view/graph-store';
import { heardState, soundingScale } from '../../../../stores/listening/heard-state';
import { beginGesture, endGesture, revertGesture } from '../../../../stores/history/history';
import { toggleNoteAndTell } from '../../../../stores/song/note-actions';
import { notify } from '../../../../stores/view/notice-store';
import { primaryIndex } from '../../../../stores/view/selected-bands';
import { editKeys } from '../../../../stores/song/song-actions';
import { currentSelection, openPanel, selectBands } from '../../../../stores/view/view-store';
import { setViewport, toggleZoom, zoomIn } from '../../../../stores/view/zoom-actions';
import { tapAreas } from './tap-areas';

/** Joins core's gestures to the stores. */
export const graphDelegate: GraphDelegate = {
  scene() {
    const { snap, fine, shiftHeld, selecting } = useGraphStore.getState();
    const state = heardState();
    return {
      plot: currentPlot(),
      bands: state.bands,
      abSide: useEqStore.getState().side,
      scale: soundingScale(),
      slot: state.activeSlot,
      selection: { ...currentSelection(), primary: primaryIndex() },
      snap,
      fine: fine || shiftHeld,
      selecting,
      tapAreas: tapAreas(),
    };
  },
  isPaired,
  select(selection) {
    const { indices, primary } = currentSelection();
    if (selection.indices !== indices || selection.primary !== primary)
      selectBands(selection.indices, selection.primary);
  },
  add: (freqHz) => createBand({ freqHz }),
  edit: (patches, run) => editEq((eq) => updateBands(eq, patches), run),
  beginEdit: beginGesture,
  endEdit: endGesture,
  revertEdit: revertGesture,
  toggleNote: toggleNoteAndTell,
  setNoteAmount: (slot, pitchClass, amount) =>
    editKeys(slot, (keys) => setNoteAmount(keys, pitchClass, amount)),
  openEditor: () => openPanel('band'),
  askForBand: () => notify(i18next.t('graph:selectBandFirst')),
  setViewport,
  zoomIn,
  toggleZoom,
  showGrips: (grips) => changeGraph({ grips }),
  showLasso: (lasso) => changeGraph({ lasso }),
  showHeldKey: (heldKey) => changeGraph({ heldKey }),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  eachFrame,
};
