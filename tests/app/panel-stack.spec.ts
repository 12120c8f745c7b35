import { expect, stateWith, test } from '../support/fixtures';
import { openBandEditor, openPanel } from '../support/panels';
import { centre, offset } from '../support/touch';

test.use({ withAudio: false });

const topOf = async (panel) => (await panel.root.boundingBox()).y;
const header = (panel) => centre(panel.root.getByRole('heading').first());

test('the newest panel comes into view, and each has a close button @both', async ({ app }) => {
  await app.open();
  const master = await openPanel(app, 'Master');
  await master.toggle('Bass mono').scrollIntoViewIfNeeded();
  const key = await openPanel(app, 'Key');
  await expect(key.button('Detect')).toBeInViewport();
  await key.button('Close Key & Scale').tap();
  await expect(key.root).toBeHidden();
  await expect(master.button('Close Master')).toBeInViewport();
});

test('a panel follows a swipe down, and closes when it is long enough @both', async ({ app }) => {
  await app.open();
  const master = await openPanel(app, 'Master');
  await master.button('Close Master').tap({ trial: true });
  const [from, restingAt] = [await header(master), await topOf(master)];

  await app.touch.down(from);
  await app.touch.move(offset(from, 0, 47), 16);
  await expect.poll(() => topOf(master)).toBeCloseTo(restingAt + 40, 0);
  await app.touch.hold(200);
  await app.touch.up();
  await expect.poll(() => topOf(master)).toBe(restingAt);

  await app.touch.down(from);
  await app.touch.move(offset(from, 0, 140));
  await app.touch.cancel();
  await expect.poll(() => topOf(master)).toBe(restingAt);

  await app.touch.drag(from, offset(from, 0, 140));
  await expect(master.root).toBeHidden();
});

test('a swipe on the body scrolls back to the top first, and closes from there', async ({
  app,
  page,
}) => {
  await app.open();
  const master = await openPanel(app, 'Master');
  const key = await openPanel(app, 'Key');
  const stack = page.getByTestId('panel-stack');
  await key.button('D').tap({ trial: true });
  const from = await centre(key.button('D'));
  const scrollTop = () => stack.evaluate((view) => view.scrollTop);

  await stack.evaluate(async (view) => {
    view.scrollTop = 40;
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  });
  await app.touch.drag(from, offset(from, 0, 120));
  await expect.poll(scrollTop).toBe(0);
  await key.button('D').tap({ trial: true });

  await app.touch.drag(from, offset(from, 0, 120));
  await expect(key.root).toBeHidden();
  await expect(master.root).toBeVisible();
  await openPanel(app, 'Key');
  await expect(key.button('D')).toHaveAttribute('aria-pressed', 'true');
});

test('a panel’s button shows it when it is scrolled away, and then closes it @both', async ({
  app,
}) => {
  await app.open();
  const master = await openPanel(app, 'Master');
  await openPanel(app, 'Key');
  await expect(master.button('Close Master')).not.toBeInViewport();
  await app.button('Master').tap();
  await expect(master.button('Close Master')).toBeInViewport();
  await app.button('Master').tap();
  await expect(master.root).toBeHidden();
});

test('the keyboard is offered while there is a resonator, and takes turns with the panels', async ({
  app,
}) => {
  await app.open({ state: stateWith([{ type: 'harmonicResonator' }]) });
  const keys = await openPanel(app, 'Keys');
  const editor = await openBandEditor(app);
  await expect(keys.root).toBeHidden();
  await app.button('Keys').tap();
  await expect(keys.root).toBeVisible();
  await expect(editor.root).toBeHidden();
  await app.button('Band').tap();
  await editor.pick('Type', 'Bell');
  await expect(app.button('Keys')).toBeHidden();
  await app.button('Band').tap();
  await expect(editor.root).toBeHidden();
  await expect(keys.root).toBeHidden();
});
