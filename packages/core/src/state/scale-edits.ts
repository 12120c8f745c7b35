import { mod } from '../math';
import { buildScale, type ScaleType } from '../music/scales';
import { MAX_SLOT_LABEL_LENGTH } from './limits';
import { applyPatch } from './patch';
import type { PluginState, Scale, ScaleSlot } from './types';

export const activeScale = (state: PluginState): Scale => state.scaleSlots[state.activeSlot].scale;

function updateSlot(state: PluginState, slot: number, patch: Partial<ScaleSlot>): PluginState {
  const before = state.scaleSlots[slot];
  const after = applyPatch(before, patch);
  if (after === before) return state;
  return { ...state, scaleSlots: state.scaleSlots.map((each) => (each === before ? after : each)) };
}

function updateScale(state: PluginState, patch: Partial<Scale>): PluginState {
  const scale = activeScale(state);
  const sameNotes = patch.notes?.every((on, pitchClass) => on === scale.notes[pitchClass]);
  const changes = sameNotes ? { ...patch, notes: scale.notes } : patch;
  return updateSlot(state, state.activeSlot, { scale: applyPatch(scale, changes) });
}

/** Sets the active slot to a scale from the list, and keeps its tuning. */
export const setKey = (state: PluginState, root: number, type: ScaleType): PluginState =>
  updateScale(state, buildScale(root, type, activeScale(state).tuningA4Hz));

/** Moves the root, and the notes with it. */
export function setRoot(state: PluginState, root: number): PluginState {
  const scale = activeScale(state);
  const notes = scale.notes.map((_, note) => scale.notes[mod(note - root + scale.root, 12)]);
  return updateScale(state, { root, notes });
}

export const toggleNote = (state: PluginState, pitchClass: number): PluginState =>
  updateScale(state, {
    notes: activeScale(state).notes.map((on, note) => (note === pitchClass ? !on : on)),
  });

export const setTuning = (state: PluginState, tuningA4Hz: number): PluginState =>
  updateScale(state, { tuningA4Hz });

export const setActiveSlot = (state: PluginState, activeSlot: number): PluginState =>
  applyPatch(state, { activeSlot });

export const setSlotLabel = (state: PluginState, slot: number, label: string): PluginState =>
  updateSlot(state, slot, { label: [...label.trim()].slice(0, MAX_SLOT_LABEL_LENGTH).join('') });
