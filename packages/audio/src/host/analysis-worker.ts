import type { SongSummary } from '@musical-eq/core';
import type { Remote } from 'comlink';
import type { JobWorker } from '../workers/job';
import { startJobThread } from './job-thread';
import type { SharedTrack } from './shared-track';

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

  /** A second worker finds the keys and chords meanwhile, and then ends. */
  async analyseTrack(track: SharedTrack): Promise<SongSummary> {
    const second = new AnalysisWorker();
    const [harmony, sound] = await Promise.all([
      second.run((remote) => remote.analyseHarmony(track.share())),
      this.run((remote) => remote.analyseSound(track.share())),
    ]).finally(() => second.close());
    return { ...harmony, ...sound };
  }

  close(cause = new Error('The analysis was closed')): void {
    this.closedBy ??= cause;
    this.thread.end();
    for (const reject of this.pending) reject(cause);
    this.pending.clear();
  }
}
