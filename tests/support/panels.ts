import { expect } from '@playwright/test';
import { centre, offset } from './touch';

const TITLES = { Band: 'Band editor', Key: 'Key & Scale', Master: 'Master', Keys: 'Resonator' };

/** Drives the controls within a part of the page. Names match exactly, unless they are patterns. */
export function controlsIn(app, root) {
  const page = root.page();
  const dialog = page.getByRole('dialog');
  const byRole = (role) => (name) => root.getByRole(role, { name, exact: true });
  const controls = {
    root,
    dialog,
    button: byRole('button'),
    slider: byRole('slider'),
    toggle: byRole('switch'),
    /** The button that shows a value or a choice. */
    value: (label) => root.locator(`[role=button][aria-label^="${label}: "]`),

    async submit(text) {
      await dialog.getByRole('textbox').fill(text);
      await dialog.getByRole('button', { name: 'Set' }).tap();
    },
    async type(label, text) {
      await controls.value(label).tap();
      await controls.submit(text);
      await expect(dialog).toBeHidden();
    },
    async pick(label, option) {
      await controls.value(label).tap();
      await dialog.getByRole('button', { name: option, exact: true }).tap();
      await expect(dialog).toBeHidden();
    },
    async slide(label, distance) {
      await controls.slider(label).scrollIntoViewIfNeeded();
      const from = await centre(controls.slider(label));
      await app.touch.drag(from, offset(from, distance));
    },
  };
  return controls;
}

export const panelRegion = (page, name) =>
  page.getByRole('region', { name: TITLES[name], exact: true });

/** The button that opens and closes a panel. */
export const panelButton = (app, name) =>
  name === 'Key' ? app.graph.page().getByTestId('key-chip') : app.button(name);

export async function openPanel(app, name) {
  await panelButton(app, name).tap();
  const region = panelRegion(app.graph.page(), name);
  await region.waitFor();
  return controlsIn(app, region);
}

/** Opens the Band editor on the first band. */
export async function openBandEditor(app) {
  const editor = await openPanel(app, 'Band');
  await editor.button('Next band').tap();
  return editor;
}

/** Waits until the app has saved these fields, in the part of the state that `pick` gives. */
export const expectSaved = (app, pick, fields) =>
  expect
    .poll(async () => {
      const state = await app.saved();
      return (state && pick(state)) ?? {};
    })
    .toMatchObject(fields);

export const firstBand = (state) => state.bands[0];
export const firstScale = (state) => state.scaleSlots[0].scale;
