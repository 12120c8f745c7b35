import { MIN_SIGNAL_SEC } from '@musical-eq/core';
import { playheadSec } from '../services/audio/frames';
import { useAnalysisStore } from './analysis-store';
import { beginDetection, cancelDetection, type DetectionSource } from './detection-store';
import { hostReady } from './host-store';
import { usePlayerStore } from './player-store';
import { runDetection } from './run-detection';
import { currentSong } from './song-store';
import { waitForState } from './wait-for-state';

/** The loop region if it is long enough to tell a key from, or else the playhead's section. */
function chooseSource(): DetectionSource {
  const { live, track } = usePlayerStore.getState();
  const { loopRegion: loop, timeline } = currentSong();
  if (live) return { kind: 'live' };
  if (loop && loop.endSec - loop.startSec >= MIN_SIGNAL_SEC) {
    return { kind: 'loop', fromSec: loop.startSec, toSec: loop.endSec };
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
  await waitForState(usePlayerStore, ({ opening }) => opening.main === null);
  if (!(await hostReady())) return cancelDetection();
  if (waiting.aborted) return;
  await runDetection(chooseSource());
}
