// Undo and Redo. Each side of A/B has a history of the edits made on it, to its EQ or to the song.
// Undo restores only the fields that a step changed, so edits made on the other side stay.
import { sameEq } from '@musical-eq/core';
import { create } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { endDrags } from '../../services/drags';
import { sideOf, useEqStore, type AbSide, type AbSideName } from '../eq/eq-store';
import { heardSlot } from '../listening/heard-state';
import { mergeEdits } from '../song/merge-edits';
import { currentSong, useSongStore, type Song } from '../song/song-store';

interface Snapshot extends AbSide {
  song: Song;
}

interface Step {
  before: Snapshot;
  after: Snapshot;
}

/** `future` holds the undos as steps, so Redo is undoing an undo. */
type History = Record<'past' | 'future', Step[]>;

const MAX_STEPS = 500;
const RUN_GAP_MS = 600;
const EMPTY: History = { past: [], future: [] };

const useHistoryStore = create<Record<AbSideName, History>>(() => ({ A: EMPTY, B: EMPTY }));

let lastRun: { name: string; step: Step; atMs: number } | null = null;
/** The gesture under way. `holders` counts the controls that are held. */
let gesture: {
  start: Snapshot;
  side: AbSideName;
  slot: number;
  songId: string;
  holders: number;
} | null = null;

/** Whether the gesture under way has made an edit, which Undo would take back. */
const useGestureEdited = create(() => false);

const snapshot = (side: AbSideName): Snapshot => ({
  ...sideOf(useEqStore.getState(), side),
  song: currentSong(),
});

function restore(side: AbSideName, { song, eq, origin }: Snapshot) {
  useSongStore.setState(song, true);
  useEqStore.setState({ [side]: { eq, origin } });
}

function recordStep(side: AbSideName, start: Snapshot, run?: string) {
  const after = snapshot(side);
  if (shallow(start, after)) return;
  const { past } = useHistoryStore.getState()[side];
  const continues = lastRun && lastRun.name === run && Date.now() - lastRun.atMs < RUN_GAP_MS;
  const joined = continues && past.at(-1) === lastRun?.step ? past.at(-1) : undefined;
  const step = { before: joined?.before ?? start, after };
  const earlier = joined ? past.slice(0, -1) : past.slice(1 - MAX_STEPS);
  useHistoryStore.setState({ [side]: { past: [...earlier, step], future: [] } });
  lastRun = run ? { name: run, step, atMs: Date.now() } : null;
}

export const isInGesture = () => gesture !== null;

/** The side that edits go to: the one heard, or the one that the gesture under way began on. */
export const editedSideName = () => gesture?.side ?? useEqStore.getState().side;

/** The slot that edits go to: the one heard, or the one that the gesture under way began in. */
export const editedSlot = () => gesture?.slot ?? heardSlot();

/**
 * Runs `change`, and records what it does to a side's EQ and to the song as one undo step. Calls
 * with the same `run` that follow each other closely, as a wheel's do, share a step. So do all
 * calls during a gesture. If another song opens during a gesture, its further changes are dropped.
 */
export function asUndoStep(change: () => void, run?: string, side = editedSideName()) {
  if (gesture && gesture.songId !== currentSong().id) return;
  const before = snapshot(side);
  change();
  if (gesture?.side !== side) recordStep(side, before, run);
  else useGestureEdited.setState(true);
}

/** Runs a change that is not the user's, and keeps it out of the step of a gesture under way. */
export function outsideHistory(change: () => void) {
  if (!gesture) return change();
  const base = snapshot(gesture.side);
  change();
  gesture.start = mergeEdits({ base, ours: snapshot(gesture.side), theirs: gesture.start });
}

/** Makes every edit until the matching `endGesture` one undo step. Gestures may overlap. */
export function beginGesture() {
  const side = editedSideName();
  gesture ??= {
    start: snapshot(side),
    side,
    slot: heardSlot(),
    songId: currentSong().id,
    holders: 0,
  };
  gesture.holders++;
}

/** Takes back the edits of the gesture under way, unless a second control is held too. */
export function revertGesture() {
  if (gesture?.holders === 1) restore(gesture.side, gesture.start);
}

export function endGesture() {
  if (!gesture || --gesture.holders > 0) return;
  const { side, start } = gesture;
  gesture = null;
  recordStep(side, start);
  useGestureEdited.setState(false);
}

function reverseLastStep(from: keyof History, to: keyof History) {
  endDrags();
  const { side } = useEqStore.getState();
  const history = useHistoryStore.getState()[side];
  const step = history[from].at(-1);
  if (gesture || !step) return;
  const before = snapshot(side);
  const merged = mergeEdits({ base: step.after, ours: before, theirs: step.before });
  // Saving a preset sets `origin` with no undo step. An earlier EQ gets its own origin back.
  const after = sameEq(merged.eq, before.eq) ? merged : { ...merged, origin: step.before.origin };
  lastRun = null;
  useHistoryStore.setState({
    [side]: { [from]: history[from].slice(0, -1), [to]: [...history[to], { before, after }] },
  });
  restore(side, after);
}

export const undo = () => reverseLastStep('past', 'future');

export const redo = () => reverseLastStep('future', 'past');

/** Whether the side that is heard has a step to undo (`past`) or to redo (`future`). */
export function useHasStep(direction: keyof History): boolean {
  const side = useEqStore((sides) => sides.side);
  const hasStep = useHistoryStore((histories) => histories[side][direction].length > 0);
  return useGestureEdited((edited) => hasStep || (edited && direction === 'past'));
}

/** Empties both histories. Call it when the song or the EQ is replaced by anything but an edit. */
export function forgetHistory() {
  useHistoryStore.setState({ A: EMPTY, B: EMPTY });
  if (gesture) gesture.start = snapshot(gesture.side);
}
