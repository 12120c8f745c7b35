import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dbToGain, gainToDb } from '../../math';
import { defaultState, LIMITS } from '../../state';
import { linear, logarithmic, stateWith } from '../../testing/states';
import {
  engineWith,
  largestGap,
  lastHalf,
  noise,
  peakOf,
  RATE,
  render,
  rmsDb,
  run,
  scaled,
  sine,
  sineGainDb,
} from '../testing/sound';

const withMaster = (fields) => ({
  ...defaultState(),
  master: { ...defaultState().master, ...fields },
});
const limiter = (ceilingDb) => ({ enabled: true, ceilingDb });
const OFF = { enabled: false, ceilingDb: 0 };

describe('the limiters', () => {
  it('keep the output meter at or under −1 dB with a ceiling of −1 dB and 12 dB of gain', () => {
    const engine = engineWith(withMaster({ outputGainDb: 12, outLimiter: limiter(-1) }));
    for (let block = 1; block < 50; block++) {
      run(engine, [noise(0.9, 800, block), noise(0.9, 800, 99 * block)]);
      const { output } = engine.readMeters();
      expect(Math.max(...output.peakDb)).toBeLessThanOrEqual(-1);
      expect(Math.max(...output.peakDb)).toBeGreaterThan(-1.5);
      expect(output.clipped).toBe(false);
    }
  });

  it('let no sample past the ceiling, the very first included', () => {
    const cases = [linear(LIMITS.ceilingDb), linear({ min: 1, max: 24 }), fc.boolean(), fc.nat()];
    fc.assert(
      fc.property(...cases, (ceilingDb, inputGainDb, isInput, seed) => {
        const limiters = isInput
          ? { inLimiter: limiter(ceilingDb), outLimiter: OFF }
          : { outLimiter: limiter(ceilingDb) };
        const input = [noise(1, 3000, seed + 1).fill(1, 0, 1), noise(3, 3000, seed + 2)];
        const peak = Math.max(
          ...render(withMaster({ inputGainDb, ...limiters }), input).map(peakOf),
        );
        expect(peak).toBeLessThanOrEqual(dbToGain(ceilingDb));
        expect(peak).toBeCloseTo(dbToGain(ceilingDb), 5);
      }),
    );
  });

  it.each([20, 100, 1000])('keep a %i Hz sine a sine when it is driven 12 dB in', (freqHz) => {
    const steady = lastHalf(render(withMaster({ outputGainDb: 12 }), [sine(freqHz, 0, 1)])[0]);
    expect(gainToDb(peakOf(steady)) - rmsDb(steady)).toBeCloseTo(3.01, 1);
    expect(peakOf(steady)).toBeCloseTo(1, 3);
  });

  it('turn both sides down alike, then let go smoothly and fully', () => {
    const left = new Float32Array(2 * RATE).fill(0.5).fill(4, 100, 101);
    const [, right] = render(defaultState(), [left, left.map(() => 0.5)]);
    expect([right[99], right[100], right.at(-1)]).toEqual([0.5, 0.125, 0.5]);
    expect(largestGap(right.subarray(101), right.subarray(100))).toBeLessThan(2e-4);
  });

  it('each report their deepest reduction since the last reading, and none under a bypass', () => {
    const state = withMaster({ inLimiter: limiter(-2), outputGainDb: 3, outLimiter: limiter(-4) });
    const spike = new Float32Array(2 * RATE).fill(1, 500, 501);
    const engine = engineWith(state);
    run(engine, [spike]);
    expect(engine.readMeters().limitingDb).toEqual({
      input: expect.closeTo(2, 3),
      output: expect.closeTo(5, 3),
    });
    run(engine, [sine(1000, -20, 0.1)]);
    expect(engine.readMeters().limitingDb).toEqual({ input: 0, output: 0 });

    const bypassed = engineWith({ ...state, bypass: true });
    run(bypassed, [spike]);
    expect(bypassed.readMeters().limitingDb).toEqual({ input: 0, output: 0 });
  });

  it('come after their own gain', () => {
    const state = withMaster({ inputGainDb: 12, inLimiter: limiter(-6), outputGainDb: -3 });
    expect(sineGainDb(state, 1000, { levelDb: -6 })).toBeCloseTo(-3, 2);
  });
});

describe('the stereo tools', () => {
  it.each([0, 50, 200])('scale the side by a width of %i%%', (widthPct) => {
    const [mid, side] = [noise(0.2, 500, 7), noise(0.2, 500, 1234)];
    const leftOf = (sideGain) => mid.map((x, i) => x + sideGain * side[i]);
    const [left, right] = render(withMaster({ widthPct }), [leftOf(1), leftOf(-1)]);
    expect(largestGap(left, leftOf(widthPct / 100))).toBeLessThan(1e-6);
    expect(largestGap(right, leftOf(-widthPct / 100))).toBeLessThan(1e-6);
  });
});

