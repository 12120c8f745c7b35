import { readFileSync } from 'node:fs';
import { MAX_RING_SEC } from '../../packages/audio/src/messages';
import {
  add,
  atLevel,
  drums,
  piece,
  RATE,
} from '../../packages/core/src/analysis/key/testing/sounds';
import { hasTestData, testData } from '../support/test-data';
import { convert, decode, loudnessOf } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { makeFile } from './support/formats';
import { DUCKING_BAND, twoKeys } from './support/sessions';
import { differenceDb, noise, peakDb, readWav, rmsDb, tone, wav, withBands } from './support/sound';

test("a flat export is the same sound, as 24-bit WAV at the file's own rate", async ({ host }) => {
  const sides = [noise(3, 96_000, 1), noise(3, 96_000, 2)];
  await host.open(wav(96_000, ...sides));
  const { sampleRate, bitDepth, channels } = readWav(await host.export());
  expect({ sampleRate, bitDepth }).toEqual({ sampleRate: 96_000, bitDepth: '24' });
  expect(channels.map((side) => side.length)).toEqual([288_000, 288_000]);
  sides.forEach((side, i) => expect(differenceDb(side, channels[i])).toBeLessThan(-143));
});

test('export matches playback, with the timeline and the sidechain', async ({ host }) => {
  const rate = host.sampleRate;
  const sound = noise(2, rate, 1);
  await host.open(wav(rate, sound, noise(2, rate, 2)));
  await host.open(wav(32_000, tone(1000, -12, 1.5, 32_000).fill(0, 0, 16_000)), 'sidechain');
  host.setState({ ...twoKeys(DUCKING_BAND), activeSlot: 3 });
  host.send({ type: 'harmony', harmony: { timeline: [{ atSec: 0.9, slot: 1 }], chords: [] } });

  const exported = readWav(await host.export()).channels;
  const heard = await host.playThrough();
  expect(differenceDb(sound, exported[0])).toBeGreaterThan(-40);
  for (const side of [0, 1]) {
    expect(differenceDb(exported[side].slice(0, 2.1 * rate), heard[side])).toBeLessThan(-130);
  }
});

const RESONATOR = { type: 'harmonicResonator', freqHz: 440, inKeyGainDb: 6, outKeyGainDb: -24 };

const withMaster = (state, master) => ({ ...state, master: { ...state.master, ...master } });

test("an export keeps the source's length to the sample, unless it is let ring", async ({
  host,
}) => {
  await host.open(wav(48_000, tone(440, -12, 0.5, 48_000)));
  host.setState(withBands({ ...RESONATOR, harmonicWidthCents: 5 }));
  const [cut] = readWav(await host.export()).channels;
  expect(cut).toHaveLength(24_000);

  const [sound] = readWav(await host.export({ letRing: true })).channels;
  expect(differenceDb(cut, sound)).toBe(-Infinity);
  expect(peakDb(sound.slice(24_000, 28_800))).toBeGreaterThan(-36);
  expect(peakDb(sound.slice(-2400))).toBeLessThan(-100);
  expect(sound.length / 48_000).toBeLessThan(30);
});

test('a tail that would ring for minutes fades out at the limit', async ({ host }) => {
  await host.open(wav(8000, tone(27.5, -30, 4, 8000)));
  host.setState(withBands({ ...RESONATOR, freqHz: 27.5, inKeyGainDb: 24, harmonicWidthCents: 5 }));
  const [sound] = readWav(await host.export({ letRing: true })).channels;
  expect(sound).toHaveLength((4 + MAX_RING_SEC) * 8000);
  expect(peakDb(sound.slice(-80))).toBeLessThan(peakDb(sound.slice(-24_000, -16_000)) - 40);
});

test('once the limiter has acted, the true peak keeps to the ceiling, as reported', async ({
  host,
}) => {
  for (const rate of [44_100, 48_000, 96_000]) {
    // Its samples are 3 dB under its crests, and so under the ceiling.
    const between = tone(rate / 4, 0, 1, rate).map(
      (_, i) => 0.3 * Math.sin((Math.PI * (i + 0.5)) / 2),
    );
    const sounds = {
      noise: noise(1, rate).map((x) => 8 * x),
      late: [...between, ...tone(50, 0, 0.2, rate)],
    };
    for (const [name, sound] of Object.entries(sounds)) {
      await host.open(wav(rate, sound, sound.toReversed()));
      const outLimiter = { enabled: true, ceilingDb: -1 };
      host.setState(withMaster(withBands(), { outputGainDb: 11, outLimiter }));
      const file = await host.export();
      const [theirs, { report }] = [loudnessOf(file), host.last('exported')];
      expect(readWav(file).channels[0]).toHaveLength(sound.length);
      expect.soft(Math.abs(theirs.truePeakDb + 1), `${name} ${rate}`).toBeLessThan(0.2);
      expect.soft(Math.abs(report.truePeakDb - theirs.truePeakDb)).toBeLessThan(0.2);
      expect.soft(Math.abs(report.integratedLufs - theirs.integratedLufs)).toBeLessThan(0.2);
    }
  }
});

