import { harmonyAt, MIN_SIGNAL_SEC } from '@musical-eq/core';
import type { LoopRegion } from '@musical-eq/audio/messages';
import { playheadSec } from '../../services/audio/frames';
import { useAnalysisStore } from './analysis-store';
import { beginDetection, cancelDetection, type DetectionSource } from './detection-store';
import { heardHarmony } from '../listening/heard-state';
import { hostReady } from '../player/host-store';
import { trackOpened, usePlayerStore } from '../player/player-store';
import { runDetection } from './run-detection';
import { currentSong } from '../song/song-store';

/** Whether a region is long enough to tell a key from, and lies under the playhead's slot. */
function tellsPlayingKey({ startSec, endSec }: LoopRegion): boolean {
  const sharesSlot =
    harmonyAt(heardHarmony(), (startSec + endSec) / 2).slot ===
    harmonyAt(heardHarmony(), playheadSec()).slot;
  return sharesSlot && endSec - startSec >= MIN_SIGNAL_SEC;
}

/** The region that loops, or else the playhead's section. */
function chooseSource(): DetectionSource {
  const { live, track } = usePlayerStore.getState();
  const { loop, loopRegion } = currentSong();
  const { timeline } = heardHarmony();
  if (live) return { kind: 'live' };
  if (loop && loopRegion && tellsPlayingKey(loopRegion)) {
    return { kind: 'loop', fromSec: loopRegion.startSec, toSec: loopRegion.endSec };
  }
  const changes = timeline.length > 0 ? timeline : useAnalysisStore.getState().summary?.sections;
  const borders = (changes ?? []).map(({ atSec }) => atSec);
  const fromSec = Math.max(0, ...borders.filter((atSec) => atSec <= playheadSec()));
  const toSec = Math.min(track.durationSec, ...borders.filter((atSec) => atSec > playheadSec()));
  const isWhole = fromSec === 0 && toSec === track.durationSec;
  return isWhole ? { kind: 'track' } : { kind: 'section', fromSec, toSec };
}

/** Waits for a file that is being opened. */
export async function detectInPlayer() {
  const waiting = beginDetection(chooseSource());
  await trackOpened();
  if (!(await hostReady())) return cancelDetection();
  if (waiting.aborted) return;
  await runDetection(chooseSource());
}
