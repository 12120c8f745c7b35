import { buildScale } from '../../packages/core/src';
import { expect, stateWith } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { openPanel } from '../support/panels';
import { test } from '../support/player';

/** A4 is raised 6 dB in the first slot (C major), and cut 6 dB in the second (D♭ major). */
function twoKeys(activeSlot = 0) {
  const state = stateWith([
    { type: 'harmonicBell', freqHz: 440, inKeyGainDb: 6, outKeyGainDb: -6 },
  ]);
  state.scaleSlots[1].scale = buildScale(1, 'major');
  return { ...state, activeSlot };
}

const song = (name, seconds = 100) => toneFile(name, { freqHz: 440, seconds, rate: 8000 });
const expectTimeline = (app, list) => expect.poll(() => app.stored('timeline')).toEqual(list);

/** Adds a change in the middle of the song, and returns the list that it should make. */
async function addChange(app, player, slot) {
  const key = await openPanel(app, 'Key');
  await player.seek(0.505);
  await expect(player.clock).toHaveText(/^0:50/);
  await key.button(new RegExp(`^Slot ${slot + 1}:`)).tap();
  await key.button('Add at playhead').tap();
  return [{ atSec: expect.closeTo(50.5, 0), slot }];
}

test('a scale change is heard on its side of the mark, and is no undo step @tablet', async ({
  app,
  player,
  ear,
}) => {
  const file = song('song.wav');
  const timelines = [{ song: `${file.buffer.length} song.wav`, changes: [{ atSec: 50, slot: 1 }] }];
  await player.start({ state: twoKeys(), timelines });
  await player.open(file);
  const { x, width } = await player.marks.boundingBox();
  expect(x + width / 2).toBeCloseTo((await player.pointAt(0.5)).x, 0);

  await app.button('Play').tap();
  await ear.expectLevel(-18);
  await player.seek(0.49);
  await ear.expectLevel(-30);
  await expect.poll(async () => (await app.stored()).activeSlot).toBe(1);
  await player.seek(0.1);
  await ear.expectLevel(-18);
  await expect(app.button('Undo')).toBeDisabled();
});

test('each song keeps its own changes, also after a restart @tablet', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await player.open(song('song.wav'));
  const changes = await addChange(app, player, 1);
  await expectTimeline(app, changes);

  await page.reload();
  await player.loaded();
  await expectTimeline(app, []);
  await expect(player.marks).toHaveCount(0);

  for (const other of [song('other.wav'), song('song.wav', 99)]) {
    await player.open(song('song.wav'));
    await expectTimeline(app, changes);
    await expect(player.marks).toHaveText(['2']);
    await player.open(other);
    await expectTimeline(app, []);
    await expect(player.marks).toHaveCount(0);
  }
});

test('a first change keeps the slot that the song began in @tablet', async ({ app, player }) => {
  await player.start({ state: twoKeys(3) });
  await player.open(song('song.wav'));
  const changes = await addChange(app, player, 1);
  await expectTimeline(app, [{ atSec: 0, slot: 3 }, ...changes]);
});

test('unreadable lists are copied aside, and the demo loop gets no song’s changes @tablet', async ({
  app,
  page,
  player,
}) => {
  await app.open({ timelines: '[{"song":', timeline: [{ atSec: 5, slot: 1 }] });
  await expect(player.toast('Your saved scale changes could not be read')).toBeVisible();
  await expectTimeline(app, []);
  await expect
    .poll(() => page.evaluate(() => localStorage['timelines.backup.1']))
    .toBe('[{"song":');
});

test('a song gets back the scales of its changes, after another song took the slot @tablet', async ({
  app,
  page,
  player,
}) => {
  const secondRoot = () => expect.poll(async () => (await app.stored()).scaleSlots[1].scale.root);
  await player.start({ state: twoKeys() });
  await player.open(song('song.wav'));
  await addChange(app, player, 1);
  await player.open(song('other.wav'));
  await page.getByRole('button', { name: /^Root: / }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'G', exact: true }).tap();
  await secondRoot().toBe(7);

  await page.reload();
  await player.loaded();
  await player.open(song('song.wav'));
  await secondRoot().toBe(1);
});
