import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyShape, anyState, stateWith } from '../../testing/states';
import { responseDb } from '..';
import {
  engineWith,
  largestGap,
  logSpaced,
  noise,
  peakOf,
  render,
  stereoNoise,
  sineGainDb,
} from '../testing/sound';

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
