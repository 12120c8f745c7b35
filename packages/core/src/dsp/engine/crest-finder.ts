import type { PeakHold } from './peak-hold';
import { INDEX_MASK } from './timing';

/**
 * A high tone's samples can all miss its crest by up to 3 dB. So at each local peak, this takes
 * the height of the sine that goes through it and its two neighbours.
 */
export class CrestFinder {
  /** The last two samples of each side. */
  private readonly recent = new Float64Array(4);

  /** It raises `hold` to the square of each crest. */
  constructor(private readonly hold: PeakHold) {}

  clear(): void {
    this.recent.fill(0);
  }

  /** `side` is 0 for the left and 1 for the right. */
  search(audio: Float64Array, side: number, from: number, to: number): void {
    let middle = this.recent[2 * side];
    let before = this.recent[2 * side + 1];
    let largest = this.hold.filling;
    const end = (2 * to) & INDEX_MASK;
    for (let i = (2 * from + side) & INDEX_MASK; i < end; i += 2) {
      const after = audio[i];
      let power = middle * middle;
      if (2 * power > largest) {
        if (power >= after * after && power > before * before) {
          // The tangent, squared, of the phase by which the sample misses the crest.
          const sum = before + after;
          const lean = ((after - before) * (after - before)) / (4 * power - sum * sum);
          power *= lean < 1 ? 1 + lean : 2;
        }
        if (power > largest) largest = power;
      }
      before = middle;
      middle = after;
    }
    this.recent[2 * side] = middle;
    this.recent[2 * side + 1] = before;
    this.hold.filling = largest;
  }
}
