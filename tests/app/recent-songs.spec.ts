import { expect, stateWith, test } from '../support/fixtures';
import { expectAccessible } from '../support/library';
import { countCopies, knownSong, lastSong, savedEqs, songFile, TWO_KEYS } from '../support/songs';

const [OLD, NEW] = [songFile('old.wav', 60), songFile('<b>new {{name}}.wav', 10)];
const stored = knownSong(OLD, TWO_KEYS, stateWith([{ gainDb: 2 }]));

const expectGains = (app, gains) =>
  expect.poll(async () => (await app.saved()).bands.map(({ gainDb }) => gainDb)).toEqual(gains);

test('a new song takes the EQ that plays, and a known one its own', async ({ app, player }) => {
  await player.start({ ...stored, state: stateWith([{ gainDb: 7 }]) });
  await player.open(NEW);
  expect((await app.saved()).bands).toMatchObject([{ gainDb: 7 }]);
  await player.open(OLD);
  await expectGains(app, [2]);
  await app.button('Carry over the previous EQ').tap();
  await expectGains(app, [7]);
  expect((await app.saved()).scaleSlots).toEqual(TWO_KEYS.scaleSlots);
  await app.button('Undo').tap();
  await expectGains(app, [2]);
});

test('the last song is there after a restart, paused, and plays', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start();
  await player.open(NEW);
  await expect.poll(() => countCopies(page)).toBe(1);
  await page.reload();
  await expect(player.name).toHaveText(NEW.name);
  await player.loaded();
  await app.button('Play').tap();
  await ear.expectLevel(-24);
});

test('the Player lists songs with their keys, opens one and removes one', async ({
  app,
  page,
  player,
}) => {
  await player.start(stored);
  await player.open(NEW);
  await player.showScreen();
  const oldRow = page.getByRole('button', { name: /^old.wav C major → D♭ major/ });
  await oldRow.tap();
  await expect(player.toast('“old.wav” needs its file again')).toBeVisible();
  await player.pick(OLD, 'Find the file');
  await expect(player.name).toHaveText(OLD.name);
  await expectAccessible(page);

  await app.button(`${NEW.name} No key yet`).tap();
  await expect(player.name).toHaveText(NEW.name);
  await app.button('Remove old.wav').tap();
  await app.button('Remove').tap();
  await expect(oldRow).toHaveCount(0);
  expect([await savedEqs(app, OLD), await countCopies(page)]).toEqual([null, 1]);
});

test('a last song whose copy is gone asks for its file @tablet', async ({ app, player }) => {
  await player.start({ ...stored, ...lastSong(OLD) });
  await expect(player.name).toHaveText('Demo loop');
  await player.pick(OLD, 'Find the file');
  await expectGains(app, [2]);
});
