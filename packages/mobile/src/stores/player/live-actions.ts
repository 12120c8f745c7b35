import type { LiveErrorCode } from '@musical-eq/audio/messages';
import { send } from '../../services/audio/link';
import { askForMicrophone } from '../../services/audio/microphone';
import { hostReady } from './host-store';
import { usePlayerStore } from './player-store';

export const showLiveError = (liveError: LiveErrorCode | null) =>
  usePlayerStore.setState({ liveError });

/** Live input starts with monitoring muted. */
export async function setLive(enabled: boolean) {
  showLiveError(null);
  if (enabled && !(await askForMicrophone())) return showLiveError('denied');
  if (await hostReady()) send({ type: 'live', enabled });
}

export const setMonitoring = (enabled: boolean) => send({ type: 'monitor', enabled });
