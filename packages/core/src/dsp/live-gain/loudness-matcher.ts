import { clamp } from '../../math';
import { powerToDb } from '../sections';
import { StepHistory, stepsIn } from './step-history';

const MEMORY = stepsIn(16);
/** The gain's time constant is this share of the time that it remembers. */
const LAG_SHARE = 0.2;
/** With a full memory, the gain stays still while it is this near to the match. */
const SLACK_DB = 0.2;
/** A sound is new if its match over `RECENT` lies this far outside all those remembered. */
const RECENT = stepsIn(2);
const NEW_SOUND_DB = 3;
/** What stays in memory after an edit, or when the sound is new. */
const FRESH = stepsIn(0.5);
/** Sound 15 dB under the music is a pause once it outlasts a gap. If it goes on, it is the music. */
const PAUSE = { ratio: 0.03, after: stepsIn(0.5), until: stepsIn(6) };
/** More gain than this into a limiter would only flatten the sound. */
const MAX_MAKE_UP_DB = 6;

/** Finds the gain that makes the last 16 s of output as loud as the input, and moves slowly to it. */
export class LoudnessMatcher {
  gainDb = 0;
  /** The limiters' loss is made up only past this. */
  boostDb = 0;
  private readonly dry = new StepHistory(MEMORY);
  private readonly wet = new StepHistory(MEMORY);
  private readonly limited = new StepHistory(MEMORY);
  private remembered = 0;
  /** How many steps the gain rests on. A saved gain counts as a full memory. */
  private trust = 0;
  private quietSteps = 0;

  start(gainDb: number, isTrusted: boolean): void {
    this.gainDb = gainDb;
    this.remembered = this.quietSteps = 0;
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
    if (this.isNewSound()) this.forget();
    if (this.trust === MEMORY && this.remembered < RECENT) return;

    const offDb = this.matchDb(this.remembered) - this.gainDb;
    const slackDb = (SLACK_DB * this.trust) / MEMORY;
    this.gainDb += (offDb - clamp(offDb, -slackDb, slackDb)) / (2 + LAG_SHARE * this.trust);
  }

  private isPause(energy: number): boolean {
    const isQuiet = energy * this.remembered < PAUSE.ratio * this.dry.sum(this.remembered);
    this.quietSteps = isQuiet ? this.quietSteps + 1 : 0;
    if (this.quietSteps > PAUSE.until) this.start(this.gainDb, false);
    return this.quietSteps > PAUSE.after;
  }

  private isNewSound(): boolean {
    if (this.remembered < RECENT) return false;
    let [lowestDb, highestDb] = [this.gainDb, this.gainDb];
    for (let age = RECENT; age + RECENT <= this.remembered; age += FRESH) {
      const db = this.matchDb(RECENT, age);
      [lowestDb, highestDb] = [Math.min(lowestDb, db), Math.max(highestDb, db)];
    }
    const recentDb = this.matchDb(RECENT);
    return recentDb < lowestDb - NEW_SOUND_DB || recentDb > highestDb + NEW_SOUND_DB;
  }

  private matchDb(count: number, age = 0): number {
    const wetDb = powerToDb(this.wet.sum(count, age));
    const lossDb = wetDb - powerToDb(this.limited.sum(count, age));
    const makeUpDb = clamp(lossDb - this.boostDb, 0, MAX_MAKE_UP_DB);
    return powerToDb(this.dry.sum(count, age)) - wetDb + makeUpDb;
  }
}
