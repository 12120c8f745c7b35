import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import type { Tag } from '../tags/tags';
import type { ChannelLayout } from '../track/mix-down';
import type { DecodedBlock } from '../track/store-track';
import { readPieces, type FileBytes } from './file-bytes';

/** What a file's start tells. A track takes its rate and channels from the decoder. */
export interface FileFacts {
  sampleRate: number;
  channels: number;
  /** The best estimate. Past the length limit it may be too low, but stays past it. */
  durationSec: number;
  /** A file that holds less is cut short or damaged. */
  shortestSec?: number;
  layout?: ChannelLayout;
  /** The encoding's name, if a device may lack its decoder. Otherwise a failure means damage. */
  rareFormat?: string;
}

/** Where the track lies in a decoder's output, between the encoder's delay and its padding. */
export interface Extent {
  delaySec: number;
  durationSec: number;
}

export interface Probe {
  facts: FileFacts;
  /**
   * Reads all the coded audio and no tags, without decoding. It gives the extent, exact to the
   * frame, or null if only decoding can tell.
   */
  scan(onCoded: (bytes: Uint8Array) => void): Promise<Extent | null>;
  /** Decodes the file piece by piece. Without it, the platform decodes the file whole. */
  stream?: () => AsyncIterable<DecodedBlock>;
  /** Those inside the container. */
  readTags?(): AsyncIterable<Tag>;
}

/** The scan of audio that lies in one run of bytes, and has no delay. */
export const scanOf =
  (audio: FileBytes, durationSec?: number): Probe['scan'] =>
  async (onCoded) => {
    for await (const piece of readPieces(audio)) onCoded(piece);
    return durationSec === undefined ? null : { delaySec: 0, durationSec };
  };

/** Encoders pad a track, so one of exactly the limit decodes a little longer. */
const PADDING_SEC = 1;

export function refuseTooLong(durationSec: number): void {
  if (durationSec > MAX_TRACK_MINUTES * 60 + PADDING_SEC) throw new JobError('tooLong');
}

/** Stated lengths are rough, and a decoder may drop a bad packet. Less than this is damage. */
export const shortestSecOf = (durationSec: number): number => 0.99 * durationSec - 0.15;
