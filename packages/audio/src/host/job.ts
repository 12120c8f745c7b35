import { clamp } from '@musical-eq/core';
import { wrap, type Remote } from 'comlink';
import { isJobError, JobError } from '../job-error';
import type { Command, HostEvent, JobId } from '../messages';
import type { JobWorker } from '../workers/job';
import { scriptUrl } from './scripts';

type Answer = Extract<Command, { type: 'chunk' | 'chunkWritten' }>;
type Question = Extract<HostEvent, { type: 'readChunk' | 'writeChunk' }>;

/** One long task, with a worker of its own. It ends once: in a result, a failure or a cancel. */
export class Job {
  readonly worker: Remote<JobWorker>;
  private readonly thread = new Worker(scriptUrl('job'));
  private ended = false;
  private percent = -1;
  private lastAnswer: Promise<unknown> = Promise.resolve();
  private takeAnswer: ((answer: Answer) => void) | null = null;

  constructor(
    readonly id: JobId,
    private readonly emit: (event: HostEvent) => void,
    private readonly onEnd: () => void,
  ) {
    this.worker = wrap(this.thread);
    this.thread.onerror = ({ message }) => this.fail(new Error(message));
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

  /** Questions go one at a time, so that chunks never pile up on the way. */
  ask(question: Question): Promise<Answer> {
    const send = () =>
      new Promise<Answer>((resolve) => {
        this.takeAnswer = resolve;
        if (!this.ended) this.emit(question);
      });
    const answer = this.lastAnswer.then(send);
    this.lastAnswer = answer;
    return answer;
  }

  answer(answer: Answer): void {
    this.takeAnswer?.(answer);
  }

  cancel(): void {
    this.fail(new JobError('cancelled'));
  }

  fail(error: unknown): void {
    const { id } = this;
    this.end(() =>
      isJobError(error)
        ? { type: 'failed', id, code: error.message }
        : { type: 'failed', id, code: 'unexpected', detail: String(error) },
    );
  }

  private end(lastEvent: () => HostEvent): void {
    if (this.ended) return;
    this.ended = true;
    this.thread.terminate();
    this.onEnd();
    this.emit(lastEvent());
  }
}
