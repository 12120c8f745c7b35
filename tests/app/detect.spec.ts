import { buildScale } from '../../packages/core/src';
import { noise, tone, wav } from '../audio/support/sound';
import { expect, test } from '../support/fixtures';
import { musicFile } from '../support/music';
import { expectSaved, firstScale, openPanel } from '../support/panels';

const RATE = 16_000;
const SLOW = { timeout: 60_000 };
const file = (samples) => ({ name: 'take.wav', mimeType: '', buffer: wav(RATE, samples) });

async function keyPanelWith(app, player, track) {
  await player.start();
  await player.open(track);
  const key = await openPanel(app, 'Key');
  return { key, status: key.root.getByTestId('detection') };
}

test('finds A minor in a struck piece, and sets the active slot as one undo step', async ({
  app,
  player,
}) => {
  const { key, status } = await keyPanelWith(app, player, musicFile('take.wav', [9, 'minor', 2]));
  await key.root.getByTestId('notes-heard').waitFor();
  await key.button('Add a slot').tap();
  await app.button('Play').tap();
  await key.button('Detect').tap();
  await expect(status).toHaveText(/^A minor\d+% confidence.*Applied.*Runner-up/, SLOW);
  await expect(key.button('Slot 2: A minor')).toHaveAttribute('aria-pressed', 'true');
  await expectSaved(app, (state) => state.scaleSlots[1].scale, buildScale(9, 'minor'));

  await app.button('Undo').tap();
  await expect(key.button('Slot 2: C major')).toHaveAttribute('aria-pressed', 'true');
  await expect(key.button('Apply A minor')).toBeVisible();
});

test('fails on silence with "No signal detected", and asks for more of a short sound', async ({
  app,
  player,
}) => {
  const { key, status } = await keyPanelWith(app, player, file(new Float64Array(8 * RATE)));
  await key.button('Detect').tap();
  await expect(status.getByRole('alert')).toContainText('No signal detected', SLOW);

  await player.open({ ...file(tone(440, -12, 2, RATE)), name: 'short.wav' });
  await key.button('Detect').tap();
  await expect(status.getByRole('alert')).toContainText('More signal is needed', SLOW);
  await expect(app.button('Undo')).toBeDisabled();
});

test('a result of low confidence waits to be applied', async ({ app, player }) => {
  const { key, status } = await keyPanelWith(app, player, file(noise(8, RATE)));
  await key.button('Detect').tap();
  await expect(status.getByRole('alert')).toContainText('Low confidence', SLOW);
  await expect(app.button('Undo')).toBeDisabled();

  const apply = key.button(/^Apply .* (major|minor)$/).first();
  const name = (await apply.getAttribute('aria-label')).replace('Apply ', '');
  await apply.tap();
  await expect(key.button(`Slot 1: ${name}`)).toBeVisible();
  await key.button('Dismiss result').tap();
  await expect(status).toBeEmpty();
});

test('offers the tuning of a recording at 432 Hz @tablet', async ({ app, player }) => {
  const track = musicFile('take.wav', [2, 'major', 1, { tuningA4Hz: 432 }]);
  const { key } = await keyPanelWith(app, player, track);
  await key.type('Tuning (A4)', '450');
  await key.button('Detect').tap();
  await key.button(/^Apply A4 = /).tap(SLOW);
  await expectSaved(app, firstScale, {
    root: 2,
    name: 'major',
    tuningA4Hz: expect.closeTo(432, 0),
  });
});
