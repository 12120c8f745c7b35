import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildScale } from '../../music';
import { defaultBand, LIMITS, readState } from '../../state';
import { logarithmic, stateWith } from '../../testing/states';
import { resonatorRingRange, resonatorRingSec, tuneResonator } from '..';
import { RATE, render, rmsDb, sine } from '../testing/sound';

const resonator = (freqHz, ringSec) => ({
  ...defaultBand(0),
  type: 'harmonicResonator',
  freqHz,
  ...tuneResonator(freqHz, ringSec),
});

it('gives a legal band with the ring time asked for, at any frequency', () => {
  const share = logarithmic({ min: 1, max: 2 });
  fc.assert(
    fc.property(logarithmic(LIMITS.freqHz), share, (freqHz, position) => {
      const { min, max } = resonatorRingRange(freqHz);
      const ringSec = min * (max / min) ** (position - 1);
      const band = resonator(freqHz, ringSec);
      expect(readState(stateWith([band])).warnings).toEqual([]);
      expect(resonatorRingSec(band) / ringSec).toBeCloseTo(1, 13);
    }),
  );
});

it.each([0.5, 1.5, 4])('rings for %f s under a triad’s scale, measured', (ringSec) => {
  const state = stateWith([resonator(440, ringSec)], buildScale(9, 'minorTriad'));
  const [output] = render(state, [sine(440, -50, 2).fill(0, RATE)]);
  const levelDb = (sec) => rmsDb(output.subarray(sec * RATE, (sec + 0.05) * RATE));
  const measuredSec = (60 * 0.25) / (levelDb(1.125) - levelDb(1.375));
  expect(Math.abs(measuredSec / ringSec - 1)).toBeLessThan(0.2);
});
