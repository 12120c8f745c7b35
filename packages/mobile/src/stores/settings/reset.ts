import { PLAIN_LISTENING } from '@musical-eq/core';
import { FLAT_SIDE, heardSide, onlySide, useEqStore } from '../eq/eq-store';
import { asUndoStep, forgetHistory } from '../history/history';
import { changeListening } from '../listening/listening-store';
import { withdrawActions } from '../view/notice-store';
import { changeSettings, DEFAULT_SETTINGS } from './settings-store';
import { currentSong, newSong, useSongStore } from '../song/song-store';

/** Presets and other songs are kept. Undo brings back the EQ that was heard, and the song's keys. */
export function resetApp() {
  withdrawActions();
  changeSettings(DEFAULT_SETTINGS);
  changeListening({ ...PLAIN_LISTENING, delta: false });
  useEqStore.setState(onlySide(heardSide()));
  forgetHistory(['A', 'B']);
  asUndoStep(() => {
    useEqStore.setState({ A: FLAT_SIDE });
    useSongStore.setState(newSong(currentSong().id));
  });
}
