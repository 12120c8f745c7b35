import type { DecodedBlock } from '../track/store-track';

/** What is known of a file before it is decoded. */
export interface FileFacts {
  sampleRate: number;
  /** The best estimate. Past the length limit it may be too low, but stays past it. */
  durationSec: number;
  /** The header gives the length, so a file that decodes to less is cut short. */
  statesDuration: boolean;
  /** What it means if the platform fails to decode the file. */
  ifUndecodable: 'cutShort' | 'unsupportedFormat';
}

export interface Probe {
  facts: FileFacts;
  /** Decodes the file piece by piece. Without it, the platform decodes the file whole. */
  stream?: () => AsyncIterable<DecodedBlock>;
}
