import { dbToGain, LoudnessMeter } from '@musical-eq/core';
import type { ExportBits, ExportReport } from '../messages';
import {
  readBlocks,
  readFrames,
  type Block,
  type ReportProgress,
  type Track,
} from '../track/track';
import { encodeWav, quantize, type WavFormat } from './encode-wav';
import { limitTruePeaks } from './true-peak-limiter';

export interface WavOptions {
  bits: ExportBits;
  /** The output limiter's. Null if it is off or bypassed. */
  ceilingDb: number | null;
  letRing: boolean;
}

export interface WavFile {
  blob: Blob;
  report: ExportReport;
}

/** A quarter of a 24-bit step. */
const ROUNDING_ERROR = 2 ** -25;

/** Ends an attempt to write the render as it is. */
class NotWritableAsIs extends Error {}

function passesFullScale(samples: Float32Array): boolean {
  for (let i = 0; i < samples.length; i++) if (Math.abs(samples[i]) > 1) return true;
  return false;
}

function differs(a: Float32Array, b: Float32Array): boolean {
  for (let i = 0; i < a.length; i++) if (Math.abs(a[i] - b[i]) > ROUNDING_ERROR) return true;
  return false;
}

async function* requireWithinFullScale(blocks: AsyncIterable<Block>): AsyncGenerator<Block> {
  for await (const block of blocks) {
    if (block.some(passesFullScale)) throw new NotWritableAsIs();
    yield block;
  }
}

async function* requireSameAs(source: Track, blocks: AsyncIterable<Block>): AsyncGenerator<Block> {
  let start = 0;
  for await (const block of blocks) {
    const original = await readFrames(source, start, block[0].length);
    if (block.some((samples, i) => differs(samples, original[i]))) throw new NotWritableAsIs();
    start += block[0].length;
    yield block;
  }
}

async function write(blocks: AsyncIterable<Block>, format: WavFormat): Promise<WavFile> {
  const meter = new LoudnessMeter(format.sampleRate);
  async function* measured() {
    for await (const block of blocks) {
      quantize(block, format.bits);
      meter.process(block);
      yield block;
    }
  }
  const blob = await encodeWav(measured(), format);
  const { integratedLufs, truePeakDb } = meter.finish();
  return { blob, report: { bits: format.bits, integratedLufs, truePeakDb } };
}

/**
 * Writes the rendered segments of `source`, with their true peak limited to the ceiling. Two cases
 * are written as they are, provided that no sample passes full scale: with no ceiling (otherwise
 * as floats), and with a ceiling of 0 dB if the EQ has changed nothing.
 */
export async function writeWav(
  segments: Track[],
  source: Track,
  { bits, ceilingDb, letRing }: WavOptions,
  report: ReportProgress,
): Promise<WavFile> {
  async function* rendered() {
    for (const [index, segment] of segments.entries()) {
      const onProgress = (done: number) => report((index + done) / segments.length);
      for await (const { block } of readBlocks(segment, onProgress)) yield block;
    }
  }
  const { channels, info } = source;
  // An `acid` chunk says how many beats long the file is.
  const tags = (source.tags ?? []).filter(({ id }) => !(letRing && id === 'acid'));
  const format = { sampleRate: info.sampleRate, channels, bits, tags };

  try {
    const withinFullScale = requireWithinFullScale(rendered());
    if (ceilingDb === null) return await write(withinFullScale, format);
    if (ceilingDb === 0) return await write(requireSameAs(source, withinFullScale), format);
  } catch (error) {
    if (!(error instanceof NotWritableAsIs)) throw error;
  }
  if (ceilingDb === null) return write(rendered(), { ...format, bits: 32 });
  return write(limitTruePeaks(rendered(), dbToGain(ceilingDb), channels, info.sampleRate), format);
}
