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
/** Input 15 dB under the music is a pause once it outlasts a gap. If it goes on, it is the music. */
const PAUSE = { ratio: 0.03, after: stepsIn(1), until: stepsIn(6) };
/** More gain than this into a limiter would only flatten the sound. */
const MAX_MAKE_UP_DB = 6;

/** K-weighted: of the input, of the bands' output, and of that with the limiters. */
type StepEnergies = Record<'dry' | 'wet' | 'limited', number>;

/** Finds the gain that makes the last 16 s of output as loud as the input, and moves slowly to it. */
export class LoudnessMatcher {
  gainDb = 0;
  rangeDb = { min: 0, max: 0 };
  /** The limiters' loss is made up only past this. */
  boostDb = 0;
  private readonly dry = new StepHistory(MEMORY);
  private readonly wet = new StepHistory(MEMORY);
  private readonly limited = new StepHistory(MEMORY);
  /** The match of every 2 s in memory, `FRESH` steps apart and newest first. */
  private readonly shortMatchesDb = new Float64Array(MEMORY / FRESH);
  private shortMatchCount = 0;
  /** How many steps the match is taken from, and how many the music's level is. */
  private remembered = 0;
  private heard = 0;
  /** How many steps the gain rests on. A saved gain counts as a full memory. */
  private trust = 0;
  private quietSteps = 0;
  private stepsSincePause = 0;
  /** The memory began with a new sound. Parts that alternate must not each count as new. */
  private hasChanged = false;

  start(gainDb: number, isTrusted: boolean): void {
    this.gainDb = clampTo(gainDb, this.rangeDb);
    this.remembered = this.heard = this.quietSteps = 0;
    this.hasChanged = false;
    this.trust = isTrusted ? MEMORY : 0;
  }

  forget(): void {
    this.remembered = Math.min(this.remembered, FRESH);
    this.trust = Math.min(this.trust, RECENT);
  }

  /** Takes a step's energies before the gain. With no input, they are only the filters' ring. */
  hear({ dry, wet, limited }: StepEnergies, hasInput: boolean): void {
    const isQuiet = !hasInput || dry * this.heard < PAUSE.ratio * this.dry.sum(this.heard);
    this.quietSteps = isQuiet ? this.quietSteps + 1 : 0;
    if (hasInput && this.quietSteps > PAUSE.until) this.start(this.gainDb, false);
    this.stepsSincePause = this.quietSteps > PAUSE.after ? 0 : this.stepsSincePause + 1;
    if (this.stepsSincePause === 0) return;

    this.dry.push(dry);
    this.wet.push(wet);
    this.limited.push(limited);
    this.remembered = Math.min(MEMORY, this.remembered + 1);
    this.heard = Math.min(MEMORY, this.heard + 1);
    this.trust = Math.min(MEMORY, this.trust + 1);
    this.findShortMatches();
    // Around a pause the output is mostly ring, which is no new sound.
    if (!isQuiet && this.stepsSincePause >= RECENT && this.isNewSound()) {
      this.hasChanged = true;
      this.remembered = 0;
      return this.forget();
    }
    if (this.trust === MEMORY && this.remembered < RECENT) return;

    const recurringDb = Math.max(
      this.lowestMatchDb(0, MEMORY / 2 - RECENT),
      this.lowestMatchDb(MEMORY / 2, MEMORY),
    );
    const offDb = Math.min(this.matchDb(this.remembered), recurringDb + RECURRING_LU) - this.gainDb;
    const slackDb = (SLACK_DB * this.trust) / MEMORY;
    this.gainDb += (offDb - clamp(offDb, -slackDb, slackDb)) / (2 + LAG_SHARE * this.trust);
  }

  private findShortMatches(): void {
    this.shortMatchCount = 0;
    for (let age = 0; age + RECENT <= this.remembered; age += FRESH) {
      this.shortMatchesDb[this.shortMatchCount++] = this.matchDb(RECENT, age);
    }
  }

  private lowestMatchDb(fromAge: number, toAge: number): number {
    let lowestDb = Infinity;
    for (let i = fromAge / FRESH; i < Math.min(toAge / FRESH, this.shortMatchCount); i++) {
      lowestDb = Math.min(lowestDb, this.shortMatchesDb[i]);
    }
    return lowestDb;
  }

  private isNewSound(): boolean {
    const { shortMatchesDb: matches, shortMatchCount } = this;
    if (shortMatchCount === 0) return false;
    let lowestDb = this.gainDb;
    let highestDb = this.gainDb;
    for (let i = RECENT / FRESH; i < shortMatchCount; i++) {
      lowestDb = Math.min(lowestDb, matches[i]);
      highestDb = Math.max(highestDb, matches[i]);
    }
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
