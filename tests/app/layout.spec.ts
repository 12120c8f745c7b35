import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { panelRegion } from '../support/panels';
import { offset } from '../support/touch';

const STATE = stateWith(
  [{ type: 'harmonicShelfHigh', freqHz: 632 }],
  buildScale(6, 'minorPentatonic'),
);

/** Controls outside the graph and the panels that are too small, cut off, or on top of each other. */
const misfits = (page) =>
  page.evaluate(() => {
    const controls = [...document.querySelectorAll('[role=button], [role=slider]')]
      .filter((control) => !control.closest('[data-testid=eq-graph], [data-testid=panel-stack]'))
      .map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        box: control.getBoundingClientRect(),
      }));
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    return controls
      .filter(
        ({ box }) =>
          Math.min(box.width, box.height) < 43.5 ||
          box.left < 0 ||
          box.right > innerWidth + 0.5 ||
          box.bottom > innerHeight + 0.5 ||
          controls.some((other) => other.box !== box && overlap(other.box, box)),
      )
      .map(({ name }) => name);
  });

async function tapAnywhere(app, name) {
  if (!(await app.button(name).isVisible())) await app.button('More').tap();
  await app.button(name).tap();
}

const SIZES = [
  '320x568',
  '360x640',
  '390x844',
  '507x1024',
  '568x320',
  '667x375',
  '744x1133',
  '844x390',
  '1024x768',
  '1366x1024',
];

for (const size of SIZES) {
  test(`every control fits at ${size} @phone`, async ({ app, graph, page }) => {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await app.open({ state: STATE });
    await app.touch.tap(await graph.node());
    expect((await graph.box()).width).toBe(width);
    expect(await misfits(page)).toEqual([]);

    await graph.zoom();
    expect(await misfits(page)).toEqual([]);
    expect(width / (12 * (await graph.view()).span)).toBeGreaterThanOrEqual(15);
    if (height > width) expect((await graph.box()).height).toBeGreaterThanOrEqual(0.6 * height);
    await expect(app.button('Play')).toBeVisible();
    await expect(app.button('Delete band')).toBeVisible();
    await tapAnywhere(app, 'Fine');
    await page.keyboard.press('Escape');

    await tapAnywhere(app, 'Master');
    await expect(panelRegion(page, 'Master')).toBeVisible();
    expect(await misfits(page)).toEqual([]);
    await graph.zoom();
    expect(await misfits(page)).toEqual([]);
    expect((await graph.box()).height).toBeGreaterThan(130);
  });
}

test('panels dock at the side, and the graph stays live @tablet', async ({ app, graph, page }) => {
  await app.open({ state: STATE });
  await app.button('Key').tap();
  await graph.zoom();
  const [box, panel] = [await graph.box(), await panelRegion(page, 'Key').boundingBox()];
  expect(panel.x).toBeGreaterThanOrEqual(box.width);
  await app.touch.tap(await graph.at(0.2, 0.2));
  await graph.expectBands().toHaveLength(2);
});

test('panels give way to the zoom, and come back with the view @phone', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: STATE });
  await app.button('Key').tap();
  await graph.rest();
  const box = await graph.box();
  expect((await panelRegion(page, 'Key').boundingBox()).y).toBeGreaterThan(box.y + box.height);
  const twoFingerTap = async () => {
    const spot = await graph.at(0.3, 0.2);
    await app.touch.tap(spot, offset(spot, 70));
    await graph.rest();
  };
  await twoFingerTap();
  await expect(panelRegion(page, 'Key')).toBeHidden();
  await twoFingerTap();
  await expect(panelRegion(page, 'Key')).toBeVisible();
  expect(await graph.box()).toEqual(box);
});

test('a phone can start zoomed @phone', async ({ app, graph }) => {
  await app.open({
    settings: { theme: 'dark', graphRangeDb: 24, meterRelease: 'medium', phoneZoomDefault: true },
  });
  await expect.poll(async () => (await graph.view()).span).toBeCloseTo(2);
});

for (const [reducedMotion, glides] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the zoom ${glides ? 'glides' : 'jumps'} when motion is set to ${reducedMotion}`, async ({
    app,
    graph,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open({ state: stateWith([{ freqHz: 400 }]) });
    await app.node(0).evaluate((node) => {
      window.places = new Set();
      const note = () => window.places.add(node.style.transform.match(/\((.*?),/)[1]);
      new MutationObserver(note).observe(node, { attributes: true });
    });
    await graph.zoom();
    expect(await page.evaluate(() => window.places.size > 2)).toBe(glides);
  });
}
