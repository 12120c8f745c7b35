import i18next from 'i18next';
import { create } from 'zustand';
import { notify } from '../view/notice-store';
import { waitForState } from '../wait-for-state';

interface HostStore {
  /**
   * `starting` lasts until the host has the track. `failed` is a host that kept dying, and
   * `unavailable` a device with no Web Audio.
   */
  phase: 'starting' | 'ready' | 'failed' | 'unavailable';
  /** Counts the hosts started so far. A new number mounts a new one. */
  generation: number;
  /** The rate that the engine runs at. */
  sampleRate: number;
}

export const USUAL_RATE = 48_000;

export const useHostStore = create<HostStore>(() => ({
  phase: 'starting',
  generation: 0,
  sampleRate: USUAL_RATE,
}));

export const startNewHost = () =>
  useHostStore.setState(({ generation }) => ({ phase: 'starting', generation: generation + 1 }));

/**
 * Waits until the host can take a request from the user, and starts a new one if the last failed.
 * When that gives false, the user has been told why.
 */
export async function hostReady(): Promise<boolean> {
  if (useHostStore.getState().phase === 'failed') startNewHost();
  const { phase } = await waitForState(useHostStore, (host) => host.phase !== 'starting');
  if (phase === 'unavailable') notify(i18next.t('player:host.unavailable'), 'error');
  return phase === 'ready';
}
