import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, stateWith, test, UNTOUCHED } from '../support/fixtures';
import { drivePresets, expectPresetNames } from '../support/library';
import { savedTimeline } from '../support/songs';
import { userPreset } from '../support/user-preset';

const SAMPLES = 'tests/stored-samples';
// These tests are about when autosave writes, so they read without `app.saved`, which makes it write.
const storedText = (page, key) => page.evaluate((name) => localStorage.getItem(name), key);
const bandCount = async (page) => JSON.parse(await storedText(page, 'state'))?.bands.length;

test('an edit made just before the page closes is kept, with no undo step', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await page.clock.pauseAt(Date.now() + 600_000);
  await app.button('Add band').dispatchEvent('click');
  expect(await bandCount(page)).toBe(0);
  await page.reload();
  await page.clock.resume();
  await expect(app.node(0)).toBeVisible();
  await expect(app.button('Undo')).toBeDisabled();
});

test('unreadable data is copied aside, and the rest still loads', async ({ app, page }) => {
  const presets = drivePresets(page);
  const state = '{"version":1,"bands":[{"id';
  const list = JSON.stringify([userPreset('Good'), userPreset('Bad', { bands: 3 })]);
  await app.open({ state, presets: list });
  await expect(page.getByText('Your saved EQ could not be read')).toBeVisible();
  await expect(page.getByText('Part of your saved presets could not be read')).toBeVisible();
  await app.button('Add band').tap();
  await presets.open();
  await presets.saveAs('New');
  await expectPresetNames(app, ['Good', 'New']);
  await expect.poll(() => storedText(page, 'state.backup.1')).toBe(state);
  expect(await storedText(page, 'presets.backup.1')).toBe(list);
});

test('full storage is told, and the save follows when there is room @tablet', async ({
  app,
  page,
}) => {
  await app.open({ state: stateWith([{}]) });
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.button('Add band').tap();
  await expect(page.getByText('Could not save your EQ.')).toBeVisible();
  expect(await bandCount(page)).toBe(1);
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await expect(page.getByText('Not saved')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await expect.poll(() => bandCount(page)).toBe(2);
  await expect(page.getByText('Not saved')).toBeHidden();
});

for (const version of readdirSync(SAMPLES)) {
  test(`opens what ${version} stored @tablet`, async ({ app, page }) => {
    const presets = drivePresets(page);
    const samples = Object.fromEntries(
      readdirSync(join(SAMPLES, version)).map((file) => [
        decodeURIComponent(basename(file, '.json')),
        JSON.parse(readFileSync(join(SAMPLES, version, file), 'utf8')),
      ]),
    );
    await app.open(samples);
    await expect(presets.title).toContainText('Vocal Air');
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(244, 244, 243)');
    for (const { index } of samples.state.bands) await expect(app.node(index)).toBeAttached();
    await page.getByRole('button', { name: /^A\/B/ }).tap();
    await expect(presets.title).toContainText('Telephone');
    await expect.poll(app.saved).toMatchObject({ bands: [{ type: 'lowCut' }, {}, {}] });
    await presets.open();
    for (const { name } of samples.presets) await expect(presets.row(name)).toBeVisible();

    await page.reload();
    expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('backup');
    expect(await app.saved('settings')).toBe(UNTOUCHED);
    expect(await savedTimeline(app)).toEqual(samples.timeline);
    expect((await app.saved()).scaleSlots).toEqual(samples.state.scaleSlots);
  });
}
