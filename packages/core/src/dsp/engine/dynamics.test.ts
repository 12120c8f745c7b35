import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale } from '../../music';
import { defaultDynamics, LIMITS } from '../../state';
import { logarithmic, stateWith } from '../../testing/states';
import {
  engineWith,
  lastHalf,
  noise,
  peakOf,
  RATE,
  rmsDb,
  run,
  scaled,
  sine,
  sineGainDb,
} from '../testing/sound';

const A_MINOR = buildScale(9, 'minor');
const dynamic = (band, dynamics = {}) =>
  stateWith(
    [
      {
        ...band,
        dynamics: { ...defaultDynamics(), thresholdDb: -20, ratio: 4, rangeDb: 24, ...dynamics },
      },
    ],
    A_MINOR,
  );
const changeDb = (engine) => engine.readMeters().gainChangeDb[0];

describe('dynamics', () => {
  it.each([
    ['bell', 880],
    ['lowShelf', 15000],
    ['highShelf', 40],
    ['magicLowShelf', 20000],
    ['magicHighShelf', 20],
    ['harmonicBell', 880],
    ['harmonicResonator', 880],
    ['harmonicShelfLow', 15000],
    ['harmonicShelfHigh', 40],
    ['lowCut', 4000],
    ['highCut', 200],
  ])(
    'on %s drop a sine 12 dB over at 4:1 by 9 dB, and raise one 6 dB over at 1:2 by 6 dB',
    (type, freqHz) => {
      const band = { type, freqHz, q: Math.SQRT1_2 };
      const restingDb = sineGainDb(stateWith([band], A_MINOR), 880);
      const gainDb = (ratio, levelDb) =>
        sineGainDb(dynamic(band, { ratio }), 880, { levelDb }) - restingDb;
      expect(Math.abs(gainDb(4, -8) + 9)).toBeLessThan(0.2);
      expect(Math.abs(gainDb(0.5, -14) - 6)).toBeLessThan(0.2);
      expect(gainDb(4, -21)).toBeCloseTo(0, 2);
    },
  );

  it.each([
    ['notch', 890, -9],
    ['bandPass', 890, 0],
    ['tilt', 30, -4.5],
  ])(
    'on %s move the meter by the same law, and the sound as the type allows',
    (type, freqHz, expectedDb) => {
      const engine = engineWith(dynamic({ type, freqHz }));
      const [output] = run(engine, [sine(880, -8, 1)]);
      expect(changeDb(engine)).toBeCloseTo(-9, 1);
      const restingDb = sineGainDb(stateWith([{ type, freqHz }]), 880);
      expect(Math.abs(rmsDb(lastHalf(output)) + 11.01 - restingDb - expectedDb)).toBeLessThan(0.1);
    },
  );

  it('narrow a band-pass until its skirts are lower by the change', () => {
    const band = { type: 'bandPass', freqHz: 200, q: 2 };
    const engine = engineWith(dynamic(band, { source: 'sidechain' }));
    const [output] = run(engine, [sine(5000, -20, 1)], [sine(200, -8, 1)]);
    expect(rmsDb(lastHalf(output)) + 23.01 - sineGainDb(stateWith([band]), 5000)).toBeCloseTo(
      -9,
      1,
    );
  });

  it('keep the law at any frequency, phase, rate, attack and release', () => {
    const freqs = fc.oneof(
      logarithmic({ min: 20, max: 19000 }),
      fc.constantFrom(6000, 8000, 12000, 16000),
    );
    const times = fc.record({
      attackMs: logarithmic(LIMITS.attackMs),
      releaseMs: logarithmic({ min: 5, max: 300 }),
    });
    fc.assert(
      fc.property(
        freqs,
        times,
        fc.constantFrom(44100, 48000, 96000),
        fc.nat(12),
        (freqHz, time, rate, step) => {
          const options = { levelDb: -8, seconds: 3, rate, phase: (step * Math.PI) / 12 };
          expect(Math.abs(sineGainDb(dynamic({ freqHz }, time), freqHz, options) + 9)).toBeLessThan(
            0.15,
          );
        },
      ),
      { numRuns: 40 },
    );
  });

  it('show reduction and expansion on the meter, by band index, within the range', () => {
    for (const [ratio, rangeDb, expectedDb] of [
      [4, 24, -9],
      [0.5, 24, 12],
      [4, 3, -3],
      [0.1, 5, 5],
      [1, 24, 0],
    ]) {
      const engine = engineWith(dynamic({ index: 5 }, { ratio, rangeDb }));
      run(engine, [sine(1000, -8, 1)]);
      const expected = Array.from({ length: 16 }, (_, i) =>
        expect.closeTo(i === 5 ? expectedDb : 0, 1),
      );
      expect(engine.readMeters().gainChangeDb).toEqual(expected);
    }
  });

  it.each([8000, 48000, 192000])('take attack and release as time constants at %i Hz', (rate) => {
    const engine = engineWith(dynamic({}, { attackMs: 50, releaseMs: 200 }), rate);
    run(engine, [sine(1000, -8, 0.05, rate)]);
    expect(changeDb(engine) / -9).toBeCloseTo(1 - 1 / Math.E, 1);
    run(engine, [sine(1000, -8, 0.5, rate)]);
    run(engine, [new Float32Array(0.2 * rate)]);
    expect(changeDb(engine) / -9).toBeCloseTo(1 / Math.E, 1);
  });

  it('hear only their own region and channel', () => {
    const tone = sine(1000, -8, 0.3);
    const heard = (band, channels) => {
      const engine = engineWith(dynamic(band, { releaseMs: 20 }));
      run(engine, channels);
      return Math.round(changeDb(engine)) + 0;
    };
    expect(heard({ freqHz: 100 }, [tone])).toBe(0);
    expect(heard({ channel: 'side' }, [tone, tone])).toBe(0);
    expect(heard({ channel: 'side' }, [tone, scaled(tone, -1)])).toBe(-9);
    expect(heard({}, [scaled(tone, 0), tone])).toBe(-9);
  });

  it('follow the sidechain, and the band’s own input when there is none', () => {
    const [loud, quiet] = [sine(1000, -8, 0.5), sine(1000, -40, 0.5)];
    const heard = (source, input, sidechain) => {
      const engine = engineWith(dynamic({}, { source }));
      const [output] = run(engine, [input], sidechain);
      return Math.round(rmsDb(lastHalf(output)) - rmsDb(input)) + 0;
    };
    expect(heard('sidechain', quiet, [loud])).toBe(-9);
    expect(heard('sidechain', quiet, [quiet, loud])).toBe(-9);
    expect(heard('sidechain', loud, [quiet])).toBe(0);
    expect(heard('sidechain', loud, [new Float32Array(10)])).toBe(0);
    expect(heard('sidechain', loud, undefined)).toBe(-9);
    expect(heard('sidechain', loud, [])).toBe(-9);
    expect(heard('self', quiet, [loud])).toBe(0);
  });

  it.each(['stereo', 'mid', 'side'])('hear the whole sidechain on a %s band', (channel) => {
    const tone = sine(1000, -8, 0.3);
    for (const sidechain of [[tone], [tone, scaled(tone, -1)], [scaled(tone, 0), tone]]) {
      const engine = engineWith(dynamic({ channel }, { source: 'sidechain' }));
      run(engine, [scaled(tone, 0), scaled(tone, 0)], sidechain);
      expect(changeDb(engine)).toBeCloseTo(-9, 1);
    }
  });

  it('do not make a low shelf corner thump, or pump up a resonance, at their fastest', () => {
    const fastest = {
      thresholdDb: -40,
      ratio: 10,
      attackMs: 0.1,
      releaseMs: 5,
      source: 'sidechain',
    };
    const pulses = noise(20, 2 * RATE).map((x, i) => (i % 1710 < 20 ? x : 0));
    const input = noise(0.01, 2 * RATE, 77);
    for (const band of [
      { type: 'tilt', freqHz: 33, q: 30, gainDb: -8 },
      { type: 'highShelf', freqHz: 60 },
      { type: 'lowCut', freqHz: 40, q: 30 },
    ]) {
      const [moving] = run(engineWith(dynamic(band, fastest)), [input], [pulses]);
      const [resting] = run(engineWith(stateWith([band])), [input]);
      expect(peakOf(moving)).toBeLessThan(4 * Math.max(peakOf(resting), 0.01));
    }
  });

  it('keep within a range that is lowered, without waiting for the release', () => {
    const engine = engineWith(dynamic({}, { releaseMs: 2000 }));
    run(engine, [sine(1000, -8, 0.2)]);
    engine.setState(dynamic({}, { releaseMs: 2000, rangeDb: 2 }));
    run(engine, [sine(1000, -8, 0.01)]);
    expect(changeDb(engine)).toBe(-2);
  });

  it('do not look ahead', () => {
    const input = sine(1000, -40, 0.2);
    const burst = input.slice().fill(0.9, RATE / 10);
    const before = (samples) =>
      run(engineWith(dynamic({ gainDb: 3 })), [samples])[0].slice(0, RATE / 10);
    expect(before(burst)).toEqual(before(input));
  });
});
