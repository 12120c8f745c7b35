import { clampTo, dbToGain } from '../../math';
import { noteAmount } from '../../music';
import { LIMITS } from '../../state';
import { writeWeights } from '../design/envelope';
import { NOTE_COUNT } from '../design/note-table';
import { MAX_STEPS } from '../design/peak-solver';
import type { Setting } from '../design/setting';
import { GainComputer } from './gain-computer';
import { meterDb } from './meter';
import { NoteLevels } from './note-levels';
import { NOTE_TICK_SEC, tickFrames } from './timing';

/**
 * No note's attack or release is shorter than this many of its cycles: about an eighth of the time
 * that the band's tallest peak rings. Faster, each peak would amplify its neighbour's sidebands.
 */
function shortestCycles({ band, scale }: Setting): number {
  const { inKeyGainDb, offChordGainDb = 0, outKeyGainDb, dynamics } = band;
  let amount = 1;
  for (let note = 0; note < 12; note++) amount = Math.max(amount, noteAmount(scale, note));
  const highestDb = amount * Math.max(0, inKeyGainDb, offChordGainDb, outKeyGainDb);
  const lowestDb = amount * Math.min(0, inKeyGainDb, offChordGainDb, outKeyGainDb);
  const spanDb = clampTo(highestDb, LIMITS.gainDb) - clampTo(lowestDb, LIMITS.gainDb);
  return 2 * dbToGain((spanDb + (dynamics && dynamics.ratio < 1 ? dynamics.rangeDb : 0)) / 2);
}

/** Each note: a level and a change of gain for every note of a harmonic band. */
export class NoteDynamics {
  readonly levels: NoteLevels;
  readonly gains = new GainComputer(NOTE_COUNT);
  private readonly weights = new Float64Array(NOTE_COUNT);
  /** The comb takes one step of its solver a tick, so it needs a few more once the changes rest. */
  private ticksToSettle = 0;
  /** The highest squared level of a note, times w(f)², since the last reading. */
  private highest = 0;
  private readonly tickSec: number;

  constructor(sampleRate: number) {
    this.levels = new NoteLevels(sampleRate);
    this.tickSec = tickFrames(NOTE_TICK_SEC, sampleRate) / sampleRate;
  }

  get isMoving(): boolean {
    return this.ticksToSettle > 0;
  }

  set(setting: Setting): void {
    const { freqsHz } = this.levels.notes;
    this.levels.tune(setting.scale);
    writeWeights(this.weights, setting.band, freqsHz);
    const stepPerHz = this.tickSec / shortestCycles(setting);
    for (let i = 0; i < NOTE_COUNT; i++) this.gains.longestSteps[i] = freqsHz[i] * stepPerHz;
    this.ticksToSettle = MAX_STEPS;
  }

  measure(): void {
    const { weights } = this;
    const { powers } = this.gains;
    this.levels.measure(powers);
    for (let note = 0; note < NOTE_COUNT; note++) {
      const power = powers[note] * weights[note] * weights[note];
      if (power > this.highest) this.highest = power;
    }
  }

  tick(): void {
    this.measure();
    this.ticksToSettle = this.gains.step() ? MAX_STEPS : Math.max(0, this.ticksToSettle - 1);
  }

  /** The level of the band's loudest note since the last reading. */
  readPeakDb(): number {
    const peakDb = meterDb(this.highest);
    this.highest = 0;
    return peakDb;
  }

  /** The largest change that is heard, with its sign. */
  largestChangeDb(): number {
    return this.gains.changesDb.reduce((largestDb, changeDb, note) => {
      const heardDb = changeDb * this.weights[note];
      return Math.abs(heardDb) > Math.abs(largestDb) ? heardDb : largestDb;
    }, 0);
  }

  clear(): void {
    this.levels.clear();
    this.gains.clear();
    this.highest = 0;
  }
}
