import type { Eq } from '@musical-eq/core';
import { heardSide, otherSideName, sideOf, useEqStore, type AbSide } from './eq-store';
import { asUndoStep, editedSideName } from '../history/history';
import { changeListening } from '../listening/listening-store';
import { withdrawTopic } from '../view/notice-store';

const editedSide = () => sideOf(useEqStore.getState(), editedSideName());

/** The EQ that `editEq` changes. It is the one heard, unless A/B was pressed during a gesture. */
export const editedEq = () => editedSide().eq;

const setSide = (side: AbSide, run?: string) =>
  asUndoStep(() => useEqStore.setState({ [editedSideName()]: side }), run);

/** Applies an edit from core to the bands or the master. For `run`, see `asUndoStep`. */
export function editEq(edit: (eq: Eq) => Eq, run?: string) {
  const side = editedSide();
  const eq = edit(side.eq);
  if (eq !== side.eq) setSide({ ...side, eq }, run);
}

/** Replaces the bands and the master as one undo step. A solo ends with the bands that it was on. */
export function loadEq(side: AbSide) {
  setSide(side);
  changeListening({ soloed: [] });
  withdrawTopic('eq');
}

export const switchSide = () =>
  useEqStore.setState(({ side, A, B }) => ({ side: otherSideName(side), B: B ?? A }));

/** The step goes into the other side's history. */
export function copyToOtherSide() {
  const other = otherSideName(useEqStore.getState().side);
  asUndoStep(() => useEqStore.setState({ [other]: heardSide() }), undefined, other);
}
