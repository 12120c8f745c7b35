import { pitchClassName, toggleNote } from '@musical-eq/core';
import i18next from 'i18next';
import { notifyWithUndo } from '../history/offer-undo';
import { editKeys } from './song-actions';
import { songHarmony } from './song-harmony';

/** Adds a note to a slot's scale or takes it out, and says which, with a way back. */
export function toggleNoteAndTell(slot: number, pitchClass: number) {
  const scale = () => songHarmony().scaleSlots[slot].scale;
  const toggle = () => editKeys(slot, (keys) => toggleNote(keys, pitchClass));
  const note = pitchClassName(pitchClass, scale());
  toggle();
  const added = scale().notes[pitchClass];
  notifyWithUndo(i18next.t(added ? 'gestures:noteAdded' : 'gestures:noteRemoved', { note }), () => {
    if (scale().notes[pitchClass] === added) toggle();
  });
}
