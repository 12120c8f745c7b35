// The tags in the chunks of WAV, AIFF and CAF.
import { readChunks, type Chunk, type ChunkFormat } from '../decode/chunks';
import { readAll, readText, sliceFile } from '../decode/file-bytes';
import { readId3 } from './media-tags';
import { markerTags, samplerTag, type Marker } from './markers';
import { decodeText, textTags, type Tag } from './tags';

/** WAV's chunks that hold the audio, say how it is stored, or only fill space. */
const WAV_STRUCTURE = /^(fmt |data|fact|ds64|wavl|mext|link|junk|pad |fllr|elm[1o])$/i;

const isId3 = ({ id }: Chunk): boolean => id.toLowerCase() === 'id3 ';

export async function* readWavTags(chunks: AsyncIterable<Chunk>): AsyncGenerator<Tag> {
  for await (const chunk of chunks) {
    if (WAV_STRUCTURE.test(chunk.id) || chunk.sizeBytes < chunk.statedBytes) continue;
    const body = await readAll(chunk);
    if (isId3(chunk)) yield* await readId3(body);
    else yield { kind: 'chunk', id: chunk.id, body };
  }
}

/** RIFX's numbers are big-endian, so its chunks can't be copied. Only its texts are read. */
export async function* readRifxTags(
  chunks: AsyncIterable<Chunk>,
  format: ChunkFormat,
): AsyncGenerator<Tag> {
  for await (const chunk of chunks) {
    if (isId3(chunk)) yield* await readId3(await readAll(chunk));
    if (chunk.id !== 'LIST' || (await readText(chunk, 0, 4)) !== 'INFO') continue;
    for await (const text of readChunks(chunk, { ...format, firstOffset: 4 }))
      yield* textTags({ [text.id]: decodeText(await readAll(text)) });
  }
}

/** After a count, each marker has an id, a position, and a name with its length, padded to even. */
function readAiffMarkers(body: Uint8Array<ArrayBuffer>): Marker[] {
  const view = new DataView(body.buffer);
  let at = 2;
  return Array.from({ length: view.getUint16(0) }, () => {
    const [id, frame, end] = [view.getUint16(at), view.getUint32(at + 2), at + 7 + body[at + 6]];
    const name = decodeText(body.subarray(at + 7, end));
    at = end + (end % 2);
    return { id, frame, name };
  });
}

/** `INST` has WAV's `inst` fields in another order, then two loops between markers. */
function readAiffInstrument(body: Uint8Array<ArrayBuffer>, markers: Marker[], rate: number): Tag[] {
  const view = new DataView(body.buffer);
  const frameAt = (at: number) => markers.find(({ id }) => id === view.getUint16(at))?.frame ?? 0;
  const loops = [8, 14].flatMap((at) => {
    const [mode, startFrame, endFrame] = [view.getUint16(at), frameAt(at + 2), frameAt(at + 4)];
    return mode && endFrame > startFrame ? [{ startFrame, endFrame, alternates: mode === 2 }] : [];
  });
  const instrument = Uint8Array.from([0, 1, 7, 2, 3, 4, 5], (at) => body[at]);
  return [samplerTag(rate, body[0], loops), { kind: 'chunk', id: 'inst', body: instrument }];
}

export async function* readAiffTags(
  chunks: AsyncIterable<Chunk>,
  sampleRate: number,
): AsyncGenerator<Tag> {
  const texts: Record<string, string> = {};
  let markers: Marker[] = [];
  let instrument: Chunk | undefined;
  for await (const chunk of chunks) {
    const { id } = chunk;
    if (isId3(chunk)) yield* await readId3(await readAll(chunk));
    if (['NAME', 'AUTH', 'ANNO', '(c) '].includes(id)) texts[id] = decodeText(await readAll(chunk));
    if (id === 'MARK') markers = readAiffMarkers(await readAll(chunk));
    if (id === 'INST') instrument = chunk;
    if (id === 'iXML') yield { kind: 'chunk', id, body: await readAll(chunk) };
  }
  yield* [...textTags(texts), ...markerTags(markers)];
  if (instrument) yield* readAiffInstrument(await readAll(instrument), markers, sampleRate);
}

/** `mark` has 28 bytes for each marker. `strg` has a table of ids and offsets, then the names. */
function readCafMarkers(mark: DataView, strg = new DataView(new ArrayBuffer(4))): Marker[] {
  const names = new Map<number, string>();
  const tableEnd = 4 + 12 * strg.getUint32(0);
  for (let at = 4; at < tableEnd; at += 12) {
    const name = new Uint8Array(strg.buffer, tableEnd + strg.getUint32(at + 8));
    names.set(strg.getUint32(at), decodeText(name));
  }
  const markers: Marker[] = [];
  for (let at = 8; at < 8 + 28 * mark.getUint32(4); at += 28) {
    const name = names.get(mark.getUint32(at + 12)) ?? '';
    markers.push({ id: markers.length + 1, frame: Math.round(mark.getFloat64(at + 4)), name });
  }
  return markers;
}

export async function* readCafTags(chunks: AsyncIterable<Chunk>): AsyncGenerator<Tag> {
  const views: Partial<Record<string, DataView<ArrayBuffer>>> = {};
  for await (const chunk of chunks) {
    const { id } = chunk;
    if (id === 'mark' || id === 'strg') views[id] = new DataView((await readAll(chunk)).buffer);
    if (id !== 'info') continue;
    // After a count come names and values by turns, each ended by a zero byte.
    const words = new TextDecoder().decode(await readAll(sliceFile(chunk, 4))).split('\0');
    for (let i = 1; i < words.length; i += 2) yield* textTags({ [words[i - 1]]: words[i] });
  }
  if (views.mark) yield* markerTags(readCafMarkers(views.mark, views.strg));
}
