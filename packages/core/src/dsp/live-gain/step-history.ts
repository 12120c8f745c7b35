/** Live auto gain takes the sound's energy in steps this long. */
export const STEP_SEC = 0.05;

export const stepsIn = (seconds: number): number => Math.round(seconds / STEP_SEC);

/** One number for each of the latest steps. The newest has the age 0. */
export class StepHistory {
  readonly byAge: Float64Array;

  constructor(stepCount: number) {
    this.byAge = new Float64Array(stepCount);
  }

  push(value: number): void {
    this.byAge.copyWithin(1, 0)[0] = value;
  }

  /** Of `count` steps, from an age back. */
  sum(count: number, age = 0): number {
    let total = 0;
    for (let i = age; i < age + count; i++) total += this.byAge[i];
    return total;
  }
}
