import i18next from 'i18next';
import { useEqStore } from '../eq/eq-store';
import { undo } from './history';
import { notify } from '../view/notice-store';
import { currentSong } from '../song/song-store';

/**
 * Says what the last edit did, with an Undo button. After a later edit `undo` would take that one
 * back instead, so the button then calls `reverse`.
 */
export function notifyWithUndo(message: string, reverse: () => void) {
  const [song, sides] = [currentSong(), useEqStore.getState()];
  notify(message, 'info', {
    label: i18next.t('bars:undo'),
    run: () => (song === currentSong() && sides === useEqStore.getState() ? undo() : reverse()),
  });
}
