import { onHost } from '../services/audio/link';
import { acknowledgeSlot, flushState, queueState } from '../services/audio/state-sender';
import { heardState, onHeardChange } from '../stores/heard-state';
import { changeListening } from '../stores/listening-store';
import { feedListening } from './listening-feed';

/** Keeps the engine at the state that is heard, and the app at the timeline's slot. */
export const feedEq = () => [
  onHeardChange(queueState),
  ...feedListening(),
  onHost('ready', () => {
    acknowledgeSlot(0);
    queueState(heardState());
    flushState();
  }),
  onHost('slot', ({ slot, serial }) => {
    acknowledgeSlot(serial);
    changeListening({ playingSlot: slot });
    queueState(heardState());
  }),
];
