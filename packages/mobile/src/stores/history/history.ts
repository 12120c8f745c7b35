// Undo. Each side of A/B has a history, and the song has one that both sides share.
import { create } from 'zustand';
import { endDrags } from '../../services/drags';
import { useEqStore, type Side, type SideName } from '../eq/eq-store';
import { heardSlot } from '../listening/heard-state';
import { useSongStore, type Song } from '../song/song-store';

const OWNERS = ['A', 'B', 'song'] as const;
type Owner = (typeof OWNERS)[number];

interface Snapshot {
  A: Side;
  B: Side | null;
  song: Song;
}

/** What a step did to one owner. The changes of a step share its number, and are undone together. */
interface Change {
  step: number;
  owner: Owner;
  before: Snapshot;
  after: Snapshot;
}

interface History {
  past: Change[];
  future: Change[];
}

const MAX_STEPS = 500;
const RUN_GAP_MS = 600;

const useHistoryStore = create<History>(() => ({ past: [], future: [] }));
/** Whether the gesture under way has made an edit, which Undo would take back. */
const useGestureEdited = create(() => false);

let stepCount = 0;
let lastRun: { name: string; step: number; atMs: number } | null = null;
/** Two hands can hold two controls; the step ends when the last lets go. */
let gesture: {
  start: Snapshot;
  side: SideName;
  slot: number;
  songId: string;
  holders: number;
} | null = null;

function snapshot(): Snapshot {
  const { A, B } = useEqStore.getState();
  return { A, B, song: useSongStore.getState() };
}

function restore(owner: Owner, from: Snapshot) {
  if (owner === 'song') useSongStore.setState(from.song, true);
  else useEqStore.setState({ [owner]: from[owner] });
}

/** B's first copy of A is no change: there is nothing before it to go back to. */
const changedSince = (before: Snapshot, after = snapshot()) =>
  OWNERS.filter((owner) => before[owner] !== null && before[owner] !== after[owner]);

const isHeard = ({ owner }: Change) => owner === 'song' || owner === useEqStore.getState().side;

function recordStep(start: Snapshot, run?: string) {
  const after = snapshot();
  const owners = changedSince(start, after);
  if (owners.length === 0) return;
  const { past, future } = useHistoryStore.getState();
  const running = lastRun && lastRun.name === run && Date.now() - lastRun.atMs < RUN_GAP_MS;
  const joined = past.filter(({ step }) => running && step === lastRun?.step);
  const before = joined[0]?.before ?? start;
  const step = ++stepCount;
  const changes = changedSince(before, after).map((owner) => ({ step, owner, before, after }));
  useHistoryStore.setState({
    past: [...past.filter((each) => !joined.includes(each)), ...changes].slice(-MAX_STEPS),
    future: future.filter((each) => !isHeard(each) && !owners.includes(each.owner)),
  });
  lastRun = run ? { name: run, step, atMs: Date.now() } : null;
}

/**
 * Makes one undo step of what `change` does to the EQ and the song. Changes with the same `run`
 * join one step while they follow each other closely, as a wheel's do. In a gesture the step waits
 * for its end, and once another song has opened the gesture changes nothing more.
 */
export function asUndoStep(change: () => void, run?: string) {
  if (gesture && gesture.songId !== useSongStore.getState().id) return;
  const before = snapshot();
  change();
  if (gesture) useGestureEdited.setState(true);
  else recordStep(before, run);
}

/** The side that edits go to: the one heard, or the one that the gesture under way began on. */
export const editedSideName = () => gesture?.side ?? useEqStore.getState().side;

/** The same for the slot, which the timeline may switch under a finger. */
export const editedSlot = () => gesture?.slot ?? heardSlot();

/** Makes every edit until `endGesture` one undo step. */
export function beginGesture() {
  const start = snapshot();
  gesture ??= {
    start,
    side: editedSideName(),
    slot: heardSlot(),
    songId: start.song.id,
    holders: 0,
  };
  gesture.holders++;
}

/** Takes back the edits of the gesture under way. */
export function revertGesture() {
  if (gesture?.holders !== 1) return;
  for (const owner of changedSince(gesture.start)) restore(owner, gesture.start);
}

export function endGesture() {
  if (!gesture || --gesture.holders > 0) return;
  const { start } = gesture;
  gesture = null;
  recordStep(start);
  useGestureEdited.setState(false);
}

/**
 * The changes at the top of a stack that share a step. The other side may have moved a step's
 * change of the song alone, and then its change of this side waits for its own turn.
 */
function nextStep(stack: Change[]): Change[] {
  const heard = stack.filter(isHeard);
  const isOfTopStep = heard.map(({ step }) => step === heard.at(-1)?.step);
  return heard.slice(isOfTopStep.lastIndexOf(false) + 1);
}

function applyHistoryStep(from: keyof History, to: keyof History, end: 'before' | 'after') {
  endDrags();
  if (gesture) return;
  const history = useHistoryStore.getState();
  const changes = nextStep(history[from]);
  lastRun = null;
  useHistoryStore.setState({
    [from]: history[from].filter((each) => !changes.includes(each)),
    [to]: [...history[to], ...changes],
  });
  for (const change of changes) restore(change.owner, change[end]);
}

export const undo = () => applyHistoryStep('past', 'future', 'before');

export const redo = () => applyHistoryStep('future', 'past', 'after');

/** Whether there is a step to undo (`past`) or to redo (`future`). */
export function useHasStep(direction: keyof History): boolean {
  useEqStore((sides) => sides.side);
  const hasStep = useHistoryStore((history) => history[direction].some(isHeard));
  return useGestureEdited((edited) => hasStep || (edited && direction === 'past'));
}

/** Call it after owners were replaced without an edit, so that no undo goes back past that. */
export function forgetHistory(owners: readonly Owner[] = OWNERS) {
  const kept = (changes: Change[]) => changes.filter(({ owner }) => !owners.includes(owner));
  useHistoryStore.setState(({ past, future }) => ({ past: kept(past), future: kept(future) }));
  const now = snapshot();
  const replaced = Object.fromEntries(owners.map((owner) => [owner, now[owner]]));
  if (gesture) gesture.start = { ...gesture.start, ...replaced };
}

/** Changes the song now and in every step, so that Undo and Redo neither take it back nor lose a step. */
export function amendSong(amend: (song: Song) => Song) {
  // A change is told by identity, so each song is amended once.
  const amended = new Map<Song, Song>();
  function inSnapshot({ song, ...sides }: Snapshot): Snapshot {
    const next = amended.get(song) ?? amend(song);
    amended.set(song, next);
    return { ...sides, song: next };
  }
  const inStack = (stack: Change[]) =>
    stack.map((each) => ({
      ...each,
      before: inSnapshot(each.before),
      after: inSnapshot(each.after),
    }));
  useHistoryStore.setState(({ past, future }) => ({
    past: inStack(past),
    future: inStack(future),
  }));
  if (gesture) gesture.start = inSnapshot(gesture.start);
  restore('song', inSnapshot(snapshot()));
}
