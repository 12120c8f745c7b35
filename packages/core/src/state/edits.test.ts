import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale } from '../music';
import { anyState, stateWith } from '../testing/states';
import * as eq from '.';

describe('bands', () => {
  it('takes the lowest free index, and no more than 16 bands', () => {
    let state = eq.defaultState();
    for (let i = 0; i < 16; i++) state = eq.addBand(state, { freqHz: 100 * (i + 1) });
    expect(eq.addBand(state, {})).toBe(state);
    state = eq.addBand(eq.removeBand(state, 4), { freqHz: 55 });
    expect(state.bands.map((band) => band.index)).toEqual([...Array(16).keys()]);
    expect(state.bands[4].freqHz).toBe(55);
  });

  it('holds values within their limits, and returns the same state for no change', () => {
    const state = eq.updateBand(stateWith([{}]), 0, { freqHz: 1e6, gainDb: -99, q: NaN });
    expect(state.bands[0]).toMatchObject({ freqHz: 20000, gainDb: -24, q: 1 });
    expect(eq.updateBand(state, 0, { freqHz: 30000 })).toBe(state);
  });

  it('makes a flat band audible when it turns harmonic', () => {
    expect(eq.setBandType(stateWith([{}]), 0, 'harmonicBell').bands[0]).toMatchObject({
      inKeyGainDb: 6,
      outKeyGainDb: -3,
      harmonicWidthCents: 40,
      q: 0.5,
    });
  });

  it('cuts the other notes too when a boost turns harmonic', () => {
    const [band] = eq.setBandType(stateWith([{ gainDb: 9, q: 2 }]), 0, 'harmonicBell').bands;
    expect(band).toMatchObject({ inKeyGainDb: 9, outKeyGainDb: -3, q: 2 });
  });

  it('carries the gain through every type', () => {
    let state = stateWith([{ gainDb: -7.5 }]);
    for (const type of [...eq.BAND_TYPES, 'bell']) {
      state = eq.setBandType(state, 0, type);
      expect(state.bands[0][eq.gainField(type) ?? 'gainDb']).toBe(-7.5);
    }
  });

  it('starts a cut without resonance', () => {
    expect(eq.setBandType(stateWith([{ q: 8 }]), 0, 'lowCut').bands[0].q).toBeCloseTo(0.71, 2);
  });
});

describe('scales', () => {
  it('transposes an edited note set with the root', () => {
    const edited = eq.toggleNote(eq.toggleNote(eq.defaultState(), 4), 11);
    const { notes } = eq.activeScale(eq.setRoot(edited, 2));
    expect(notes.flatMap((on, note) => (on ? [note] : []))).toEqual([2, 4, 7, 9, 11]);
  });

  it('keeps the tuning when the key changes', () => {
    const state = eq.setKey(eq.setTuning(eq.defaultState(), 432), 9, 'minor');
    expect(eq.activeScale(state)).toEqual(buildScale(9, 'minor', 432));
    expect(eq.setKey(state, 9, 'minor')).toBe(state);
  });

  it('finds the slot for a time', () => {
    const timeline = [
      { atSec: 2, slot: 3 },
      { atSec: 5, slot: 1 },
    ];
    expect([0, 2, 4.9, 5].map((sec) => eq.slotAt(timeline, sec))).toEqual([0, 3, 3, 1]);
    expect(eq.slotAt([], 1)).toBeNull();
  });
});

it('reads back every legal state as it was written', () => {
  fc.assert(
    fc.property(anyState, (state) => {
      expect(eq.parseState(JSON.stringify(state))).toEqual({ state, warnings: [] });
    }),
  );
});
