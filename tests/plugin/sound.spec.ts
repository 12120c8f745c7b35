import { expect } from '@playwright/test';
import { createAudioEngine, defaultDynamics, defaultState } from '../../packages/core/src';
import { add, atLevel, drums, piece } from '../../packages/core/src/analysis/key/testing/sounds';
import { overLu } from '../../packages/core/src/dsp/live-gain/testing/over';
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
const midi = (time, ...bytes) => ({ type: 'wam-midi', time, data: { bytes } });
const music = () =>
  atLevel(
    add(
      piece(0, 'major', 1, { rate: RATE }),
      drums(8, { rate: RATE }).map((x) => x / 8),
    ),
    -26,
  );
const HARMONIC = { type: 'harmonicBell', freqHz: 440, inKeyGainDb: 6, outKeyGainDb: -6 };

test('it sounds as the app’s engine does, sample for sample, with each switch', async ({ daw }) => {
  const samples = between(music(), 0, 0.6);
  const dynamics = { ...defaultDynamics(), enabled: true, thresholdDb: -50 };
  function render(fields) {
    const channels = [samples.slice(), samples.slice()];
    const engine = createAudioEngine(RATE);
    engine.setState(withBands({ ...HARMONIC, dynamics, ...fields }));
    engine.process(channels);
    return channels[0];
  }
  for (const fields of [
    { keepAttacks: true },
    { keepTone: true },
    { dynamics: { ...dynamics, eachNote: true } },
  ]) {
    const state = withBands({ ...HARMONIC, dynamics, ...fields });
    const output = await daw.bounce({ state, samples: [...samples] });
    expect(differenceDb(output, render(fields))).toBeLessThan(-130);
    expect(differenceDb(output, render({}))).toBeGreaterThan(-60);
  }
});

test('MIDI notes set the chord at their own time, and with none the key holds', async ({ daw }) => {
  const state = withBands({ ...HARMONIC, follows: 'chords', offChordGainDb: -3 });
  const project = { state, samples: sine(440, -20, 2.4) };
  const frame = 225 * 128 + 100;
  const events = [
    ...[60, 64, 67].flatMap((note) => [
      midi(frame / RATE, 0x90, note, 90),
      midi(1.8, 0x80, note, 0),
    ]),
    midi(1.2, 0x91, 45, 90),
    midi(1.8, 0x91, 45, 0),
  ];
  const [plain, output] = [await daw.bounce(project), await daw.bounce({ ...project, events })];
  const firstChange = output.findIndex((sample, i) => sample !== plain[i]);
  expect(firstChange).toBeGreaterThanOrEqual(frame);
  expect(firstChange).toBeLessThan(frame + 128);
  // A is in the key, then outside C major's chord, then in A minor 7, then in the key again.
  [6, -3, 6, 6].forEach((db, part) =>
    expect(sineDb(between(output, 0.6 * part + 0.4, 0.6 * part + 0.6))).toBeCloseTo(db - 20, 1),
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

test('auto gain settles with no editor open, and a bounce starts from there', async ({
  daw,
  page,
}) => {
  const state = withBands({ freqHz: 1000, gainDb: 6 });
  state.master.autoGain = true;
  await daw.add(state);
  await page.evaluate('context.resume()');
  await daw.loop(sine(1000, -20, 1));
  await daw.expectOutput(-20);
  await expect.poll(async () => (await daw.state()).autoGainDb).toBeLessThan(-5.8);

  const saved = await daw.state();
  const output = await daw.bounce({ state: saved, samples: sine(1000, -20, 0.2) });
  expect(sineDb(between(output, 0.01, 0.06))).toBeCloseTo(-14 + saved.autoGainDb, 1);
  await daw.add(saved);
  expect(await daw.state(1)).toEqual(saved);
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

test('in a bounce, music after hum is never 3 LU over bypass', async ({ daw }) => {
  const state = withBands({ type: 'lowCut', freqHz: 200, slopeDbOct: 48 });
  state.master.autoGain = true;
  const samples = [...sine(50, -40, 3), ...between(music(), 0, 3)];
  const output = await daw.bounce({ state, samples });
  expect(Math.max(...overLu(output, samples, RATE))).toBeLessThan(3);
});

test('the descriptor has what hosts list modules by', async ({ request, sites }) => {
  const descriptor = await (await request.get(`${sites.plugin}descriptor.json`)).json();
  expect(descriptor).toMatchObject({ apiVersion: '2.0.0', hasMidiInput: true });
  const thumbnail = await request.get(sites.plugin + descriptor.thumbnail);
  expect(thumbnail.headers()['content-type']).toBe('image/png');
});
