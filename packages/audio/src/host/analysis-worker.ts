import { wrap, type Remote } from 'comlink';
import type { JobWorker } from '../workers/job';
import { scriptUrl } from './scripts';

/** The worker that analyses one input and keeps the result, off the UI and audio threads. */
export class AnalysisWorker {
  private readonly thread = new Worker(scriptUrl('job'));
  private readonly remote = wrap<JobWorker>(this.thread);
  private readonly ended: Promise<never>;
  private end: (reason: unknown) => void = () => undefined;

  constructor() {
    this.ended = new Promise((_, reject) => (this.end = reject));
    this.ended.catch(() => this.thread.terminate());
    this.thread.onerror = ({ message }) => this.end(new Error(message));
  }

  /** Rejects if the worker fails or is closed first. */
  run<Result>(work: (remote: Remote<JobWorker>) => Promise<Result>): Promise<Result> {
    return Promise.race([work(this.remote), this.ended]);
  }

  close(): void {
    this.end(new Error('The analysis was closed'));
  }
}
