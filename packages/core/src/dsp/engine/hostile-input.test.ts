import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyState, stateWith } from '../../testing/states';
import { createAudioEngine } from '..';
import { engineWith, largestGap, peakOf, RATE, render, run, stereoNoise } from '../testing/sound';

const GAINS = { gainDb: 12, inKeyGainDb: 12, outKeyGainDb: -6 };

describe('hostile input', () => {
  const HOSTILE = [NaN, Infinity, -Infinity, 3e38, -3e38, 1e5, 1e-42, 1, -1];
  const anyBurst = fc.array(fc.constantFrom(...HOSTILE), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  });
  const anyRate = fc.constantFrom(8000, 22050, 44100, 192000);

  it('gives finite sound and meters, for any state', () => {
    fc.assert(
      fc.property(anyState, anyState, anyBurst, anyRate, (first, second, burst, rate) => {
        const engine = engineWith(first, rate);
        const input = stereoNoise(2000, 1);
        input[0].set(burst, 100);
        for (const state of [first, second]) {
          engine.setState(state);
          expect(run(engine, input, [input[0]]).every((side) => side.every(Number.isFinite))).toBe(
            true,
          );
          const meters = engine.readMeters();
          expect(JSON.stringify(meters)).not.toContain('null');
        }
      }),
      { numRuns: 60 },
    );
  });

  it('is forgotten: the sound comes back to that of an engine that never heard it', () => {
    const rate = 8000;
    fc.assert(
      fc.property(anyState, anyBurst, (wild, burst) => {
        // Narrow peaks and long releases rightly remember for minutes.
        const bands = wild.bands.slice(0, 4).map((band) => ({
          ...band,
          freqHz: Math.max(200, band.freqHz),
          q: Math.min(band.q, 4),
          harmonicWidthCents: 100,
          inKeyGainDb: band.inKeyGainDb / 4,
          outKeyGainDb: band.outKeyGainDb / 4,
          dynamics: band.dynamics && { ...band.dynamics, releaseMs: 50, rangeDb: 6 },
        }));
        const clean = stereoNoise(8 * rate);
        const hostile = clean.map((side) => side.slice());
        hostile[1].set(burst);
        const [expected, actual] = [clean, hostile].map((input) =>
          render({ ...wild, bands }, input, rate)[1].subarray(-1000),
        );
        // Output limiters that started at different moments go on releasing at different moments.
        const share = wild.master.outLimiter.enabled ? 0.03 : 0.001;
        expect(largestGap(actual, expected)).toBeLessThanOrEqual(share * peakOf(expected) + 1e-9);
      }),
      { numRuns: 25 },
    );
  });

  it('does not ring in the narrowest resonator when it is no sound at all', () => {
    const state = stateWith([{ ...GAINS, type: 'harmonicResonator', harmonicWidthCents: 1 }]);
    const garbage = new Float32Array(1000);
    garbage.set([NaN, Infinity, 3e38, -1e30, 1e10]);
    expect(peakOf(render(state, [garbage])[0])).toBe(0);
  });

  it('leaves no denormal number behind to slow the engine down', () => {
    const types = ['bell', 'highCut', 'lowShelf', 'bandPass'];
    const dynamics = {
      enabled: true,
      thresholdDb: -60,
      ratio: 4,
      attackMs: 1,
      releaseMs: 5,
      source: 'self',
      rangeDb: 12,
    };
    const engine = engineWith(stateWith(types.map((type) => ({ ...GAINS, type, dynamics }))));
    run(engine, [Float32Array.from(HOSTILE)]);
    run(engine, [new Float32Array(3 * RATE)]);
    const numbersIn = (value) =>
      typeof value === 'number'
        ? [value]
        : Object.values(value instanceof Object ? value : {}).flatMap(numbersIn);
    expect(numbersIn(engine).filter((value) => value !== 0 && !(Math.abs(value) > 1e-100))).toEqual(
      [],
    );
  });

  it('refuses a format that it cannot play, and says why', () => {
    const channels = (...lengths) => lengths.map((length) => new Float32Array(length));
    expect(() => createAudioEngine(NaN)).toThrow('sample rate');
    expect(() => createAudioEngine(RATE).process(channels(4, 4, 4))).toThrow('one channel, or two');
    expect(() => createAudioEngine(RATE).process(channels(4, 5))).toThrow('same length');
  });
});
