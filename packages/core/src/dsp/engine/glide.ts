import { lagStep } from './timing';

const LAG_SEC = 0.006;
/** By then, less than a millionth of a jump is left. */
const SETTLE_SEC = 20 * LAG_SEC;

/**
 * Hides jumps in a list of numbers: it holds the distance from the new values back to the old, and
 * lets that die away through three lags in a row, which start and end with no corner.
 */
export class Glide {
  readonly offsets: Float64Array;
  private readonly first: Float64Array;
  private readonly second: Float64Array;
  private rate = 0;
  private stepCount = 0;
  private stepsLeft = 0;

  constructor(size: number, stepSec: number) {
    this.offsets = new Float64Array(size);
    this.first = new Float64Array(size);
    this.second = new Float64Array(size);
    this.rate = lagStep(stepSec, LAG_SEC);
    this.stepCount = Math.ceil(SETTLE_SEC / stepSec);
  }

  get isMoving(): boolean {
    return this.stepsLeft > 0;
  }

  /** Takes up the jump of one value, given as the old value less the new. */
  absorb(index: number, distance: number): void {
    if (distance === 0) return;
    this.first[index] += distance;
    this.second[index] += distance;
    this.offsets[index] += distance;
    this.stepsLeft = this.stepCount;
  }

  step(): void {
    if (this.stepsLeft === 0) return;
    if (--this.stepsLeft === 0) return this.finish();
    const { first, second, offsets, rate } = this;
    for (let i = 0; i < offsets.length; i++) {
      // While other values keep the glide going, a settled one must not sink into denormals.
      first[i] = Math.abs(first[i]) < 1e-20 ? 0 : first[i] - rate * first[i];
      second[i] =
        Math.abs(second[i]) < 1e-20 && first[i] === 0
          ? 0
          : second[i] + rate * (first[i] - second[i]);
      offsets[i] =
        Math.abs(offsets[i]) < 1e-20 && second[i] === 0
          ? 0
          : offsets[i] + rate * (second[i] - offsets[i]);
    }
  }

  finish(): void {
    this.stepsLeft = 0;
    this.first.fill(0);
    this.second.fill(0);
    this.offsets.fill(0);
  }
}

/** One number that glides, frame by frame. */
export class GlidingValue {
  private readonly glide: Glide;

  constructor(
    private target: number,
    sampleRate: number,
  ) {
    this.glide = new Glide(1, 1 / sampleRate);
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
