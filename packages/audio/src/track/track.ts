import { JobError } from '../job-error';
import type { JobErrorCode, TrackInfo } from '../messages';

/** A whole WAV chunk that carries some of a file's tags into its export. */
export interface TagChunk {
  id: string;
  bytes: Blob;
}

/**
 * Decoded audio at the file's own rate. The samples are in a Blob, which the browser keeps outside
 * the page's memory and which any worker can read in pieces.
 */
export interface Track {
  /** Interleaved 32-bit floats. Fewer than `frames` while the track is still being stored. */
  samples: Blob;
  frames: number;
  channels: 1 | 2;
  info: TrackInfo;
  tags?: TagChunk[];
  /** Brings a `TrackUpdate` each time that more is stored. */
  updates?: MessagePort;
}

export type TrackUpdate = Pick<Track, 'samples' | 'frames'> | JobErrorCode;

/** A piece of audio, one array for each channel. */
export type Block = Float32Array<ArrayBuffer>[];

export type ReportProgress = (fraction: number) => void;

export const silentBlock = (channels: number, frames: number): Block =>
  Array.from({ length: channels }, () => new Float32Array(frames));

const frameBytes = (track: Track): number => track.channels * Float32Array.BYTES_PER_ELEMENT;

/** The track with another length. Samples past it are dropped, and missing ones are still to come. */
export function withDuration(track: Track, durationSec: number): Track {
  const { sampleRate } = track.info;
  const frames = Math.round(durationSec * sampleRate);
  const samples = track.samples.slice(0, frames * frameBytes(track));
  return { ...track, samples, frames, info: { ...track.info, durationSec: frames / sampleRate } };
}

/** Whether the frames before `end` can be read without waiting. */
export const isStored = (track: Track, end = track.frames): boolean =>
  track.samples.size >= Math.min(end, track.frames) * frameBytes(track);

const awaitedUpdates = new WeakMap<Track, Promise<void>>();

/** Resolves once more of the track is stored. If storing fails, it rejects from then on. */
export function nextUpdate(track: Track): Promise<void> {
  const { updates } = track;
  if (!updates) return Promise.reject(new Error('The track was not shared while it was stored'));
  const update =
    awaitedUpdates.get(track) ??
    new Promise<void>((resolve, reject) => {
      updates.onmessage = ({ data }: MessageEvent<TrackUpdate>) => {
        if (typeof data === 'string') {
          const error = new JobError(data);
          const failure = Promise.reject(error);
          failure.catch(reject);
          return void awaitedUpdates.set(track, failure);
        }
        Object.assign(track, data);
        awaitedUpdates.delete(track);
        resolve();
      };
    });
  awaitedUpdates.set(track, update);
  return update;
}

export async function waitUntilStored(track: Track, end = Infinity): Promise<void> {
  while (!isStored(track, end)) await nextUpdate(track);
}

function deinterleave(interleaved: Float32Array, channels: number, frames: number): Block {
  const block = silentBlock(channels, frames);
  for (let channel = 0; channel < channels; channel++) {
    const samples = block[channel];
    for (let i = 0, from = channel; from < interleaved.length; i++, from += channels) {
      samples[i] = interleaved[from];
    }
  }
  return block;
}

/** Waits for frames that are not stored yet. Frames past the end of the track are silent. */
export async function readFrames(track: Track, start: number, count: number): Promise<Block> {
  await waitUntilStored(track, start + count);
  const bytes = track.samples.slice(start * frameBytes(track), (start + count) * frameBytes(track));
  return deinterleave(new Float32Array(await bytes.arrayBuffer()), track.channels, count);
}

const READ_FRAMES = 2 ** 18;

/** The track, or a stretch of it, in blocks of a size that is quick to read and light to hold. */
export async function* readBlocks(
  track: Track,
  report?: ReportProgress,
  from = 0,
  to = Infinity,
): AsyncGenerator<{ start: number; block: Block }> {
  for (let start = from; start < to; start += READ_FRAMES) {
    const end = Math.min(to, start + READ_FRAMES);
    // A track that is being stored may turn out shorter than expected.
    await waitUntilStored(track, end);
    if (start >= track.frames) return;
    report?.(start / track.frames);
    yield { start, block: await readFrames(track, start, Math.min(end, track.frames) - start) };
  }
}
