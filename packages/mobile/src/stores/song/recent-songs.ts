import i18next from 'i18next';
import type { FileIdentity } from '../../services/files/types';
import { notify } from '../view/notice-store';
import { prepareSong, rememberOpenSong } from './open-song';
import { cachedFile, trimCache } from './song-cache';
import { currentSong } from './song-store';
import { removeRecord } from '../stored/song-library';
import { chooseTrack, openTrack } from '../player/track-actions';

export const askForFile = ({ name }: FileIdentity) =>
  notify(i18next.t('player:songs.needsFile', { name }), 'info', {
    label: i18next.t('player:songs.findFile'),
    run: chooseTrack,
  });

export async function openRecent(identity: FileIdentity) {
  const file = await cachedFile(identity);
  if (file) await openTrack(file);
  else askForFile(identity);
}

/** Forgets a song's EQ, keys and copy. If it is open, the demo loop takes its place. */
export async function removeSong(id: string) {
  if (currentSong().id === id) await openTrack(null);
  try {
    if (currentSong().id === id) throw new Error('The song is still open');
    await removeRecord(id);
    await trimCache();
  } catch {
    notify(i18next.t('player:songs.removeFailed'), 'error');
  }
  // There may be room for the open song's record now.
  await prepareSong(currentSong());
  rememberOpenSong();
}
