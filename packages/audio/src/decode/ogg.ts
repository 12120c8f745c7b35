// Decoders play what they find in an Ogg file and report no shortfall, so its last page is checked.
import { JobError } from '../job-error';
import { byteText, type FileBytes } from './file-bytes';

const HEADER_BYTES = 27;
const MAX_PAGE_BYTES = 2 ** 16;
const BEGINS_STREAM = 2;

const serialOf = (page: Uint8Array): string => page.subarray(14, 18).join();

/** A page lists the sizes of its parts. */
function pageBytes(page: Uint8Array): number {
  const partCount = page[HEADER_BYTES - 1] ?? 0;
  const partSizes = page.subarray(HEADER_BYTES, HEADER_BYTES + partCount);
  return partSizes.reduce((sum, size) => sum + size, HEADER_BYTES + partCount);
}

export async function checkOgg(file: FileBytes): Promise<void> {
  const tail = await file.read(Math.max(0, file.sizeBytes - MAX_PAGE_BYTES), file.sizeBytes);
  const last = tail.subarray(new TextDecoder('latin1').decode(tail).lastIndexOf('OggS\0'));
  if (last.length < pageBytes(last)) throw new JobError('cutShort');

  let page = await file.read(0, MAX_PAGE_BYTES);
  const unread = /FLAC|Speex/.exec(byteText(page.subarray(HEADER_BYTES, HEADER_BYTES + 8)));
  if (unread) throw new JobError('unsupportedFormat', `${unread[0]} in Ogg`);
  for (; page[5] & BEGINS_STREAM; page = page.subarray(pageBytes(page))) {
    if (serialOf(page) === serialOf(last)) return;
  }
  throw new JobError('unsupportedFormat', 'chained Ogg');
}
