import { expect, stateWith, test } from '../support/fixtures';
import { controlsIn, expectSaved, firstBand, openPanel, panelRegion } from '../support/panels';
import { centre, offset } from '../support/touch';
import { setTool, tapInToolbar } from '../support/tools';

test.use({ withAudio: false });

const barIn = (app) =>
  controlsIn(app, app.graph.page().getByRole('group', { name: 'Selected band' }));

async function barWithBand(app) {
  await app.open();
  const bar = barIn(app);
  await bar.button('Add band').tap();
  return bar;
}

test('edits the selected band with panels closed @both', async ({ app, page }) => {
  const bar = await barWithBand(app);
  await bar.type('Q', '4');
  const from = await centre(bar.value('Q'));
  await app.touch.drag(from, offset(from, -63));
  await expect(bar.value('Q')).toContainText('2.01');
  await app.button('Undo').tap();
  await expect(bar.value('Q')).toContainText('4.00');

  await bar.pick('Type', 'Low cut');
  const slope = await centre(bar.value('Slope'));
  await app.touch.drag(slope, offset(slope, 45));
  await expect(bar.value('Slope')).toContainText('24');
  await bar.value('Slope').tap();
  await bar.submit('18');
  await expect(bar.dialog.getByRole('alert')).toHaveText('Use one of 6, 12, 24, 48.');
  await bar.submit('48');
  await bar.button('Solo').tap();
  await expectSaved(app, firstBand, { type: 'lowCut', slopeDbOct: 48, solo: true });
  await expect(panelRegion(page, 'Band')).toBeHidden();

  await bar.button('Delete band').tap();
  await expectSaved(app, (state) => state, { bands: [] });
});

const HARMONIC = { type: 'harmonicBell', freqHz: 440, inKeyGainDb: 6, outKeyGainDb: -4, q: 0.7 };

test('shows a harmonic band’s gains and width at every size', async ({ app, graph, page }) => {
  await app.open({ state: stateWith([HARMONIC]) });
  await app.touch.tap(await graph.node());
  const bar = barIn(app);
  async function expectValues(width, height) {
    await page.setViewportSize({ width, height });
    await graph.rest();
    await expect(bar.root).toContainText(/\+6.0.*In key−4.0.*Out.*40.*Width/);
    for (const label of ['Type', 'Follows', 'In-key gain', 'Out-of-key gain', 'Harmonic width']) {
      await expect(bar.value(label)).toBeInViewport({ ratio: 0.99 });
    }
  }
  await expectValues(320, 568);
  await expectValues(375, 667);
  await openPanel(app, 'Master');
  await expectValues(667, 375);
  await expectValues(744, 1133);
  await expectValues(1024, 768);
  await expect(bar.root).toContainText(/440.0 HzA4.*0.70Q/);

  await bar.pick('Follows', 'Chords');
  await expect(bar.root).toContainText(/\+6.0.*Chord0.0.*Key−4.0.*Out/);
  await expectSaved(app, firstBand, { follows: 'chords' });

  await page.setViewportSize({ width: 320, height: 568 });
  await (await openPanel(app, 'Band')).type('Amount', '50');
  await expectSaved(app, firstBand, { inKeyGainDb: 3, outKeyGainDb: -2 });
});

test('the first band points to the harmonic types, whose picker leaves the curve in view @both', async ({
  app,
  graph,
  page,
}) => {
  await app.open();
  await app.touch.tap(await graph.at(0.5, 0.5));
  const hint = page.getByText('Tap the type for bands that follow the key');
  await expect(hint).toBeVisible();
  const bar = barIn(app);
  await bar.value('Type').tap();
  const [plot, title] = [await graph.box(), await bar.dialog.getByRole('heading').boundingBox()];
  expect(title.y).toBeGreaterThan(plot.y + 0.85 * plot.height);
  await bar.dialog.getByRole('button', { name: 'Close' }).tap();
  await expect(hint).toBeHidden();
});

test('Fine slows a value in the bar, down to the steps beside zero', async ({ app }) => {
  const bar = await barWithBand(app);
  await setTool(app, 'Fine');
  const from = await centre(bar.value('Gain'));
  await app.touch.drag(from, offset(from, 25));
  await expectSaved(app, firstBand, { gainDb: 0.2 });
});

test('on/off, channel, Duplicate and Delete act on every selected band, each as one step @both', async ({
  app,
  graph,
  page,
}) => {
  const bands = [100, 1000, 5000].map((freqHz) => ({ freqHz, gainDb: 6 }));
  await app.open({ state: stateWith(bands) });
  await setTool(app, 'Select');
  for (const index of [0, 2]) await app.touch.tap(await graph.node(index));
  const bar = barIn(app);
  await bar.button('Side').tap();
  await bar.toggle('Enable 2 bands').tap();
  const changed = { channel: 'side', enabled: false };
  await graph.expectBands().toMatchObject([changed, { channel: 'stereo', enabled: true }, changed]);

  await tapInToolbar(app, 'Duplicate 2 bands');
  const copies = [100, 5000].map((freqHz) => ({ ...changed, freqHz, gainDb: 6 }));
  await graph.expectBands().toMatchObject([...bands, ...copies]);
  const editor = await openPanel(app, 'Band');
  await editor.button('Mid').tap();
  await graph
    .expectBands()
    .toMatchObject([changed, {}, changed, { channel: 'mid' }, { channel: 'mid' }]);
  await editor.button('Delete 2 bands').tap();
  const nodes = page.getByTestId(/^band-node-/);
  await expect(nodes).toHaveCount(3);
  for (const count of [5, 5, 3]) {
    await app.button('Undo').tap();
    await expect(nodes).toHaveCount(count);
  }
});

test('a full EQ refuses a duplicate @tablet', async ({ app, page }) => {
  await app.open({ state: stateWith(Array.from({ length: 16 }, () => ({}))) });
  const editor = await openPanel(app, 'Band');
  await editor.button('Next band').tap();
  await editor.button('Duplicate band').tap();
  await expect(page.getByRole('status')).toContainText('Maximum 16 bands');
  await expect(app.button('Undo')).toBeDisabled();
});
