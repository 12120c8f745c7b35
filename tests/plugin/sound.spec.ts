import { expect } from '@playwright/test';
import { createAudioEngine, defaultState } from '../../packages/core/src';
import {
  DUCKING_BAND,
  IN_KEY_DB,
  NOTE_HZ,
  OUT_OF_KEY_DB,
  twoKeys,
} from '../audio/support/sessions';
import { differenceDb, peakDb, sineDb, tone, withBands } from '../audio/support/sound';
import { test } from './fixtures';

const RATE = 48_000;
const sine = (freqHz, db, seconds) => [...Float32Array.from(tone(freqHz, db, seconds, RATE))];
const between = (samples, fromSec, toSec) => samples.slice(fromSec * RATE, toSec * RATE);
const automation = (time, id, value) => ({ type: 'wam-automation', time, data: { id, value } });

test('it sounds as the app’s engine does, sample for sample', async ({ daw }) => {
  const state = twoKeys({ type: 'lowShelf', freqHz: 300, gainDb: -5 });
  const samples = sine(NOTE_HZ, -20, 0.5);
  const expected = [Float32Array.from(samples), Float32Array.from(samples)];
  const engine = createAudioEngine(RATE);
  engine.setState(state);
  engine.process(expected);
  const output = await daw.bounce({ state, samples });
  expect(Math.max(...output.map((sample, i) => Math.abs(sample - expected[0][i])))).toBeLessThan(
    1e-7,
  );
});

test('a host automates the slot within a block, the gains and bypass', async ({ daw }) => {
  const project = { state: twoKeys(), samples: sine(NOTE_HZ, -20, 5) };
  const events = [
    automation(1.001, 'activeSlot', 1),
    automation(2, 'inputGainDb', 3),
    automation(3, 'outputGainDb', -7),
    automation(4, 'bypass', 1),
    { type: 'wam-transport', data: {} },
  ];
  const [plain, output] = [await daw.bounce(project), await daw.bounce({ ...project, events })];
  const firstChange = output.findIndex((sample, i) => sample !== plain[i]);
  expect(Math.abs(firstChange - 1.001 * RATE)).toBeLessThanOrEqual(128);
  [IN_KEY_DB, OUT_OF_KEY_DB, OUT_OF_KEY_DB + 3, OUT_OF_KEY_DB - 4, 0].forEach((db, second) =>
    expect(sineDb(between(output, second + 0.7, second + 0.95))).toBeCloseTo(db - 20, 0),
  );
});

test('parameters and state agree, and values are held to their ranges', async ({ daw }) => {
  await daw.add({});
  await daw.node('setParameterValues', {
    activeSlot: { id: 'activeSlot', value: 0.45, normalized: true },
    inputGainDb: { id: 'inputGainDb', value: 99 },
    outputGainDb: { id: 'outputGainDb', value: NaN },
    other: { id: 'other', value: 1 },
  });
  const { master } = defaultState();
  expect(await daw.state()).toEqual({
    ...defaultState(),
    activeSlot: 3,
    master: { ...master, inputGainDb: 24 },
  });

  const state = { ...defaultState(), bypass: true };
  await daw.node('setState', state);
  expect(await daw.state()).toEqual(state);
  expect(await daw.node('getParameterValues', false)).toMatchObject({
    activeSlot: { value: 0 },
    bypass: { value: 1 },
    inputGainDb: { value: 0 },
  });
  expect((await daw.node('getParameterInfo')).activeSlot.choices).toHaveLength(8);
});

test('a malformed state is refused and changes nothing', async ({ daw }) => {
  const state = withBands({ freqHz: 500, gainDb: 4 });
  await daw.add(state);
  for (const bad of [null, 'text', {}, { ...state, bands: [{ type: 'nope' }] }]) {
    await expect(daw.node('setState', bad)).rejects.toThrow('Not a valid EQ state');
  }
  expect(await daw.state()).toEqual(state);
});

test('the second input is the sidechain, also once it has gone quiet', async ({ daw }) => {
  const project = { state: withBands(DUCKING_BAND), samples: sine(1000, -16, 2) };
  const output = await daw.bounce({ ...project, sidechain: sine(1000, -12, 1) });
  expect(sineDb(between(output, 0.6, 0.9))).toBeCloseTo(-25, 0);
  expect(sineDb(between(output, 1.6, 1.9))).toBeCloseTo(-16, 0);
  // With nothing connected the band listens to itself.
  expect(sineDb(between(await daw.bounce(project), 1.6, 1.9))).toBeCloseTo(-22, 0);
});

test('auto gain settles with no editor open @realtime', async ({ daw, page }) => {
  const state = withBands({ freqHz: 1000, gainDb: 6 });
  state.master.autoGain = true;
  await daw.add(state);
  await page.evaluate('context.resume()');
  await daw.loop(sine(1000, -20, 1));
  await daw.expectOutput(-20);
});

test('a bounce with auto gain starts safely, settles, and is the same each time', async ({
  daw,
}) => {
  const state = withBands({ type: 'harmonicResonator', freqHz: 440, q: 0.3, inKeyGainDb: 18 });
  state.master.autoGain = true;
  const project = { state, samples: sine(440, -30, 5) };
  const output = await daw.bounce(project);
  expect(peakDb(output)).toBeLessThan(-30 + 7);
  expect(sineDb(between(output, 4.5, 5))).toBeCloseTo(-30, 0);
  expect(differenceDb(output, await daw.bounce(project))).toBe(-Infinity);
});
