import { AppState } from 'react-native';
import { useHostStore } from '../stores/player/host-store';
import { usePlayerStore } from '../stores/player/player-store';
import { isConnected, onHost } from '../services/audio/link';
import { replaceLostHost } from './recovery';

// Checks are counted rather than timed, so that a busy or sleeping app doesn't blame the host.
const CHECK_MS = 1000;
const CHECKS_WHILE_SOUNDING = 5;
const CHECKS_WHILE_LOADING = 30;

function checksAllowed() {
  const { playing, live } = usePlayerStore.getState();
  if (AppState.currentState === 'background') return Infinity;
  if (playing || live) return CHECKS_WHILE_SOUNDING;
  const loading = useHostStore.getState().phase === 'starting' && !isConnected();
  return loading ? CHECKS_WHILE_LOADING : Infinity;
}

/** Replaces a host that never starts, or whose audio clock stands still, as after an iOS unlock. */
export function watchHost() {
  let silentChecks = 0;
  const timer = setInterval(() => {
    const allowed = checksAllowed();
    silentChecks = allowed === Infinity ? 0 : silentChecks + 1;
    if (silentChecks >= allowed) replaceLostHost();
  }, CHECK_MS);
  const reset = () => (silentChecks = 0);
  return [() => clearInterval(timer), onHost('frame', reset), useHostStore.subscribe(reset)];
}
