// Apple Lossless: adaptive Rice codes, then an adaptive linear predictor, then stereo unmixing.
// Chromium has no decoder for it, and the one on npm that is not GPL takes only 16 bits.
import { silentBlock, type Block } from '../track/track';

/** The codec's 24 bytes of settings. */
export function readAlacConfig(view: DataView) {
  return {
    packetFrames: view.getUint32(0),
    bits: view.getUint8(5),
    historyRate: view.getUint8(6),
    firstHistory: view.getUint8(7),
    maxRiceBits: view.getUint8(8),
    channels: view.getUint8(9),
    sampleRate: view.getUint32(20),
  };
}
export type AlacConfig = ReturnType<typeof readAlacConfig>;

const PAIR = 1;
/** Runs of this many ones stand for a value that follows in full. */
const ESCAPE = 9;
/** This order stands for plain first differences. */
const DIFFERENCES = 31;

const PEEK_BYTES = 4;

class BitReader {
  position = 0;
  private readonly bytes: Uint8Array;

  constructor(packet: Uint8Array) {
    // Reading ahead stays within the array, which keeps the compiled code fast.
    this.bytes = new Uint8Array(packet.length + PEEK_BYTES);
    this.bytes.set(packet);
  }

  /** The next 32 bits. */
  peek(): number {
    const { bytes } = this;
    const at = this.position >> 3;
    const used = this.position & 7;
    if (at + PEEK_BYTES >= bytes.length) throw new RangeError('The packet ends early');
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
    return (word << used) | (bytes[at + 4] >> (8 - used));
  }

  read(count: number): number {
    const value = count === 0 ? 0 : this.peek() >>> (32 - count);
    this.position += count;
    return value;
  }

  readSigned(count: number): number {
    return signExtend(this.read(count), count);
  }

  readRice(riceBits: number, escapeBits: number): number {
    const ones = Math.min(Math.clz32(~this.peek()), ESCAPE);
    this.position += ones === ESCAPE ? ones : ones + 1;
    if (ones === ESCAPE) return this.read(escapeBits);
    const rest = this.read(riceBits);
    if (rest < 2) this.position--;
    return (ones << riceBits) - ones + Math.max(0, rest - 1);
  }
}

const signExtend = (value: number, bits: number): number => (value << (32 - bits)) >> (32 - bits);
const floorLog2 = (value: number): number => 31 - Math.clz32(value | 1);

function readResiduals(
  reader: BitReader,
  into: Int32Array,
  bits: number,
  rate: number,
  config: AlacConfig,
) {
  let history = config.firstHistory;
  let afterZeros = 0;
  for (let i = 0; i < into.length; i++) {
    const riceBits = Math.min(floorLog2((history >> 9) + 3), config.maxRiceBits);
    const code = reader.readRice(riceBits, bits) + afterZeros;
    into[i] = (code >>> 1) ^ -(code & 1);
    history = code > 0xffff ? 0xffff : history + code * rate - ((history * rate) >> 9);
    afterZeros = 0;
    if (history >= 128 || i + 1 === into.length) continue;
    const runBits = Math.min(7 - floorLog2(history) + ((history + 16) >> 6), config.maxRiceBits);
    i += reader.readRice(runBits, 16);
    afterZeros = 1;
    history = 0;
  }
}

/** Turns residuals into samples, in place. The coefficients adapt by the sign of each error. */
function predict(samples: Int32Array, bits: number, coefs: Int16Array, shift: number): void {
  const order = coefs.length;
  if (order === 0) return;
  const warmUp = order === DIFFERENCES ? samples.length : Math.min(order + 1, samples.length);
  for (let i = 1; i < warmUp; i++) samples[i] = signExtend(samples[i - 1] + samples[i], bits);
  for (let i = warmUp; i < samples.length; i++) {
    const first = i - order;
    const base = samples[first - 1];
    let sum = 1 << (shift - 1);
    for (let j = 0; j < order; j++)
      sum = (sum + Math.imul(samples[first + j] - base, coefs[j])) | 0;
    let error = samples[i];
    samples[i] = signExtend((sum >> shift) + base + error, bits);
    const errorSign = Math.sign(error);
    for (let j = 0; j < order && error * errorSign > 0; j++) {
      const difference = base - samples[first + j];
      const sign = Math.sign(difference) * errorSign;
      coefs[j] -= sign;
      error -= ((difference * sign) >> shift) * (j + 1);
    }
  }
}

function readCompressed(
  reader: BitReader,
  channels: Int32Array[],
  lowBits: number,
  config: AlacConfig,
) {
  const bits = config.bits - lowBits + channels.length - 1;
  const [mixShift, mixWeight] = [reader.read(8), reader.readSigned(8)];
  const predictors = channels.map(() => ({
    mode: reader.read(4),
    shift: reader.read(4),
    rate: (reader.read(3) * config.historyRate) >> 2,
    coefs: new Int16Array(reader.read(5)).map(() => reader.readSigned(16)).reverse(),
  }));
  // The lowest bits of deep samples are stored as they are.
  const lows = new Int32Array(lowBits && channels.length * channels[0].length).map(() =>
    reader.read(lowBits),
  );
  predictors.forEach(({ mode, shift, rate, coefs }, channel) => {
    readResiduals(reader, channels[channel], bits, rate, config);
    if (mode !== 0) predict(channels[channel], bits, new Int16Array(DIFFERENCES), 0);
    predict(channels[channel], bits, coefs, shift);
  });

  const [left, right] = channels;
  for (let i = 0; right && mixWeight !== 0 && i < left.length; i++) {
    const difference = right[i];
    right[i] = left[i] - (Math.imul(difference, mixWeight) >> mixShift);
    left[i] = right[i] + difference;
  }
  for (let i = 0; i < lows.length; i++) {
    const [samples, frame] = [channels[i % channels.length], (i / channels.length) | 0];
    samples[frame] = (samples[frame] << lowBits) | lows[i];
  }
}

/** One channel, or a pair. */
function readElement(reader: BitReader, config: AlacConfig): Int32Array[] {
  const count = reader.read(3) === PAIR ? 2 : 1;
  reader.position += 16;
  const [statesLength, lowBytes, isRaw] = [reader.read(1), reader.read(2), reader.read(1)];
  const frames = statesLength ? reader.read(32) : config.packetFrames;
  if (frames > config.packetFrames) throw new RangeError('The packet is too long');
  const channels = Array.from({ length: count }, () => new Int32Array(frames));
  if (!isRaw) readCompressed(reader, channels, 8 * lowBytes, config);
  for (let i = 0; isRaw && i < frames; i++) {
    for (const samples of channels) samples[i] = reader.readSigned(config.bits);
  }
  return channels;
}

export function decodeAlacPacket(packet: Uint8Array, config: AlacConfig): Block {
  const reader = new BitReader(packet);
  const channels: Int32Array[] = [];
  while (channels.length < config.channels) channels.push(...readElement(reader, config));
  const block = silentBlock(channels.length, channels[0].length);
  const scale = 2 ** (1 - config.bits);
  block.forEach((samples, channel) => {
    for (let i = 0; i < samples.length; i++) samples[i] = channels[channel][i] * scale;
  });
  return block;
}
