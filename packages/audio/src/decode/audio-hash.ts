import xxhash from 'xxhash-wasm';

/**
 * The XXH64 of the pieces in a row, as 16 hex digits. Songs are stored under it, so what is hashed
 * for each format must never change.
 */
export async function hashAudio(pieces: AsyncIterable<Uint8Array | string>): Promise<string> {
  const hash = (await xxhash()).create64();
  for await (const piece of pieces) hash.update(piece);
  return hash.digest().toString(16).padStart(16, '0');
}
