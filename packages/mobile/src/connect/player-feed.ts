import i18next from 'i18next';
import { useHostStore } from '../stores/player/host-store';
import { showLiveError } from '../stores/player/live-actions';
import { usePlayerStore } from '../stores/player/player-store';
import { notify } from '../stores/view/notice-store';
import { onPlayhead, showPlayhead } from '../services/audio/frames';
import { onHost } from '../services/audio/link';
import { useSongStore } from '../stores/song/song-store';
import { heardHarmony, onHarmonyChange } from '../stores/listening/heard-state';
import { endAuditionIfLeft } from '../stores/song/song-actions';
import { useViewStore } from '../stores/view/view-store';
import { keepHostAt } from './keep-host-at';

/** Keeps the player's stores and the host in step. */
export const feedPlayer = () => [
  ...keepHostAt(onHarmonyChange, () => ({ type: 'harmony', harmony: heardHarmony() })),
  ...keepHostAt(useSongStore.subscribe, () => {
    const { loop, loopRegion } = useSongStore.getState();
    return { type: 'loop', enabled: loop, region: loopRegion };
  }),
  // Changing latency leaves a gap in the sound, so it is done before the first key is pressed.
  ...keepHostAt(useViewStore.subscribe, () => ({
    type: 'lowLatency',
    enabled: useViewStore.getState().openPanels.includes('keyboard'),
  })),
  onPlayhead(endAuditionIfLeft),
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
