import type { TrackRole } from '@musical-eq/audio/messages';
import i18next from 'i18next';
import { showPlayhead } from '../../services/audio/frames';
import { send } from '../../services/audio/link';
import { pickFile, type PickedFile } from '../../services/files';
import { hostReady } from './host-store';
import { openInHost } from './open-in-host';
import { isRecorded, openSong, prepareSong } from '../song/open-song';
import { playIfAsked, trackName, usePlayerStore, type Track } from './player-store';
import { notify } from '../view/notice-store';
import { cacheSong } from '../song/song-cache';
import { songIdOf } from '../song/song-store';

const requestCount = { main: 0, sidechain: 0 };
let sidechainRequests = new AbortController();

const showOpening = (role: TrackRole, name: string | null) =>
  usePlayerStore.setState(({ opening }) => ({ opening: { ...opening, [role]: name } }));

/** Makes a track the app's own, and lets go of all that belonged to the last. */
export function adoptTrack(track: Track) {
  usePlayerStore.getState().track.file?.release();
  showPlayhead(0);
  openSong(songIdOf(track.file));
  usePlayerStore.setState({ track });
}

function adoptSidechain(sidechain: Track | null) {
  usePlayerStore.getState().sidechain?.file?.release();
  usePlayerStore.setState({ sidechain });
}

/** Opens a file, or the demo loop for null. If that fails, what was loaded stays. */
export async function openTrack(role: TrackRole, file: PickedFile | null) {
  // An earlier request is left to the host, which cancels it unless it has already opened.
  const request = ++requestCount[role];
  const signal = role === 'sidechain' ? sidechainRequests.signal : undefined;
  showOpening(role, trackName(file));
  if (role === 'main') await prepareSong(songIdOf(file));
  const ready = await hostReady();
  const track =
    ready && request === requestCount[role] ? await openInHost(role, file, signal) : null;

  if (!track) file?.release();
  else if (role === 'main') adoptTrack(track);
  else adoptSidechain(track);

  if (role === 'main' && track?.file && isRecorded(songIdOf(file))) {
    // Without a copy the song only asks for its file again.
    cacheSong(track.file).catch((error) => console.warn('A song was not copied:', error));
  }
  if (track && track.channels > 2) {
    notify(i18next.t('player:mixedDown', { name: trackName(file), count: track.channels }));
  }
  if (request !== requestCount[role]) return;
  showOpening(role, null);
  playIfAsked();
}

const choose = (role: TrackRole) =>
  pickFile().then(
    (file) => file && openTrack(role, file),
    () => notify(i18next.t('player:pickFailed'), 'error'),
  );

export const chooseTrack = () => void choose('main');

export const chooseSidechain = () => void choose('sidechain');

export function clearSidechain() {
  sidechainRequests.abort();
  sidechainRequests = new AbortController();
  adoptSidechain(null);
  send({ type: 'closeSidechain' });
}
