import { MAX_BANDS, type Band } from '../../state';
import { CombDesign } from '../design/comb-design';
import { writeCrossover } from '../design/crossover';
import { PlainDesign } from '../design/design';
import { PeakSolver } from '../design/peak-solver';
import { writePlain } from '../design/plain';
import { writeRegion } from '../design/region';
import { Detector } from './detector';
import { BandProcessor, type Sounding } from './band-processor';
import {
  LONGEST_TICK_SEC,
  PERIOD_FRAMES,
  SHORTEST_TICK_SEC,
  tickFrames,
  type Clock,
} from './timing';
import { BiquadCascade } from './biquad-cascade';

/** When many combs change at once, their designs are spread over this time, so no block runs late. */
const ALL_TURNS_SEC = 0.012;
const PERIODS_PER_FLUSH = 8;

const WRITERS = { bands: writePlain, regions: writeRegion, crossover: writeCrossover };

/**
 * Band processors in series. A chain of `regions` removes each band's region from the audio, which
 * is how solo is computed.
 */
export class BandChain {
  readonly processors: BandProcessor[];
  /** The processors from here on are idle. */
  private usedCount = 0;
  private hasPendingChange = false;
  private readonly designsPerPeriod: number;
  private nextTurn = 0;
  private periodCount = 0;

  /** Only a chain of `bands` has the large cascades that harmonic types need. */
  constructor(kind: keyof typeof WRITERS, bandCount: number, sampleRate: number, clock: Clock) {
    this.designsPerPeriod = Math.ceil((MAX_BANDS * PERIOD_FRAMES) / (ALL_TURNS_SEC * sampleRate));
    const isRegion = kind === 'regions';
    const [plainTick, combTick] = [SHORTEST_TICK_SEC, LONGEST_TICK_SEC].map((seconds) =>
      tickFrames(seconds, sampleRate),
    );
    let solver: PeakSolver | undefined;
    const plain = () =>
      new BiquadCascade(
        new PlainDesign(sampleRate, WRITERS[kind]),
        isRegion,
        plainTick,
        sampleRate,
      );
    const comb = () => {
      const design = new CombDesign((solver ??= new PeakSolver(sampleRate)));
      return new BiquadCascade(design, false, combTick, sampleRate);
    };
    const makers = { plain, comb: kind === 'bands' ? comb : null };
    this.processors = Array.from(
      { length: bandCount },
      () => new BandProcessor(makers, new Detector(sampleRate, clock), sampleRate),
    );
  }

  get isIdle(): boolean {
    return this.usedCount === 0;
  }

  setTarget(bands: (Band | null)[], sounding: Sounding): void {
    for (let i = 0; i < bands.length; i++) this.processors[i].setTarget(bands[i], sounding);
    this.hasPendingChange = true;
  }

  restart(): void {
    for (const processor of this.processors) processor.restart();
    this.periodCount = 0;
    this.applyTargets(false);
  }

  startPeriod(): void {
    const isFlushDue = this.periodCount === 0;
    this.periodCount = (this.periodCount + 1) % PERIODS_PER_FLUSH;
    if (this.hasPendingChange || (isFlushDue && !this.isIdle)) this.applyTargets(isFlushDue);
  }

  process(audio: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { processors } = this;
    for (let i = 0; i < this.usedCount; i++) processors[i].process(audio, sidechain, from, to);
  }

  /** Starts each processor toward its target setting, and counts those in use. */
  private applyTargets(isFlushDue: boolean): void {
    const { processors } = this;
    for (let i = 0, designs = 0; i < processors.length && designs < this.designsPerPeriod; i++) {
      if (processors[this.nextTurn].update()) designs++;
      this.nextTurn = (this.nextTurn + 1) % processors.length;
    }
    this.hasPendingChange = false;
    this.usedCount = 0;
    for (let i = 0; i < processors.length; i++) {
      if (isFlushDue) processors[i].flushDenormals();
      if (processors[i].hasPendingChange) this.hasPendingChange = true;
      if (!processors[i].isIdle) this.usedCount = i + 1;
    }
    // Each round starts at the first band, so that its order doesn't depend on earlier rounds.
    if (!this.hasPendingChange) this.nextTurn = 0;
  }
}
