import { midiToHz } from '../../music';
import { LIMITS, type Scale } from '../../state';
import { LOWEST_MIDI, NOTE_COUNT, NoteTable, SEMITONE } from '../design/note-table';
import { createMemory, runStill, tidyMemory } from './kernel';
import { INDEX_MASK } from './timing';

/** Each tier runs at half the rate of the one before. A note is in the last that samples it 4 times a cycle. */
const TIER_COUNT = 5;
const SAMPLES_PER_CYCLE = 4;

/** An eighth-order Butterworth low-pass at a quarter of the rate: what would alias is 60 dB down. */
const HALF_BAND_SECTIONS = 4;
const HALF_BAND = Float64Array.from(
  Array.from({ length: HALF_BAND_SECTIONS }, (_, section) => {
    const damping = Math.cos((Math.PI * (2 * section + 1)) / (4 * HALF_BAND_SECTIONS));
    return [0.5, 1, 0.5, 0, 1 - damping].map((coef) => coef / (1 + damping));
  }).flat(),
);

/**
 * A note's filter is two resonators, a quarter of a semitone to each side and as wide: a Butterworth
 * band-pass that reads a tone 25 cents off 1 dB low, and the next semitone 18 dB low.
 */
const POLE_OFFSET = SEMITONE / 4;
/** The share of its power that a note is taken to leak into those 1 to 4 notes away, and the rest. */
const NEAR_LEAKS = [0.04, 0.002, 0.0005, 0.00015];
const FAR_LEAK = 0.00005;
const PADDING = NEAR_LEAKS.length;

// Each note's place in `coefs`.
const [LOWER, UPPER, DECAY, COSINE, SINE, POLE_SUM] = [0, 1, 2, 3, 4, 5];
const COEFS_SIZE = 6;
/** The last two outputs of both resonators, on the left and the right. */
const MEMORY_SIZE = 8;

const rawPowers = new Float64Array(NOTE_COUNT + 2 * PADDING);

/** A filter bank that measures the level of every note. */
export class NoteLevels {
  readonly notes: NoteTable;
  /** A tier has the notes from the next tier's end up to its own. */
  private readonly tierEnds = new Uint8Array(TIER_COUNT + 1);
  private readonly coefs = new Float64Array(COEFS_SIZE * NOTE_COUNT);
  private readonly memory = new Float64Array(MEMORY_SIZE * NOTE_COUNT);
  private readonly halfBandMemories = Array.from({ length: TIER_COUNT - 1 }, () =>
    createMemory(HALF_BAND_SECTIONS),
  );

  constructor(sampleRate: number) {
    this.notes = new NoteTable(sampleRate);
    this.tierEnds[0] = NOTE_COUNT;
    for (let note = 0; note < NOTE_COUNT; note++) {
      const leastRate = SAMPLES_PER_CYCLE * midiToHz(LOWEST_MIDI + note, LIMITS.tuningA4Hz.max);
      for (let tier = 1; tier < TIER_COUNT; tier++) {
        if (sampleRate / 2 ** tier >= leastRate) this.tierEnds[tier] = note + 1;
      }
    }
  }

  tune({ tuningA4Hz }: Scale): void {
    const { notes, coefs, tierEnds } = this;
    if (tuningA4Hz === notes.tuningA4Hz) return;
    notes.tune(tuningA4Hz);
    coefs.fill(0);
    for (let note = notes.first, tier = TIER_COUNT - 1; note < notes.end; note++) {
      while (note >= tierEnds[tier]) tier--;
      const angle = (2 * Math.PI * notes.freqsHz[note] * (1 << tier)) / notes.sampleRate;
      const radius = Math.exp(-angle * POLE_OFFSET);
      const at = note * COEFS_SIZE;
      coefs[at + LOWER] = 2 * radius * Math.cos(angle * (1 - POLE_OFFSET));
      coefs[at + UPPER] = 2 * radius * Math.cos(angle * (1 + POLE_OFFSET));
      coefs[at + DECAY] = radius * radius;
      coefs[at + COSINE] = Math.cos(angle);
      coefs[at + SINE] = Math.sin(angle);
      coefs[at + POLE_SUM] = 2 * radius * Math.cos(angle * POLE_OFFSET);
    }
  }

