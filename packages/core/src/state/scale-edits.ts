import { dequal } from 'dequal/lite';
import { clampTo, mod } from '../math';
import { buildScale, noteAmount, type ScaleType } from '../music/scales';
import { MAX_SLOT_LABEL_LENGTH, NOTE_AMOUNT_RANGE } from './limits';
import { applyPatch } from './patch';
import type { Keys, Scale, ScaleSlot } from './types';

export const activeScale = (keys: Keys): Scale => keys.scaleSlots[keys.activeSlot].scale;

function updateSlot<S extends Keys>(state: S, slot: number, patch: Partial<ScaleSlot>): S {
  const before = state.scaleSlots[slot];
  const after = applyPatch(before, patch);
  if (after === before) return state;
  return { ...state, scaleSlots: state.scaleSlots.map((each) => (each === before ? after : each)) };
}

/** Replaces a slot's scale. Amounts that are all 1 are left out, so equal scales compare equal. */
export function setScale<S extends Keys>(state: S, slot: number, scale: Scale): S {
  const { noteAmounts, ...plain } = scale;
  const next = noteAmounts?.some((amount) => amount !== 1) ? scale : plain;
  if (dequal(next, state.scaleSlots[slot].scale)) return state;
  return updateSlot(state, slot, { scale: next });
}

const updateScale = <S extends Keys>(state: S, patch: Partial<Scale>): S =>
  setScale(state, state.activeSlot, applyPatch(activeScale(state), patch));

/** Moves the root, and the notes and their amounts with it. */
export function setRoot<S extends Keys>(state: S, root: number): S {
  const scale = activeScale(state);
  const transpose = <T>(perNote: T[]) =>
    perNote.map((_, note) => perNote[mod(note - root + scale.root, 12)]);
  return updateScale(state, {
    root,
    notes: transpose(scale.notes),
    noteAmounts: scale.noteAmounts && transpose(scale.noteAmounts),
  });
}

/** Sets the active slot to a scale from the list. Its tuning stays, and its amounts follow the root. */
export function setKey<S extends Keys>(state: S, root: number, type: ScaleType): S {
  const moved = setRoot(state, root);
  return updateScale(moved, buildScale(root, type, activeScale(state).tuningA4Hz));
}

export const toggleNote = <S extends Keys>(state: S, pitchClass: number): S =>
  updateScale(state, {
    notes: activeScale(state).notes.map((on, note) => (note === pitchClass ? !on : on)),
  });

/** Sets one note's amount, from 0 to 2, in every octave. */
export function setNoteAmount<S extends Keys>(state: S, pitchClass: number, amount: number): S {
  if (Number.isNaN(amount)) return state;
  const scale = activeScale(state);
  const noteAmounts = scale.notes.map((_, note) =>
    note === pitchClass ? clampTo(amount, NOTE_AMOUNT_RANGE) : noteAmount(scale, note),
  );
  return updateScale(state, { noteAmounts });
}

export const resetNoteAmounts = <S extends Keys>(state: S): S =>
  updateScale(state, { noteAmounts: new Array<number>(12).fill(1) });

export const setTuning = <S extends Keys>(state: S, tuningA4Hz: number): S =>
  updateScale(state, { tuningA4Hz });

export const setActiveSlot = <S extends Keys>(state: S, activeSlot: number): S =>
  applyPatch(state, { activeSlot } as Partial<S>);

export const setSlotLabel = <S extends Keys>(state: S, slot: number, label: string): S =>
  updateSlot(state, slot, { label: [...label.trim()].slice(0, MAX_SLOT_LABEL_LENGTH).join('') });
