/** Live auto gain takes the sound's energy in steps this long. */
export const STEP_SEC = 0.05;

export const stepsIn = (seconds: number): number => Math.round(seconds / STEP_SEC);

/** An energy for each of the latest steps. The newest has the age 0. */
export class StepHistory {
  /** The energy so far of the step that is still running. `sum` leaves it out. */
  running = 0;
  /** For each count, the sum of that many newest steps. */
  private readonly totals: Float64Array;

  constructor(stepCount: number) {
    this.totals = new Float64Array(stepCount + 1);
  }

  /** Ends a step. */
  push(energy = this.running): void {
    const { totals } = this;
    for (let count = totals.length - 1; count > 0; count--) {
      totals[count] = totals[count - 1] + energy;
    }
    this.running = 0;
  }

  /** Of `count` steps, from an age back. */
  sum(count: number, age = 0): number {
    return this.totals[age + count] - this.totals[age];
  }

  /** Of the running step and the `count` before it. */
  sumUntilNow(count: number): number {
    return this.running + this.totals[count];
  }

  /** The mean of `count` steps from an age back, over that of the lowest `dipSteps` in a row. */
  dipDepth(dipSteps: number, count: number, age: number): number {
    let lowest = Infinity;
    for (let at = age; at + dipSteps <= age + count; at++) {
      lowest = Math.min(lowest, this.sum(dipSteps, at));
    }
    return lowest > 0 ? (this.sum(count, age) * dipSteps) / (lowest * count) : Infinity;
  }

  clear(): void {
    this.totals.fill((this.running = 0));
  }
}
