import type { LoopRegion } from '@musical-eq/audio/messages';
import { clamp } from '@musical-eq/core';
import { playheadSec } from '../../services/audio/frames';
import { seekTo, usePlayerStore } from '../player/player-store';
import { editSong } from './song-actions';

export const RECENT_LOOP_SEC = 4;
export const SHORTEST_LOOP_SEC = 0.25;

/** Loops a region, and brings the playhead into it. The whole track is kept as no region. */
export function loopRegion(region: LoopRegion) {
  const { track, opening } = usePlayerStore.getState();
  const isWhole = region.startSec <= 0 && region.endSec >= track.durationSec;
  editSong({ loop: true, loopRegion: isWhole ? null : region });
  // While a file opens, the playhead may already be the new track's.
  if (opening.main !== null) return;
  if (playheadSec() < region.startSec || playheadSec() >= region.endSec) seekTo(region.startSec);
}

/** Loops what was just heard. Near the start of a track, that is its first seconds. */
export function loopRecent() {
  const { durationSec } = usePlayerStore.getState().track;
  const endSec = clamp(playheadSec(), Math.min(RECENT_LOOP_SEC, durationSec), durationSec);
  const startSec = Math.max(0, endSec - RECENT_LOOP_SEC);
  loopRegion({ startSec, endSec });
  seekTo(startSec);
}
