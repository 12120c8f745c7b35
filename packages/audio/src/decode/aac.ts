// What AAC's own bits say that its container may not (ISO/IEC 14496-3, sections 1.6 and 4.4).

const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
  7350,
];
/** AAC-LC, HE-AAC and HE-AAC v2. */
const USUAL_OBJECT_TYPES = [2, 5, 29];
const PACKET_FRAMES = 1024;
const FILL_ELEMENT = 0b110;
const END_ELEMENT_BITS = 3;
const MAX_FILL_BYTES = 269;
const SBR_EXTENSIONS = [13, 14];
const PADDING_EXTENSIONS = [0, 1];

/** From an `AudioSpecificConfig`, whose first rate is the core's. NaN for a rare kind of AAC. */
export const aacPacketSec = (config: Uint8Array): number =>
  USUAL_OBJECT_TYPES.includes(readBits(config, 0, 5))
    ? PACKET_FRAMES / SAMPLE_RATES[readBits(config, 5, 4)]
    : NaN;

function readBits(bytes: Uint8Array, start: number, count: number): number {
  let value = 0;
  for (let bit = start; bit < start + count; bit++)
    value = 2 * value + ((bytes[bit >> 3] >> (7 - (bit & 7))) & 1);
  return value;
}

/** Whether a fill element with SBR data ends at this bit, or before padding that does. */
function endsWithSbr(packet: Uint8Array, end: number, mayBePadded: boolean): boolean {
  for (let size = 1; size <= MAX_FILL_BYTES && 8 * size < end; size++) {
    // The element's id, its size in 4 bits or in 12, and a payload that begins with its type.
    const payload = end - 8 * size;
    const [sizeBits, sizeField] = size < 15 ? [4, size] : [12, 0xf00 + size - 14];
    const start = payload - sizeBits - 3;
    if (readBits(packet, start, 3 + sizeBits) !== (FILL_ELEMENT << sizeBits) + sizeField) continue;
    const type = readBits(packet, payload, 4);
    if (SBR_EXTENSIONS.includes(type)) return true;
    if (mayBePadded && PADDING_EXTENSIONS.includes(type) && endsWithSbr(packet, start, false))
      return true;
  }
  return false;
}

/**
 * Whether packets are HE-AAC. Only a decoder can read one from its start, but the SBR data comes
 * last, so it is looked for from the end. A plain packet matches by chance about once in 50.
 */
export function hasSbr(packets: Uint8Array[]): boolean {
  const matches = packets.filter((packet) => {
    const lastByte = packet[packet.length - 1];
    const alignmentBits = 31 - Math.clz32(lastByte & -lastByte);
    return endsWithSbr(packet, 8 * packet.length - alignmentBits - END_ELEMENT_BITS, true);
  });
  return matches.length > packets.length / 2;
}
