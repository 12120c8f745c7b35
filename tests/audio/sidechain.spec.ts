import { expect, test } from './support/fixtures';
import { DUCKING_BAND } from './support/sessions';
import { sineDb, tone, wav, withBands } from './support/sound';

test('the sidechain follows the transport, at any rate, until it ends or is closed', async ({
  host,
}) => {
  const expectLevelAt = async (positionSec, db) => {
    await host.next('frame', { type: 'seek', positionSec });
    await expect.poll(async () => sineDb((await host.listen(0.3))[0])).toBeCloseTo(db, 0);
    expect(host.last('frame').positionSec).toBeLessThan(positionSec + 19);
  };
  await host.open(wav(8000, tone(1000, -40, 60, 8000)));
  host.setState(withBands(DUCKING_BAND));
  host.send({ type: 'play' });
  await host.open(wav(11_025, tone(1000, -12, 40, 11_025).fill(0, 0, 20 * 11_025)), 'sidechain');
  expect(host.last('status').status.playing).toBe(true);

  await expectLevelAt(20, -49);
  expect(host.last('frame').meters.gainChangeDb[0]).toBeCloseTo(-9, 0);
  await expectLevelAt(0, -40);
  await expectLevelAt(20, -49);
  await expectLevelAt(40, -40);
  host.send({ type: 'closeSidechain' });
  await host.listen(0.5);
  await expectLevelAt(20, -40);
});
