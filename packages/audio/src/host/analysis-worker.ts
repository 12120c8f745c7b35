import type { Remote } from 'comlink';
import type { JobWorker } from '../workers/job';
import { startJobThread } from './job-thread';

/** The worker that analyses one input and keeps the result, off the UI and audio threads. */
export class AnalysisWorker {
  private readonly thread = startJobThread((error) => this.close(error));
  private readonly pending = new Set<(error: Error) => void>();
  private closedBy: Error | undefined;

  /** Rejects if the worker fails or is closed first. */
  run<Result>(work: (remote: Remote<JobWorker>) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.closedBy) return reject(this.closedBy);
      this.pending.add(reject);
      void work(this.thread.remote)
        .then(resolve, reject)
        .finally(() => this.pending.delete(reject));
    });
  }

  close(cause = new Error('The analysis was closed')): void {
    this.closedBy ??= cause;
    this.thread.end();
    for (const reject of this.pending) reject(cause);
    this.pending.clear();
  }
}
