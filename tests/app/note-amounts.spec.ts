import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { openPanel } from '../support/panels';

const G_SHARP = 8;
const BELL = { type: 'harmonicBell', freqHz: 415, q: 0.1, inKeyGainDb: 6, outKeyGainDb: -9 };
const state = stateWith([BELL], buildScale(9, 'minor'));
const expectAmounts = (app, edited) =>
  expect
    .poll(async () => (await app.saved()).scaleSlots[0].scale.noteAmounts)
    .toEqual(edited && Array.from({ length: 12 }, (_, note) => edited[note] ?? 1));

test('a note’s amount is dragged, typed and reset, each as one undo step', async ({ app }) => {
  await app.open({ state });
  const key = await openPanel(app, 'Key');
  await key.button('Leave alone').tap();
  await expectAmounts(app, { [G_SHARP]: 0 });
  await expect(key.button('Amount of G♯, 0%')).toHaveAttribute('aria-pressed', 'true');

  await key.button('Amount of C, 100%').tap();
  await key.type('Every C', '150%');
  await key.slide('Every C', -400);
  await expectAmounts(app, { [G_SHARP]: 0, 0: 0 });
  await expect(key.button('Leave alone')).toHaveAttribute('aria-pressed', 'true');
  await key.button('Reset note amounts').tap();
  await expectAmounts(app, undefined);
  await app.button('Undo').tap();
  await app.button('Undo').tap();
  await expectAmounts(app, { [G_SHARP]: 0, 0: 1.5 });

  await key.pick('Root', 'D');
  await expectAmounts(app, { 1: 0, 5: 1.5 });
  await expect(key.button('Amount of C♯, 0%')).toBeVisible();
});

test('Leave alone is heard @tablet', async ({ app, player, ear }) => {
  await player.start({ state });
  await player.open(toneFile('tone.wav', { freqHz: 415 }));
  const key = await openPanel(app, 'Key');
  await app.button('Play').tap();
  await ear.expectLevel(-24 - 9);
  await key.button('Leave alone').tap();
  await ear.expectLevel(-24);
});
