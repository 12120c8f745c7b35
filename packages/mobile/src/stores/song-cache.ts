// Keeps copies of the songs that were opened last. A missing copy loses nothing: its song asks for the file.
import type { PickedFile } from '../services/files';
import { findCopy, removeCopy, storeCopy } from '../services/files/song-copies';
import { fileOfSong } from './song-store';
import { listRecords } from './stored/song-library';

export const MAX_CACHE_BYTES = 500_000_000;

const copies = new WeakSet<PickedFile>();

export async function cachedFile(id: string): Promise<PickedFile | null> {
  const identity = fileOfSong(id);
  const copy = identity && (await findCopy(identity).catch(() => null));
  if (copy) copies.add(copy);
  return copy;
}

export async function uncache(id: string) {
  const identity = fileOfSong(id);
  if (identity) await removeCopy(identity);
}

async function removeOldestCopies() {
  let totalBytes = 0;
  for (const { song } of await listRecords()) {
    const sizeBytes = fileOfSong(song.id)?.sizeBytes ?? 0;
    if (sizeBytes <= MAX_CACHE_BYTES) totalBytes += sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES) await uncache(song.id);
  }
}

/** Copies the song that has just opened, and makes room for it. */
export async function cacheSong(file: PickedFile) {
  if (copies.has(file) || file.sizeBytes > MAX_CACHE_BYTES) return;
  await Promise.all([storeCopy(file), removeOldestCopies()]);
}
