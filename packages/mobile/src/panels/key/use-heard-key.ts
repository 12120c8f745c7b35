import {
  changesUpTo,
  LOW_CONFIDENCE,
  noteSharesIn,
  sectionAt,
  type KeySection,
} from '@musical-eq/core';
import { useMemo, useSyncExternalStore } from 'react';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { inputSummary, useAnalysisStore } from '../../stores/analysis/analysis-store';
import { useHeard } from '../../stores/listening/heard-state';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { useSongStore } from '../../stores/song/song-store';

/** Renders again only when what is picked at the playhead changes. */
export const useAtPlayhead = <T>(pick: (positionSec: number) => T): T =>
  useSyncExternalStore(onPlayhead, () => pick(playheadSec()));

/** The section that is playing, or the latest one of live input. */
export function useHeardSection(): KeySection | undefined {
  const sections = useAnalysisStore(inputSummary)?.sections ?? [];
  const isLive = useAnalysisStore(({ live }) => live !== null);
  return useAtPlayhead((positionSec) => sectionAt(sections, isLive ? Infinity : positionSec));
}

/** The section that the detected key comes from, which may be the second track's. */
export function useDetectedSection(): KeySection | undefined {
  const heard = useHeardSection();
  const isBorrowed = useSongStore((song) => song.usesSecondHarmony);
  const sections = useAnalysisStore(({ second }) => second?.summary?.sections) ?? [];
  return useAtPlayhead((positionSec) => (isBorrowed ? sectionAt(sections, positionSec) : heard));
}

/** How much each note is played in the timeline's section at the playhead, or in live input. */
export function useHeardNoteShares(): number[] | undefined {
  const section = useHeardSection();
  const summary = useAnalysisStore(({ live, summary }) => (live ? null : summary));
  const timeline = useSongHarmony((harmony) => harmony.timeline);
  const passed = useAtPlayhead((positionSec) => changesUpTo(timeline, positionSec));
  return useMemo(() => {
    if (!section || !summary || timeline.length === 0) return section?.noteShares;
    return noteSharesIn(
      summary,
      timeline[passed - 1]?.atSec ?? 0,
      timeline[passed]?.atSec ?? Infinity,
    );
  }, [section, summary, timeline, passed]);
}

export type KeyStatus = 'listening' | 'detected' | 'unsure' | 'chosen' | 'noKey' | 'undetected';

/** Where the key that is heard comes from. */
export function useKeyStatus(): KeyStatus {
  const slot = useHeard((state) => state.activeSlot);
  const keySource = useSongHarmony(({ sources }) => sources[slot]);
  const status = useAnalysisStore((analysis) => (analysis.live ? 'none' : analysis.status));
  const section = useDetectedSection();
  const confidence = section?.confidence ?? 1;
  if (keySource === 'chosen') return 'chosen';
  if (status === 'none') return 'undetected';
  if (keySource === 'detected') return confidence < LOW_CONFIDENCE ? 'unsure' : 'detected';
  if (status === 'listening') return 'listening';
  return status === 'done' && !section ? 'noKey' : 'undetected';
}
