// What formats.test.ts can't show: the bundled decoders in a worker, and the browser's own.
import { readFileSync } from 'node:fs';
import { hasTestData, testData } from '../support/test-data';
import { convert } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { expectAsFfmpeg, makeFile, toleranceOf } from './support/formats';

test('each bundled decoder opens a file as FFmpeg decodes it', async ({ host }) => {
  for (const kind of [
    ...['wav adpcm_ms', 'aiff pcm_s24be', 'caf pcm_f32le', 'flac flac'],
    ...['mp3 libmp3lame', 'm4a alac', 'ogg libvorbis', 'webm libopus'],
  ]) {
    await expectAsFfmpeg(host, kind, makeFile(kind), toleranceOf(kind));
  }
});

test('AAC opens as FFmpeg decodes it, in every container and layout', async ({ host }) => {
  for (const [kind, layouts] of Object.entries({
    'm4a aac': 'mono stereo 2.1 3.0 4.0 quad 5.0 5.1 6.1 7.1',
    'aac aac': 'mono stereo',
    'mka aac': 'stereo',
  })) {
    for (const layout of layouts.split(' ')) {
      const file = makeFile(kind, { layout, rate: layout === 'stereo' ? 44_100 : 48_000 });
      await expectAsFfmpeg(host, `${kind} ${layout}`, file, toleranceOf(kind));
    }
  }
  if (!hasTestData) return;
  const recording = readFileSync(testData('audio-files', 'music.m4a'));
  await expectAsFfmpeg(host, 'recording', recording, toleranceOf('m4a aac'));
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
