import { findBand, setActiveSlot, setBypass, updateBand } from '@musical-eq/core';
import {
  currentEq,
  freshSide,
  inGesture,
  snapshot,
  takingOver,
  useEqStore,
  withStep,
  type Snapshot,
} from './eq-store';

/** Goes from one end of a step to the other. The ways of listening stay, unless it changed them. */
function travel({ state: from }: Snapshot, { state: to, preset }: Snapshot): Snapshot {
  const now = currentEq();
  let state = to;
  if (from.activeSlot === to.activeSlot) state = setActiveSlot(state, now.activeSlot);
  if (from.bypass === to.bypass) state = setBypass(state, now.bypass);
  for (const { index, solo } of now.bands) {
    const unchanged = findBand(from, index)?.solo === findBand(to, index)?.solo;
    if (unchanged) state = updateBand(state, index, { solo });
  }
  return { state, preset };
}

export function undo() {
  const { past, future } = useEqStore.getState();
  const step = past.at(-1);
  if (!step || inGesture()) return;
  const back = travel(step.after, step.before);
  useEqStore.setState({ ...back, past: past.slice(0, -1), future: [...future, step] });
}

export function redo() {
  const { past, future } = useEqStore.getState();
  const step = future.at(-1);
  if (!step || inGesture()) return;
  const forth = travel(step.before, step.after);
  useEqStore.setState({ ...forth, past: [...past, step], future: future.slice(0, -1) });
}

/** Each side keeps its own undo history. */
export function switchSide() {
  if (inGesture()) return;
  const { side, other, state, preset, past, future } = useEqStore.getState();
  const next = other ?? freshSide({ state, preset });
  useEqStore.setState({
    ...next,
    state: takingOver(next.state),
    side: side === 'A' ? 'B' : 'A',
    other: { state, preset, past, future },
  });
}

/** The other side can undo it. */
export function copyToOtherSide() {
  useEqStore.setState(({ other }) => ({
    other: other ? withStep(other.past, snapshot(other), snapshot()) : freshSide(snapshot()),
  }));
}
