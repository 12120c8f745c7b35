import { defaultState, splitState, type Eq } from '@musical-eq/core';
import { create } from 'zustand';

export type SideName = 'A' | 'B';

/** Where an EQ was loaded from or saved to. A file can't be read again, so its EQ is kept. */
export type Origin = { presetId: string } | { fileName: string; eq: Eq };

/** One side of A/B. */
export interface Side {
  eq: Eq;
  origin: Origin | null;
}

export interface Sides {
  /** The side that is heard. */
  side: SideName;
  A: Side;
  /** Null until it is first used, when it starts as a copy of A. */
  B: Side | null;
}

export const FLAT_SIDE: Side = { eq: splitState(defaultState()).eq, origin: null };

export const onlySide = (A: Side): Sides => ({ side: 'A', A, B: null });

/** The open song's bands and master. Change it through eq-actions. */
export const useEqStore = create<Sides>(() => onlySide(FLAT_SIDE));

export const sideOf = (sides: Sides, name = sides.side): Side => sides[name] ?? sides.A;

export const heardSide = () => sideOf(useEqStore.getState());

export const otherSideName = (name: SideName): SideName => (name === 'A' ? 'B' : 'A');
