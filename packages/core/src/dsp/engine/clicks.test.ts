import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale } from '../../music';
import { BAND_TYPES, defaultDynamics, SLOPES } from '../../state';
import { anyScale, anyShape, stateWith } from '../../testing/states';
import { responseDb } from '..';
import {
  engineWith,
  lastHalf,
  peakOf,
  RATE,
  rmsDb,
  scaled,
  sine,
  trebleDb,
} from '../testing/sound';

const CLICK_DB = -90;
const LEAD_IN = 0.25 * RATE;

/** Plays a −20 dBFS sine that is louder on the left, and sets the states one after another. */
function playThrough([first, ...others], { framesEach = 7001, freqHz = 100, chords = [] } = {}) {
  const left = sine(freqHz, -20, (LEAD_IN + framesEach * others.length) / RATE + 0.2);
  // The tone fades in, so that its own start does not ring on in a narrow filter.
  for (let i = 0; i < 4800; i++) left[i] *= Math.sin((Math.PI * i) / 9600) ** 4;
  const channels = [left, scaled(left, 0.3)];
  const engine = engineWith(first);
  engine.setHarmony({ timeline: [], chords });
  const play = (from, to) => engine.process(channels.map((side) => side.subarray(from, to)));
  play(0, LEAD_IN);
  others.forEach((state, i) => {
    engine.setState(state);
    const from = LEAD_IN + i * framesEach;
    play(from, i < others.length - 1 ? from + framesEach : undefined);
  });
  return channels;
}

function expectNoClick(states, options = undefined) {
  expect(Math.max(...playThrough(states, options).map(trebleDb))).toBeLessThan(CLICK_DB);
}

const BAND = { freqHz: 140, gainDb: 15, inKeyGainDb: 15, outKeyGainDb: -12 };
/** With no limiter, which would act at once on a resonance that passes full scale. */
function unlimited(bands, scale = undefined) {
  const state = stateWith(bands, scale);
  state.master.outLimiter.enabled = false;
  return state;
}
const withBand = (fields) => unlimited([{ ...BAND, ...fields }]);
const withMaster = (fields) => ({
  ...withBand({ gainDb: -3 }),
  master: { ...stateWith().master, ...fields },
});
const drag = (step) => Array.from({ length: 60 }, (_, i) => step(Math.sin(i / 5)));
const AT_60_HZ = { framesEach: RATE / 60 };

