import { readFileSync } from 'node:fs';
import { hasTestData, testData } from '../support/test-data';
import { convert, decode } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { expectAsFfmpeg, makeFile } from './support/formats';
import { rmsDb, wav } from './support/sound';

/** A rising tone, which matches itself at no other offset. */
const sweep = (frames) =>
  Float32Array.from(
    { length: frames },
    (_, i) => 0.5 * Math.sin(0.3 * i + (0.03 * i * i) / frames),
  );

async function expectExact(host, name, file, sound) {
  const { track } = await host.open(file);
  expect.soft(track?.durationSec, name).toBe(sound.length / 48_000);
  const decoded = await host.decoded();
  expect.soft(decoded.length, name).toBe(sound.length);
  // One frame early or late would leave −19 dB.
  expect.soft(rmsDb(sound.map((x, i) => x - decoded[i])), name).toBeLessThan(-25);
}

test("an encoder's delay and padding are left out, to the frame", async ({ host }) => {
  const kindsByFrames = {
    30_011: [
      'm4a aac',
      'mp4 libmp3lame',
      'mp4 libopus',
      'ogg libvorbis',
      'webm libopus -frame_duration 60',
      'mka flac',
    ],
    // Long enough to open before it is decoded.
    1_100_003: [
      'm4a aac -aac_coder fast',
      'opus libopus -compression_level 0',
      'webm libopus -compression_level 0',
    ],
  };
  for (const [frames, kinds] of Object.entries(kindsByFrames)) {
    const sound = sweep(Number(frames));
    const source = wav(48_000, sound);
    for (const kind of kinds) {
      const [extension, ...codec] = kind.split(' ');
      await expectExact(host, kind, convert(source, extension, '-c:a', ...codec), sound);
    }
  }
});

test('an Ogg file whose pages state drifting positions keeps its length', async ({ host }) => {
  const sound = sweep(200_003);
  const drift = ['-bsf:a', "setts=ts='PTS+488*between(N,40,60)'"];
  await expectExact(host, 'Opus', convert(wav(48_000, sound), 'opus', ...drift), sound);
});

test("an MP4 file's length may be in its edit list, or in iTunes' tag", async ({ host }) => {
  const sound = sweep(30_000);
  const source = wav(48_000, sound);
  const edited = convert(source, 'm4a');
  edited.writeUInt32BE(250, edited.indexOf('elst') + 12);
  await expectExact(host, 'edit list', edited, sound.subarray(0, 12_000));

  const tag = `iTunSMPB= 00000000 00000400 00000000 ${(29_003).toString(16)}`;
  const tagged = convert(
    source,
    'm4a',
    ...['-use_editlist', '0', '-movflags', 'use_metadata_tags', '-metadata', tag],
  );
  await expectExact(host, 'iTunSMPB', tagged, sound.subarray(0, 29_003));
});

for (const [decoder, userAgent] of Object.entries({
  streaming: undefined,
  'whole-file': 'AppleWebKit',
})) {
  test.describe(`with the ${decoder} decoder`, () => {
    test.use({ userAgent });

    test('HE-AAC opens at its full rate, and plain AAC at its own', async ({ host }) => {
      const plain = makeFile('m4a aac', { rate: 22_050, seconds: 1 });
      expect((await host.open(plain)).track).toMatchObject({ sampleRate: 22_050, durationSec: 1 });

      test.skip(!hasTestData);
      const [aac, m4a] = ['he.aac', 'he-aac.m4a'].map((name) =>
        readFileSync(testData('odd-files', name)),
      );
      // Safari reads no AAC in Matroska.
      const files = { aac, m4a, ...(!userAgent && { mka: convert(m4a, 'mka', '-c', 'copy') }) };
      for (const [name, file] of Object.entries(files)) {
        await expectAsFfmpeg(host, name, file, { errorDb: rmsDb(decode(file)) - 40 });
        expect.soft(host.last('opened').track.sampleRate, name).toBe(44_100);
      }
    });
  });
}
