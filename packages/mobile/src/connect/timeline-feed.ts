import { onHost, send } from '../services/audio/link';
import { acknowledge, flushState, queueState } from '../services/audio/state-sender';
import { heardState } from '../stores/listening/heard-state';
import { changeListening } from '../stores/listening/listening-store';
import { usePlayerStore } from '../stores/player/player-store';
import { currentSong, useSongStore } from '../stores/song/song-store';

/** The state goes first, so that the host compares the timeline with the slot that the app shows. */
function sendTimeline() {
  flushState();
  send({ type: 'timeline', timeline: currentSong().timeline });
}

/**
 * Keeps the host at the song's timeline, and the app at the slot that the timeline plays. Connect
 * it before `feedEq`, whose first state to a new host must acknowledge none of the last one's switches.
 */
export const feedTimeline = () => [
  useSongStore.subscribe(({ timeline }, before) => timeline !== before.timeline && sendTimeline()),
  // Opening a track empties the host's timeline, also when the song is the same one.
  usePlayerStore.subscribe(({ track }, before) => track !== before.track && sendTimeline()),
  onHost('ready', () => acknowledge(0)),
  onHost('slot', ({ slot, serial }) => {
    acknowledge(serial);
    changeListening({ playingSlot: slot });
    queueState(heardState());
  }),
];
