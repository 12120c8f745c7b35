import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale, midiToHz, notesBetween } from '../../music';
import { BAND_TYPES, isHarmonic, LIMITS } from '../../state';
import { anyScale, anyShape, linear, stateWith } from '../../testing/states';
import { responseDb, ringTimeSec } from '..';
import { largestGap, noise, RATE, render, rmsDb, sine, sineGainDb } from '../testing/sound';

const C_MAJOR = buildScale(0, 'major');
const HARMONIC_TYPES = BAND_TYPES.filter(isHarmonic);

function lawDb(band, scale, midi) {
  const ratio = midiToHz(midi, scale.tuningA4Hz) / band.freqHz;
  const low = 1 / (1 + ratio ** (band.slopeDbOct / 3));
  const bell = 1 / (1 + band.q ** 2 * (ratio - 1 / ratio) ** 2);
  const weight = { harmonicShelfLow: low, harmonicShelfHigh: 1 - low }[band.type] ?? bell;
  const gainDb = scale.notes[midi % 12] ? band.inKeyGainDb : band.outKeyGainDb;
  return Math.max(-24, Math.min(24, weight * (scale.noteAmounts?.[midi % 12] ?? 1) * gainDb));
}

describe('harmonic bands', () => {
  it('raise C4 by 6 dB in C major, and give C♯4 the out-of-key gain', () => {
    for (const outKeyGainDb of [0, -3]) {
      const band = { type: 'harmonicBell', freqHz: 270, q: 0.5, inKeyGainDb: 6, outKeyGainDb };
      const state = stateWith([band], C_MAJOR);
      expect(sineGainDb(state, 261.6, { seconds: 2 })).toBeCloseTo(6, 1);
      expect(sineGainDb(state, 277.2, { seconds: 2 })).toBeCloseTo(outKeyGainDb, 1);
    }
  });

  it('are within 0.05 dB of their law at every note, for any scale, amounts, tuning, width and rate', () => {
    const gain = fc.oneof(fc.constantFrom(-24, 24), linear(LIMITS.gainDb));
    const extremes = fc.record({
      type: fc.constantFrom(...HARMONIC_TYPES),
      inKeyGainDb: gain,
      outKeyGainDb: gain,
      harmonicWidthCents: fc.oneof(fc.constantFrom(1, 100), linear(LIMITS.harmonicWidthCents)),
    });
    const scales = anyScale.filter((scale) => scale.notes.includes(true));
    const rates = fc.constantFrom(8000, 22050, 32000, 44100, 48000, 192000);
    fc.assert(
      fc.property(anyShape, extremes, scales, rates, (shape, extreme, scale, rate) => {
        const band = { ...shape, ...extreme };
        const notes = notesBetween(20, Math.min(20000, 0.4999 * rate), scale.tuningA4Hz);
        const freqs = notes.map((midi) => midiToHz(midi, scale.tuningA4Hz));
        const curve = responseDb(stateWith([band], scale), rate, freqs, 'mid');
        expect(
          largestGap(
            curve,
            notes.map((midi) => lawDb(band, scale, midi)),
          ),
        ).toBeLessThan(0.05);
      }),
      { numRuns: 1500 },
    );
  });

  it.each([1, 10, 30, 50])('have peaks %i cents wide at half their gain', (harmonicWidthCents) => {
    const onlyA = { ...C_MAJOR, notes: C_MAJOR.notes.map((_, note) => note === 9) };
    for (const freqHz of [55, 440, 14080]) {
      const band = { type: 'harmonicBell', freqHz, inKeyGainDb: 12, harmonicWidthCents };
      const edges = [-1, 1].map((side) => freqHz * 2 ** ((side * harmonicWidthCents) / 2400));
      const curve = responseDb(stateWith([band], onlyA), 44100, edges, 'mid');
      expect(largestGap(curve, [6, 6])).toBeLessThan(0.3);
    }
  });

  it.each(HARMONIC_TYPES)('%s is flat when the scale has no notes', (type) => {
    const empty = { ...C_MAJOR, notes: C_MAJOR.notes.map(() => false) };
    const state = stateWith([{ type, inKeyGainDb: 12, outKeyGainDb: -12 }], empty);
    const input = noise(0.5, 2000);
    expect(render(state, [input])).toEqual([input]);
    expect(responseDb(state, RATE, [440, 466], 'mid')).toEqual(new Float64Array(2));
  });
});

describe('the resonator', () => {
  const resonator = (harmonicWidthCents) =>
    stateWith(
      [
        {
          type: 'harmonicResonator',
          freqHz: 660,
          q: 0.3,
          inKeyGainDb: 6,
          outKeyGainDb: -18,
          harmonicWidthCents,
        },
      ],
      buildScale(9, 'minorTriad'),
    );

  it('sinks what lies between the notes to the out-of-key gain', () => {
    const state = resonator(2);
    const between = notesBetween(50, 10000, 440).map((midi) => midi + 0.5);
    const curve = responseDb(
      state,
      RATE,
      between.map((midi) => midiToHz(midi, 440)),
      'mid',
    );
    const floor = between.map((midi) => lawDb(state.bands[0], C_MAJOR, midi));
    expect(largestGap(curve, floor)).toBeLessThan(0.15);
  });

  it('rings longer when it is narrower', () => {
    const burst = sine(440, -20, 2).fill(0, RATE);
    const tailDb = (width) => rmsDb(render(resonator(width), [burst])[0].subarray(1.5 * RATE));
    expect(tailDb(5)).toBeGreaterThan(tailDb(40) + 15);
    expect(ringTimeSec(resonator(5), RATE)).toBeGreaterThan(4 * ringTimeSec(resonator(40), RATE));
  });
});
