import { BufferSource, Input, WAVE } from 'mediabunny';
import { formatChunk, riffChunk } from '../riff';
import type { Tags } from '../track/track';
import type { Chunk } from './chunks';
import { readAll, readView } from './file-bytes';

/** Where BWF's `bext` chunk has its time stamp. */
export const TIME_REFERENCE_OFFSET = 338;
const AIFF_TEXT_CHUNKS: Record<string, string | undefined> = { NAME: 'INAM', AUTH: 'IART' };

export async function readInputTags(input: Input): Promise<Tags> {
  const { title, artist, album } = await input.getMetadataTags();
  return { title, artist, album };
}

/** Mediabunny reads no AIFF and no compressed WAV, so their tags are put in an empty WAV file for it. */
export async function readChunkTags(chunks: AsyncIterable<Chunk>): Promise<Tags> {
  const parts = [formatChunk(8000, 1, 16), riffChunk('data')];
  let timeReference: bigint | undefined;
  for await (const chunk of chunks) {
    const { id } = chunk;
    const infoId = AIFF_TEXT_CHUNKS[id];
    if (infoId) parts.push(riffChunk('LIST', 'INFO', riffChunk(infoId, await readAll(chunk))));
    if (/^(LIST|id3 )$/i.test(id)) parts.push(riffChunk(id, await readAll(chunk)));
    if (id === 'bext') {
      const view = await readView(chunk, TIME_REFERENCE_OFFSET, TIME_REFERENCE_OFFSET + 8);
      timeReference = view.getBigUint64(0, true);
    }
  }
  const source = new BufferSource(riffChunk('RIFF', 'WAVE', ...parts));
  return { ...(await readInputTags(new Input({ formats: [WAVE], source }))), timeReference };
}
