import { detectKey, type KeyDetection } from '../../analysis/key';
import { mod } from '../../math';
import { defaultState, harmonyAt, NO_HARMONY, type Harmony, type PluginState } from '../../state';
import type { EngineListening } from './listening';
import { SignalChain, type MeterReading } from './signal-chain';
import { PERIOD_FRAMES, type Clock } from './timing';

export interface AudioEngine {
  /** The first call applies at once, and later ones glide. The state is copied. */
  setState(state: PluginState): void;
  /** The engine switches key and chord by itself. Time starts at 0, and `process` moves it on. */
  setHarmony(harmony: Harmony): void;
  /**
   * Sets the time in the harmony. The filters keep ringing. A new or reset engine also aligns its
   * clock, so that its sound before the output limiter converges to that of a render from 0.
   */
  seek(positionSec: number): void;
  /** Changes the fields that are given. They glide, unless the first `setState` is still to come. */
  setListening(listening: Partial<EngineListening>): void;
  /** Auto gain on live input, to save it. Null until it has measured sound or was resumed. */
  readLiveGainDb(): number | null;
  /** Goes on from a saved gain. Call it after `setListening` and `setState`. */
  resumeLiveGain(gainDb: number): void;
  /** One or two channels of any length, in place. A sidechain that ends early goes on silent. */
  process(buffer: Float32Array[], sidechain?: Float32Array[]): void;
  detectKey(buffer: Float32Array[]): KeyDetection;
  readMeters(): MeterReading;
  /** Ends every glide, and clears the filters, limiters and meters. */
  reset(): void;
}

class Engine implements AudioEngine {
  private readonly chain: SignalChain;
  private hasState = false;
  private hasSounded = false;
  private harmony = NO_HARMONY;
  private readonly now = harmonyAt(NO_HARMONY, 0);
  private positionFrames = 0;
  private readonly clock: Clock = { periodStart: 0 };
  private frameInPeriod = 0;

  constructor(private readonly sampleRate: number) {
    this.chain = new SignalChain(sampleRate, this.clock, this.now);
    this.chain.setState(defaultState());
  }

  setState(state: PluginState): void {
    this.chain.setState(state);
    if (!this.hasState) this.reset();
    this.hasState = true;
  }

  setHarmony(harmony: Harmony): void {
    this.harmony = harmony;
    // Before any sound there is nothing to glide from.
    if (this.followHarmony() && !this.hasSounded) this.reset();
  }

  seek(positionSec: number): void {
    if (!Number.isFinite(positionSec)) throw new RangeError(`Can't seek to ${positionSec} s`);
    this.positionFrames = Math.round(positionSec * this.sampleRate);
    this.setHarmony(this.harmony);
    if (!this.hasSounded) this.setClock();
  }

  setListening(listening: Partial<EngineListening>): void {
    this.chain.setListening(listening);
  }

  readLiveGainDb(): number | null {
    return this.chain.readLiveGainDb();
  }

  resumeLiveGain(gainDb: number): void {
    this.chain.resumeLiveGain(gainDb);
    if (!this.hasSounded) this.reset();
  }

  process(buffer: Float32Array[], sidechain?: Float32Array[]): void {
    if (buffer.length === 0) return;
    const frameCount = buffer[0].length;
    if (buffer.length > 2 || buffer[buffer.length - 1].length !== frameCount) {
      throw new RangeError('The engine takes one channel, or two of the same length');
    }
    for (let start = 0; start < frameCount;) {
      const from = this.frameInPeriod;
      const to = Math.min(PERIOD_FRAMES, from + frameCount - start);
      const isChangeDue = this.positionFrames / this.sampleRate >= this.now.untilSec;
      if (from === 0 && isChangeDue) this.followHarmony();
      this.chain.process(buffer, sidechain, start, from, to);
      this.hasSounded = true;
      this.positionFrames += to - from;
      start += to - from;
      this.frameInPeriod = to % PERIOD_FRAMES;
      if (to === PERIOD_FRAMES) this.clock.periodStart += PERIOD_FRAMES;
    }
  }

  detectKey(buffer: Float32Array[]): KeyDetection {
    return detectKey(buffer, this.sampleRate);
  }

  readMeters(): MeterReading {
    return this.chain.readMeters();
  }

  reset(): void {
    this.followHarmony();
    this.setClock();
    this.chain.restart();
    this.hasSounded = false;
  }

  private setClock(): void {
    this.frameInPeriod = mod(this.positionFrames, PERIOD_FRAMES) | 0;
    this.clock.periodStart = this.positionFrames - this.frameInPeriod;
  }

  /** Returns whether the key or the chord has changed. */
  private followHarmony(): boolean {
    const { now } = this;
    const { slot, chord } = now;
    harmonyAt(this.harmony, this.positionFrames / this.sampleRate, now);
    const hasChanged = now.slot !== slot || now.chord !== chord;
    if (hasChanged) this.chain.followHarmony();
    return hasChanged;
  }
}

export function createAudioEngine(sampleRate: number): AudioEngine {
  if (!(sampleRate >= 1000 && sampleRate <= 1e6)) {
    throw new RangeError(`The sample rate must be from 1 kHz to 1 MHz, not ${sampleRate} Hz`);
  }
  return new Engine(sampleRate);
}
