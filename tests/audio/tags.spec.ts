import { convert, tagsOf } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { makeFile } from './support/formats';
import { tone, wav, withBands } from './support/sound';
import { apeTag, chunksOf, id3v1Tag, uint32s, withChunks, withCover } from './support/tags';

const exportOf = async (host, file) => {
  expect(await host.open(file)).toMatchObject({ type: 'opened' });
  return host.export();
};
const short = (kind) => makeFile(kind, { seconds: 0.3 });
const bareMp3 = () => short('mp3 libmp3lame -id3v2_version 0');

/** FFmpeg passes over the ID3 tag of a WAV file that has other tags, so it reads it on an MP3. */
const id3Of = (file) => tagsOf(Buffer.concat([chunksOf(file)['id3 '], bareMp3()]));

const IN_INFO = {
  ...{ title: 'Où ça? 夜', artist: 'Björk & Co', album: 'Odd', date: '2021', genre: 'Folk' },
  ...{ track: '3/12', comment: 'Take 3', copyright: '© Nobody' },
};
const ONLY_IN_ID3 = { album_artist: 'Various', composer: 'Anon', disc: '1/2' };

test('the tags of every container are carried over, but not those of the old sound', async ({
  host,
}) => {
  const all = { ...IN_INFO, ...ONLY_IN_ID3, REPLAYGAIN_TRACK_GAIN: '-3 dB' };
  const metadata = Object.entries(all).flatMap((tag) => ['-metadata', tag.join('=')]);
  const source = short('wav pcm_s16le');
  const kinds = ['aiff -write_id3v2 1', 'caf', 'mp3', 'mp3 -id3v2_version 3', 'flac', 'm4a'];
  for (const kind of [...kinds, 'aac -write_id3v2 1', 'ogg', 'opus', 'webm']) {
    const file = await exportOf(host, convert(source, ...kind.split(' '), ...metadata));
    expect.soft(tagsOf(file), kind).toEqual({ ...IN_INFO, IMUS: 'Anon' });
    expect.soft(id3Of(file), kind).toEqual({ ...IN_INFO, ...ONLY_IN_ID3 });
  }
});

test("covers, APE and ID3v1 tags, and tags of the user's own are carried over", async ({
  host,
}) => {
  for (const kind of ['mp3 libmp3lame', 'flac flac', 'm4a aac']) {
    const source = withCover(short(kind), kind.split(' ')[0]);
    const picture = source.subarray(source.indexOf('PNG\r\n'), source.indexOf('IEND'));
    expect(picture.length).toBeGreaterThan(100);
    expect(chunksOf(await exportOf(host, source))['id3 '].includes(picture), kind).toBe(true);
  }
  const ape = apeTag({ Artist: 'Björk', Mood: 'Calm', MP3GAIN_MINMAX: '1,2' });
  const old = id3v1Tag({ title: 'Old', year: '1999', track: 7, genre: 8 });
  expect(id3Of(await exportOf(host, Buffer.concat([bareMp3(), ape, old])))).toEqual({
    ...{ artist: 'Björk', Mood: 'Calm', title: 'Old', date: '1999', track: '7', genre: 'Jazz' },
  });
});

test("a WAV file's chunks are kept, without what they say of its levels", async ({ host }) => {
  const tagged = short('wav pcm_s16le -metadata date=2021 -metadata genre=Folk -metadata track=3');
  const bext = Buffer.alloc(611, 'x');
  bext.writeBigUInt64LE(5_000_000_001n, 338);
  bext.writeUInt16LE(2, 346);
  const kept = {
    'cue ': Buffer.concat([uint32s(1, 1, 100), Buffer.from('data'), uint32s(0, 0, 100)]),
    smpl: uint32s(0, 0, 20833, 60, 0, 0, 0, 1, 0, 0, 0, 10, 999, 0, 0),
    acid: Buffer.alloc(24, 1),
    Mine: Buffer.from('odd'),
  };
  const iXML = (more) => Buffer.from(`<BWFXML><SCENE>é</SCENE>${more}</BWFXML>`);
  await host.open(
    withChunks(tagged, {
      ...kept,
      bext,
      iXML: iXML('<LOUDNESS><LOUDNESS_VALUE>-9</LOUDNESS_VALUE></LOUDNESS>'),
      PEAK: Buffer.alloc(24),
      'MD5 ': Buffer.alloc(16),
    }),
  );
  const { data, 'fmt ': format, LIST } = chunksOf(tagged);
  expect(chunksOf(await host.export({ bits: 16 }))).toEqual({
    ...{ 'fmt ': format, data, LIST, ...kept, iXML: iXML('') },
    bext: bext.fill(Buffer.from([0xff, 0x7f]), 412, 422),
  });
  // Its count of beats is for the old length.
  expect(chunksOf(await host.export({ letRing: true }))).not.toHaveProperty('acid');
});

test("AIFF's and CAF's markers and loops become WAV's", async ({ host }) => {
  const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
  const cue = (...frames) =>
    Buffer.concat([
      uint32s(frames.length),
      ...frames.flatMap((at, i) => [uint32s(i + 1, at), Buffer.from('data'), uint32s(0, 0, at)]),
    ]);
  const MARK = hex('0002 0001 00000100 02 496e 00 0002 00000400 03 4f7574');
  const INST = hex('39 00 00 7f 01 7f 0000 0001 0001 0002 0000 0000 0000');
  const aiff = chunksOf(await exportOf(host, withChunks(short('aiff pcm_s16be'), { MARK, INST })));
  expect(aiff['cue ']).toEqual(cue(256, 1024));
  expect(aiff.LIST.toString()).toMatch(/^adtllabl.*In\0.*labl.*Out\0$/s);
  expect(aiff.smpl).toEqual(uint32s(0, 0, 20833, 57, 0, 0, 0, 1, 0, 0, 0, 256, 1023, 0, 0));

  const mark = hex(`00000000 00000001 00000000 4070000000000000 00000005 ${'00'.repeat(12)}`);
  const strg = hex('00000001 00000005 0000000000000000 496e00');
  const caf = chunksOf(await exportOf(host, withChunks(short('caf pcm_s16le'), { mark, strg })));
  expect(caf['cue ']).toEqual(cue(256));
  expect(caf.LIST.toString()).toContain('In\0');
});

test('a float export states its length in a fact chunk', async ({ host }) => {
  host.setState({ ...withBands(), bypass: true });
  const file = await exportOf(host, wav(8000, tone(100, 6, 0.5, 8000)));
  expect(chunksOf(file).fact).toEqual(uint32s(4000));
});
