import { clamp } from '@musical-eq/core';
import type { Remote } from 'comlink';
import { failureOf, JobError } from '../job-error';
import type { Command, HostEvent, JobId } from '../messages';
import type { JobWorker } from '../workers/job';
import { startJobThread, type JobThread } from './job-thread';

type Answer = Extract<Command, { type: 'chunk' | 'chunkWritten' }>;
type Question = Extract<HostEvent, { type: 'readChunk' | 'writeChunk' }>;

/** One long task, with workers of its own. It ends once: in a result, a failure or a cancel. */
export class Job {
  readonly worker: Remote<JobWorker>;
  private readonly threads: JobThread[] = [];
  private ended = false;
  private percent = -1;
  /** Who waits for an answer, oldest first. */
  private readonly askers: ((answer: Answer) => void)[] = [];

  constructor(
    readonly id: JobId,
    private readonly emit: (event: HostEvent) => void,
    private readonly onEnd: () => void,
  ) {
    this.worker = this.addWorker();
  }

  addWorker(): Remote<JobWorker> {
    if (this.ended) throw new JobError('cancelled');
    const thread = startJobThread((error) => this.fail(error));
    this.threads.push(thread);
    return thread.remote;
  }

  /** Lets the workers outlive the job, until `work` is done. */
  keepWorkersUntil(work: Promise<unknown>): void {
    const threads = this.threads.splice(0);
    void work.then(() => threads.forEach((thread) => thread.end()));
  }

  /** `finish` turns the result into the last event. It is not called if the job has ended. */
  run<Result>(work: () => Promise<Result>, finish: (result: Result) => HostEvent): void {
    work()
      .then((result) => this.end(() => finish(result)))
      .catch((error) => this.fail(error));
  }

  /** Tells the app of each whole percent. */
  report(fraction: number): void {
    const percent = Math.floor(100 * clamp(fraction, 0, 1));
    if (this.ended || !(percent > this.percent)) return;
    this.percent = percent;
    this.emit({ type: 'progress', id: this.id, fraction: percent / 100 });
  }

  /** Several questions may be on their way at once. The app answers them in order. */
  ask(question: Question): Promise<Answer> {
    return new Promise((resolve) => {
      this.askers.push(resolve);
      if (!this.ended) this.emit(question);
    });
  }

  answer(answer: Answer): void {
    this.askers.shift()?.(answer);
  }

  cancel(): void {
    this.fail(new JobError('cancelled'));
  }

  fail(error: unknown): void {
    this.end(() => ({ type: 'failed', id: this.id, ...failureOf(error) }));
  }

  private end(lastEvent: () => HostEvent): void {
    if (this.ended) return;
    this.ended = true;
    this.onEnd();
    const event = lastEvent();
    for (const thread of this.threads) thread.end();
    this.emit(event);
  }
}
