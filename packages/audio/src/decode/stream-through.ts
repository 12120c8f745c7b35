import type { DecodedBlock } from '../track/store-track';
import type { Block } from '../track/track';
import { readPieces, type FileBytes } from './file-bytes';

export interface Decoded {
  channelData: Float32Array[];
  sampleRate: number;
}

/** The shape that all the decoding libraries share: bytes are pushed in, cut anywhere. */
export interface PushDecoder {
  ready?: Promise<void>;
  decode(bytes: Uint8Array): Decoded | Promise<Decoded>;
  flush(): Decoded | Promise<Decoded>;
}

/** At the lowest bit rates this decodes to about 10 MB. */
const PIECE_BYTES = 2 ** 17;

export const blocksIn = ({ channelData, sampleRate }: Decoded): DecodedBlock[] =>
  channelData[0]?.length ? [{ block: channelData as Block, sampleRate }] : [];

/** Feeds a decoder the data in pieces, after a header if it needs one. */
export async function* streamThrough(
  decoder: PushDecoder,
  data: FileBytes,
  header?: Uint8Array,
): AsyncGenerator<DecodedBlock> {
  await decoder.ready;
  if (header) await decoder.decode(header);
  for await (const piece of readPieces(data, PIECE_BYTES))
    yield* blocksIn(await decoder.decode(piece));
  yield* blocksIn(await decoder.flush());
}
