import { silentBlock, type Block } from '../track/track';
import { raisedCosine } from './fade';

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
