import type { Storage } from './storage';

/** Keeps a text under `<key>.backup.<n>`. No earlier copy is written over, and none is repeated. */
export async function copyAside(storage: Storage, key: string, text: string): Promise<void> {
  for (let n = 1; ; n++) {
    const backupKey = `${key}.backup.${n}`;
    const earlier = await storage.get(backupKey);
    if (earlier === text) return;
    if (earlier === null) return storage.set(backupKey, text);
  }
}
