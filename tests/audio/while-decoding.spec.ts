import { convert, decode } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { differenceDb, sineDb, tone, wav } from './support/sound';

/** A minute and a half at 32 kHz: many stored parts, and long enough to be exported in segments. */
const SECONDS = 90;
const risingTone = () =>
  tone(1000, -6, SECONDS, 32_000).map((x, i) => (i < 64 * 32_000 ? x / 10 : x));
const longFile = (...format) => convert(wav(32_000, risingTone()), ...format);

test('a file that is exported as soon as it opens is whole, also if another file replaces it', async ({
  host,
}) => {
  for (const format of [['mp3', '-compression_level', '9'], ['wav']]) {
    const file = longFile(...format);
    host.bytesRead = 0;
    expect((await host.open(file)).track.durationSec).toBe(SECONDS);
    expect(host.bytesRead).toBe(file.length);
    const exported = host.decoded();
    await host.open(wav(8000, tone(100, -6, 1, 8000)));
    const [ours, theirs] = [await exported, decode(file)];
    expect(ours).toHaveLength(theirs.length);
    expect(differenceDb(theirs, ours)).toBeLessThan(-100);
  }
  expect(host.all('trackLost')).toEqual([]);
});

test('a long file that is damaged near its end is refused before it plays', async ({ host }) => {
  const flac = longFile('flac');
  flac[flac.length - 50_000] ^= 1;
  expect((await host.open(flac)).code).toBe('cutShort');
  const m4a = longFile('m4a', '-c:a', 'alac', '-movflags', 'faststart');
  expect((await host.open(m4a.subarray(0, 0.9 * m4a.length))).code).toBe('cutShort');
});

test('a seek to a place that is not decoded yet plays from there', async ({ host }) => {
  await host.open(longFile('flac'));
  host.send({ type: 'seek', positionSec: 80 }, { type: 'play' });
  await host.until(() => host.last('frame')?.positionSec > 80.3);
  expect(Math.abs(sineDb((await host.listen(0.2))[0]) + 6)).toBeLessThan(0.6);
});
