import { convert } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { expectAsFfmpeg, makeFile } from './support/formats';
import { noise, wav } from './support/sound';
import { apeTag, id3v1Tag, withCover } from './support/tags';

const hashOf = async (host, file) => {
  const end = await host.open(file);
  expect(end).toMatchObject({ track: { audioHash: expect.stringMatching(/^[\da-f]{16}$/) } });
  return end.track.audioHash;
};

const KINDS = [
  ...['wav pcm_s24le', 'wav adpcm_ms', 'aiff pcm_s16be', 'caf pcm_f32le', 'flac flac'],
  ...['mp3 libmp3lame', 'm4a aac', 'm4a alac', 'aac aac -b:a 96k', 'ogg libvorbis'],
  ...['opus libopus', 'webm libopus -b:a 64k'],
];

test('retagging keeps the hash, in every container', async ({ host }) => {
  const hashes = new Set();
  for (const kind of KINDS) {
    const [extension] = kind.split(' ');
    const file = makeFile(kind, { seconds: 0.5 });
    const retagged = [convert(file, extension, '-c', 'copy', '-metadata', 'title=Another name')];
    if (/mp3|flac|m4a/.test(extension)) retagged.push(withCover(file, extension));
    if (/mp3|flac|aac/.test(extension)) {
      // A tag's bytes may look like frames.
      const ape = apeTag({ Title: 'Other', Sample: file.subarray(-3000) });
      retagged.push(Buffer.concat([file, ape, id3v1Tag({ title: 'Old' })]));
    }
    const hash = await hashOf(host, file);
    for (const other of retagged) expect.soft(await hashOf(host, other), kind).toBe(hash);
    hashes.add(hash);
  }
  expect(hashes.size).toBe(KINDS.length);
});

test('one changed sample, or another rate, changes the hash', async ({ host }) => {
  const sound = noise(10, 48_000);
  const files = [0, 250_001, sound.length - 1].map((at) => wav(48_000, sound.with(at, 0.5)));
  files.push(wav(48_000, sound), wav(44_100, sound));
  const hashes = new Set();
  for (const file of [...files, ...files.map((file) => convert(file, 'flac'))])
    hashes.add(await hashOf(host, file));
  expect(hashes.size).toBe(2 * files.length);
});

test('the gain in an Opus header changes the sound, and so the hash', async ({ host }) => {
  const file = makeFile('webm libopus', { seconds: 0.5 });
  const plain = await hashOf(host, file);
  file.writeInt16LE(-6 * 256, file.indexOf('OpusHead') + 16);
  await expectAsFfmpeg(host, 'quieter', file, { errorDb: -60 });
  expect(host.last('opened').track.audioHash).not.toBe(plain);
});
