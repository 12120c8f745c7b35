import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { openPanel } from '../support/panels';
import { savedTimeline } from '../support/songs';

test('adds a change at the playhead, moves it, changes its slot and deletes it', async ({
  app,
  page,
  player,
}) => {
  const expectTimeline = (...list) => expect.poll(() => savedTimeline(app)).toEqual(list);
  await player.start();
  await player.open(toneFile('song.wav', { seconds: 20, rate: 8000 }));
  const key = await openPanel(app, 'Key');
  await key.button('Add a slot').tap();
  await key.button('Add at playhead').tap();
  await expectTimeline({ atSec: 0, slot: 1 });

  await key.value('Time of change').tap();
  await key.submit('0:25');
  await expect(key.dialog.getByRole('alert')).toContainText('Use 0:00.0 to 0:20.0');
  await key.submit('0:12,5');
  await key.pick('Slot from 0:12.5', '4 · C major');
  await key.button('Add a slot').tap();
  await key.button('Add at playhead').tap();
  await expectTimeline({ atSec: 0, slot: 2 }, { atSec: 12.5, slot: 3 });

  await key.button('Detect').tap();
  await key.root.getByText('Runner-up').waitFor();
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid=panel-stack]')
    .analyze();
  expect(violations).toEqual([]);

  await key.button('Delete the change at 0:00.0').tap();
  await key.button('Move the change at 0:12.5 to the playhead').tap();
  await expectTimeline({ atSec: 0, slot: 3 });
});
