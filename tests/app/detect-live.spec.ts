import { launchOptions } from '../support/browser.mjs';
import { expect, test } from '../support/fixtures';
import { openPanel } from '../support/panels';

test.use({
  launchOptions: launchOptions('--use-fake-device-for-media-stream'),
  permissions: ['microphone'],
});

test('shows progress while it listens to live input, and can be cancelled @tablet', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await page.getByLabel('Live input', { exact: true }).tap();
  const key = await openPanel(app, 'Key');
  await expect(key.button('Add at playhead')).toBeDisabled();
  await key.button('Detect').tap();
  await expect(key.root.getByText('Listening to the live input')).toBeVisible();
  await expect(key.root.getByRole('progressbar')).toBeVisible();
  await key.button('Cancel').tap();
  await expect(key.root.getByTestId('detection')).toBeEmpty();
  await expect(app.button('Undo')).toBeDisabled();
});
