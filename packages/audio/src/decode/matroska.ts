// Matroska times its packets in milliseconds. It states an encoder's delay and padding in
// nanoseconds, in two elements that Mediabunny rounds or passes over.
import type { EncodedPacket } from 'mediabunny';
import type { FileBytes } from './file-bytes';

const CODEC_DELAY = [0x56, 0xaa];
const DISCARD_PADDING = [0x75, 0xa2];
/** `BlockDuration` and `ReferenceBlock`, which may come between a block and its padding. */
const BLOCK_DETAILS = [0x9b, 0xfb];
const HEADER_BYTES = 2 ** 16;
const STEP_SEC = 0.001;

/** The time in the element at an offset, or 0 if that is another element or the time is negative. */
function readSec(bytes: Uint8Array, at: number, id: number[]): number {
  const size = bytes[at + 2] - 0x80;
  if (bytes[at] !== id[0] || bytes[at + 1] !== id[1] || !(size > 0 && size <= 8)) return 0;
  if (id === DISCARD_PADDING && bytes[at + 3] >= 0x80) return 0;
  return bytes.subarray(at + 3, at + 3 + size).reduce((sum, byte) => 256 * sum + byte, 0) / 1e9;
}

/** The stated delay that rounds to `roughSec`. Without one, that is taken as it is. */
export async function readDelaySec(file: FileBytes, roughSec: number): Promise<number> {
  const header = await file.read(0, HEADER_BYTES);
  for (let at = 0; roughSec > 0 && at < header.length; at++) {
    const delaySec = readSec(header, at, CODEC_DELAY);
    if (delaySec > 0 && Math.abs(delaySec - roughSec) < STEP_SEC) return delaySec;
  }
  return roughSec;
}

export async function readPaddingSec(file: FileBytes, last: EncodedPacket): Promise<number> {
  // Mediabunny numbers Matroska's packets by their offsets in the file.
  const end = last.sequenceNumber + last.byteLength;
  const following = await file.read(end, end + 64);
  let at = 0;
  while (BLOCK_DETAILS.includes(following[at])) at += 2 + (following[at + 1] & 0x7f);
  return readSec(following, at, DISCARD_PADDING);
}
