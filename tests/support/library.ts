import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { chooseFile } from './app';

/** Drives the Presets screen. */
export function drivePresets(page) {
  const button = (name, within = page) => within.getByRole('button', { name, exact: true });
  const dialog = page.getByRole('dialog');
  const presets = {
    dialog,
    title: page.getByTestId('preset-name'),
    search: page.getByLabel('Search presets'),
    row: (name) =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(name, { exact: true }) })
        .and(page.locator('[aria-pressed]:visible')),
    open: () => presets.title.tap(),
    async submitName(name, action) {
      await dialog.getByLabel('Name', { exact: true }).fill(name);
      await button(action, dialog).tap();
    },
    async saveAs(name) {
      await button('Save as').tap();
      await presets.submitName(name, 'Save');
    },
    async choose(name, action) {
      await button(`More for ${name}`).tap();
      await button(action, dialog).tap();
    },
    importFile: (content, name = 'eq.json') =>
      chooseFile(button('Import'), { name, mimeType: '', buffer: Buffer.from(content) }),
  };
  return presets;
}

export const expectPresetNames = (app, names) =>
  expect.poll(() => app.saved('presets')).toMatchObject(names.map((name) => ({ name })));

/** Contrast depends on the theme and roles on the layout, so two runs of axe cover both of each. */
export const THEMES_AND_SIZES = [
  ['dark', '@phone'],
  ['light', '@tablet'],
];

/** It polls, because a button that was just tapped stays dimmed for a moment. */
export async function expectAccessible(page) {
  async function findings() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }
  await expect.poll(findings, { timeout: 45_000 }).toEqual([]);
}
