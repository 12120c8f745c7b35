import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { onForeignWrite, onLeaving } from './app-events';
import { deviceStorage, type Storage } from './storage';
import { linkToStorage, type Problem, type StoredValue } from './stored-value';

const AUTOSAVE_MS = 300;
const RETRY_MS = 5000;

export interface KeptValue<S, T> extends StoredValue<T> {
  report: (problem: Problem) => void;
  /** Told whether a failed write is waiting to be tried again. */
  showUnsaved?: (unsaved: boolean) => void;
  store: Pick<StoreApi<S>, 'getState' | 'subscribe'>;
  /** The JSON value to store. It runs on each change of the store, and is compared shallowly. */
  select: (state: S) => T;
}

export interface Keeper {
  /** Settles once the stored value is applied, or the default stands. It never rejects. */
  restored: Promise<void>;
  /** Saves without the delay, and says whether that worked. A failure is shown and retried. */
  saveNow: () => Promise<boolean>;
  /** Takes in what another tab has stored. */
  refresh: () => Promise<unknown>;
  /** Ends autosave. Once it settles, the key is not written again. */
  stop: () => Promise<unknown>;
}

/** Restores a part of a store from its key, and from then on saves each change to it. */
export function keepStored<S, T>(kept: KeptValue<S, T>, storage: Storage = deviceStorage): Keeper {
  const { key, report, showUnsaved, store, select, merge } = kept;
  const link = linkToStorage(kept, storage, () => select(store.getState()), report);

  let timer: ReturnType<typeof setTimeout> | undefined;
  let failing = false;

  function saveIn(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(saveNow, delayMs);
  }

  function saveFailed() {
    if (!failing) report('writeFailed');
    failing = true;
    showUnsaved?.(true);
    saveIn(RETRY_MS);
    return false;
  }

  function saveWorked() {
    failing = false;
    showUnsaved?.(false);
    return true;
  }

  const restored = link.load().then(
    () => saveIn(AUTOSAVE_MS),
    () => report('readFailed'),
  );
  let queue: Promise<unknown> = restored;

  function saveNow() {
    clearTimeout(timer);
    return (queue = queue.then(link.save).then(saveWorked, saveFailed));
  }

  const subscriptions = [
    store.subscribe((now, before) => {
      if (!shallow(select(now), select(before))) saveIn(AUTOSAVE_MS);
    }),
    onLeaving(saveNow),
    ...(merge ? [onForeignWrite(key, saveNow)] : []),
  ];

  function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    return queue.then(() => {
      clearTimeout(timer);
      showUnsaved?.(false);
    });
  }

  function saveOnRequest() {
    // The user waits for this one, so a failure is told again.
    failing = false;
    return saveNow();
  }

  return { restored, saveNow: saveOnRequest, refresh: saveNow, stop };
}
