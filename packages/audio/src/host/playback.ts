import type { HostEvent, PlayerStatus, StopReason, TrackRole } from '../messages';
import { Microphone } from './microphone';
import { Output, setAudioSession } from './output';
import type { SharedTrack } from './shared-track';
import { Threads } from './threads';

const STOPPED: PlayerStatus = { input: 'file', playing: false, monitoring: false };

/** What sounds: it owns the tracks, the devices and the status. */
export class Playback {
  readonly tracks: Partial<Record<TrackRole, SharedTrack>> = {};
  readonly threads: Threads;
  private readonly output = new Output(() => this.loseOutput());
  private readonly microphone: Microphone;
  private status = STOPPED;

  constructor(private readonly emit: (event: HostEvent) => void) {
    this.threads = new Threads(this.output.context, (event) => {
      if (event.type === 'ended') return this.endTrack();
      if (event.type !== 'quiet') return emit(event);
      if (!this.status.playing && !this.isLive) this.output.sleep();
    });
    this.microphone = new Microphone(this.threads.input, () => this.stop('microphoneLost'));
  }

  get sampleRate(): number {
    return this.output.context.sampleRate;
  }

  get isLive(): boolean {
    return this.status.input === 'live';
  }

  load(role: TrackRole, track: SharedTrack): void {
    if (role === 'main') this.stop();
    this.tracks[role] = track;
    this.threads.load(role, track);
  }

  closeSidechain(): void {
    delete this.tracks.sidechain;
    this.threads.closeSidechain();
  }

  play(): void {
    if (!this.tracks.main) return;
    this.endLive();
    setAudioSession('playback');
    this.output.wake();
    if (!this.status.playing) this.threads.tell({ type: 'play' });
    this.setStatus({ ...STOPPED, playing: true });
  }

  pause(): void {
    this.threads.tell({ type: 'pause' });
    this.setStatus({ ...this.status, playing: false });
  }

  async startLive(): Promise<void> {
    if (this.isLive) return this.emit({ type: 'status', status: this.status });
    const outcome = await this.microphone.open();
    if (outcome === 'withdrawn') return;
    if (outcome !== 'open') return this.emit({ type: 'liveFailed', code: outcome });
    this.output.wake();
    this.threads.tell({ type: 'pause' });
    this.threads.tell({ type: 'live', enabled: true });
    this.setStatus({ ...STOPPED, input: 'live' });
  }

  endLive(): void {
    this.microphone.close();
    if (!this.isLive) return;
    this.threads.tell({ type: 'live', enabled: false });
    this.setStatus(STOPPED);
  }

  monitor(enabled: boolean): void {
    if (!this.isLive) return;
    this.threads.tell({ type: 'monitor', enabled });
    this.setStatus({ ...this.status, monitoring: enabled });
  }

  close(): void {
    this.microphone.close();
    this.threads.close();
    this.output.close();
  }

  private stop(reason?: StopReason): void {
    this.endLive();
    this.pause();
    if (reason) this.emit({ type: 'stopped', reason });
  }

  private endTrack(): void {
    if (!this.status.playing) return;
    this.pause();
    this.emit({ type: 'stopped', reason: 'ended' });
  }

  private loseOutput(): void {
    if (this.output.context.state === 'closed') {
      return this.emit({ type: 'crashed', detail: 'The audio context was closed' });
    }
    if (this.status.playing || this.isLive) this.stop('interrupted');
    this.threads.tell({ type: 'halt' });
  }

  private setStatus(status: PlayerStatus): void {
    const fields = Object.keys(status) as (keyof PlayerStatus)[];
    if (fields.every((field) => status[field] === this.status[field])) return;
    this.status = status;
    this.emit({ type: 'status', status });
  }
}
