import { expect, stateWith, test } from '../support/fixtures';
import { openPanel } from '../support/panels';
import { knownSong, savedTimeline, songFile, TWO_KEYS } from '../support/songs';

const SONG = songFile('song.wav');
const expectTimeline = (app, list) => expect.poll(() => savedTimeline(app)).toEqual(list);

/** Adds a change to a new slot in the middle of the song, and returns it. */
async function addChange(key, player, slot) {
  await player.seek(0.505);
  await expect(player.clock).toHaveText(/^0:50/);
  await key.button('Add a slot').tap();
  await key.button('Add at playhead').tap();
  return { atSec: expect.closeTo(50.5, 0), slot };
}

test('a scale change is heard on its side of the mark, and is no undo step @tablet', async ({
  app,
  player,
  ear,
}) => {
  // A4 is raised 6 dB in C major, and cut 6 dB in D♭ major.
  const eq = stateWith([{ type: 'harmonicBell', freqHz: 440, inKeyGainDb: 6, outKeyGainDb: -6 }]);
  await player.start(knownSong(SONG, TWO_KEYS, eq));
  await player.open(SONG);
  await app.button('Play').tap();
  await ear.expectLevel(-18);
  await player.seek(0.49);
  await ear.expectLevel(-30);
  await expect.poll(async () => (await app.saved()).activeSlot).toBe(1);
  await player.seek(0.1);
  await ear.expectLevel(-18);
  await expect(app.button('Undo')).toBeDisabled();
});

test('each song keeps its own changes, and gets only those asked for @tablet', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await player.open(SONG);
  const key = await openPanel(app, 'Key');
  await key.button('Add a slot').tap();
  const changes = [await addChange(key, player, 2)];
  await expectTimeline(app, changes);

  await page.reload();
  await player.loaded();
  for (const other of [songFile('other.wav', 10), songFile('song.wav', 99)]) {
    await player.open(other);
    await expectTimeline(app, []);
    await player.open(SONG);
    await expectTimeline(app, changes);
  }
});

test('a long timeline is listed a page at a time, at the change that was added @tablet', async ({
  app,
  player,
}) => {
  const timeline = Array.from({ length: 20 }, (_, i) => ({ atSec: 1 + 5 * i, slot: i % 2 }));
  await player.start(knownSong(SONG, { ...TWO_KEYS, timeline }));
  await player.open(SONG);
  const key = await openPanel(app, 'Key');
  await expect(key.root.getByText('1 to 6 of 20')).toBeVisible();
  await addChange(key, player, 2);
  await expect(key.root.getByText('7 to 12 of 21')).toBeVisible();
  await key.button('Later changes').tap();
  await key.button('Delete the change at 1:01.0').tap();
  await expect(key.root.getByText('13 to 18 of 20')).toBeVisible();
});
