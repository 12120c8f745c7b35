// Decoders play what they find and report no shortfall, so a file that is cut short is caught here.
import { JobError } from '../job-error';
import type { Track } from '../track/track';
import { readSignature, type FileBytes } from './file-bytes';
import type { FileFacts } from './probe';

/** Writers that can't seek back leave a size near 2 or 4 GiB, in place of the real one. */
const PLACEHOLDER_BYTES = 0x7f000000;
/** Some writers count the header, or a padding byte that they leave out. */
const MISCOUNT_BYTES = 64;
const OGG_HEADER_BYTES = 27;
const OGG_PAGE_MAX_BYTES = 2 ** 16;

/** WAV and AIFF begin with their own size. */
async function endsBeforeStatedSize(file: FileBytes, signature: string): Promise<boolean> {
  const head = new Uint8Array(24);
  head.set(await file.read(0, head.length));
  const view = new DataView(head.buffer);
  const sizes: Record<string, number | undefined> = {
    RIFF: view.getUint32(4, true),
    RIFX: view.getUint32(4),
    FORM: view.getUint32(4),
    RF64: view.getUint32(20, true),
  };
  const statedBytes = sizes[signature] ?? 0;
  return statedBytes < PLACEHOLDER_BYTES && statedBytes > file.sizeBytes + MISCOUNT_BYTES;
}

/** Ogg states no length, but each page lists the sizes of its parts. */
async function endsWithinOggPage(file: FileBytes): Promise<boolean> {
  const tail = await file.read(Math.max(0, file.sizeBytes - OGG_PAGE_MAX_BYTES), file.sizeBytes);
  const page = tail.subarray(new TextDecoder('latin1').decode(tail).lastIndexOf('OggS\0'));
  const partCount = page[OGG_HEADER_BYTES - 1] ?? 0;
  const partSizes = page.subarray(OGG_HEADER_BYTES, OGG_HEADER_BYTES + partCount);
  return page.length < partSizes.reduce((sum, size) => sum + size, OGG_HEADER_BYTES + partCount);
}

export async function refuseMissingBytes(file: FileBytes): Promise<void> {
  const signature = await readSignature(file);
  const isShort =
    signature === 'OggS' ? endsWithinOggPage(file) : endsBeforeStatedSize(file, signature);
  if (await isShort) throw new JobError('cutShort');
}

/** The margin allows for the padding that encoders add and decoders drop. */
export function refuseMissingSound(track: Track, facts: FileFacts): void {
  if (facts.statesDuration && track.info.durationSec < 0.99 * facts.durationSec - 0.15) {
    throw new JobError('cutShort');
  }
}
