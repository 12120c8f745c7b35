import { fromByteArray } from 'base64-js';
import { proxy, transfer } from 'comlink';
import type { Session } from '../export/render';
import { CHUNK_BYTES } from '../messages';
import type { Job } from './job';
import { portsOf } from './shared-track';

/** When the file leaves in chunks, rendering is this part of the progress. */
const RENDER_SHARE = 0.6;

export async function exportTrack(job: Job, session: Session, inChunks: boolean): Promise<Blob> {
  const share = inChunks ? RENDER_SHARE : 1;
  const report = proxy((fraction: number) => job.report(share * fraction));
  const file = await job.worker.exportWav(
    transfer(session, portsOf(session.main, session.sidechain)),
    report,
  );

  for (let offset = 0; inChunks && offset < file.size; offset += CHUNK_BYTES) {
    const bytes = new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer());
    await job.ask({ type: 'writeChunk', id: job.id, base64: fromByteArray(bytes) });
    job.report(share + ((1 - share) * offset) / file.size);
  }
  return file;
}
