import { isUnder, type Storage } from '../storage';

/** A `Storage` in a Map. Calls whose names are in `broken` reject. */
export function memoryStorage(initial: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initial));
  const broken = new Set<keyof Storage>();
  const unlessBroken = async <T>(call: keyof Storage, work: () => T) => {
    if (broken.has(call)) throw new Error(`${call} failed`);
    return work();
  };
  const storage: Storage = {
    get: (key) => unlessBroken('get', () => entries.get(key) ?? null),
    getAll: (prefix) =>
      unlessBroken('get', () =>
        [...entries].flatMap(([key, text]) => (isUnder(prefix, key) ? text : [])),
      ),
    set: (key, text) => unlessBroken('set', () => void entries.set(key, text)),
    remove: (key) => unlessBroken('remove', () => void entries.delete(key)),
  };
  return { ...storage, broken, contents: () => Object.fromEntries(entries) };
}
