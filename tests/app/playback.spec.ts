import { expect, stateWith, test } from '../support/fixtures';
import { expectAccessible } from '../support/library';
import { toneFile } from '../support/listen';
import { demoTimeline } from '../support/songs';
import { centre, offset } from '../support/touch';
import { tone, wav } from '../audio/support/sound';

const BOOST = { state: stateWith([{ freqHz: 1000, gainDb: 6 }]) };

/** Where the RMS bar of the output meter ends, in dB. */
const meterDb = (page) =>
  page.getByTestId('level-output-0').evaluate((bar) => {
    const [track, rms] = [bar, bar.lastChild].map((each) => each.getBoundingClientRect());
    return (60 * (rms.right - track.right)) / track.width;
  });

test('plays the demo loop at the first press of Play, and pauses', async ({ app, player, ear }) => {
  await app.open();
  await app.button('Play').tap();
  await ear.expectSound();
  await expect(player.name).toHaveText('Demo loop');
  await expect(player.clock).toHaveText(/^0:(0[2-9]|1\d) \/ 0:\d\d$/);
  await app.button('Pause').tap();
  await ear.expectSilence();
  await expect(app.button('Play')).toBeVisible();
});

test('a file, a band added and raised by touch, and the same rise in the sound', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start();
  await player.open(toneFile('tone.wav'));
  await app.button('Play').tap();
  await ear.expectLevel(-24);

  const { x, y, width, height } = await app.graph.boundingBox();
  await app.touch.tap({ x: x + (width * Math.log10(1000 / 20)) / 3, y: y + height / 3 });
  const node = await centre(app.node(0));
  await app.touch.drag(node, offset(node, 0, -height / 4));
  await expect.poll(async () => (await app.saved())?.bands[0]?.gainDb).toBeGreaterThan(11);
  const [{ gainDb }] = (await app.saved()).bands;
  await ear.expectLevel(-24 + gainDb);
  await expect.poll(() => meterDb(page)).toBeCloseTo(-27 + gainDb, 0);

  await app.button('Undo').tap();
  await ear.expectLevel(-24);
  await app.button('Pause').tap();
  await expect.poll(() => meterDb(page)).toBeCloseTo(-60, 1);
});

test('seeks by a tap, a drag and the keyboard', async ({ app, player, ear }) => {
  const steps = [...tone(1000, -30, 50, 8000), ...tone(1000, -12, 50, 8000)];
  await player.start();
  await player.open({ name: 'steps.wav', mimeType: '', buffer: wav(8000, steps) });
  await player.showScreen();

  await player.seek(0.625);
  await expect(player.clock).toHaveText('1:02 / 1:40');
  await app.button('Play').tap();
  await ear.expectLevel(-12);
  await app.touch.drag(await player.pointAt(0.6), await player.pointAt(0.05));
  await ear.expectLevel(-30);

  await app.button('Pause').tap();
  await player.seekBar.press('Home');
  await player.seekBar.press('ArrowRight');
  await expect(player.clock).toHaveText('0:05 / 1:40');
});

test('loops until Loop is turned off, then stops at the end @tablet', async ({
  app,
  player,
  ear,
}) => {
  await player.start();
  await player.open(toneFile('tone.wav', { seconds: 30, rate: 8000 }));
  await player.seek(0.98);
  await expect(player.clock).toHaveText('0:29 / 0:30');
  await app.button('Play').tap();
  await expect(player.clock).toHaveText(/^0:0[1-9]/);
  await ear.expectLevel(-24);

  await app.button('Loop').tap();
  await player.seek(0.98);
  await expect(app.button('Play')).toBeVisible();
  await expect(player.clock).toHaveText('0:00 / 0:30');
  await ear.expectSilence();
});

test('an interruption stops playback, and Play starts it again', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start(BOOST);
  await player.open(toneFile('tone.wav'));
  await app.button('Play').tap();
  await ear.expectLevel(-18);
  await page.evaluate(() => window.output.context.suspend());
  await expect(player.toast('Playback was interrupted')).toBeVisible();
  await app.button('Play').tap();
  await expect(player.clock).toHaveText(/^0:03/);
  await ear.expectLevel(-18);
});

test('a dead audio host is replaced, with the EQ, the file and the position @tablet', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start(BOOST);
  await player.open(toneFile('tone.wav', { seconds: 100, rate: 8000 }));
  await player.seek(0.605);
  await app.button('Play').tap();
  await ear.expectLevel(-18);

  await page.evaluate(() => {
    void window.output.context.close();
    window.output = null;
  });
  await expect(player.toast('has been restarted')).toBeVisible();
  await app.button('Play').tap();
  await ear.expectLevel(-18);
  await expect(player.clock).toHaveText(/^1:/);
});

test('the Player fits the smallest screen with a long name, and axe finds nothing', async ({
  app,
  page,
  player,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.start(demoTimeline([{ atSec: 4, slot: 1 }]));
  await player.showScreen();
  await expect(player.marks).toHaveCount(1);
  await expectAccessible(page);
  await player.open(toneFile(`${'A very long name '.repeat(8)}.wav`));
  await expect(app.button('Loop')).toBeInViewport({ ratio: 1 });
  await app.button('Back').tap();
  await expect(page.getByRole('img', { name: 'Output level' })).toBeInViewport({ ratio: 1 });
});
