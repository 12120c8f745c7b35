// The last file that crossed the bridge for each role, kept in Cache Storage for a page that
// replaces this one. The app has the file too, so a failure here costs only another crossing.
import type { TrackRole } from '../messages';

let lastUse: Promise<unknown> = Promise.resolve();

/** Uses go one at a time, so that a slow write can't bring back a file that was forgotten. */
const withCache = <Result>(use: (cache: Cache) => Promise<Result>): Promise<Result | null> =>
  (lastUse = lastUse
    .then(() => caches.open('kept-files'))
    .then(use)
    .catch(() => null));

export const keptFile = (role: TrackRole, key: string): Promise<Blob | null> =>
  withCache(async (cache) => {
    const response = await cache.match(role);
    return response?.headers.get('etag') === key ? response.blob() : null;
  });

export const keepFile = (role: TrackRole, key: string, file: Blob) =>
  withCache((cache) => cache.put(role, new Response(file, { headers: { etag: key } })));

export const forgetFile = (role: TrackRole) => withCache((cache) => cache.delete(role));
