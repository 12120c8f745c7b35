import { expect, test } from '../support/fixtures';
import { controlsIn, expectSaved, firstBand, panelRegion } from '../support/panels';
import { centre, offset } from '../support/touch';

async function barWithBand(app, page) {
  await app.open();
  const bar = controlsIn(app, page.getByRole('group', { name: 'Selected band' }));
  await bar.button('Add band').tap();
  return bar;
}

test('edits the selected band with panels closed', async ({ app, page }) => {
  const bar = await barWithBand(app, page);
  await bar.type('Q', '4');
  const from = await centre(bar.value('Q'));
  await app.touch.drag(from, offset(from, -63));
  await expect(bar.value('Q')).toContainText('2.01');
  await app.button('Undo').tap();
  await expect(bar.value('Q')).toContainText('4.00');

  await bar.pick('Type', 'Low cut');
  const slope = await centre(bar.value('Slope'));
  await app.touch.drag(slope, offset(slope, 45));
  await expect(bar.value('Slope')).toContainText('24 dB/oct');
  await bar.value('Slope').tap();
  await bar.submit('18');
  await expect(bar.dialog.getByRole('alert')).toHaveText('Use one of 6, 12, 24, 48.');
  await bar.submit('48');
  await bar.button('Solo').tap();
  await expectSaved(app, firstBand, { type: 'lowCut', slopeDbOct: 48, solo: true });
  await expect(panelRegion(page, 'Band')).toBeHidden();

  await bar.button('Edit band 1').tap();
  await panelRegion(page, 'Band').getByRole('button', { name: 'Close' }).tap();
  await bar.button('Delete band').tap();
  await expectSaved(app, (state) => state, { bands: [] });
});

test('is never cut off, from 250 points up @tablet', async ({ app, page }) => {
  const bar = await barWithBand(app, page);
  await bar.pick('Type', 'Harmonic high shelf');
  for (const [width, buttonCount] of [
    [250, 5],
    [292, 6],
    [360, 6],
    [504, 8],
  ]) {
    await bar.root.evaluate((row, px) => (row.style.flex = `0 0 ${px}px`), width);
    await expect(bar.root.getByRole('button')).toHaveCount(buttonCount);
    const overflowing = () =>
      bar.root.evaluate((row) =>
        [row, ...row.querySelectorAll('[dir]')]
          .filter((el) => el.scrollWidth > el.clientWidth || el.scrollHeight > el.clientHeight + 1)
          .map((el) => el.textContent),
      );
    await expect.poll(overflowing).toEqual([]);
    expect((await bar.root.boundingBox()).height).toBe(44);
  }
});
