// Keeps copies of the songs that were opened last. A missing copy loses nothing: its song asks for the file.
import type { PickedFile } from '../../services/files';
import { findCopy, keepOnlyCopies, storeCopy } from '../../services/files/song-copies';
import { fileOfSong } from './song-store';
import { listSongs } from '../stored/song-library';

export const MAX_CACHE_BYTES = 500_000_000;

const copies = new WeakSet<PickedFile>();

export async function cachedFile(id: string): Promise<PickedFile | null> {
  const identity = fileOfSong(id);
  const copy = identity && (await findCopy(identity).catch(() => null));
  if (copy) copies.add(copy);
  return copy;
}

/** Removes the copies of songs that have no record, and the oldest ones past the limit. */
export async function trimCache() {
  let totalBytes = 0;
  const newest = (await listSongs())
    .flatMap(({ id }) => fileOfSong(id) ?? [])
    .filter(({ sizeBytes }) => sizeBytes <= MAX_CACHE_BYTES)
    .filter(({ sizeBytes }) => (totalBytes += sizeBytes) <= MAX_CACHE_BYTES);
  await keepOnlyCopies(newest);
}

/** Copies the song that has just opened, and makes room for it. */
export async function cacheSong(file: PickedFile) {
  if (copies.has(file) || file.sizeBytes > MAX_CACHE_BYTES) return;
  await Promise.all([storeCopy(file), trimCache()]);
}
