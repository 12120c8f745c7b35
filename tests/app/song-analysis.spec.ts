import { buildScale, midiToHz } from '../../packages/core/src';
import * as sounds from '../../packages/core/src/analysis/key/testing/sounds';
import { expect, stateWith, test } from '../support/fixtures';
import { musicFile, soundFile } from '../support/music';
import { expectSaved, firstScale, openPanel } from '../support/panels';

const { RATE } = sounds;
const SLOW = { timeout: 60_000 };
const B_FLAT = musicFile('b-flat.wav', [10, 'major', 2]);
const chipOf = (page) => page.getByTestId('key-chip').filter({ visible: true });

test('a song in B♭ is in B♭ major by the time that a harmonic bell is added', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await expect(chipOf(page)).toHaveText('A minor8A · detected');
  await player.open(B_FLAT);
  await app.graph.tap();
  const editor = await openPanel(app, 'Band');
  await editor.value('Type').first().tap();
  await page.getByRole('button', { name: 'Harmonic bell', exact: true }).tap();

  await expect(chipOf(page)).toHaveText('B♭ major6B · detected', SLOW);
  await expectSaved(app, (state) => state, { bands: [{ type: 'harmonicBell' }] });
  await expectSaved(app, firstScale, buildScale(10, 'major'));
});

test('the previous key can be kept, and the song then keeps it', async ({ app, page, player }) => {
  await player.start({ state: stateWith([], buildScale(9, 'minor', 442)) });
  await player.open(B_FLAT);
  await app.button('Use A minor').tap(SLOW);
  await expect(chipOf(page)).toHaveText('A minor8A · chosen');
  await expectSaved(app, firstScale, buildScale(9, 'minor', 442));

  await player.open(musicFile('tuned.wav', [2, 'major', 2, { tuningA4Hz: 432 }]));
  await expect(player.toast(/^The key is D major, with A4 at 43[12]/)).toBeVisible(SLOW);
  await player.open(B_FLAT);
  const key = await openPanel(app, 'Key');
  await expect(key.button('Use the notes heard')).toBeEnabled(SLOW);
  await expect(chipOf(page)).toHaveText('A minor8A · chosen');
});

test('drums have no key, and leave the scale as it is', async ({ app, page, player }) => {
  await player.start();
  await player.open(soundFile('drums.wav', sounds.drums(12)));
  await expect(chipOf(page)).toHaveText('A minorno key found', SLOW);
  await expect(app.button('Undo')).toBeDisabled();
  const origin = (await openPanel(app, 'Key')).root.getByTestId('key-origin');
  await expect(origin).toContainText('too few different notes');
  await player.open(soundFile('silence.wav', new Float32Array(6 * RATE)));
  await expect(origin).toContainText('No signal detected', SLOW);
});

test('a file that is replaced mid-analysis leaves no key behind @tablet', async ({
  page,
  player,
}) => {
  await player.start();
  await player.open(musicFile('long.wav', [4, 'major', 40], [6, 'major', 40]));
  await player.open(B_FLAT);
  await expect(chipOf(page)).toHaveText('B♭ major6B · detected', SLOW);
  await expect(player.marks).toHaveCount(0);
});

/** The level of one frequency over a stretch of seconds. */
function levelDb(samples, freqHz, fromSec, toSec) {
  let [re, im] = [0, 0];
  for (let i = fromSec * RATE; i < toSec * RATE; i++) {
    re += samples[i] * Math.cos((2 * Math.PI * freqHz * i) / RATE);
    im += samples[i] * Math.sin((2 * Math.PI * freqHz * i) / RATE);
  }
  return 20 * Math.log10((2 * Math.hypot(re, im)) / ((toSec - fromSec) * RATE));
}

test('a song that goes up a semitone switches there, in playback and in the export @tablet', async ({
  app,
  page,
  player,
}) => {
  // G8 is in C major and not in D♭ major, and lies above the music.
  const probeHz = midiToHz(115, 440);
  const music = sounds.join(sounds.piece(0, 'major', 3), sounds.piece(1, 'major', 3));
  const song = sounds.add(sounds.atLevel(music, -26), sounds.tone(probeHz, 48));
  const bell = { type: 'harmonicBell', freqHz: probeHz, inKeyGainDb: 6, outKeyGainDb: -6 };
  await player.start({ state: stateWith([bell], buildScale(5, 'minor')) });
  await player.open(soundFile('lift.wav', song));
  const key = await openPanel(app, 'Key');
  const origin = key.root.getByTestId('key-origin');
  await expect(origin).toHaveText(/^Detected · \d+% · 8BChanges to D♭ major at 0:2[34]$/, SLOW);

  await player.seek(21 / 48);
  await expect(chipOf(page)).toContainText('C major');
  await app.button('Play').tap();
  await expect(chipOf(page)).toHaveText('D♭ major3B · detected');
  await app.button('Pause').tap();
  await key.button('Detect').tap();
  await expect(key.root.getByTestId('detection')).toHaveText(
    /^D♭ major.*Heard the playhead’s section, 0:2[34] to 0:48$/,
    SLOW,
  );

  await player.showScreen();
  const [exported] = (await player.exportWav()).channels;
  expect(levelDb(exported, probeHz, 20, 22)).toBeCloseTo(-14, 0);
  expect(levelDb(exported, probeHz, 26, 28)).toBeCloseTo(-26, 0);
});

test('shows the notes heard, and sets the scale that fits them in one tap', async ({
  app,
  page,
  player,
}) => {
  await player.start();
  await player.open(musicFile('minor.wav', [4, 'minor', 2, { timbre: sounds.SINE }]));
  const key = await openPanel(app, 'Key');
  const notes = key.root.getByTestId('notes-heard');
  await expect(notes).toContainText('E harmonic minor fits the notes better', SLOW);
  await expect(notes.getByRole('img')).toHaveCount(12);
  await expect(notes.getByRole('img', { name: /^D♯: \d+%, outside the scale$/ })).toBeVisible();

  await key.button('Leave D♯ alone').tap();
  await expect(notes).toContainText('D♯ is outside the scale, and is left alone');
  await app.button('Undo').tap();
  const distanceToSlots = async () =>
    (await key.button(/^Slot 1/).boundingBox()).y - (await notes.boundingBox()).y;
  const distance = await distanceToSlots();
  await key.button('Use the notes heard').tap();
  await expectSaved(app, firstScale, buildScale(4, 'harmonicMinor'));
  await expect(key.button('Use the notes heard')).toBeDisabled();
  await expect(chipOf(page)).toContainText('9A · chosen');
  expect(await distanceToSlots()).toBeCloseTo(distance, 0);

  // A section that the user adds has notes of its own: the first chord has no D♯.
  await player.seek(0.12);
  await key.button('Add at playhead').tap();
  await player.seek(0.02);
  await expect(notes.getByRole('img', { name: /^D♯: [0-2]%/ })).toBeVisible();
  await key.button('Back to the detected keys').tap();
  await expect(chipOf(page)).toHaveText('E minor9A · detected');
});
