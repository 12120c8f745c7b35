import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test, UNTOUCHED } from '../support/fixtures';
import {
  drivePresets,
  expectAccessible,
  expectPresetNames,
  THEMES_AND_SIZES,
} from '../support/library';
import { userPreset } from '../support/user-preset';
import { tapInToolbar } from '../support/tools';

test.use({ withAudio: false });

const AIRY = stateWith(
  [
    { type: 'lowCut', freqHz: 85.5, slopeDbOct: 24 },
    { type: 'harmonicShelfHigh', freqHz: 6123.4, inKeyGainDb: 4.5, outKeyGainDb: -2 },
  ],
  buildScale(6, 'dorian', 432),
);

test('a saved preset survives a restart, loads the same, and can be deleted', async ({
  app,
  page,
}) => {
  const presets = drivePresets(page);
  await app.open({ state: AIRY });
  await presets.open();
  await presets.saveAs('Vocal Air');
  await expect(page.getByText('Saved “Vocal Air”')).toBeVisible();
  await page.reload();
  await expect(presets.title).toContainText('Vocal Air');

  await presets.open();
  await presets.row('Key Lift').tap();
  await expect.poll(async () => (await app.saved()).bands).toHaveLength(1);
  await presets.row('Vocal Air').tap();
  await expect.poll(app.saved).toEqual(AIRY);

  await presets.choose('Vocal Air', 'Delete');
  await app.button('Cancel').tap();
  await expectPresetNames(app, ['Vocal Air']);
  await presets.choose('Vocal Air', 'Delete');
  await app.button('Delete').tap();
  await expect(presets.row('Vocal Air')).toHaveCount(0);
  await expectPresetNames(app, []);
  expect(await app.saved()).toEqual(AIRY);
});

test('a factory preset keeps the key, is read-only, and is one undo step', async ({
  app,
  page,
}) => {
  const presets = drivePresets(page);
  await app.open({ state: AIRY });
  await presets.open();
  await app.button('Sound Design').tap();
  await expect(presets.row('Key Lift')).toHaveCount(0);
  await presets.row('Chord Resonator').tap();
  await expect.poll(app.saved).toMatchObject({
    bands: [{ type: 'harmonicResonator' }],
    scaleSlots: AIRY.scaleSlots,
  });

  await app.button('More for Chord Resonator').tap();
  await expect(presets.dialog.getByRole('button', { name: /Rename|Delete/ })).toHaveCount(0);
  await app.button('Duplicate').tap();
  await expect
    .poll(() => app.saved('presets'))
    .toMatchObject([{ name: 'Chord Resonator', state: await app.saved() }]);

  await app.button('Back').tap();
  await expect(presets.title).toContainText('Chord Resonator');
  await app.button('Undo').tap();
  await expect.poll(app.saved).toEqual(AIRY);
});

test('an own preset can be updated in place', async ({ app, page }) => {
  const presets = drivePresets(page);
  await app.open({ state: { ...AIRY, bypass: true }, presets: [userPreset('Mine')] });
  await presets.open();
  await presets.choose('Mine', 'Update');
  await app.button('Update').tap();
  await expect.poll(() => app.saved('presets')).toMatchObject([{ id: 'user-Mine', state: AIRY }]);
  await app.button('Back').tap();
  await expect(app.button('Presets: Mine')).toBeVisible();
});

test('names are checked beside the field, and stay text', async ({ app, page }) => {
  const presets = drivePresets(page);
  await app.open({ presets: [userPreset('Straße')] });
  await presets.open();
  await app.button('Save as').tap();
  for (const [name, message] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [' STRASSE ', 'You already have a preset with this name.'],
  ]) {
    await presets.submitName(name, 'Save');
    await expect(presets.dialog.getByRole('alert')).toHaveText(message);
  }
  const odd = '<b>声</b> $t(library:file.import) {{max}}';
  await presets.submitName(odd, 'Save');
  await expect(presets.row(odd)).toBeVisible();
  await expect(page.getByText(`Saved “${odd}”`)).toBeVisible();

  await presets.choose('Straße', 'Rename');
  await presets.submitName('STRASSE', 'Rename');
  await presets.choose('STRASSE', 'Duplicate');
  await expectPresetNames(app, ['STRASSE', odd, 'STRASSE 2']);
});

test('500 presets are listed a screenful at a time, and search finds any', async ({
  app,
  page,
}) => {
  const presets = drivePresets(page);
  const many = Array.from({ length: 500 }, (_, i) => userPreset(`Café take ${i + 1}`, AIRY));
  await app.open({ presets: many });
  await presets.open();
  await expect(presets.row('Café take 2')).toBeVisible();
  expect(await page.getByRole('button', { name: /^More for/ }).count()).toBeLessThan(100);
  await presets.search.pressSequentially('499 CAFE');
  await presets.row('Café take 499').tap();
  await expect.poll(app.saved).toMatchObject({ bands: AIRY.bands });
  await presets.search.fill('no such thing');
  await expect(page.getByText('No preset matches')).toBeVisible();
});

test('the Tab key goes through a long list in order @tablet', async ({ app, page }) => {
  const names = Array.from({ length: 60 }, (_, i) => `Take ${i + 1}`);
  await app.open({ presets: names.map((name) => userPreset(name)) });
  await drivePresets(page).open();
  await app.button('Sound Design').focus();
  for (const name of names) {
    const more = page.locator(`[aria-label="More for ${name}"]`);
    await more.waitFor();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(more).toBeFocused();
  }
});

test('a full library refuses one more, and keeps the rest', async ({ app, page }) => {
  const presets = drivePresets(page);
  const big = stateWith(Array(16).fill({}));
  const count = Math.floor(1_900_000 / (JSON.stringify(userPreset('1000', big)).length + 1));
  const full = Array.from({ length: count }, (_, i) => userPreset(`${1000 + i}`, big));
  await app.open({ state: big, presets: full });
  await presets.open();
  await presets.saveAs('One too many');
  await expect(presets.dialog.getByRole('alert')).toContainText('no room for more presets');
  expect(await app.saved('presets')).toBe(UNTOUCHED);
});

test('two tabs keep each other’s presets @tablet', async ({ app, page, context, appUrl }) => {
  await app.open({ presets: [userPreset('Old')] });
  const otherPage = await context.newPage();
  await otherPage.goto(appUrl);
  const [first, second] = [page, otherPage].map(drivePresets);
  await first.open();
  await second.open();
  await first.saveAs('From the first');
  await expect(second.row('From the first')).toBeVisible();
  await second.saveAs('From the second');
  await first.choose('Old', 'Delete');
  await app.button('Delete').tap();
  await expectPresetNames(app, ['From the first', 'From the second']);
  await expect(second.row('Old')).toHaveCount(0);
});

for (const [theme, size] of THEMES_AND_SIZES) {
  test(`axe finds nothing on Presets and Settings in the ${theme} theme ${size}`, async ({
    app,
    page,
  }) => {
    const presets = drivePresets(page);
    await app.open({ settings: { theme }, presets: [userPreset('Mine')] });
    await presets.open();
    await presets.row('Mine').tap();
    await expectAccessible(page);
    await presets.choose('Mine', 'Rename');
    await presets.submitName('', 'Rename');
    await expectAccessible(page);
    await app.button('Cancel').tap();
    await app.button('Back').tap();
    await tapInToolbar(app, 'Settings');
    await expect(app.button('Reset')).toBeVisible();
    await expectAccessible(page);
  });
}
