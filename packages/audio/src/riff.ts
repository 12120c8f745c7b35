// The parts of a WAV file, for writing one.

const utf8 = new TextEncoder();

export function concatBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((at, part) => (bytes.set(part, at), at + part.length), 0);
  return bytes;
}

export function chunkHeader(id: string, sizeBytes: number): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(8);
  header.set(utf8.encode(id));
  new DataView(header.buffer).setUint32(4, sizeBytes, true);
  return header;
}

/** Text is written as UTF-8. */
export function riffChunk(id: string, ...parts: (Uint8Array | string)[]): Uint8Array<ArrayBuffer> {
  const body = concatBytes(
    parts.map((part) => (typeof part === 'string' ? utf8.encode(part) : part)),
  );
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
