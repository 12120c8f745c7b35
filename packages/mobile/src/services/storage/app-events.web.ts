export function onLeaving(listener: () => void) {
  document.addEventListener('visibilitychange', () => document.hidden && listener());
  window.addEventListener('pagehide', listener);
}

/** Calls back when another tab has written the key. */
export function onForeignWrite(key: string, listener: () => void) {
  window.addEventListener('storage', (event) => event.key === key && listener());
}
