// Ogg's pages (RFC 3533).
import { JobError } from '../job-error';
import { byteText, type FileBytes } from './file-bytes';

const HEADER_BYTES = 27;
const MAX_PAGE_BYTES = 2 ** 16;
const SCAN_BYTES = 2 ** 20;
const BEGINS_STREAM = 2;
const SERIAL_OFFSET = 14;
const CODECS = {
  opus: { signature: 'OpusHead', headerCount: 2 },
  vorbis: { signature: '\x01vorbis', headerCount: 3 },
};

const serialOf = (page: Uint8Array): string =>
  page.subarray(SERIAL_OFFSET, SERIAL_OFFSET + 4).join();

/** A page lists the sizes of its parts. */
function pageBytes(page: Uint8Array): number {
  const partCount = page[HEADER_BYTES - 1] ?? 0;
  const partSizes = page.subarray(HEADER_BYTES, HEADER_BYTES + partCount);
  return partSizes.reduce((sum, size) => sum + size, HEADER_BYTES + partCount);
}

/** Decoders play what they find and report no shortfall, so the last page is checked. */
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

/** Each whole page, passing over anything between them. */
async function* readPages(file: FileBytes): AsyncGenerator<Uint8Array> {
  for (let offset = 0, at = 0; offset < file.sizeBytes; offset += at) {
    const bytes = await file.read(offset, offset + SCAN_BYTES + MAX_PAGE_BYTES);
    for (at = 0; at < Math.min(SCAN_BYTES, bytes.length);) {
      const isPage = bytes[at] === 0x4f && byteText(bytes.subarray(at, at + 5)) === 'OggS\0';
      const end = at + (isPage ? pageBytes(bytes.subarray(at)) : 1);
      if (isPage && end <= bytes.length) yield bytes.subarray(at, end);
      at = end;
    }
  }
}

/**
 * Reads the codec's first stream by pages, which is many times quicker than by packets. Gives the last
 * granule position: the frame at which the track ends.
 */
export async function scanOgg(
  file: FileBytes,
  codec: keyof typeof CODECS,
  onCoded: (bytes: Uint8Array) => void,
): Promise<number> {
  let endFrame = 0;
  let serial: number | undefined;
  const { signature, headerCount } = CODECS[codec];
  let headersLeft = headerCount;
  for await (const page of readPages(file)) {
    const view = new DataView(page.buffer, page.byteOffset);
    const partCount = page[HEADER_BYTES - 1];
    let audioOffset = HEADER_BYTES + partCount;
    if (
      serial === undefined &&
      byteText(page.subarray(audioOffset, audioOffset + signature.length)) === signature
    )
      serial = view.getUint32(SERIAL_OFFSET);
    if (view.getUint32(SERIAL_OFFSET) !== serial) continue;
    for (let part = 0; part < partCount && headersLeft > 0; part++) {
      const partBytes = page[HEADER_BYTES + part];
      audioOffset += partBytes;
      if (partBytes < 255) headersLeft--;
    }
    onCoded(page.subarray(audioOffset));
    endFrame = Math.max(endFrame, Number(view.getBigInt64(6, true)));
  }
  return endFrame;
}
