import { NO_CHORD, type Band, type Channel, type Scale } from '../../state';
import { NOTE_COUNT, SEMITONE } from '../design/note-table';
import {
  ANGLE,
  BANK_PARAM_COUNT,
  DAMPING,
  DRIVE,
  ResonatorBankDesign,
} from '../design/resonator-bank-design';
import type { BandProcessor } from './band-processor';
import { Glide } from './glide';
import { GlidingValue } from './gliding-value';
import { createPeriod, PERIOD_FRAMES } from './timing';

/** A released note stops running at −160 dBFS. */
const FADED = 1e-8;
/** Far under anything audible, and far over the denormal numbers that slow a processor down. */
const QUIETEST = 1e-40;
/** The inlet's half width, as a share of the note's frequency: half a semitone. */
const INLET_WIDTH = SEMITONE / 2;
/** A note has two complex poles, the inlet's and the ring's, and their memories for left and right. */
const POLES_SIZE = 4;
const MEMORY_SIZE = 8;

const input = createPeriod();
const midLevels = new Float64Array(PERIOD_FRAMES);
const sideLevels = new Float64Array(PERIOD_FRAMES);

/**
 * The notes of one played resonator. Each is two complex one-pole filters: a wide inlet that keeps
 * the next semitones out, and the ring. Such a filter's memory is its own amplitude and phase, so
 * its damping and pitch can change under it with no click.
 */
export class ResonatorBank {
  /** The dynamics' change that it was last designed for. */
  changeDb = 0;
  private readonly design: ResonatorBankDesign;
  private readonly glide: Glide;
  private readonly mid: GlidingValue;
  private readonly side: GlidingValue;
  private readonly params = new Float64Array(BANK_PARAM_COUNT);
  private readonly earlierParams = new Float64Array(BANK_PARAM_COUNT);
  /** Each note's drive goes in a straight line through the period, from one to the other. */
  private readonly startDrives = new Float64Array(NOTE_COUNT);
  private readonly endDrives = new Float64Array(NOTE_COUNT);
  private readonly poles = new Float64Array(POLES_SIZE * NOTE_COUNT);
  private readonly memory = new Float64Array(MEMORY_SIZE * NOTE_COUNT);
  /** The first `soundingCount` entries are the notes that are driven or still ring. */
  private readonly sounding = new Uint8Array(NOTE_COUNT);
  private soundingCount = 0;
  private hasHeldNotes = false;
  /** The channel that the notes listen to, or null while the resonator follows the scale. */
  private channel: Channel | null = null;
  private isInputOpen = false;

  constructor(band: Band, scale: Scale, sampleRate: number) {
    this.design = new ResonatorBankDesign(sampleRate);
    this.glide = new Glide(BANK_PARAM_COUNT, PERIOD_FRAMES / sampleRate);
    this.mid = new GlidingValue(0, sampleRate);
    this.side = new GlidingValue(0, sampleRate);
    this.play(band, scale, null);
    this.restart();
  }

  get isSounding(): boolean {
    return this.soundingCount > 0;
  }

  /** Notes that are not in the list ring out, and with null all do. */
  play(band: Band, scale: Scale, heldNotes: readonly number[] | null): void {
    this.channel = heldNotes && band.channel;
    this.hasHeldNotes = Boolean(heldNotes?.length);
    this.design.load(band, scale, heldNotes ?? NO_CHORD);
    this.glideToDesign();
  }

  mute(): void {
    this.channel = null;
    this.hasHeldNotes = false;
    this.design.mute();
    this.glideToDesign();
  }

  /** Ends every glide, and every ring. */
  restart(): void {
    for (const gliding of [this.glide, this.mid, this.side]) gliding.finish();
    this.memory.fill(0);
    this.takeStep();
  }

  /** Takes the processor that runs this resonator's floor. */
  startPeriod({ detector: { changeDb }, isSettled }: BandProcessor): void {
    this.routeInput(isSettled);
    if (this.hasHeldNotes && changeDb !== this.changeDb) {
      this.changeDb = changeDb;
      this.glideToDesign();
    }
    this.startDrives.set(this.endDrives);
    if (this.glide.isMoving) this.takeStep();
    this.findSounding();
  }

  /** Adds the notes to the audio that excites them. */
  process(audio: Float64Array, from: number, to: number): void {
    if (this.soundingCount === 0) return;
    this.mid.render(midLevels, from, to);
    this.side.render(sideLevels, from, to);
    for (let i = 2 * from; i < 2 * to; i += 2) {
      const mid = (midLevels[i >> 1] * (audio[i] + audio[i + 1])) / 2;
      const side = (sideLevels[i >> 1] * (audio[i] - audio[i + 1])) / 2;
      input[i] = mid + side;
      input[i + 1] = mid - side;
    }
    for (let i = 0; i < 2 * this.soundingCount; i++) {
      this.addNote(this.sounding[i >> 1], i & 1, audio, from, to);
    }
  }

