import { buildScale, defaultDynamics } from '../../packages/core/src';
import { tone, wav } from '../audio/support/sound';
import { expect, stateWith } from '../support/fixtures';
import { openPanel } from '../support/panels';
import { test } from '../support/player';
import { centre, offset } from '../support/touch';
import { setTool } from '../support/tools';

const COMB = { type: 'harmonicBell', freqHz: 632, inKeyGainDb: 12, outKeyGainDb: -12, q: 0.1 };

/** The level that a path shows at a frequency. */
async function drawnDb(graph, freqHz, path = 'response-curve') {
  const [box, x, perDb] = [await graph.box(), await graph.xOf(freqHz), await graph.pointsPerDb()];
  const points = await graph.path(path);
  const gap = (point) => Math.abs(point.x + box.x - x);
  const [nearest] = points.sort((a, b) => gap(a) - gap(b));
  return (box.height / 2 - nearest.y) / perDb;
}

function chordFile(...freqsHz) {
  const tones = freqsHz.map((freqHz) => tone(freqHz, -18, 10, 48_000));
  const sum = tones[0].map((_, i) => tones.reduce((total, each) => total + each[i], 0));
  return { name: 'chord.wav', mimeType: '', buffer: wav(48_000, sum) };
}

test('a fresh install is flat, and a tap at 1 kHz adds a bell there', async ({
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
  expect(await drawnDb(graph, 659.26)).toBeCloseTo(12, 0);
  const key = await openPanel(app, 'Key');
  await key.button(/^E\b/).tap();
  await key.button(/^B\b(?!♭)/).tap();
  await expect.poll(() => keys('inKey')).toBe(before - 20);
  await graph.rest();
  expect(await drawnDb(graph, 659.26)).toBeCloseTo(-12, 0);
  expect(await drawnDb(graph, 698.46)).toBeCloseTo(12, 0);
  await expect(page.getByTestId('key-chip')).toContainText('C major, edited');
});

test('a scale with no notes is flat, and says so', async ({ app, graph, page }) => {
  const empty = { ...buildScale(0, 'major'), notes: Array(12).fill(false) };
  await app.open({ state: stateWith([COMB], empty) });
  await expect(page.getByText('Scale has no notes')).toBeVisible();
  expect(await drawnDb(graph, 659.26)).toBeCloseTo(0, 1);
});

test('a 1-cent peak keeps its height at any zoom, between its envelopes', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ ...COMB, harmonicWidthCents: 1 }]) });
  const top = async (path) => {
    const highest = Math.min(...(await graph.path(path)).map(({ y }) => y));
    return ((await graph.box()).height / 2 - highest) / (await graph.pointsPerDb());
  };
  await app.touch.tap(await graph.node());
  await expect(page.getByTestId('band-shape')).toHaveAttribute('d', /^M/);
  expect(await top('response-curve')).toBeCloseTo(12, 1);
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
  expect(await drawnDb(graph, 1000)).toBeCloseTo(0, 1);
  expect(await drawnDb(graph, 1000, 'side-curve')).toBeCloseTo(9, 0);
});

test('a node beyond the range waits at the edge, and can be grabbed', async ({ app, graph }) => {
  await app.open({ state: stateWith([{ gainDb: 20 }]) });
  await setTool(app, 'Graph range: ±6 dB');
  const node = await graph.node();
  expect(node.y).toBeCloseTo((await graph.box()).y + 20, 0);
  await app.touch.drag(node, offset(node, 0, 5.5 * (await graph.pointsPerDb(6))));
  await graph.expectBand().toMatchObject({ gainDb: expect.closeTo(4, 1) });
});

test('the spectrum shows before and after, and Freeze names its peaks', async ({
  app,
  graph,
  page,
  player,
}) => {
  const state = stateWith([{ freqHz: 466.16, gainDb: -12, q: 4 }]);
  await player.start({ state });
  await player.open(chordFile(41.2, 49, 466.16));
  if (await app.button('Play').isVisible()) await app.button('Play').tap();
  const { height } = await graph.box();
  const level = (freqHz, path) => drawnDb(graph, freqHz, `spectrum-${path}`);
  const dip = async () =>
    Math.min(await level(41.2, 'after'), await level(49, 'after')) - (await level(45, 'after'));
  await expect
    .poll(async () => (await graph.path('spectrum-after')).some(({ y }) => y < 0.7 * height))
    .toBe(true);
  await expect.poll(dip).toBeGreaterThan(3);
  await expect
    .poll(async () => (await level(466.16, 'before')) - (await level(466.16, 'after')))
    .toBeGreaterThan(3);

  await setTool(app, 'Spectrum: Frozen');
  await app.button('Pause').tap();
  const label = (name) => page.getByRole('button', { name: `narrow band at ${name}` });
  await expect(label('E1, 3rd · in key')).toBeVisible();
  await expect(label('G1, 5th · in key')).toBeVisible();
  await app.touch.tap(await centre(label('A♯4, out of key')));
  await graph.expectBand(1).toMatchObject({ freqHz: expect.closeTo(466, -0.7), q: 16 });
  await player.open({ ...chordFile(200), name: 'other.wav' });
  await expect(label('G1')).toBeHidden();
});

test('a dynamic band moves on the graph as it acts', async ({ app, graph, player }) => {
  const dynamics = { ...defaultDynamics(), thresholdDb: -30, ratio: 4 };
  await player.start({ state: stateWith([{ dynamics }]) });
  await player.open(chordFile(1000));
  await app.touch.tap(await graph.node());
  if (await app.button('Play').isVisible()) await app.button('Play').tap();
  await expect.poll(async () => (await graph.path('dynamic-shape')).length).toBeGreaterThan(0);
  await expect.poll(() => drawnDb(graph, 1000, 'dynamic-shape')).toBeCloseTo(-9, 0);
});
