import type { WavStream } from '../export/write-wav';
import { JobError } from '../job-error';
import { CHUNK_BYTES } from '../messages';
import type { ReportProgress } from '../track/track';
import type { Job } from './job';

/** The browser's own encoder is several times as fast as one in JavaScript. */
const toBase64 = (bytes: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',', 2)[1]);
    reader.onerror = () => reject(new JobError('outOfMemory'));
    reader.readAsDataURL(bytes);
  });

/** Sends a file to the app. One chunk is encoded, one crosses and one is written at the same time. */
export async function sendInChunks(job: Job, file: WavStream, onProgress: ReportProgress) {
  const unanswered: Promise<unknown>[] = [];
  let sentBytes = 0;
  for await (const part of file.parts) {
    for (let offset = 0; offset < part.size; offset += CHUNK_BYTES) {
      const chunk = part.slice(offset, offset + CHUNK_BYTES);
      const base64 = await toBase64(chunk);
      if (unanswered.length > 1) await unanswered.shift();
      unanswered.push(job.ask({ type: 'writeChunk', id: job.id, base64 }));
      onProgress((sentBytes += chunk.size) / file.sizeBytes);
    }
  }
  await Promise.all(unanswered);
}
