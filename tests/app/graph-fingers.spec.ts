import { defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { near } from '../support/near';
import { setTool } from '../support/tools';
import { centre, offset } from '../support/touch';

test.use({ withAudio: false });

const row = (...gainsDb) =>
  stateWith(gainsDb.map((gainDb, at) => ({ freqHz: 80 * 4 ** at, gainDb })));
const withGains = (...gainsDb) => gainsDb.map((db) => ({ gainDb: near(db, 0.1), q: 1 }));

async function expectOneStep(app, graph, before) {
  await app.button('Undo').tap();
  await graph.expectBands().toEqual(before.bands);
  await expect(app.button('Undo')).toBeDisabled();
}

test('four fingers drag four nodes, as one undo step', async ({ app, graph }) => {
  const state = row(0, 0, 0, 0);
  await app.open({ state });
  const perDb = await graph.pointsPerDb();
  const nodes = await Promise.all([0, 1, 2, 3].map(graph.node));
  const gainsDb = [6, -9, 12, -3];
  await app.touch.drag(
    nodes,
    nodes.map((node, at) => offset(node, 0, -gainsDb[at] * perDb)),
  );
  await graph.expectBands().toMatchObject(withGains(...gainsDb));
  await expectOneStep(app, graph, state);
});

test('a lasso from a rest on the curve selects bands, which move, scale and go together', async ({
  app,
  graph,
  page,
}) => {
  const state = row(4, -6, 5);
  await app.open({ state });
  const [first, second] = [await graph.node(0), await graph.node(1)];
  await app.touch.down(offset(first, -45, 25));
  await app.touch.hold(500);
  await app.touch.move(offset(first, -45, -70));
  await app.touch.move(offset(second, 30, -70), 2);
  await app.touch.move(offset(second, 30, 50));
  await app.touch.move(offset(first, -30, 50));
  await expect(page.getByTestId('lasso')).toBeVisible();
  await app.touch.up();
  await expect(page.getByTestId('lasso')).toBeHidden();
  await expect(app.node(0)).toHaveAttribute('aria-valuetext', /one of 2 selected/);
  await expect(app.node(2)).not.toHaveAttribute('aria-valuetext', /selected/);

  const to = { x: await graph.xOf(240), y: first.y - 2 * (await graph.pointsPerDb()) };
  await app.touch.drag(first, to);
  await graph
    .expectBands()
    .toMatchObject([
      { freqHz: near(240, 2), gainDb: near(6, 0.1) },
      { freqHz: near(960, 8), gainDb: near(-4, 0.1) },
      state.bands[2],
    ]);
  await expectOneStep(app, graph, state);

  await page.keyboard.press('ArrowUp');
  await graph.expectBands().toMatchObject(withGains(4.5, -5.5, 5));

  const amount = page.getByRole('button', { name: /^Amount/ });
  await app.touch.drag(await centre(amount), offset(await centre(amount), 125));
  await expect(amount).toHaveAccessibleName(/150/);
  await graph.expectBands().toMatchObject(withGains(6.75, -8.25, 5));
  await app.button('Undo').tap();
  await expect(amount).toHaveAccessibleName(/100/);
  await page.keyboard.press('Delete');
  await graph.expectBands().toMatchObject([{ index: 2 }]);
});

test('a deleted band is not counted among the selected', async ({ app, graph, page }) => {
  await app.open({ state: row(4, -6) });
  await app.touch.tap(await graph.at(0.8, 0.3));
  await graph.expectBands().toHaveLength(3);
  await app.touch.drag(await graph.at(0.05, 0.2), await graph.at(0.95, 0.8));
  const grouped = (count) => page.locator(`[aria-valuetext*="one of ${count} selected"]`);
  await expect(grouped(3)).toHaveCount(3);
  await app.button('Undo').tap();
  await expect(grouped(2)).toHaveCount(2);
});

test('when the primary band is gone, the next one’s diamond is dragged', async ({
  app,
  graph,
  page,
}) => {
  await app.open({
    state: stateWith([{ type: 'harmonicBell', freqHz: 300, inKeyGainDb: 6, outKeyGainDb: -6 }]),
  });
  await app.touch.tap(await graph.at(0.8, 0.3));
  await graph.expectBands().toHaveLength(2);
  await app.touch.drag(await graph.at(0.05, 0.2), await graph.at(0.95, 0.8));
  const diamond = page.getByTestId('out-of-key-handle-0');
  await expect(page.locator('[aria-valuetext*="one of 2 selected"]')).toHaveCount(2);
  await expect(diamond).toHaveCount(0);
  await app.button('Undo').tap();
  const from = await centre(diamond);
  await app.touch.drag(from, offset(from, 0, 60));
  await expect.poll(async () => (await app.saved()).bands[0].outKeyGainDb).toBeLessThan(-8);
  await graph.expectBands().toMatchObject([{ inKeyGainDb: 6 }]);
});

test('the Select tool lassoes when zoomed, and picks nodes by tap or by keyboard', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([450, 632, 900].map((freqHz) => ({ freqHz, gainDb: 6 }))) });
  await graph.zoom();
  await setTool(app, 'Select');
  const view = await graph.view();
  const grouped = page.locator('[aria-valuetext*="selected"]');
  await graph.rest();
  await app.touch.drag(offset(await graph.node(0), -35, -50), offset(await graph.node(1), 20, 30));
  await expect(grouped).toHaveCount(2);
  await app.touch.tap(await graph.node(2));
  await expect(grouped).toHaveCount(3);
  expect(await graph.view()).toEqual(view);

  await app.node(1).press('Enter');
  await expect(grouped).toHaveCount(2);
  const node = await graph.node(0);
  await app.touch.drag(node, offset(node, 0, 3 * (await graph.pointsPerDb())));
  await graph.expectBands().toMatchObject(withGains(3, 6, 3));
});

