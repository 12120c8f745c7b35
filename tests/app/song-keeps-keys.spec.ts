// A song's keys belong to it: nothing but its analysis and the user's own choice changes them.
import { buildScale, defaultState, setKey } from '../../packages/core/src';
import { driveApp } from '../support/app';
import { expect, stateWith, test } from '../support/fixtures';
import { drivePresets } from '../support/library';
import { openPanel } from '../support/panels';
import {
  countCopies,
  knownSong,
  savedEqs,
  savedTimeline,
  songFile,
  TWO_KEYS,
} from '../support/songs';
import { userPreset } from '../support/user-preset';

const SONG = songFile('song.wav');
const IN_E = stateWith([{ type: 'harmonicBell', inKeyGainDb: 5 }], buildScale(4, 'lydian'));

test.beforeEach(async ({ page, player }) => {
  await player.start({
    ...knownSong(SONG, TWO_KEYS, stateWith([{ gainDb: 2 }])),
    presets: [userPreset('Mine', { ...IN_E, bypass: true })],
  });
  await player.open(SONG);
  await expect.poll(() => countCopies(page)).toBe(1);
});

async function expectKeysAfterRestart({ app, page, player }, scaleSlots = TWO_KEYS.scaleSlots) {
  await page.reload();
  await expect(player.name).toHaveText(SONG.name);
  expect((await app.saved()).scaleSlots).toEqual(scaleSlots);
  expect(await savedTimeline(app)).toEqual(TWO_KEYS.timeline);
}

test('an own preset sets the EQ, and only offers its scale @tablet', async ({
  app,
  page,
  player,
}) => {
  const presets = drivePresets(page);
  await presets.open();
  await presets.row('Mine').tap();
  await expect.poll(app.saved).toMatchObject({ bands: IN_E.bands, bypass: false });
  await expectKeysAfterRestart({ app, page, player });

  await presets.open();
  await presets.row('Mine').tap();
  await app.button('Use E Lydian').tap();
  const [verse, ...rest] = TWO_KEYS.scaleSlots;
  const scale = IN_E.scaleSlots[0].scale;
  await expectKeysAfterRestart({ app, page, player }, [{ ...verse, scale }, ...rest]);
});

test('an import asks before it replaces chosen keys', async ({ app, page, player }) => {
  const presets = drivePresets(page);
  await presets.open();
  await presets.importFile(JSON.stringify(IN_E), 'Warm mix.json');
  await app.button('Leave them').tap();
  await expect.poll(app.saved).toMatchObject({ bands: IN_E.bands });
  await expectKeysAfterRestart({ app, page, player });
  await expect(presets.title).toHaveText('Warm mix');

  await presets.open();
  await presets.importFile(JSON.stringify(IN_E));
  await app.button('Replace them').tap();
  await expect.poll(app.saved).toEqual(IN_E);
  await app.button('Back').tap();
  await app.button('Undo').tap();
  await expectKeysAfterRestart({ app, page, player });
});

test('A/B leaves the keys, and opening is no undo step @tablet', async ({ app, page, player }) => {
  const compare = page.getByRole('button', { name: /^A\/B/ });
  await player.open(songFile('other.wav', 10));
  await compare.tap();
  await player.open(SONG);
  await expect(app.button('Undo')).toBeDisabled();
  await compare.tap();
  await expectKeysAfterRestart({ app, page, player });
});

test('a second tab leaves the keys and side B @tablet', async ({
  app,
  page,
  player,
  context,
  appUrl,
}) => {
  await app.saved();
  const secondPage = await context.newPage();
  // The tab hears of no other tab's writes, as a frozen one doesn't.
  await secondPage.addInitScript(() =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  const second = await driveApp(secondPage, appUrl);
  await second.open();

  await page.getByRole('button', { name: /^A\/B/ }).tap();
  await app.node(0).focus();
  await page.keyboard.press('ArrowUp');
  const key = await openPanel(app, 'Key');
  await key.pick('Root', 'G');
  const { scaleSlots } = await app.saved();
  expect(scaleSlots[0].scale.root).toBe(7);

  await second.button('Bypass').tap();
  await second.saved();
  await secondPage.close();
  await expectKeysAfterRestart({ app, page, player }, scaleSlots);
  expect(await savedEqs(app, SONG)).toMatchObject({
    A: { bands: [{ gainDb: 2 }] },
    B: { bands: [{ gainDb: 2.5 }] },
  });
});

test('the demo loop has its own keys after a restart', async ({ app, page, player }) => {
  await page.reload();
  await player.loaded();
  await player.showScreen();
  await app.button('Use demo loop').tap();
  await expect.poll(app.saved).toEqual(setKey(defaultState(), 9, 'minor'));
  expect(await savedTimeline(app)).toEqual([]);
});

test('a list sets the slot that it was opened for, while the timeline moves on @tablet', async ({
  app,
  page,
  player,
}) => {
  const key = await openPanel(app, 'Key');
  await player.seek(0.46);
  await app.button('Play').tap();
  await key.value('Root').tap();
  await expect.poll(async () => (await app.saved()).activeSlot).toBe(1);
  await page.getByRole('dialog').getByRole('button', { name: 'G', exact: true }).tap();
  const roots = async () => (await app.saved()).scaleSlots.map(({ scale }) => scale.root);
  await expect.poll(roots).toEqual([7, 1, 0, 0, 0, 0, 0, 0]);
  await expect(key.button('Slot 2: Chorus, D♭ major')).toContainText('D♭ major');
});
