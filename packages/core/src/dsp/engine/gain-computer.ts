import { clamp } from '../../math';
import type { Dynamics } from '../../state';
import { DB_PER_NEPER } from '../sections';

/** A change this near to its goal snaps to it, so that a steady band is not designed again. */
const SETTLED_DB = 0.002;

/** The dynamics law with its attack and release, for one level or for every note's. */
export class GainComputer {
  /** The squared levels. Set them before each `step`. */
  readonly powers: Float64Array;
  readonly changesDb: Float64Array;
  /** The share of the way to its goal that a change covers in one step. */
  attack = 0;
  release = 0;
  /** For each change, a limit on both. */
  readonly longestSteps: Float64Array;
  /** Where the attack or the release is taking each change. */
  private readonly goalsDb: Float64Array;
  private readonly earlierGoalsDb: Float64Array;
  private thresholdDb = 0;
  private rangeDb = 0;
  /** Decibels of change for each decibel over the threshold. */
  private slope = 0;

  constructor(count: number) {
    this.powers = new Float64Array(count);
    this.changesDb = new Float64Array(count);
    this.longestSteps = new Float64Array(count).fill(1);
    this.goalsDb = new Float64Array(count);
    this.earlierGoalsDb = new Float64Array(count);
  }

  /**
   * A change jumps as far as the new law moves its goal, and the cascade glides over that jump.
   * Left to a fast attack, each step of a slider would click.
   */
  setLaw({ thresholdDb, ratio, rangeDb }: Dynamics): void {
    const { changesDb, goalsDb, earlierGoalsDb } = this;
    this.thresholdDb = thresholdDb;
    this.rangeDb = rangeDb;
    this.slope = 1 / ratio - 1;
    earlierGoalsDb.set(goalsDb);
    this.updateGoals();
    for (let i = 0; i < changesDb.length; i++) {
      const changeDb = changesDb[i];
      const goalDb = goalsDb[i];
      const movedDb = changeDb + goalDb - earlierGoalsDb[i];
      const nearerDb = clamp(movedDb, Math.min(changeDb, goalDb), Math.max(changeDb, goalDb));
      changesDb[i] = clamp(nearerDb, -rangeDb, rangeDb);
    }
  }

  /** Moves each change one attack or release step toward its goal. Returns whether any moved. */
  step(): boolean {
    const { changesDb, goalsDb } = this;
    this.updateGoals();
    let hasMoved = false;
    for (let i = 0; i < changesDb.length; i++) {
      const distanceDb = goalsDb[i] - changesDb[i];
      if (distanceDb === 0) continue;
      hasMoved = true;
      const isAttack = Math.abs(goalsDb[i]) > Math.abs(changesDb[i]);
      const step = Math.min(isAttack ? this.attack : this.release, this.longestSteps[i]);
      if (Math.abs(distanceDb) < SETTLED_DB) changesDb[i] = goalsDb[i];
      else changesDb[i] += distanceDb * step;
    }
    return hasMoved;
  }

  clear(): void {
    this.powers.fill(0);
    this.changesDb.fill(0);
    this.goalsDb.fill(0);
  }

  private updateGoals(): void {
    const { powers, goalsDb, thresholdDb, rangeDb, slope } = this;
    for (let i = 0; i < powers.length; i++) {
      const overDb = DB_PER_NEPER * Math.log(powers[i]) - thresholdDb;
      goalsDb[i] = overDb > 0 ? Math.max(-rangeDb, Math.min(overDb * slope, rangeDb)) : 0;
    }
  }
}
