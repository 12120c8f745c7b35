/** How long the device may take to start. During a call it never does. */
const START_TIMEOUT_MS = 3000;

/** Tells iOS that this is music, which plays with the silent switch on. Others have no such API. */
export function setAudioSession(type: 'playback' | 'play-and-record'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

/** The audio device. It runs only while there is sound, to spare the battery and other apps. */
export class Output {
  readonly context = new AudioContext({ latencyHint: 'playback' });
  private wanted = false;
  private startTimer: ReturnType<typeof setTimeout> | undefined;

  /** `onLost` is called when the device stops, or does not start, while it is wanted. */
  constructor(private readonly onLost: () => void) {
    this.context.onstatechange = () => {
      if (this.startTimer === undefined) this.check();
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
      this.check();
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

  private check(): void {
    if (!this.wanted || this.context.state === 'running') return;
    this.wanted = false;
    this.onLost();
  }
}
