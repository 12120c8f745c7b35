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

const twice = <T>(create: () => T): [T, T] => [create(), create()];

/**
 * Slots in series. A rack of `regions` takes each band's region out of the audio, so that what is
 * missing afterwards is what solo plays.
 */
export class Rack {
  readonly slots: Slot[];
  private nextTurn = 0;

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
      const detector = solver && new Detector(sampleRate);
      return new Slot({ plain: twice(plainVoice), comb }, detector, sampleRate);
    });
  }

  get isIdle(): boolean {
    for (let i = 0; i < this.slots.length; i++) if (!this.slots[i].isIdle) return false;
    return true;
  }

  want(settings: (Setting | null)[]): void {
    this.slots.forEach((slot, i) => slot.want(settings[i]));
  }

  restart(): void {
    for (const slot of this.slots) slot.restart();
  }

  startPeriod(): void {
    const { slots } = this;
    for (let i = 0; i < slots.length; i++) slots[i].tidy();
    for (let i = 0, designs = 0; i < slots.length && designs < COMB_DESIGNS_PER_PERIOD; i++) {
      if (slots[this.nextTurn].update()) designs++;
      this.nextTurn = (this.nextTurn + 1) % slots.length;
    }
  }

  process(audio: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { slots } = this;
    for (let i = 0; i < slots.length; i++) slots[i].process(audio, sidechain, from, to);
  }
}
