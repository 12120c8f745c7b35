// Copies of opened songs, in the browser's Cache Storage, which it may empty.
import { fromBrowserFile } from './browser-file';
import type { FileIdentity, PickedFile } from './types';

const openCache = async () => caches.open('musical-eq-songs');

/** Only a name in the cache: nothing is ever requested from it. */
const addressOf = ({ name, sizeBytes, audioHash }: FileIdentity) =>
  `/song?${new URLSearchParams({ name: name.normalize(), size: String(sizeBytes), ...(audioHash && { audioHash }) })}`;

export async function findCopy(identity: FileIdentity): Promise<PickedFile | null> {
  const response = await (await openCache()).match(addressOf(identity));
  if (!response) return null;
  return fromBrowserFile(new File([await response.blob()], identity.name));
}

export async function keepOnlyCopies(identities: FileIdentity[]) {
  const cache = await openCache();
  const kept = new Set(identities.map(addressOf));
  for (const request of await cache.keys()) {
    const { pathname, search } = new URL(request.url);
    if (!kept.has(pathname + search)) await cache.delete(request);
  }
}

export async function storeCopy(file: PickedFile, identity: FileIdentity = file) {
  if ('blob' in file) await (await openCache()).put(addressOf(identity), new Response(file.blob));
}
