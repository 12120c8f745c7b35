import { clamp } from '../../math';
import { isHarmonic, type Band, type Dynamics } from '../../state';
import { hasSlope, regionFloorHz } from '../design/region';
import { DB_PER_NEPER } from '../sections';
import { LONGEST_HALF_CYCLE_SEC, PeakHold } from './peak-hold';
import { RegionPeak } from './region-peak';
import { lagStep, LONGEST_TICK_SEC, tickFrames } from './timing';

/** Nearer than this to its goal, the change stops, and the band costs what a still one does. */
const SETTLED_DB = 0.002;
const SHORTEST_HOLD_SEC = 0.002;
/** The gain is set about this often in the shorter of the attack and the release. */
const TICKS_PER_TIME_CONSTANT = 8;

/**
 * An eighth of the time constant of the band's own ringing. Modulating a resonance faster than
 * that can feed it energy (parametric resonance).
 */
function shortestTimeConstantSec(band: Band): number {
  const hasQ = !hasSlope(band) || (band.slopeDbOct > 6 && !isHarmonic(band.type));
  return hasQ ? band.q / (8 * Math.PI * band.freqHz) : 0;
}

/** Peak detector and gain computer: turns the level of a band's region into its gain change. */
export class Detector {
  changeDb = 0;
  dynamics: Dynamics | null = null;
  readonly region: RegionPeak;
  /** The longest tick that still follows the attack and the release. */
  longestTickFrames = 0;
  private tickFrames = 0;
  private attackSec = 0;
  private releaseSec = 0;
  private holdSec = 0;
  /** Where the attack or the release is taking the change. */
  private goalDb = 0;
  private attack = 0;
  private release = 0;
  private thresholdDb = 0;
  private rangeDb = 0;
  /** Decibels of change for each decibel over the threshold. */
  private slope = 0;
  private readonly hold = new PeakHold();

  constructor(private readonly sampleRate: number) {
    this.region = new RegionPeak(sampleRate);
  }

  /** `isNewShape` says that the region has jumped, so that the filter's memory is of no use. */
  set(band: Band, isNewShape: boolean): void {
    const { dynamics } = band;
    this.dynamics = dynamics;
    this.region.set(band, isNewShape);
    if (!dynamics) return this.rest();
    this.setLaw(dynamics);
    this.holdSec = clamp(0.5 / regionFloorHz(band), SHORTEST_HOLD_SEC, LONGEST_HALF_CYCLE_SEC);
    this.attackSec = Math.max(dynamics.attackMs / 1000, shortestTimeConstantSec(band));
    this.releaseSec = Math.max(dynamics.releaseMs / 1000, shortestTimeConstantSec(band));
    const tickSec = Math.min(this.attackSec, this.releaseSec) / TICKS_PER_TIME_CONSTANT;
    this.longestTickFrames = tickFrames(Math.min(tickSec, LONGEST_TICK_SEC), this.sampleRate);
    this.tickFrames = 0;
  }

  /** Sets how many frames there are from one `tick` to the next. */
  setTickFrames(frames: number): void {
    if (frames === this.tickFrames) return;
    this.tickFrames = frames;
    const tickSec = frames / this.sampleRate;
    this.attack = lagStep(tickSec, this.attackSec);
    this.release = lagStep(tickSec, this.releaseSec);
    this.hold.setWindow(this.holdSec / tickSec);
  }

  clear(): void {
    this.rest();
    this.region.clear();
  }

  /** Moves the gain change one attack or release step toward its goal. */
  tick(): void {
    const { region, hold } = this;
    region.measure();
    if (region.power > hold.filling) hold.filling = region.power;
    hold.step();
    this.updateGoal();
    const { goalDb } = this;
    const distanceDb = goalDb - this.changeDb;
    if (Math.abs(distanceDb) < SETTLED_DB) {
      if (goalDb === 0) this.changeDb = 0;
      return;
    }
    const isAttack = Math.abs(goalDb) > Math.abs(this.changeDb);
    this.changeDb += distanceDb * (isAttack ? this.attack : this.release);
  }

  private rest(): void {
    this.changeDb = this.goalDb = this.longestTickFrames = 0;
    this.hold.clear();
  }

  /** Sets the goal from the level that is held now. */
  private updateGoal(): void {
    const overDb = Math.max(0, DB_PER_NEPER * Math.log(this.hold.peak) - this.thresholdDb);
    this.goalDb = Math.sign(this.slope) * Math.min(overDb * Math.abs(this.slope), this.rangeDb);
  }

  /**
   * The change jumps as far as the new law moves its goal, and the cascade glides over that jump.
   * Left to a fast attack, each step of a slider would click.
   */
  private setLaw({ thresholdDb, ratio, rangeDb }: Dynamics): void {
    const { goalDb: lastGoalDb, changeDb } = this;
    this.thresholdDb = thresholdDb;
    this.rangeDb = rangeDb;
    this.slope = 1 / ratio - 1;
    this.updateGoal();
    const { goalDb } = this;
    const movedDb = changeDb + goalDb - lastGoalDb;
    const nearerDb = clamp(movedDb, Math.min(changeDb, goalDb), Math.max(changeDb, goalDb));
    this.changeDb = clamp(nearerDb, -rangeDb, rangeDb);
  }
}
