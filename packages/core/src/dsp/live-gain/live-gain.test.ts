import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { guessAutoGainDb } from '../../analysis/effect';
import { anyMovingCurve } from '../../analysis/effect/testing/measure';
import {
  add,
  atLevel,
  drums,
  join,
  noise,
  piece,
  RATE,
  silence,
} from '../../analysis/key/testing/sounds';
import { FACTORY_PRESETS, factoryEq } from '../../presets';
import { defaultState, updateMaster } from '../../state';
import { stateWith } from '../../testing/states';
import { createAudioEngine } from '..';
import { rmsDb, sine } from '../testing/sound';
import { overLu } from './testing/over';

const auto = (state, master = {}) =>
  updateMaster(state, { autoGain: true, outputGainDb: 0, ...master });
const chimes = FACTORY_PRESETS.find(({ name }) => name === 'Glass Chimes');
const CHIMES = auto({ ...defaultState(), ...factoryEq(chimes) });
const LOW_CUT = auto(stateWith([{ type: 'lowCut', freqHz: 300, slopeDbOct: 48 }]));
const BASS_BOOST = auto(stateWith([{ type: 'lowShelf', freqHz: 150, gainDb: 12 }]));
const STATES = Object.entries({
  'Glass Chimes': CHIMES,
  'a low cut': LOW_CUT,
  'a bass boost': BASS_BOOST,
});

const MUSIC = atLevel(add(atLevel(piece(0, 'major', 3), -20), atLevel(drums(24), -26)), -28);
const HUM = sine(50, -40, 20, RATE);
const after = (sec, samples) => samples.subarray(sec * RATE);
const spread = (values) => Math.max(...values) - Math.min(...values);

function liveEngine(state) {
  const engine = createAudioEngine(RATE);
  engine.setListening({ isLive: true, autoGainDb: guessAutoGainDb(state, RATE) });
  engine.setState(state);
  return engine;
}

function play(engine, samples) {
  const output = samples.slice();
  engine.process([output]);
  return output;
}

const lastErrorLu = (output, input = MUSIC) =>
  overLu(after(-8, output), after(-8, input), RATE, 8)[0];

describe.each(STATES)('with %s', (_, state) => {
  it.each(
    Object.entries({
      hum: HUM,
      'hum and a pause': join(HUM, silence(3)),
      'loud bass': sine(60, -10, 20, RATE),
      'loud hiss': atLevel(noise(20), -20),
    }),
  )('music after %s is never 3 LU over bypass, and settles', (_, before) => {
    const input = join(before, MUSIC);
    const output = play(liveEngine(state), input);
    expect(Math.max(...overLu(output, input, RATE))).toBeLessThan(3);
    expect(Math.abs(lastErrorLu(output))).toBeLessThan(0.5);
  });

  it('the gain holds still on steady music, and through a pause with hum', () => {
    const input = join(
      MUSIC,
      after(-4, HUM).map((x) => x / 4),
      MUSIC,
    );
    const fixed = play(
      liveEngine(updateMaster(state, { autoGain: false, outputGainDb: -20 })),
      input,
    );
    const gainsDb = overLu(after(10, play(liveEngine(state), input)), after(10, fixed), RATE, 0.4);
    expect(spread([...gainsDb.slice(0, 130), ...gainsDb.slice(-230)])).toBeLessThan(0.6);
  });

  it.each([NaN, Infinity, 1e30, 1e5, 4])('a sample of %d has no lasting effect', (bad) => {
    const [clean, damaged] = [MUSIC, MUSIC.with(10 * RATE + 77, bad)].map((input) =>
      after(14, play(liveEngine(state), input)),
    );
    expect(Math.max(...overLu(damaged, clean, RATE).map(Math.abs))).toBeLessThan(0.3);
  });

  it('a saved gain holds from the first sound', () => {
    const [played, restored] = [liveEngine(state), liveEngine(state)];
    expect(played.readLiveGainDb()).toBeNull();
    play(played, join(MUSIC, silence(5)));
    restored.resumeLiveGain(played.readLiveGainDb());
    const gapsLu = overLu(play(restored, MUSIC), play(played, MUSIC), RATE, 0.4);
    expect(Math.max(...gapsLu.map(Math.abs))).toBeLessThan(0.3);
  });
});

