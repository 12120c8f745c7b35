import { loudnessOf } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { differenceDb, noise, readWav, sineDb, tone, wav, withBands } from './support/sound';

for (const channelCount of [1, 2]) {
  test(`a ${channelCount}-channel track, played through, reads as FFmpeg reads it`, async ({
    host,
  }) => {
    const rate = host.sampleRate;
    // Noise that swells, and then a second of silence for the gate. Like music, it has little at
    // Nyquist, where FFmpeg's own oversampling can miss a peak by 0.2 dB.
    const side = (seed) =>
      noise(4, rate, seed).map((x, i, all) => (i < 3 * rate ? ((x + all[i + 1]) * i) / rate : 0));
    const file = wav(rate, ...[1, 2].slice(0, channelCount).map(side));
    const expected = loudnessOf(file);

    await host.open(wav(rate, tone(1000, -1, 1, rate)));
    await host.playThrough();
    await host.open(file);
    await host.playThrough();
    for (const [name, value] of Object.entries(expected)) {
      expect(Math.abs(host.last('frame').loudness[name] - value), name).toBeLessThan(0.2);
    }
  });
}

test('delta is heard, and is not exported', async ({ host }) => {
  const rate = host.sampleRate;
  await host.open(wav(rate, tone(1000, -20, 1, rate)));
  host.setState(withBands({ freqHz: 1000, gainDb: -1 }));
  const plain = readWav(await host.export()).channels[0];

  host.send({ type: 'listening', listening: { delta: true } });
  const [heard] = await host.playThrough();
  expect(sineDb(heard.slice(rate / 4, rate / 2))).toBeCloseTo(-39.27, 1);
  expect(differenceDb(plain, readWav(await host.export()).channels[0])).toBe(-Infinity);
});
