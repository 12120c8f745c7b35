import { shallow } from 'zustand/vanilla/shallow';
import { copyAside } from './copy-aside';
import type { Versions } from './merge';
import type { Storage } from './storage';

export interface StoredValue<T> {
  key: string;
  /** Checks parsed JSON. It throws if none of it can be used, and calls `lostPart` if only some can. */
  read: (json: unknown, lostPart: () => void) => T;
  /** Puts a value that was read into the app. */
  apply: (value: T) => void;
  /** With it, what another tab has stored is merged in. Without it, the last tab to save wins. */
  merge?: (versions: Versions<T>) => T;
}

type Damage = 'unreadable' | 'partlyRead';

export type Problem = Damage | 'readFailed' | 'writeFailed';

export function decode<T>(
  text: string,
  read: StoredValue<T>['read'],
): { value?: T; damage?: Damage } {
  let damage: Damage | undefined;
  try {
    const value = read(JSON.parse(text), () => (damage = 'partlyRead'));
    return { value, damage };
  } catch {
    return { damage: 'unreadable' };
  }
}

/**
 * Keeps a value in memory and its key in step. Every write looks at the key first, and copies aside
 * what the app has not read in full. Both calls reject if storage fails, and can be tried again.
 */
export function linkToStorage<T>(
  { key, read, apply, merge }: StoredValue<T>,
  storage: Storage,
  current: () => T,
  report: (damage: Damage) => void,
) {
  /** The text under the key when it was last seen, and undefined until then. */
  let seen: string | null | undefined;
  /** The value that `seen` stands for. */
  let base = current();
  /** `seen` holds something that the app doesn't. */
  let needsBackup = false;

  async function load() {
    const text = await storage.get(key);
    if (text === seen) return;
    const first = seen === undefined;
    seen = text;
    const { value: theirs, damage } = text === null ? {} : decode(text, read);
    needsBackup = damage !== undefined;
    if (damage) report(damage);
    if (theirs === undefined) return;
    const ours = current();
    if (first && shallow(ours, base)) {
      apply(theirs);
      base = current();
    } else if (merge) {
      apply(merge({ base, ours, theirs }));
      base = theirs;
    } else if (first) {
      // The first read failed, and the user has worked on since.
      needsBackup = true;
    }
  }

  async function save() {
    await load();
    if (!needsBackup && shallow(current(), base)) return;
    if (needsBackup && seen) await copyAside(storage, key, seen);
    needsBackup = false;
    const value = current();
    const text = JSON.stringify(value);
    if (text !== seen) await storage.set(key, text);
    [seen, base] = [text, value];
  }

  return { load, save };
}
