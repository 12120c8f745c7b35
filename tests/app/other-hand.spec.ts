import { expect, stateWith, test } from '../support/fixtures';
import { expectSaved } from '../support/panels';
import { centre, offset } from '../support/touch';

test.use({ withAudio: false });

const expectOn = (button, on) => expect(button).toHaveAttribute('aria-pressed', String(on));

/** Taps with one more finger, while the others stay down. */
async function tapWithOtherHand(app, button) {
  const point = await centre(button);
  await Promise.all([app.touch.down(point), app.touch.liftLast()]);
}

test('the other hand presses Bypass, Delta, A/B and Fine, and the drag goes on @both', async ({
  app,
  graph,
}) => {
  await app.open({ state: stateWith([{}]) });
  const [node, perDb] = [await graph.node(), await graph.pointsPerDb()];
  await app.touch.down(node);
  await app.touch.move(offset(node, 0, -6 * perDb));

  await tapWithOtherHand(app, app.button('Tools'));
  for (const name of ['Bypass', 'Delta']) {
    for (const on of [true, false]) {
      await tapWithOtherHand(app, app.button(name));
      await expectOn(app.button(name), on);
    }
  }
  for (const side of ['A', 'B']) await tapWithOtherHand(app, app.button(`A/B: ${side}`));
  await app.touch.move(offset(node, 0, -9 * perDb));
  await tapWithOtherHand(app, app.button('Fine'));
  await expectOn(app.button('Fine'), true);
  await app.touch.move(offset(node, 0, -19 * perDb));
  await app.touch.up();
  await graph.expectBands().toMatchObject([{ gainDb: expect.closeTo(10, 0) }]);

  await app.button('Undo').tap();
  await graph.expectBands().toMatchObject([{ gainDb: 0 }]);
});

test('Undo, Delete and Add under the other hand end the drag, and then act @tablet', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state: stateWith([{ freqHz: 100 }]) });
  const perDb = await graph.pointsPerDb();
  async function pressInDrag(...buttons) {
    const node = await graph.node();
    await app.touch.down(node);
    await app.touch.move(offset(node, 0, -6 * perDb), 2);
    for (const button of buttons) {
      await expect(button).toBeEnabled();
      await tapWithOtherHand(app, button);
    }
    await app.touch.move(offset(node, 0, -12 * perDb), 2);
    await app.touch.up();
  }
  await pressInDrag(app.button('Undo'));
  await graph.expectBands().toMatchObject([{ gainDb: 0 }]);
  await expect(app.button('Redo')).toBeEnabled();

  await pressInDrag(page.getByRole('button', { name: /^Delete/ }), app.button('Add band'));
  await graph.expectBands().toMatchObject([{ gainDb: 0 }]);
  for (const bands of [[], [{ freqHz: 100, gainDb: 6 }], [{ freqHz: 100, gainDb: 0 }]]) {
    await app.button('Undo').tap();
    await graph.expectBands().toMatchObject(bands);
  }
});

for (const name of ['Bypass', 'Delta']) {
  test(`holding ${name} is momentary, and a tap or a key latches it`, async ({ app }) => {
    await app.open();
    await app.button('Tools').tap();
    const button = app.button(name);
    async function holdAndLift(from) {
      const point = await centre(button);
      await app.touch.down(point);
      await expectOn(button, !from);
      await app.touch.move(offset(point, 0, 18));
      await app.touch.hold(500);
      await expectOn(button, !from);
      await app.touch.up();
      await expectOn(button, from);
    }
    await holdAndLift(false);
    await app.touch.tap(await centre(button));
    await expectOn(button, true);
    await holdAndLift(true);
    await button.press('Enter');
    await expectOn(button, false);
  });
}

test('a node is dragged while Bypass is held', async ({ app, graph }) => {
  await app.open({ state: stateWith([{}]) });
  const [bypass, node] = [await centre(app.button('Bypass')), await graph.node()];
  await app.touch.down(bypass);
  await app.touch.down(node);
  await app.touch.move([bypass, offset(node, 0, -6 * (await graph.pointsPerDb()))]);
  await app.touch.hold(500);
  await app.touch.liftLast();
  await expectOn(app.button('Bypass'), true);
  expect((await app.saved()).bypass).toBe(false);
  await app.touch.up();
  await expectSaved(app, (state) => state, {
    bypass: false,
    bands: [{ gainDb: expect.closeTo(6, 0) }],
  });
});

test.describe(() => {
  test.use({ withAudio: true });

  test('Auto gain shows its offset, and is one undo step', async ({ app, page }) => {
    await app.open({ state: stateWith([{ freqHz: 300, gainDb: 12, q: 0.3 }]) });
    await app.button('Auto gain').tap();
    await expect(page.getByTestId('auto-gain')).toHaveText(/^−\d+\.\d$/);
    await expectSaved(app, (state) => state.master, { autoGain: true });
    await app.button('Undo').tap();
    await expectOn(app.button('Auto gain'), false);
  });
});
