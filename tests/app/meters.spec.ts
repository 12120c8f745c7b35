import { defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { openBandEditor, openPanel, expectSaved } from '../support/panels';

const readDb = async (readout) =>
  Number((await readout.textContent()).replace('−', '-').replace(' dB', ''));
const expectDb = (readout, db) =>
  expect.poll(() => readDb(readout), { timeout: 40_000 }).toBeCloseTo(db, 0);

/** How much of a bar its fill covers, from 0 to 1. */
const filled = (bar) =>
  bar.evaluate(
    (box) =>
      1 -
      Math.abs(box.firstChild.getBoundingClientRect().x - box.getBoundingClientRect().x) /
        box.clientWidth,
  );

async function playTone(app, player, db, state = stateWith()) {
  await player.start({ state });
  await player.open(toneFile('tone.wav', { db }));
  await app.button('Play').tap();
}

test('the gain-change meter shows reduction at 4:1 and expansion at 1:2', async ({
  app,
  page,
  player,
  ear,
}) => {
  await playTone(app, player, -14, stateWith([{}]));
  const editor = await openBandEditor(app);
  await editor.toggle('Dynamics').tap();
  await editor.type('Threshold', '-20');
  await editor.type('Ratio', '4:1');
  await expectDb(page.getByTestId('gain-change'), -4.5);
  await ear.expectLevel(-18.5);
  expect(await filled(page.getByTestId('reduction-bar'))).toBeCloseTo(4.5 / 12, 1);

  await editor.type('Ratio', '1:2');
  await expectDb(page.getByTestId('gain-change'), 6);
  await ear.expectLevel(-8);
  expect(await filled(page.getByTestId('expansion-bar'))).toBeCloseTo(6 / 12, 1);
  expect(await filled(page.getByTestId('reduction-bar'))).toBeCloseTo(0, 1);
});

test('a sidechain loaded from the Band editor ducks the band, also after a restart @tablet', async ({
  app,
  page,
  player,
  ear,
}) => {
  await playTone(app, player, -30, stateWith([{}]));
  const editor = await openBandEditor(app);
  await editor.toggle('Dynamics').tap();
  await editor.type('Threshold', '-24');
  await editor.button('Sidechain').tap();
  await expect(editor.root.getByText('No sidechain')).toBeVisible();
  await ear.expectLevel(-30);
  await player.pick(toneFile('kick.wav', { db: -12 }), 'Load file');
  await expect(editor.root.getByText('kick.wav')).toBeVisible();
  await ear.expectLevel(-36);
  await page.reload();
  await app.button('Play').tap();
  await ear.expectLevel(-36);
});

test('the threshold starts from the band’s live level, which its slider shows @tablet', async ({
  app,
  page,
  player,
  ear,
}) => {
  await playTone(app, player, -40, stateWith([{ q: 12 }]));
  const editor = await openBandEditor(app);
  await ear.expectLevel(-40);
  await editor.toggle('Dynamics').tap();
  await expect(editor.value('Threshold')).toHaveAccessibleName(/−4\d/);
  await editor.type('Threshold', '-46');
  await ear.expectLevel(-43);
  await expect.poll(() => filled(page.getByTestId('band-level'))).toBeCloseTo(20 / 60, 2);
});

test('dynamics that are turned on in a pause act once the song plays', async ({
  app,
  page,
  player,
}) => {
  await player.start({ state: stateWith([{ freqHz: 6000, q: 20 }]) });
  // The notes heard show that the song's analysis is done.
  await openPanel(app, 'Key');
  await expect(page.getByTestId('notes-heard')).toBeVisible({ timeout: 40_000 });
  const editor = await openBandEditor(app);
  await editor.toggle('Dynamics').tap();
  await app.button('Play').tap();
  await expect
    .poll(() => readDb(page.getByTestId('gain-change')), { timeout: 40_000, intervals: [50] })
    .toBeLessThan(-1);
});

test('a sidechain with nothing in the band’s region says so @tablet', async ({ app, player }) => {
  const dynamics = { ...defaultDynamics(), source: 'sidechain' };
  await playTone(app, player, -20, stateWith([{ freqHz: 5000, dynamics }]));
  const editor = await openBandEditor(app);
  await player.pick(toneFile('kick.wav', { freqHz: 60, db: -6 }), 'Load file');
  const warning = editor.root.getByText(/sidechain has nothing/);
  await expect(warning).toBeVisible({ timeout: 40_000 });
  await editor.type('Frequency', '60');
  await expect(warning).toBeHidden();
});

test('the transport shows the output limiter at work, and Master shows both', async ({
  app,
  page,
  player,
}) => {
  const state = stateWith();
  Object.assign(state.master, { inputGainDb: 6, outputGainDb: 5 });
  state.master.inLimiter = { enabled: true, ceilingDb: -2 };
  await playTone(app, player, -6, state);
  await expect(page.getByTestId('limiting')).toHaveText(/^Lim\w* −3\.0$/, { timeout: 40_000 });
  await expect(page.getByTestId('limiting')).toBeInViewport({ ratio: 1 });
  expect(await filled(page.getByTestId('limiting-bar-output'))).toBeCloseTo(3 / 12, 1);
  await expect(page.getByRole('img', { name: /limiter is turning it down/ })).toBeVisible();

  await openPanel(app, 'Master');
  await expectDb(page.getByTestId('input-limiting'), -2);
  await expectDb(page.getByTestId('output-limiting'), -3);
  await app.button('Pause').tap();
  await expect(page.getByTestId('limiting')).toHaveText('', { timeout: 40_000 });
});

test('Master shows loudness and true peak, which outlast a pause until they are reset', async ({
  app,
  page,
  player,
}) => {
  await playTone(app, player, -20);
  const master = await openPanel(app, 'Master');
  await expectDb(page.getByTestId('shortTermLufs'), -23);
  // The tone's sudden start has a true peak of its own.
  await master.button(/^Reset loudness/).tap();
  await expectDb(page.getByTestId('integratedLufs'), -23);
  await app.button('Pause').tap();
  await expect(page.getByTestId('shortTermLufs')).toHaveText('–', { timeout: 40_000 });
  await expect(page.getByTestId('truePeakDb')).toHaveText('−20.0');
  await master.button(/^Reset loudness/).tap();
  await expect(page.getByTestId('integratedLufs')).toHaveText('–');
  await expect(page.getByTestId('truePeakDb')).toHaveText('–');
});

test('a band set to Side has no effect on mono input', async ({ app, player, ear }) => {
  await playTone(app, player, -24, stateWith([{ gainDb: 12 }]));
  const editor = await openBandEditor(app);
  await ear.expectLevel(-12);
  await editor.button('Side').tap();
  await ear.expectLevel(-24);
  await editor.button('Mid').tap();
  await ear.expectLevel(-12);
});

test('with +12 dB into a ceiling of −1 dB, the output peak meter never passes −1 dB', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start();
  await player.open(toneFile('loud.wav', { db: -6 }));
  const master = await openPanel(app, 'Master');
  await master.type('Output ceiling', '-1');
  await master.type('Output gain', '+12');
  const peak = page.getByTestId('output-peakDb-0');
  await peak.evaluate((readout) => {
    window.peaks = [];
    new MutationObserver(() =>
      window.peaks.push(parseFloat(readout.textContent.replace('−', '-'))),
    ).observe(readout, { characterData: true, subtree: true });
  });
  await app.button('Play').tap();
  await ear.expectLevel(-1);
  for (const side of [0, 1]) {
    await expectDb(page.getByTestId(`input-peakDb-${side}`), -6);
    await expectDb(page.getByTestId(`input-rmsDb-${side}`), -9);
    await expectDb(page.getByTestId(`output-rmsDb-${side}`), -4);
  }
  expect(await page.evaluate(() => Math.max(...window.peaks.filter(Number.isFinite)))).toBe(-1);
  await expect(master.button('Output clip light: off')).toBeVisible();
});

