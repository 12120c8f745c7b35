import { expect, stateWith, test } from '../support/fixtures';
import { expectAccessible, THEMES_AND_SIZES } from '../support/library';
import { offset } from '../support/touch';
import { tapInToolbar } from '../support/tools';

test.use({ withAudio: false });

test('a tap right after a quick drag is not swallowed', async ({ app, graph }) => {
  await app.open({ state: stateWith([{}]) });
  const node = await graph.node();
  const undo = await app.button('Undo').boundingBox();
  await app.touch.drag(node, offset(node, -100, -150), 3);
  await app.touch.tap(offset(undo, 22, 22));
  await expect(app.button('Redo')).toBeEnabled();
});

test('A and B hold two EQs under one bypass, and one can be copied to the other', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ gainDb: 6 }]) });
  await app.button('A/B: A').tap();
  await app.touch.tap(await graph.at(0.2, 0.2));
  await app.button('Bypass').tap();
  await expect(page.getByText('Bypassed')).toBeVisible();
  await app.button('A/B: B').tap();
  expect(await app.saved()).toEqual({ ...stateWith([{ gainDb: 6 }]), bypass: true });

  await tapInToolbar(app, 'Copy A to B');
  await app.button('A/B: A').tap();
  await expect(app.node(1)).toBeHidden();
  await app.button('Undo').tap();
  await expect(app.node(1)).toBeVisible();
});

test('the keyboard adds, reaches, moves, deletes and undoes', async ({ app, graph, page }) => {
  await app.open({ state: stateWith([{ freqHz: 440 }]) });
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await app.button('Add band').focus();
  await press('Enter', 'Shift+Tab');
  await app.node(0).focus();
  await press('ArrowRight', 'ArrowRight', 'ArrowUp', 'Tab', 'ArrowDown');
  await graph
    .expectBands()
    .toMatchObject([{ freqHz: expect.closeTo(493.88, 2), gainDb: 0.5 }, { gainDb: -0.5 }]);
  await expect(page.getByRole('slider', { name: 'Band 1, Bell' })).toHaveAttribute(
    'aria-valuetext',
    'B4, 7th · in key, 493.9 Hz, +0.5 dB, Q 1.00',
  );
  await press('Delete');
  await graph.expectBands().toHaveLength(1);
  await press('Control+z', 'Meta+z');
  await graph.expectBand(1).toMatchObject({ gainDb: 0 });
  await press('Control+Shift+z');
  await graph.expectBand(1).toMatchObject({ gainDb: -0.5 });
  await press('Control+y');
  await graph.expectBands().toHaveLength(1);
});

test('focus pans to a node that is out of view', async ({ app, graph }) => {
  await app.open({ state: stateWith([{ freqHz: 12_000 }]) });
  await graph.zoom();
  await app.node(0).focus();
  await expect(app.node(0)).toBeInViewport({ ratio: 1 });
  expect((await graph.node()).x).toBeCloseTo(await graph.xOf(12_000), 0);
});

test('a drag changes only what shows that band', async ({ app, graph, page }) => {
  const comb = { type: 'harmonicBell', inKeyGainDb: 6 };
  await app.open({ state: stateWith([comb, { freqHz: 60 }, { freqHz: 9000 }]) });
  const node = await graph.node();
  await app.touch.down(node);
  await app.touch.move(offset(node, 20, -20));
  await page.evaluate(() => {
    window.changed = new Set();
    const note = ({ target }) =>
      window.changed.add(
        (target.closest ? target : target.parentElement).closest('[data-testid]')?.dataset.testid,
      );
    const everything = { subtree: true, attributes: true, childList: true, characterData: true };
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, everything);
  });
  await app.touch.move(offset(node, 50, -60));
  const changed = await page.evaluate(() => [...window.changed]);
  expect(changed).toEqual(expect.arrayContaining(['band-node-0', 'teeth-inKey', 'readout']));
  expect(changed.filter((id) => /^(band-node-[12]|keys-|preset|key-chip)/.test(id))).toEqual([]);
});

for (const [theme, size] of THEMES_AND_SIZES) {
  test(`axe finds nothing in the ${theme} theme ${size}`, async ({ app, graph }) => {
    const bands = [
      { type: 'harmonicBell', inKeyGainDb: 6 },
      { freqHz: 90, gainDb: 4, channel: 'side' },
    ];
    const settings = { theme, graphRangeDb: 24, meterRelease: 'medium', phoneZoomDefault: false };
    await app.open({ state: stateWith(bands), settings });
    const page = app.graph.page();
    await expectAccessible(page);
    await app.touch.tap(await graph.node());
    await graph.zoom();
    await expectAccessible(page);
    await app.button('Tools').tap();
    await expectAccessible(page);
    await app.button('More').tap();
    await expectAccessible(page);
    await app.button('Gesture guide').tap();
    await expect(page.getByText('Tap with two fingers')).toBeVisible();
    await expectAccessible(page);
  });
}

test('Add band lands in a zoomed view, and a band out of view can be fetched', async ({
  app,
  graph,
}) => {
  await app.open({ state: stateWith([{ freqHz: 60 }]) });
  await app.touch.tap(await graph.node());
  await graph.zoom();
  await tapInToolbar(app, 'Add band');
  await expect(app.node(1)).toBeInViewport({ ratio: 1 });
  await app.touch.tap(await graph.at(0.5, 0).then((top) => offset(top, 0, -20)));
  await app.button('Show band 2').tap();
  await expect(app.node(1)).toBeInViewport({ ratio: 1 });
});

test('Space plays, a right click adds nothing, and Back stays in the app @tablet', async ({
  app,
  graph,
  page,
}) => {
  await app.open();
  const { x, y } = await graph.at(0.5, 0.2);
  await page.mouse.click(x, y, { button: 'right' });
  await page.mouse.click(x + 100, y);
  await graph.expectBands().toHaveLength(1);
  await page.keyboard.press('Space');
  await expect(app.button('Pause')).toBeVisible();
  await tapInToolbar(app, 'Settings');
  await expect(app.graph).toBeHidden();
  await page.goBack();
  await expect(app.node(0)).toBeVisible();
  await expect(app.button('Undo')).toBeEnabled();
});
