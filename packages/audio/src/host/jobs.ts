import { proxy, transfer } from 'comlink';
import type { ExportInput } from '../export/render';
import type { Command, HostEvent, JobId, TrackRole } from '../messages';
import type { Analysis } from './analysis';
import { exportTrack } from './export-track';
import { Job } from './job';
import { openTrack } from './open-track';
import type { Playback } from './playback';
import type { SharedTrack } from './shared-track';

/** A new job in a lane cancels the one that is there. */
type Lane = TrackRole | 'detect' | 'detectLive' | 'export';
type CommandOf<Type> = Extract<Command, { type: Type }>;

/** Starts the long tasks, and keeps those that are running. */
export class Jobs {
  private readonly lanes = new Map<Lane, Job>();
  /** Tracks that are open and still being decoded. */
  private readonly decoding = new Set<SharedTrack>();

  constructor(
    private readonly playback: Playback,
    private readonly analysis: Analysis,
    private readonly emit: (event: HostEvent) => void,
  ) {}

  find(id: JobId): Job | undefined {
    return [...this.lanes.values()].find((job) => job.id === id);
  }

  cancel(...lanes: Lane[]): void {
    for (const lane of lanes) this.lanes.get(lane)?.cancel();
  }

  cancelAll(): void {
    this.cancel(...this.lanes.keys());
    for (const track of this.decoding) track.cancel();
  }

  open({ id, role, source }: CommandOf<'open'>): void {
    const job = this.start(role, id);
    job.run(
      () => openTrack(job, role, source, this.playback.sampleRate),
      (track) => {
        // A detection that is still running belongs to the old track.
        if (role === 'main') this.cancel('detect');
        this.playback.load(role, track);
        this.finishDecoding(job, role, track);
        return { type: 'opened', id, role, track: track.info };
      },
    );
  }

  detect({ id, span }: CommandOf<'detect'>): void {
    const { isLive, tracks, threads, sampleRate } = this.playback;
    const { main } = tracks;
    if (!isLive && !main) return this.emit({ type: 'failed', id, code: 'noTrack' });

    this.cancel('detect', 'detectLive');
    const job = this.start(isLive ? 'detectLive' : 'detect', id);
    const report = proxy((fraction: number) => job.report(fraction));
    const listen = (taps = threads.openTap('key')) =>
      job.worker.detectInLiveInput(transfer(taps, [taps]), sampleRate, report);
    job.run(
      () => (main && !isLive ? job.worker.detectInTrack(main.share(), span, report) : listen()),
      (detection) => ({ type: 'detected', id, detection }),
    );
  }

  export(command: CommandOf<'export'>, edits: Pick<ExportInput, 'state' | 'harmony'>): void {
    const { id } = command;
    const { main, sidechain } = this.playback.tracks;
    if (!main) return this.emit({ type: 'failed', id, code: 'noTrack' });

    const job = this.start('export', id);
    job.run(
      () => {
        const gainDb = this.analysis.exportGainDb(edits.state, edits.harmony);
        return exportTrack(job, command, edits, gainDb, main, sidechain);
      },
      (exported) => exported,
    );
  }

  /** Keeps a track's decoder going after its job, and ends those of tracks that nothing reads now. */
  private finishDecoding(job: Job, role: TrackRole, track: SharedTrack): void {
    const { tracks } = this.playback;
    for (const other of this.lanes.has('export') ? [] : this.decoding) {
      if (other !== tracks.main && other !== tracks.sidechain) other.cancel();
    }
    this.decoding.add(track);
    job.keepWorkersUntil(track.finished);
    void track.finished.then((code) => {
      this.decoding.delete(track);
      if (code && tracks[role] === track) this.emit({ type: 'trackLost', role, code });
    });
  }

  private start(lane: Lane, id: JobId): Job {
    this.cancel(lane);
    const job = new Job(id, this.emit, () => {
      this.lanes.delete(lane);
      if (lane !== 'detectLive') return;
      this.playback.threads.tell({ type: 'tap', listener: 'key', port: null });
    });
    this.lanes.set(lane, job);
    return job;
  }
}