describe('nothing above 4 kHz passes −90 dBFS', () => {
  it('while a +18 dB bell is swept between 20 and 200 Hz at 60 updates a second', () => {
    for (const q of [0.5, 1, 8]) {
      expectNoClick(
        drag((x) => withBand({ gainDb: 18, q, freqHz: 63.2 * 10 ** (x / 2) })),
        AT_60_HZ,
      );
    }
  });

  describe.each(BAND_TYPES)('on %s', (type) => {
    it('in a drag across the whole graph', () => {
      const step = (x) =>
        withBand({ type, freqHz: 632 * 31.6 ** x, gainDb: 15 * x, inKeyGainDb: 15 * x });
      expectNoClick(drag(step), AT_60_HZ);
    });

    it('in a drag whose steps are now small enough to glide, now not', () => {
      const step = (i) => ({ freqHz: 632 * 31.6 ** Math.sin(i / 2), gainDb: 12 * Math.cos(i / 3) });
      const states = Array.from({ length: 40 }, (_, i) =>
        withBand({ type, slopeDbOct: 24, ...step(i) }),
      );
      expect(Math.max(...playThrough(states, AT_60_HZ).map(trebleDb))).toBeLessThan(CLICK_DB - 10);
    });

    it.each([1, 10])('when dynamics with a %f ms attack are switched or adjusted', (attackMs) => {
      const on = { ...defaultDynamics(), thresholdDb: -40, ratio: 4, rangeDb: 24, attackMs };
      const changes = [{ thresholdDb: -10 }, {}, { ratio: 0.8 }, { rangeDb: 1 }, {}];
      const steps = [null, on, ...changes.map((change) => ({ ...on, ...change })), null];
      const withDynamics = (dynamics) => withBand({ type, freqHz: 70, gainDb: 0, dynamics });
      expectNoClick(steps.map(withDynamics));
      expectNoClick(
        drag((x) => withDynamics({ ...on, thresholdDb: -35 + 10 * x })),
        AT_60_HZ,
      );
    });

    it('at a change of channel, enable, solo, bypass, or when it is deleted', () => {
      const on = withBand({ type });
      const changes = [
        { channel: 'mid' },
        { channel: 'side' },
        { enabled: false },
        {},
        { solo: true },
      ];
      expectNoClick([
        on,
        ...changes.map((change) => withBand({ type, ...change })),
        on,
        { ...on, bypass: true },
        on,
        stateWith(),
        on,
      ]);
    });

    it('at a change of slope, Q, width or gain', () => {
      const changes = [
        ...SLOPES.map((slopeDbOct) => ({ slopeDbOct })),
        { q: 6 },
        { q: 0.1 },
        { harmonicWidthCents: 100 },
        { harmonicWidthCents: 1 },
        { gainDb: -24, inKeyGainDb: -24 },
        {},
      ];
      for (const freqHz of [140, 9000]) {
        expectNoClick(changes.map((change) => withBand({ type, freqHz, ...change })));
      }
    });
  });

  it('at a change of type, also faster than a crossfade lasts', () => {
    const states = BAND_TYPES.map((type) => withBand({ type }));
    expectNoClick(states);
    expectNoClick(states, { framesEach: 500 });
  });

  it('at a change of scale or tuning', () => {
    const bands = ['harmonicBell', 'harmonicResonator', 'harmonicShelfHigh'].map((type) => ({
      type,
      q: 0.1,
      inKeyGainDb: 5,
      outKeyGainDb: -12,
    }));
    const empty = { ...buildScale(0, 'major'), notes: new Array(12).fill(false) };
    const scales = [
      buildScale(0, 'major'),
      buildScale(6, 'major'),
      buildScale(7, 'fifths', 415),
      empty,
      buildScale(7, 'minor', 466),
      buildScale(7, 'minor', 440),
    ];
    expectNoClick(
      scales.map((scale) => stateWith(bands, scale)),
      { freqHz: 98 },
    );
  });

  describe.each(['harmonicBell', 'harmonicShelfLow', 'harmonicResonator'])('on %s', (type) => {
    const dynamics = { ...defaultDynamics(), thresholdDb: -40, ratio: 4, attackMs: 1 };
    const SWITCHES = [
      { keepAttacks: true },
      { keepTone: true },
      { follows: 'chords' },
      { dynamics: { ...dynamics, eachNote: true } },
    ];
    const ALL = Object.assign({}, ...SWITCHES);
    const chords = Array.from({ length: 30 }, (_, i) => ({
      atSec: 0.11 * i,
      notes: [[7, 11, 2], [5, 9, 0], []][i % 3],
    }));

    it.each([98, 784])('at each switch and each chord, under %i Hz', (freqHz) => {
      const steps = [...SWITCHES.flatMap((on) => [{}, on]), { dynamics }, ALL, ALL, ALL, {}];
      const states = steps.map((step) => withBand({ type, freqHz: 1.4 * freqHz, ...step }));
      expectNoClick(states, { freqHz, chords });
    });

    it('when the sound before Keep attacks is turned up', () => {
      const quiet = withBand({ type, keepAttacks: true });
      quiet.master.inputGainDb = -24;
      for (const freqHz of [49, 98, 392, 1568]) {
        expectNoClick([quiet, withBand({ type, freqHz: 140, keepAttacks: true })], { freqHz });
      }
    });
  });

  it('at a change in the master section', () => {
    const changes = [
      {},
      { inputGainDb: 20 },
      { outputGainDb: -24 },
      { widthPct: 0 },
      { widthPct: 200 },
      { bassMono: true },
      { bassMono: true, bassMonoHz: 200 },
      { bassMono: true, bassMonoHz: 20 },
      {},
    ];
    expectNoClick(changes.map(withMaster));
  });

  it('while the bass-mono crossover is dragged', () => {
    const step = (x) => withMaster({ bassMono: true, bassMonoHz: 77 * 3.8 ** x });
    expectNoClick(drag(step), AT_60_HZ);
  });

  it('between any two presets', () => {
    const preset = fc
      .tuple(fc.array(anyShape, { maxLength: 3 }), anyScale)
      .map(([bands, scale]) => unlimited(bands, scale));
    const staysUnderFullScale = (state) => responseDb(state, RATE, [100], 'mid')[0] < 20;
    fc.assert(
      fc.property(
        fc.array(preset.filter(staysUnderFullScale), { minLength: 2, maxLength: 2 }),
        ([a, b]) => expectNoClick([a, b, a]),
      ),
      { numRuns: 40 },
    );
  });
});

it('a change arrives within a tenth of a second', () => {
  for (const change of [{ gainDb: -12 }, { type: 'notch', q: 3 }, { freqHz: 5000 }]) {
    const states = [withBand({ freqHz: 900 }), withBand({ freqHz: 900, ...change })];
    const [left] = playThrough(states, { framesEach: 0, freqHz: 1000 });
    const expectedDb = -20 + responseDb(states[1], RATE, [1000], 'mid')[0];
    expect(rmsDb(lastHalf(left.subarray(LEAD_IN))) + 3.01).toBeCloseTo(expectedDb, 1);
    expect(peakOf(left)).toBeLessThan(0.6);
  }
});
