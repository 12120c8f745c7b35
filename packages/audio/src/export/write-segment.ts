// One worker's share of an export: it renders, limits, measures and encodes a segment, in one pass.
import { dbToGain } from '@musical-eq/core';
import type { ExportReport } from '../messages';
import { storeBytes } from '../track/store-track';
import type { Block } from '../track/track';
import { packSamples, quantize } from './encode-wav';
import { render, type ExportInput } from './render';
import { SegmentMeter, type SegmentLevels } from './segment-meter';
import type { Segment } from './segments';
import { limiterSpan, limitTruePeaks } from './true-peak-limiter';

export interface Encoding {
  bits: ExportReport['bits'];
  /** Null for no limiter. */
  ceilingDb: number | null;
}

export interface Piece {
  /** The segment's next samples, as they go into the file. */
  bytes: Blob;
  /** So far, the engine's output has differed from the track. */
  isChanged: boolean;
  /** So far, the engine's output has passed full scale. */
  isOver: boolean;
}

/** Answers whether more pieces are wanted. */
export type TakePiece = (piece: Piece) => boolean | Promise<boolean>;

/** A quarter of a 24-bit step. */
const ROUNDING_ERROR = 2 ** -25;

function passesFullScale(samples: Float32Array): boolean {
  for (let i = 0; i < samples.length; i++) if (Math.abs(samples[i]) > 1) return true;
  return false;
}

function differs(a: Float32Array, b: Float32Array): boolean {
  for (let i = 0; i < a.length; i++) if (Math.abs(a[i] - b[i]) > ROUNDING_ERROR) return true;
  return false;
}

/** Frames `from` up to `to` of the track, out of a block that starts at frame `at`. */
const cut = (block: Block, at: number, from: number, to: number): Block =>
  block.map((samples) => samples.subarray(Math.max(0, from - at), Math.max(0, to - at)));

export async function writeSegment(
  input: ExportInput,
  { start, end, preRoll }: Segment,
  { bits, ceilingDb }: Encoding,
  takePiece: TakePiece,
): Promise<SegmentLevels> {
  const { channels, info } = input.main;
  const { from, to } = limiterSpan(start - preRoll, end, info.sampleRate);
  const found = { isChanged: false, isOver: false };

  async function* rendered() {
    for await (const { at, source, block } of render(input, from, to)) {
      const [before, after] = [cut(source, at, start, end), cut(block, at, start, end)];
      found.isChanged ||= after.some((samples, channel) => differs(samples, before[channel]));
      found.isOver ||= after.some(passesFullScale);
      yield block;
    }
  }
  const limited =
    ceilingDb === null
      ? rendered()
      : limitTruePeaks(rendered(), dbToGain(ceilingDb), channels, info.sampleRate);

  const meter = new SegmentMeter(info.sampleRate);
  // The answer to each piece comes while the next is rendered.
  let isWanted = Promise.resolve(true);
  let at = from;
  for await (const block of limited) {
    if (!(await isWanted)) break;
    meter.preRoll(cut(block, at, from, start));
    const kept = cut(block, at, start, end);
    at += block[0].length;
    quantize(kept, bits);
    meter.process(kept);
    const bytes = await storeBytes(packSamples(kept, bits));
    isWanted = Promise.resolve(takePiece({ bytes, ...found }));
  }
  await isWanted;
  if (end === Infinity) meter.endFile();
  return meter.levels;
}
