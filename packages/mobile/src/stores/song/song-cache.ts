// Keeps copies of the files that were opened last. A missing copy loses nothing: its song asks for the file.
import type { PickedFile } from '../../services/files';
import { findCopy, keepOnlyCopies, storeCopy } from '../../services/files/song-copies';
import type { FileIdentity } from '../../services/files/types';
import { listSongs } from '../stored/song-library';

export const MAX_CACHE_BYTES = 500_000_000;

/** The files that were read from the cache, with the identity that each is kept under. */
const copies = new WeakMap<PickedFile, FileIdentity>();

/** The name under which a file's copy is kept, or will be. */
export const identityOf = (file: PickedFile, audioHash: string): FileIdentity =>
  copies.get(file) ?? { name: file.name, sizeBytes: file.sizeBytes, audioHash };

export async function cachedFile(identity: FileIdentity | null): Promise<PickedFile | null> {
  const copy = identity && (await findCopy(identity).catch(() => null));
  if (copy) copies.set(copy, identity);
  return copy;
}

/** Removes the copies that no record names, and the oldest ones past the limit. */
export async function trimCache() {
  const named = (await listSongs()).flatMap(({ file, secondTrack }) =>
    [file ?? [], secondTrack ?? []].flat(),
  );
  let totalBytes = 0;
  const newest = [...new Map(named.map((file) => [JSON.stringify(file), file])).values()]
    .filter(({ sizeBytes }) => sizeBytes <= MAX_CACHE_BYTES)
    .filter(({ sizeBytes }) => (totalBytes += sizeBytes) <= MAX_CACHE_BYTES);
  await keepOnlyCopies(newest);
}

export async function cacheFile(file: PickedFile, audioHash: string) {
  if (copies.has(file) || file.sizeBytes > MAX_CACHE_BYTES) return;
  await storeCopy(file, identityOf(file, audioHash));
}

export const warnNotCopied = (error: unknown) => console.warn('A file was not copied:', error);
