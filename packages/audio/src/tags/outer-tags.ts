// Tags that are put before or after a file, outside its container.
import { byteText, readAll, sliceFile, type FileBytes } from '../decode/file-bytes';
import { ID3V1_BYTES, readId3 } from './media-tags';
import { decodeText, textTags, type Tag } from './tags';

const ID3V2_HEADER_BYTES = 10;
const APE_FOOTER_BYTES = 32;

/** From an ID3v2 header or footer, whose size field has seven bits to the byte. */
function id3v2Bytes(header: Uint8Array): number {
  const bodyBytes = header.subarray(6).reduce((sum, byte) => sum * 128 + byte, 0);
  const hasFooter = header[5] & 0x10;
  return bodyBytes + (hasFooter ? 2 : 1) * ID3V2_HEADER_BYTES;
}

/** The size of the APE, Lyrics3, ID3v2 or ID3v1 tag that ends with these bytes, or 0. */
function lastTagBytes(tail: Uint8Array): number {
  const text = byteText(tail);
  if (text.slice(-APE_FOOTER_BYTES).startsWith('APETAGEX')) {
    const footer = new DataView(tail.slice(-APE_FOOTER_BYTES).buffer);
    const hasHeader = footer.getInt32(20, true) < 0;
    return footer.getUint32(12, true) + (hasHeader ? APE_FOOTER_BYTES : 0);
  }
  const lyricsFooter = /(\d{6})LYRICS200$/.exec(text);
  if (lyricsFooter) return Number(lyricsFooter[1]) + lyricsFooter[0].length;
  if (text.slice(-ID3V2_HEADER_BYTES).startsWith('3DI\x04'))
    return id3v2Bytes(tail.subarray(-ID3V2_HEADER_BYTES));
  return text.startsWith('TAG') ? ID3V1_BYTES : 0;
}

interface Split {
  /** In the file's order. */
  tags: FileBytes[];
  rest: FileBytes;
}

export async function splitLeadingTags(file: FileBytes): Promise<Split> {
  const header = await file.read(0, ID3V2_HEADER_BYTES);
  if (!byteText(header).startsWith('ID3')) return { tags: [], rest: file };
  const tagBytes = id3v2Bytes(header);
  const { tags, rest } = await splitLeadingTags(sliceFile(file, tagBytes));
  return { tags: [sliceFile(file, 0, tagBytes), ...tags], rest };
}

export async function splitTrailingTags(file: FileBytes): Promise<Split> {
  const { sizeBytes } = file;
  const hasRoom = sizeBytes >= ID3V1_BYTES;
  const tagBytes = hasRoom ? lastTagBytes(await file.read(sizeBytes - ID3V1_BYTES, sizeBytes)) : 0;
  if (tagBytes === 0 || tagBytes > sizeBytes) return { tags: [], rest: file };
  const { tags, rest } = await splitTrailingTags(sliceFile(file, 0, sizeBytes - tagBytes));
  return { tags: [...tags, sliceFile(file, sizeBytes - tagBytes)], rest };
}

/** The text items. Each has its value's size, flags, a name that ends in a zero, and the value. */
function readApe(tag: Uint8Array<ArrayBuffer>): Tag[] {
  const view = new DataView(tag.buffer);
  const footerOffset = tag.length - APE_FOOTER_BYTES;
  const items: Record<string, string> = {};
  for (let at = tag.length - view.getUint32(footerOffset + 12, true); at + 8 < footerOffset;) {
    const nameEnd = tag.indexOf(0, at + 8);
    if (nameEnd < 0) break;
    const end = nameEnd + 1 + view.getUint32(at, true);
    const isText = (view.getUint32(at + 4, true) & 6) === 0;
    const name = decodeText(tag.subarray(at + 8, nameEnd));
    if (isText) items[name] = decodeText(tag.subarray(nameEnd + 1, end));
    at = end;
  }
  return textTags(items);
}

export async function* readOuterTags(file: FileBytes): AsyncGenerator<Tag> {
  const leading = await splitLeadingTags(file);
  for (const tag of [...leading.tags, ...(await splitTrailingTags(leading.rest)).tags]) {
    const bytes = await readAll(tag);
    if (byteText(bytes.subarray(-APE_FOOTER_BYTES)).startsWith('APETAGEX')) yield* readApe(bytes);
    else if (/^(ID3|TAG)/.test(byteText(bytes.subarray(0, 3)))) yield* await readId3(bytes);
  }
}
