import { toByteArray } from 'base64-js';
import { proxy, transfer } from 'comlink';
import { decodeWhole } from '../decode/decode-whole';
import { openBlob, openFileBytes, type FileBytes } from '../decode/file-bytes';
import type { FileFacts } from '../decode/probe';
import { JobError } from '../job-error';
import { CHUNK_BYTES, MAX_FILE_BYTES, type TrackRole, type TrackSource } from '../messages';
import type { Job } from './job';
import { keepFile, keptFile } from './kept-files';
import { SharedTrack } from './shared-track';

const wholeDecoder = (file: FileBytes) => proxy((facts: FileFacts) => decodeWhole(file, facts));

async function askForChunk(job: Job, offsetBytes: number, lengthBytes: number): Promise<Blob> {
  const bytes = await job
    .ask({ type: 'readChunk', id: job.id, offsetBytes, lengthBytes })
    .then((answer) => toByteArray(answer.type === 'chunk' ? answer.base64 : ''))
    .catch(() => null);
  if (bytes?.length !== lengthBytes) throw new JobError('unreadable');
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

/** Each chunk comes from the app once, and is kept for the decoder, which outlives the job. */
async function openChunks(job: Job, sizeBytes: number) {
  const chunks = new Map<number, Promise<Blob>>();
  function chunkAt(offsetBytes: number): Promise<Blob> {
    const lengthBytes = Math.min(CHUNK_BYTES, sizeBytes - offsetBytes);
    const chunk = chunks.get(offsetBytes) ?? askForChunk(job, offsetBytes, lengthBytes);
    chunks.set(offsetBytes, chunk);
    job.report((chunks.size * CHUNK_BYTES) / sizeBytes);
    return chunk;
  }
  async function readChunk(offsetBytes: number) {
    const chunk = await chunkAt(offsetBytes);
    const buffer = await chunk
      .arrayBuffer()
      .catch(() => Promise.reject(new JobError('outOfMemory')));
    return transfer(new Uint8Array(buffer), [buffer]);
  }

  const whole = wholeDecoder(openFileBytes(sizeBytes, readChunk));
  const track = await SharedTrack.from((onPlayable) =>
    job.worker.openChunks(sizeBytes, proxy(readChunk), whole, onPlayable),
  );
  const parts: Blob[] = [];
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) parts.push(await chunkAt(offset));
  return { track, file: new Blob(parts) };
}

function openFile(job: Job, file: Blob): Promise<SharedTrack> {
  const whole = wholeDecoder(openBlob(file));
  return SharedTrack.from((onPlayable) => job.worker.openBlob(file, whole, onPlayable));
}

/** Resolves as soon as the track can play. */
export async function openTrack(
  job: Job,
  role: TrackRole,
  source: TrackSource,
  sampleRate: number,
): Promise<SharedTrack> {
  if (source.kind === 'demo') return SharedTrack.from(() => job.worker.openDemo(sampleRate));

  const sizeBytes = source.kind === 'blob' ? source.blob.size : source.sizeBytes;
  if (sizeBytes === 0) throw new JobError('empty');
  if (sizeBytes > MAX_FILE_BYTES) throw new JobError('tooLarge');
  if (source.kind === 'blob') return openFile(job, source.blob);

  const { keepAs } = source;
  const kept = keepAs ? await keptFile(role, keepAs) : null;
  // If the kept copy fails, the app's own is tried.
  const reopened = kept?.size === sizeBytes && (await openFile(job, kept).catch(() => null));
  if (reopened) return reopened;
  const { track, file } = await openChunks(job, sizeBytes);
  if (keepAs) void keepFile(role, keepAs, file);
  return track;
}
