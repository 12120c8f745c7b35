// WAV, AIFF and CAF are each a row of named chunks, and differ in how a chunk states its size.
import { JobError } from '../job-error';
import { byteText, sliceFile, type FileBytes } from './file-bytes';

export interface ChunkFormat {
  firstOffset: number;
  headerBytes: number;
  /** Chunks are padded to an even size. */
  isPadded: boolean;
  /** `Infinity` for a chunk that runs to the end of the file. */
  sizeOf(header: DataView, id: string, bodyOffset: number): number;
}

export interface Chunk extends FileBytes {
  id: string;
  statedBytes: number;
}

/** Writers that can't seek back leave a size near 2 or 4 GiB, in place of the real one. */
export const PLACEHOLDER_BYTES = 0x7f000000;
/** Some writers count the header, or a padding byte that they leave out. */
const MISCOUNT_BYTES = 64;

/** The chunks in order, up to the first whose name is not text. */
export async function* readChunks(file: FileBytes, format: ChunkFormat): AsyncGenerator<Chunk> {
  for (let offset = format.firstOffset; offset + format.headerBytes <= file.sizeBytes;) {
    const bodyOffset = offset + format.headerBytes;
    const header = await file.read(offset, bodyOffset);
    const id = byteText(header.subarray(0, 4));
    if (!/^[ -~]{4}$/.test(id)) return;
    const statedBytes = format.sizeOf(new DataView(header.buffer), id, bodyOffset);
    yield { ...sliceFile(file, bodyOffset, statedBytes), id, statedBytes };
    offset = bodyOffset + statedBytes;
    // Where a writer has left the padding out, the next chunk's name is in its place.
    if (format.isPadded && statedBytes % 2 && !(await file.read(offset, offset + 1))[0]) offset++;
  }
}

/** Reads only until it has those that are required, so that a refusal needs no more than the header. */
export async function findChunks(
  chunks: AsyncIterable<Chunk>,
  ...required: string[]
): Promise<Record<string, Chunk>> {
  const found: Record<string, Chunk> = {};
  for await (const chunk of chunks) {
    if (chunk.statedBytes < Infinity && chunk.statedBytes > chunk.sizeBytes + MISCOUNT_BYTES) break;
    found[chunk.id] ??= chunk;
    if (required.every((id) => id in found)) return found;
  }
  throw new JobError('cutShort');
}
