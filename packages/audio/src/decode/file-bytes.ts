import { JobError } from '../job-error';
import { CHUNK_BYTES } from '../messages';

/** Fetches the chunk of a file that starts at a multiple of the chunks' size. */
export type ReadChunk = (offsetBytes: number) => Promise<Uint8Array<ArrayBuffer>>;

export interface FileBytes {
  sizeBytes: number;
  /** Stops at the end of the file. */
  read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
}

const CACHED_CHUNKS = 4;
/** Each read of a Blob is a round trip to the browser's process, so they are few and large. */
const BLOB_CHUNK_BYTES = 2 ** 22;

/** Random access to a file that arrives in chunks, so that only what is needed is ever fetched. */
export function openFileBytes(
  sizeBytes: number,
  readChunk: ReadChunk,
  chunkBytes = CHUNK_BYTES,
): FileBytes {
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
    const next = offsetBytes + chunkBytes;
    if (next >= sizeBytes || cache.has(next) || !cache.has(offsetBytes - chunkBytes)) return;
    chunkAt(next).catch(() => cache.delete(next));
  }

  return {
    sizeBytes,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, sizeBytes) - start));
      for (let done = 0; done < bytes.length;) {
        const within = (start + done) % chunkBytes;
        const count = Math.min(bytes.length - done, chunkBytes - within);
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

export function openBlob(blob: Blob): FileBytes {
  const readChunk: ReadChunk = (offsetBytes) =>
    blob
      .slice(offsetBytes, offsetBytes + BLOB_CHUNK_BYTES)
      .arrayBuffer()
      .then(
        (buffer) => new Uint8Array(buffer),
        () => Promise.reject(new JobError('unreadable')),
      );
  return openFileBytes(blob.size, readChunk, BLOB_CHUNK_BYTES);
}

export const sliceFile = (file: FileBytes, offset: number, sizeBytes = Infinity): FileBytes => {
  const size = Math.max(0, Math.min(sizeBytes, file.sizeBytes - offset));
  return {
    sizeBytes: size,
    read: (start, end) => file.read(offset + start, offset + Math.min(end, size)),
  };
};

/** Reading past its end throws a `RangeError`, so a header that is cut short can't pass. */
export const readView = async (file: FileBytes, start: number, end: number): Promise<DataView> =>
  new DataView((await file.read(start, end)).buffer);

/** One character for each byte, for signatures and chunk names. */
export const byteText = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

export const readText = async (file: FileBytes, start: number, end: number): Promise<string> =>
  byteText(await file.read(start, end));

export const readAll = (file: FileBytes) => file.read(0, file.sizeBytes);

export async function* readPieces(file: FileBytes, pieceBytes = CHUNK_BYTES) {
  for (let at = 0; at < file.sizeBytes; at += pieceBytes) yield file.read(at, at + pieceBytes);
}
