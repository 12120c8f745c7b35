import { fromByteArray } from 'base64-js';
import { proxy, transfer } from 'comlink';
import type { Session } from '../export/render';
import { CHUNK_BYTES, type Command, type HostEvent } from '../messages';
import type { Job } from './job';
import { portsOf, SharedTrack } from './shared-track';

/** When the file leaves in chunks, making it is this part of the progress. */
const WRITE_SHARE = 0.6;

async function sendInChunks(job: Job, file: Blob): Promise<void> {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer());
    await job.ask({ type: 'writeChunk', id: job.id, base64: fromByteArray(bytes) });
    job.report(WRITE_SHARE + ((1 - WRITE_SHARE) * offset) / file.size);
  }
}

/** One worker runs the engine, and a second follows it, limiting, measuring and writing. */
export async function exportTrack(
  job: Job,
  { delivery, bits = 24, letRing = false }: Extract<Command, { type: 'export' }>,
  sound: Omit<Session, 'letRing'>,
): Promise<HostEvent> {
  const writer = job.addWorker();
  const session = transfer({ ...sound, letRing }, portsOf(sound.main, sound.sidechain));
  const rendered = await SharedTrack.from((onStored) => job.worker.render(session, onStored));

  const { bypass, master } = sound.state;
  const ceilingDb = master.outLimiter.enabled && !bypass ? master.outLimiter.ceilingDb : null;
  const share = delivery === 'chunks' ? WRITE_SHARE : 1;
  const onProgress = proxy((fraction: number) => job.report(share * fraction));
  const { blob, report } = await writer.writeWav(rendered.share(), { bits, ceilingDb }, onProgress);

  if (delivery === 'chunks') await sendInChunks(job, blob);
  return {
    type: 'exported',
    id: job.id,
    sizeBytes: blob.size,
    report,
    ...(delivery === 'blob' && { blob }),
  };
}
