import { readFileSync } from 'node:fs';
import { readWav, sineDb } from '../audio/support/sound';
import { expect, stateWith } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { test } from '../support/player';

async function exportWav(app, page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button('Export WAV').tap(),
  ]);
  return { name: download.suggestedFilename(), ...readWav(readFileSync(await download.path())) };
}

test('exports what is heard, as 24-bit WAV at the file’s rate under a new name', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start({ state: stateWith([{ freqHz: 1000, gainDb: 9 }]) });
  await player.open(toneFile('Take 1.2.wav', { rate: 32_000 }));
  await player.showScreen();
  await app.button('Play').tap();
  await ear.expectLevel(-15);

  const { channels, ...facts } = await exportWav(app, page);
  expect(facts).toEqual({ name: 'Take 1.2 (EQ).wav', sampleRate: 32_000, bitDepth: '24' });
  expect(channels[0].length).toBeGreaterThanOrEqual(4 * 32_000);
  expect(sineDb(channels[0].slice(32_000, 96_000))).toBeCloseTo(-15, 1);
  await expect(app.button('Pause')).toBeVisible();
});

test('shows progress, and a cancelled export saves nothing @phone', async ({
  app,
  page,
  player,
}) => {
  const slow = Array(16).fill({ type: 'harmonicBell', q: 0.1, inKeyGainDb: 1, outKeyGainDb: -1 });
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await player.start({ state: stateWith(slow) });
  await player.open(toneFile('long.wav', { seconds: 240, rate: 16_000 }));
  await player.showScreen();
  await app.button('Export WAV').tap();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await app.button('Cancel export').tap();

  await player.open(toneFile('short.wav', { seconds: 1 }));
  await exportWav(app, page);
  expect(downloads).toEqual(['short (EQ).wav']);
});