  /** The input opens once the comb has faded to its floor: its own ring would overdrive the notes. */
  private routeInput(isFloorReady: boolean): void {
    const { channel, mid, side } = this;
    this.isInputOpen = channel !== null && (this.isInputOpen || isFloorReady);
    mid.set(this.isInputOpen && channel !== 'side' ? 1 : 0);
    side.set(this.isInputOpen && channel !== 'mid' ? 1 : 0);
    if (this.isSounding) return;
    mid.finish();
    side.finish();
  }

  private glideToDesign(): void {
    const { params, earlierParams } = this;
    earlierParams.set(params);
    this.design.readParams(this, params);
    this.glide.absorbAll(earlierParams, params);
  }

  private takeStep(): void {
    const { params, glide, poles } = this;
    glide.step();
    for (let note = 0; note < NOTE_COUNT; note++) {
      const damping = params[DAMPING + note] + glide.offsets[DAMPING + note];
      const angle = params[ANGLE + note] + glide.offsets[ANGLE + note];
      // A note that is wider than the inlet widens it, so that the ring time is always the ring's.
      const inletDamping = Math.max(INLET_WIDTH * angle, 2 * damping);
      const inletRadius = 1 / (1 + inletDamping);
      const ringRadius = 1 / (1 + damping);
      const cosine = Math.cos(angle);
      const sine = Math.sin(angle);
      poles[POLES_SIZE * note] = inletRadius * cosine;
      poles[POLES_SIZE * note + 1] = inletRadius * sine;
      poles[POLES_SIZE * note + 2] = ringRadius * cosine;
      poles[POLES_SIZE * note + 3] = ringRadius * sine;
      const drive = params[DRIVE + note] + glide.offsets[DRIVE + note];
      this.endDrives[note] = drive * (1 - inletRadius) * ringRadius;
    }
  }

  private findSounding(): void {
    const { memory } = this;
    this.soundingCount = 0;
    for (let note = 0, at = 0; note < NOTE_COUNT; note++, at += MEMORY_SIZE) {
      const isDriven = this.startDrives[note] !== 0 || this.endDrives[note] !== 0;
      const least = isDriven ? QUIETEST : FADED;
      let isRinging = false;
      for (let i = at; i < at + MEMORY_SIZE; i += 2) {
        if (Math.abs(memory[i]) + Math.abs(memory[i + 1]) > least) isRinging = true;
        else memory[i] = memory[i + 1] = 0;
      }
      if (isDriven || isRinging) this.sounding[this.soundingCount++] = note;
    }
  }

  /** One note, on the left (0) or the right (1). The band-pass is the real part of the ring. */
  private addNote(
    note: number,
    leftOrRight: number,
    audio: Float64Array,
    from: number,
    to: number,
  ): void {
    const { memory, poles } = this;
    const at = note * MEMORY_SIZE + (leftOrRight * MEMORY_SIZE) / 2;
    const inletPoleRe = poles[POLES_SIZE * note];
    const inletPoleIm = poles[POLES_SIZE * note + 1];
    const ringPoleRe = poles[POLES_SIZE * note + 2];
    const ringPoleIm = poles[POLES_SIZE * note + 3];
    const startDrive = this.startDrives[note];
    const driveSlope = (this.endDrives[note] - startDrive) / PERIOD_FRAMES;
    let inletRe = memory[at];
    let inletIm = memory[at + 1];
    let ringRe = memory[at + 2];
    let ringIm = memory[at + 3];
    for (let frame = from; frame < to; frame++) {
      const driven = (startDrive + driveSlope * frame) * input[2 * frame + leftOrRight];
      const nextInletRe = driven + inletPoleRe * inletRe - inletPoleIm * inletIm;
      inletIm = inletPoleIm * inletRe + inletPoleRe * inletIm;
      inletRe = nextInletRe;
      const nextRingRe = inletRe + ringPoleRe * ringRe - ringPoleIm * ringIm;
      ringIm = inletIm + ringPoleIm * ringRe + ringPoleRe * ringIm;
      ringRe = nextRingRe;
      audio[2 * frame + leftOrRight] += ringRe;
    }
    memory[at] = inletRe;
    memory[at + 1] = inletIm;
    memory[at + 2] = ringRe;
    memory[at + 3] = ringIm;
  }
}
