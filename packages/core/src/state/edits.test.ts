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
    state = eq.addBand(eq.removeBands(state, [4]), { freqHz: 55 });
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

  it('turns Keep attacks on, and not Keep tone, when a band first becomes harmonic', () => {
    const harmonic = eq.setBandType(stateWith([{}]), 0, 'harmonicBell');
    expect([harmonic.bands[0].keepAttacks, harmonic.bands[0].keepTone]).toEqual([true, undefined]);
    const plain = eq.setBandType(eq.updateBand(harmonic, 0, { keepAttacks: false }), 0, 'bell');
    expect(eq.setBandType(plain, 0, 'harmonicShelfLow').bands[0].keepAttacks).toBe(false);
  });

  it('gives a band its old values when its type is changed and changed back', () => {
    const type = fc.constantFrom(...eq.BAND_TYPES);
    const withBands = anyState.filter(({ bands }) => bands.length > 0);
    fc.assert(
      fc.property(withBands, fc.array(type, { maxLength: 4 }), (state, detour) => {
        const [band] = state.bands;
        const retype = (next, each) => eq.setBandType(next, band.index, each);
        const back = [...detour, band.type].reduce(retype, state).bands[0];
        // Keep attacks does nothing to a plain band, which remembers it for its next harmonic type.
        const { keepAttacks } = eq.isHarmonic(band.type) ? band : back;
        expect(back).toEqual({ ...band, keepAttacks });
      }),
    );
  });

  it('keeps what was edited in another type, and restores the rest', () => {
    const comb = stateWith([{ type: 'harmonicBell', inKeyGainDb: 0, outKeyGainDb: -12, q: 3 }]);
    const shelf = eq.updateBand(eq.setBandType(comb, 0, 'lowShelf'), 0, { gainDb: 4 });
    expect(eq.setBandType(shelf, 0, 'harmonicBell').bands[0]).toMatchObject({
      inKeyGainDb: 4,
      outKeyGainDb: -12,
      q: 3,
    });
  });

  it('patches several bands in one edit, and shares the others', () => {
    const state = stateWith([{}, {}, {}]);
    const { bands } = eq.updateBands(state, { 0: { gainDb: 1 }, 2: { gainDb: 3 }, 9: { q: 2 } });
    expect(bands.map(({ gainDb }) => gainDb)).toEqual([1, 0, 3]);
    expect(bands[1]).toBe(state.bands[1]);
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
});

it('reads back every legal state as it was written', () => {
  fc.assert(
    fc.property(anyState, (state) => {
      expect(eq.parseState(JSON.stringify(state))).toEqual({ state, warnings: [] });
    }),
  );
});

it('composes every state from its parts, whose EQ has no solo', () => {
  fc.assert(
    fc.property(anyState, (state) => {
      const parts = eq.splitState(state);
      expect(parts.eq.bands.some(({ solo }) => solo)).toBe(false);
      expect(eq.composeState(parts)).toEqual(state);
    }),
  );
});
