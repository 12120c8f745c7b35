import AxeBuilder from '@axe-core/playwright';
import { defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { expectAccessible, THEMES_AND_SIZES } from '../support/library';
import { openBandEditor, openPanel } from '../support/panels';
import { setTool } from '../support/tools';

function crowdedState() {
  const dynamics = { ...defaultDynamics(), source: 'sidechain' };
  const state = stateWith([{ type: 'harmonicShelfHigh', enabled: false, solo: true, dynamics }]);
  state.scaleSlots[0].label = 'W'.repeat(40);
  state.master.bassMono = true;
  return state;
}

for (const [theme, size] of THEMES_AND_SIZES) {
  test(`axe finds nothing in the panels and their dialogs, ${theme} ${size}`, async ({
    app,
    page,
  }) => {
    const check = async (selector) => {
      const { violations } = await new AxeBuilder({ page }).include(selector).analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + html))).toEqual([]);
    };
    const checkDialog = async (opener) => {
      await opener.tap();
      await check('[role=dialog]');
      await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
    };
    await app.open({ state: crowdedState(), settings: { theme } });

    const master = await openPanel(app, 'Master');
    await check('[data-testid=panel-stack]');
    const key = await openPanel(app, 'Key');
    await check('[data-testid=panel-stack]');
    await checkDialog(key.value('Root'));
    await checkDialog(key.value('Scale'));
    await checkDialog(key.button('Rename slot 1'));

    const editor = await openBandEditor(app);
    await check('[data-testid=panel-stack]');
    await checkDialog(editor.value('Type'));
    await editor.value('Ratio').tap();
    await editor.dialog.getByRole('textbox').fill('?');
    await page.keyboard.press('Enter');
    await check('[role=dialog]');
    await page.keyboard.press('Escape');

    for (const panel of [editor, key, master]) await panel.button(/^Close /).tap();
    await check('[aria-label^="Selected band"]');
  });
}

test('on the smallest phone every control fits and is large enough', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ state: crowdedState() });
  await openPanel(app, 'Master');
  await openPanel(app, 'Key');
  await openBandEditor(app);
  const misfits = await page.getByTestId('panel-stack').evaluate((stack) =>
    [...stack.querySelectorAll('[role=button], [role=slider], [role=switch]')]
      .filter((control) => {
        const { left, right, width, height } = control.getBoundingClientRect();
        const leastWidth = control.closest('[aria-label^=Keyboard]') ? 36 : 44;
        return left < 0 || right > innerWidth || width < leastWidth || height < 44;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );
  expect(misfits).toEqual([]);
});

for (const [theme, size] of THEMES_AND_SIZES) {
  test(`axe finds nothing with every tool on, ${theme} ${size}`, async ({ app, graph, page }) => {
    const bands = [{ type: 'harmonicResonator' }, { type: 'lowCut', freqHz: 80 }];
    await app.open({ state: stateWith(bands), settings: { theme } });
    await app.touch.tap(await graph.node());
    await app.button('Auto gain').tap();
    await setTool(app, 'Snap: Key');
    await expectAccessible(page);

    for (const name of ['Fine', 'Delta', 'Select']) await setTool(app, name);
    await app.touch.tap(await graph.node(1));
    await expectAccessible(page);
    await openPanel(app, 'Keys');
    await app.button('Tools').tap();
    await expectAccessible(page);
  });
}
