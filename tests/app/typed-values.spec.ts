import { defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import {
  controlsIn,
  expectSaved,
  firstBand,
  firstScale,
  openBandEditor,
  openPanel,
} from '../support/panels';
import { demoTimeline, savedTimeline } from '../support/songs';
import { centre } from '../support/touch';

/** Types each `[label, text, shown]`, and expects the field to show `shown`, or else the text. */
async function typeAll(panel, entries) {
  for (const [label, text, shown = text] of entries) {
    await panel.type(label, text);
    await expect(panel.value(label)).toContainText(shown);
    const overflow = (button) => button.scrollWidth - button.clientWidth;
    await expect.poll(() => panel.value(label).evaluate(overflow), label).toBe(0);
  }
}

test('a typed value is taken exactly, and shown as it is', async ({ app }) => {
  const state = stateWith([{ type: 'harmonicBell', dynamics: defaultDynamics() }]);
  state.master.bassMono = true;
  await app.open({ state });

  await typeAll(await openPanel(app, 'Master'), [
    ['Crossover', '82.5 Hz'],
    ['Stereo width', '112.5%'],
    ['Output ceiling', '-1.25 dBTP', '−1.25 dB'],
    ['Input gain', '−22.888 dB'],
    ['Output gain', '−12.345678 dB'],
  ]);
  await expectSaved(app, ({ master }) => master, {
    bassMonoHz: 82.5,
    widthPct: 112.5,
    outLimiter: { ceilingDb: -1.25 },
    outputGainDb: -12.345678,
  });

  await typeAll(await openBandEditor(app), [
    ['Frequency', '1046.502 Hz'],
    ['Q', '0.7071'],
    ['Release', '187.25 ms'],
  ]);
  await expectSaved(app, firstBand, {
    freqHz: 1046.502,
    q: 0.7071,
    dynamics: { releaseMs: 187.25 },
  });

  await typeAll(await openPanel(app, 'Key'), [['Every B', '33.3%']]);
  expect(firstScale(await app.saved()).noteAmounts[11]).toBe(0.333);
});

test('a typed Amount and a typed time are exact @tablet', async ({ app, page, player }) => {
  await player.start({
    state: stateWith([{ gainDb: 6 }]),
    ...demoTimeline([{ atSec: 4, slot: 1 }]),
  });
  await app.touch.tap(await centre(app.node(0)));
  const bar = controlsIn(app, page.getByRole('group', { name: 'Selected band' }));
  await typeAll(bar, [['Amount', '33.3%']]);

  await typeAll(await openPanel(app, 'Key'), [['Time of change', '0:05.125']]);
  expect(await savedTimeline(app)).toEqual([{ atSec: 5.125, slot: 1 }]);
});
