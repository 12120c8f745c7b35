import { fullKey } from './storage';

export function onLeaving(listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('visibilitychange', () => document.hidden && listener(), { signal });
  window.addEventListener('pagehide', listener, { signal });
  return () => listening.abort();
}

/** Calls back when another tab has written the key. */
export function onForeignWrite(key: string, listener: () => void): () => void {
  const onStorage = (event: StorageEvent) => event.key === fullKey(key) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
