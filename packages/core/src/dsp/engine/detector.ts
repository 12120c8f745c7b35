import { clamp } from '../../math';
import { isHarmonic, type Band, type Channel, type Dynamics } from '../../state';
import { hasSlope, regionFloorHz, writeRegion } from '../design/region';
import { Shape } from '../design/shape';
import { createSections, DB_PER_NEPER, MAX_PLAIN_SECTIONS } from '../sections';
import { takeChannel } from './channels';
import { CrestFinder } from './crest-finder';
import { createMemory, runStill, tidyMemory } from './kernel';
import { LONGEST_HALF_CYCLE_SEC, PeakHold } from './peak-hold';
import { createPeriod, lagStep } from './timing';

/** Nearer than this to its goal, the change stops, and the band costs what a still one does. */
const SETTLED_DB = 0.002;
const SHORTEST_HOLD_SEC = 0.002;

const shape = new Shape();
const regionAudio = createPeriod();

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
  private channel: Channel = 'stereo';
  private sectionCount = 0;
  /** Where the attack or the release is taking the change. */
  private goalDb = 0;
  private attack = 0;
  private release = 0;
  private thresholdDb = 0;
  private rangeDb = 0;
  /** Decibels of change for each decibel over the threshold. */
  private slope = 0;
  private readonly coefs = createSections(MAX_PLAIN_SECTIONS);
  private readonly memory = createMemory(MAX_PLAIN_SECTIONS);
  private readonly hold = new PeakHold();
  private readonly crests = new CrestFinder(this.hold);

  constructor(private readonly sampleRate: number) {}

  /** `isNewShape` says that the region has jumped, so that the filter's memory is of no use. */
  set(band: Band, tickFrames: number, isNewShape: boolean): void {
    const { dynamics } = band;
    this.dynamics = dynamics;
    if (!dynamics) return this.clear();
    if (isNewShape) this.memory.fill(0);
    const tickSec = tickFrames / this.sampleRate;
    const holdSec = clamp(0.5 / regionFloorHz(band), SHORTEST_HOLD_SEC, LONGEST_HALF_CYCLE_SEC);
    this.channel = band.channel;
    this.sectionCount = writeRegion(this.coefs, band, shape.place(band, this.sampleRate));
    this.setLaw(dynamics);
    this.attack = lagStep(
      tickSec,
      Math.max(dynamics.attackMs / 1000, shortestTimeConstantSec(band)),
    );
    this.release = lagStep(
      tickSec,
      Math.max(dynamics.releaseMs / 1000, shortestTimeConstantSec(band)),
    );
    this.hold.setWindow(holdSec / tickSec);
  }

  clear(): void {
    this.changeDb = this.goalDb = 0;
    this.memory.fill(0);
    this.crests.clear();
    this.hold.clear();
  }

  /** Filters these frames down to the band's region, for `listen`. */
  filter(input: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    // A sidechain is heard whole: a mono one has no side, and could never drive a side band.
    if (sidechain && this.dynamics?.source === 'sidechain') regionAudio.set(sidechain);
    else takeChannel(this.channel, input, regionAudio, from, to);
    runStill(this.coefs, this.memory, this.sectionCount, regionAudio, from, to);
  }

  listen(from: number, to: number): void {
    this.crests.search(regionAudio, 0, from, to);
    this.crests.search(regionAudio, 1, from, to);
  }

  /** Moves the gain change one attack or release step toward its goal. */
  tick(): void {
    this.hold.step();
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

  flushDenormals(): void {
    tidyMemory(this.memory, this.sectionCount);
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
