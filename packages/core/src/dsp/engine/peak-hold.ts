import type { Clock } from './timing';

/** Half a cycle of 20 Hz: a window this long always holds a crest of any audible tone. */
export const LONGEST_HALF_CYCLE_SEC = 0.025;

const BUCKETS = 4;

/** The largest value of a sliding window. A value is held for 1 to 1.25 times the window's length. */
export class PeakHold {
  private readonly buckets = new Float64Array(BUCKETS);
  private bucketSteps = 1;
  private steps = 0;
  private oldest = 0;
  /** The largest value of the newest bucket. Raise it, then call `step`. */
  filling = 0;
  peak = 0;

  setWindow(stepCount: number): void {
    this.bucketSteps = Math.ceil(stepCount / BUCKETS);
  }

  /** Places the buckets' edges as if it had taken a step every `stepFrames` since the clock read 0. */
  align(clock: Clock, frame: number, stepFrames: number): void {
    const step = (clock.periodStart + frame) / stepFrames;
    this.steps = (step - Math.floor(step / this.bucketSteps) * this.bucketSteps) | 0;
  }

  step(): void {
    if (this.filling > this.peak) this.peak = this.filling;
    if (++this.steps < this.bucketSteps) return;
    const { buckets } = this;
    buckets[this.oldest] = this.filling;
    this.oldest = (this.oldest + 1) % BUCKETS;
    this.steps = this.filling = 0;
    this.peak = Math.max(buckets[0], buckets[1], buckets[2], buckets[3]);
  }

  clear(): void {
    this.buckets.fill(0);
    this.steps = this.filling = this.peak = 0;
  }
}
