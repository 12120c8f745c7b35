import type { ExportBits, ExportReport } from '../messages';
import { waitUntilStored, type ReportProgress, type Track } from '../track/track';
import { wavHeader } from './encode-wav';
import { Pass, type SegmentWriter } from './pass';
import { joinLevels } from './segment-meter';
import type { Encoding } from './write-segment';

export interface WavOptions {
  bits: ExportBits;
  /** The output limiter's. Null if it is off or bypassed. */
  ceilingDb: number | null;
  letRing: boolean;
}

export interface WavStream {
  sizeBytes: number;
  /** The file in order. Each part comes as soon as it is written. */
  parts: AsyncIterable<Blob>;
  report(): Promise<ExportReport>;
}

/**
 * Two cases need another encoding than was asked for. With no limiter, sound past full scale is
 * written as floats. And a ceiling of 0 dB leaves a track alone if the EQ has changed nothing.
 */
async function correctedEncoding(pass: Pass): Promise<Encoding | null> {
  const { bits, ceilingDb } = pass.encoding;
  if (ceilingDb === null && (await pass.finds(({ isOver }) => isOver))) {
    return { bits: 32, ceilingDb };
  }
  if (ceilingDb === 0 && !(await pass.finds(({ isChanged, isOver }) => isChanged || isOver))) {
    return { bits, ceilingDb: null };
  }
  return null;
}

/**
 * Joins the segments of `source` into a WAV file. It resolves once the file's format and length are
 * certain: with a limiter and no tail, that is usually when the first piece has been written.
 */
export async function writeWav(
  writers: SegmentWriter[],
  source: Track,
  { letRing, ...asked }: WavOptions,
  onProgress: ReportProgress,
): Promise<WavStream> {
  const { channels, info } = source;
  const trackBytes = ({ bits }: Encoding) => (source.frames * channels * bits) / 8;
  const startPass = (encoding: Encoding) =>
    new Pass(writers, encoding, (bytes) => onProgress(Math.min(1, bytes / trackBytes(encoding))));

  const first = startPass(asked);
  const corrected = await correctedEncoding(first);
  if (corrected) first.abandon();
  const pass = corrected ? startPass(corrected) : first;
  const { bits } = pass.encoding;

  // A track that is still being decoded may turn out shorter.
  await waitUntilStored(source);
  const dataBytes = letRing ? await pass.sizeBytes() : trackBytes(pass.encoding);
  // An `acid` chunk says how many beats long the file is.
  const tags = (source.tags ?? []).filter(({ id }) => !(letRing && id === 'acid'));
  const header = wavHeader({ sampleRate: info.sampleRate, channels, bits, tags }, dataBytes);
  const padding = new Blob([new Uint8Array(dataBytes % 2)]);
  async function* parts() {
    yield header;
    yield* pass.take();
    yield padding;
  }
  return {
    sizeBytes: header.size + dataBytes + padding.size,
    parts: parts(),
    report: async () => ({ bits, ...joinLevels(await pass.levels) }),
  };
}
