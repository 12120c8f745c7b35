import { buildScale } from '../../packages/core/src';
import { tone, wav } from '../audio/support/sound';
import { expect, stateWith, test } from '../support/fixtures';
import { demoTimeline } from '../support/songs';
import { centre, offset } from '../support/touch';

/** 100 s, at −30 dB and then, from the middle on, at −12 dB. */
const steps = {
  name: 'steps.wav',
  mimeType: '',
  buffer: wav(8000, [...tone(1000, -30, 50, 8000), ...tone(1000, -12, 50, 8000)]),
};
const DEMO_SEC = 19.2;
const slider = (page, name) => page.getByRole('slider', { name });
const secondsOf = async (locator) => Number(await locator.getAttribute('aria-valuenow'));

async function dragBy(app, player, handle, fraction) {
  const { width } = await player.seekBar.boundingBox();
  const from = await centre(handle);
  // The first 5 points tell a drag from a scroll.
  await app.touch.drag(from, offset(from, fraction * width + 5 * Math.sign(fraction)));
}

test('the main screen shows the waveform, and a drag the time under the finger @both', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await player.open(steps);
  const heights = async () =>
    [...(await page.getByTestId('waveform').getAttribute('d')).matchAll(/v(\d+)/g)].map(
      ([, height]) => +height,
    );
  await expect.poll(async () => (await heights()).at(-2)).toBeGreaterThan(95);
  expect((await heights())[1]).toBeCloseTo(100 * 10 ** (-18 / 20), -1);

  await app.touch.down(await player.pointAt(0.2));
  await app.touch.move(await player.pointAt(0.755));
  await expect(page.getByTestId('time-flag')).toHaveText(/^1:15/);
  await expect(player.clock).toHaveText('0:00 / 1:40');
  await app.touch.up();
  await expect(player.clock).toHaveText('1:15 / 1:40');
  await expect(page.getByTestId('time-flag')).toBeHidden();
});

test('sections are named, and a border is dragged in the Player as one undo step', async ({
  app,
  page,
  player,
}) => {
  const state = stateWith([], buildScale(7, 'major'));
  state.scaleSlots[1].scale = buildScale(9, 'major');
  await player.start({ state, ...demoTimeline([{ atSec: 8, slot: 1 }]) });
  const section = (name) => page.getByRole('img', { name });
  await expect(section('G major from 0:00')).toHaveText('G major');
  await expect(section('A major from 0:08')).toHaveText('A major');

  await player.showScreen();
  await dragBy(app, player, slider(page, 'Start of A major'), 4.5 / DEMO_SEC);
  await expect(section('A major from 0:12')).toBeVisible();
  await app.button('Back').tap();
  await app.button('Undo').tap();
  await expect(section('A major from 0:08')).toBeVisible();
});

test('two handles set a loop, which plays and stays with its song', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start();
  await player.open(steps);
  await player.showScreen();
  const [start, end] = [slider(page, 'Loop start'), slider(page, 'Loop end')];
  await dragBy(app, player, start, 0.3);
  await dragBy(app, player, end, -0.9);
  const startSec = await secondsOf(start);
  expect(startSec).toBeCloseTo(30, 0);
  expect(await secondsOf(end)).toBeCloseTo(startSec + 0.25);
  await end.press('ArrowRight');

  await app.button('Play').tap();
  await ear.expectLevel(-30);
  const clocks = new Set();
  for (const until = Date.now() + 2500; Date.now() < until;)
    clocks.add(await player.clock.textContent());
  expect([...clocks].every((text) => /^0:(29|30)/.test(text))).toBe(true);

  await app.button('Use demo loop').tap();
  await expect.poll(() => secondsOf(end)).toBeCloseTo(DEMO_SEC);
  await player.open(steps);
  await expect.poll(() => secondsOf(end)).toBeCloseTo(startSec + 0.5);
});

test('“Loop the last 4 s” turns at the playhead', async ({ app, page, player }) => {
  await player.start();
  await player.open(steps);
  await player.showScreen();
  await app.button('Loop').tap();
  await player.seek(0.525);
  await app.button('Loop the last 4 s').tap();
  await expect(app.button('Loop')).toHaveAttribute('aria-pressed', 'true');
  await expect(player.clock).toHaveText('0:48 / 1:40');
  await app.button('Play').tap();
  await expect(player.clock).toHaveText(/^0:51/);
  await expect(player.clock).toHaveText(/^0:49/);

  await app.button('Clear the region').tap();
  await expect(player.clock).toHaveText(/^0:54/);
  await expect(page.getByTestId('loop-region')).toHaveCount(0);
});

test('the main screen’s handles move the loop, and a tap on one still seeks @tablet', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await player.open(steps);
  await player.showScreen();
  await app.button('Loop the last 4 s').tap();
  await app.button('Back').tap();
  const end = slider(page, 'Loop end');
  await dragBy(app, player, end, 0.365);
  await expect.poll(() => secondsOf(end)).toBeCloseTo(40.5, 0);
  await expect(player.clock).toHaveText('0:00 / 1:40');
  await player.seek(0.395);
  await expect(player.clock).toHaveText('0:39 / 1:40');
  await app.button('Undo').tap();
  await expect.poll(() => secondsOf(end)).toBe(4);
});

test('a handle that is let go after the song has changed leaves the new song alone', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await player.showScreen();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.button('Open file').tap(),
  ]);
  const start = slider(page, 'Loop start');
  const from = await centre(start);
  await app.touch.down(from);
  await app.touch.move(offset(from, 80));
  await expect(page.getByTestId('time-flag')).toBeVisible();
  await chooser.setFiles(steps);
  await expect(player.clock).toHaveText('0:00 / 1:40');
  await app.touch.move(offset(from, 120));
  await app.touch.up();
  await expect(page.getByTestId('time-flag')).toBeHidden();
  expect(await secondsOf(start)).toBe(0);
});

test('a phone on its side has a waveform to seek on', async ({ page, player }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await player.start();
  expect((await player.seekBar.boundingBox()).width).toBeGreaterThan(180);
  await player.seek(0.55);
  await expect(player.clock).toHaveText('0:10 / 0:19');
});
