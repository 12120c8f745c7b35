// What the fingers, the latch and Record hold. The engine hears of it through the listening store.
import { followsChords, isResonator } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import { create } from 'zustand';
import { heardSide } from '../eq/eq-store';
import { songHarmony } from '../song/song-harmony';
import { changeListening, useListeningStore } from './listening-store';

/** What a key or a chord pad plays: one pitch class, or several. */
type Notes = readonly number[];

interface HeldNotesStore {
  /** By finger. */
  pressed: Record<string, Notes>;
  /** Null while Latch is off. */
  latched: Notes | null;
  /** The chord that Record is writing. It sounds for as long as it is written. */
  recorded: Notes | null;
}

const NOTHING_HELD: HeldNotesStore = { pressed: {}, latched: null, recorded: null };

export const useHeldNotesStore = create<HeldNotesStore>(() => NOTHING_HELD);

const union = (lists: Notes[]) => [...new Set(lists.flat())];

/** Whether these are just the notes of the list, in any order. */
export const areSameNotes = (notes: Notes, list: Notes): boolean =>
  notes.length === list.length && notes.every((note) => list.includes(note));

const isChord = (notes: Notes) => notes.length > 1;

/** A lifted pad sounds on for this long, so that rolling to the next leaves no gap. */
const ROLL_MS = 120;
const LIFTED = 'lifted';
let rollTimer: ReturnType<typeof setTimeout> | undefined;

/** All keys sound, but of the pads only the one that was pressed last. */
function sounding(pressed: HeldNotesStore['pressed']) {
  const lists = Object.values(pressed);
  return union([...lists.filter(isChord).slice(-1), ...lists.filter((notes) => !isChord(notes))]);
}

/** What the fingers and the latch play. */
export const playedNotes = ({ pressed, latched }: HeldNotesStore): Notes =>
  latched ?? sounding(pressed);

const songPlaysResonator = () =>
  heardSide().eq.bands.some((band) => isResonator(band) && followsChords(band)) &&
  songHarmony().chords.some(({ notes }) => notes.length > 0);

/** With nothing held, a resonator that was played rests, unless the song has chords for it. */
export function publishHeldNotes() {
  const held = useHeldNotesStore.getState();
  const before = useListeningStore.getState();
  const notes = [...(held.recorded ?? playedNotes(held))];
  const isPlayed = notes.length > 0 || (before.heldNotes !== null && !songPlaysResonator());
  const heldNotes = isPlayed ? notes : null;
  const latchedNotes = held.latched?.length && !held.recorded ? notes : null;
  if (!dequal([heldNotes, latchedNotes], [before.heldNotes, before.latchedNotes]))
    changeListening({ heldNotes, latchedNotes });
}

function update(patch: Partial<HeldNotesStore>) {
  useHeldNotesStore.setState(patch);
  publishHeldNotes();
}

/** A key adds or removes its note. A pad replaces the chord, or ends it if it is that chord. */
function toggled(latched: Notes, notes: Notes): Notes {
  if (notes.length > 1) return areSameNotes(notes, latched) ? [] : notes;
  const [note] = notes;
  return latched.includes(note) ? latched.filter((each) => each !== note) : [...latched, note];
}

const without = (pressed: HeldNotesStore['pressed'], ...fingers: string[]) =>
  Object.fromEntries(Object.entries(pressed).filter(([finger]) => !fingers.includes(finger)));

/** A finger comes down on a key or a pad, or slides onto it. */
export function press(finger: string, notes: Notes) {
  const { pressed, latched } = useHeldNotesStore.getState();
  const left = finger in pressed ? pressed[finger] : null;
  const now = { ...without(pressed, finger, LIFTED), [finger]: notes };
  let next = latched;
  if (latched && isChord(notes) && (left || Object.keys(now).length > 1)) next = sounding(now);
  // Under Latch a slide takes its note along, instead of toggling every key on the way.
  else if (latched && left) next = union([latched.filter((note) => !left.includes(note)), notes]);
  else if (latched) next = toggled(latched, notes);
  update({ pressed: now, latched: next });
}

export function release(finger: string) {
  const { [finger]: notes, ...pressed } = useHeldNotesStore.getState().pressed;
  // A finger may lift after the panel has closed under it.
  if (!notes) return;
  if (finger === LIFTED || !isChord(notes) || Object.values(pressed).some(isChord)) {
    return update({ pressed });
  }
  useHeldNotesStore.setState({ pressed: { ...pressed, [LIFTED]: notes } });
  clearTimeout(rollTimer);
  rollTimer = setTimeout(() => release(LIFTED), ROLL_MS);
}

/** A screen reader or a computer's keyboard can't hold a key, so its press latches. */
export const toggleLatched = (notes: Notes) =>
  update({ latched: toggled(useHeldNotesStore.getState().latched ?? [], notes) });

/** Turning it on catches what the fingers hold. Until a note is played, the scale stays. */
export function toggleLatch() {
  const { pressed, latched } = useHeldNotesStore.getState();
  update({ latched: latched ? null : sounding(pressed) });
}

export const holdRecorded = (recorded: Notes) => update({ recorded });

/** The latch lets go too, or its chord would be heard and exported in place of the take. */
export const releaseRecorded = () =>
  update({ recorded: null, latched: useHeldNotesStore.getState().latched && [] });

/** Lets every note ring out, and gives the resonator back to the scale. */
export function stopPlaying() {
  useHeldNotesStore.setState(NOTHING_HELD);
  changeListening({ heldNotes: null, latchedNotes: null });
}
