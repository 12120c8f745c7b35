import type { LoopRegion } from '../messages';
import { silentBlock, type Block } from '../track/track';
import { raisedCosine } from './fade';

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

/** Fades out what would have followed a turn, while what follows the jump fades in. */
export class Crossfade {
  /** Fill it, then call `begin`. */
  readonly outgoing: Block;
  private done: number;

  constructor(readonly frames: number) {
    this.outgoing = silentBlock(2, frames);
    this.done = frames;
  }

  get isRunning(): boolean {
    return this.done < this.frames;
  }

  begin(): void {
    this.done = 0;
  }

  /** Ends it, and leaves `outgoing` silent. */
  clear(): void {
    this.done = this.frames;
    this.outgoing[0].fill(0);
    this.outgoing[1].fill(0);
  }

  /** Mixes into `count` frames of a stereo block, from `at` on. */
  mix(incoming: Float32Array[], at: number, count: number): void {
    for (let i = at; i < at + count && this.isRunning; i++, this.done++) {
      const gain = raisedCosine(this.done / this.frames);
      for (let channel = 0; channel < 2; channel++) {
        const outgoing = this.outgoing[channel][this.done];
        incoming[channel][i] = outgoing + gain * (incoming[channel][i] - outgoing);
      }
    }
  }
}
