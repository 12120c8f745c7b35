import { defaultState, setKey } from '../../packages/core/src';
import { expect, stateWith, test, UNTOUCHED } from '../support/fixtures';
import { userPreset } from '../support/user-preset';
import { tapInToolbar } from '../support/tools';

test.use({ withAudio: false });

const DEFAULTS = {
  theme: 'dark',
  graphRangeDb: 24,
  meterRelease: 'medium',
  phoneZoomDefault: false,
  exportBits: 24,
};
const CHANGED = {
  ...DEFAULTS,
  theme: 'light',
  graphRangeDb: 6,
  meterRelease: 'slow',
  phoneZoomDefault: true,
};
const DARK = 'rgb(10, 10, 10)';
const LIGHT = 'rgb(244, 244, 243)';

test('settings act at once, and survive a restart @both', async ({ app, page }) => {
  await app.open();
  await tapInToolbar(app, 'Settings');
  for (const choice of ['Light', '±6 dB', 'Slow']) await app.button(choice).tap();
  await page.getByRole('switch', { name: 'Start zoomed in on a phone' }).tap();
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT);
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT);
  expect(await app.saved('settings')).toEqual(CHANGED);
});

test('the system theme follows the system', async ({ app, page }) => {
  await app.open({ settings: { ...DEFAULTS, theme: 'system' } });
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT);
});

test('reset asks first, and keeps the user’s presets', async ({ app, page }) => {
  const presets = [userPreset('Mine')];
  await app.open({ settings: CHANGED, state: stateWith([{ gainDb: 5 }]), presets });
  await tapInToolbar(app, 'Settings');
  await app.button('Reset').tap();
  await app.button('Cancel').tap();
  await expect(app.button('Light')).toHaveAttribute('aria-pressed', 'true');
  await app.button('Reset').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).tap();
  await expect.poll(() => app.saved('settings')).toEqual(DEFAULTS);
  await expect.poll(app.saved).toEqual(setKey(defaultState(), 9, 'minor'));
  expect(await app.saved('presets')).toBe(UNTOUCHED);
});
