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
