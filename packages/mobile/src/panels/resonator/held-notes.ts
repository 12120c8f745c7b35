// What the fingers and the latch hold. The engine hears of it through the listening store.
import { create } from 'zustand';
import { changeListening } from '../../stores/listening/listening-store';

/** What a key or a chord pad plays: one pitch class, or several. */
type Notes = readonly number[];

interface HeldNotesStore {
  /** By finger. */
  pressed: Record<string, Notes>;
  /** Null while Latch is off. */
  latched: Notes | null;
}

const NOTHING_HELD: HeldNotesStore = { pressed: {}, latched: null };

export const useHeldNotesStore = create<HeldNotesStore>(() => NOTHING_HELD);

const union = (lists: Notes[]) => [...new Set(lists.flat())];

/** Whether these are just the notes of the list, in any order. */
export const areSameNotes = (notes: Notes, list: Notes): boolean =>
  notes.length === list.length && notes.every((note) => list.includes(note));

function update(patch: Partial<HeldNotesStore>) {
  useHeldNotesStore.setState(patch);
  const { pressed, latched } = useHeldNotesStore.getState();
  changeListening({ heldNotes: union(latched ? [latched] : Object.values(pressed)) });
}

/** A key adds or removes its note. A pad replaces the chord, or ends it if it is that chord. */
function toggled(latched: Notes, notes: Notes): Notes {
  if (notes.length > 1) return areSameNotes(notes, latched) ? [] : notes;
  const [note] = notes;
  return latched.includes(note) ? latched.filter((each) => each !== note) : [...latched, note];
}

/** A finger comes down on a key or a pad, or slides onto it. */
export function press(finger: string, notes: Notes) {
  const { pressed, latched } = useHeldNotesStore.getState();
  const { [finger]: left, ...others } = pressed;
  const joinsOthers = notes.length > 1 && Object.keys(others).length > 0;
  let next = latched;
  // Under Latch a slide takes its notes along, instead of toggling every key on the way.
  if (latched && left) next = union([latched.filter((note) => !left.includes(note)), notes]);
  else if (latched) next = joinsOthers ? union([latched, notes]) : toggled(latched, notes);
  update({ pressed: { ...others, [finger]: notes }, latched: next });
}

export function release(finger: string) {
  const { [finger]: notes, ...pressed } = useHeldNotesStore.getState().pressed;
  // A finger may lift after the panel has closed under it.
  if (notes) update({ pressed });
}

/** A screen reader or a computer's keyboard can't hold a key, so its press latches. */
export const toggleLatched = (notes: Notes) =>
  update({ latched: toggled(useHeldNotesStore.getState().latched ?? [], notes) });

/** Turning it on catches what the fingers hold. Until a note is played, the scale stays. */
export function toggleLatch() {
  const { pressed, latched } = useHeldNotesStore.getState();
  const next = latched ? null : union(Object.values(pressed));
  if (latched?.length || next?.length) update({ latched: next });
  else useHeldNotesStore.setState({ latched: next });
}

/** Lets every note ring out, and gives the resonator back to the scale. */
export function stopPlaying() {
  useHeldNotesStore.setState(NOTHING_HELD);
  changeListening({ heldNotes: null });
}
