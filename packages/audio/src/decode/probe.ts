import type { DecodedBlock } from '../track/store-track';

/** What a file's header says, before anything is decoded. */
export interface FileFacts {
  sampleRate: number;
  /** Null when the header does not say. */
  durationSec: number | null;
  /** What it means if the platform fails to decode the file. */
  ifUndecodable: 'cutShort' | 'unsupportedFormat';
}

export interface Probe {
  facts: FileFacts;
  /** Decodes the file piece by piece. Without it, the platform decodes the file whole. */
  stream?: () => AsyncIterable<DecodedBlock>;
}
