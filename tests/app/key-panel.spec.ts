import { buildScale } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { expectSaved, openPanel } from '../support/panels';

const scaleIn = (slot) => (state) => state.scaleSlots[slot].scale;

const litKeys = (key) =>
  key.root.getByRole('group', { name: 'Keyboard' }).getByRole('button', { pressed: true });

test('toggling off the 3rd and the 7th leaves five notes on the keyboard', async ({ app }) => {
  await app.open({ state: stateWith([]) });
  const key = await openPanel(app, 'Key');
  await key.button('E').tap();
  await key.button('B').tap();
  await expect(litKeys(key)).toHaveText(['Croot', 'D2nd', 'F4th', 'G5th', 'A6th']);
  await expect(key.value('Scale')).toContainText('major, edited');

  // The root carries the edited set along.
  await key.pick('Root', 'F');
  await expect(litKeys(key)).toHaveText(['C5th', 'D6th', 'Froot', 'G2nd', 'B♭4th']);
});

test('sets root, scale and tuning', async ({ app }) => {
  await app.open({ state: stateWith([]) });
  const key = await openPanel(app, 'Key');
  await key.pick('Root', 'A');
  await key.pick('Scale', 'fifths only');
  await expect(litKeys(key)).toHaveCount(2);
  await key.pick('Scale', 'minor');
  await key.type('Tuning (A4)', '432');
  await expectSaved(app, scaleIn(0), buildScale(9, 'minor', 432));
});

test('warns when the scale has no notes', async ({ app }) => {
  await app.open({ state: stateWith([], buildScale(0, 'fifths')) });
  const key = await openPanel(app, 'Key');
  await key.button('G').tap();
  await key.button('C, root').tap();
  await expect(key.root.getByRole('alert')).toContainText('Scale has no notes');
  await key.button('D').tap();
  await expect(key.root.getByRole('alert')).toBeHidden();
});

test('up to eight slots are added, and keep their own scale and label, one tap apart', async ({
  app,
}) => {
  await app.open({ state: stateWith([]) });
  const key = await openPanel(app, 'Key');
  for (let shown = 1; shown < 8; shown++) {
    await expect(key.button(/^Slot \d:/)).toHaveCount(shown);
    await key.button('Add a slot').tap();
  }
  await expect(key.button('Add a slot')).toBeDisabled();
  await key.pick('Root', 'E♭');
  await key.button('Rename slot 8').tap();
  await key.submit('<b>Chorus</b> {{name}}');

  await key.button('Slot 1: C major').tap();
  await expect(key.value('Root')).toContainText('C');
  await key.button(/^Slot 8: <b>Chorus<\/b> {{name}}/).tap();
  await expect(key.value('Root')).toContainText('E♭');
  await expectSaved(app, (state) => state, { activeSlot: 7 });
  await expectSaved(app, scaleIn(7), buildScale(3, 'major'));
});
