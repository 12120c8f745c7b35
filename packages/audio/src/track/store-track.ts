import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import { mixDown } from './mix-down';
import type { Block, Track } from './track';

export interface DecodedBlock {
  block: Block;
  sampleRate: number;
}

/** Takes the track so far, each time that more of it is stored. */
export type OnStored = (track: Track) => void;

const PART_SAMPLES = 2 ** 20;
/** Encoders pad a track, so one of exactly the limit decodes a little longer. */
const PADDING_SEC = 1;

export function refuseTooLong(durationSec: number): void {
  if (durationSec > MAX_TRACK_MINUTES * 60 + PADDING_SEC) throw new JobError('tooLong');
}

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
  block.forEach((samples, channel) => {
    for (let i = 0; i < count; i++) {
      const sample = samples[start + i];
      into[i * channels + channel] = Number.isFinite(sample) ? sample : 0;
    }
  });
}

/** Gathers a decoder's output into a track, holding only a few megabytes of it at a time. */
export async function storeTrack(
  decoded: AsyncIterable<DecodedBlock> | Iterable<DecodedBlock>,
  reportSec: (storedSec: number) => void = () => undefined,
): Promise<Track> {
  const parts: Blob[] = [];
  const part = new Float32Array(PART_SAMPLES);
  let format: { sampleRate: number; channels: number } | undefined;
  let filled = 0;
  let frames = 0;

  for await (const { block, sampleRate } of decoded) {
    format ??= { sampleRate, channels: block.length };
    if (format.sampleRate !== sampleRate || format.channels !== block.length) {
      throw new Error('The format changes within the file');
    }
    const mixed = mixDown(block);
    for (let start = 0; start < mixed[0].length;) {
      const count = Math.min(mixed[0].length - start, (PART_SAMPLES - filled) / mixed.length);
      interleave(mixed, start, count, part.subarray(filled));
      start += count;
      frames += count;
      filled += count * mixed.length;
      if (filled < PART_SAMPLES) continue;
      refuseTooLong(frames / sampleRate);
      parts.push(await storeBytes(part));
      filled = 0;
      reportSec(frames / sampleRate);
    }
  }
  if (!format || frames === 0) throw new JobError('empty');

  parts.push(await storeBytes(part.subarray(0, filled)));
  return {
    samples: new Blob(parts),
    frames,
    channels: format.channels === 1 ? 1 : 2,
    info: { ...format, durationSec: frames / format.sampleRate },
  };
}
