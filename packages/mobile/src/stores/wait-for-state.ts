import type { StoreApi } from 'zustand';

/** Resolves with a store's state once a condition holds for it, which may be at once. An abort rejects. */
export function waitForState<S>(
  store: StoreApi<S>,
  holds: (state: S) => boolean,
  signal?: AbortSignal,
): Promise<S> {
  return new Promise((resolve, reject) => {
    const check = (state: S) => {
      if (!holds(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    signal?.addEventListener('abort', () => {
      unsubscribe();
      reject(new Error('cancelled'));
    });
    check(store.getState());
  });
}
