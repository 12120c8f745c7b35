// Moves a song's EQ and keys between its record and the stores.
import { sameEq } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { loadEq } from '../eq/eq-actions';
import { heardSide, useEqStore } from '../eq/eq-store';
import { heardScale } from '../listening/heard-state';
import { forgetHistory } from '../history/history';
import { changeListening } from '../listening/listening-store';
import { notify, withdrawActions } from '../view/notice-store';
import { currentSong, DEMO_ID, fileOfSong, newSong, useSongStore } from './song-store';
import { rememberSession } from '../stored/last-session';
import { hasRoomForRecord, loadedRecord, loadRecord, setRecord } from '../stored/song-library';
import { recordOf, type SongRecord } from '../stored/song-record';

/** True while a record is put into the stores, which is no edit and so saves nothing. */
let showing = false;
/** The new songs that there was no room to remember. */
const unrecorded = new Set<string>();

/** A record with no EQ of its own leaves the one that is playing. */
export function showRecord({ song, sides }: SongRecord) {
  showing = true;
  useSongStore.setState(song, true);
  if (sides) useEqStore.setState(sides, true);
  showing = false;
  forgetHistory();
}

/** Takes over what another tab has changed in the open song. */
export function followRecord(record: SongRecord) {
  const { song, sides } = record;
  const same = dequal(song, currentSong()) && dequal(sides, useEqStore.getState());
  if (song.id === currentSong().id && !same) showRecord(record);
}

/** Queues what is open for saving. */
export function rememberOpenSong(openedAt = loadedRecord(currentSong().id)?.openedAt) {
  if (showing) return;
  const song = currentSong();
  if (!unrecorded.has(song.id)) setRecord(recordOf(song, useEqStore.getState(), openedAt));
  rememberSession();
}

/** Reads all that `openSong` needs, so that the song can change in the same instant as its audio. */
export async function prepareSong(id: string) {
  const fits = (await loadRecord(id)) || id === DEMO_ID || (await hasRoomForRecord());
  if (fits) unrecorded.delete(id);
  else unrecorded.add(id);
}

export const isRecorded = (id: string) => !unrecorded.has(id);

/** A known song comes back as it was left. A new one starts with the EQ and the scale that play. */
export function openSong(id: string) {
  if (id !== currentSong().id) {
    rememberOpenSong();
    const previous = heardSide();
    showRecord(loadedRecord(id) ?? recordOf(newSong(id, heardScale()), null));
    withdrawActions();
    if (!sameEq(previous.eq, heardSide().eq)) {
      changeListening({ soloed: [] });
      notify(i18next.t('player:songs.restored'), 'info', {
        label: i18next.t('player:songs.keepPrevious'),
        run: () => loadEq(previous),
        topic: 'eq',
      });
    }
  }
  changeListening({ audition: null });
  rememberOpenSong(Date.now());
  if (isRecorded(id)) return;
  notify(i18next.t('player:songs.full', { name: fileOfSong(id)?.name }), 'error');
}
