import i18next from 'i18next';
import { create } from 'zustand';
import { notify } from './notice-store';
import { until } from './until';

interface HostStore {
  /**
   * `starting` lasts until the host has the track. `failed` is a host that kept dying, and
   * `unavailable` a device with no Web Audio.
   */
  phase: 'starting' | 'ready' | 'failed' | 'unavailable';
  /** Counts the hosts started so far. A new number mounts a new one. */
  generation: number;
}

export const useHostStore = create<HostStore>(() => ({ phase: 'starting', generation: 0 }));

export const startNewHost = () =>
  useHostStore.setState(({ generation }) => ({ phase: 'starting', generation: generation + 1 }));

/**
 * Waits until the host can take a request from the user, and starts a new one if the last failed.
 * When that gives false, the user has been told why.
 */
export async function hostReady(): Promise<boolean> {
  if (useHostStore.getState().phase === 'failed') startNewHost();
  const { phase } = await until(useHostStore, (host) => host.phase !== 'starting');
  if (phase === 'unavailable') notify(i18next.t('player:host.unavailable'), 'error');
  return phase === 'ready';
}
