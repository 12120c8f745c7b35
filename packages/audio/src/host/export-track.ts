import { clamp } from '@musical-eq/core';
import { proxy, transfer } from 'comlink';
import type { SegmentWriter } from '../export/pass';
import type { ExportInput } from '../export/render';
import { MIN_SEGMENT_SEC } from '../export/segments';
import { writeWav } from '../export/write-wav';
import type { Command, HostEvent } from '../messages';
import type { Job } from './job';
import { sendInChunks } from './send-in-chunks';
import { portsOf, type SharedTrack } from './shared-track';

/** Each worker costs memory and a pre-roll, so more than six gain little. */
const MAX_WORKERS = Math.min(6, navigator.hardwareConcurrency);

async function joinParts(parts: AsyncIterable<Blob>): Promise<Blob> {
  const all: Blob[] = [];
  for await (const part of parts) all.push(part);
  return new Blob(all, { type: 'audio/wav' });
}

/** Each worker writes a segment of the file, and this page passes them on in order. */
export async function exportTrack(
  job: Job,
  { delivery, bits = 24, letRing = false, heldNotes }: Extract<Command, { type: 'export' }>,
  edits: Pick<ExportInput, 'state' | 'harmony'>,
  measuringGainDb: Promise<number>,
  main: SharedTrack,
  sidechain: SharedTrack | undefined,
): Promise<HostEvent> {
  const sound = { ...edits, heldNotes, letRing };
  const { durationSec, sampleRate } = main.info;
  const length = clamp(Math.floor(durationSec / MIN_SEGMENT_SEC), 1, MAX_WORKERS);
  const workers = Array.from({ length }, (_, i) => (i === 0 ? job.worker : job.addWorker()));
  const [segments, autoGainDb] = await Promise.all([
    job.worker.planSegments(sound, main.frames, sampleRate, workers.length),
    measuringGainDb,
  ]);
  const writers = segments.map((segment, i): SegmentWriter => (encoding, takePiece) => {
    const input = { ...sound, autoGainDb, main: main.share(), sidechain: sidechain?.share() };
    transfer(input, portsOf(input.main, input.sidechain));
    return workers[i].writeSegment(input, segment, encoding, proxy(takePiece));
  });

  const done = { written: 0, sent: 0 };
  const progressOf = (stage: keyof typeof done) => (fraction: number) => {
    done[stage] = fraction;
    job.report(delivery === 'chunks' ? (done.written + done.sent) / 2 : done.written);
  };
  const { bypass, master } = sound.state;
  const ceilingDb = master.outLimiter.enabled && !bypass ? master.outLimiter.ceilingDb : null;
  const options = { bits, ceilingDb, letRing };
  const file = await writeWav(writers, main.share(), options, progressOf('written'));

  if (delivery === 'chunks') await sendInChunks(job, file, progressOf('sent'));
  return {
    type: 'exported',
    id: job.id,
    sizeBytes: file.sizeBytes,
    ...(delivery === 'blob' && { blob: await joinParts(file.parts) }),
    report: await file.report(),
  };
}
