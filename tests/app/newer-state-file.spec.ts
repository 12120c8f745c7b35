import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { drivePresets } from '../support/library';

test.use({ withAudio: false });

test('a newer file with bands alone loads them, and leaves the song’s key', async ({
  app,
  page,
}) => {
  const presets = drivePresets(page);
  const scale = buildScale(3, 'dorian');
  const { bands } = stateWith([{ gainDb: 5 }]);
  await app.open({ state: stateWith([], scale) });
  await presets.open();
  await presets.importFile(JSON.stringify({ version: 4, bands }));
  await expect(page.getByText('The list of scale slots is not in the file')).toBeVisible();
  await expect.poll(app.saved).toEqual(stateWith(bands, scale));
});
