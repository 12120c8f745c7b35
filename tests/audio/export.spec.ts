import { expect, test } from './support/fixtures';
import { DUCKING_BAND, twoKeys } from './support/sessions';
import { differenceDb, noise, peakDb, readWav, tone, wav, withBands } from './support/sound';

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
  host.send({ type: 'timeline', timeline: [{ atSec: 0.9, slot: 1 }] });

  const exported = readWav(await host.export()).channels;
  const heard = await host.playThrough();
  expect(differenceDb(sound, exported[0])).toBeGreaterThan(-40);
  for (const side of [0, 1]) {
    expect(differenceDb(exported[side].slice(0, 2.1 * rate), heard[side])).toBeLessThan(-130);
  }
});

test('ringing is not cut off', async ({ host }) => {
  await host.open(wav(48_000, tone(440, -6, 0.5, 48_000)));
  const band = { type: 'harmonicResonator', freqHz: 440, inKeyGainDb: 6, outKeyGainDb: -24 };
  host.setState(withBands({ ...band, harmonicWidthCents: 5 }));
  const [sound] = readWav(await host.export()).channels;
  expect(peakDb(sound.slice(24_000, 28_800))).toBeGreaterThan(-30);
  expect(peakDb(sound.slice(-2400))).toBeLessThan(-100);
  expect(sound.length / 48_000).toBeLessThan(30);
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
