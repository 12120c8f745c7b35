import { AppState, Dimensions } from 'react-native';

const listeners = new Set<() => void>();

/** Ends every drag where it is. Call it before an action that changes what a finger may be holding. */
export function endDrags() {
  for (const end of listeners) end();
}

/** Calls `end` when a drag can't go on: at `endDrags`, on a rotation, and when the app is left. */
export function onDragsEnd(end: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', end),
    Dimensions.addEventListener('change', end),
  ];
  listeners.add(end);
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    listeners.delete(end);
    end();
  };
}
