import xxhash from 'xxhash-wasm';
import { isJobError, JobError } from '../job-error';
import { readOuterTags } from '../tags/outer-tags';
import type { Tag } from '../tags/tags';
import { toWavChunks } from '../tags/wav-chunks';
import { storeTrack, type OnStored } from '../track/store-track';
import { withDuration, type Track } from '../track/track';
import type { FileBytes } from './file-bytes';
import { refuseTooLong, type FileFacts, type Probe } from './probe';
import { probeFile } from './probe-file';
import { trim } from './trim';

/** Decodes the whole file with the platform's decoder, which only a page can reach. */
export type DecodeWhole = (facts: FileFacts) => Promise<Track>;

/** In a file whose format is known, a parser's own error means damage. */
const asDamage = (error: unknown) =>
  Promise.reject(isJobError(error) ? error : new JobError('cutShort'));

function checkLength(durationSec: number, { shortestSec = 0 }: FileFacts): void {
  refuseTooLong(durationSec);
  if (durationSec < shortestSec) throw new JobError('cutShort');
}

/** Songs are stored under this XXH64, so what is hashed for a format must never change. */
async function scanAndHash({ facts, scan }: Probe) {
  const hash = (await xxhash()).create64().update(`${facts.sampleRate} ${facts.channels}`);
  const extent = await scan((bytes) => hash.update(bytes));
  return { extent, audioHash: hash.digest().toString(16).padStart(16, '0') };
}

async function collectTags(...sources: (AsyncIterable<Tag> | undefined)[]): Promise<Tag[]> {
  const tags: Tag[] = [];
  for (const source of sources) {
    try {
      for await (const tag of source ?? []) tags.push(tag);
    } catch {
      // A broken tag is no reason to refuse the sound, or to drop the tags before it.
    }
  }
  return tags;
}

/**
 * Reads a file twice, whatever its format. A quick scan finds its hash and exact length. Then it is
 * decoded, and `onPlayable` gets the track while it grows. The file's name plays no part.
 */
export async function decodeFile(
  file: FileBytes,
  decodeWhole: DecodeWhole,
  onPlayable: OnStored,
): Promise<Track> {
  const probe = await probeFile(file).catch(asDamage);
  const { facts, stream, readTags } = probe;
  refuseTooLong(facts.durationSec);
  const { extent, audioHash } = await scanAndHash(probe).catch(asDamage);
  if (extent) checkLength(extent.durationSec, facts);
  const tags = toWavChunks(
    await collectTags(readTags?.(), readOuterTags(file)),
    facts.channels > 2,
  );

  let isPlayable = false;
  function onStored(track: Track): void {
    if (!extent) return refuseTooLong(track.info.durationSec);
    isPlayable = true;
    onPlayable(withDuration(track, extent.durationSec));
  }

  async function decodeByPlatform(): Promise<Track> {
    const { info, ...whole } = await decodeWhole(facts);
    const durationSec = Math.min(info.durationSec, extent?.durationSec ?? Infinity);
    return withDuration({ ...whole, tags, info: { ...info, audioHash } }, durationSec);
  }

  const decoded = stream && (extent ? trim(stream(), extent) : stream());
  const track = decoded
    ? await storeTrack(decoded, { layout: facts.layout, tags, audioHash, onStored }).catch(
        (error) => (isJobError(error) || isPlayable ? asDamage(error) : decodeByPlatform()),
      )
    : await decodeByPlatform();
  checkLength(track.info.durationSec, facts);
  return track;
}
