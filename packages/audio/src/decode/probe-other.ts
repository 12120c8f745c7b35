import { decoder as createAiffDecoder } from '@audio/decode-aiff';
import { parseBuffer } from 'music-metadata';
import { CHUNK_BYTES } from '../messages';
import type { DecodedBlock } from '../track/store-track';
import type { Block } from '../track/track';
import type { FileBytes } from './file-bytes';
import type { Probe } from './probe';

/** The decoder would run on into the markers and tags after the sound, so it is held to `frames`. */
async function* streamAiff(file: FileBytes, frames: number): AsyncGenerator<DecodedBlock> {
  const decoder = createAiffDecoder();
  for (let offset = 0; offset < file.sizeBytes && frames > 0; offset += CHUNK_BYTES) {
    const { channelData, sampleRate } = decoder.decode(
      await file.read(offset, offset + CHUNK_BYTES),
    );
    if (channelData.length === 0) continue;
    const block = channelData.map((samples) => samples.subarray(0, frames)) as Block;
    frames -= block[0].length;
    yield { block, sampleRate };
  }
  // The ADPCM and GSM kinds come out whole, at the end.
  const { channelData, sampleRate } = decoder.flush();
  if (channelData.length > 0) yield { block: channelData as Block, sampleRate };
}

/** AIFF, and audio in rarer formats that the platform may know. Null for any other file. */
export async function probeOther(file: FileBytes): Promise<Probe | null> {
  const head = await file.read(0, CHUNK_BYTES);
  const format = await parseBuffer(head, undefined, { skipCovers: true }).then(
    (metadata) => metadata.format,
    () => null,
  );
  if (!format?.sampleRate) return null;

  const { container, sampleRate, duration = 0, bitrate, numberOfSamples = 0 } = format;
  const isAiff = container?.startsWith('AIFF');
  // Only the head was read, so the length found may be the head's.
  const durationSec = isAiff
    ? duration
    : Math.max(duration, (8 * file.sizeBytes) / (bitrate || Infinity));
  return {
    facts: { sampleRate, durationSec, statesDuration: false, ifUndecodable: 'unsupportedFormat' },
    stream: isAiff ? () => streamAiff(file, numberOfSamples) : undefined,
  };
}
