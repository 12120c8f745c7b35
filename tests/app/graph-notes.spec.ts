import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { near } from '../support/near';
import { centre, offset } from '../support/touch';

const [G_SHARP, G_SHARP5_HZ] = [8, 830.6];
/** So wide that every note in view gets nearly its whole gain. */
const COMB = { type: 'harmonicBell', freqHz: 632, q: 0.1, inKeyGainDb: 8, outKeyGainDb: -10 };

const expectScale = (app) => expect.poll(async () => (await app.saved()).scaleSlots[0].scale);

test.beforeEach(async ({ app, graph, page }) => {
  await app.open({ state: stateWith([COMB], buildScale(9, 'minor')) });
  await app.touch.tap(await graph.node());
  await graph.zoom();
  await expect(page.getByTestId('tooth-tips')).toBeVisible();
});

/** The place on the plot for a gain at the leading note. */
const atLeadingNote = async (graph, db) => ({
  x: await graph.xOf(G_SHARP5_HZ),
  y: (await graph.at(0, 0.5)).y - db * (await graph.pointsPerDb()),
});

test('a pulled tooth sets its note’s amount, and a double tap resets it', async ({
  app,
  graph,
  page,
}) => {
  const readout = page.getByTestId('readout');
  await app.touch.down(await atLeadingNote(graph, -10));
  await app.touch.move(await atLeadingNote(graph, -15));
  await expect(readout).toHaveText(/Every G♯.*7th.*out of key.*150% · −15\.0 dB here/);
  await app.touch.move(await atLeadingNote(graph, -10.2));
  await expect(readout).toContainText('100%');
  await app.touch.move(await atLeadingNote(graph, -0.2));
  await app.touch.up();
  await expectScale(app).toMatchObject({ noteAmounts: [1, 1, 1, 1, 1, 1, 1, 1, 0, 1, 1, 1] });

  await app.touch.doubleTap(await atLeadingNote(graph, 0));
  await expectScale(app).not.toHaveProperty('noteAmounts');
  await app.button('Undo').tap();
  await expectScale(app).toHaveProperty(['noteAmounts', G_SHARP], 0);
  await app.button('Undo').tap();
  await expect(app.button('Undo')).toBeDisabled();
  await graph.expectBands().toMatchObject([COMB]);
});

test('a resting finger slows the pull', async ({ app, graph }) => {
  const rest = await graph.at(0.15, 0.9);
  await app.touch.drag(
    [await atLeadingNote(graph, -10), rest],
    [await atLeadingNote(graph, 0), rest],
  );
  await expectScale(app).toHaveProperty(['noteAmounts', G_SHARP], 0.9);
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
