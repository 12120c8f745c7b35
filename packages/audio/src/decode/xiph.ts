// The headers and packet lengths of Opus (RFC 7845 and RFC 6716) and Vorbis.

const OPUS_RATE = 48_000;

export function readOpusHeader(header: Uint8Array) {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const channels = header[9];
  const mapping = header[18] > 0 && {
    streamCount: header[19],
    coupledStreamCount: header[20],
    channelMappingTable: [...header.subarray(21, 21 + channels)],
  };
  return {
    streams: { channels, ...mapping },
    delaySec: view.getUint16(10, true) / OPUS_RATE,
    gainDb: view.getInt16(16, true) / 256,
  };
}

/** A packet's first byte gives its mode, the length of its frames, and how many it has. */
export function opusPacketSec(packet: Uint8Array): number {
  const config = packet[0] >> 3;
  const [silkMs, hybridMs, celtMs] = [
    [10, 20, 40, 60][config % 4],
    10 << (config % 2),
    2.5 * 2 ** (config % 4),
  ];
  const count = [1, 2, 2, packet[1] & 0x3f][packet[0] & 3];
  return (count * (config < 12 ? silkMs : config < 16 ? hybridMs : celtMs)) / 1000;
}

/** Three headers are joined, after the sizes of the first two. A byte of 255 continues a size. */
export function splitVorbisHeaders(headers: Uint8Array) {
  let at = 1;
  const readSize = (): number => {
    let size = 0;
    while (headers[at] === 255) size += headers[at++];
    return size + headers[at++];
  };
  const [identificationBytes, commentBytes] = [readSize(), readSize()];
  return {
    identification: headers.subarray(at, at + identificationBytes),
    setup: headers.subarray(at + identificationBytes + commentBytes),
  };
}

/**
 * Gives the frames that each packet in turn decodes to: a quarter of its window and a quarter of
 * the one before. Encoders define two modes, of which the second has the long window.
 */
export function vorbisFrameCounter(headers: Uint8Array): (packet: Uint8Array) => number {
  const exponents = splitVorbisHeaders(headers).identification[28];
  let previous = 0;
  return (packet) => {
    const window = 2 ** (packet[0] & 2 ? exponents >> 4 : exponents & 15);
    const frames = previous && (previous + window) / 4;
    previous = window;
    return frames;
  };
}
