import { expect, test } from './support/fixtures';
import { IN_KEY_DB, NOTE_HZ, OUT_OF_KEY_DB, twoKeys } from './support/sessions';
import { sineDb, tone, wav } from './support/sound';

const timeline = (...changes) => ({
  type: 'timeline',
  timeline: changes.map(([atSec, slot]) => ({ atSec, slot })),
});
const seek = (positionSec) => ({ type: 'seek', positionSec });
const PLAY = { type: 'play' };

const expectGain = (host, gainDb) =>
  expect.poll(async () => sineDb((await host.listen(0.3))[0]) + 30).toBeCloseTo(gainDb, 0);

async function load(host, seconds) {
  await host.open(wav(host.sampleRate, tone(NOTE_HZ, -30, seconds, host.sampleRate)));
  host.setState(twoKeys());
}

test('a change starts its glide within one block of its time @realtime', async ({ host, page }) => {
  await load(host, 1.5);
  const [steady] = await host.playThrough();
  await expect.poll(() => page.evaluate('hostContext.state')).toBe('suspended');

  host.send(timeline([1.0001, 1]));
  const [changed] = await host.playThrough();
  const lateFrames =
    changed.findIndex((sample, i) => sample !== steady[i]) - 1.0001 * host.sampleRate;
  expect(lateFrames).toBeGreaterThanOrEqual(0);
  expect(lateFrames).toBeLessThanOrEqual(128);
  expect(host.all('slot')).toEqual([{ type: 'slot', slot: 1, serial: 1 }]);
});

test('seek and loop pick the slot of where they land', async ({ host }) => {
  await load(host, 30);
  host.send(timeline([10, 1], [29, 2]), { type: 'loop', enabled: true });
  expect((await host.next('slot', seek(15))).slot).toBe(1);
  expect((await host.next('slot', seek(5))).slot).toBe(0);
  host.send(seek(28.7), PLAY);
  await host.until(() => host.all('slot').length === 5);
  expect(host.all('slot').map(({ slot }) => slot)).toEqual([1, 0, 1, 2, 0]);
});

test('a stale state does not undo a switch, and a slot picked by hand holds until a seek @realtime', async ({
  host,
}) => {
  await load(host, 60);
  const { serial } = await host.next('slot', timeline([0.1, 1]), PLAY);
  host.setState(twoKeys(), serial - 1);
  await host.listen(1);
  await expectGain(host, OUT_OF_KEY_DB);

  host.setState(twoKeys(), serial);
  await expectGain(host, IN_KEY_DB);
  expect(host.all('slot')).toHaveLength(1);

  host.send(seek(1));
  await expectGain(host, OUT_OF_KEY_DB);
});

test("a new track does not get the last one's changes", async ({ host }) => {
  await load(host, 1);
  host.send(timeline([0.1, 1]));
  await load(host, 0.5);
  await host.playThrough();
  expect(host.all('slot')).toEqual([]);
});
