import { lagStep } from './timing';

const LAG_SEC = 0.006;
/** After this many lags, less than a millionth of a jump is left. */
const SETTLE_LAGS = 20;
const NEGLIGIBLE = 1e-20;

/**
 * Smooths jumps in a list of parameters. It keeps each one's offset from its new value, and decays
 * that through three one-pole filters in series, so that the glide starts and ends with no corner.
 */
export class Glide {
  readonly offsets: Float64Array;
  private readonly first: Float64Array;
  private readonly second: Float64Array;
  private rate = 0;
  private stepCount = 0;
  private stepsLeft = 0;

  constructor(size: number, stepSec: number, lagSec = LAG_SEC) {
    this.offsets = new Float64Array(size);
    this.first = new Float64Array(size);
    this.second = new Float64Array(size);
    this.rate = lagStep(stepSec, lagSec);
    this.stepCount = Math.ceil((SETTLE_LAGS * lagSec) / stepSec);
  }

  get isMoving(): boolean {
    return this.stepsLeft > 0;
  }

  /** Starts to smooth a jump of one value: `distance` = old value − new value. */
  absorb(index: number, distance: number): void {
    if (distance === 0) return;
    this.first[index] += distance;
    this.second[index] += distance;
    this.offsets[index] += distance;
    this.stepsLeft = this.stepCount;
  }

  /** Starts to smooth a jump of every value. */
  absorbAll(before: Float64Array, after: Float64Array): void {
    for (let i = 0; i < after.length; i++) this.absorb(i, before[i] - after[i]);
  }

  step(): void {
    if (this.stepsLeft === 0) return;
    if (--this.stepsLeft === 0) return this.finish();
    const { first, second, offsets, rate } = this;
    for (let i = 0; i < offsets.length; i++) {
      first[i] -= rate * first[i];
      second[i] += rate * (first[i] - second[i]);
      offsets[i] += rate * (second[i] - offsets[i]);
      // While other values keep the glide going, a settled one must not sink into denormals.
      if (Math.abs(first[i]) + Math.abs(second[i]) + Math.abs(offsets[i]) < NEGLIGIBLE) {
        first[i] = second[i] = offsets[i] = 0;
      }
    }
  }

  finish(): void {
    this.stepsLeft = 0;
    this.first.fill(0);
    this.second.fill(0);
    this.offsets.fill(0);
  }
}
