import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import type { Tag } from '../tags/tags';
import type { ChannelLayout } from '../track/mix-down';
import type { DecodedBlock } from '../track/store-track';

/** What is known of a file before it is decoded. */
export interface FileFacts {
  sampleRate: number;
  channels: number;
  /** The best estimate. Past the length limit it may be too low, but stays past it. */
  durationSec: number;
  /** Decoders report no shortfall, so a file that decodes to less is cut short or damaged. */
  shortestSec?: number;
  layout?: ChannelLayout;
  /** The encoding's name, if a device may lack its decoder. Otherwise a failure means damage. */
  rareFormat?: string;
}

export interface Probe {
  facts: FileFacts;
  /** All the audio as it is coded, and whatever else decides its samples. No tags. */
  readCoded(): AsyncIterable<Uint8Array | string>;
  /** Decodes the file piece by piece. Without it, the platform decodes the file whole. */
  stream?: () => AsyncIterable<DecodedBlock>;
  /** Set if `stream` reads no more of the file and gives exactly this many frames. */
  exactFrames?: number;
  /** Those inside the container. */
  readTags?(): AsyncIterable<Tag>;
}

/** Encoders pad a track, so one of exactly the limit decodes a little longer. */
const PADDING_SEC = 1;

export function refuseTooLong(durationSec: number): void {
  if (durationSec > MAX_TRACK_MINUTES * 60 + PADDING_SEC) throw new JobError('tooLong');
}
