import type { ExportReport } from '../messages';
import { chunkHeader, concatBytes, formatChunk, riffChunk, uint32s } from '../riff';
import type { Block, TagChunk } from '../track/track';

type Bits = ExportReport['bits'];

export interface WavFormat {
  sampleRate: number;
  channels: number;
  bits: Bits;
  tags: TagChunk[];
}

/** Rounds to whole steps of an integer format, in place. */
function roundToSteps(samples: Float32Array, bits: number, withDither: boolean): void {
  const steps = 2 ** (bits - 1);
  const stepSize = 1 / steps;
  for (let i = 0; i < samples.length; i++) {
    const dither = withDither ? Math.random() - Math.random() : 0;
    const rounded = Math.floor(samples[i] * steps + dither + 0.5);
    samples[i] = (rounded >= steps ? steps - 1 : rounded < -steps ? -steps : rounded) * stepSize;
  }
}

/** 16 bits get triangular dither, unless they hold the block exactly, as in a flat export of a CD. */
export function quantize(block: Block, bits: Bits): void {
  if (bits === 32) return;
  const needsRounding = (samples: Float32Array) =>
    samples.some((x) => !Number.isInteger(x * 2 ** 15));
  const withDither = bits === 16 && block.some(needsRounding);
  for (const samples of block) roundToSteps(samples, bits, withDither);
}

export function packSamples(block: Block, bits: Bits): DataView<ArrayBuffer> {
  const frameBytes = (block.length * bits) / 8;
  const view = new DataView(new ArrayBuffer(block[0].length * frameBytes));
  for (let channel = 0; channel < block.length; channel++) {
    const samples = block[channel];
    for (let i = 0, at = (channel * bits) / 8; i < samples.length; i++, at += frameBytes) {
      if (bits === 32) view.setFloat32(at, samples[i], true);
      else if (bits === 16) view.setInt16(at, samples[i] * 2 ** 15, true);
      else {
        const value = (samples[i] * 2 ** 23) | 0;
        view.setUint16(at, value, true);
        view.setUint8(at + 2, value >> 16);
      }
    }
  }
  return view;
}

/** All of a WAV file that comes before its samples. An odd `dataBytes` needs a zero after them. */
export function wavHeader(
  { sampleRate, channels, bits, tags }: WavFormat,
  dataBytes: number,
): Blob {
  const frames = dataBytes / ((channels * bits) / 8);
  // Any format but integer PCM must state its length in frames.
  const fact = bits === 32 ? riffChunk('fact', uint32s(frames)) : [];
  const chunks = new Blob([
    concatBytes(['WAVE', formatChunk(sampleRate, channels, bits), fact]),
    ...tags.map(({ bytes }) => bytes),
    chunkHeader('data', dataBytes),
  ]);
  return new Blob([chunkHeader('RIFF', chunks.size + dataBytes + (dataBytes % 2)), chunks]);
}
