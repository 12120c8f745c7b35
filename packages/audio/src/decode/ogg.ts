// Ogg's pages (RFC 3533).
import { JobError } from '../job-error';
import { byteText, type FileBytes } from './file-bytes';

const HEADER_BYTES = 27;
const MAX_PAGE_BYTES = 2 ** 16;
const SCAN_BYTES = 2 ** 20;
const BEGINS_STREAM = 2;
const ENDS_STREAM = 4;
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
 * Reads the codec's first stream by pages, which is many times quicker than by packets. Gives the
 * frames that it decodes to, less the padding. They are counted, since granule positions can drift.
 */
export async function scanOgg(
  file: FileBytes,
  codec: keyof typeof CODECS,
  framesOf: (packetStart: Uint8Array) => number,
  onCoded: (bytes: Uint8Array) => void,
): Promise<number> {
  const { signature, headerCount } = CODECS[codec];
  let headersLeft = headerCount;
  let serial: number | undefined;
  /** Of a packet that has begun and not ended. */
  let packetFrames: number | undefined;
  let [frames, granule, paddingFrames] = [0, 0, 0];

  for await (const page of readPages(file)) {
    const view = new DataView(page.buffer, page.byteOffset);
    let at = HEADER_BYTES + page[HEADER_BYTES - 1];
    if (serial === undefined && byteText(page.subarray(at, at + signature.length)) === signature)
      serial = view.getUint32(SERIAL_OFFSET);
    if (view.getUint32(SERIAL_OFFSET) !== serial) continue;

    let audioOffset = at;
    let pageFrames = 0;
    for (const partBytes of page.subarray(HEADER_BYTES, at)) {
      const part = page.subarray(at, (at += partBytes));
      if (headersLeft > 0) audioOffset = at;
      else if (partBytes > 0) packetFrames ??= framesOf(part);
      // A part of 255 bytes is continued by the next.
      if (partBytes === 255) continue;
      headersLeft--;
      pageFrames += packetFrames ?? 0;
      packetFrames = undefined;
    }
    onCoded(page.subarray(audioOffset));
    if (pageFrames === 0) continue;

    const statedFrames = Number(view.getBigInt64(6, true)) - granule;
    frames += pageFrames;
    granule += statedFrames;
    if (page[5] & ENDS_STREAM) paddingFrames = Math.max(0, pageFrames - statedFrames);
  }
  return frames - paddingFrames;
}
