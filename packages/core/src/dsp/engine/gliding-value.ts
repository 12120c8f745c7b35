import { Glide } from './glide';

/** One number that glides, frame by frame. */
export class GlidingValue {
  private readonly glide: Glide;

  constructor(
    private target: number,
    sampleRate: number,
    lagSec?: number,
  ) {
    this.glide = new Glide(1, 1 / sampleRate, lagSec);
  }

  restsAt(value: number): boolean {
    return this.target === value && !this.glide.isMoving;
  }

  set(target: number): void {
    this.glide.absorb(0, this.target - target);
    this.target = target;
  }

  finish(): void {
    this.glide.finish();
  }

  /** Writes the value of each frame from `from` up to `to`. */
  render(values: Float64Array, from: number, to: number): void {
    let frame = from;
    for (; frame < to && this.glide.isMoving; frame++) {
      this.glide.step();
      values[frame] = this.target + this.glide.offsets[0];
    }
    for (; frame < to; frame++) values[frame] = this.target;
  }
}
