import type { Command, JobErrorCode, JobId } from '@musical-eq/audio/messages';
import { onHost, send, type EventOf } from './link';

export type JobFailure = JobErrorCode | 'hostLost' | 'unwritable';

type Done = 'opened' | 'detected' | 'exported';
/** `format` names what is unsupported. */
export type FailedJob = { type: 'failed'; code: JobFailure; format?: string };

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Gives these bytes of the file being opened, as base64. */
  readChunk?: (offsetBytes: number, lengthBytes: number) => Promise<string>;
  /** Appends these bytes to the exported file. */
  writeChunk?: (base64: string) => void;
}

const running = new Set<(code: JobFailure) => void>();
let lastId = 0;

/** Runs one job on the host. It never rejects, and a cancel ends it without waiting for the host. */
export function runJob<Type extends Done>(
  done: Type,
  command: (id: JobId) => Command,
  { signal, onProgress, readChunk, writeChunk }: JobOptions = {},
): Promise<EventOf<Type> | FailedJob> {
  if (signal?.aborted) return Promise.resolve({ type: 'failed', code: 'cancelled' });
  const id = ++lastId;
  let lastAnswer: Promise<void> | undefined;

  return new Promise((resolve) => {
    function end(result: EventOf<Type> | FailedJob) {
      running.delete(abandon);
      signal?.removeEventListener('abort', cancel);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve(result);
    }
    function abandon(code: JobFailure) {
      end({ type: 'failed', code });
      send({ type: 'cancel', id });
    }
    const cancel = () => abandon('cancelled');

    const onOwn = <Own extends Done | 'failed' | 'progress' | 'readChunk' | 'writeChunk'>(
      type: Own,
      listener: (event: EventOf<Own>) => void,
    ) => onHost(type, (event) => (event as { id: JobId }).id === id && listener(event));

    const subscriptions = [
      onOwn(done, end),
      onOwn('failed', ({ code, format, detail }) => {
        if (code === 'unexpected') console.warn('An audio job failed:', detail);
        end({ type: 'failed', code, format });
      }),
      onOwn('progress', ({ fraction }) => onProgress?.(fraction)),
      onOwn('readChunk', ({ offsetBytes, lengthBytes }) => {
        if (!readChunk) return;
        // Reads overlap, but the host needs the answers in the order that it asked.
        lastAnswer = Promise.all([readChunk(offsetBytes, lengthBytes), lastAnswer]).then(
          ([base64]) => send({ type: 'chunk', id, base64 }),
          () => abandon('unreadable'),
        );
      }),
      onOwn('writeChunk', ({ base64 }) => {
        try {
          writeChunk?.(base64);
          send({ type: 'chunkWritten', id });
        } catch {
          abandon('unwritable');
        }
      }),
    ];
    running.add(abandon);
    signal?.addEventListener('abort', cancel);
    send(command(id));
  });
}

export const abandonJobs = () => running.forEach((abandon) => abandon('hostLost'));
