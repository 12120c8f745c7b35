import type { LiveErrorCode } from '../messages';
import { setAudioSession } from './output';

/** The processing meant for speech would make music mono, and fade it. */
const FOR_MUSIC: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
  channelCount: { ideal: 2 },
};

const ERROR_CODES: Record<string, LiveErrorCode | undefined> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'microphoneBusy',
  AbortError: 'microphoneBusy',
};

export class Microphone {
  private source: MediaStreamAudioSourceNode | null = null;
  private request = 0;

  constructor(
    private input: AudioNode,
    private readonly onLost: () => void,
  ) {}

  /** Gives `withdrawn` if `close` or another `open` came while the user was being asked. */
  async open(): Promise<'open' | 'withdrawn' | LiveErrorCode> {
    const request = ++this.request;
    setAudioSession('play-and-record');
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: FOR_MUSIC });
      if (request !== this.request) {
        stopTracks(stream);
        return 'withdrawn';
      }
      stream.getTracks().forEach((track) => (track.onended = this.onLost));
      this.connect(stream);
      return 'open';
    } catch (error) {
      if (request !== this.request) return 'withdrawn';
      this.close();
      return ERROR_CODES[(error as Error).name] ?? 'noMicrophone';
    }
  }

  /** Feeds another node from now on, which may be in another context. */
  moveTo(input: AudioNode): void {
    this.input = input;
    if (this.source) this.connect(this.source.mediaStream);
  }

  close(): void {
    this.request++;
    if (this.source) stopTracks(this.source.mediaStream);
    this.source?.disconnect();
    this.source = null;
    setAudioSession('playback');
  }

  private connect(stream: MediaStream): void {
    this.source = (this.input.context as AudioContext).createMediaStreamSource(stream);
    this.source.connect(this.input);
  }
}

const stopTracks = (stream: MediaStream): void =>
  stream.getTracks().forEach((track) => track.stop());
