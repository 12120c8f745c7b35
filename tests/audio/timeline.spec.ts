import { expect, test } from './support/fixtures';
import { IN_KEY_DB, NOTE_HZ, OUT_OF_KEY_DB, twoKeys } from './support/sessions';
import { sineDb, tone, wav } from './support/sound';

const timeline = (...changes) => ({
  type: 'harmony',
  harmony: { timeline: changes.map(([atSec, slot]) => ({ atSec, slot })), chords: [] },
});
const seek = (positionSec) => ({ type: 'seek', positionSec });
const PLAY = { type: 'play' };

const expectGain = (host, gainDb) =>
  expect.poll(async () => sineDb((await host.listen(0.3))[0]) + 30).toBeCloseTo(gainDb, 0);

async function load(host, seconds) {
  await host.open(wav(host.sampleRate, tone(NOTE_HZ, -30, seconds, host.sampleRate)));
  host.setState(twoKeys());
}

test('a change starts its glide within one block of its time', async ({ host, page }) => {
  await load(host, 1.5);
  const [steady] = await host.playThrough();
  await expect.poll(() => page.evaluate('hostContext.state')).toBe('suspended');

  host.send(timeline([1.0001, 1]));
  const [changed] = await host.playThrough();
  const lateFrames =
    changed.findIndex((sample, i) => sample !== steady[i]) - 1.0001 * host.sampleRate;
  expect(lateFrames).toBeGreaterThanOrEqual(0);
  expect(lateFrames).toBeLessThanOrEqual(128);
});

test('a seek and a loop’s turn play the key of where they land, whatever slot the state names', async ({
  host,
}) => {
  await load(host, 60);
  host.send(timeline([30, 1]), { type: 'loop', enabled: true }, seek(31), PLAY);
  await expectGain(host, OUT_OF_KEY_DB);
  host.setState(twoKeys());
  await host.listen(0.5);
  await expectGain(host, OUT_OF_KEY_DB);

  host.send(seek(59.8));
  await expectGain(host, IN_KEY_DB);
});
