import type { LoopRegion } from '../messages';

/** Where playback leaves a loop region, and where it comes in again, in frames. */
export interface LoopTurn {
  from: number;
  to: number;
  /** The region's first frame, which is a little after `to`. */
  start: number;
}

/**
 * The turn comes one crossfade before the region's borders, so its first beat is whole and the one
 * after it is not heard. Null if the region is too short to play, or is the whole track.
 */
export function planTurn(
  region: LoopRegion,
  sampleRate: number,
  trackFrames: number,
  fadeFrames: number,
): LoopTurn | null {
  const start = Math.max(0, Math.round(region.startSec * sampleRate));
  const end = Math.min(trackFrames, Math.round(region.endSec * sampleRate));
  const lead = Math.min(start, fadeFrames);
  const fits = end - start >= 4 * fadeFrames && end - lead + fadeFrames <= trackFrames;
  return fits ? { from: end - lead, to: start - lead, start } : null;
}
