import { expect, stateWith, test } from '../support/fixtures';
import { openBandEditor, openPanel } from '../support/panels';
import { centre, offset } from '../support/touch';
import { setTool } from '../support/tools';

test.use({ withAudio: false });

const valueOf = async (slider) => Number(await slider.getAttribute('aria-valuenow'));

async function gainSlider(app) {
  await app.open({ state: stateWith([{ gainDb: 6 }]) });
  const editor = await openBandEditor(app);
  const slider = editor.slider('Gain');
  await slider.scrollIntoViewIfNeeded();
  return { editor, slider, farFromThumb: offset(await centre(slider), -100) };
}

test('moves from where it is, applies live, and undoes as one step', async ({ app }) => {
  const { slider, farFromThumb } = await gainSlider(app);
  const dbPerPoint = 48 / ((await slider.boundingBox()).width - 18);
  await app.touch.tap(farFromThumb);
  await app.touch.down(farFromThumb);
  expect(await valueOf(slider)).toBe(6);
  await app.touch.move(offset(farFromThumb, 65));
  await expect.poll(() => valueOf(slider)).toBeCloseTo(6 + 60 * dbPerPoint, 0);
  await app.touch.move(offset(farFromThumb, 200, 40));
  await app.touch.up();
  await expect.poll(() => valueOf(slider)).toBe(24);

  await app.button('Undo').tap();
  await expect.poll(() => valueOf(slider)).toBe(6);
});

test('a cancelled drag still ends its undo step', async ({ app }) => {
  const { slider, farFromThumb } = await gainSlider(app);
  await app.touch.down(farFromThumb);
  await app.touch.move(offset(farFromThumb, 60));
  await app.touch.cancel();
  await expect.poll(() => valueOf(slider)).toBeGreaterThan(10);
  await app.button('Undo').tap();
  await expect.poll(() => valueOf(slider)).toBe(6);
});

test('a drag that starts on the value slides, and opens no dialog', async ({ app, page }) => {
  const { editor, slider } = await gainSlider(app);
  const from = await centre(editor.value('Gain'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x - 16, from.y, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => valueOf(slider)).toBeLessThan(6);
  await expect(editor.dialog).toBeHidden();
  await editor.value('Gain').tap();
  await expect(editor.dialog).toBeVisible();
});

test('leaves a vertical drag to the scroll view', async ({ app, page }) => {
  await app.open({ state: stateWith([{ gainDb: 6 }]) });
  await openPanel(app, 'Key');
  await openPanel(app, 'Master');
  const slider = (await openBandEditor(app)).slider('Frequency');
  const from = await centre(slider);
  await app.touch.drag(from, offset(from, 8, -100));
  const scrolled = () => page.getByTestId('panel-stack').evaluate((stack) => stack.scrollTop);
  await expect.poll(scrolled).toBeGreaterThan(50);
  expect(await valueOf(slider)).toBe(1000);
});

test('takes the keyboard', async ({ app }) => {
  const { editor, slider } = await gainSlider(app);
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '+6.5 dB');
  await slider.press('Home');
  await expect(slider).toHaveAttribute('aria-valuetext', '−24.0 dB');
  await editor.slider('Frequency').press('PageDown');
  await expect(editor.value('Frequency')).toContainText('500.0 Hz');
});

test('Fine makes it ten times slower', async ({ app }) => {
  const { slider, farFromThumb } = await gainSlider(app);
  const dbPerPoint = 48 / ((await slider.boundingBox()).width - 18);
  await setTool(app, 'Fine');
  await app.touch.drag(farFromThumb, offset(farFromThumb, 105));
  await expect.poll(() => valueOf(slider)).toBeCloseTo(6 + 10 * dbPerPoint, 0);
});
