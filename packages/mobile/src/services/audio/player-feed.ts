import i18next from 'i18next';
import { useHostStore } from '../../stores/host-store';
import { showLiveError } from '../../stores/live-actions';
import { usePlayerStore } from '../../stores/player-store';
import { useTimelineStore, watchOpeningSlot } from '../../stores/timeline-store';
import { notify } from '../../stores/notice-store';
import { showPlayhead } from './frames';
import { onHost, send } from './link';

export const sendTimeline = () =>
  send({ type: 'timeline', timeline: useTimelineStore.getState().changes });

/** Keeps the player's stores and the host in step. */
export const feedPlayer = () => [
  // Also when the list is the same one: opening a track empties the host's.
  useTimelineStore.subscribe(sendTimeline),
  watchOpeningSlot(),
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
