import i18next from 'i18next';
import { startNewHost, useHostStore } from '../stores/host-store';
import { DEMO_TRACK, seekTo, sendLoop, usePlayerStore } from '../stores/player-store';
import { notify } from '../stores/notice-store';
import { adoptTrack, clearSidechain } from '../stores/track-actions';
import { playheadSec } from '../services/audio/frames';
import { abandonJobs } from '../services/audio/jobs';
import { disconnect, onHost } from '../services/audio/link';
import { openInHost } from '../stores/open-in-host';

/** After this many hosts in a row have died while starting, wait for the user to try again. */
const MAX_FAILED_STARTS = 3;

let failedStarts = 0;
let restoring: AbortController | undefined;

/** Gives a host that has just started all that the last one had. It stays paused. */
async function restore(sampleRate: number) {
  restoring?.abort();
  const { signal } = (restoring = new AbortController());
  const { track } = usePlayerStore.getState();
  useHostStore.setState({ sampleRate });
  sendLoop();

  const reopened = await openInHost('main', track.file, signal);
  const demo = !reopened && track.file ? await openInHost('main', null, signal) : null;
  const { sidechain } = usePlayerStore.getState();
  const sidechainLost = sidechain && !(await openInHost('sidechain', sidechain.file, signal));
  if (signal.aborted) return;

  if (reopened) usePlayerStore.setState({ track: reopened });
  else if (demo) adoptTrack(demo);
  else return replaceHost();
  if (sidechainLost) clearSidechain();
  if (playheadSec() > 0) seekTo(playheadSec());
  failedStarts = 0;
  useHostStore.setState({ phase: 'ready' });
}

/** Gives up the host and starts another. The EQ, the track and the position stay. */
export function replaceHost() {
  const { phase } = useHostStore.getState();
  const { playing, live } = usePlayerStore.getState();
  if (phase === 'failed') return;
  disconnect();
  restoring?.abort();
  abandonJobs();
  usePlayerStore.setState({ playing: false, live: false, monitoring: false });
  if (playing || live) notify(i18next.t('player:host.restarted'));
  if (phase === 'ready' || ++failedStarts < MAX_FAILED_STARTS) return startNewHost();

  // The files may be what kills it.
  failedStarts = 0;
  adoptTrack(DEMO_TRACK);
  clearSidechain();
  useHostStore.setState({ phase: 'failed' });
  notify(i18next.t('player:host.failed'), 'error');
}

export const recoverHosts = () => [
  onHost('ready', ({ sampleRate }) => void restore(sampleRate)),
  onHost('crashed', ({ detail }) => {
    console.warn('The audio host crashed:', detail);
    replaceHost();
  }),
  onHost('unavailable', () => {
    useHostStore.setState({ phase: 'unavailable' });
    notify(i18next.t('player:host.unavailable'), 'error');
  }),
];
