import { readdirSync, readFileSync } from 'node:fs';
import { hasTestData, testData } from '../support/test-data';
import { convert } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { expectAsFfmpeg, makeFile } from './support/formats';
import { noise } from './support/sound';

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
  m4a: ['alac -sample_fmt s16p', 'alac -sample_fmt s32p', 'alac -compression_level 0', 'aac'],
  mp4: ['libmp3lame'],
  mov: ['pcm_s24be', 'pcm_f32le'],
  aac: ['aac'],
  ogg: ['libvorbis', 'libopus'],
  mka: ['pcm_s16le', 'flac -sample_fmt s16', 'aac', 'libmp3lame', 'libvorbis'],
  webm: ['libopus', 'libvorbis'],
};
const SURROUND = {
  'wav pcm_s16le': '2.1 3.0 4.0 quad 3.1 5.0 5.1 6.0 6.1 7.1',
  'aiff pcm_s16be': '3.0 4.0 quad 5.1',
  'caf pcm_s24le': '2.1 4.0 quad 5.1 7.1',
  'flac flac': '2.1 3.0 4.0 quad 5.1 6.1 7.1',
  'm4a alac': '3.0 4.0 5.1 6.1',
  'm4a aac': '2.1 3.0 4.0 quad 5.0 5.1 6.1 7.1',
  'mov pcm_s24le': '2.1 3.1 4.0 quad 5.1 7.1',
  'webm libvorbis': '5.1',
  'mka flac': '2.1 4.0 5.1',
  'ogg libvorbis': '3.0 quad 5.0 5.1 6.1 7.1',
  'ogg libopus': '3.0 quad 5.1 7.1',
};

/** Lossy decoders agree only so far. FFmpeg keeps the padding of an MP4 file's last packet. */
const toleranceOf = (kind) => ({
  errorDb: /aac|mp2|opus/.test(kind) ? -60 : -110,
  slackFrames: /^(m4a aac|mp4)/.test(kind) ? 1152 : 0,
});

for (const [extension, codecs] of Object.entries(CODECS)) {
  test(`every kind of ${extension} file opens as FFmpeg decodes it`, async ({ host }) => {
    for (const [i, codec] of codecs.entries()) {
      const kind = `${extension} ${codec}`;
      const layouts = codecs.length > 4 ? [i % 3 ? 'stereo' : 'mono'] : ['mono', 'stereo'];
      for (const layout of layouts) {
        const rate = layout === 'mono' || /opus/.test(codec) ? 48_000 : 44_100;
        await expectAsFfmpeg(
          host,
          `${kind} ${layout}`,
          makeFile(kind, { layout, rate }),
          toleranceOf(kind),
        );
      }
    }
  });
}

for (const [kind, layouts] of Object.entries(SURROUND)) {
  test(`${kind} is mixed down by its channel layout`, async ({ host }) => {
    for (const layout of layouts.split(' ')) {
      await expectAsFfmpeg(
        host,
        `${kind} ${layout}`,
        makeFile(kind, { layout }),
        toleranceOf(kind),
      );
    }
  });
}

test('samples that look like MP3 frames are read by their container', async ({ host }) => {
  for (const kind of ['aiff pcm_s24be', 'caf pcm_s24be', 'wav pcm_s24le']) {
    for (const content of ['quiet', 'fading']) {
      await expectAsFfmpeg(host, `${kind} ${content}`, makeFile(kind, { content }));
    }
  }
});

test('MP3 opens at every MPEG version, and with junk around its frames', async ({ host }) => {
  for (const rate of [8000, 22_050, 32_000]) {
    await expectAsFfmpeg(host, `${rate} Hz`, makeFile('mp3 libmp3lame', { rate }));
  }
  const frames = makeFile('mp3 libmp3lame -write_xing 0 -id3v2_version 0');
  const junk = Buffer.alloc(5000);
  const { track } = await host.open(Buffer.concat([junk, frames, junk, frames, junk]));
  expect(track.durationSec).toBeCloseTo(2 * (await host.open(frames)).track.durationSec, 6);
});

test('a file that was trimmed without re-encoding opens whole', async ({ host }) => {
  for (const kind of ['flac flac', 'mp3 libmp3lame', 'm4a alac', 'm4a aac', 'ogg libvorbis']) {
    const file = convert(
      makeFile(kind, { seconds: 4 }),
      kind.split(' ')[0],
      '-ss',
      '1',
      '-t',
      '2',
      '-c',
      'copy',
    );
    expect.soft((await host.open(file)).track?.durationSec, kind).toBeCloseTo(2, 0);
  }
});

test('what is not read is refused with its true cause', async ({ host }) => {
  const unsupported = {
    'au pcm_s16be': 'Sun AU',
    'w64 pcm_s16le': 'Wave64',
    'wma wmav2': 'WMA',
    'wv wavpack': 'WavPack',
    'ac3 ac3': 'AC-3',
    'm4a ac3': 'AC-3',
    'wav adpcm_yamaha': 'Yamaha ADPCM in WAV',
    'wav pcm_s64le': '64-bit PCM',
    'avi libmp3lame': 'AVI',
    'flv libmp3lame -ar 44100': 'Flash video',
    'mpg mp2': 'MPEG video',
    'ogg flac': 'FLAC in Ogg',
    'caf alac': 'ALAC in CAF',
    'mka alac': 'ALAC in Matroska',
    'ts aac': 'MPEG transport stream',
  };
  for (const [kind, format] of Object.entries(unsupported)) {
    expect
      .soft(await host.open(makeFile(kind)), kind)
      .toMatchObject({ code: 'unsupportedFormat', format });
  }
  const padded = makeFile('wav pcm_s32le');
  padded.writeUInt16LE(1, 20);
  padded.writeUInt16LE(24, 34);
  expect.soft((await host.open(padded)).format).toBe('24-bit PCM padded to 32 bits');
  const joined = (kind) => Buffer.concat([44_100, 32_000].map((rate) => makeFile(kind, { rate })));
  expect.soft((await host.open(joined('mp3 libmp3lame'))).code).toBe('formatChanges');
  expect.soft((await host.open(joined('flac flac'))).code).toBe('formatChanges');
  expect.soft((await host.open(joined('ogg libvorbis'))).format).toBe('chained Ogg');
  for (const kind of [
    'caf pcm_s16le',
    'wav adpcm_ms',
    'aiff adpcm_ima_qt',
    'm4a alac -movflags faststart',
  ]) {
    const file = makeFile(kind);
    expect.soft((await host.open(file.subarray(0, file.length >> 1))).code, kind).toBe('cutShort');
  }
});

test('a damaged file opens or is refused with a cause, and damaged FLAC never plays', async ({
  host,
}) => {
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
      const { code = 'opened', detail } = await host.open(file);
      expect.soft(code, `${kind} ${part}: ${detail}`).not.toBe('unexpected');
      if (kind === 'flac flac' && part === 'sound') expect(code).toBe('cutShort');
    }
  }
});

test('recordings that once went wrong open as FFmpeg decodes them', async ({ host }) => {
  test.skip(!hasTestData);
  for (const name of readdirSync(testData('failing-files'))) {
    const file = readFileSync(testData('failing-files', name));
    if (name === 'channels-change.flac') expect((await host.open(file)).code).toBe('formatChanges');
    else if (name !== 'README.md') await expectAsFfmpeg(host, name, file);
  }
});
