import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BAND_TYPES, defaultState } from '../../state';
import { anyShape, anyState, stateWith } from '../../testing/states';
import { createAudioEngine, responseDb, warmUpEngine } from '..';
import {
  engineWith,
  largestGap,
  logSpaced,
  noise,
  peakOf,
  RATE,
  render,
  run,
  scaled,
  sine,
  sineGainDb,
} from '../testing/sound';

const stereoNoise = (length, peak = 0.1) => [noise(peak, length, 5), noise(peak, length, 4321)];
const GAINS = { gainDb: 12, inKeyGainDb: 12, outKeyGainDb: -6 };

describe('routing', () => {
  it('leaves audio unchanged, bit for bit, by default, when disabled and under a bypass', () => {
    const input = stereoNoise(5000, 1);
    input[0].set([1, -1, 1e-30]);
    const wild = stateWith([GAINS]);
    wild.master.inputGainDb = 24;
    expect(run(createAudioEngine(RATE), input)).toEqual(input);
    for (const state of [
      defaultState(),
      stateWith([{ ...GAINS, enabled: false, solo: true }]),
      { ...wild, bypass: true },
    ]) {
      expect(render(state, input)).toEqual(input);
    }
  });

  it.each(BAND_TYPES)(
    'gives a side %s no effect on mono input, and a mid one none on the side',
    (type) => {
      const mono = noise(0.5, 3000);
      const side = [mono, scaled(mono, -1)];
      const on = (channel) => stateWith([{ ...GAINS, type, channel }]);
      expect(render(on('side'), [mono])).toEqual([mono]);
      expect(render(on('side'), [mono, mono])).toEqual([mono, mono]);
      expect(render(on('mid'), side)).toEqual(side);
      expect(largestGap(render(on('side'), side)[0], render(on('stereo'), side)[0])).toBeLessThan(
        1e-6,
      );
    },
  );

  it.each([
    ['bell', 1000, [50, 18000]],
    ['notch', 1000, [50, 18000]],
    ['harmonicBell', 1000, [50, 18000]],
    ['lowShelf', 100, [8000]],
    ['lowCut', 100, [8000]],
    ['harmonicShelfHigh', 10000, [120]],
  ])('plays only the region of a soloed %s', (type, insideHz, outsideHz) => {
    const state = stateWith([
      { ...GAINS, type, solo: true },
      { ...GAINS, q: 0.1 },
    ]);
    expect(sineGainDb(state, insideHz)).toBeCloseTo(0, 1);
    for (const freqHz of outsideHz) expect(sineGainDb(state, freqHz)).toBeLessThan(-24);
  });

  it('plays two soloed regions together, and what they share only once', () => {
    const state = stateWith([200, 200, 5000].map((freqHz) => ({ freqHz, q: 8, solo: true })));
    expect(
      largestGap(
        [200, 5000].map((freqHz) => sineGainDb(state, freqHz)),
        [0, 0],
      ),
    ).toBeLessThan(0.05);
    expect(sineGainDb(state, 1000)).toBeLessThan(-20);
  });

  it('has no latency, and puts an impulse’s energy first as a minimum-phase filter does', () => {
    fc.assert(
      fc.property(
        anyShape,
        fc.constantFrom('bell', 'lowShelf', 'highShelf', 'tilt'),
        (shape, type) => {
          const state = stateWith([
            { ...shape, type, freqHz: Math.max(500, shape.freqHz), q: Math.min(2, shape.q) },
          ]);
          const [[first]] = render(state, [Float32Array.of(0.01)]);
          // Only at minimum phase is the first sample the mean of the response in decibels.
          const freqs = Array.from({ length: 4000 }, (_, i) => ((i + 0.5) * RATE) / 8000);
          const meanDb = responseDb(state, RATE, freqs, 'mid').reduce((sum, db) => sum + db) / 4000;
          expect(20 * Math.log10(first / 0.01)).toBeCloseTo(meanDb, 1);
        },
      ),
    );
  });
});

