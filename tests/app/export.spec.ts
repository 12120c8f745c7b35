import { sineDb } from '../audio/support/sound';
import { expect, stateWith, test } from '../support/fixtures';
import { toneFile } from '../support/listen';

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

  const { channels, ...facts } = await player.exportWav();
  expect(facts).toEqual({ name: 'Take 1.2 (EQ).wav', sampleRate: 32_000, bitDepth: '24' });
  expect(channels[0]).toHaveLength(4 * 32_000);
  expect(sineDb(channels[0].slice(32_000, 96_000))).toBeCloseTo(-15, 1);
  await expect(app.button('Pause')).toBeVisible();
  await expect(page.getByTestId('export-report')).toContainText(
    /24-bit · −1\d\.\d LUFS · −1\d\.\d dBTP/,
  );
});

test('a resonator rings on by default, and a choice by hand lasts for the track', async ({
  app,
  page,
  player,
}) => {
  const ring = player.toggle('Let it ring');
  await player.start({
    state: stateWith([{ type: 'harmonicResonator', freqHz: 880, inKeyGainDb: 12 }]),
  });
  await player.open(toneFile('loop.wav', { rate: 32_000 }));
  await player.showScreen();
  await expect(ring).toBeChecked();
  expect((await player.exportWav()).channels[0].length).toBeGreaterThan(4 * 32_000);

  await ring.tap();
  await app.button('16-bit, dithered').tap();
  const { bitDepth, channels } = await player.exportWav();
  expect([bitDepth, channels[0].length]).toEqual(['16', 4 * 32_000]);

  await player.open(toneFile('next.wav'));
  await expect(ring).toBeChecked();
  await expect(page.getByTestId('export-report')).toBeHidden();
});

test('says when it wrote floats so as not to clip', async ({ page, player }) => {
  const state = stateWith([{ freqHz: 1000, gainDb: 24 }]);
  Object.assign(state.master, { outputGainDb: 6, outLimiter: { enabled: false, ceilingDb: 0 } });
  await player.start({ state });
  await player.open(toneFile('hot.wav'));
  await player.showScreen();
  await expect(player.toggle('Let it ring')).not.toBeChecked();
  const { bitDepth, channels } = await player.exportWav();
  expect(bitDepth).toBe('32f');
  expect(sineDb(channels[0].slice(48_000))).toBeCloseTo(6, 1);
  await expect(player.toast(/saved as 32-bit float/)).toBeVisible();
  await expect(page.getByTestId('export-report')).toContainText('32-bit float · +3.0 LUFS');
});

test('shows progress, and a cancelled export saves nothing', async ({ app, page, player }) => {
  const slow = Array(16).fill({ type: 'harmonicBell', q: 0.1, inKeyGainDb: 1, outKeyGainDb: -1 });
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await player.start({ state: stateWith(slow) });
  await player.open(toneFile('long.wav', { seconds: 240, rate: 16_000 }));
  await player.showScreen();
  await app.button('Export WAV').tap();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/, {
    timeout: 120_000,
  });
  await app.button('Cancel export').tap();

  await player.open(toneFile('short.wav', { seconds: 1 }));
  await player.exportWav();
  expect(downloads).toEqual(['short (EQ).wav']);
});
