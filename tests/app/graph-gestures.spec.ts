import { expect, stateWith, test } from '../support/fixtures';
import { near } from '../support/near';
import { centre, offset } from '../support/touch';
import { setTool } from '../support/tools';

test.use({ withAudio: false });

/** In the middle of the axis, so that it is in the middle of the zoomed view too. */
const MIDDLE_HZ = 632;
const around = (point, half) => [offset(point, -half), offset(point, half)];

async function open({ app, graph, zoomed = false }, ...bands) {
  await app.open({ state: stateWith(bands.map((band) => ({ freqHz: MIDDLE_HZ, ...band }))) });
  if (zoomed) await graph.zoom();
  return graph.box();
}

for (const zoomed of [false, true]) {
  test.describe(zoomed ? 'zoomed' : 'unzoomed @tablet', () => {
    test('a tap adds a flat bell under the finger, and moves nothing', async ({ app, graph }) => {
      const box = await open({ app, graph, zoomed });
      const spot = { x: await graph.xOf(800), y: box.y + 50 };
      await app.touch.tap(spot);
      await graph.expectBands().toMatchObject([{ type: 'bell', freqHz: near(800, 8), gainDb: 0 }]);
      expect((await graph.node()).x).toBeCloseTo(spot.x, 0);
      expect(await graph.box()).toEqual(box);
    });

    test('a two-finger tap toggles the zoom, and never adds or moves a band', async ({
      app,
      graph,
    }) => {
      const box = await open({ app, graph, zoomed }, { gainDb: 6 });
      const view = await graph.view();
      const node = await graph.node();
      await app.touch.tap(node, offset(node, 60, 20));
      await graph.rest();
      expect((await graph.view()).span).toBeCloseTo(zoomed ? Math.log2(1000) : 2, 0);
      await app.touch.tap(...around(await graph.at(0.5, 0.8), 40));
      await graph.rest();
      expect(await graph.view()).toEqual({ start: near(view.start, 0.01), span: view.span });
      expect(await graph.box()).toEqual(box);
      expect(await graph.savedBands()).toMatchObject([{ freqHz: MIDDLE_HZ, gainDb: 6, q: 1 }]);
    });

    test('a drag on the empty graph pans when zoomed, and adds nothing', async ({ app, graph }) => {
      await open({ app, graph, zoomed }, { gainDb: 12 });
      const node = await graph.node();
      const spot = await graph.at(0.5, 0.8);
      await Promise.all([app.touch.down(spot), app.touch.move(offset(spot, -20), 1)]);
      await app.touch.move(offset(spot, -100));
      await app.touch.up();
      await expect
        .poll(async () => (await graph.node()).x)
        .toBeCloseTo(node.x - (zoomed ? 100 : 0), 0);
      expect(await graph.savedBands()).toHaveLength(1);
    });

    test('a key takes the selected band, or zooms where keys are narrow', async ({
      app,
      graph,
      page,
    }) => {
      await open({ app, graph, zoomed }, {});
      await app.touch.tap(await graph.node());
      const key = { x: await graph.xOf(445), y: (await centre(page.getByTestId('note-strip'))).y };
      await app.touch.tap(key);
      if (!zoomed) {
        await graph.rest();
        expect(await graph.xOf(445)).toBeCloseTo(key.x, 0);
        expect(await graph.savedBands()).toMatchObject([{ freqHz: MIDDLE_HZ }]);
        await app.touch.tap({ x: key.x, y: (await centre(page.getByTestId('note-strip'))).y });
      }
      await graph.expectBand().toMatchObject({ freqHz: 440 });
    });
  });
}

test('a finger that comes straight back shapes the band that it added', async ({ app, graph }) => {
  await open({ app, graph });
  const spot = await graph.at(0.4, 0.4);
  await Promise.all([app.touch.tap(spot), app.touch.down(spot)]);
  await app.touch.move(offset(spot, 50, -6 * (await graph.pointsPerDb())));
  await app.touch.up();
  await graph.expectBands().toMatchObject([{ gainDb: near(6, 0.1) }]);
  expect((await graph.node()).x).toBeCloseTo(spot.x + 50, 0);
});

test('a drag carries the node without a jump, under a readout', async ({ app, graph, page }) => {
  const box = await open({ app, graph }, {});
  const node = await graph.node();
  const to = { x: await graph.xOf(880), y: node.y - 9 * (await graph.pointsPerDb()) };
  await app.touch.down(offset(node, -12, 12));
  await app.touch.move(offset(node, 20, 12));
  await app.touch.move(offset(to, -12, 12));
  const readout = page.getByTestId('readout');
  await expect(readout).toHaveText(/A5.*6th · in key.*8[78]\d\.\d Hz · \+9\.0 dB · Q 1\.00/);
  const { y, height } = await readout.boundingBox();
  expect(y + height).toBeLessThan(to.y - 22);
  expect(await graph.box()).toEqual(box);
  await app.touch.move({ x: (await graph.xOf(932.3)) - 12, y: to.y + 12 });
  await expect(readout).toHaveText(/A♯5.*out of key/);
  await app.touch.up();
  await expect(readout).toBeHidden();
  await expect(page.getByTestId('panel-stack')).toBeHidden();
});