test('a clip is caught while the panel is closed, and a tap resets its light', async ({
  app,
  player,
  ear,
}) => {
  const state = stateWith();
  state.master.outputGainDb = 12;
  state.master.outLimiter.enabled = false;
  await playTone(app, player, -6, state);
  await ear.expectLevel(6);
  await app.button('Pause').tap();
  await ear.expectSilence();

  const master = await openPanel(app, 'Master');
  await expect(master.button('Input clip light: off')).toBeVisible();
  await master.button(/^Output clip light: clipped/).tap();
  await expect(master.button('Output clip light: off')).toBeVisible();
});

test('the meters move at least 30 times in each second of sound @tablet', async ({
  app,
  page,
  player,
  ear,
}) => {
  await player.start();
  const master = await openPanel(app, 'Master');
  await app.button('Play').tap();
  await ear.expectSound();
  // A move is due each 30th of a second, but once a frame at most, since a busy machine draws fewer.
  async function shareOfMovesDue(bar) {
    const clock = window.output.context;
    let [moves, due] = [0, 0];
    new MutationObserver(() => moves++).observe(bar.lastChild, { attributes: true });
    while (due < 60) {
      const fromSec = clock.currentTime;
      await new Promise(requestAnimationFrame);
      due += Math.min(1, 30 * (clock.currentTime - fromSec));
    }
    return moves / due;
  }
  const bar = master.root.getByTestId('level-output-0');
  await expect.poll(() => bar.evaluate(shareOfMovesDue)).toBeGreaterThan(0.9);
  await expect(page.getByTestId('output-rmsDb-1')).toHaveText(/^−\d+\.\d$/);
});

test('every field of the Master panel reaches the state', async ({ app }) => {
  await app.open();
  const master = await openPanel(app, 'Master');
  await master.type('Input gain', '-3');
  await master.slide('Output gain', 190);
  for (const name of ['Input limiter', 'Output limiter', 'Bass mono'])
    await master.toggle(name).tap();
  await master.type('Input ceiling', '-6');
  await master.type('Stereo width', '150%');
  await master.type('Crossover', 'E2');
  await expectSaved(app, (state) => state.master, {
    inputGainDb: -3,
    outputGainDb: 24,
    inLimiter: { enabled: true, ceilingDb: -6 },
    outLimiter: { enabled: false },
    widthPct: 150,
    bassMono: true,
    bassMonoHz: expect.closeTo(82.407, 3),
  });
});