  /** Takes these frames of a period, and overwrites `audio` as it halves their rate. */
  listen(audio: Float64Array, from: number, to: number): void {
    this.resonate(0, audio, from, to);
    for (let tier = 1, start = from, end = to; tier < TIER_COUNT; tier++) {
      runStill(HALF_BAND, this.halfBandMemories[tier - 1], HALF_BAND_SECTIONS, audio, start, end);
      start = (start + 1) >> 1;
      end = (end + 1) >> 1;
      for (let i = 2 * start; i < 2 * end; i += 2) {
        audio[i] = audio[2 * i];
        audio[i + 1] = audio[2 * i + 1];
      }
      this.resonate(tier, audio, start, end);
    }
  }

  /**
   * Writes each note's squared peak level on the louder channel, less what other notes leak into it.
   * Two complex zeros on the last three outputs cancel the filter's poles of negative frequency.
   * That leaves the analytic signal, whose size has no ripple.
   */
  measure(powers: Float64Array): void {
    const { coefs, memory } = this;
    let loudest = 0;
    for (let note = 0; note < NOTE_COUNT; note++) {
      const at = note * COEFS_SIZE;
      const gain = 2 * (1 - coefs[at + POLE_SUM] + coefs[at + DECAY]);
      let power = 0;
      for (let tap = note * MEMORY_SIZE, side = 0; side < 2; side++, tap += 2) {
        const last = memory[tap + 4];
        const middle = memory[tap + 5];
        // The oldest of the three, times the decay, follows from the resonator's own equation.
        const oldest = memory[tap] + coefs[at + UPPER] * middle - last;
        const real = gain * (coefs[at + COSINE] * (last + oldest) - coefs[at + POLE_SUM] * middle);
        const imaginary = gain * coefs[at + SINE] * (last - oldest);
        power = Math.max(power, real * real + imaginary * imaginary);
      }
      rawPowers[PADDING + note] = power;
      if (power > loudest) loudest = power;
    }
    for (let note = 0, at = PADDING; note < NOTE_COUNT; note++, at++) {
      let leak = FAR_LEAK * loudest;
      for (let step = 1; step <= PADDING; step++) {
        leak += NEAR_LEAKS[step - 1] * (rawPowers[at - step] + rawPowers[at + step]);
      }
      powers[note] = Math.max(0, rawPowers[at] - leak);
    }
  }

  flushDenormals(): void {
    tidyMemory(this.memory);
    for (let i = 0; i < TIER_COUNT - 1; i++) tidyMemory(this.halfBandMemories[i]);
  }

  clear(): void {
    this.memory.fill(0);
    for (let i = 0; i < TIER_COUNT - 1; i++) this.halfBandMemories[i].fill(0);
  }

  // prettier-ignore
  private resonate(tier: number, audio: Float64Array, from: number, to: number): void {
    const { coefs, memory, tierEnds } = this;
    const start = (2 * from) & INDEX_MASK;
    const end = (2 * to) & INDEX_MASK;
    for (let note = tierEnds[tier + 1]; note < tierEnds[tier]; note++) {
      const lower = coefs[note * COEFS_SIZE + LOWER];
      const upper = coefs[note * COEFS_SIZE + UPPER];
      const decay = coefs[note * COEFS_SIZE + DECAY];
      const at = note * MEMORY_SIZE;
      let uL1 = memory[at], uL2 = memory[at + 1], uR1 = memory[at + 2], uR2 = memory[at + 3];
      let yL1 = memory[at + 4], yL2 = memory[at + 5], yR1 = memory[at + 6], yR2 = memory[at + 7];
      for (let i = start; i < end; i += 2) {
        const uL = audio[i] - decay * uL2 + lower * uL1, uR = audio[i + 1] - decay * uR2 + lower * uR1;
        const yL = uL - decay * yL2 + upper * yL1, yR = uR - decay * yR2 + upper * yR1;
        uL2 = uL1; uL1 = uL; uR2 = uR1; uR1 = uR;
        yL2 = yL1; yL1 = yL; yR2 = yR1; yR1 = yR;
      }
      memory[at] = uL1; memory[at + 1] = uL2; memory[at + 2] = uR1; memory[at + 3] = uR2;
      memory[at + 4] = yL1; memory[at + 5] = yL2; memory[at + 6] = yR1; memory[at + 7] = yR2;
    }
  }
}
