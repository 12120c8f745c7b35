import { detectKey, type KeyDetection } from '../../analysis/key';
import { defaultState, type PluginState } from '../../state';
import { Chain, type MeterReading } from './chain';
import { createPeriod, PERIOD_FRAMES } from './timing';

export interface AudioEngine {
  /** The first call applies at once, and later ones glide. The state is copied. */
  setState(state: PluginState): void;
  /** One or two channels of any length, in place. A sidechain that ends early goes on silent. */
  process(buffer: Float32Array[], sidechain?: Float32Array[]): void;
  detectKey(buffer: Float32Array[]): KeyDetection;
  readMeters(): MeterReading;
  /** Forgets all that it has heard, and ends every glide. */
  reset(): void;
}

/** +36 dBFS. Nothing louder is sound, and a narrow filter would ring with it for minutes. */
const LOUDEST_INPUT = 64;
/** Sixteen boosts can pass what a 32-bit float holds. */
const LOUDEST_OUTPUT = 1e30;

/** Holds a sample within ±`limit`, and makes silence of what is not a number. */
const bound = (sample: number, limit: number): number =>
  Math.abs(sample) <= limit ? sample : sample > 0 ? limit : sample < 0 ? -limit : 0;

function readFrames(
  channels: Float32Array[],
  start: number,
  audio: Float64Array,
  from: number,
  to: number,
): void {
  const left = channels[0];
  const right = channels[channels.length > 1 ? 1 : 0];
  const end = Math.min(to, from + Math.min(left.length, right.length) - start);
  let i = 2 * from;
  for (let frame = start; i < 2 * end; i += 2, frame++) {
    audio[i] = bound(left[frame], LOUDEST_INPUT);
    audio[i + 1] = bound(right[frame], LOUDEST_INPUT);
  }
  for (; i < 2 * to; i++) audio[i] = 0;
}

function writeFrames(
  channels: Float32Array[],
  start: number,
  audio: Float64Array,
  from: number,
  to: number,
): void {
  const left = channels[0];
  const right = channels[channels.length - 1];
  for (let i = 2 * from, frame = start; i < 2 * to; i += 2, frame++) {
    right[frame] = bound(audio[i + 1], LOUDEST_OUTPUT);
    left[frame] = bound(audio[i], LOUDEST_OUTPUT);
  }
}

class Engine implements AudioEngine {
  private readonly chain: Chain;
  private readonly audio = createPeriod();
  private readonly sidechain = createPeriod();
  private hasState = false;
  private frameInPeriod = 0;

  constructor(private readonly sampleRate: number) {
    this.chain = new Chain(sampleRate);
    this.chain.setState(defaultState());
  }

  setState(state: PluginState): void {
    this.chain.setState(state);
    if (!this.hasState) this.reset();
    this.hasState = true;
  }

  process(buffer: Float32Array[], sidechain?: Float32Array[]): void {
    if (buffer.length === 0) return;
    const frameCount = buffer[0].length;
    if (buffer.length > 2 || buffer[buffer.length - 1].length !== frameCount) {
      throw new RangeError('The engine takes one channel, or two of the same length');
    }
    const hasSidechain = sidechain !== undefined && sidechain?.length > 0;
    for (let start = 0; start < frameCount;) {
      const from = this.frameInPeriod;
      const to = Math.min(PERIOD_FRAMES, from + frameCount - start);
      readFrames(buffer, start, this.audio, from, to);
      if (hasSidechain) readFrames(sidechain, start, this.sidechain, from, to);
      this.chain.process(this.audio, hasSidechain ? this.sidechain : null, from, to);
      writeFrames(buffer, start, this.audio, from, to);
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
