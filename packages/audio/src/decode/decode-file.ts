import { isJobError, JobError } from '../job-error';
import { refuseTooLong, storeTrack } from '../track/store-track';
import type { ReportProgress, Track } from '../track/track';
import { refuseMissingBytes, refuseMissingSound } from './checks';
import { readSignature, type FileBytes } from './file-bytes';
import type { FileFacts, Probe } from './probe';
import { probeMedia } from './probe-media';
import { probeOther } from './probe-other';

/** Decodes the whole file with the platform's decoder, which only a page can reach. */
export type DecodeWhole = (facts: FileFacts) => Promise<Track>;

/** The signatures of CAF, Sun AU, Wave64 and WMA: audio, but none that is read here. */
const UNREAD_AUDIO = ['caff', '.snd', 'riff', '0&\xb2u'];

/** A library's own error means that the next reader gets a turn. Ours end the job. */
function passOver(error: unknown): null {
  if (isJobError(error)) throw error;
  return null;
}

async function probeFile(file: FileBytes): Promise<Probe> {
  let damaged = false;
  const media = await probeMedia(file).catch((error) => {
    damaged = true;
    return passOver(error);
  });
  const probe = media ?? (await probeOther(file));
  if (probe) return probe;

  const signature = await readSignature(file);
  if (UNREAD_AUDIO.includes(signature)) throw new JobError('unsupportedFormat');
  throw new JobError(damaged || signature.startsWith('ID3') ? 'cutShort' : 'notAudio');
}

/** The content decides how a file is read. Its name plays no part. */
export async function decodeFile(
  file: FileBytes,
  decodeWhole: DecodeWhole,
  report: ReportProgress,
): Promise<Track> {
  await refuseMissingBytes(file);
  const { facts, stream } = await probeFile(file);
  refuseTooLong(facts.durationSec);

  const reportSec = (storedSec: number) => report(storedSec / facts.durationSec);
  const streamed = stream && (await storeTrack(stream(), reportSec).catch(passOver));
  const track = streamed ?? (await decodeWhole(facts));
  refuseMissingSound(track, facts);
  return track;
}
