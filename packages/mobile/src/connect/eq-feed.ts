import { onHost } from '../services/audio/link';
import { flushState, queueState } from '../services/audio/state-sender';
import { heardState, onHeardChange } from '../stores/listening/heard-state';
import { feedListening } from './listening-feed';

/** Keeps the engine at the state that is heard. */
export const feedEq = () => [
  onHeardChange(queueState),
  ...feedListening(),
  onHost('ready', () => {
    queueState(heardState());
    flushState();
  }),
];
