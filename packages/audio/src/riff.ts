// The parts of a WAV file, for writing one.

const utf8 = new TextEncoder();

/** Text stands for its UTF-8. */
export type BytesLike = Uint8Array | number[] | string;

export function concatBytes(parts: BytesLike[]): Uint8Array<ArrayBuffer> {
  const encoded = parts.map((part) => (typeof part === 'string' ? utf8.encode(part) : part));
  const bytes = new Uint8Array(encoded.reduce((sum, part) => sum + part.length, 0));
  encoded.reduce((at, part) => (bytes.set(part, at), at + part.length), 0);
  return bytes;
}

/** Little-endian. */
export const uint32s = (...values: number[]): number[] =>
  values.flatMap((value) => [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff));

export const chunkHeader = (id: string, sizeBytes: number) => concatBytes([id, uint32s(sizeBytes)]);

export function riffChunk(id: string, ...parts: BytesLike[]): Uint8Array<ArrayBuffer> {
  const body = concatBytes(parts);
  return concatBytes([chunkHeader(id, body.length), body, new Uint8Array(body.length % 2)]);
}

/** 32 bits are floats, and fewer are integers. */
export function formatChunk(sampleRate: number, channels: number, bits: number): Uint8Array {
  const isFloat = bits === 32;
  const frameBytes = (channels * bits) / 8;
  // Any format but integer PCM ends with the size of an extension, here 0.
  const view = new DataView(new ArrayBuffer(isFloat ? 18 : 16));
  view.setUint16(0, isFloat ? 3 : 1, true);
  view.setUint16(2, channels, true);
  view.setUint32(4, sampleRate, true);
  view.setUint32(8, sampleRate * frameBytes, true);
  view.setUint16(12, frameBytes, true);
  view.setUint16(14, bits, true);
  return riffChunk('fmt ', new Uint8Array(view.buffer));
}
