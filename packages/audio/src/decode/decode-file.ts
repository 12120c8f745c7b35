import { isJobError, JobError } from '../job-error';
import { readOuterTags } from '../tags/outer-tags';
import type { Tag } from '../tags/tags';
import { toWavChunks } from '../tags/wav-chunks';
import { storeTrack, type OnStored } from '../track/store-track';
import type { ReportProgress, Track } from '../track/track';
import { hashAudio } from './audio-hash';
import type { FileBytes } from './file-bytes';
import { refuseTooLong, type FileFacts } from './probe';
import { probeFile } from './probe-file';

/** Decodes the whole file with the platform's decoder, which only a page can reach. */
export type DecodeWhole = (facts: FileFacts) => Promise<Track>;

/** In a file whose format is known, a parser's own error means damage. */
const asDamage = (error: unknown) =>
  Promise.reject(isJobError(error) ? error : new JobError('cutShort'));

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
 * The content decides how a file is read. Its name plays no part. `onPlayable` gets the track while
 * it grows, but only once nothing in the file can make it fail or change its length.
 */
export async function decodeFile(
  file: FileBytes,
  decodeWhole: DecodeWhole,
  report: ReportProgress,
  onPlayable: OnStored,
): Promise<Track> {
  const { facts, stream, exactFrames, readCoded, readTags } = await probeFile(file).catch(asDamage);
  refuseTooLong(facts.durationSec);
  const audioHash = await hashAudio(readCoded()).catch(asDamage);
  const tags = toWavChunks(
    await collectTags(readTags?.(), readOuterTags(file)),
    facts.channels > 2,
  );

  function onStored(track: Track): void {
    if (exactFrames) return onPlayable(track);
    refuseTooLong(track.info.durationSec);
    report(track.info.durationSec / facts.durationSec);
  }
  const options = { layout: facts.layout, tags, audioHash, expectedFrames: exactFrames, onStored };
  // If a library fails on a file that is not playing yet, the platform's decoder is tried.
  const rethrowOrSkip = (error: unknown) =>
    isJobError(error) || exactFrames ? asDamage(error) : null;
  const streamed = stream && (await storeTrack(stream(), options).catch(rethrowOrSkip));
  const track = streamed ?? { ...(await decodeWhole(facts)), tags };
  refuseTooLong(track.info.durationSec);
  if (track.info.durationSec < (facts.shortestSec ?? 0)) throw new JobError('cutShort');
  return { ...track, info: { ...track.info, audioHash } };
}
