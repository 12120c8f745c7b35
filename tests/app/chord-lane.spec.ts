import { buildScale, midiToHz, tuneResonator } from '../../packages/core/src';
import {
  atLevel,
  join,
  noise,
  SAW,
  tone,
} from '../../packages/core/src/analysis/key/testing/sounds';
import { expect, stateWith, test } from '../support/fixtures';
import { soundFile } from '../support/music';
import { centre, offset } from '../support/touch';

const VOICINGS = { G: [43, 55, 59, 62], D: [50, 54, 57, 62], Em: [40, 55, 59, 64], C: [48, 55, 60, 64] }; // prettier-ignore
const strum = (name) =>
  VOICINGS[name]
    .map((midi) => tone(midiToHz(midi, 440), 2, { timbre: SAW, decayPerSec: 1 }))
    .reduce((sum, part) => sum.map((sample, at) => sample + part[at]));

function readLane(page) {
  const root = page.getByTestId('chord-lane');
  const labels = () => root.getByRole('button').evaluateAll((all) => all.map((it) => it.ariaLabel));
  return {
    chord: (nth) => root.getByRole('button').nth(nth),
    sounding: root.getByRole('button', { name: /sounding/ }),
    end: root.getByRole('slider', { name: /^End/ }),
    /** The names of the first chords in view. */
    expect: (names) =>
      expect
        .poll(async () => (await labels()).map((it) => it.split(' ')[0]).join(' '), {
          timeout: 30_000,
        })
        .toMatch(new RegExp(`^${names}( |$)`)),
  };
}

test('the lane shows the chords, and each correction is one undo step', async ({
  app,
  page,
  player,
}) => {
  const song = soundFile('song.wav', join(...'G D Em C G D C G'.split(' ').map(strum)));
  await player.start({ state: stateWith([{ type: 'harmonicBell', follows: 'chords' }]) });
  await player.open(song);
  const [lane, sheet] = [readLane(page), page.getByRole('dialog')];
  await lane.expect('G D Em C G');
  await expect(lane.chord(2)).toHaveText('Emvi');
  async function correct(nth, ...names) {
    await app.touch.tap(await centre(lane.chord(nth)));
    for (const name of names) await sheet.getByRole('button', { name }).first().tap();
  }
  async function expectOneStep(names) {
    await lane.expect(names);
    await app.button('Undo').tap();
    await lane.expect('G D Em C G');
  }

  await correct(1, 'Split');
  await expectOneStep('G D D Em');
  await correct(1, 'Join Em');
  await expectOneStep('G Em C');
  await correct(0, 'Every G', 'Change to');
  await expectOneStep('(?!G )(\\S+) D Em C \\1');

  await app.touch.drag(await centre(lane.end), offset(await centre(lane.end), 42));
  await expect
    .poll(async () => +(await lane.end.getAttribute('aria-valuenow')))
    .toBeCloseTo(3, 0.5);
  await app.button('Undo').tap();
  await expect
    .poll(async () => +(await lane.end.getAttribute('aria-valuenow')))
    .toBeCloseTo(2, 0.5);

  await lane.chord(2).press('Enter');
  await sheet.getByRole('button', { name: 'By name' }).tap();
  await sheet.getByRole('textbox').fill('H7');
  await sheet.getByRole('textbox').press('Enter');
  await expect(sheet).toContainText('no chord name');
  await sheet.getByRole('textbox').fill('a7');
  await sheet.getByRole('textbox').press('Enter');
  const from = await centre(lane.chord(3));
  await app.touch.drag(from, offset(from, -170));
  await expect(lane.sounding).toHaveText('A7V7/V');

  await test.step('a pad takes the chord’s place, with no resonator', async () => {
    await app.button('More').tap();
    await sheet.getByRole('button', { name: 'Keys' }).tap();
    await app.touch.down(await centre(page.getByRole('button', { name: 'B minor chord' })));
    await expect(page.getByTestId('held-chord')).toContainText('Bm');
    await expect(lane.sounding).toHaveCount(0);
    await app.touch.up();
    await expect(lane.sounding).toHaveText('A7V7/V');
  });

  await app.saved();
  await page.reload();
  await expect(page.getByTestId('chord-lane')).toContainText('A7', { timeout: 30_000 });
});

/** The energy near some notes over a stretch of the export, in dB. */
function energyDb({ channels: [samples], sampleRate }, midis, fromSec, toSec) {
  const block = Math.round(sampleRate / 5);
  let energy = 0;
  for (
    let start = Math.round(fromSec * sampleRate);
    start + block <= toSec * sampleRate;
    start += block
  ) {
    for (const midi of midis) {
      const step = (2 * Math.PI * midiToHz(midi, 440)) / sampleRate;
      const part = samples.subarray(start, start + block);
      const along = (wave) => part.reduce((sum, sample, at) => sum + sample * wave(step * at), 0);
      energy += along(Math.cos) ** 2 + along(Math.sin) ** 2;
    }
  }
  return 10 * Math.log10(energy);
}

test('a recorded progression and a latched chord are exported', async ({ app, page, player }) => {
  const resonator = { type: 'harmonicResonator', freqHz: 440, q: 0.1, ...tuneResonator(440, 1) };
  await player.start({ state: stateWith([resonator], buildScale(0, 'major')) });
  await player.open(soundFile('noise.wav', atLevel(noise(30), -30)));
  await app.button('Keys').tap();
  const lane = readLane(page);
  const pad = (name) => centre(page.getByRole('button', { name: `${name} chord` }));
  const positionSec = async () => +(await player.seekBar.getAttribute('aria-valuenow'));
  const cOverDmDb = (sound, fromSec) =>
    energyDb(sound, [60, 64, 67, 72], fromSec, fromSec + 1) -
    energyDb(sound, [62, 65, 69, 74], fromSec, fromSec + 1);
  async function exported() {
    await player.showScreen();
    const sound = await player.exportWav();
    await app.button('Back').tap();
    return sound;
  }

  await app.button('Record chords').tap();
  const heardAtSec = [];
  for (const name of ['C major', 'D minor']) {
    await app.touch.tap(await pad(name));
    await expect(lane.sounding).toHaveText(new RegExp(`^${name[0]}`));
    heardAtSec.push((await positionSec()) + 1.5);
    await expect
      .poll(positionSec, { timeout: 20_000, intervals: [200] })
      .toBeGreaterThan(heardAtSec.at(-1) + 1);
  }
  await app.button('Pause').tap();
  await expect(app.button('Record chords')).toHaveAttribute('aria-pressed', 'false');
  const recorded = await exported();
  expect(cOverDmDb(recorded, heardAtSec[0])).toBeGreaterThan(10);
  expect(cOverDmDb(recorded, heardAtSec[1])).toBeLessThan(-10);

  await app.button('Undo').first().tap();
  await lane.expect('N.C.$');
  await app.button('Latch').tap();
  await app.touch.tap(await pad('D minor'));
  const latched = await exported();
  for (const atSec of [heardAtSec[0], 28]) expect(cOverDmDb(latched, atSec)).toBeLessThan(-10);

  await test.step('a take outlasts the page closing in it', async () => {
    const startSec = await positionSec();
    await app.button('Record chords').tap();
    await expect.poll(positionSec).toBeGreaterThan(startSec);
    await page.reload();
    await lane.expect('N.C. Dm');
  });
});
