import type { TrackInfo } from '../messages';

/**
 * Decoded audio at the file's own rate. The samples are in a Blob, which the browser keeps outside
 * the page's memory and which any worker can read in pieces.
 */
export interface Track {
  /** Interleaved 32-bit floats. */
  samples: Blob;
  frames: number;
  channels: 1 | 2;
  info: TrackInfo;
}

/** A piece of audio, one array for each channel. */
export type Block = Float32Array<ArrayBuffer>[];

export type ReportProgress = (fraction: number) => void;

export const silentBlock = (channels: number, frames: number): Block =>
  Array.from({ length: channels }, () => new Float32Array(frames));

/** Frames past the end of the track are silent. */
export async function readFrames(track: Track, start: number, count: number): Promise<Block> {
  const { channels } = track;
  const frameBytes = channels * Float32Array.BYTES_PER_ELEMENT;
  const bytes = track.samples.slice(start * frameBytes, (start + count) * frameBytes);
  const interleaved = new Float32Array(await bytes.arrayBuffer());
  const block = silentBlock(channels, count);
  block.forEach((samples, channel) => {
    for (let i = 0, from = channel; from < interleaved.length; i++, from += channels) {
      samples[i] = interleaved[from];
    }
  });
  return block;
}

/** The whole track, in order, in blocks of a size that is quick to read and light to hold. */
export async function* readBlocks(
  track: Track,
  report: ReportProgress,
): AsyncGenerator<{ start: number; block: Block }> {
  const blockFrames = 2 ** 18;
  for (let start = 0; start < track.frames; start += blockFrames) {
    report(start / track.frames);
    const count = Math.min(blockFrames, track.frames - start);
    yield { start, block: await readFrames(track, start, count) };
  }
}