test('a second finger, Shift and Fine each give a tenth of the speed', async ({
  app,
  graph,
  page,
}) => {
  await open({ app, graph }, {});
  const perDb = await graph.pointsPerDb();
  const node = await graph.node();
  await app.touch.down(node);
  await app.touch.move(offset(node, 0, -2 * perDb));
  await app.touch.down(offset(node, -120, 100));
  await app.touch.move(offset(node, 0, -5 * perDb));
  await app.touch.up();
  await graph.expectBand().toMatchObject({ gainDb: near(2.3, 0.02), q: 1 });

  const raise = async () =>
    app.touch.drag(await graph.node(), offset(await graph.node(), 0, -3 * perDb));
  await page.keyboard.down('Shift');
  await raise();
  await page.keyboard.up('Shift');
  await graph.expectBand().toMatchObject({ gainDb: near(2.6, 0.03) });
  await setTool(app, 'Fine');
  await raise();
  await graph.expectBand().toMatchObject({ gainDb: near(2.9, 0.04), freqHz: MIDDLE_HZ });
});

test('a pinch or the wheel on a node changes Q and nothing else', async ({ app, graph, page }) => {
  await open({ app, graph }, { gainDb: 6, q: 4 });
  const view = await graph.view();
  const node = await graph.node();
  const unmoved = { freqHz: MIDDLE_HZ, gainDb: 6 };
  await app.touch.drag(around(node, 40), around(node, 80));
  await graph.expectBands().toMatchObject([{ ...unmoved, q: near(1.41, 0.05) }]);
  await app.touch.drag([node, offset(node, 120)], [offset(node, 30), offset(node, 90)]);
  await graph.expectBands().toMatchObject([{ ...unmoved, q: near(4, 0.1) }]);

  await page.mouse.move(node.x, node.y);
  await page.mouse.wheel(0, -400);
  await graph.expectBand().toMatchObject({ ...unmoved, q: near(8, 0.2) });
  expect(await graph.view()).toEqual(view);
});

test('a double tap sets the gain to 0 dB', async ({ app, graph }) => {
  await open({ app, graph }, { gainDb: 9 });
  await app.touch.doubleTap(await graph.node());
  await graph.expectBands().toMatchObject([{ gainDb: 0, freqHz: MIDDLE_HZ }]);
});

test('a long press opens the Band editor on release, unless it moves', async ({
  app,
  graph,
  page,
}) => {
  await open({ app, graph }, {});
  const editor = page.getByRole('region', { name: 'Band editor' });
  const hold = async () => {
    await app.touch.down(await graph.node());
    await expect(page.getByTestId('readout')).toContainText('Release to open');
  };
  await hold();
  await app.touch.move(offset(await graph.node(), 0, -40));
  await app.touch.up();
  await graph.expectBand().toMatchObject({ gainDb: near(4, 2) });
  await hold();
  await expect(editor).toBeHidden();
  await app.touch.up();
  await expect(editor).toBeVisible();
});

test('both handles of a harmonic band can be grabbed at equal gains', async ({
  app,
  graph,
  page,
}) => {
  await open({ app, graph }, { type: 'harmonicBell', inKeyGainDb: 3, outKeyGainDb: 3 });
  const perDb = await graph.pointsPerDb();
  const node = await graph.node();
  await app.touch.tap(node);
  const second = await centre(page.getByTestId('out-of-key-handle-0'));
  await app.touch.drag(second, offset(second, 30, 9 * perDb));
  await app.touch.drag(node, offset(node, 0, -4 * perDb));
  await graph
    .expectBands()
    .toMatchObject([{ inKeyGainDb: near(7, 0.1), outKeyGainDb: near(-6, 0.1), freqHz: MIDDLE_HZ }]);
});

test('a pinch or the wheel on the empty graph zooms, down to an octave', async ({
  app,
  graph,
  page,
}) => {
  const box = await open({ app, graph }, { gainDb: 12 });
  const { span } = await graph.view();
  const spot = { x: await graph.xOf(MIDDLE_HZ), y: box.y + box.height * 0.8 };
  await app.touch.down(...around(spot, 50));
  await app.touch.move(around(spot, 75));
  expect(await graph.box()).toEqual(box);
  await app.touch.up();
  await graph.rest();
  expect((await graph.view()).span).toBeCloseTo(span / 1.5, 1);
  expect((await graph.node()).x).toBeCloseTo(spot.x, 0);

  await page.mouse.move(spot.x, spot.y);
  await page.mouse.wheel(0, -3000);
  await expect.poll(async () => (await graph.view()).span).toBeCloseTo(1);
  expect(await graph.savedBands()).toHaveLength(1);
});

