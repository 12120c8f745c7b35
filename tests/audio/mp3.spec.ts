import { convert, decode } from './support/ffmpeg';
import { expect, test } from './support/fixtures';
import { decodedBy } from './support/formats';
import { differenceDb, sineDb, tone, wav } from './support/sound';

/** A minute and a half at 32 kHz: many stored parts, and long enough to be exported in segments. */
const SECONDS = 90;
const risingTone = () =>
  tone(1000, -6, SECONDS, 32_000).map((x, i) => (i < 64 * 32_000 ? x / 10 : x));
const longMp3 = () =>
  convert(wav(32_000, risingTone(), risingTone()), 'mp3', '-compression_level', '9');

test('an MP3 that is exported as soon as it opens is whole, also if another file replaces it', async ({
  host,
}) => {
  const file = longMp3();
  expect((await host.open(file)).track.durationSec).toBe(SECONDS);
  const exported = decodedBy(host);
  await host.open(wav(8000, tone(100, -6, 1, 8000)));
  const [ours, theirs] = [await exported, decode(file)];
  expect(ours).toHaveLength(theirs.length);
  expect(differenceDb(theirs, ours)).toBeLessThan(-100);
  expect(host.all('trackLost')).toEqual([]);
});

test('a seek to a place that is not decoded yet plays from there', async ({ host }) => {
  await host.open(longMp3());
  host.send({ type: 'seek', positionSec: 80 }, { type: 'play' });
  await host.until(() => host.last('frame')?.positionSec > 80.3);
  expect(Math.abs(sineDb((await host.listen(0.2))[0]) + 6)).toBeLessThan(0.6);
});
