import { CHUNK_BYTES } from '../messages';

/** Fetches the chunk of a file that starts at a multiple of `CHUNK_BYTES`. */
export type ReadChunk = (offsetBytes: number) => Promise<Uint8Array<ArrayBuffer>>;

export interface FileBytes {
  sizeBytes: number;
  /** Stops at the end of the file. */
  read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
}

const CACHED_CHUNKS = 4;

/** Random access to a file that arrives in chunks, so that only what is needed is ever fetched. */
export function openFileBytes(sizeBytes: number, readChunk: ReadChunk): FileBytes {
  const cache = new Map<number, ReturnType<ReadChunk>>();

  function chunkAt(offsetBytes: number) {
    const chunk = cache.get(offsetBytes) ?? readChunk(offsetBytes);
    cache.delete(offsetBytes);
    cache.set(offsetBytes, chunk);
    const [leastRecent] = cache.keys();
    if (cache.size > CACHED_CHUNKS) cache.delete(leastRecent);
    return chunk;
  }

  /** Once reading goes in order, the next chunk travels while this one is decoded. */
  function readAhead(offsetBytes: number): void {
    const next = offsetBytes + CHUNK_BYTES;
    if (next >= sizeBytes || cache.has(next) || !cache.has(offsetBytes - CHUNK_BYTES)) return;
    chunkAt(next).catch(() => cache.delete(next));
  }

  return {
    sizeBytes,
    async read(start, end) {
      const bytes = new Uint8Array(Math.min(end, sizeBytes) - start);
      for (let done = 0; done < bytes.length;) {
        const within = (start + done) % CHUNK_BYTES;
        const count = Math.min(bytes.length - done, CHUNK_BYTES - within);
        const offsetBytes = start + done - within;
        const reading = chunkAt(offsetBytes);
        readAhead(offsetBytes);
        const chunk = await reading;
        bytes.set(chunk.subarray(within, within + count), done);
        done += count;
      }
      return bytes;
    },
  };
}

/** The first four bytes, by which most formats name themselves. */
export const readSignature = async (file: FileBytes): Promise<string> =>
  String.fromCharCode(...(await file.read(0, 4)));
