import { pitchClassName, toggleNote } from '@musical-eq/core';
import i18next from 'i18next';
import { useEqStore } from './eq-store';
import { undo } from './history';
import { notify } from './notice-store';
import { editKeys } from './song-actions';
import { currentSong } from './song-store';

/** Adds a note to a slot's scale or takes it out, and says which, with a way back. */
export function toggleNoteAndTell(slot: number, pitchClass: number) {
  const scale = () => currentSong().scaleSlots[slot].scale;
  const toggle = () => editKeys(slot, (keys) => toggleNote(keys, pitchClass));
  const note = pitchClassName(pitchClass, scale());
  toggle();
  const added = scale().notes[pitchClass];
  const [song, sides] = [currentSong(), useEqStore.getState()];

  notify(i18next.t(added ? 'gestures:noteAdded' : 'gestures:noteRemoved', { note }), 'info', {
    label: i18next.t('graph:undo'),
    run() {
      // After a later edit, `undo` would take that one back instead.
      if (song === currentSong() && sides === useEqStore.getState()) undo();
      else if (scale().notes[pitchClass] === added) toggle();
    },
  });
}
