// Tags that are put before or after a file, outside its container.
import { byteText, sliceFile, type FileBytes } from './file-bytes';

const ID3V1_BYTES = 128;
const ID3V2_HEADER_BYTES = 10;
const APE_FOOTER_BYTES = 32;

/** From an ID3v2 header or footer, whose size field has seven bits to the byte. */
function id3v2Bytes(header: Uint8Array): number {
  const bodyBytes = header.subarray(6).reduce((sum, byte) => sum * 128 + byte, 0);
  const hasFooter = header[5] & 0x10;
  return bodyBytes + (hasFooter ? 2 : 1) * ID3V2_HEADER_BYTES;
}

export async function withoutLeadingTags(file: FileBytes): Promise<FileBytes> {
  const header = await file.read(0, ID3V2_HEADER_BYTES);
  if (!byteText(header).startsWith('ID3')) return file;
  return withoutLeadingTags(sliceFile(file, id3v2Bytes(header)));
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

export async function withoutTrailingTags(file: FileBytes): Promise<FileBytes> {
  const { sizeBytes } = file;
  if (sizeBytes < ID3V1_BYTES) return file;
  const tagBytes = lastTagBytes(await file.read(sizeBytes - ID3V1_BYTES, sizeBytes));
  if (tagBytes === 0 || tagBytes > sizeBytes) return file;
  return withoutTrailingTags(sliceFile(file, 0, sizeBytes - tagBytes));
}
