import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BAND_TYPES, defaultState } from '../../state';
import { anyShape, stateWith } from '../../testing/states';
import { createAudioEngine, responseDb, warmUpEngine } from '..';
import {
  engineWith,
  largestGap,
  noise,
  peakOf,
  RATE,
  render,
  run,
  scaled,
  stereoNoise,
  sine,
  sineGainDb,
} from '../testing/sound';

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
