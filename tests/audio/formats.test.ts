import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasTestData, testData } from '../support/test-data';
import { decoder } from './support/decoder';
import { expectAsFfmpeg, makeFile, toleranceOf } from './support/formats';
import { noise, rmsDb } from './support/sound';

const pcm = (names) => names.split(' ').map((name) => `pcm_${name}`);
const CODECS = {
  wav: [
    ...pcm('u8 s16le s24le s32le f32le f64le alaw mulaw'),
    'adpcm_ms',
    'adpcm_ima_wav',
    'pcm_s24le -rf64 always',
    'libmp3lame',
  ],
  aiff: [...pcm('s8 u8 s16be s16le s24be s32be f32be f64be alaw mulaw'), 'adpcm_ima_qt'],
  caf: [...pcm('s8 s16le s16be s24le s24be s32le f32le f64be alaw mulaw'), 'adpcm_ima_qt'],
  flac: ['flac -sample_fmt s16', 'flac -sample_fmt s32'],
  mp3: ['libmp3lame', 'libmp3lame -q:a 4', 'libmp3lame -write_xing 0'],
  // FFmpeg's decoder clips this one.
  mp2: ['mp2 -af volume=0.5'],
  m4a: ['alac -sample_fmt s16p', 'alac -sample_fmt s32p', 'alac -compression_level 0'],
  mp4: ['libmp3lame'],
  mov: ['pcm_s24be', 'pcm_f32le'],
  ogg: ['libvorbis', 'libopus'],
  mka: ['pcm_s16le', 'flac -sample_fmt s16', 'libmp3lame', 'libvorbis'],
  webm: ['libopus', 'libvorbis'],
};
const SURROUND = {
  'wav pcm_s16le': '2.1 3.0 4.0 quad 3.1 5.0 5.1 6.0 6.1 7.1',
  'aiff pcm_s16be': '3.0 4.0 quad 5.1',
  'caf pcm_s24le': '2.1 4.0 quad 5.1 7.1',
  'flac flac': '2.1 3.0 4.0 quad 5.1 6.1 7.1',
  'm4a alac': '3.0 4.0 5.1 6.1',
  'mov pcm_s24le': '2.1 3.1 4.0 quad 5.1 7.1',
  'webm libvorbis': '5.1',
  'mka flac': '2.1 4.0 5.1',
  'ogg libvorbis': '3.0 quad 5.0 5.1 6.1 7.1',
  'ogg libopus': '3.0 quad 5.1 7.1',
};

for (const [extension, codecs] of Object.entries(CODECS)) {
  test(`every kind of ${extension} file opens as FFmpeg decodes it`, async () => {
    for (const [i, codec] of codecs.entries()) {
      const kind = `${extension} ${codec}`;
      const layouts = codecs.length > 4 ? [i % 3 ? 'stereo' : 'mono'] : ['mono', 'stereo'];
      for (const layout of layouts) {
        const rate = layout === 'mono' || /opus/.test(codec) ? 48_000 : 44_100;
        await expectAsFfmpeg(
          decoder,
          `${kind} ${layout}`,
          makeFile(kind, { layout, rate }),
          toleranceOf(kind),
        );
      }
    }
  });
}

for (const [kind, layouts] of Object.entries(SURROUND)) {
  test(`${kind} is mixed down by its channel layout`, async () => {
    for (const layout of layouts.split(' ')) {
      await expectAsFfmpeg(
        decoder,
        `${kind} ${layout}`,
        makeFile(kind, { layout }),
        toleranceOf(kind),
      );
    }
  });
}

test('samples that look like MP3 frames are read by their container', async () => {
  for (const kind of ['aiff pcm_s24be', 'caf pcm_s24be', 'wav pcm_s24le']) {
    for (const content of ['quiet', 'fading']) {
      await expectAsFfmpeg(decoder, `${kind} ${content}`, makeFile(kind, { content }));
    }
  }
});

