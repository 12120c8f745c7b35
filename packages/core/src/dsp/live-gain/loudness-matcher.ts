import { clamp, clampTo } from '../../math';
import { powerToDb } from '../sections';
import { StepHistory, stepsIn } from './step-history';

const MEMORY = stepsIn(16);
/** The gain's time constant is this share of the time that it remembers. */
const LAG_SHARE = 0.2;
/** With a full memory, the gain stays still while it is this near to the match. */
const SLACK_DB = 0.1;
const RECENT = stepsIn(2);
/** A sound is new if its match lies outside all those remembered by their spread, and this more. */
const NEW_SOUND_DB = { early: 3, settled: 1.5 };
/** Loud moments that recur are kept this far over the input, where the guard leaves them alone. */
const RECURRING_LU = 2.4;
/** What stays in memory after an edit. */
const FRESH = stepsIn(0.5);
/** Sound 15 dB under the music is a pause once it outlasts a gap. If it goes on, it is the music. */
const PAUSE = { ratio: 0.03, after: stepsIn(0.5), until: stepsIn(6) };
/** More gain than this into a limiter would only flatten the sound. */
const MAX_MAKE_UP_DB = 6;

/** Finds the gain that makes the last 16 s of output as loud as the input, and moves slowly to it. */
export class LoudnessMatcher {
  gainDb = 0;
  rangeDb = { min: 0, max: 0 };
  /** The limiters' loss is made up only past this. */
  boostDb = 0;
  private readonly dry = new StepHistory(MEMORY);
  private readonly wet = new StepHistory(MEMORY);
  private readonly limited = new StepHistory(MEMORY);
  private remembered = 0;
  /** How many steps the gain rests on. A saved gain counts as a full memory. */
  private trust = 0;
  private quietSteps = 0;
  /** The memory began with a new sound. Parts that alternate must not each count as new. */
  private hasChanged = false;

  start(gainDb: number, isTrusted: boolean): void {
    this.gainDb = clampTo(gainDb, this.rangeDb);
    this.remembered = this.quietSteps = 0;
    this.hasChanged = false;
    this.trust = isTrusted ? MEMORY : 0;
  }

  forget(): void {
    this.remembered = Math.min(this.remembered, FRESH);
    this.trust = Math.min(this.trust, RECENT);
  }

  /** Takes a step's K-weighted energies, before the gain: input, bands, and bands with limiters. */
  hear(dry: number, wet: number, limited: number): void {
    if (this.isPause(Math.max(dry, limited * 10 ** (this.gainDb / 10)))) return;
    this.dry.push(dry);
    this.wet.push(wet);
    this.limited.push(limited);
    this.remembered = Math.min(MEMORY, this.remembered + 1);
    this.trust = Math.min(MEMORY, this.trust + 1);
    const matches = this.shortMatchesDb();
    if (this.isNewSound(matches)) {
      this.hasChanged = true;
      this.remembered = 0;
      return this.forget();
    }
    if (this.trust === MEMORY && this.remembered < RECENT) return;

    const half = (MEMORY / 2 - RECENT) / FRESH;
    const recurringDb = Math.max(
      Math.min(...matches.slice(0, half)),
      Math.min(...matches.slice(half + RECENT / FRESH)),
    );
    const offDb = Math.min(this.matchDb(this.remembered), recurringDb + RECURRING_LU) - this.gainDb;
    const slackDb = (SLACK_DB * this.trust) / MEMORY;
    this.gainDb += (offDb - clamp(offDb, -slackDb, slackDb)) / (2 + LAG_SHARE * this.trust);
  }

  private isPause(energy: number): boolean {
    const isQuiet = energy * this.remembered < PAUSE.ratio * this.dry.sum(this.remembered);
    this.quietSteps = isQuiet ? this.quietSteps + 1 : 0;
    if (this.quietSteps > PAUSE.until) this.start(this.gainDb, false);
    return this.quietSteps > PAUSE.after;
  }

  /** The match of every 2 s in memory, newest first. */
  private shortMatchesDb(): number[] {
    const matches = [];
    for (let age = 0; age + RECENT <= this.remembered; age += FRESH) {
      matches.push(this.matchDb(RECENT, age));
    }
    return matches;
  }

  private isNewSound(matches: number[]): boolean {
    const older = [this.gainDb, ...matches.slice(RECENT / FRESH)];
    const [lowestDb, highestDb] = [Math.min(...older), Math.max(...older)];
    const isSettled = 2 * this.remembered > MEMORY;
    const marginDb = highestDb - lowestDb + NEW_SOUND_DB[isSettled ? 'settled' : 'early'];
    const mayRise = isSettled || !this.hasChanged;
    return matches[0] < lowestDb - marginDb || (mayRise && matches[0] > highestDb + marginDb);
  }

  private matchDb(count: number, age = 0): number {
    const wetDb = powerToDb(this.wet.sum(count, age));
    const lossDb = wetDb - powerToDb(this.limited.sum(count, age));
    const makeUpDb = clamp(lossDb - this.boostDb, 0, MAX_MAKE_UP_DB);
    return clampTo(powerToDb(this.dry.sum(count, age)) - wetDb + makeUpDb, this.rangeDb);
  }
}
