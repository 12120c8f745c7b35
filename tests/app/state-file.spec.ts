import { readFileSync } from 'node:fs';
import { defaultState, setKey } from '../../packages/core/src';
import { expect, test } from '../support/fixtures';
import { drivePresets } from '../support/library';
import { userPreset } from '../support/user-preset';

test.use({ withAudio: false });

const V1 = JSON.parse(readFileSync('tests/stored-samples/v1/state.json', 'utf8'));
const STATE = { ...V1, version: 3 };

test('an exported state comes back the same on a fresh install', async ({ app, page }) => {
  const presets = drivePresets(page);
  await app.open({ state: STATE, presets: [userPreset('../Åir: 声?', STATE)] });
  await presets.open();
  await presets.row('../Åir: 声?').tap();
  const { name, bytes } = await app.download('Export');
  expect(name).toBe('_Åir_ 声_.json');
  const text = bytes.toString();
  expect(JSON.parse(text)).toEqual(STATE);

  expect(await app.saved()).toEqual(STATE);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await presets.open();
  await presets.importFile(`\ufeff${text.replaceAll('\n', '\r\n')}`, 'NO EXTENSION');
  await expect.poll(app.saved).toEqual(STATE);
  await app.button('Back').tap();
  await app.button('Undo').tap();
  await expect.poll(app.saved).toEqual(setKey(defaultState(), 9, 'minor'));
});

test('a bad file names its fault and changes nothing', async ({ app, page }) => {
  const presets = drivePresets(page);
  await app.open({ state: STATE });
  await presets.open();
  for (const [content, reason] of [
    ['RIFF\0\0\0\0WAVE', 'this is some other kind of file'],
    [JSON.stringify(STATE).slice(0, 500), 'the file is damaged or cut short'],
    [
      JSON.stringify({ ...STATE, bypass: 'no' }),
      'the bypass switch can’t be read (bypass should be',
    ],
    [JSON.stringify(STATE).padEnd(1_000_001), 'the file is larger than 1 MB'],
  ]) {
    await presets.importFile(content);
    await expect(page.getByText(`Not a valid EQ state: ${reason}`)).toBeVisible();
  }
  await app.button('Back').tap();
  await expect(app.button('Undo')).toBeDisabled();
  expect(await app.saved()).toEqual(STATE);
});

test('a newer version’s file loads what is known, and warns @tablet', async ({ app, page }) => {
  const presets = drivePresets(page);
  const bands = [...STATE.bands, { id: 'new', index: 15, type: 'spectral' }];
  await app.open();
  await presets.open();
  await presets.importFile(JSON.stringify({ ...STATE, version: 4, bands, oversampling: 4 }));
  await expect(page.getByText('from a newer version')).toBeVisible();
  await expect.poll(app.saved).toEqual(STATE);
});
