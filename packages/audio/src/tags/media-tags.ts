// The tags that Mediabunny reads: ID3, Vorbis comments, MP4 atoms and Matroska's.
import { BufferSource, Input, MP3, type AttachedImage, type MetadataTags } from 'mediabunny';
import { concatBytes } from '../riff';
import { textTags, type Tag } from './tags';

export const ID3V1_BYTES = 128;
const PICTURE_TYPES = { unknown: 0, coverFront: 3, coverBack: 4 };
/** Pictures, genres by number and parts of a date, which Mediabunny also gives in a usable form. */
const CONVERTED = /^(APIC|METADATA_BLOCK_PICTURE|TCON?|TDAT?)$/;

const pictureTag = ({ mimeType, kind, description = '', data }: AttachedImage): Tag => ({
  kind: 'frame',
  id: 'APIC',
  body: concatBytes([`\x03${mimeType}\0`, [PICTURE_TYPES[kind]], `${description}\0`, data]),
});

function rawTags(name: string, value: NonNullable<MetadataTags['raw']>[string]): Tag[] {
  if (CONVERTED.test(name)) return [];
  if (/^TXXX?$/.test(name)) return textTags(value as Record<string, string>);
  const values = [value].flat();
  if (typeof values[0] === 'string') return textTags({ [name]: values.join('; ') });
  const isId3Frame = /^[A-Z\d]{4}$/.test(name);
  return values.flatMap((body) =>
    isId3Frame && body instanceof Uint8Array ? [{ kind: 'frame', id: name, body }] : [],
  );
}

export async function readMediaTags(input: Input): Promise<Tag[]> {
  const { raw = {}, images = [], date, ...common } = await input.getMetadataTags();
  const { title, artist, album, genre, comment, lyrics, beatsPerMinute: bpm } = common;
  const outOf = (place?: number, total?: number) => place && (total ? `${place}/${total}` : place);
  const track = outOf(common.trackNumber, common.tracksTotal);
  const disc = outOf(common.discNumber, common.discsTotal);
  return [
    ...textTags({ date: raw.TDAT ? date?.toISOString().slice(0, 10) : undefined }),
    ...Object.entries(raw).flatMap(([name, value]) => rawTags(name, value)),
    ...textTags({ title, artist, album, genre, comment, lyrics, bpm, track, disc }),
    ...textTags({ date: date?.getUTCFullYear() }),
    ...(raw.gnre instanceof Uint8Array ? await readGenreAtom(raw.gnre) : []),
    ...images.map(pictureTag),
  ];
}

/** An ID3 tag of any version. Mediabunny reads one only from a file, so it gets a silent MP3. */
export function readId3(tag: Uint8Array): Promise<Tag[]> {
  const frame = concatBytes([[0xff, 0xfb, 0x94], new Uint8Array(381)]);
  const isVersion1 = tag[0] === 'T'.charCodeAt(0);
  const file = concatBytes(isVersion1 ? [frame, frame, tag] : [tag, frame, frame]);
  return readMediaTags(new Input({ formats: [MP3], source: new BufferSource(file) }));
}

/** MP4's `gnre` holds one more than ID3v1's number for the genre. */
const readGenreAtom = (atom: Uint8Array): Promise<Tag[]> =>
  readId3(concatBytes(['TAG'.padEnd(ID3V1_BYTES - 1, '\0'), [atom[1] - 1]]));
