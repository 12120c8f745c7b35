import { activeScale, defaultState, setActiveSlot, type PluginState } from '@musical-eq/core';
import { create } from 'zustand';

export interface Snapshot {
  state: PluginState;
  /** The preset that the state was loaded from or saved as, and the state at that moment. */
  preset: { id: string; state: PluginState } | null;
}

interface Step {
  before: Snapshot;
  after: Snapshot;
}

interface Side extends Snapshot {
  past: Step[];
  future: Step[];
}

interface EqStore extends Side {
  side: 'A' | 'B';
  /** The side of A/B that is not heard. It starts as a copy, when it is first used. */
  other: Side | null;
}

const MAX_STEPS = 500;

export const freshSide = ({ state, preset }: Snapshot): Side => ({
  state,
  preset,
  past: [],
  future: [],
});

export const useEqStore = create<EqStore>(() => ({
  ...freshSide({ state: defaultState(), preset: null }),
  side: 'A',
  other: null,
}));

export const useScale = () => useEqStore(({ state }) => activeScale(state));

export const currentEq = () => useEqStore.getState().state;

const snapshot = ({ state, preset }: Snapshot = useEqStore.getState()): Snapshot => ({
  state,
  preset,
});

function withStep(past: Step[], before: Snapshot, after: Snapshot): Side {
  return { ...after, past: [...past.slice(1 - MAX_STEPS), { before, after }], future: [] };
}

/** Two hands can hold two controls; the step ends when the last lets go. */
let gesture: { start: Snapshot; holders: number } | null = null;

/** Replaces the whole state as one undo step, as loading a preset does. */
export function loadEq(next: Snapshot) {
  useEqStore.setState((store) => (gesture ? next : withStep(store.past, snapshot(), next)));
}

const RUN_GAP_MS = 600;
let lastRun: { name: string; step: Step | undefined; atMs: number } | null = null;

/**
 * Applies an edit from core. Outside a gesture it is one undo step, except that edits with the
 * same `run` join one step while they follow each other closely, as a wheel's do.
 */
export function editEq(edit: (state: PluginState) => PluginState, run?: string) {
  const { state, preset, past } = useEqStore.getState();
  const next = { state: edit(state), preset };
  if (next.state === state) return;
  const step = past.at(-1);
  const joins = lastRun?.name === run && lastRun?.step === step && !gesture;
  if (joins && step && lastRun && Date.now() - lastRun.atMs < RUN_GAP_MS) {
    useEqStore.setState(withStep(past.slice(0, -1), step.before, next));
  } else {
    loadEq(next);
  }
  lastRun =
    run && !gesture
      ? { name: run, step: useEqStore.getState().past.at(-1), atMs: Date.now() }
      : null;
}

/** Makes every edit until `endGesture` one undo step. */
export function beginGesture() {
  gesture ??= { start: snapshot(), holders: 0 };
  gesture.holders++;
}

/** Takes back the edits of the gesture under way. */
export function revertGesture() {
  if (gesture?.holders === 1) useEqStore.setState(gesture.start);
}

export function endGesture() {
  if (!gesture || --gesture.holders > 0) return;
  const { start } = gesture;
  gesture = null;
  if (start.state === currentEq()) return;
  useEqStore.setState((store) => withStep(store.past, start, snapshot()));
}

/** The timeline's slot changes are not undo steps. */
export function followTimeline(slot: number) {
  const follow = ({ state, preset }: Snapshot) => ({ state: setActiveSlot(state, slot), preset });
  const untouched = gesture?.start.state === currentEq();
  useEqStore.setState(follow);
  if (gesture) gesture.start = untouched ? snapshot() : follow(gesture.start);
}

/** Goes from one end of a step to the other. The slot stays, unless the step itself changed it. */
function travel(from: Snapshot, to: Snapshot): Snapshot {
  if (from.state.activeSlot !== to.state.activeSlot) return to;
  return { ...to, state: setActiveSlot(to.state, currentEq().activeSlot) };
}

export function undo() {
  const { past, future } = useEqStore.getState();
  const step = past.at(-1);
  if (!step || gesture) return;
  useEqStore.setState({
    ...travel(step.after, step.before),
    past: past.slice(0, -1),
    future: [...future, step],
  });
}

export function redo() {
  const { past, future } = useEqStore.getState();
  const step = future.at(-1);
  if (!step || gesture) return;
  useEqStore.setState({
    ...travel(step.before, step.after),
    past: [...past, step],
    future: future.slice(0, -1),
  });
}

/** Each side keeps its own undo history. */
export function switchSide() {
  if (gesture) return;
  useEqStore.setState(({ side, other, ...heard }) => ({
    ...(other ?? freshSide(heard)),
    side: side === 'A' ? 'B' : 'A',
    other: heard,
  }));
}

/** The other side can undo it. */
export function copyToOtherSide() {
  useEqStore.setState(({ other }) => ({
    other: other ? withStep(other.past, snapshot(other), snapshot()) : freshSide(snapshot()),
  }));
}