test('the triangle sets a dynamic band’s range', async ({ app, graph, page }) => {
  const state = stateWith([{ gainDb: 3, dynamics: defaultDynamics() }]);
  await app.open({ state });
  const perDb = await graph.pointsPerDb();
  const node = await graph.node();
  await app.touch.tap(node);
  const triangle = page.getByTestId('range-handle-0');
  await expect.poll(async () => (await centre(triangle)).y).toBeCloseTo(node.y + 12 * perDb, 0);
  await app.touch.down(await centre(triangle));
  await app.touch.move(offset(node, 0, 18 * perDb));
  await expect(page.getByTestId('readout')).toHaveText(/Dynamic range.*−18\.0 dB/);
  await app.touch.up();
  await graph.expectBand().toMatchObject({ gainDb: 3, dynamics: { rangeDb: near(18, 0.1) } });
  await expectOneStep(app, graph, state);
});

test('rotation ends a drag where it was @both', async ({ app, graph, page }) => {
  const state = row(0);
  await app.open({ state });
  const node = await graph.node();
  const held = offset(node, 0, -6 * (await graph.pointsPerDb()));
  await app.touch.down(node);
  await app.touch.move(held);
  await graph.expectBands().toMatchObject(withGains(6));
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await expect(page.getByTestId('readout')).toBeHidden();
  await app.touch.move(offset(held, 40, 60));
  await app.touch.up();
  expect(await graph.savedBands()).toMatchObject([{ freqHz: 80, gainDb: near(6, 0.1) }]);
  await expectOneStep(app, graph, state);
});

test('Space on a focused node is no tap, and Enter opens its editor @tablet', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: row(9) });
  await app.node(0).focus();
  await Promise.all([' ', ' '].map((key) => page.keyboard.press(key)));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'Band editor' })).toBeVisible();
  expect(await graph.savedBands()).toMatchObject(withGains(9));
});