describe('bass mono', () => {
  /** The gains at which a tone with these gains in the left and the right comes out. */
  function gainsDb(bassMonoHz, freqHz, [leftGain, rightGain], rate = RATE) {
    const tone = sine(freqHz, -20, 1, rate);
    const state = withMaster({ bassMono: true, bassMonoHz });
    const output = render(state, [scaled(tone, leftGain), scaled(tone, rightGain)], rate);
    return output.map((side) => rmsDb(lastHalf(side)) - rmsDb(lastHalf(tone)));
  }
  /** Even, so that the half second that is measured holds whole cycles. */
  const anyFreq = logarithmic({ min: 20, max: 10000 }).map((hz) => 2 * Math.round(hz / 2));
  const anyCrossover = logarithmic(LIMITS.bassMonoHz);

  it('shares a left tone at the crossover three to one, and centres one far under it', () => {
    expect(largestGap(gainsDb(120, 120, [1, 0]), [-2.5, -12.04])).toBeLessThan(0.02);
    expect(largestGap(gainsDb(120, 20, [1, 0]), [-6.02, -6.02])).toBeLessThan(0.02);
    expect(gainsDb(120, 1000, [1, 0])[1]).toBeLessThan(-79);
  });

  it('cuts the side at 24 dB an octave', () => {
    const sideDb = [50, 100, 200, 2000].map((freqHz) => gainsDb(200, freqHz, [1, -1])[0]);
    expect(largestGap(sideDb, [-48.2, -24.6, -6.02, 0])).toBeLessThan(0.05);
  });

  it('never leans a panned tone the other way, and keeps it 40 dB apart two octaves up', () => {
    const rates = fc.constantFrom(32000, 44100, 96000);
    fc.assert(
      fc.property(
        anyCrossover,
        anyFreq,
        linear({ min: 0, max: 1 }),
        rates,
        (hz, freqHz, right, rate) => {
          const [leftDb, rightDb] = gainsDb(hz, freqHz, [1, right], rate);
          expect(leftDb).toBeGreaterThanOrEqual(rightDb - 1e-4);
          const [nearDb, farDb] = gainsDb(hz, 4 * hz, [0, 1], rate).reverse();
          expect(nearDb - farDb).toBeGreaterThan(40);
        },
      ),
      { numRuns: 20 },
    );
  });

  it('keeps the level of mono', () => {
    fc.assert(
      fc.property(anyCrossover, anyFreq, (bassMonoHz, freqHz) => {
        expect(largestGap(gainsDb(bassMonoHz, freqHz, [1, 1]), [0, 0])).toBeLessThan(0.01);
      }),
      { numRuns: 20 },
    );
  });
});

describe('the meters', () => {
  it('read peak and RMS for each side, in and out', () => {
    const engine = engineWith(withMaster({ inputGainDb: 2, outputGainDb: -6 }));
    run(engine, [sine(1000, -8, 0.5), sine(1000, -22, 0.5)]);
    const { input, output } = engine.readMeters();
    const levels = [input.peakDb, input.rmsDb, output.peakDb, output.rmsDb].flat();
    expect(largestGap(levels, [-6, -20, -9, -23, -12, -26, -15, -29])).toBeLessThan(0.05);
  });

  it('average over 300 ms, and fall to a floor that JSON can hold', () => {
    const engine = engineWith(defaultState());
    run(engine, [new Float32Array(RATE).fill(1)]);
    run(engine, [new Float32Array(0.15 * RATE)]);
    expect(engine.readMeters().output.rmsDb[0]).toBeCloseTo(-3, 1);
    run(engine, [new Float32Array(0.16 * RATE)]);
    expect(engine.readMeters().output).toEqual({
      peakDb: [-120, -120],
      rmsDb: [-120, -120],
      clipped: false,
    });
  });

  it('miss no peak between readings, and flag only what passes full scale', () => {
    const engine = engineWith(stateWith());
    const spike = (height) => run(engine, [new Float32Array(9000).fill(height, 777, 778)]);
    spike(-1);
    expect(engine.readMeters().input).toMatchObject({ peakDb: [0, 0], clipped: false });
    spike(1.001);
    spike(0.1);
    expect(engine.readMeters()).toMatchObject({
      input: { clipped: true },
      output: { clipped: false },
    });
    expect(engine.readMeters().input.clipped).toBe(false);
  });

  it('keep running under a bypass', () => {
    const engine = engineWith({ ...withMaster({ inputGainDb: 12 }), bypass: true });
    run(engine, [sine(1000, -6, 0.1)]);
    const { input, output } = engine.readMeters();
    expect(largestGap([...input.peakDb, ...output.peakDb], [-6, -6, -6, -6])).toBeLessThan(0.01);
  });
});
