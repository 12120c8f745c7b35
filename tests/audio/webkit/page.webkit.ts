import { readFileSync } from 'node:fs';
import { BAND_TYPES } from '../../../packages/core/src';
import { hasTestData, testData } from '../../support/test-data';
import { convert } from '../support/ffmpeg';
import { expect, test as base } from '../support/fixtures';
import { expectAsFfmpeg, makeFile } from '../support/formats';
import { DUCKING_BAND, twoKeys } from '../support/sessions';
import { differenceDb, noise, peakDb, readWav, rmsDb, tone, wav } from '../support/sound';
import { withWebKit } from './launch';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  webKit: ({}, use) => withWebKit(use),
});

const everyType = BAND_TYPES.map((type, i) => ({
  type,
  freqHz: { lowCut: 40, highCut: 15_000, bandPass: 1000 }[type] ?? 100 * 1.4 ** i,
  q: type === 'bandPass' ? 0.1 : 1,
  gainDb: 3,
  inKeyGainDb: 4,
  outKeyGainDb: -2,
}));

async function loadSession(host, rate) {
  await host.open(wav(rate, noise(2, rate, 1), noise(2, rate, 2)));
  await host.open(wav(32_000, tone(1000, -12, 1, 32_000)), 'sidechain');
  host.setState(twoKeys(DUCKING_BAND, ...everyType));
  host.send({ type: 'harmony', harmony: { timeline: [{ atSec: 0.9, slot: 1 }], chords: [] } });
}

test("WebKit plays, processes and exports within −100 dBFS of Chromium's export", async ({
  webKit,
  host,
}) => {
  const rate = webKit.sampleRate;
  await loadSession(host, rate);
  await loadSession(webKit, rate);
  const reference = readWav(await host.export()).channels.map((side) => side.slice(0, 2.2 * rate));
  const exported = readWav(await webKit.export()).channels;
  const heard = await webKit.playThrough();

  expect(rmsDb(reference[0])).toBeGreaterThan(-40);
  expect(differenceDb(noise(2, rate, 1), reference[0])).toBeGreaterThan(-30);
  for (const side of [0, 1]) {
    expect(differenceDb(reference[side], exported[side])).toBeLessThan(-100);
    expect(differenceDb(reference[side], heard[side])).toBeLessThan(-100);
  }
  await webKit.until(() => webKit.all('spectrum').length >= 2 * 30);
});

test('WebKit reopens a kept file without asking for it, and exports it in segments', async ({
  webKit,
}) => {
  const sound = noise(45, 8000);
  const song = wav(8000, sound);
  const source = { kind: 'chunks', sizeBytes: song.length, keepAs: 'song' };
  for (let i = 0; i < 2; i++) await webKit.job({ type: 'open', role: 'main', source }, song);
  expect(webKit.bytesRead).toBe(song.length);
  expect(differenceDb(sound, readWav(await webKit.export()).channels[0])).toBeLessThan(-143);
});

test('WebKit seeks in the demo loop while paused, and detects its key', async ({ webKit }) => {
  await webKit.openDemo();
  webKit.send({ type: 'seek', positionSec: 5 });
  await webKit.until(() => webKit.last('frame')?.positionSec === 5);
  expect((await webKit.job({ type: 'detect' })).detection).toMatchObject({
    root: 9,
    mode: 'minor',
  });
});

test('WebKit opens AIFF and compressed files', async ({ webKit }) => {
  test.skip(!hasTestData);
  const lengthsSec = {
    'aiff_stereo_16bit_44100.aif': 8,
    'music.mp3': 10.15,
    'music.m4a': 10.19,
    'music.flac': 10.15,
  };
  for (const [name, seconds] of Object.entries(lengthsSec)) {
    const end = await webKit.open(readFileSync(testData('audio-files', name)));
    expect
      .soft(Math.abs(end.track?.durationSec - seconds), `${name}: ${end.code}`)
      .toBeLessThan(0.1);
  }
});

test('WebKit takes live input, muted until it is monitored', async ({ webKit }) => {
  webKit.send({ type: 'live', enabled: true });
  await webKit.until(() => webKit.last('frame')?.meters.input.peakDb[0] > -60);
  expect(peakDb(webKit.output[0])).toBe(-Infinity);
  webKit.send({ type: 'monitor', enabled: true });
  await webKit.until(() => peakDb(webKit.output[0]) > -60);
});

test('WebKit opens an AAC file that other engines decode as a stream', async ({ webKit }) => {
  const silentFrame = Buffer.from('fff14c8001bffc211004608c1c', 'hex');
  const end = await webKit.open(Buffer.alloc(16_500 * silentFrame.length, silentFrame));
  expect(end.track?.durationSec).toBeCloseTo(352, 0);
});

test('WebKit opens files as FFmpeg decodes them, and mixes surround by its layout', async ({
  webKit,
}) => {
  for (const kind of ['mp3 libmp3lame', 'flac flac', 'ogg libvorbis', 'm4a alac']) {
    await expectAsFfmpeg(webKit, kind, makeFile(kind));
  }
  for (const kind of ['ogg libopus', 'm4a aac']) {
    const file = makeFile(kind, { layout: '5.1', content: 'fading' });
    await expectAsFfmpeg(webKit, kind, file, { errorDb: -60, slackFrames: 1024 });
  }
});

test('WebKit decodes a long MP3 piece by piece', async ({ webKit }) => {
  const piece = convert(
    wav(48_000, noise(6, 48_000, 1), noise(6, 48_000, 2)),
    'mp3',
    '-write_xing',
    '0',
    '-id3v2_version',
    '0',
  );
  await webKit.open(wav(8000, tone(100, -6, 1, 8000)));
  const before = webKit.peakMemoryMb();
  const end = await webKit.open(Buffer.concat(Array(198).fill(piece)), 'sidechain');
  expect(end.track.durationSec).toBeGreaterThan(1180);
  // An export waits for all of a sidechain that a band listens to.
  webKit.setState(twoKeys(DUCKING_BAND));
  await webKit.export();
  expect(before).toBeGreaterThan(0);
  // Its samples are 435 MB.
  expect(webKit.peakMemoryMb() - before).toBeLessThan(400);
});
