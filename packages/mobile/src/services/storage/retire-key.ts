import { copyAside } from './copy-aside';
import { deviceStorage, type Storage } from './storage';
import { decode, type Problem, type StoredValue } from './stored-value';

/**
 * Reads a key that a migration replaces, and gives null if it is not there. `remove` first copies
 * aside what was not read in full. If storage fails, the key stays for the next start.
 */
export async function retireKey<T>(
  key: string,
  read: StoredValue<T>['read'],
  report: (problem: Problem) => void,
  storage: Storage = deviceStorage,
) {
  const text = await storage.get(key);
  if (text === null) return null;
  const { value, damage } = decode(text, read);
  if (damage) report(damage);
  async function remove(stored: string) {
    if (damage) await copyAside(storage, key, stored);
    await storage.remove(key);
  }
  return { value, remove: () => remove(text).catch(() => report('writeFailed')) };
}
