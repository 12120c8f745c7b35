import i18next from 'i18next';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { isSecondPending } from '../stores/analysis/second-analysis';
import { startNewHost, useHostStore } from '../stores/player/host-store';
import { DEMO_TRACK, seekTo, usePlayerStore } from '../stores/player/player-store';
import { notify } from '../stores/view/notice-store';
import { adoptTrack } from '../stores/player/track-actions';
import { syncSecondTrack, unloadSecondTrack } from '../stores/song/second-track';
import { playheadSec } from '../services/audio/frames';
import { abandonJobs } from '../services/audio/jobs';
import { disconnect, onHost } from '../services/audio/link';
import { openInHost } from '../stores/player/open-in-host';

/**
 * After this many hosts in a row have died before their tracks were decoded and analysed, wait for
 * the user to try again.
 */
const MAX_FAILED_STARTS = 3;

let failedStarts = 0;
/** Whether the present host has analysed the song. */
let isSongAnalysed = false;
let restoring: AbortController | undefined;

/** Gives a host that has just started all that the last one had. It stays paused. */
async function restore(sampleRate: number) {
  restoring?.abort();
  const { signal } = (restoring = new AbortController());
  const { track } = usePlayerStore.getState();
  useHostStore.setState({ sampleRate });

  const reopened = await openInHost('main', track.file, signal);
  const demo = !reopened && track.file ? await openInHost('main', null, signal) : null;
  if (signal.aborted) return;
  const opened = reopened ?? demo;
  if (!opened) return replaceLostHost();
  if (opened.audioHash === track.audioHash) usePlayerStore.setState({ track: opened });
  else await adoptTrack(opened);

  await syncSecondTrack();
  if (signal.aborted) return;
  if (playheadSec() > 0) seekTo(playheadSec());
  useHostStore.setState({ phase: 'ready' });
}

function dropHost() {
  const { playing, live } = usePlayerStore.getState();
  isSongAnalysed = false;
  disconnect();
  restoring?.abort();
  abandonJobs();
  unloadSecondTrack();
  usePlayerStore.setState({ playing: false, live: false, monitoring: false });
  if (playing || live) notify(i18next.t('player:host.restarted'));
}

/** Gives up the host and starts another. The EQ, the track and the position stay. */
export function replaceHost() {
  dropHost();
  startNewHost();
}

/** As `replaceHost`, for one that has died or hangs, unless that keeps happening. */
export function replaceLostHost() {
  if (useHostStore.getState().phase === 'failed') return;
  if (++failedStarts < MAX_FAILED_STARTS) return replaceHost();

  dropHost();
  // The files may be what kills it.
  failedStarts = 0;
  void adoptTrack(DEMO_TRACK);
  useHostStore.setState({ phase: 'failed' });
  notify(i18next.t('player:host.failed'), 'error');
}

function resetCountOnceAnalysed() {
  if (isSongAnalysed && !isSecondPending()) failedStarts = 0;
}

export function recoverHosts() {
  isSongAnalysed = false;
  failedStarts = 0;
  return [
    onHost('ready', ({ sampleRate }) => void restore(sampleRate)),
    onHost('crashed', ({ detail }) => {
      console.warn('The audio host crashed:', detail);
      replaceLostHost();
    }),
    onHost('analysed', () => {
      isSongAnalysed = true;
      resetCountOnceAnalysed();
    }),
    useAnalysisStore.subscribe(resetCountOnceAnalysed),
    onHost('unavailable', () => {
      useHostStore.setState({ phase: 'unavailable' });
      notify(i18next.t('player:host.unavailable'), 'error');
    }),
  ];
}
