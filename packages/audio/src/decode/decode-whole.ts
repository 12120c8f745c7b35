import { JobError } from '../job-error';
import { storeTrack, type DecodedBlock } from '../track/store-track';
import { silentBlock, type Track } from '../track/track';
import { readAll, type FileBytes } from './file-bytes';
import type { FileFacts } from './probe';

const BLOCK_FRAMES = 2 ** 17;

function* blocksOf(buffer: AudioBuffer): Generator<DecodedBlock> {
  for (let start = 0; start < buffer.length; start += BLOCK_FRAMES) {
    const frames = Math.min(BLOCK_FRAMES, buffer.length - start);
    const block = silentBlock(buffer.numberOfChannels, frames);
    block.forEach((samples, channel) => buffer.copyFromChannel(samples, channel, start));
    yield { block, sampleRate: buffer.sampleRate };
  }
}

/** The platform's decoder, in a context at the file's own rate so that nothing is resampled. */
export async function decodeWhole(file: FileBytes, facts: FileFacts): Promise<Track> {
  const { buffer } = await readAll(file);
  const decode = async () =>
    new OfflineAudioContext(1, 1, facts.sampleRate).decodeAudioData(buffer);
  const { rareFormat, layout } = facts;
  const failure = new JobError(rareFormat ? 'unsupportedFormat' : 'cutShort', rareFormat);
  const decoded = await decode().catch(() => Promise.reject(failure));
  return storeTrack(blocksOf(decoded), { layout });
}
