import { toByteArray } from 'base64-js';
import { proxy, transfer } from 'comlink';
import { decodeWhole } from '../decode/decode-whole';
import { openFileBytes, type ReadChunk } from '../decode/file-bytes';
import type { FileFacts } from '../decode/probe';
import { JobError } from '../job-error';
import { CHUNK_BYTES, MAX_FILE_BYTES, type TrackSource } from '../messages';
import type { OnStored } from '../track/store-track';
import type { Track } from '../track/track';
import type { Job } from './job';
import { SharedTrack } from './shared-track';

type FileSource = Exclude<TrackSource, { kind: 'demo' }>;

async function readBytes(job: Job, source: FileSource, offsetBytes: number, lengthBytes: number) {
  if (source.kind === 'blob') {
    const slice = source.blob.slice(offsetBytes, offsetBytes + lengthBytes);
    return new Uint8Array(await slice.arrayBuffer());
  }
  const answer = await job.ask({ type: 'readChunk', id: job.id, offsetBytes, lengthBytes });
  return toByteArray(answer.type === 'chunk' ? answer.base64 : '') as Uint8Array<ArrayBuffer>;
}

function chunkReader(job: Job, source: FileSource, sizeBytes: number): ReadChunk {
  return async (offsetBytes) => {
    const lengthBytes = Math.min(CHUNK_BYTES, sizeBytes - offsetBytes);
    const bytes = await readBytes(job, source, offsetBytes, lengthBytes).catch(() => null);
    if (bytes?.length !== lengthBytes) throw new JobError('unreadable');
    return transfer(bytes, [bytes.buffer]);
  };
}

async function decodeSource(
  job: Job,
  source: TrackSource,
  sampleRate: number,
  onPlayable: OnStored,
): Promise<Track> {
  if (source.kind === 'demo') return job.worker.openDemo(sampleRate);

  const sizeBytes = source.kind === 'blob' ? source.blob.size : source.sizeBytes;
  if (sizeBytes === 0) throw new JobError('empty');
  if (sizeBytes > MAX_FILE_BYTES) throw new JobError('tooLarge');
  const readChunk = chunkReader(job, source, sizeBytes);
  return job.worker.openFile(
    sizeBytes,
    proxy(readChunk),
    proxy((facts: FileFacts) => decodeWhole(openFileBytes(sizeBytes, readChunk), facts)),
    proxy((fraction: number) => job.report(fraction)),
    onPlayable,
  );
}

export const openTrack = (
  job: Job,
  source: TrackSource,
  sampleRate: number,
): Promise<SharedTrack> =>
  SharedTrack.from((onStored) => decodeSource(job, source, sampleRate, onStored));
