import { onHost } from '../services/audio/link';
import { flushState, queueState } from '../services/audio/state-sender';
import { heardState, onHarmonyChange, onHeardChange } from '../stores/listening/heard-state';
import { publishHeldNotes } from '../stores/listening/held-notes';
import { useListeningStore } from '../stores/listening/listening-store';
import { keepHostAt } from './keep-host-at';

/** Keeps the engine at the state that is heard, and at the ways of listening that it lacks. */
export const feedEq = () => [
  onHeardChange(queueState),
  onHeardChange(publishHeldNotes),
  onHarmonyChange(publishHeldNotes),
  ...keepHostAt(useListeningStore.subscribe, () => {
    const { delta, heldNotes, meteredBand } = useListeningStore.getState();
    return { type: 'listening', listening: { delta, heldNotes, meteredBand } };
  }),
  onHost('ready', () => {
    queueState(heardState());
    flushState();
  }),
];
