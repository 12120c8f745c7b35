import { CombDesign } from '../design/comb-design';
import { PlainDesign } from '../design/design';
import { PeakSolver } from '../design/peak-solver';
import { writePlain } from '../design/plain';
import { writeRegion } from '../design/region';
import type { Setting } from '../design/setting';
import { Detector } from './detector';
import { Slot } from './slot';
import { tickFrames } from './timing';
import { Voice } from './voice';

const PLAIN_TICK_SEC = 1 / 3000;
const COMB_TICK_SEC = 1 / 750;
/** When the scale changes under many combs, they take turns, so that no block runs late. */
const COMB_DESIGNS_PER_PERIOD = 2;
const PERIODS_PER_TIDY = 8;

const twice = <T>(create: () => T): [T, T] => [create(), create()];

/**
 * Slots in series. A rack of `regions` takes each band's region out of the audio, so that what is
 * missing afterwards is what solo plays.
 */
export class Rack {
  readonly slots: Slot[];
  /** The slots from here on are idle. */
  private usedCount = 0;
  private isBehind = false;
  private nextTurn = 0;
  private periodCount = 0;

  /** Only a rack of `bands` has the large voices that harmonic types need. */
  constructor(kind: 'bands' | 'plainBands' | 'regions', slotCount: number, sampleRate: number) {
    const solver = kind === 'bands' ? new PeakSolver(sampleRate) : null;
    const isRegion = kind === 'regions';
    const plainVoice = () => {
      const design = new PlainDesign(sampleRate, isRegion ? writeRegion : writePlain);
      return new Voice(design, isRegion, tickFrames(PLAIN_TICK_SEC, sampleRate), sampleRate);
    };
    const combTick = tickFrames(COMB_TICK_SEC, sampleRate);
    this.slots = Array.from({ length: slotCount }, () => {
      const comb =
        solver && twice(() => new Voice(new CombDesign(solver), false, combTick, sampleRate));
      return new Slot({ plain: twice(plainVoice), comb }, new Detector(sampleRate), sampleRate);
    });
  }

  get isIdle(): boolean {
    return this.usedCount === 0;
  }

  want(settings: (Setting | null)[]): void {
    this.slots.forEach((slot, i) => slot.want(settings[i]));
    this.isBehind = true;
  }

  restart(): void {
    for (const slot of this.slots) slot.restart();
    this.periodCount = 0;
    this.isBehind = true;
  }

  startPeriod(): void {
    const isTidyDue = this.periodCount === 0;
    this.periodCount = (this.periodCount + 1) % PERIODS_PER_TIDY;
    if (this.isBehind || (isTidyDue && !this.isIdle)) this.attend(isTidyDue);
  }

  process(audio: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { slots } = this;
    for (let i = 0; i < this.usedCount; i++) slots[i].process(audio, sidechain, from, to);
  }

  /** Starts the slots toward their settings, and finds which of them are in use. */
  private attend(isTidyDue: boolean): void {
    const { slots } = this;
    for (let i = 0, designs = 0; i < slots.length && designs < COMB_DESIGNS_PER_PERIOD; i++) {
      if (slots[this.nextTurn].update()) designs++;
      this.nextTurn = (this.nextTurn + 1) % slots.length;
    }
    this.isBehind = false;
    this.usedCount = 0;
    for (let i = 0; i < slots.length; i++) {
      if (isTidyDue) slots[i].tidy();
      if (slots[i].isBehind) this.isBehind = true;
      if (!slots[i].isIdle) this.usedCount = i + 1;
    }
  }
}
