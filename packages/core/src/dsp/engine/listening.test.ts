import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gainToDb } from '../../math';
import { defaultDynamics } from '../../state';
import { anyScale, anyShape, stateWith } from '../../testing/states';
import { createAudioEngine } from '..';
import {
  largestGap,
  peakOf,
  RATE,
  render,
  run,
  sine,
  stereoNoise,
  trebleDb,
} from '../testing/sound';

function listeningTo(state, listening) {
  const engine = createAudioEngine(RATE);
  engine.setListening(listening);
  engine.setState(state);
  return engine;
}

const withMaster = (state, fields) => ({ ...state, master: { ...state.master, ...fields } });
const UNLIMITED = { outLimiter: { enabled: false, ceilingDb: 0 } };

describe('delta', () => {
  it('plays the bands’ output less their input', () => {
    const input = stereoNoise(2000, 0.01);
    fc.assert(
      fc.property(fc.array(anyShape, { maxLength: 3 }), anyScale, (bands, scale) => {
        const state = withMaster(stateWith(bands, scale), UNLIMITED);
        const [wet] = render(state, input);
        const [delta] = run(listeningTo(state, { delta: true }), input);
        const difference = wet.map((x, i) => x - input[0][i]);
        expect(largestGap(delta, difference)).toBeLessThan(1e-6 * (peakOf(wet) + 0.01));
      }),
      { numRuns: 20 },
    );
  });

  it('is silent with no bands, whatever the gains', () => {
    const state = withMaster(stateWith(), { inputGainDb: 6, outputGainDb: -3, widthPct: 150 });
    expect(run(listeningTo(state, { delta: true }), stereoNoise(500)).map(peakOf)).toEqual([0, 0]);
  });

  it('gives way to solo and to bypass', () => {
    const input = stereoNoise(500);
    for (const state of [
      stateWith([{ gainDb: 6, solo: true }]),
      { ...stateWith([{ gainDb: 6 }]), bypass: true },
    ]) {
      expect(run(listeningTo(state, { delta: true }), input)).toEqual(render(state, input));
    }
  });
});

describe('auto gain', () => {
  const peakDb = (state, autoGainDb) =>
    gainToDb(peakOf(run(listeningTo(state, { autoGainDb }), [sine(1000, -6, 0.05)])[0]));
  const on = withMaster(stateWith(), { autoGain: true });

  it('is a fixed gain while it is on, and comes before the output limiter', () => {
    expect(peakDb(on, -3)).toBeCloseTo(-9, 3);
    expect(peakDb(on, 12)).toBeCloseTo(0, 3);
  });

  it.each([
    [-18, 12],
    [12, -18],
    [6, -6],
    [-6, 6],
  ])('makes no burst when a bell goes from %i to %i dB', (fromDb, toDb) => {
    const bell = (gainDb) => withMaster(stateWith([{ freqHz: 1000, gainDb }]), { autoGain: true });
    const engine = listeningTo(bell(fromDb), { autoGainDb: -fromDb });
    run(engine, [sine(1000, -30, 0.1)]);
    engine.setState(bell(toDb));
    engine.setListening({ autoGainDb: -toDb });
    expect(gainToDb(peakOf(run(engine, [sine(1000, -30, 0.3)])[0]))).toBeLessThan(-28.5);
  });

  it('does nothing when it is off, under a bypass, or with a value that is no number', () => {
    expect(peakDb(stateWith(), -3)).toBeCloseTo(-6, 3);
    expect(peakDb({ ...on, bypass: true }, -3)).toBeCloseTo(-6, 3);
    expect(peakDb(on, NaN)).toBeCloseTo(-6, 3);
  });
});

describe('the metered band', () => {
  function levelDb(bands, input, sidechain = undefined) {
    const engine = listeningTo(stateWith(bands), { meteredBand: 1 });
    const play = () => run(engine, [input], sidechain && [sidechain]);
    play();
    engine.readMeters();
    play();
    return engine.readMeters().bandLevel.peakDb;
  }
  const tone = sine(12000, -18, 0.1, RATE, Math.PI / 4);

  it.each([null, defaultDynamics()])(
    'reads its region after the bands before it: %#',
    (dynamics) => {
      const bands = [6, -12].map((gainDb) => ({
        freqHz: 12000,
        gainDb,
        dynamics: gainDb < 0 ? dynamics : null,
      }));
      expect(levelDb(bands, tone)).toBeCloseTo(-12, 1);
      expect(levelDb([{}, { freqHz: 100, dynamics }], tone)).toBeLessThan(-58);
    },
  );

  it.each([3, 4, 6, 8])('reads a tone at 1/%i of the rate alike at every phase', (divisor) => {
    for (let step = 0; step < 24; step++) {
      const input = sine(RATE / divisor, -18, 0.01, RATE, (step * Math.PI) / 24);
      const bands = [{}, { freqHz: RATE / divisor, dynamics: defaultDynamics() }];
      expect(levelDb(bands, input)).toBeCloseTo(-18, 1);
    }
  });

  it('reads the sidechain when its dynamics do, and nothing when it is off', () => {
    const dynamics = { ...defaultDynamics(), source: 'sidechain' };
    expect(levelDb([{}, { freqHz: 1000, dynamics }], tone, sine(1000, -30, 0.1))).toBeCloseTo(
      -30,
      1,
    );
    expect(levelDb([{}, { freqHz: 12000, enabled: false }], tone)).toBe(-120);
  });

  it('sounds as it does unmetered', () => {
    const state = stateWith([{ gainDb: 6, dynamics: defaultDynamics() }, { gainDb: -3 }]);
    const input = stereoNoise(3000, 0.5);
    for (const meteredBand of [0, 1]) {
      expect(run(listeningTo(state, { meteredBand }), input)).toEqual(render(state, input));
    }
    expect(listeningTo(state, {}).readMeters().bandLevel).toBeUndefined();
  });
});

it('changes of listening make no click, and keep the fields that they leave out', () => {
  const state = withMaster(stateWith([{ freqHz: 100, gainDb: 6.0206 }]), { autoGain: true });
  const engine = listeningTo(state, {});
  const changes = [{}, { delta: true }, { delta: false }, { autoGainDb: -12 }, { delta: true }];
  const step = RATE / 5;
  const sound = sine(100, -20, (changes.length * step) / RATE);
  changes.forEach((change, i) => {
    engine.setListening(change);
    engine.process([sound.subarray(i * step, (i + 1) * step)]);
  });
  expect(trebleDb(sound)).toBeLessThan(-90);
  expect(gainToDb(peakOf(sound.subarray(-1000)))).toBeCloseTo(-32, 1);
});
