// A FLAC file's header may state no length, or that of the file it was trimmed from. Its frames
// are numbered, so the first and the last give the true one (RFC 9639, section 9).
import { JobError } from '../job-error';
import { readPieces, readView, sliceFile, type FileBytes } from './file-bytes';

/** Holds the last frame, unless that is of a size that encoders don't use. */
const TAIL_BYTES = 2 ** 18;
/** Sync codes turn up by chance once in 32 kB. */
const MAX_SYNC_CODES = 32;

const isSyncCode = (bytes: Uint8Array, at: number) =>
  bytes[at] === 0xff && (bytes[at + 1] & 0xfe) === 0xf8;

/** The CRC of each byte followed by 0 to 3 zero bytes, to take four bytes in a step. */
const CRC_TABLES = Uint16Array.from({ length: 4 * 256 }, (_, i) => {
  let crc = (i & 0xff) << 8;
  for (let bit = 0; bit < 8 + 8 * (i >> 8); bit++)
    crc = ((crc << 1) ^ (crc & 0x8000 ? 0x8005 : 0)) & 0xffff;
  return crc;
});

/** It is 0 over whole frames, since each ends with its own. */
function crc16(bytes: Uint8Array, crc = 0): number {
  let i = 0;
  for (; i + 4 <= bytes.length; i += 4) {
    crc =
      CRC_TABLES[768 + (bytes[i] ^ (crc >> 8))] ^
      CRC_TABLES[512 + (bytes[i + 1] ^ (crc & 0xff))] ^
      CRC_TABLES[256 + bytes[i + 2]] ^
      CRC_TABLES[bytes[i + 3]];
  }
  for (; i < bytes.length; i++) crc = ((crc << 8) & 0xffff) ^ CRC_TABLES[bytes[i] ^ (crc >> 8)];
  return crc;
}

function readFrameHeader(bytes: Uint8Array, fixedBlockFrames: number) {
  // The number is coded like a UTF-8 character.
  const leadingOnes = Math.clz32(~(bytes[4] << 24));
  let number = bytes[4] & (0x7f >> leadingOnes);
  let at = 5;
  for (; at < 4 + leadingOnes; at++) number = number * 64 + (bytes[at] & 0x3f);

  const sizeCode = bytes[2] >> 4;
  const listed = [
    0,
    192,
    576,
    1152,
    2304,
    4608,
    bytes[at] + 1,
    256 * bytes[at] + bytes[at + 1] + 1,
  ];
  const start = bytes[1] & 1 ? number : number * fixedBlockFrames;
  const assignment = bytes[3] >> 4;
  return {
    start,
    end: start + (listed[sizeCode] ?? 2 ** sizeCode),
    rateCode: bytes[2] & 15,
    channels: assignment < 8 ? assignment + 1 : 2,
  };
}

export function flacPacketFrames(packet: Uint8Array): number {
  const { start, end } = readFrameHeader(packet, 0);
  return end - start;
}

async function skipMetadata(file: FileBytes): Promise<FileBytes> {
  for (let offset = 4; ;) {
    const header = (await readView(file, offset, offset + 4)).getInt32(0);
    offset += 4 + (header & 0xffffff);
    const isLastBlock = header < 0;
    if (isLastBlock) return sliceFile(file, offset);
  }
}

async function readLastFrame(file: FileBytes): Promise<Uint8Array | null> {
  const tail = await file.read(Math.max(0, file.sizeBytes - TAIL_BYTES), file.sizeBytes);
  for (let at = tail.length - 2, tried = 0; at >= 0 && tried < MAX_SYNC_CODES; at--) {
    if (!isSyncCode(tail, at)) continue;
    if (crc16(tail.subarray(at)) === 0) return tail.subarray(at);
    tried++;
  }
  return null;
}

/** The coded audio, and its length in frames: null if the file doesn't end on a whole FLAC frame. */
export async function measureFlac(file: FileBytes) {
  const blockFrames = (await readView(file, 10, 12)).getUint16(0);
  const audio = await skipMetadata(file);
  const [firstBytes, lastBytes] = [await audio.read(0, 16), await readLastFrame(file)];
  if (!lastBytes || !isSyncCode(firstBytes, 0)) return { audio, frames: null };
  const [first, last] = [firstBytes, lastBytes].map((bytes) => readFrameHeader(bytes, blockFrames));
  if (first.channels !== last.channels || first.rateCode !== last.rateCode) {
    throw new JobError('formatChanges');
  }
  return { audio, frames: last.end - first.start };
}

/** Whether every frame's checksum holds. */
export async function scanFlac(audio: FileBytes, onCoded: (bytes: Uint8Array) => void) {
  let crc = 0;
  for await (const piece of readPieces(audio)) {
    onCoded(piece);
    crc = crc16(piece, crc);
  }
  return crc === 0;
}
