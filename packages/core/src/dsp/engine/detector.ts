import { clamp } from '../../math';
import { isHarmonic, movesEachNote, type Band, type Dynamics } from '../../state';
import { hasSlope, regionFloorHz } from '../design/region';
import type { Setting } from '../design/setting';
import type { GainChange } from '../design/shape';
import { takeChannel } from './channels';
import { GainComputer } from './gain-computer';
import { NoteDynamics } from './note-dynamics';
import { LONGEST_HALF_CYCLE_SEC, PeakHold } from './peak-hold';
import { regionAudio, RegionPeak } from './region-peak';
import { createPeriod, lagStep, LONGEST_TICK_SEC, NOTE_TICK_SEC, tickFrames } from './timing';
import type { Clock } from './timing';

/** The levels that a band's threshold can be compared with: the highest since the last reading. */
export interface BandLevel {
  /** The level of the band's region. */
  peakDb: number;
  /** The level of a harmonic band's loudest note, for Each note. */
  notePeakDb?: number;
  /** False also when the band asks for a sidechain, and there is none. */
  isSidechain: boolean;
}

const SHORTEST_HOLD_SEC = 0.002;
/** The gain is set about this often in the shorter of the attack and the release. */
const TICKS_PER_TIME_CONSTANT = 8;

/**
 * An eighth of the time constant of the band's own ringing. Modulating a resonance faster than
 * that can feed it energy (parametric resonance).
 */
function shortestTimeConstantSec(band: Band): number {
  const hasQ = !hasSlope(band) || (band.slopeDbOct > 6 && !isHarmonic(band.type));
  return hasQ ? band.q / (8 * Math.PI * band.freqHz) : 0;
}

const notesAudio = createPeriod();

/** A band's dynamics: turns the level of its region, or of each note, into a change of gain. */
export class Detector implements GainChange {
  changeDb = 0;
  dynamics: Dynamics | null = null;
  /** The longest tick that still follows the attack and the release. */
  longestTickFrames = 0;
  /** Whether dynamics or the meter need any level. */
  isListening = false;
  private band: Band | null = null;
  private isMetered = false;
  private isSidechain = false;
  private tickFrames = 0;
  private attackSec = 0;
  private releaseSec = 0;
  private holdSec = 0;
  private isHoldAligned = false;
  private readonly region: RegionPeak;
  private readonly hold = new PeakHold();
  private readonly gain = new GainComputer(1);
  /** Made when the band first becomes harmonic. */
  private notes: NoteDynamics | null = null;
  /** `notes`, while Each note is on. */
  private eachNote: NoteDynamics | null = null;
  /** `notes`, while Each note or the meter needs their levels. */
  private heardNotes: NoteDynamics | null = null;
  private hearsRegion = false;

  constructor(
    private readonly sampleRate: number,
    private readonly clock: Clock,
  ) {
    this.region = new RegionPeak(sampleRate);
  }

  get noteChangesDb(): Float64Array | null {
    return this.eachNote && this.eachNote.gains.changesDb;
  }

  get areNotesMoving(): boolean {
    return this.eachNote !== null && this.eachNote.isMoving;
  }

  /** The change for the meter: with Each note, the largest. */
  get meteredChangeDb(): number {
    return this.eachNote?.largestChangeDb() ?? this.changeDb;
  }

  /** Allocates what a harmonic band needs. Call it before `set` gets one. */
  prepareNotes(): void {
    this.notes ??= new NoteDynamics(this.sampleRate);
  }

  /** `isNewShape` says that the region has jumped, so that the filter's memory is of no use. */
  set(setting: Setting, isNewShape: boolean): void {
    const { band } = setting;
    const { dynamics } = band;
    this.notes?.set(setting);
    if (band === this.band) return;
    this.band = band;
    this.dynamics = dynamics;
    this.region.set(band, isNewShape);
    const eachNote = movesEachNote(band) ? this.notes : null;
    if (!dynamics || eachNote !== this.eachNote) this.rest();
    this.eachNote = eachNote;
    this.chooseLevels();
    this.tickFrames = this.longestTickFrames = 0;
    if (!dynamics) return;
    (eachNote?.gains ?? this.gain).setLaw(dynamics);
    this.changeDb = this.gain.changesDb[0];
    this.holdSec = clamp(0.5 / regionFloorHz(band), SHORTEST_HOLD_SEC, LONGEST_HALF_CYCLE_SEC);
    this.attackSec = Math.max(dynamics.attackMs / 1000, shortestTimeConstantSec(band));
    this.releaseSec = Math.max(dynamics.releaseMs / 1000, shortestTimeConstantSec(band));
    const neededSec = Math.min(this.attackSec, this.releaseSec) / TICKS_PER_TIME_CONSTANT;
    const tickSec = eachNote ? NOTE_TICK_SEC : Math.min(neededSec, LONGEST_TICK_SEC);
    this.longestTickFrames = tickFrames(tickSec, this.sampleRate);
  }

