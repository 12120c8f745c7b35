import { measureLoudness } from '../../packages/core/src';
import { hasTestData, testData } from '../support/test-data';
import { make } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { clickDb, peakDb, sineDb, tone, wav, withBands } from './support/sound';

const mix = (name) => ({ type: 'mix', mix: name });

async function openBoth(host, song, second) {
  await host.open(song);
  await host.open(second, 'sidechain');
  await host.until(() => host.last('secondAnalysed') && host.last('effect')?.effect);
}

test('Second skips the EQ, Both is in time, nothing clicks, and no export hears it', async ({
  host,
}) => {
  const expectLevel = (db) =>
    expect.poll(async () => Math.abs(sineDb((await host.listen(0.2))[0]) - db)).toBeLessThan(0.15);
  const opposite = tone(200, -26.02, 30, 11_025).map((sample) => -sample);
  host.setState(withBands({ freqHz: 200, gainDb: 6 }));
  await openBoth(host, wav(8000, tone(200, -26, 30, 8000)), wav(11_025, opposite, opposite));
  const exported = await host.export();
  host.send({ type: 'loop', enabled: true, region: { startSec: 1, endSec: 29 } });
  host.send({ type: 'seek', positionSec: 1 }, { type: 'play' });
  await expectLevel(-20);

  // The second track cancels half of the song.
  host.send(mix('both'));
  await expectLevel(-26.02);
  expect((await host.export()).equals(exported)).toBe(true);
  host.send(mix('second'));
  await expectLevel(-20);
  host.setState(withBands({ freqHz: 200, gainDb: -4 }));
  await expectLevel(-30);
  host.send({ type: 'seek', positionSec: 5.0013 });
  await host.listen(0.2);
  host.send({ type: 'closeSidechain' });
  await host.listen(0.3);
  await expectLevel(-30);
  expect(clickDb(host.output[0])).toBeLessThan(-90);
});

for (const [kind, songFilter, secondFilter] of [
  [
    'a quiet mono reference at another rate',
    'volume=-6dB',
    'volume=-20dB,pan=mono|c0=c0,aresample=32000',
  ],
  ['a reference that must be limited to be as loud', 'volume=6dB,alimiter', 'anull'],
]) {
  test(`${kind} plays within 0.3 LU of the song`, async ({ host }) => {
    test.skip(!hasTestData);
    const excerpt = (name, filter) =>
      make('wav', '-ss', '50', '-t', '3', '-i', testData('songs', `${name}.opus`), '-af', filter);
    const play = async (name) => {
      host.send(mix(name));
      const output = (await host.playThrough()).map((samples) => Float32Array.from(samples));
      expect(Math.max(...output.map(peakDb))).toBeLessThanOrEqual(0);
      return measureLoudness(output, host.sampleRate).integratedLufs;
    };
    host.setState(withBands({ freqHz: 2000, gainDb: 5, q: 0.5 }));
    await openBoth(
      host,
      excerpt('on-the-run', songFilter),
      excerpt('furry-old-lobster', secondFilter),
    );
    const songLufs = await play('song');
    const secondLufs = await play('second');
    expect(Math.abs(secondLufs - songLufs)).toBeLessThan(0.3);
  });
}