test('the true peak keeps to the ceiling when no sample reaches it', async ({ host }) => {
  // Its samples are at −1.4 dB, and its crests at +1.6.
  const between = Float32Array.from(
    { length: 22_050 },
    (_, i) => 1.2 * Math.sin((Math.PI * (i + 0.5)) / 2),
  );
  // The silence is the same through any EQ, and longer than a block.
  await host.open(wav(44_100, [...new Float32Array(2 ** 18), ...between]));
  for (const [ceilingDb, bands] of [
    [-1, []],
    [0, [{ freqHz: 100, gainDb: -1 }]],
  ]) {
    host.setState(withMaster(withBands(...bands), { outLimiter: { enabled: true, ceilingDb } }));
    expect(Math.abs(loudnessOf(await host.export()).truePeakDb - ceilingDb)).toBeLessThan(0.2);
  }
  host.setState(withMaster(withBands({ gainDb: 0 }), { autoGain: true }));
  expect(differenceDb(between, decode(await host.export()).slice(2 ** 18))).toBeLessThan(-143);
});

test('a flat export at full scale is bit-exact in 16 and 24 bits, whatever its true peak', async ({
  host,
}) => {
  const sources = {
    'wav pcm_s16le': 24,
    'aiff pcm_s16be': 16,
    'flac flac -sample_fmt s16': 16,
    'flac flac -sample_fmt s32': 24,
  };
  for (const [kind, bits] of Object.entries(sources)) {
    const source = makeFile(`${kind} -af volume=2`);
    await host.open(source);
    const file = await host.export({ bits });
    expect(readWav(file).bitDepth).toBe(String(bits));
    expect(differenceDb(decode(source), decode(file)), kind).toBe(-Infinity);
  }
  expect(host.last('exported').report.truePeakDb).toBeGreaterThan(0.1);
});

test('with the limiter off or bypassed, sound past full scale is written as float', async ({
  host,
}) => {
  // The overload comes after several blocks have been written as integers.
  const sound = Float32Array.from([...noise(12, 48_000), ...tone(1000, 6, 0.1, 48_000)]);
  await host.open(wav(48_000, sound));
  const limiterOff = withMaster(withBands(), { outLimiter: { enabled: false, ceilingDb: 0 } });
  for (const state of [limiterOff, { ...withBands({ gainDb: 6 }), bypass: true }]) {
    host.setState(state);
    expect(differenceDb(sound, decode(await host.export({ bits: 16 })))).toBe(-Infinity);
    expect(host.last('exported').report.bits).toBe(32);
  }
});

test('16 bits are dithered, so a tone under the last bit lives on in even noise', async ({
  host,
}) => {
  const sound = tone(1000, -102, 2, 48_000);
  await host.open(wav(48_000, sound));
  const [written] = readWav(await host.export({ bits: 16 })).channels;
  const dot = (a, b) => a.reduce((sum, x, i) => sum + x * b[i], 0);
  expect(dot(written, sound) / dot(sound, sound)).toBeCloseTo(1, 1);
  expect(rmsDb(written.map((x, i) => x - sound[i]))).toBeCloseTo(-96.3, 0);
});

test('delta is for listening, and is not exported', async ({ host }) => {
  await host.open(wav(48_000, noise(0.5, 48_000)));
  host.setState(withBands({ gainDb: 3 }));
  const plain = await host.export();
  host.send({ type: 'listening', listening: { delta: true } });
  expect((await host.export()).equals(plain)).toBe(true);
});

test('export reports progress, can be cancelled, and needs a track', async ({ host }) => {
  const start = () => host.job({ type: 'export', delivery: 'chunks' }, []);
  expect((await start()).code).toBe('noTrack');

  await host.openDemo();
  const job = start();
  host.send({ type: 'cancel', id: job.id });
  expect((await job).code).toBe('cancelled');

  await host.export();
  const fractions = host.all('progress').map(({ fraction }) => fraction);
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

test('a loud song through a harmonic bell keeps to the ceiling', async ({ host }) => {
  test.skip(!hasTestData);
  const song = readFileSync(testData('songs', 'on-the-run.opus'));
  await host.open(
    convert(song, 'mp3', '-ss', '60', '-t', '15', '-ar', '44100', '-af', 'volume=9dB,alimiter'),
  );
  const state = withBands(
    { type: 'harmonicBell', inKeyGainDb: 6 },
    { type: 'highShelf', freqHz: 8000, gainDb: 6 },
  );
  host.setState(withMaster(state, { outLimiter: { enabled: true, ceilingDb: -1 } }));
  for (const bits of [16, 24]) {
    const { truePeakDb } = loudnessOf(await host.export({ bits }));
    expect(Math.abs(truePeakDb + 1)).toBeLessThan(0.2);
  }
});

test('with auto gain, a loud song is exported at its own loudness, within the ceiling', async ({
  host,
}) => {
  const mix = add(atLevel(piece(0, 'major', 2), -20), atLevel(drums(16), -24));
  const song = wav(RATE, atLevel(mix, -11).map(Math.tanh));
  await host.open(song);
  const state = withBands({ type: 'lowCut', freqHz: 400, slopeDbOct: 48 });
  const outLimiter = { enabled: true, ceilingDb: -2 };
  host.setState(withMaster(state, { autoGain: true, outLimiter }));
  const { integratedLufs, truePeakDb } = loudnessOf(await host.export());
  expect(Math.abs(integratedLufs - loudnessOf(song).integratedLufs)).toBeLessThan(0.15);
  expect(Math.abs(truePeakDb + 2)).toBeLessThan(0.2);
});
