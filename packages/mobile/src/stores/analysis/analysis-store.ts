import type { EqEffect, SongSummary } from '@musical-eq/core';
import { create } from 'zustand';

interface AnalysisStore {
  /** Of the open song's analysis. `none` is for where nothing analyses it. */
  status: 'none' | 'listening' | 'done' | 'failed';
  /** The open song's, once it is done. */
  summary: SongSummary | null;
  /** Null unless the input is live. Its summary comes after a second of signal. */
  live: { summary: SongSummary | null } | null;
  /** Null until the second track is analysed. Its summary is null if that failed. */
  second: { summary: SongSummary | null } | null;
  /** What the heard state does to the input. It changes with every step of a drag. */
  effect: EqEffect | null;
}

export const useAnalysisStore = create<AnalysisStore>(() => ({
  status: 'none',
  summary: null,
  live: null,
  second: null,
  effect: null,
}));

/** The summary of what the EQ is fed: the live input's, or else the song's. */
export const inputSummary = ({ live, summary }: AnalysisStore) => (live ? live.summary : summary);
