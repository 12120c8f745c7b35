import { INDEX_MASK } from './timing';

/**
 * Moves frames between a caller's channels and the engine's interleaved period, and measures them
 * on the way: the conversion leaves the processor idle enough that this costs next to nothing.
 */
export class MeteredIo {
  /** The squares that each search for a peak starts from, so that its branch is seldom taken. */
  readonly heldPeaks = new Float64Array(2);
  // Of the last move: each channel's largest square, and its sum of squares.
  leftPeak = 0;
  rightPeak = 0;
  leftEnergy = 0;
  rightEnergy = 0;

  /** Reads from frame `start` on. Mono goes to both channels, and past the end is silence. */
  read(
    channels: Float32Array[],
    start: number,
    audio: Float64Array,
    from: number,
    to: number,
  ): void {
    const lefts = channels[0];
    const rights = channels[channels.length > 1 ? 1 : 0];
    const available = Math.max(0, Math.min(lefts.length, rights.length) - start);
    const end = (2 * Math.min(to, from + available)) & INDEX_MASK;
    let leftPeak = this.heldPeaks[0];
    let rightPeak = this.heldPeaks[1];
    let leftEnergy = 0;
    let rightEnergy = 0;
    let i = (2 * from) & INDEX_MASK;
    for (let frame = start | 0; i < end; i += 2, frame = (frame + 1) | 0) {
      const left = lefts[frame];
      const right = rights[frame];
      audio[i] = left;
      audio[i + 1] = right;
      if (left * left > leftPeak) leftPeak = left * left;
      if (right * right > rightPeak) rightPeak = right * right;
      leftEnergy += left * left;
      rightEnergy += right * right;
    }
    for (; i < 2 * to; i++) audio[i] = 0;
    this.leftPeak = leftPeak;
    this.rightPeak = rightPeak;
    this.leftEnergy = leftEnergy;
    this.rightEnergy = rightEnergy;
  }

  /** Writes from frame `start` on. */
  write(
    channels: Float32Array[],
    start: number,
    audio: Float64Array,
    from: number,
    to: number,
  ): void {
    const lefts = channels[0];
    const rights = channels[channels.length - 1];
    let leftPeak = this.heldPeaks[0];
    let rightPeak = this.heldPeaks[1];
    let leftEnergy = 0;
    let rightEnergy = 0;
    const end = (2 * to) & INDEX_MASK;
    for (
      let i = (2 * from) & INDEX_MASK, frame = start | 0;
      i < end;
      i += 2, frame = (frame + 1) | 0
    ) {
      const left = audio[i];
      const right = audio[i + 1];
      rights[frame] = right;
      lefts[frame] = left;
      if (left * left > leftPeak) leftPeak = left * left;
      if (right * right > rightPeak) rightPeak = right * right;
      leftEnergy += left * left;
      rightEnergy += right * right;
    }
    this.leftPeak = leftPeak;
    this.rightPeak = rightPeak;
    this.leftEnergy = leftEnergy;
    this.rightEnergy = rightEnergy;
  }

  /** Whether the held peaks, and every sample of the last move, are numbers within ±`limit`. */
  isWithin(limit: number): boolean {
    const isNumber = this.leftEnergy + this.rightEnergy >= 0;
    return isNumber && Math.max(this.leftPeak, this.rightPeak) <= limit * limit;
  }
}
