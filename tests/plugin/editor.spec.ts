import { expect } from '@playwright/test';
import { renderDemoLoop } from '../../packages/audio/src/demo';
import { responseDb } from '../../packages/core/src';
import { DUCKING_BAND, twoKeys } from '../audio/support/sessions';
import { tone, withBands } from '../audio/support/sound';
import { centre, offset } from '../support/touch';
import { test } from './fixtures';

const RATE = 48_000;
const SMALLEST = [480, 320];

const button = (editor, name) => editor.getByRole('button', { name });

/** Adds a band with a tap, and drags it up. */
async function boost(daw, editor, dx = 0, index = 0) {
  const node = editor.getByTestId(`band-node-${index}`);
  await daw.touch.tap(offset(await centre(editor.getByTestId('eq-graph')), dx));
  const from = await centre(node);
  await daw.touch.drag(from, offset(from, 0, -50));
}

test('check 12: bands set by touch come back with the project, and add no latency', async ({
  daw,
}) => {
  await daw.add();
  const editor = await daw.show();
  await boost(daw, editor, -200);
  await boost(daw, editor, 200, 1);
  await expect
    .poll(async () => (await daw.state()).bands.filter((band) => band.gainDb > 2))
    .toHaveLength(2);
  await daw.hide();
  const saved = JSON.stringify(await daw.state());
  const impulse = Array.from({ length: 4096 }, (_, i) => (i === 300 ? 0.25 : 0));
  const before = await daw.bounce({ state: JSON.parse(saved), samples: impulse });

  await daw.open();
  await daw.add();
  await daw.node('setState', JSON.parse(saved));
  const state = await daw.state();
  expect(state).toEqual(JSON.parse(saved));
  expect(await daw.node('getCompensationDelay')).toBe(0);
  const after = await daw.bounce({ state, samples: impulse });
  expect(after).toEqual(before);
  expect(after.findIndex((sample) => sample !== 0)).toBe(300);
  expect(Math.max(...after)).toBe(after[300]);

  const freqHz = Math.round(state.bands[1].freqHz);
  const [gainDb] = responseDb(state, RATE, [freqHz], 'mid');
  await expect((await daw.show()).getByTestId('band-node-1')).toBeVisible();
  await daw.touch.tap({ x: 1, y: 1 });
  await daw.loop(tone(freqHz, -20, 1, RATE));
  await daw.expectOutput(gainDb - 20);
  expect(await daw.state()).toEqual(state);
});

test('two instances stay apart, from each other and from the app’s data', async ({ daw, page }) => {
  await page.evaluate(
    () => (localStorage.state = localStorage.presets = localStorage.settings = 'the app’s'),
  );
  await daw.add();
  await daw.add(withBands({ freqHz: 5000, gainDb: -3 }));
  const [first, second] = [await daw.show(0, SMALLEST), await daw.show(1, [700, 500])];
  const untouched = await daw.state(1);
  await boost(daw, first);
  await expect.poll(async () => (await daw.state()).bands[0]?.gainDb).toBeGreaterThan(2);
  expect(await daw.state(1)).toEqual(untouched);
  await expect(button(second, 'Undo')).toBeDisabled();
  await expect(second.getByRole('button', { name: /^(Play|Open file)$/ })).toHaveCount(0);

  await button(second, /^Presets/).tap();
  await button(second, /^Save as/).tap();
  await second.getByRole('textbox').last().fill('Darker');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => page.evaluate(`localStorage['musical-eq-plugin:presets']`))
    .toContain('Darker');
  const stored = await page.evaluate(() => Object.entries(localStorage));
  expect(
    stored.filter(([key]) => !key.startsWith('musical-eq-plugin:')).map(([, text]) => text),
  ).toEqual(Array(3).fill('the app’s'));
  expect(await page.evaluate('[history.length, document.styleSheets.length, keys]')).toEqual([
    2,
    1,
    [],
  ]);
});

test('the host gets the keys that the editor doesn’t use, and all while it has the focus', async ({
  daw,
  page,
}) => {
  await daw.add();
  const editor = await daw.show(0, [800, 600]);
  await boost(daw, editor);
  await page.evaluate('host.guis[0].focus()');
  for (const key of ['Space', 'r', 'Delete']) await page.keyboard.press(key);
  await expect.poll(async () => (await daw.state()).bands).toEqual([]);
  expect(await page.evaluate('keys.splice(0)')).toEqual([' ', 'r']);

  await button(editor, 'Undo').tap();
  await page.mouse.click(1000, 700);
  await page.keyboard.press('Delete');
  expect(await page.evaluate('keys')).toEqual(['Delete']);
  await expect.poll(async () => (await daw.state()).bands).toHaveLength(1);
});