  /** A metered band measures its levels even while it has no dynamics. */
  setMetered(isMetered: boolean): void {
    if (isMetered === this.isMetered) return;
    this.isMetered = isMetered;
    this.chooseLevels();
    this.readLevel();
  }

  readLevel(): BandLevel {
    const { region, heardNotes, isSidechain } = this;
    return { peakDb: region.readPeakDb(), notePeakDb: heardNotes?.readPeakDb(), isSidechain };
  }

  /** Sets how many frames there are from one `tick` to the next. */
  setTickFrames(frames: number): void {
    if (frames === this.tickFrames || !this.dynamics) return;
    this.tickFrames = frames;
    const tickSec = frames / this.sampleRate;
    const gain = this.eachNote?.gains ?? this.gain;
    gain.attack = lagStep(tickSec, this.attackSec);
    gain.release = lagStep(tickSec, this.releaseSec);
    this.isHoldAligned = false;
    this.hold.setWindow(this.holdSec / tickSec);
  }

  clear(): void {
    this.rest();
    this.band = this.dynamics = this.eachNote = null;
    this.isSidechain = false;
    this.chooseLevels();
  }

  flushDenormals(): void {
    if (this.hearsRegion) this.region.flushDenormals();
    this.heardNotes?.levels.flushDenormals();
  }

  /** Takes the band's input. `scan` these frames before another detector listens. */
  listen(input: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { band, hearsRegion, heardNotes } = this;
    if (!band) return;
    // A sidechain is heard whole: a mono one has no side, and could never drive a side band.
    this.isSidechain = sidechain !== null && this.dynamics?.source === 'sidechain';
    if (sidechain && this.isSidechain) regionAudio.set(sidechain);
    else takeChannel(band.channel, input, regionAudio, from, to);
    if (heardNotes) notesAudio.set(regionAudio);
    if (hearsRegion) this.region.filter(from, to);
  }

  scan(from: number, to: number): void {
    const { hearsRegion, heardNotes } = this;
    if (hearsRegion) this.region.scan(from, to);
    heardNotes?.levels.listen(notesAudio, from, to);
    if (this.dynamics) return;
    if (hearsRegion) this.region.measure();
    heardNotes?.measure();
  }

  /** Measures what has been scanned, and moves the change one step toward its goal. */
  tick(frame: number): void {
    const { region, hold, gain } = this;
    if (!this.dynamics) return;
    if (this.hearsRegion) region.measure();
    if (this.eachNote) return this.eachNote.tick();
    this.heardNotes?.measure();
    if (region.power > hold.filling) hold.filling = region.power;
    if (!this.isHoldAligned) hold.align(this.clock, frame, this.tickFrames);
    this.isHoldAligned = true;
    hold.step();
    gain.powers[0] = hold.peak;
    gain.step();
    this.changeDb = gain.changesDb[0];
  }

  private rest(): void {
    this.changeDb = 0;
    this.gain.clear();
    this.hold.clear();
    this.notes?.gains.clear();
  }

  /** Decides which levels are measured. The filters of the others are emptied, for their next use. */
  private chooseLevels(): void {
    const { band, dynamics, eachNote, isMetered } = this;
    this.hearsRegion = band !== null && (isMetered || (dynamics !== null && !eachNote));
    this.heardNotes = band && isMetered && isHarmonic(band.type) ? this.notes : eachNote;
    this.isListening = this.hearsRegion || this.heardNotes !== null;
    if (!this.hearsRegion) this.region.clear();
    if (!this.heardNotes) this.notes?.clear();
  }
}
