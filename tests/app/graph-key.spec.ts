import { buildScale, defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { openPanel } from '../support/panels';
import { setTool } from '../support/tools';
import { offset } from '../support/touch';

test.use({ withAudio: false });

const COMB = { type: 'harmonicBell', freqHz: 632, inKeyGainDb: 12, outKeyGainDb: -12, q: 0.1 };

test('a fresh install is flat, and a tap at 1 kHz adds a bell there @both', async ({
  app,
  graph,
  page,
}) => {
  await app.open();
  await expect(page.getByText('Tap to add a band')).toBeVisible();
  const box = await graph.box();
  for (const { y } of await graph.path('response-curve')) expect(y).toBeCloseTo(box.height / 2, 0);
  await app.touch.tap({ x: await graph.xOf(1000), y: box.y + 80 });
  await graph
    .expectBands()
    .toMatchObject([{ type: 'bell', freqHz: expect.closeTo(1000, -1), gainDb: 0 }]);
  await expect(page.getByText('Tap to add a band')).toBeHidden();
  await page.reload();
  await expect(app.node(0)).toBeVisible();
});

test('a 17th band is refused', async ({ app, graph, page }) => {
  await app.open({
    state: stateWith(Array.from({ length: 16 }, (_, i) => ({ freqHz: 30 * 1.5 ** i }))),
  });
  await app.touch.tap(await graph.at(0.5, 0.2));
  await expect(page.getByText('Maximum 16 bands')).toBeVisible();
  expect(await graph.savedBands()).toHaveLength(16);
});

test('taking out the 3rd and 7th changes the markers and the comb', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([COMB]) });
  const keys = async (role) => (await graph.path(`keys-${role}`)).length;
  const before = await keys('inKey');
  expect(await graph.drawnDb(659.26)).toBeCloseTo(12, 0);
  const key = await openPanel(app, 'Key');
  await key.button(/^E\b(?! amount)/).tap();
  await key.button(/^B\b(?!♭| amount)/).tap();
  await expect.poll(() => keys('inKey')).toBe(before - 20);
  await graph.rest();
  expect(await graph.drawnDb(659.26)).toBeCloseTo(-12, 0);
  expect(await graph.drawnDb(698.46)).toBeCloseTo(12, 0);
  await expect(page.getByTestId('key-chip')).toHaveAccessibleName(/C major, edited/);
});

test('a scale with no notes is flat, and says so', async ({ app, graph, page }) => {
  const empty = { ...buildScale(0, 'major'), notes: Array(12).fill(false) };
  await app.open({ state: stateWith([COMB], empty) });
  await expect(page.getByText('Scale has no notes')).toBeVisible();
  expect(await graph.drawnDb(659.26)).toBeCloseTo(0, 1);
});

test('a 1-cent peak keeps its height at any zoom, between its envelopes', async ({
  app,
  graph,
}) => {
  await app.open({ state: stateWith([{ ...COMB, harmonicWidthCents: 1 }]) });
  const top = async (path) => {
    const highest = Math.min(...(await graph.path(path)).map(({ y }) => y));
    return ((await graph.box()).height / 2 - highest) / (await graph.pointsPerDb());
  };
  await app.touch.tap(await graph.node());
  expect(await graph.drawnDb(659.26)).toBeCloseTo(12, 1);
  expect(await top('response-curve')).toBeCloseTo(0, 1);
  await graph.zoom();
  expect(await top('response-curve')).toBeCloseTo(12, 1);
  expect(await top('in-key-envelope')).toBeCloseTo(12, 1);
});

test('Snap follows the key and its tuning, and notes are spelled for it', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 632 }], buildScale(5, 'major', 432)) });
  await graph.zoom();
  await expect(page.getByTestId('note-strip')).toContainText('B♭');
  const snap = (mode) => setTool(app, `Snap: ${mode}`);
  const dragTo = async (freqHz) => {
    const node = await graph.node();
    await app.touch.drag(node, { x: await graph.xOf(freqHz), y: node.y });
  };
  await snap('Notes');
  await dragTo(480);
  await graph.expectBand().toMatchObject({ freqHz: expect.closeTo(484.9, 1) });
  await snap('Key');
  await dragTo(950);
  await graph.expectBand().toMatchObject({ freqHz: expect.closeTo(915.4, 1) });
});

test('mid and side get a curve each when they differ', async ({ app, graph }) => {
  await app.open({ state: stateWith([{ gainDb: 9, channel: 'side' }]) });
  expect(await graph.drawnDb(1000)).toBeCloseTo(0, 1);
  expect(await graph.drawnDb(1000, 'side-curve')).toBeCloseTo(9, 0);
});

