import { fromByteArray } from 'base64-js';
import { proxy, transfer } from 'comlink';
import type { ExportInput } from '../export/render';
import type { Segment } from '../export/segments';
import { CHUNK_BYTES, type Command, type HostEvent } from '../messages';
import type { Job } from './job';
import { portsOf, SharedTrack } from './shared-track';

/** When the file leaves in chunks, making it is this share of the progress. */
const WRITE_SHARE = 0.6;
/** One core is left for playback and the writer. */
const MAX_SEGMENTS = Math.min(3, navigator.hardwareConcurrency - 1);

async function sendInChunks(job: Job, file: Blob): Promise<void> {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer());
    await job.ask({ type: 'writeChunk', id: job.id, base64: fromByteArray(bytes) });
    job.report(WRITE_SHARE + ((1 - WRITE_SHARE) * offset) / file.size);
  }
}

/** Workers render segments of the track, and another follows them, limiting, measuring and writing. */
export async function exportTrack(
  job: Job,
  { delivery, bits = 24, letRing = false, heldNotes }: Extract<Command, { type: 'export' }>,
  sound: Pick<ExportInput, 'state' | 'harmony' | 'autoGainDb'>,
  main: SharedTrack,
  sidechain: SharedTrack | undefined,
): Promise<HostEvent> {
  function renderSegment(worker: Job['worker'], segment: Segment): Promise<SharedTrack> {
    const input = {
      ...sound,
      letRing,
      heldNotes,
      main: main.share(),
      sidechain: sidechain?.share(),
    };
    transfer(input, portsOf(input.main, input.sidechain));
    return SharedTrack.from((onStored) => worker.render(input, segment, onStored));
  }

  const firstWorker = job.addWorker();
  const segments = await job.worker.planSegments(
    sound,
    main.frames,
    main.info.sampleRate,
    MAX_SEGMENTS,
  );
  const rendered = await Promise.all(
    segments.map((segment, i) => renderSegment(i === 0 ? firstWorker : job.addWorker(), segment)),
  );
  const tracks = rendered.map((track) => track.share());
  transfer(tracks, portsOf(...tracks));

  const { bypass, master } = sound.state;
  const ceilingDb = master.outLimiter.enabled && !bypass ? master.outLimiter.ceilingDb : null;
  const share = delivery === 'chunks' ? WRITE_SHARE : 1;
  const onProgress = proxy((fraction: number) => job.report(share * fraction));
  const { blob, report } = await job.worker.writeWav(
    tracks,
    main.share(),
    { bits, ceilingDb, letRing },
    onProgress,
  );

  if (delivery === 'chunks') await sendInChunks(job, blob);
  return {
    type: 'exported',
    id: job.id,
    sizeBytes: blob.size,
    report,
    ...(delivery === 'blob' && { blob }),
  };
}
