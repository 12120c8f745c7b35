import { expect, stateWith, test } from '../support/fixtures';
import { drivePresets, expectPresetNames } from '../support/library';
import { controlsIn, expectSaved, openPanel, panelRegion } from '../support/panels';
import { tapInToolbar } from '../support/tools';
import { centre, whenClear } from '../support/touch';

test.use({ withAudio: false });

/** The second tap follows as soon as the page has drawn what the first asked for. */
async function doubleTap(app, button) {
  await button.tap({ trial: true });
  const point = await centre(button);
  await app.touch.tap(point);
  const page = button.page();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await app.touch.tap(point);
  await whenClear(page, point);
}

test('a double tap opens a dialog, and neither confirms nor closes it @both', async ({
  app,
  page,
}) => {
  await app.open({ state: stateWith([{}]) });
  await app.touch.tap(await centre(app.node(0)));
  const bar = controlsIn(app, page.getByRole('group', { name: 'Selected band' }));
  await doubleTap(app, bar.value('Q'));
  await expect(bar.dialog.getByRole('textbox')).toBeFocused();
  await doubleTap(app, bar.dialog.getByRole('button', { name: 'Cancel' }));

  await doubleTap(app, bar.value('Type'));
  await doubleTap(app, bar.dialog.getByRole('button', { name: 'Harmonic bell' }));
  await expect(bar.dialog).toBeHidden();
  await expect(page.getByTestId(/^band-node-/)).toHaveCount(1);
  await expectSaved(app, (state) => state, { bands: [{ type: 'harmonicBell' }] });
});

test('a double tap neither loads the preset under Save nor confirms Delete @both', async ({
  app,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 777 }]) });
  const presets = drivePresets(page);
  await doubleTap(app, presets.title);
  await app.button('Save as').tap();
  await presets.dialog.getByRole('textbox').fill('Mine');
  await doubleTap(app, presets.dialog.getByRole('button', { name: 'Save', exact: true }));
  await expect(presets.row('Mine')).toHaveAttribute('aria-pressed', 'true');

  await app.button('More for Mine').tap();
  await doubleTap(app, presets.dialog.getByRole('button', { name: 'Delete' }));
  await expect(presets.dialog.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await expectPresetNames(app, ['Mine']);
});

test('a double tap on Reset leaves its question open', async ({ app, page }) => {
  await app.open({ state: stateWith([{}]) });
  await tapInToolbar(app, 'Settings');
  await doubleTap(app, page.getByRole('button', { name: /^Reset/ }));
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).tap();
  expect((await app.saved()).bands).toHaveLength(1);
});

test('a double tap on a cross closes one panel @both', async ({ app, page }) => {
  await app.open();
  await openPanel(app, 'Master');
  const key = await openPanel(app, 'Key');
  await doubleTap(app, key.button('Close Key & Scale'));
  await expect(key.root).toBeHidden();
  await doubleTap(app, panelRegion(page, 'Master').getByRole('button', { name: 'Close Master' }));
  await expect(panelRegion(page, 'Master')).toBeHidden();
  await expect(page.getByTestId(/^band-node-/)).toHaveCount(0);
});

test('a double tap on Add band or Delete reaches nothing that takes its place', async ({
  app,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 100 }]) });
  await doubleTap(app, app.button('Add band'));
  await expect(page.getByTestId(/^band-node-/)).toHaveCount(2);
  await expect(page.getByRole('dialog')).toBeHidden();
  await doubleTap(app, page.getByRole('button', { name: /^Delete/ }));
  await expectSaved(app, (state) => state.bands, [{ freqHz: 100 }]);
});

test('a button that stays takes both taps', async ({ app, page }) => {
  await app.open({ state: stateWith([{}]) });
  await doubleTap(app, app.button('Bypass'));
  await expect(app.button('Bypass')).toHaveAttribute('aria-pressed', 'false');
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
});
