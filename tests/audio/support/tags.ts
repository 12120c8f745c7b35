// Tags that FFmpeg doesn't write by itself.
import { convert } from './ffmpeg';

export const uint32s = (...values) => Buffer.from(Uint32Array.from(values).buffer);

/** An APEv2 tag with a header. A Buffer makes a binary item. */
export function apeTag(items) {
  const entries = Object.entries(items).map(([key, value]) =>
    Buffer.concat([
      uint32s(Buffer.byteLength(value), Buffer.isBuffer(value) ? 2 : 0),
      Buffer.from(`${key}\0`),
      Buffer.from(value),
    ]),
  );
  const body = Buffer.concat(entries);
  const edge = (flags) => [
    Buffer.from('APETAGEX'),
    uint32s(2000, body.length + 32, entries.length, flags, 0, 0),
  ];
  return Buffer.concat([...edge(0xa0000000), body, ...edge(0x80000000)]);
}

export function id3v1Tag({ title = '', year = '', track = 0, genre = 255 }) {
  const tag = Buffer.alloc(128);
  tag.write(`TAG${title}`, 'latin1');
  tag.write(year, 93);
  tag.set([track, genre], 126);
  return tag;
}

export const withCover = (file, extension) =>
  convert(
    file,
    extension,
    ...['-f', 'lavfi', '-i', 'testsrc=s=64x64:r=1:d=1', '-map', '0', '-map', '1'],
    ...['-c:a', 'copy', '-c:v', 'png', '-disposition:v', 'attached_pic'],
  );

/** A WAV, AIFF or CAF file with more chunks at its end. */
export function withChunks(file, chunks) {
  const container = file.toString('latin1', 0, 4);
  const size = (bytes) =>
    ({ RIFF: uint32s(bytes), FORM: uint32s(bytes).swap32(), caff: uint32s(0, bytes).swap32() })[
      container
    ];
  const isCaf = container === 'caff';
  const parts = Object.entries(chunks).flatMap(([id, body]) => [
    ...[Buffer.from(id), size(body.length), body, Buffer.alloc(isCaf ? 0 : body.length % 2)],
  ]);
  const longer = Buffer.concat([file, ...parts]);
  if (!isCaf) longer.set(size(longer.length - 8), 4);
  return longer;
}

/** The bodies of a WAV file's chunks, by id. */
export function chunksOf(file) {
  const chunks = {};
  for (let at = 12, size; at < file.length; at += 8 + size + (size % 2)) {
    size = file.readUInt32LE(at + 4);
    chunks[file.toString('latin1', at, at + 4)] = file.subarray(at + 8, at + 8 + size);
  }
  return chunks;
}
