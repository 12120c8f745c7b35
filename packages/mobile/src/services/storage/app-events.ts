import { AppState } from 'react-native';

/** Calls back when the app leaves the screen, after which it may be ended without notice. */
export function onLeaving(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onForeignWrite: (key: string, listener: () => void) => () => void = () => () =>
  undefined;
