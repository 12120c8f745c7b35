import { expect, test } from '../support/fixtures';
import { tapInToolbar } from '../support/tools';
import { centre, offset } from '../support/touch';

test('each start adds one band and auto gain as one undo step, and the 0 dB line stays free', async ({
  app,
  graph,
  player,
}) => {
  await player.start();
  await test.step('a tap that just misses a start adds nothing', async () => {
    await app.touch.tap(offset(await centre(app.button('Bring out the key')), 0, -28));
    await graph.rest();
    await expect(app.button('Undo')).toBeDisabled();
  });
  for (const [name, band] of [
    ['Bring out the key', { follows: 'key', inKeyGainDb: 6 }],
    ['Follow the chords', { follows: 'chords', inKeyGainDb: 6 }],
    ['Even the notes', { dynamics: { enabled: true, eachNote: true } }],
  ]) {
    await app.button(name).tap();
    await expect.poll(app.saved).toMatchObject({
      bands: [{ type: 'harmonicBell', keepAttacks: true, keepTone: true, ...band }],
      master: { autoGain: true },
    });
    await expect(app.button(name)).toHaveCount(0);
    await app.button('Undo').tap();
    await graph.expectBands().toEqual([]);
    expect((await app.saved()).master.autoGain).toBeFalsy();
  }
  await app.touch.tap(await graph.at(0.5, 0.5));
  await graph.expectBands().toMatchObject([{ type: 'bell', gainDb: 0 }]);

  await test.step('Delete all bands brings the starts back, as one undo step', async () => {
    await app.touch.tap(await graph.at(0.8, 0.5));
    await graph.expectBands().toHaveLength(2);
    await tapInToolbar(app, 'Delete all bands');
    await expect(app.button('Bring out the key')).toBeVisible();
    await app.button('Undo').tap();
    await graph.expectBands().toHaveLength(2);
  });
});
