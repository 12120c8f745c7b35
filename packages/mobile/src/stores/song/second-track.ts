// The song names its second track, and `syncSecondTrack` makes the host load the one that it names.
// So choosing, Undo, opening another song and a restart all work in the same way.
import i18next from 'i18next';
import { isConnected, send } from '../../services/audio/link';
import type { PickedFile } from '../../services/files';
import { hostReady, useHostStore } from '../player/host-store';
import { chooseAudioFile, openInHost, tellIfMixedDown } from '../player/open-in-host';
import { showOpening, trackOpened, usePlayerStore } from '../player/player-store';
import { notify } from '../view/notice-store';
import { withOwnHarmony, withSecondHarmony } from './second-harmony';
import { editSong } from './song-actions';
import { cachedFile, cacheFile, warnNotCopied } from './song-cache';
import { currentSong, useSongStore } from './song-store';

/** The files picked for the open song, by audio hash. Undo can bring any of them back. */
const picked = new Map<string, PickedFile>();
let request: AbortController | undefined;

/** Has the host open a file as the second track. A later request cancels this one. */
async function load(name: string, findFile: () => Promise<PickedFile | null>) {
  request?.abort();
  const { signal } = (request = new AbortController());
  showOpening('sidechain', name);
  const file = await findFile();
  const secondTrack = file && isConnected() ? await openInHost('sidechain', file, signal) : null;
  if (signal.aborted) return 'cancelled';
  if (secondTrack) usePlayerStore.setState({ secondTrack });
  showOpening('sidechain', null);
  return secondTrack ?? 'failed';
}

export function unloadSecondTrack() {
  request?.abort();
  showOpening('sidechain', null);
  usePlayerStore.setState({ secondTrack: null });
  send({ type: 'closeSidechain' });
}

export async function syncSecondTrack() {
  const wanted = currentSong().secondTrack;
  const { secondTrack, opening } = usePlayerStore.getState();
  if (wanted?.audioHash === secondTrack?.audioHash && opening.sidechain === null) return;
  if (secondTrack || opening.sidechain !== null) unloadSecondTrack();
  if (!wanted) return;
  const { name, audioHash } = wanted;
  const result = await load(name, async () => picked.get(audioHash) ?? cachedFile(wanted));
  if (result !== 'failed' || !isConnected()) return;
  notify(i18next.t('player:sidechain.needsFile', { name }), 'error', {
    label: i18next.t('player:songs.findFile'),
    run: chooseSecondTrack,
    topic: 'secondTrack',
  });
}

/** Live input has no position for a second track to keep in step with. This tells the user so. */
function canTakeSecondTrack(): boolean {
  const { live } = usePlayerStore.getState();
  if (live) notify(i18next.t('second:problems.live'));
  return !live;
}

/** Makes a file the song's second track, as one undo step. If it can't be opened, nothing changes. */
export async function openSecondTrack(file: PickedFile) {
  await trackOpened();
  const canLoad = (await hostReady()) && canTakeSecondTrack();
  const track = canLoad ? await load(file.name, async () => file) : 'failed';
  // The request may have cancelled the loading of the song's own second track.
  if (track === 'failed') void syncSecondTrack();
  if (typeof track === 'string') return file.release();
  const { audioHash } = track;
  picked.get(audioHash)?.release();
  picked.set(audioHash, file);
  editSong({
    secondTrack: { name: file.name, sizeBytes: file.sizeBytes, audioHash },
    ...(audioHash !== currentSong().secondTrack?.audioHash && withOwnHarmony()),
  });
  tellIfMixedDown(track);
  cacheFile(file, audioHash).catch(warnNotCopied);
}

export async function chooseSecondTrack() {
  if (canTakeSecondTrack()) await chooseAudioFile('sidechain', openSecondTrack);
}

export const removeSecondTrack = () => editSong({ secondTrack: null, ...withOwnHarmony() });

export const setUsesSecondHarmony = (on: boolean) =>
  editSong(on ? withSecondHarmony() : withOwnHarmony());

/** Frees the picked files that the open song doesn't name. */
export function releaseSecondTracks() {
  for (const [audioHash, file] of picked) {
    if (audioHash === currentSong().secondTrack?.audioHash) continue;
    file.release();
    picked.delete(audioHash);
  }
}

/** The name of the song's second track, if its file could not be found or opened. */
export function useMissingSecondTrack(): string | undefined {
  const name = useSongStore((song) => song.secondTrack?.name);
  const isAtHand = usePlayerStore(({ secondTrack, opening }) =>
    Boolean(secondTrack ?? opening.sidechain),
  );
  const hasLooked = useHostStore(({ phase }) => phase === 'ready');
  return hasLooked && !isAtHand ? name : undefined;
}
