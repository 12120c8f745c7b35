import {
  add,
  atLevel,
  noise,
  piece,
  RATE,
  silence,
} from '../../packages/core/src/analysis/key/testing/sounds';
import { render } from '../../packages/core/src/dsp/testing/sound';
import { chooseFile } from '../support/app';
import { expect, stateWith, test } from '../support/fixtures';
import { soundFile } from '../support/music';

const mixOf = (root) =>
  add(atLevel(piece(root, 'major', 2), -30), atLevel(noise(16, { darkness: 0.9 }), -36));
const bright = stateWith([
  { type: 'highShelf', freqHz: 2000, gainDb: 9, q: 0.71 },
  { freqHz: 500, gainDb: -6 },
]);
const SONG = soundFile('song.wav', mixOf(7));
const REFERENCE = soundFile('reference.wav', render(bright, [mixOf(10)], RATE)[0]);

async function chooseSecond(app, file, entry = 'Add a second track') {
  await app.button('More').tap();
  await chooseFile(app.button(entry), file);
}

test('a reference is seen, heard, matched, lends its key, is kept and is removed', async ({
  app,
  graph,
  page,
  player,
}) => {
  const [line, chip] = [page.getByTestId('second-line'), page.getByTestId('key-chip')];
  const menu = app.button('Second track: reference.wav');
  await player.start();
  await player.open(SONG);
  await expect(chip).toContainText('G major');
  await expect(app.button('Match')).toHaveCount(0);
  const plot = await graph.box();

  await chooseSecond(app, REFERENCE);
  await expect(line).toHaveAttribute('d', /L/);
  await app.button('Second').tap();
  await expect(app.button('Second')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByText('Second only')).toBeVisible();

  await app.button('Match').tap();
  await expect(app.button(/^Amount.*100/)).toBeVisible();
  const { length } = await graph.savedBands();
  await expect(player.toast(`Added ${length} bands`)).toBeVisible();
  const tiltDb = async () => (await graph.drawnDb(5000)) - (await graph.drawnDb(500));
  await expect.poll(tiltDb).toBeGreaterThan(10);
  expect((await app.saved()).master.autoGain).toBe(true);
  await app.button('Undo').tap();
  await graph.expectBands().toEqual([]);

  await menu.tap();
  await app.button('Use its key and chords').tap();
  await expect(chip).toContainText('B♭ major');
  await app.button('Undo').tap();
  await expect(chip).toContainText('G major');

  await app.saved();
  await page.reload();
  await expect(line).toHaveAttribute('d', /L/);
  await expect(app.button('Song')).toHaveAttribute('aria-pressed', 'true');
  await menu.tap();
  await app.button('Remove the second track').tap();
  await expect(line).toHaveCount(0);
  await expect.poll(graph.box).toEqual(plot);
});

test('Match says what is in its way, and uses the bands that are free', async ({
  app,
  graph,
  page,
  player,
}) => {
  const replace = (file) => chooseSecond(app, file, 'Replace the second track');
  await player.start({ state: stateWith(Array(15).fill({})) });
  await player.open(SONG);
  await expect(page.getByTestId('key-chip')).toContainText('G major');

  await chooseSecond(app, soundFile('silent.wav', silence(2)));
  await expect(player.toast('“silent.wav” is silent')).toBeVisible();
  await app.button('Match').tap();
  await replace(soundFile('short.wav', noise(0.2)));
  await expect(player.toast('“short.wav” is too short')).toBeVisible();
  await app.button('Match').tap();
  expect(await graph.savedBands()).toHaveLength(15);

  await replace(REFERENCE);
  await expect(app.button('Second track: reference.wav')).toBeVisible();
  await expect(page.getByTestId('second-line')).toHaveAttribute('d', /L/);
  await app.button('Match').tap();
  await expect(player.toast('Only one band was free')).toBeVisible();
  await graph.expectBands().toHaveLength(16);
});
