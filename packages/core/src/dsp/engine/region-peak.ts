import type { Band, Channel } from '../../state';
import { writeRegion } from '../design/region';
import { Shape } from '../design/shape';
import { createSections, MAX_PLAIN_SECTIONS } from '../sections';
import { takeChannel } from './channels';
import { createMemory, runStill, tidyMemory } from './kernel';
import { meterDb } from './meter';
import { createPeriod, INDEX_MASK } from './timing';

const shape = new Shape();
const regionAudio = createPeriod();

// Each side's place in `scans`: its last two samples, and its largest one with both neighbours.
const [LAST, BEFORE_LAST, LARGEST, BEFORE_LARGEST, AFTER_LARGEST, SCAN_SIZE] = [0, 1, 2, 3, 4, 5];

/** Measures the peak level of a band's region, in the band's input or in the sidechain. */
export class RegionPeak {
  /** The squared peak of the louder side, over the frames that were scanned before `measure`. */
  power = 0;
  /** The highest `power` since the last reading. */
  private highest = 0;
  private channel: Channel = 'stereo';
  private usesSidechain = false;
  private sectionCount = 0;
  private readonly coefs = createSections(MAX_PLAIN_SECTIONS);
  private readonly memory = createMemory(MAX_PLAIN_SECTIONS);
  private readonly scans = new Float64Array(2 * SCAN_SIZE);

  constructor(private readonly sampleRate: number) {}

  /** `isNewShape` says that the region has jumped, so that the filter's memory is of no use. */
  set(band: Band, isNewShape: boolean): void {
    if (isNewShape) this.memory.fill(0);
    this.channel = band.channel;
    this.usesSidechain = band.dynamics?.source === 'sidechain';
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
  filter(input: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    // A sidechain is heard whole: a mono one has no side, and could never drive a side band.
    if (sidechain && this.usesSidechain) regionAudio.set(sidechain);
    else takeChannel(this.channel, input, regionAudio, from, to);
    runStill(this.coefs, this.memory, this.sectionCount, regionAudio, from, to);
  }

  /** Finds each side's largest sample. The last frame waits until the one after it is known. */
  scan(from: number, to: number): void {
    const { scans } = this;
    const audio = regionAudio;
    const first = (2 * from) & INDEX_MASK;
    const last = (2 * to - 2) & INDEX_MASK;
    let left = scans[LARGEST] * scans[LARGEST];
    let right = scans[SCAN_SIZE + LARGEST] * scans[SCAN_SIZE + LARGEST];
    let leftAt = -1;
    let rightAt = -1;
    for (let i = first; i < last; i += 2) {
      const leftPower = audio[i] * audio[i];
      const rightPower = audio[i + 1] * audio[i + 1];
      if (leftPower > left) {
        left = leftPower;
        leftAt = i;
      }
      if (rightPower > right) {
        right = rightPower;
        rightAt = i + 1;
      }
    }
    this.keepLargest(0, leftAt, first, last);
    this.keepLargest(SCAN_SIZE, rightAt, first + 1, last + 1);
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
      if (power >= after * after && power > before * before) {
        // The tangent, squared, of the phase by which the sample misses the crest.
        const sum = before + after;
        const lean = ((after - before) * (after - before)) / (4 * power - sum * sum);
        power *= lean < 1 ? 1 + lean : 2;
      }
      if (power > this.power) this.power = power;
      scans[at + LARGEST] = 0;
    }
    if (this.power > this.highest) this.highest = this.power;
  }

  /** `found` is the index of a new largest sample, or −1. `first` and `last` bound the scan. */
  private keepLargest(at: number, found: number, first: number, last: number): void {
    const { scans } = this;
    const audio = regionAudio;
    const waiting = scans[at + LAST];
    if (Math.abs(waiting) > Math.abs(scans[at + LARGEST])) {
      scans[at + LARGEST] = waiting;
      scans[at + BEFORE_LARGEST] = scans[at + BEFORE_LAST];
      scans[at + AFTER_LARGEST] = audio[first];
    }
    if (found >= 0 && Math.abs(audio[found]) > Math.abs(scans[at + LARGEST])) {
      scans[at + LARGEST] = audio[found];
      scans[at + BEFORE_LARGEST] = found > first ? audio[found - 2] : waiting;
      scans[at + AFTER_LARGEST] = audio[found + 2];
    }
    scans[at + BEFORE_LAST] = last > first ? audio[last - 2] : waiting;
    scans[at + LAST] = audio[last];
  }
}
