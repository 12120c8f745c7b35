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
  /** The track has slot changes, so they choose the slot whichever state is loaded. */
  hasTimeline: boolean;
}

const MAX_STEPS = 500;
const RUN_GAP_MS = 600;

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
  hasTimeline: false,
}));

export const useScale = () => useEqStore(({ state }) => activeScale(state));

export const currentEq = () => useEqStore.getState().state;

export const snapshot = ({ state, preset }: Snapshot = useEqStore.getState()): Snapshot => ({
  state,
  preset,
});

export const withStep = (past: Step[], before: Snapshot, after: Snapshot): Side => ({
  ...after,
  past: [...past.slice(1 - MAX_STEPS), { before, after }],
  future: [],
});

/** Another state, as it takes over from the one that is heard. */
export const takingOver = (state: PluginState): PluginState =>
  useEqStore.getState().hasTimeline ? setActiveSlot(state, currentEq().activeSlot) : state;

/** Two hands can hold two controls; the step ends when the last lets go. */
let gesture: { start: Snapshot; holders: number } | null = null;
let lastRun: { name: string; step: Step | undefined; atMs: number } | null = null;

export const inGesture = () => gesture !== null;

const commit = (next: Snapshot) =>
  useEqStore.setState(({ past }) => (gesture ? next : withStep(past, snapshot(), next)));

/** Replaces the whole state as one undo step, as loading a preset does. */
export const loadEq = ({ state, preset }: Snapshot) => commit({ state: takingOver(state), preset });

/**
 * Applies an edit from core. Outside a gesture it is one undo step, except that edits with the
 * same `run` join one step while they follow each other closely, as a wheel's do.
 */
export function editEq(edit: (state: PluginState) => PluginState, run?: string) {
  const { state, preset, past } = useEqStore.getState();
  const next = { state: edit(state), preset };
  if (next.state === state) return;
  const step = past.at(-1);
  const running = lastRun && lastRun.name === run && Date.now() - lastRun.atMs < RUN_GAP_MS;
  if (running && step && step === lastRun?.step && !gesture) {
    useEqStore.setState(withStep(past.slice(0, -1), step.before, next));
  } else {
    commit(next);
  }
  const latest = useEqStore.getState().past.at(-1);
  lastRun = run && !gesture ? { name: run, step: latest, atMs: Date.now() } : null;
}

/** Bypass, solo and the timeline's slot changes are ways of listening, and no undo steps. */
export function changeListening(edit: (state: PluginState) => PluginState) {
  const change = ({ state, preset }: Snapshot) => ({ state: edit(state), preset });
  const untouched = gesture?.start.state === currentEq();
  useEqStore.setState(change);
  if (gesture) gesture.start = untouched ? snapshot() : change(gesture.start);
}

export const followTimeline = (slot: number) =>
  changeListening((state) => setActiveSlot(state, slot));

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
  useEqStore.setState(({ past }) => withStep(past, start, snapshot()));
}
