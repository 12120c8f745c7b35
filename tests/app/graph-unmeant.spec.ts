import { expect, stateWith, test } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { setTool } from '../support/tools';
import { centre, offset } from '../support/touch';

test('two fingers on a peak’s name zoom, and add no band', async ({ app, graph, page, player }) => {
  await player.start();
  await player.open(toneFile('b-flat.wav', { freqHz: 466, rate: 8000 }));
  await setTool(app, 'Spectrum: Whole song');
  const name = page.getByRole('button', { name: /band at A♯4/ });
  const at = await centre(name);
  await app.touch.drag([at, offset(at, 70)], [offset(at, -35), offset(at, 105)]);
  await graph.rest();
  expect((await graph.view()).span).toBeCloseTo(Math.log2(1000) / 2, 1);
  await app.touch.tap(await centre(name), offset(await centre(name), 90));
  await expect(page.getByTestId('overview-strip')).toBeHidden();
  await graph.rest();
  await expect(app.node(0)).toBeHidden();
  await name.press('Enter');
  await graph.expectBands().toHaveLength(1);
});

test('fingers on a message add no band, and two don’t press its button', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith() });
  await graph.zoom();
  const message = page.getByTestId('toast').filter({ hasText: 'Took A out' });
  const { y } = await centre(page.getByTestId('note-strip'));
  await app.touch.down({ x: await graph.xOf(880), y });
  await expect(message).toBeVisible();
  await app.touch.up();

  const overview = page.getByTestId('overview-strip');
  const text = () => centre(message.getByText('Took A out'));
  await app.touch.tap(await text());
  await app.touch.tap(await centre(message.getByRole('button')), offset(await text(), 0, 70));
  await expect(overview).toBeHidden();
  await app.touch.tap(await text(), offset(await text(), 30, 60));
  await expect(overview).toBeVisible();
  const { bands, scaleSlots } = await app.saved();
  expect([bands, scaleSlots[0].scale.notes[9]]).toEqual([[], false]);
});
