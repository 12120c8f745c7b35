import { tone, wav } from '../audio/support/sound';
import { expect, stateWith, test } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { hasTestData, testData } from '../support/test-data';

const file = (name, buffer) => ({ name, mimeType: '', buffer });

test('a bad file gets a message with its cause, and the loaded one plays on', async ({
  app,
  player,
  ear,
}) => {
  await player.start();
  await player.open(toneFile('good.wav'));
  await app.button('Play').tap();

  const whole = toneFile('').buffer;
  const overLimit = wav(8000, [0]);
  const longData = Buffer.alloc(4 * 8000 * 60 * 21);
  overLimit.writeUInt32LE(overLimit.length - 12 + longData.length, 4);
  overLimit.writeUInt32LE(longData.length, overLimit.length - 8);
  const long = Buffer.concat([overLimit.subarray(0, -4), longData]);

  for (const [bad, message] of [
    [
      file('notes.wav', Buffer.from('Some words. '.repeat(99))),
      '“notes.wav” is not an audio file.',
    ],
    [
      file('<b>{{minutes}} $t(back).mp3', Buffer.alloc(0)),
      '“<b>{{minutes}} $t(back).mp3” is empty',
    ],
    [file('half.wav', whole.subarray(0, whole.length / 2)), '“half.wav” is cut short'],
    [file('long.wav', long), '“long.wav” is too long. The limit is 20 minutes.'],
  ]) {
    await player.pick(bad);
    await expect(player.toast(message)).toBeVisible();
    await expect(player.name).toHaveText('good.wav');
  }
  await expect(app.button('Pause')).toBeVisible();
  await ear.expectLevel(-24);
});

test('a name makes no difference, and a mix-down is told', async ({ app, player, ear }) => {
  await player.start();
  await player.open(toneFile('ÉTUDE Nº 1', { db: -30 }));
  await app.button('Play').tap();
  await ear.expectLevel(-30);

  const channel = tone(1000, -24, 1, 48_000);
  await player.open(file('Trio.WAV', wav(48_000, channel, channel, channel)));
  await expect(player.toast('“Trio.WAV” has 3 channels, and was mixed down')).toBeVisible();
  await expect(app.button('Play')).toBeVisible();
});

test('opens a file that is dropped on the window @tablet', async ({ app, page, player, ear }) => {
  await player.start();
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'dropped.wav'));
      return transfer;
    },
    [...toneFile('', { seconds: 1, rate: 8000 }).buffer],
  );
  await app.graph.dispatchEvent('dragover', { dataTransfer });
  await expect(page.getByText('Drop to open')).toBeVisible();
  await app.graph.dispatchEvent('drop', { dataTransfer });
  await expect(page.getByText('Drop to open')).toBeHidden();
  await expect(player.name).toHaveText('dropped.wav');
  await app.button('Play').tap();
  await ear.expectLevel(-24);
});

test('opens an AIFF recording, and says that a WAV with no samples is empty @tablet', async ({
  player,
}) => {
  test.skip(!hasTestData);
  await player.start();
  await player.open(testData('audio-files/aiff_stereo_24bit_48000.aif'));
  await player.pick(testData('audio-files/no_samples.wav'));
  await expect(player.toast('“no_samples.wav” is empty')).toBeVisible();
  await expect(player.clock).toHaveText('0:00 / 0:08');
});

test('a sidechain file ducks a band, unheard, until it is removed', async ({
  app,
  page,
  player,
  ear,
}) => {
  const dynamics = {
    enabled: true,
    thresholdDb: -20,
    ratio: 4,
    attackMs: 10,
    releaseMs: 200,
    source: 'sidechain',
    rangeDb: 24,
  };
  await player.start({ state: stateWith([{ freqHz: 1000, dynamics }]) });
  await player.open(toneFile('pad.wav'));
  await player.showScreen();
  await app.button('Play').tap();
  await ear.expectLevel(-24);
  await player.pick(toneFile('kick.wav', { db: -8 }), 'Choose sidechain file');
  await expect(page.getByRole('main').getByText('kick.wav')).toBeVisible();
  await ear.expectLevel(-33);
  await app.button('Remove sidechain').tap();
  await expect(page.getByText('No sidechain')).toBeVisible();
  await ear.expectLevel(-24);
});
