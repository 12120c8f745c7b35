import type { Channel } from '../../state';
import type { Design } from '../design/design';
import type { Setting } from '../design/setting';
import type { GainChange } from '../design/shape';
import { createSections, SECTION_SIZE } from '../sections';
import { returnChannel, takeChannel } from './channels';
import { Glide } from './glide';
import { createMemory, runMoving, runStill, tidyMemory } from './kernel';
import { createPeriod, nextTick } from './timing';

const channelAudio = createPeriod();

/**
 * A running cascade of biquads, of a fixed type, slope and channel. While it moves it is designed anew at
 * every tick, and its coefficients go there in a straight line, frame by frame.
 */
export class BiquadCascade {
  /** The dynamics' change that it was last designed for. */
  changeDb = 0;
  tickFrames: number;
  private channel: Channel = 'stereo';
  private sectionCount = 0;
  private isRamping = false;
  private readonly params: Float64Array;
  private readonly glided: Float64Array;
  private readonly glide: Glide;
  private readonly coefs: Float64Array;
  private readonly goal: Float64Array;
  private readonly slopes: Float64Array;
  private readonly memory: Float64Array;

  /** With `subtracts`, the cascade takes what its filter passes out of the audio. */
  constructor(
    private readonly design: Design,
    private readonly subtracts: boolean,
    private readonly glideTickFrames: number,
    sampleRate: number,
  ) {
    this.tickFrames = glideTickFrames;
    this.params = new Float64Array(design.paramCount);
    this.glided = new Float64Array(design.paramCount);
    this.glide = new Glide(design.paramCount, glideTickFrames / sampleRate);
    this.coefs = createSections(design.maxSections);
    this.goal = createSections(design.maxSections);
    this.slopes = createSections(design.maxSections);
    this.memory = createMemory(design.maxSections);
  }

  get isMoving(): boolean {
    return this.isRamping || this.glide.isMoving;
  }

  start(setting: Setting, change: GainChange): void {
    this.channel = setting.band.channel;
    this.changeDb = change.changeDb;
    this.isRamping = false;
    this.glide.finish();
    this.memory.fill(0);
    this.design.load(setting);
    this.design.readParams(change, this.params);
    this.sectionCount = this.design.writeSections(this.params, this.goal.fill(0));
    this.coefs.set(this.goal);
  }

  glideTo(setting: Setting, change: GainChange): void {
    const { params, glided: before } = this;
    before.set(params);
    this.changeDb = change.changeDb;
    this.design.load(setting);
    this.design.readParams(change, params);
    this.glide.absorbAll(before, params);
  }

  /** Between periods. A glide needs a short tick, except with Each note; dynamics may allow a longer. */
  chooseTick(longestFrames: number, change: GainChange): void {
    const needsShort = this.glide.isMoving && !change.noteChangesDb;
    this.tickFrames = Math.max(this.glideTickFrames, needsShort ? 0 : longestFrames);
  }

  /** Computes the coefficient ramp for the next `tickFrames` frames. */
  tick(change: GainChange): void {
    const { params, glided, glide, coefs, goal, slopes } = this;
    if (this.isRamping) coefs.set(goal);
    const hasChanged = change.changeDb !== this.changeDb || change.areNotesMoving === true;
    this.isRamping = glide.isMoving || hasChanged;
    if (!this.isRamping) return;
    if (hasChanged) this.design.readParams(change, params);
    this.changeDb = change.changeDb;
    for (let frame = 0; frame < this.tickFrames; frame += this.glideTickFrames) glide.step();
    for (let i = 0; i < params.length; i++) glided[i] = params[i] + glide.offsets[i];
    this.design.writeSections(glided, goal);
    const perFrame = 1 / this.tickFrames;
    for (let i = 0; i < this.sectionCount * SECTION_SIZE; i++) {
      slopes[i] = (goal[i] - coefs[i]) * perFrame;
    }
  }

  /** Plays on with no detector, to be faded out. Its glide goes on: a sudden stop would click. */
  processFadingOut(audio: Float64Array, from: number, to: number): void {
    for (let start = from, end; start < to; start = end) {
      end = Math.min(to, nextTick(start, this.tickFrames));
      if (start % this.tickFrames === 0) this.tick(this);
      this.process(audio, start, end);
    }
  }

  process(audio: Float64Array, from: number, to: number): void {
    if (this.channel === 'stereo' && !this.subtracts) return this.filter(audio, from, to);
    takeChannel(this.channel, audio, channelAudio, from, to);
    this.filter(channelAudio, from, to);
    returnChannel(this.channel, audio, channelAudio, this.subtracts, from, to);
  }

  flushDenormals(): void {
    tidyMemory(this.memory, this.sectionCount);
  }

  private filter(audio: Float64Array, from: number, to: number): void {
    const { coefs, memory, sectionCount } = this;
    if (this.isRamping) runMoving(coefs, this.slopes, memory, sectionCount, audio, from, to);
    else runStill(coefs, memory, sectionCount, audio, from, to);
  }
}
