import type { Band } from '../../state';
import { writeRegion } from '../design/region';
import { Shape } from '../design/shape';
import { createSections, MAX_PLAIN_SECTIONS } from '../sections';
import { createMemory, runStill, tidyMemory } from './kernel';
import { meterDb } from './meter';
import { createPeriod, INDEX_MASK, PERIOD_FRAMES } from './timing';

const shape = new Shape();
/** What `filter` takes, and filters in place. All regions share it. */
export const regionAudio = createPeriod();

const regionWords = new Int32Array(regionAudio.buffer);
const INDEX_BITS = 2 * PERIOD_FRAMES - 1;

/*
 * Samples are ranked as integers, whose larger can be taken with no branch. On noise a branch is
 * often mispredicted, which costs more than the filter. A rank is the high word of the sample's
 * float with no sign, and with its index in the low byte. It tells sizes apart to 0.002 dB.
 */
const rankOf = (i: number): number => (regionWords[2 * i + 1] & 0x7fffff00) | i;
const larger = (a: number, b: number): number => (a - ((a - b) & ((a - b) >> 31))) | 0;

// Each channel's place in `scans`: its last two samples, and its largest one with both neighbours.
const [LAST, BEFORE_LAST, LAST_RANK] = [0, 1, 2];
const [LARGEST, BEFORE_LARGEST, AFTER_LARGEST, LARGEST_RANK] = [3, 4, 5, 6];
const SCAN_SIZE = 7;

/** Measures the peak level of a band's region. */
export class RegionPeak {
  /** The squared peak of the louder channel, over the frames that were scanned before `measure`. */
  power = 0;
  /** The highest `power` since the last reading. */
  private highest = 0;
  private sectionCount = 0;
  private readonly coefs = createSections(MAX_PLAIN_SECTIONS);
  private readonly memory = createMemory(MAX_PLAIN_SECTIONS);
  private readonly scans = new Float64Array(2 * SCAN_SIZE);

  constructor(private readonly sampleRate: number) {}

  /** `isNewShape` says that the region has jumped, so that the filter's memory is of no use. */
  set(band: Band, isNewShape: boolean): void {
    if (isNewShape) this.memory.fill(0);
    this.sectionCount = writeRegion(this.coefs, band, shape.place(band, this.sampleRate));
  }

  clear(): void {
    this.power = this.highest = 0;
    this.memory.fill(0);
    this.scans.fill(0);
  }

  readPeakDb(): number {
    const peakDb = meterDb(this.highest);
    this.highest = 0;
    return peakDb;
  }

  flushDenormals(): void {
    tidyMemory(this.memory, this.sectionCount);
  }

  /** Filters these frames down to the region. Scan them before another region is filtered. */
  filter(from: number, to: number): void {
    runStill(this.coefs, this.memory, this.sectionCount, regionAudio, from, to);
  }

  /** Finds each channel's largest sample. The last frame waits until the one after it is known. */
  scan(from: number, to: number): void {
    const first = (2 * from) & INDEX_MASK;
    const last = (2 * to - 2) & INDEX_MASK;
    let left = 0;
    let right = 0;
    for (let i = first; i < last; i += 2) {
      left = larger(left, rankOf(i));
      right = larger(right, rankOf(i + 1));
    }
    this.keepLargest(0, left, first, last);
    this.keepLargest(SCAN_SIZE, right, first + 1, last + 1);
  }

  /**
   * A high tone's samples can all miss its crest by up to 3 dB. So the peak is the height of the
   * sine that goes through the largest sample and its two neighbours.
   */
  measure(): void {
    const { scans } = this;
    this.power = 0;
    for (let at = 0; at < scans.length; at += SCAN_SIZE) {
      const before = scans[at + BEFORE_LARGEST];
      const after = scans[at + AFTER_LARGEST];
      let power = scans[at + LARGEST] * scans[at + LARGEST];
      const sum = before + after;
      // Samples of one rank can differ a little. Under about 1 kHz, none misses a crest by much.
      const isLocalPeak = Math.max(before * before, after * after) <= 1.002 * power;
      if (isLocalPeak && sum * sum < 3.92 * power) {
        // The tangent, squared, of the phase by which the sample misses the crest.
        const lean = ((after - before) * (after - before)) / (4 * power - sum * sum);
        power *= lean < 1 ? 1 + lean : 2;
      }
      if (power > this.power) this.power = power;
      scans[at + LARGEST] = scans[at + LARGEST_RANK] = 0;
    }
    if (this.power > this.highest) this.highest = this.power;
  }

  /** `rank` is the highest among one side's samples from index `first` up to `last`. */
  private keepLargest(at: number, rank: number, first: number, last: number): void {
    const { scans } = this;
    const audio = regionAudio;
    const waiting = scans[at + LAST];
    if (scans[at + LAST_RANK] > scans[at + LARGEST_RANK]) {
      scans[at + LARGEST_RANK] = scans[at + LAST_RANK];
      scans[at + LARGEST] = waiting;
      scans[at + BEFORE_LARGEST] = scans[at + BEFORE_LAST];
      scans[at + AFTER_LARGEST] = audio[first];
    }
    if (rank > scans[at + LARGEST_RANK]) {
      const found = rank & INDEX_BITS;
      scans[at + LARGEST_RANK] = rank;
      scans[at + LARGEST] = audio[found];
      scans[at + BEFORE_LARGEST] = found > first ? audio[found - 2] : waiting;
      scans[at + AFTER_LARGEST] = audio[found + 2];
    }
    scans[at + BEFORE_LAST] = last > first ? audio[last - 2] : waiting;
    scans[at + LAST] = audio[last];
    scans[at + LAST_RANK] = rankOf(last);
  }
}
