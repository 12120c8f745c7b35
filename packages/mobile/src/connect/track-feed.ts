import { onHost } from '../services/audio/link';
import { forgetExport } from '../stores/player/export-store';
import { reportOpenFailure } from '../stores/player/open-in-host';
import { usePlayerStore } from '../stores/player/player-store';
import { clearSidechain, openTrack } from '../stores/player/track-actions';

/** Acts on a track that is replaced, or whose decoding fails after it has opened. */
export const followTracks = () => [
  usePlayerStore.subscribe(
    ({ track }, before) => track.file !== before.track.file && forgetExport(),
  ),
  onHost('trackLost', ({ role, code }) => {
    const { track, sidechain, opening } = usePlayerStore.getState();
    reportOpenFailure({ code }, (role === 'main' ? track : sidechain)?.file ?? null);
    if (opening[role] !== null) return;
    if (role === 'main') void openTrack('main', null);
    else clearSidechain();
  }),
];
