import { onHost } from '../services/audio/link';
import { forgetExport } from '../stores/player/export-store';
import { reportOpenFailure } from '../stores/player/open-in-host';
import { usePlayerStore } from '../stores/player/player-store';
import { openTrack, songOf } from '../stores/player/track-actions';
import { openSong } from '../stores/song/open-song';
import { syncSecondTrack, unloadSecondTrack } from '../stores/song/second-track';
import { LIVE_ID, useSongStore } from '../stores/song/song-store';

/** Keeps the open song and the host's inputs in step. */
export const followTracks = () => [
  usePlayerStore.subscribe(({ track, live }, before) => {
    if (track.file !== before.track.file) forgetExport();
    if (live !== before.live) openSong(live ? { id: LIVE_ID, file: null } : songOf(track));
  }),
  useSongStore.subscribe(({ id, secondTrack }, before) => {
    if (id !== before.id || secondTrack?.audioHash !== before.secondTrack?.audioHash)
      void syncSecondTrack();
  }),
  onHost('trackLost', ({ role, code }) => {
    const { track, secondTrack, opening } = usePlayerStore.getState();
    reportOpenFailure({ code }, (role === 'main' ? track : secondTrack)?.file ?? null);
    if (opening[role] !== null) return;
    if (role === 'main') void openTrack(null);
    else unloadSecondTrack();
  }),
];
