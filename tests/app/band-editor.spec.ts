import {
  BAND_TYPES,
  buildScale,
  defaultBand,
  isHarmonic,
  shapeFields,
} from '../../packages/core/src';
import common from '../../packages/mobile/src/locales/en/common.json' with { type: 'json' };
import panels from '../../packages/mobile/src/locales/en/panels.json' with { type: 'json' };
import { expect, stateWith, test } from '../support/fixtures';
import { expectSaved, firstBand, openBandEditor, openPanel } from '../support/panels';
import { centre, offset } from '../support/touch';

test.use({ withAudio: false });

const sliderNames = (editor) =>
  editor.root.getByRole('slider').evaluateAll((all) => all.map((each) => each.ariaLabel));

test('offers all 14 types, and shows only the fields that act on each', async ({ app }) => {
  await app.open({ state: stateWith([{}]) });
  const editor = await openBandEditor(app);
  for (const type of BAND_TYPES) {
    await editor.pick('Type', common.bandTypes[type]);
    const fields = ['freqHz', ...shapeFields({ ...defaultBand(0), type })];
    const sliders = fields.filter((field) => field !== 'slopeDbOct');
    const names = sliders.map((field) => panels.fields[field]);
    expect(await sliderNames(editor)).toEqual(isHarmonic(type) ? [...names, 'Amount'] : names);
    await expect(editor.button('48')).toHaveCount(fields.length - sliders.length);
  }
});

test('every field of a band reaches the state', async ({ app }) => {
  await app.open({ state: stateWith([{ type: 'lowShelf' }]) });
  const editor = await openBandEditor(app);
  await editor.type('Frequency', '1,2k');
  await editor.type('Gain', '-3,5 dB');
  await editor.type('Q', '2');
  for (const name of ['24', 'Mid', 'Solo']) await editor.button(name).tap();
  await editor.toggle('Enable band').tap();
  await expectSaved(app, firstBand, {
    ...{ freqHz: 1200, gainDb: -3.5, q: 2, slopeDbOct: 24 },
    ...{ channel: 'mid', solo: true, enabled: false },
  });

  await editor.pick('Type', 'Harmonic bell');
  await editor.type('In-key gain', '+9');
  await editor.type('Out-of-key gain', '−6');
  await editor.type('Harmonic width', '25 cents');
  await expect(editor.toggle('Keep attacks')).toBeChecked();
  await editor.toggle('Keep tone').tap();
  await editor.button('Chords').tap();
  await expect(editor.value('Chord notes')).toHaveText('+9.0 dB');
  await expect(editor.value('Rest of the key')).toHaveText('0.0 dB');
  await editor.type('Rest of the key', '2');
  await editor.toggle('Dynamics').tap();
  await editor.toggle('Each note').tap();
  await editor.type('Threshold', '-20');
  await editor.type('Ratio', '1:2');
  await editor.type('Attack', '0.5 ms');
  await editor.type('Release', '1.5 s');
  await editor.type('Range', '18');
  await editor.button('Sidechain').tap();
  await expect(editor.root.getByText('No sidechain')).toBeVisible();
  await expectSaved(app, firstBand, {
    ...{ inKeyGainDb: 9, outKeyGainDb: -6, harmonicWidthCents: 25 },
    ...{ follows: 'chords', offChordGainDb: 2, keepAttacks: true, keepTone: true },
    dynamics: {
      ...{ enabled: true, thresholdDb: -20, ratio: 0.5, attackMs: 0.5, releaseMs: 1500 },
      ...{ rangeDb: 18, source: 'sidechain', eachNote: true },
    },
  });
});

test('a typed note follows the tuning, and is spelled for the key', async ({ app }) => {
  await app.open({ state: stateWith([{}], buildScale(5, 'major', 432)) });
  const editor = await openBandEditor(app);
  await editor.type('Frequency', 'A4');
  await expect(editor.value('Frequency')).toHaveText('432.0 Hz · A4');
  await editor.type('Frequency', 'a#2+13');
  await expect(editor.value('Frequency')).toHaveText('115.3 Hz · B♭2 +13');
});

test('text that is no legal value gets a message, and changes nothing', async ({ app, page }) => {
  await app.open({ state: stateWith([{ freqHz: 1234.5 }]) });
  const editor = await openBandEditor(app);
  await editor.value('Frequency').tap();
  await expect(editor.dialog.getByRole('textbox')).toBeFocused();
  for (const [text, message] of [
    ['loud', 'Try 440'],
    ['25k', 'Use 20.0 Hz to 20.00 kHz'],
    ['20,000', 'two values'],
  ]) {
    await editor.submit(text);
    await expect(editor.dialog.getByRole('alert')).toContainText(message);
    await expect(editor.dialog.getByRole('textbox')).toHaveValue(text);
  }
  await editor.dialog.getByRole('button', { name: 'Cancel' }).tap();

  await editor.value('Frequency').tap();
  await expect(editor.dialog.getByRole('textbox')).toHaveValue('1234.5 Hz');
  await expect(editor.dialog.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(editor.dialog).toBeHidden();
  await expect(editor.slider('Frequency')).toHaveAttribute('aria-valuenow', '1234.5');
});

test('offers to add the first band', async ({ app }) => {
  await app.open();
  const editor = await openPanel(app, 'Band');
  await expect(editor.root.getByText('No bands yet')).toBeVisible();
  await editor.button('Add band').tap();
  await expect(editor.value('Frequency')).toContainText('1.00 kHz');
});

test('reaches and deletes any band without the graph', async ({ app }) => {
  await app.open({ state: stateWith([{ freqHz: 100 }, { freqHz: 200 }, { freqHz: 300 }]) });
  const editor = await openBandEditor(app);
  await editor.button('Previous band').tap();
  await expect(editor.value('Frequency')).toContainText('300.0 Hz');
  await editor.button('Delete band').tap();
  await expect(editor.root.getByText('No band selected')).toBeVisible();
  await editor.button('Previous band').tap();
  await expect(editor.value('Frequency')).toContainText('200.0 Hz');
});

test('follows a node that is dragged on the graph @both', async ({ app }) => {
  await app.open({ state: stateWith([{}]) });
  const editor = await openBandEditor(app);
  const from = await centre(app.node(0));
  await app.touch.down(from);
  await app.touch.move(offset(from, 40, -40));
  await expect(editor.value('Gain')).toHaveText(/^\+\d/);
  await app.touch.up();
  const valueOf = (slider) => slider.getAttribute('aria-valuenow');
  await expect
    .poll(async () => (await valueOf(editor.slider('Gain'))) - (await valueOf(app.node(0))))
    .toBe(0);
});
