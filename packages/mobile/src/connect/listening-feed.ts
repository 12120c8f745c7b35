import { shallow } from 'zustand/vanilla/shallow';
import { onHost, send } from '../services/audio/link';
import { useListeningStore } from '../stores/listening/listening-store';

type Listening = ReturnType<typeof useListeningStore.getState>;

/** Bypass and solo reach the engine in the state, and the host works out auto gain by itself. */
const besideState = ({ delta, heldNotes, meteredBand }: Listening) => ({
  delta,
  heldNotes,
  meteredBand,
});

function sendChange(now: Listening, before: Listening) {
  const listening = besideState(now);
  if (!shallow(listening, besideState(before))) send({ type: 'listening', listening });
}

/** Keeps the engine at the ways of listening that are no part of the state. */
export const feedListening = () => [
  useListeningStore.subscribe(sendChange),
  onHost('ready', () =>
    sendChange(useListeningStore.getState(), useListeningStore.getInitialState()),
  ),
];
