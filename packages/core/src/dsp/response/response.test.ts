import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale, midiToHz, notesBetween } from '../../music';
import { BAND_TYPES, defaultBand, isHarmonic } from '../../state';
import { anyScale, anyShape, anyState, linear, stateWith } from '../../testing/states';
import { bandCurveDb, createCurveGrid, responseDb, ringTimeSec } from '..';
import { largestGap, logSpaced, measuredDb, peakOf, RATE, render, sine } from '../testing/sound';
import { bandCascade } from './cascades';
import { applyPower, powerToDb } from '../sections';

const anyRate = fc.constantFrom(44100, 48000);

/** Notes and points between them, high enough that the band has rung out in a 2 s measurement. */
function probesFor(band, scale) {
  const lowestHz = isHarmonic(band.type) ? Math.min(16000, 100_000 / band.harmonicWidthCents) : 250;
  const notes = notesBetween(lowestHz, 19000, scale.tuningA4Hz).filter((_, i) => i % 5 < 2);
  const width = band.harmonicWidthCents;
  const points = [...(width > 5 ? notes : []), ...notes.map((midi) => midi + 0.37), 57.5, 70.6];
  return points.map((midi) => midiToHz(midi, scale.tuningA4Hz)).sort((a, b) => a - b);
}

/** Under this, a measurement in 32-bit floats is mostly rounding. */
const audible = (curve) => Array.from(curve, (value) => Math.max(value, -70));

describe('the drawn curve', () => {
  it.each(BAND_TYPES)('of %s is within 0.05 dB of the measured sound', (type) => {
    fc.assert(
      fc.property(anyShape, anyScale, anyRate, (shape, scale, rate) => {
        const state = stateWith([{ ...shape, type }], scale);
        const freqs = probesFor(state.bands[0], scale);
        const measured = audible(measuredDb(state, rate, freqs, 'mid'));
        const drawn = bandCurveDb(state.bands[0], scale, createCurveGrid(freqs, rate));
        expect(largestGap(audible(drawn), measured)).toBeLessThan(0.05);
        expect(largestGap(audible(responseDb(state, rate, freqs, 'mid')), measured)).toBeLessThan(
          0.02,
        );
      }),
      { numRuns: 6 },
    );
  });

  it('follows the engine’s coefficients at any zoom and any dynamic change', () => {
    const views = fc.constantFrom([20, 20000], [20, 40], [10000, 20000], [300, 1200]);
    const changes = fc.oneof(fc.constant(0), linear({ min: -24, max: 24 }));
    const rates = fc.constantFrom(16000, 44100, 48000, 96000);
    const scales = anyScale.filter((scale) => scale.notes.includes(true));
    fc.assert(
      fc.property(anyShape, scales, views, changes, rates, (shape, scale, view, changeDb, rate) => {
        const band = { ...defaultBand(0), ...shape };
        const notes = notesBetween(...view, scale.tuningA4Hz).map((midi) =>
          midiToHz(midi, scale.tuningA4Hz),
        );
        const grid = createCurveGrid(
          [...logSpaced(...view, 400), ...notes].sort((a, b) => a - b),
          rate,
        );
        const { coefs, sectionCount } = bandCascade({ band, scale }, rate, changeDb);
        const power = grid.xs.map(() => 1);
        applyPower(coefs, sectionCount, grid.xs, power);
        const gap = largestGap(bandCurveDb(band, scale, grid, changeDb), power.map(powerToDb));
        expect(gap).toBeLessThan(changeDb === 0 ? 0.04 : 0.1);
      }),
      { numRuns: 1000 },
    );
  });

  it('does not drift through a long drag', () => {
    const scale = buildScale(9, 'minor');
    const grid = createCurveGrid(logSpaced(20, 20000, 600), RATE);
    for (let step = 0; step < 200; step++) {
      const band = {
        ...defaultBand(0),
        type: 'harmonicBell',
        q: 0.2,
        freqHz: 600 * 20 ** Math.sin(step / 30),
        inKeyGainDb: 24 * Math.sin(step / 20),
        outKeyGainDb: -12,
        harmonicWidthCents: step % 50 < 25 ? 100 : 1 + step / 3,
      };
      const exact = responseDb(stateWith([band], scale), RATE, grid.freqsHz, 'mid');
      expect(largestGap(bandCurveDb(band, scale, grid), exact)).toBeLessThan(0.04);
    }
  });

  it('is finite at the centre of a notch', () => {
    const notch = { ...defaultBand(0), type: 'notch' };
    const [centre] = bandCurveDb(notch, buildScale(0, 'major'), createCurveGrid([1000], RATE));
    expect(centre).toBeLessThan(-100);
    expect(centre).toBeGreaterThanOrEqual(-300);
  });
});

describe('responseDb', () => {
  it('describes whole states: channels, solo, enable, gains, width, bass mono and bypass', () => {
    const freqs = [150, 700, 3000, 11000];
    fc.assert(
      fc.property(anyState, fc.constantFrom('mid', 'side'), (state, channel) => {
        // The response is measured with an impulse, which Keep attacks would pass as it came.
        const tame = {
          dynamics: null,
          keepAttacks: false,
          harmonicWidthCents: 60,
          inKeyGainDb: 2,
          outKeyGainDb: -2,
        };
        const bands = state.bands.slice(0, 4).map((band) => ({
          ...band,
          ...tame,
          q: Math.min(band.q, 2),
          gainDb: band.gainDb / 4,
          solo: band.solo && band.slopeDbOct > 12,
        }));
        const quiet = { ...state, bands, bypass: state.bypass && bands.length === 1 };
        const measured = audible(measuredDb(quiet, RATE, freqs, channel));
        expect(largestGap(audible(responseDb(quiet, RATE, freqs, channel)), measured)).toBeLessThan(
          0.05,
        );
      }),
      { numRuns: 40 },
    );
  });
});

describe('ringTimeSec', () => {
  it('is zero with no bands', () => expect(ringTimeSec(stateWith(), RATE)).toBe(0));

  it('is about the time that a resonance takes to fall by 60 dB', () => {
    const state = stateWith([{ freqHz: 200, q: 10, gainDb: 18 }]);
    const ringFrames = Math.round(ringTimeSec(state, RATE) * RATE);
    const [output] = render(state, [sine(200, -30, 2).fill(0, RATE)]);
    const fall = peakOf(output.subarray(RATE + ringFrames)) / peakOf(output);
    expect(fall).toBeLessThan(1e-3);
    expect(fall).toBeGreaterThan(3e-4);
  });
});
