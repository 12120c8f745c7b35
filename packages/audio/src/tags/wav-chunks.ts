// WAV holds tags in three ways: chunks of their own, an INFO list of a few texts, and an ID3v2 tag.
import { byteText } from '../decode/file-bytes';
import { concatBytes, riffChunk, type BytesLike } from '../riff';
import type { TagChunk } from '../track/track';
import { fieldOf } from './fields';
import { stillTrue } from './still-true';
import type { BinaryTag, Tag, TextTag } from './tags';

const ID3_UTF8 = '\x03';

/** ID3v2's sizes have seven bits to the byte. */
const id3Size = ({ length }: Uint8Array) => [21, 14, 7, 0].map((shift) => (length >> shift) & 0x7f);

function id3Frame(id: string, content: BytesLike): Uint8Array {
  const body = concatBytes([content]);
  return concatBytes([id, id3Size(body), [0, 0], body]);
}

function textFrame({ name, value }: TextTag): Uint8Array {
  const id = fieldOf(name)?.frame;
  if (!id) return id3Frame('TXXX', `${ID3_UTF8}${name}\0${value}`);
  const languageAndTitle = id === 'COMM' || id === 'USLT' ? 'eng\0' : '';
  return id3Frame(id, ID3_UTF8 + languageAndTitle + value);
}

function id3Tag(texts: TextTag[], frames: BinaryTag[]): BytesLike[] {
  const lacksFrame = ({ name }: TextTag) => !frames.some(({ id }) => id === fieldOf(name)?.frame);
  const body = concatBytes([
    ...texts.filter(lacksFrame).map(textFrame),
    ...frames.map((frame) => id3Frame(frame.id, frame.body)),
  ]);
  return body.length > 0 ? ['ID3\x04\0\0', id3Size(body), body] : [];
}

function infoList(texts: TextTag[]): BytesLike[] {
  const entries = texts.flatMap(
    ({ name, value }) => fieldOf(name)?.info.map((id) => riffChunk(id, `${value}\0`)) ?? [],
  );
  return entries.length > 0 ? ['INFO', ...entries] : [];
}

/** The chunks that carry a file's tags into its export. Of two texts for one field, the first wins. */
export function toWavChunks(all: Tag[], isMixedDown: boolean): TagChunk[] {
  const textsByField = new Map<string, TextTag>();
  const binary: Record<BinaryTag['kind'], BinaryTag[]> = { frame: [], chunk: [] };
  for (const tag of all.flatMap((tag) => stillTrue(tag, isMixedDown) ?? [])) {
    if (tag.kind !== 'text') {
      binary[tag.kind].push(tag);
      continue;
    }
    const field = fieldOf(tag.name)?.frame ?? tag.name;
    if (!textsByField.has(field)) textsByField.set(field, tag);
  }

  const texts = [...textsByField.values()];
  const hasInfo = binary.chunk.some(
    ({ id, body }) => id === 'LIST' && byteText(body.subarray(0, 4)) === 'INFO',
  );
  const chunk = (id: string, body: BytesLike[]) =>
    body.length > 0 ? [{ id, bytes: new Blob([riffChunk(id, ...body)]) }] : [];
  return [
    ...binary.chunk.flatMap(({ id, body }) => chunk(id, [body])),
    ...chunk('LIST', hasInfo ? [] : infoList(texts)),
    ...chunk('id3 ', id3Tag(texts, binary.frame)),
  ];
}
