import { showPlayhead } from '../../services/audio/frames';
import type { PickedFile } from '../../services/files';
import { isRecorded, openSong, prepareSong } from '../song/open-song';
import { releaseSecondTracks } from '../song/second-track';
import { cacheFile, identityOf, trimCache, warnNotCopied } from '../song/song-cache';
import { hostReady } from './host-store';
import { chooseAudioFile, openInHost, tellIfMixedDown } from './open-in-host';
import {
  playIfAsked,
  showOpening,
  trackName,
  usePlayerStore,
  type OpenedTrack,
} from './player-store';

let requestCount = 0;
/** Tracks are adopted one after the other, in the order in which the host opened them. */
let adoption = Promise.resolve();

export const songOf = ({ audioHash, file }: OpenedTrack) => ({
  id: audioHash,
  file: file && identityOf(file, audioHash),
});

async function adopt(track: OpenedTrack) {
  await prepareSong(songOf(track));
  const { file } = usePlayerStore.getState().track;
  if (file !== track.file) file?.release();
  showPlayhead(0);
  openSong(songOf(track));
  releaseSecondTracks();
  usePlayerStore.setState({ track });
}

/** Opens the song of a track that the host has opened, and frees the last song's files. */
export const adoptTrack = (track: OpenedTrack) => (adoption = adoption.then(() => adopt(track)));

/** Opens a file, or the demo loop for null. If that fails, what was loaded stays. */
export async function openTrack(file: PickedFile | null) {
  // An earlier request is left to the host, which cancels it unless it has already opened.
  const request = ++requestCount;
  showOpening('main', trackName(file));
  const ready = await hostReady();
  const track = ready && request === requestCount ? await openInHost('main', file) : null;

  if (track) {
    await adoptTrack(track);
    tellIfMixedDown(track);
    if (file && isRecorded(track.audioHash)) {
      Promise.all([cacheFile(file, track.audioHash), trimCache()]).catch(warnNotCopied);
    }
  } else file?.release();
  if (request !== requestCount) return;
  showOpening('main', null);
  playIfAsked();
}

export const chooseTrack = () => chooseAudioFile('main', openTrack);
