import { detectKey, type KeyDetection } from '../../analysis/key';
import { defaultState, type PluginState } from '../../state';
import type { EngineListening } from './listening';
import { SignalChain, type MeterReading } from './signal-chain';
import { PERIOD_FRAMES } from './timing';

export interface AudioEngine {
  /** The first call applies at once, and later ones glide. The state is copied. */
  setState(state: PluginState): void;
  /** Changes the fields that are given. They glide, unless the first `setState` is still to come. */
  setListening(listening: Partial<EngineListening>): void;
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
  private frameInPeriod = 0;

  constructor(private readonly sampleRate: number) {
    this.chain = new SignalChain(sampleRate);
    this.chain.setState(defaultState());
  }

  setState(state: PluginState): void {
    this.chain.setState(state);
    if (!this.hasState) this.reset();
    this.hasState = true;
  }

  setListening(listening: Partial<EngineListening>): void {
    this.chain.setListening(listening);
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
      this.chain.process(buffer, sidechain, start, from, to);
      start += to - from;
      this.frameInPeriod = to % PERIOD_FRAMES;
    }
  }

  detectKey(buffer: Float32Array[]): KeyDetection {
    return detectKey(buffer, this.sampleRate);
  }

  readMeters(): MeterReading {
    return this.chain.readMeters();
  }

  reset(): void {
    this.chain.restart();
    this.frameInPeriod = 0;
  }
}

export function createAudioEngine(sampleRate: number): AudioEngine {
  if (!(sampleRate >= 1000 && sampleRate <= 1e6)) {
    throw new RangeError(`The sample rate must be from 1 kHz to 1 MHz, not ${sampleRate} Hz`);
  }
  return new Engine(sampleRate);
}