it('is safe after hum, and settles, with any bands, dynamics and switches', () => {
  const input = join(after(-8, HUM), MUSIC);
  const holds = fc.property(anyMovingCurve, (bands) => {
    const state = auto(stateWith(bands.slice(0, 3)));
    // A curve that leaves only a few notes or hits has no steady loudness.
    fc.pre(guessAutoGainDb(state, RATE) < 6);
    const output = play(liveEngine(state), input);
    expect(Math.max(...overLu(output, input, RATE))).toBeLessThan(3);
    // The guard shaves a curve that leaves mostly drum hits.
    expect(lastErrorLu(output)).toBeGreaterThan(-1);
    expect(lastErrorLu(output)).toBeLessThan(0.5);
  });
  fc.assert(holds, { seed: 19, numRuns: 10 });
});

it('drops a saved gain that does not fit the sound', () => {
  const engine = liveEngine(LOW_CUT);
  engine.resumeLiveGain(1e9);
  const output = play(engine, MUSIC);
  expect(Math.max(...overLu(output, MUSIC, RATE))).toBeLessThan(3);
  expect(Math.abs(lastErrorLu(output))).toBeLessThan(0.5);
});

it('makes up for the limiters, and leaves the master gains to the user', () => {
  const loud = atLevel(MUSIC, -18);
  const limiter = { enabled: true, ceilingDb: -4 };
  for (const master of [{ inLimiter: limiter }, { outLimiter: { ...limiter, ceilingDb: -2 } }]) {
    const output = play(liveEngine(auto(BASS_BOOST, master)), loud);
    expect(Math.abs(lastErrorLu(output, loud))).toBeLessThan(0.5);
  }
  expect(lastErrorLu(play(liveEngine(auto(BASS_BOOST, { outputGainDb: 6 })), MUSIC))).toBeCloseTo(
    6,
    0,
  );
});

it('is not moved by solo or delta', () => {
  const engine = liveEngine(BASS_BOOST);
  play(engine, MUSIC);
  const gainDb = engine.readLiveGainDb();
  engine.setListening({ delta: true });
  play(engine, after(-6, MUSIC));
  engine.setListening({ delta: false });
  engine.setState({ ...BASS_BOOST, bands: [{ ...BASS_BOOST.bands[0], solo: true }] });
  play(engine, after(-6, MUSIC));
  expect(engine.readLiveGainDb()).toBe(gainDb);
});

it('lets a resonator ring on after the input stops', () => {
  const input = join(MUSIC, silence(2.5));
  const state = auto(
    stateWith([{ type: 'harmonicResonator', freqHz: 300, inKeyGainDb: 20, harmonicWidthCents: 8 }]),
  );
  const engine = liveEngine(state);
  const tail = after(-0.4, play(engine, input));
  const fixed = liveEngine(state);
  fixed.setListening({ isLive: false, autoGainDb: engine.readLiveGainDb() });
  expect(rmsDb(tail)).toBeCloseTo(rmsDb(after(-0.4, play(fixed, input))), 0);
});

describe('with a long ring', () => {
  const drone = FACTORY_PRESETS.find(({ name }) => name === 'Deep Drone');
  const state = auto({ ...defaultState(), ...factoryEq(drone) });
  const chord = add(...[261.6, 329.6, 392].map((freqHz) => sine(freqHz, -26, 20, RATE)));
  const fading = (dbPerSec) =>
    add(chord, atLevel(drums(20), -28)).map(
      (x, i) => x * 10 ** ((-dbPerSec * Math.max(0, i / RATE - 11)) / 20),
    );

  it.each([15, 20])('an input that fades by %i dB/s stays within 3 LU', (dbPerSec) => {
    const input = fading(dbPerSec);
    const untilStop = Math.round(10 * (11 + 20 / dbPerSec));
    const over = overLu(play(liveEngine(state), input), input, RATE).slice(0, untilStop);
    expect(Math.max(...over)).toBeLessThan(3);
  });

  it('the ring after the end does not pull the gain down', () => {
    const [engine, input] = [liveEngine(state), fading(15)];
    play(engine, input.subarray(0, 11 * RATE));
    const gainDb = engine.readLiveGainDb();
    play(engine, after(11, input));
    expect(gainDb - engine.readLiveGainDb()).toBeLessThan(0.5);
  });
});
