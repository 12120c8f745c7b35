/** How long the device may take to start. During a call it never does. */
const START_TIMEOUT_MS = 3000;
/** A lower rate is a Bluetooth headset's in a call. A context would keep it after the call. */
const MIN_MUSIC_RATE = 44_100;
const USUAL_RATE = 48_000;

/** On Android, `playback` is the power-saving path, with deep buffers. */
export type Latency = 'playback' | 'interactive';

/** Tells iOS that this is music, which plays with the silent switch on. Others have no such API. */
export function setAudioSession(type: 'playback' | 'play-and-record'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

/** The audio device. It runs only while there is sound, to spare the battery and other apps. */
export class Output {
  readonly context: AudioContext;
  /** It was opened on a call's narrow route, so it should be opened again before it next sounds. */
  readonly openedInCall: boolean;
  private wanted = false;
  private startTimer: ReturnType<typeof setTimeout> | undefined;

  /**
   * `onLost` is called when the device stops, or does not start, while it is wanted. With no
   * `sampleRate` it runs at the device's own, if that is fit for music.
   */
  constructor(
    readonly latency: Latency,
    private readonly onLost: (how: 'stopped' | 'neverStarted') => void,
    sampleRate?: number,
  ) {
    const context = new AudioContext({ latencyHint: latency });
    this.openedInCall = context.sampleRate < MIN_MUSIC_RATE;
    sampleRate ??= this.openedInCall ? USUAL_RATE : context.sampleRate;
    if (sampleRate === context.sampleRate) this.context = context;
    else {
      void context.close();
      this.context = new AudioContext({ latencyHint: latency, sampleRate });
    }
    this.context.onstatechange = () => {
      if (this.startTimer === undefined) this.check('stopped');
    };
    this.sleep();
  }

  wake(): void {
    this.wanted = true;
    clearTimeout(this.startTimer);
    const timer = setTimeout(() => settle(), START_TIMEOUT_MS);
    const settle = () => {
      clearTimeout(timer);
      if (this.startTimer !== timer) return;
      this.startTimer = undefined;
      this.check('neverStarted');
    };
    this.startTimer = timer;
    this.context.resume().then(settle, settle);
  }

  sleep(): void {
    this.wanted = false;
    if (this.context.state !== 'closed') void this.context.suspend();
  }

  close(): void {
    this.wanted = false;
    if (this.context.state !== 'closed') void this.context.close();
  }

  private check(how: 'stopped' | 'neverStarted'): void {
    if (!this.wanted || this.context.state === 'running') return;
    this.wanted = false;
    this.onLost(how);
  }
}
