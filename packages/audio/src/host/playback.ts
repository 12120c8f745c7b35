import type { HostEvent, PlayerStatus, StopReason, TrackRole } from '../messages';
import { onUnplugged } from './device-watch';
import { DropoutDetector } from './dropout-detector';
import { Microphone } from './microphone';
import { Output, setAudioSession, type Latency } from './output';
import type { SharedTrack } from './shared-track';
import { Threads } from './threads';

const STOPPED: PlayerStatus = { input: 'file', playing: false, monitoring: false };

/** What sounds: it owns the tracks, the devices and the status. */
export class Playback {
  readonly tracks: Partial<Record<TrackRole, SharedTrack>> = {};
  readonly threads: Threads;
  private output = this.openOutput('playback');
  private readonly microphone: Microphone;
  private status = STOPPED;
  private positionSec = 0;
  private keysInUse = false;
  private dropouts = new DropoutDetector();
  /** Low latency has been tried on this device, and the sound dropped out. */
  private tooSlow = false;
  private stopWatchingDevices: (() => void) | undefined;

  constructor(private readonly emit: (event: HostEvent) => void) {
    this.threads = new Threads(this.output.context, (event) => {
      if (event.type === 'ended') return this.endTrack();
      if (event.type === 'frame') this.followFrame(event.positionSec);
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
    if (!this.status.playing) this.prepareOutput(this.keysInUse);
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
    this.threads.tell({ type: 'pause' });
    this.threads.tell({ type: 'live', enabled: true });
    this.setStatus({ ...STOPPED, input: 'live' });
    this.prepareOutput(true);
    this.output.wake();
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

  /** Going back to deep buffers waits for the next Play, since a change leaves a short gap. */
  wantLowLatency(enabled: boolean): void {
    this.keysInUse = enabled;
    if (enabled) this.prepareOutput(true);
  }

  interrupt(): void {
    if (this.status.playing || this.isLive) this.stop('interrupted');
  }

  close(): void {
    this.stopWatchingDevices?.();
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

  private openOutput(latency: Latency, sampleRate?: number): Output {
    return new Output(latency, (how) => this.loseOutput(how), sampleRate);
  }

  /** A context keeps the latency that it was made with, so another latency takes a new context. */
  private prepareOutput(lowLatency: boolean): void {
    const latency = lowLatency && !this.tooSlow ? 'interactive' : 'playback';
    const old = this.output;
    if (latency === old.latency && !old.openedInCall) return;
    this.output = this.openOutput(latency, this.sampleRate);
    old.close();
    this.dropouts = new DropoutDetector();
    this.threads.moveTo(this.output.context, this.tracks, this.positionSec);
    this.microphone.moveTo(this.threads.input);
    if (this.status.playing) this.threads.tell({ type: 'play' });
    if (this.status.playing || this.isLive) this.output.wake();
  }

  private followFrame(positionSec: number): void {
    this.positionSec = positionSec;
    const { latency, context } = this.output;
    if (latency === 'playback' || context.state !== 'running') return;
    if (!this.dropouts.read(performance.now() / 1000, context.currentTime)) return;
    this.tooSlow = true;
    this.prepareOutput(false);
  }

  private loseOutput(how: 'stopped' | 'neverStarted'): void {
    // After a lock or a call, iOS may never start this context again, or any other in this page.
    if (how === 'neverStarted' || this.output.context.state === 'closed') {
      return this.emit({
        type: 'crashed',
        detail: `The audio context is ${this.output.context.state}`,
      });
    }
    this.interrupt();
    this.threads.tell({ type: 'halt' });
  }

  private setStatus(status: PlayerStatus): void {
    const fields = Object.keys(status) as (keyof PlayerStatus)[];
    if (fields.every((field) => status[field] === this.status[field])) return;
    this.status = status;
    this.stopWatchingDevices?.();
    // Stop when headphones are unplugged: the speaker would take over, and could howl.
    if (status.playing || status.monitoring)
      this.stopWatchingDevices = onUnplugged(() => this.interrupt());
    this.emit({ type: 'status', status });
  }
}
