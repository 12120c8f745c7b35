import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchOptions } from '../support/browser.mjs';
import { expect, stateWith, test as base } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { openBandEditor, openPanel } from '../support/panels';

const BOOST = { state: stateWith([{ freqHz: 1000, gainDb: 6 }]) };

/** A browser whose microphone hears a sine at −24 dB. */
const test = base.extend({
  deniesMicrophone: [false, { scope: 'worker' }],
  launchOptions: [
    async ({ deniesMicrophone }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'microphone-'));
      const path = join(folder, 'sine.wav');
      writeFileSync(path, toneFile('').buffer);
      await use(
        launchOptions(
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${path}`,
          `--use-fake-ui-for-media-stream${deniesMicrophone ? '=deny' : ''}`,
        ),
      );
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const deniedTest = test.extend({ deniesMicrophone: [true, { scope: 'worker' }] });

deniedTest(
  'with the microphone denied, live input is disabled and a file still plays through the EQ',
  async ({ app, page, player, ear }) => {
    await player.start(BOOST);
    await player.showScreen();
    await player.toggle('Live input').tap();
    await expect(page.getByRole('alert')).toHaveText(/Live input is disabled: .* denied/);
    await expect(page.getByText('Allow the microphone in this site’s settings')).toBeVisible();
    await expect(player.toggle('Live input')).not.toBeChecked();

    await player.open(toneFile('tone.wav'));
    await app.button('Play').tap();
    await ear.expectLevel(-18);
  },
);

test('no microphone is a different message @tablet', async ({ app, page, player }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
  });
  await player.start();
  await app.button('Live input').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/No microphone was found/);
});

test('live input starts muted, and is heard through the EQ once monitored @tablet', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start(BOOST);
  await app.button('Live input').tap();
  await expect(player.toast('Put on headphones')).toBeVisible();
  await expect(player.name).toHaveText('Live input');
  await expect(player.seekBar).toHaveCount(0);
  await expect(page.getByText('Live input has no position')).toBeVisible();
  await expect(page.getByTestId('level-output-0').locator('div').last()).toBeInViewport({
    ratio: 0.5,
  });
  await ear.expectSilence();

  await app.button('Monitor').tap();
  await ear.expectLevel(-18);
  await app.button('Live input').tap();
  await ear.expectSilence();
  await expect(player.name).toHaveText('Demo loop');

  await app.button('Live input').tap();
  await expect(page.getByText('Monitoring muted')).toBeVisible();
});

test('a band that follows chords says that live input has no chords @tablet', async ({
  app,
  player,
}) => {
  await player.start({ state: stateWith([{ type: 'harmonicBell', follows: 'chords' }]) });
  await app.button('Live input').tap();
  await expect(player.name).toHaveText('Live input');
  const editor = await openBandEditor(app);
  const line = editor.root.getByText('Live input has no chords of its own');
  await expect(line).toBeVisible();
  await editor.button('Key').tap();
  await expect(line).toHaveCount(0);
});

test('export is off during live input, and says why', async ({ app, page, player }) => {
  await player.start();
  await player.showScreen();
  await player.toggle('Live input').tap();
  await expect(app.button('Export WAV')).toBeDisabled();
  await expect(page.getByText(/Export is off during live input/)).toBeVisible();
  await player.toggle('Live input').tap();
  await expect(app.button('Export WAV')).toBeEnabled();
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