test('a node beyond the range waits at the edge, and can be grabbed', async ({ app, graph }) => {
  await app.open({ state: stateWith([{ gainDb: 20 }]) });
  await setTool(app, 'Graph range: ±6 dB');
  const node = await graph.node();
  expect(node.y).toBeCloseTo((await graph.box()).y + 20, 0);
  await app.touch.drag(node, offset(node, 0, 5.5 * (await graph.pointsPerDb(6))));
  await graph.expectBand().toMatchObject({ gainDb: expect.closeTo(4, 1) });
});

test('nodes at 20 Hz and 20 kHz are whole, clear of the screen’s edges, and can be dragged @both', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 20 }, { freqHz: 20_000 }]) });
  const [box, low, high] = [await graph.box(), await graph.node(0), await graph.node(1)];
  expect([low.x, high.x]).toEqual([expect.closeTo(box.x, 0), expect.closeTo(box.x + box.width, 0)]);
  expect(Math.min(low.x, page.viewportSize().width - high.x)).toBeGreaterThanOrEqual(24);
  for (const [index, node] of [low, high].entries()) {
    await expect(app.node(index)).toBeInViewport({ ratio: 1 });
    await app.touch.drag(node, offset(node, 0, -6 * (await graph.pointsPerDb())));
    await graph.expectBand(index).toMatchObject({ gainDb: expect.closeTo(6, 0) });
  }
});

test('a node shows what it is', async ({ app }) => {
  const bands = [
    { ...COMB, freqHz: 100 },
    { freqHz: 500, dynamics: defaultDynamics(), channel: 'side' },
    { freqHz: 6000 },
    { freqHz: 6100, channel: 'mid' },
  ];
  await app.open({ state: stateWith(bands) });
  const marks = (index) =>
    app
      .node(index)
      .evaluate((node) =>
        [...node.querySelectorAll('[data-testid]')].map((it) => it.dataset.testid),
      );
  expect(await Promise.all([0, 1, 3].map(marks))).toEqual([
    ['harmonic-badge'],
    ['dynamic-ring'],
    ['pile-badge'],
  ]);
  await expect(app.node(1)).toHaveText('2S');
  await expect(app.node(3)).toHaveText('4M×2');
});

test('the read-out keeps off a wide comb that is dragged to the top @both', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([COMB]) });
  const node = await graph.node();
  await app.touch.down(node);
  for (const db of [2, 8, 12]) {
    await app.touch.move(offset(node, 0, -db * (await graph.pointsPerDb())));
    await expect(page.getByTestId('readout')).toContainText(`+${12 + db}.0 dB`);
    const { x, y, width, height } = await page.getByTestId('readout').boundingBox();
    const box = await graph.box();
    const under = (await graph.stems()).filter(
      (it) => Math.abs(box.x + it.x - x - width / 2) < width / 2,
    );
    const tips = under.map((it) => box.y + it.y);
    expect(Math.max(Math.min(...tips) - y - height, y - Math.max(...tips))).toBeGreaterThan(0);
  }
});

test('the read-out lists the bands under several fingers', async ({ app, graph, page }) => {
  await app.open({ state: stateWith([{ freqHz: 110 }, { freqHz: 1760 }]) });
  const nodes = [await graph.node(0), await graph.node(1)];
  const rise = 6 * (await graph.pointsPerDb());
  for (const node of nodes) await app.touch.down(node);
  await app.touch.move([offset(nodes[0], 0, -rise), offset(nodes[1], 0, rise)]);
  await expect(page.getByTestId('readout')).toHaveText('1: A2 +6.0 dB2: A6 −6.0 dB');
});

test('a pinch keeps the drawing under the nodes, and names the keys at its end', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 632, gainDb: 12, q: 30 }]) });
  await app.touch.tap(await graph.node());
  const spot = await graph.at(0.48, 0.8);
  await app.touch.down(offset(spot, -20), offset(spot, 20));
  for (const half of [35, 40, 70, 62, 130]) {
    await app.touch.move([offset(spot, -half), offset(spot, half)], 2);
    const gap = () =>
      page.evaluate(() => {
        const [shape, node] = ['band-shape', 'band-node-0'].map((id) =>
          document.querySelector(`[data-testid=${id}]`).getBoundingClientRect(),
        );
        return Math.abs(shape.x + shape.width / 2 - node.x - node.width / 2);
      });
    await expect.poll(gap).toBeLessThan(3);
  }
  await app.touch.up();
  await expect(page.getByTestId('note-strip')).toContainText(/C5(C♯)?D/);
});
