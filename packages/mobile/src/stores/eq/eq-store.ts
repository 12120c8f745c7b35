import { defaultState, splitState, type Eq } from '@musical-eq/core';
import { create } from 'zustand';

export type AbSideName = 'A' | 'B';

/** Where an EQ was loaded from or saved to. A file can't be read again, so its EQ is kept. */
export type Origin = { presetId: string } | { fileName: string; eq: Eq };

/** One side of A/B. */
export interface AbSide {
  eq: Eq;
  origin: Origin | null;
}

export interface AbSides {
  /** The side that is heard. */
  side: AbSideName;
  A: AbSide;
  /** Null until it is first used, when it starts as a copy of A. */
  B: AbSide | null;
}

export const FLAT_SIDE: AbSide = { eq: splitState(defaultState()).eq, origin: null };

export const onlySide = (A: AbSide): AbSides => ({ side: 'A', A, B: null });

/** The open song's bands and master. Change it through eq-actions. */
export const useEqStore = create<AbSides>(() => onlySide(FLAT_SIDE));

export const sideOf = (sides: AbSides, name = sides.side): AbSide => sides[name] ?? sides.A;

export const heardSide = () => sideOf(useEqStore.getState());

export const otherSideName = (name: AbSideName): AbSideName => (name === 'A' ? 'B' : 'A');
