import { dbToGain, LoudnessMeter } from '@musical-eq/core';
import type { ExportBits, ExportReport } from '../messages';
import { readBlocks, type Block, type ReportProgress, type Track } from '../track/track';
import { encodeWav, quantize } from './encode-wav';
import { limitTruePeaks, measureMakeUpDb } from './true-peak-limiter';

export interface WavOptions {
  bits: ExportBits;
  /** The output limiter's. Null if it is off or bypassed. */
  ceilingDb: number | null;
  /** With auto gain, the limiter's loss is made up, but for what the master gains' boost adds to it. */
  makeUp: { boostDb: number } | null;
}

export interface WavFile {
  blob: Blob;
  report: ExportReport;
}

class Overload extends Error {}

function exceeds(samples: Float32Array, limit: number): boolean {
  for (let i = 0; i < samples.length; i++) if (Math.abs(samples[i]) > limit) return true;
  return false;
}

async function* amplified(blocks: AsyncIterable<Block>, gain: number): AsyncGenerator<Block> {
  for await (const block of blocks) {
    for (const samples of block) for (let i = 0; i < samples.length; i++) samples[i] *= gain;
    yield block;
  }
}

async function write(
  blocks: AsyncIterable<Block>,
  track: Track,
  bits: ExportReport['bits'],
): Promise<WavFile> {
  const meter = new LoudnessMeter(track.info.sampleRate);
  async function* measured() {
    for await (const block of blocks) {
      quantize(block, bits);
      meter.process(block);
      yield block;
    }
  }
  const blob = await encodeWav(measured(), track, bits);
  const { integratedLufs, truePeakDb } = meter.finish();
  return { blob, report: { bits, integratedLufs, truePeakDb } };
}

/**
 * Writes the rendered segments as they are, unless a sample passes the ceiling, or full scale if there is
 * none. Then it starts again, and limits the whole file's true peak or else writes floats.
 */
export async function writeWav(
  segments: Track[],
  { bits, ceilingDb, makeUp }: WavOptions,
  report: ReportProgress,
): Promise<WavFile> {
  async function* blocksWithin(limit: number) {
    for (const [index, segment] of segments.entries()) {
      for await (const { block } of readBlocks(segment, (done) =>
        report((index + done) / segments.length),
      )) {
        if (block.some((samples) => exceeds(samples, limit))) throw new Overload();
        yield block;
      }
    }
  }

  const [track] = segments;
  const ceiling = dbToGain(ceilingDb ?? 0);
  try {
    return await write(blocksWithin(ceiling), track, bits);
  } catch (error) {
    if (!(error instanceof Overload)) throw error;
    const all = () => blocksWithin(Infinity);
    if (ceilingDb === null) return write(all(), track, 32);
    const { sampleRate } = track.info;
    const gainDb = makeUp
      ? await measureMakeUpDb(all(), ceilingDb + makeUp.boostDb, sampleRate)
      : 0;
    const blocks = gainDb === 0 ? all() : amplified(all(), dbToGain(gainDb));
    return write(limitTruePeaks(blocks, ceiling, track.channels, sampleRate), track, bits);
  }
}
