// Texts that can be made again, in the browser's Cache Storage, which it may empty.
const openCache = async () => caches.open('musical-eq-texts');

/** Only a name in the cache: nothing is ever requested from it. */
const addressOf = (name: string) => `/text?${new URLSearchParams({ name })}`;

export const readCachedText = async (name: string) =>
  (await (await openCache()).match(addressOf(name)))?.text();

export const writeCachedText = async (name: string, text: string) =>
  (await openCache()).put(addressOf(name), new Response(text));
