import i18next from 'i18next';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { notify } from '../../stores/notice-store';
import { onForeignWrite, onLeaving } from './app-events';
import { deviceStorage, type Storage } from './storage';
import { linkToStorage, type Damage, type StoredValue } from './stored-value';

const AUTOSAVE_MS = 300;
const RETRY_MS = 5000;

interface KeptValue<S, T> extends StoredValue<T> {
  /** What messages call it, as in "Your saved presets could not be read". */
  what: string;
  store: Pick<StoreApi<S>, 'getState' | 'subscribe'>;
  /** The JSON value to store. It runs on each change of the store, and is compared shallowly. */
  select: (state: S) => T;
}

export interface Keeper {
  /** Settles once the stored value is applied, or the default stands. It never rejects. */
  restored: Promise<void>;
  /** Saves without the delay, and says whether that worked. A failure is shown and retried. */
  saveNow: () => Promise<boolean>;
}

/** Restores a part of a store from its key, and from then on saves each change to it. */
export function keepStored<S, T>(kept: KeptValue<S, T>, storage: Storage = deviceStorage): Keeper {
  const { key, what, store, select, merge } = kept;
  const tell = (problem: Damage | 'readFailed' | 'writeFailed') =>
    notify(i18next.t(`library:storage.${problem}`, { what }), 'error');
  const link = linkToStorage(kept, storage, () => select(store.getState()), tell);

  let timer: ReturnType<typeof setTimeout> | undefined;
  let failing = false;

  function saveIn(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(saveNow, delayMs);
  }

  function saveFailed() {
    if (!failing) tell('writeFailed');
    failing = true;
    saveIn(RETRY_MS);
    return false;
  }

  function saveWorked() {
    failing = false;
    return true;
  }

  const restored = link.load().then(
    () => saveIn(AUTOSAVE_MS),
    () => tell('readFailed'),
  );
  let queue: Promise<unknown> = restored;

  function saveNow() {
    clearTimeout(timer);
    return (queue = queue.then(link.save).then(saveWorked, saveFailed));
  }

  store.subscribe((now, before) => {
    if (!shallow(select(now), select(before))) saveIn(AUTOSAVE_MS);
  });
  onLeaving(saveNow);
  if (merge) onForeignWrite(key, saveNow);

  function saveOnRequest() {
    // The user waits for this one, so a failure is told again.
    failing = false;
    return saveNow();
  }

  return { restored, saveNow: saveOnRequest };
}