test('MP3 opens at every MPEG version, and with junk around its frames', async () => {
  for (const rate of [8000, 22_050, 32_000]) {
    await expectAsFfmpeg(decoder, `${rate} Hz`, makeFile('mp3 libmp3lame', { rate }));
  }
  const frames = makeFile('mp3 libmp3lame -write_xing 0 -id3v2_version 0');
  const junk = Buffer.alloc(5000);
  const { track } = await decoder.open(Buffer.concat([junk, frames, junk, frames, junk]));
  expect(track.durationSec).toBeCloseTo(2 * (await decoder.open(frames)).track.durationSec, 6);
});

test('a damaged file opens or is refused with a cause, and damaged FLAC never plays', async () => {
  const random = noise(1, 8000)
    .map((x) => 5 * x + 0.5)
    .values();
  const below = (limit) => Math.floor(random.next().value * limit);
  const kinds = [
    'wav adpcm_ms',
    'aiff pcm_s16be',
    'caf pcm_s16le',
    'mp3 libmp3lame',
    'm4a alac',
    'ogg libvorbis',
    'flac flac',
  ];
  for (const kind of kinds) {
    const good = makeFile(kind);
    for (const part of ['header', 'header', 'header', 'sound']) {
      const file = Buffer.from(good);
      const [from, span, count] = part === 'header' ? [12, 60, 3] : [file.length >> 1, 2000, 200];
      for (let i = 0; i < count; i++) file[from + below(span)] = below(256);
      const { code = 'opened', detail } = await decoder.open(file);
      expect.soft(code, `${kind} ${part}: ${detail}`).not.toBe('unexpected');
      if (kind === 'flac flac' && part === 'sound') expect(code).toBe('cutShort');
    }
  }
});

test.skipIf(!hasTestData)(
  'recordings that once went wrong open as FFmpeg decodes them',
  async () => {
    for (const name of readdirSync(testData('failing-files'))) {
      const file = readFileSync(testData('failing-files', name));
      if (name === 'channels-change.flac')
        expect((await decoder.open(file)).code).toBe('formatChanges');
      else if (name !== 'README.md') await expectAsFfmpeg(decoder, name, file);
    }
  },
);

describe.skipIf(!hasTestData)('recordings', () => {
  const recording = (name) => readFileSync(testData('audio-files', name));

  test('every file but AAC opens with its length and level', async () => {
    const rows = recording('expected.csv').toString().trim().split(/\r?\n/).slice(1);
    for (const [name, channels, rate, seconds, levelDb] of rows.map((row) => row.split(','))) {
      if (name.endsWith('.m4a')) continue;
      const end = await decoder.open(recording(name));
      if (Number(seconds) === 0) {
        expect.soft(end.code, name).toBe('empty');
        continue;
      }
      expect.soft(end.track, name).toMatchObject({ channels: +channels, sampleRate: +rate });
      const slackSec = /\.(mp3|opus|ogg)$/.test(name) ? 0.05 : 0.002;
      expect.soft(Math.abs(end.track?.durationSec - +seconds), name).toBeLessThan(slackSec);

      const foundDb = rmsDb(await decoder.decoded());
      if (levelDb) expect.soft(Math.abs(foundDb - +levelDb), name).toBeLessThan(0.1);
      else expect.soft(foundDb, name).toBe(-Infinity);
    }
  });

  test('a file that is cut short is refused, in every format', async () => {
    const names = [
      ...['Audacity-16bit.wav', 'RF64-16bit-8kHz-stereo-reaper.wav', 'RIFX-16bit-mono.wav'],
      ...[
        'aiff_stereo_16bit_44100.aif',
        'music.flac',
        'music.mp3',
        'music.m4a',
        'music.opus',
        'RL.ogg',
      ],
    ];
    for (const name of names) {
      const file = recording(name);
      for (const length of [Math.floor(file.length / 2), 30]) {
        expect
          .soft((await decoder.open(file.subarray(0, length))).code, `${name}, ${length} bytes`)
          .toBe('cutShort');
      }
    }
  });

  test('tags after the sound of a long AIFF file are not played', async () => {
    const tag = Buffer.concat([Buffer.from('ANNO\0\0\x10\0', 'latin1'), Buffer.alloc(4096, 'x')]);
    const file = Buffer.concat([recording('aiff_stereo_24bit_48000.aif'), tag]);
    file.writeUInt32BE(file.length - 8, 4);
    expect((await decoder.open(file)).track.durationSec).toBe(8);
  });
});
