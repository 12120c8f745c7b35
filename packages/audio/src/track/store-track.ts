import { JobError } from '../job-error';
import { mixDown, type ChannelLayout } from './mix-down';
import type { Block, TagChunk, Track } from './track';

export interface DecodedBlock {
  block: Block;
  sampleRate: number;
}

/** Takes the track so far, each time that more of it is stored. */
export type OnStored = (track: Track) => void;

export interface StoreOptions {
  layout?: ChannelLayout;
  tags?: TagChunk[];
  /** The platform's decoder gives none, and its caller adds it. */
  audioHash?: string;
  onStored?: OnStored;
}

const PART_SAMPLES = 2 ** 20;

/** Reading a Blob back waits until the browser has stored it, and shows whether it had room. */
export async function storeBytes(bytes: ArrayBufferView<ArrayBuffer>): Promise<Blob> {
  const blob = new Blob([bytes]);
  await blob
    .slice(-1)
    .arrayBuffer()
    .catch(() => Promise.reject(new JobError('outOfMemory')));
  return blob;
}

/** Writes frames into an interleaved array. A sample that is not a number becomes silence. */
function interleave(block: Block, start: number, count: number, into: Float32Array): void {
  const channels = block.length;
  for (let channel = 0; channel < channels; channel++) {
    const samples = block[channel];
    for (let i = start, to = channel; i < start + count; i++, to += channels) {
      into[to] = Math.abs(samples[i]) < Infinity ? samples[i] : 0;
    }
  }
}

/** Stores decoded blocks as a track, holding only a few megabytes of it at a time. */
export async function storeTrack(
  decoded: AsyncIterable<DecodedBlock> | Iterable<DecodedBlock>,
  { layout, tags, audioHash = '', onStored }: StoreOptions = {},
): Promise<Track> {
  const parts: Blob[] = [];
  const part = new Float32Array(PART_SAMPLES);
  let format: { sampleRate: number; channels: number } | undefined;
  let filled = 0;
  let storedFrames = 0;

  const trackOf = (source: NonNullable<typeof format>, frames: number): Track => ({
    samples: new Blob(parts),
    frames,
    channels: source.channels === 1 ? 1 : 2,
    info: { ...source, durationSec: frames / source.sampleRate, audioHash },
    tags,
  });

  for await (const { block, sampleRate } of decoded) {
    format ??= { sampleRate, channels: block.length };
    if (format.sampleRate !== sampleRate || format.channels !== block.length) {
      throw new JobError('formatChanges');
    }
    const mixed = mixDown(block, layout);
    for (let start = 0; start < mixed[0].length;) {
      const count = Math.min(mixed[0].length - start, (PART_SAMPLES - filled) / mixed.length);
      interleave(mixed, start, count, part.subarray(filled));
      start += count;
      storedFrames += count;
      filled += count * mixed.length;
      if (filled < PART_SAMPLES) continue;
      parts.push(await storeBytes(part));
      filled = 0;
      onStored?.(trackOf(format, storedFrames));
    }
  }
  if (!format || storedFrames === 0) throw new JobError('empty');

  parts.push(await storeBytes(part.subarray(0, filled)));
  return trackOf(format, storedFrames);
}