test('a swipe down closes a panel, and leaves the view @both', async ({ app, graph, page }) => {
  const box = await open({ app, graph }, {});
  const view = await graph.view();
  await app.touch.tap(await graph.node());
  await app.button('Band').tap();
  const editor = page.getByRole('region', { name: 'Band editor' });
  const title = await centre(editor.getByRole('heading').first());
  await app.touch.drag(title, offset(title, 0, 200));
  await expect(editor).toBeHidden();
  await graph.rest();
  expect([await graph.box(), await graph.view()]).toEqual([box, view]);
});

test('a node dragged off the graph stays on its edge, in reach @both', async ({
  app,
  graph,
  page,
}) => {
  const box = await open({ app, graph }, {});
  await app.touch.drag(await graph.node(), { x: page.viewportSize().width - 1, y: 1 });
  await graph.expectBand().toMatchObject({ gainDb: 24 });
  const corner = await graph.node();
  expect(corner.x).toBeLessThanOrEqual(box.x + box.width + 0.5);
  expect(corner.y).toBeGreaterThan(box.y);
  await app.touch.drag(offset(corner, -8), await graph.at(0.5, 0.5));
  await graph.expectBands().toMatchObject([{ gainDb: near(0, 0.1) }]);
});

test('a cancelled touch adds nothing, and a cancelled drag is one step', async ({
  app,
  graph,
  page,
}) => {
  await open({ app, graph }, {});
  await Promise.all([app.touch.down(await graph.at(0.2, 0.2)), app.touch.cancel()]);
  const node = await graph.node();
  await app.touch.down(node);
  await app.touch.move(offset(node, 40, -40));
  await app.touch.cancel();
  await expect(page.getByTestId('readout')).toBeHidden();
  await app.button('Undo').tap();
  await expect(app.button('Undo')).toBeDisabled();
  expect(await graph.savedBands()).toMatchObject([{ freqHz: MIDDLE_HZ, gainDb: 0 }]);
  await app.touch.tap(await graph.at(0.2, 0.2));
  await graph.expectBands().toHaveLength(2);
});

test('a drag to the edge scrolls a zoomed view, and undo leaves the zoom', async ({
  app,
  graph,
}) => {
  await app.open({ state: stateWith([{ freqHz: MIDDLE_HZ }]) });
  await graph.zoom();
  const { start } = await graph.view();
  await app.touch.down(await graph.node());
  await app.touch.move(await graph.at(0.99, 0.5));
  await expect.poll(async () => (await graph.view()).start).toBeGreaterThan(start + 0.5);
  await app.touch.up();
  await graph.expectBand().toMatchObject({ freqHz: near(11_000, 9300) });
  const scrolled = await graph.view();
  await app.button('Undo').tap();
  await graph.expectBand().toMatchObject({ freqHz: MIDDLE_HZ });
  expect(await graph.view()).toEqual(scrolled);
});

test('the overview strip pans', async ({ app, graph, page }) => {
  await app.open();
  await graph.zoom();
  const [{ start }, { width }] = [await graph.view(), await graph.box()];
  const grip = await centre(page.getByTestId('overview-strip'));
  await app.touch.drag(grip, offset(grip, (2 * width) / Math.log2(1000)));
  await expect.poll(async () => (await graph.view()).start).toBeCloseTo(start + 2, 1);
});

test('a two-finger tap zooms around the fingers, and returns to a pinched view', async ({
  app,
  graph,
}) => {
  await app.open({ state: stateWith([{ freqHz: 200, gainDb: 12 }]) });
  const { x } = await graph.node();
  const fingers = async () => around({ x, y: (await graph.at(0, 0.8)).y }, 40);
  const toggle = async () => (await app.touch.tap(...(await fingers())), graph.rest());
  await toggle();
  expect((await graph.node()).x).toBeCloseTo(x, 0);
  const [left, right] = await fingers();
  await app.touch.drag([left, right], [offset(left, -20), offset(right, 20)]);
  await graph.rest();
  const pinched = await graph.view();
  await toggle();
  await toggle();
  expect(await graph.view()).toEqual(pinched);
});

test('nodes are grabbed where they are drawn after a resize @both', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 800, gainDb: 6 }]) });
  await graph.zoom();
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await graph.rest();
  const node = await graph.node();
  expect(node.x).toBeCloseTo(await graph.xOf(800), 0);
  await app.touch.drag(node, offset(node, 0, 12 * (await graph.pointsPerDb())));
  await graph.expectBands().toMatchObject([{ freqHz: 800, gainDb: near(-6, 0.2) }]);
});
