import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { near } from '../support/near';
import { centre, offset } from '../support/touch';

test.use({ withAudio: false });

const [G_SHARP, G_SHARP5_HZ] = [8, 830.6];
/** So wide that every note in view gets nearly its whole gain. */
const COMB = { type: 'harmonicBell', freqHz: 632, q: 0.1, inKeyGainDb: 8, outKeyGainDb: -10 };

const expectScale = (app) => expect.poll(async () => (await app.saved()).scaleSlots[0].scale);

test.beforeEach(async ({ app, graph }) => {
  await app.open({ state: stateWith([COMB], buildScale(9, 'minor')) });
  await graph.zoom();
});

/** The place on the plot for a gain at the leading note. */
const atLeadingNote = async (graph, db) => ({
  x: await graph.xOf(G_SHARP5_HZ),
  y: (await graph.at(0, 0.5)).y - db * (await graph.pointsPerDb()),
});

test('a tooth pulled by its middle selects its band and sets its amount, and a double tap resets it', async ({
  app,
  graph,
  page,
}) => {
  const readout = page.getByTestId('readout');
  await app.touch.down(await atLeadingNote(graph, -6));
  await app.touch.move(await atLeadingNote(graph, -11));
  await expect(readout).toHaveText(/Every G♯.*7th.*out of key.*150% · −15\.0 dB here/);
  await app.touch.move(await atLeadingNote(graph, -6.2));
  await expect(readout).toContainText('100%');
  await app.touch.move(await atLeadingNote(graph, 3.8));
  await app.touch.up();
  await expect(page.getByTestId('tooth-tips')).toBeVisible();
  await expectScale(app).toMatchObject({ noteAmounts: [1, 1, 1, 1, 1, 1, 1, 1, 0, 1, 1, 1] });

  await app.touch.doubleTap(await atLeadingNote(graph, 0));
  await expectScale(app).not.toHaveProperty('noteAmounts');
  await app.button('Undo').tap();
  await expectScale(app).toHaveProperty(['noteAmounts', G_SHARP], 0);
  await app.button('Undo').tap();
  await expect(app.button('Undo')).toBeDisabled();
  await graph.expectBands().toMatchObject([COMB]);
});

test('two fingers pull two teeth, and a key pulls the tooth under the node', async ({
  app,
  graph,
  page,
}) => {
  const perDb = await graph.pointsPerDb();
  const teeth = [
    await atLeadingNote(graph, -7),
    { ...(await atLeadingNote(graph, 6)), x: await graph.xOf(440) },
  ];
  await app.touch.down(...teeth);
  await app.touch.move([offset(teeth[0], 0, -5 * perDb), offset(teeth[1], 0, -4 * perDb)]);
  await expect(page.getByTestId('readout')).toHaveText(/G♯ 50%.*A 150%/);
  await app.touch.up();
  const key = { ...(await centre(page.getByTestId('note-strip'))), x: await graph.xOf(659.3) };
  await Promise.all([app.touch.down(key), app.touch.move(offset(key, 0, -6 * perDb), 1)]);
  await app.touch.up();
  await expectScale(app).toMatchObject({
    noteAmounts: [1, 1, 1, 1, 1.75, 1, 1, 1, 0.5, 1.5, 1, 1],
  });
  await graph.expectBands().toMatchObject([COMB]);
});

test('a held key fills, then says what it did, with Undo', async ({ app, graph, page }) => {
  const { y } = await centre(page.getByTestId('note-strip'));
  const notice = page.getByRole('status');
  const shown = page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const hold = document.querySelector('[data-testid=held-key]');
          if (hold) resolve(hold.textContent);
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  await app.touch.down({ x: await graph.xOf(G_SHARP5_HZ), y });
  expect(await shown).toBe('Hold to add G♯');
  await expect(notice).toContainText('Added G♯ to the scale');
  await app.touch.up();
  await expectScale(app).toHaveProperty(['notes', G_SHARP], true);
  await graph.expectBands().toMatchObject([COMB]);

  await notice.getByRole('button', { name: 'Undo' }).tap();
  await expectScale(app).toHaveProperty(['notes', G_SHARP], false);
  await expect(app.button('Undo')).toBeDisabled();
});

test('a held key’s Undo leaves a later edit alone @tablet', async ({ app, graph, page }) => {
  const { y } = await centre(page.getByTestId('note-strip'));
  const undo = page.getByRole('status').getByRole('button', { name: 'Undo' });
  await app.touch.down({ x: await graph.xOf(880), y });
  await expect(page.getByRole('status')).toContainText('Took A out of the scale');
  await app.touch.up();
  const node = await graph.node();
  await app.touch.drag(node, offset(node, 0, -4 * (await graph.pointsPerDb())), 2);
  await undo.tap();
  await expectScale(app).toHaveProperty(['notes', 9], true);
  await graph.expectBand().toMatchObject({ inKeyGainDb: near(12, 0.1) });
});
