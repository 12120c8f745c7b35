import type { SongSummary } from '@musical-eq/core';
import i18next from 'i18next';
import { usePlayerStore } from '../player/player-store';
import { currentSong } from '../song/song-store';
import { notify } from '../view/notice-store';
import { useAnalysisStore } from './analysis-store';

const LEAST_SEC = 1;

export const secondTrackName = () => currentSong().secondTrack?.name ?? '';

/** Whether a second track is being opened or analysed. */
export function isSecondPending(): boolean {
  const { secondTrack, opening } = usePlayerStore.getState();
  return (
    opening.sidechain !== null || (secondTrack !== null && !useAnalysisStore.getState().second)
  );
}

function problemOf(summary: SongSummary | null | undefined) {
  if (!summary) return summary === null ? 'failed' : 'analysing';
  if (summary.durationSec < LEAST_SEC) return 'tooShort';
  return summary.loudnessLufs === null ? 'silent' : null;
}

/**
 * A track's summary, if the track can be compared with another. Otherwise it tells the user why not.
 * `summary` is undefined while the analysis runs, and null if that failed.
 */
export function requireComparable(name: string, summary: SongSummary | null | undefined) {
  const problem = problemOf(summary);
  if (problem) notify(i18next.t(`second:problems.${problem}`, { name }));
  return problem ? null : summary;
}

export function requireSecondSummary() {
  const name = secondTrackName();
  const { secondTrack, opening } = usePlayerStore.getState();
  if (secondTrack || opening.sidechain)
    return requireComparable(name, useAnalysisStore.getState().second?.summary);
  notify(i18next.t('player:sidechain.needsFile', { name }), 'error');
  return null;
}
