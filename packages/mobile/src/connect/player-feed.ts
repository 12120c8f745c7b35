import i18next from 'i18next';
import { flushState } from '../services/audio/state-sender';
import { useHostStore } from '../stores/host-store';
import { showLiveError } from '../stores/live-actions';
import { sendLoop, usePlayerStore } from '../stores/player-store';
import { notify } from '../stores/notice-store';
import { showPlayhead } from '../services/audio/frames';
import { onHost, send } from '../services/audio/link';
import { currentSong, useSongStore } from '../stores/song-store';

/** The state goes first, so that the host compares the timeline with the slot that the app shows. */
function sendTimeline() {
  flushState();
  send({ type: 'timeline', timeline: currentSong().timeline });
}

/** Keeps the player's stores and the host in step. */
export const feedPlayer = () => [
  useSongStore.subscribe(({ timeline }, before) => timeline !== before.timeline && sendTimeline()),
  useSongStore.subscribe(
    ({ loopRegion }, before) => loopRegion !== before.loopRegion && sendLoop(),
  ),
  // Opening a track empties the host's timeline, also when the song is the same one.
  usePlayerStore.subscribe(({ track }, before) => track !== before.track && sendTimeline()),
  onHost('frame', ({ positionSec }) => {
    // A new host is at 0 until it has been given the old position.
    if (useHostStore.getState().phase === 'ready') showPlayhead(positionSec);
  }),
  onHost('status', ({ status: { input, playing, monitoring } }) => {
    const live = input === 'live';
    if (live && !usePlayerStore.getState().live) notify(i18next.t('player:live.startedMuted'));
    usePlayerStore.setState({ live, playing, monitoring });
  }),
  onHost('stopped', ({ reason }) => {
    if (reason === 'interrupted') notify(i18next.t('player:interrupted'));
    if (reason === 'microphoneLost') notify(i18next.t('player:live.lost'), 'error');
  }),
  onHost('liveFailed', ({ code }) => showLiveError(code)),
];