describe('setState', () => {
  it('sees a change in the same object, and none made after the call', () => {
    const state = stateWith([
      { type: 'harmonicBell', freqHz: 880, inKeyGainDb: 6, outKeyGainDb: -6 },
    ]);
    const engine = engineWith(state);
    state.scaleSlots[0].scale.notes[9] = false;
    state.bands[0].id = 'another';
    engine.setState(state);
    state.bands[0].outKeyGainDb = 24;
    const [output] = run(engine, [sine(880, -20, 1)]);
    expect(peakOf(output.subarray(-1000))).toBeCloseTo(0.05, 3);
  });

  it('changes nothing when it is given an equal state, and plays bands that share an index', () => {
    const state = stateWith([
      { index: 0, gainDb: 3 },
      { index: 0, gainDb: 4 },
    ]);
    const [steady, poked] = [engineWith(state), engineWith(state)];
    for (let block = 0; block < 3; block++) {
      poked.setState(structuredClone(state));
      expect(run(poked, stereoNoise(300))).toEqual(run(steady, stereoNoise(300)));
    }
    expect(sineGainDb(state, 1000)).toBeCloseTo(7, 2);
  });
});

describe('any format gives the same sound', () => {
  it('at any block length, through a change of state', () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(anyState, anyState, lengths, (first, second, lengths) => {
        const play = (lengthAt) => {
          const engine = engineWith(first);
          const audio = stereoNoise(4000);
          for (let from = 0, block = 0; from < 4000; block++) {
            if (from === 1001) engine.setState(second);
            const to = Math.min(from + lengthAt(block), from < 1001 ? 1001 : 4000);
            engine.process(audio.map((side) => side.subarray(from, to)));
            from = to;
          }
          return audio[0];
        };
        const whole = play(() => Infinity);
        const gap = largestGap(
          whole,
          play((block) => lengths[block % lengths.length]),
        );
        expect(gap).toBeLessThanOrEqual(1e-6 * peakOf(whole) + 1e-20);
      }),
      { numRuns: 40 },
    );
  });

  it('in mono as in two equal channels', () => {
    const mono = noise(0.2, 1500);
    fc.assert(
      fc.property(anyState, (state) => {
        expect(render(state, [mono])[0]).toEqual(render(state, [mono, mono])[1]);
      }),
      { numRuns: 20 },
    );
  });

  it.each([8000, 11025, 32000, 96000, 192000])('at %i Hz as at 48 kHz', (rate) => {
    const bands = [
      { type: 'lowCut', freqHz: 40, slopeDbOct: 48 },
      { freqHz: 2500, gainDb: -6 },
      { type: 'highShelf', freqHz: 3000, gainDb: 6 },
      { type: 'harmonicBell', freqHz: 500, inKeyGainDb: 6, outKeyGainDb: -3 },
    ];
    for (const freqHz of [50, 440, 466, 3000]) {
      const state = stateWith(bands);
      expect(
        Math.abs(sineGainDb(state, freqHz, { rate }) - sineGainDb(state, freqHz)),
      ).toBeLessThan(0.3);
    }
  });

  it.each([32000, 8000])('with a 16 kHz high cut on %i Hz audio', (rate) => {
    for (const slopeDbOct of [12, 48]) {
      const state = stateWith([{ type: 'highCut', freqHz: 16000, q: Math.SQRT1_2, slopeDbOct }]);
      expect(sineGainDb(state, 3000, { rate })).toBeCloseTo(0, 1);
    }
  });

  it('with any band at or past Nyquist', () => {
    fc.assert(
      fc.property(
        anyShape,
        fc.constantFrom(8000, 16000, 32000),
        fc.constantFrom(1, 1.01, 1.25),
        (shape, rate, past) => {
          const state = stateWith([{ ...shape, freqHz: (past * rate) / 2, harmonicWidthCents: 1 }]);
          const freqs = logSpaced(20.3, rate / 4, 30);
          const floored = (rate) =>
            responseDb(state, rate, freqs, 'mid').map((db) => Math.max(db, -40));
          expect(largestGap(floored(rate), floored(192000))).toBeLessThan(1.5);
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe('hostile input', () => {
  const HOSTILE = [NaN, Infinity, -Infinity, 3e38, -3e38, 1e-42, 1, -1];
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
        expect(largestGap(actual, expected)).toBeLessThanOrEqual(0.003 * peakOf(expected) + 1e-9);
      }),
      { numRuns: 25 },
    );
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

it('sounds like a new engine after a reset, whatever other engines do', () => {
  const state = stateWith([
    { ...GAINS, type: 'harmonicResonator' },
    { ...GAINS, q: 30 },
  ]);
  const engine = engineWith(state);
  const first = run(engine, stereoNoise(1000, 0.9));
  warmUpEngine(44100);
  engine.reset();
  expect(run(engine, stereoNoise(1000, 0.9))).toEqual(first);
});

it('reports silence to key detection as a failure', () => {
  expect(createAudioEngine(RATE).detectKey([new Float32Array(6 * RATE)]).state).toBe('failed');
});