test('the editor follows automation and a new state, and neither a drag nor Undo takes it back', async ({
  daw,
}) => {
  await daw.add(twoKeys());
  const editor = await daw.show();
  const from = await centre(editor.getByTestId('band-node-0'));
  await daw.touch.down(from);
  for (let step = 1; step <= 10; step++) {
    await Promise.all([
      daw.touch.move(offset(from, 10 * step), 1),
      daw.automate('outputGainDb', -step),
    ]);
  }
  await daw.automate('activeSlot', 1);
  await daw.touch.up();
  await expect(editor.getByTestId('key-chip')).toContainText(/C min/);
  await expect.poll(async () => (await daw.state()).bands[0].freqHz).toBeGreaterThan(600);
  await daw.touch.drag(await centre(editor.getByTestId('band-node-0')), from);
  expect(await daw.state()).toMatchObject({ activeSlot: 1, master: { outputGainDb: -10 } });
  for (let step = 0; step < 2; step++) await button(editor, 'Undo').tap();
  await expect.poll(async () => (await daw.state()).bands).toEqual(twoKeys().bands);
  expect(await daw.state()).toMatchObject({ activeSlot: 1, master: { outputGainDb: -10 } });

  const other = withBands({ freqHz: 100 }, { freqHz: 4000 });
  await daw.node('setState', other);
  await expect(editor.getByTestId('band-node-1')).toBeVisible();
  expect(await daw.state()).toEqual(other);
});

test('an editor that opens later can change what the host has automated', async ({ daw }) => {
  await daw.add(twoKeys());
  await daw.automate('bypass', 1);
  await expect.poll(daw.state).toMatchObject({ bypass: true });
  const editor = await daw.show();
  await editor.getByRole('button', { name: 'Bypass' }).tap();
  await expect.poll(daw.state).toMatchObject({ bypass: false });
});

test('a band says when it has no sidechain, and the graph draws one that is there', async ({
  daw,
}) => {
  await daw.add(withBands(DUCKING_BAND));
  const editor = await daw.show();
  await daw.touch.tap(await centre(editor.getByTestId('band-node-0')));
  await editor.getByRole('button', { name: 'Band', exact: true }).tap();
  await expect(editor.getByText('No sidechain').first()).toBeAttached();
  await expect(editor.getByTestId('second-line')).toHaveCount(0);
  await daw.loop(tone(1000, -12, 1, RATE), 1);
  const highestHz = async () => {
    const path = (await editor.getByTestId('second-line').getAttribute('d')) ?? '';
    const [top] = [...path.matchAll(/L(\d+) (\d+)/g)].sort((a, b) => a[2] - b[2]);
    return (
      20 * 1000 ** (top?.[1] / 10 / (await editor.getByTestId('eq-graph').boundingBox()).width)
    );
  };
  await expect.poll(async () => Math.abs(Math.log2((await highestHz()) / 1000))).toBeLessThan(0.25);
  await expect(editor.getByText('No sidechain')).toHaveCount(0);
});

test('Detect listens to the input', async ({ daw }) => {
  await daw.add();
  const editor = await daw.show();
  await editor.getByTestId('key-chip').tap();
  await daw.loop(renderDemoLoop(RATE)[0]);
  await button(editor, /^Detect/).tap();
  await expect
    .poll(async () => (await daw.state()).scaleSlots[0].scale.root, { timeout: 60_000 })
    .toBe(9);
});

test('the other side and the preset’s name outlast the editor and the project', async ({ daw }) => {
  const state = withBands({ freqHz: 300, gainDb: 4 });
  await daw.add({ ...state, sides: { side: 'C', A: 7 } });
  let editor = await daw.show();
  await button(editor, /^A\/B/).tap();
  await button(editor, /^Presets/).tap();
  await button(editor, /^Glass Chimes/).tap();
  await expect.poll(async () => (await daw.state()).bands[0].type).toBe('lowCut');
  await daw.hide();

  await daw.add(JSON.parse(JSON.stringify(await daw.state())));
  editor = await daw.show(1);
  await expect(button(editor, /^Presets/)).toContainText('Glass Chimes');
  await button(editor, /^A\/B/).tap();
  await expect.poll(async () => (await daw.state(1)).bands).toEqual(state.bands);

  await button(editor, 'Settings').tap();
  await button(editor, /^Reset$/).tap();
  await expect(editor.getByText(/go back to their defaults/)).not.toContainText('song');
});

test('the editor draws the host’s chord, and can add a slot for the host to pick', async ({
  daw,
  page,
}) => {
  const band = { type: 'harmonicBell', freqHz: 440, inKeyGainDb: 6, follows: 'chords' };
  await daw.add(withBands(band));
  await page.evaluate('context.resume()');
  const editor = await daw.show();
  await editor.getByTestId('key-chip').tap();
  const slots = editor.getByRole('group', { name: 'Slots' }).getByRole('button');
  await expect(slots).toHaveCount(1);
  await button(editor, 'Add a slot').tap();
  await expect(slots).toHaveCount(2);
  await expect.poll(daw.state).toMatchObject({ activeSlot: 1 });

  const drawn = () =>
    editor
      .getByTestId('eq-graph')
      .locator('path')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join());
  const send = (...bytes) => daw.node('scheduleEvents', { type: 'wam-midi', data: { bytes } });
  const [inKey, state] = [await drawn(), await daw.state()];
  for (const note of [62, 66, 69]) await send(0x90, note, 90);
  await expect.poll(drawn).not.toBe(inKey);
  expect(await daw.state()).toEqual(state);
  await send(0xb0, 123, 0);
  await expect.poll(drawn).toBe(inKey);
});

test('the editor fits the room that the host’s window has', async ({ daw, page }) => {
  await daw.add();
  await page.evaluate('host.showInWindow()');
  const size = () => page.locator('iframe').boundingBox();
  await expect.poll(size).toMatchObject({ width: 800, height: 0.8 * 820 - 220 });
  await page.setViewportSize({ width: 1180, height: 1200 });
  await expect.poll(size).toMatchObject({ width: 800, height: 600 });
});
