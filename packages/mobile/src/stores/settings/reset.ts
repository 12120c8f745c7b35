import { PLAIN_LISTENING } from '@musical-eq/core';
import { loadEq } from '../eq/eq-actions';
import { FLAT_SIDE } from '../eq/eq-store';
import { beginGesture, endGesture } from '../history/history';
import { changeListening } from '../listening/listening-store';
import { editSong } from '../song/song-actions';
import { NO_CHOICES } from '../song/song-store';
import { withdrawActions } from '../view/notice-store';
import { changeSettings, DEFAULT_SETTINGS } from './settings-store';

/** Resets the settings, and as one undo step the side that is heard and the song's choices. */
export function resetApp() {
  withdrawActions();
  changeSettings(DEFAULT_SETTINGS);
  changeListening({ ...PLAIN_LISTENING, delta: false, audition: null });
  beginGesture();
  loadEq(FLAT_SIDE);
  editSong(NO_CHOICES);
  endGesture();
}
