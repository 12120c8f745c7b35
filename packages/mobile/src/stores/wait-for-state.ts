import type { StoreApi } from 'zustand';

/** Resolves with a store's state once a condition holds for it, which may be at once. */
export function waitForState<S>(store: StoreApi<S>, holds: (state: S) => boolean): Promise<S> {
  return new Promise((resolve) => {
    const check = (state: S) => {
      if (!holds(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}
