import { proxy, transfer } from 'comlink';
import { failureOf } from '../job-error';
import type { JobErrorCode, TrackInfo } from '../messages';
import type { OnStored } from '../track/store-track';
import { isStored, type Track, type TrackUpdate } from '../track/track';

/** A track as the page keeps it, which workers can read while another is still storing it. */
export class SharedTrack {
  /** Resolves when storing ends: with null, or with the cause if it failed. */
  readonly finished: Promise<JobErrorCode | null>;
  private readers: MessagePort[] = [];
  private outcome: TrackUpdate | null = null;

  private constructor(
    private track: Track,
    storing: Promise<Track>,
  ) {
    const stopped = new Promise<JobErrorCode>((resolve) => {
      this.cancel = () => resolve('cancelled');
    });
    this.finished = Promise.race([storing.catch((error) => failureOf(error).code), stopped]).then(
      (end) => {
        this.update(end);
        this.outcome = end;
        this.readers = [];
        return typeof end === 'string' ? end : null;
      },
    );
  }

  /** Resolves as soon as `store` has reported a first part, or has finished. */
  static from(store: (onStored: OnStored) => Promise<Track>): Promise<SharedTrack> {
    return new Promise((resolve, reject) => {
      let shared: SharedTrack | undefined;
      const onStored = (track: Track): void => {
        if (shared) shared.update(track);
        else resolve((shared = new SharedTrack(track, storing)));
      };
      const storing = store(proxy(onStored));
      storing.then((track) => shared ?? onStored(track), reject);
    });
  }

  /** Gives up on what is not stored yet. Whoever waits for it fails. */
  cancel = (): void => undefined;

  get info(): TrackInfo {
    return this.track.info;
  }

  get frames(): number {
    return this.track.frames;
  }

  /** A copy for one worker. Pass it as an argument of its own, or transfer `portsOf` it. */
  share(): Track {
    if (isStored(this.track)) return this.track;
    const { port1, port2 } = new MessageChannel();
    if (this.outcome) port1.postMessage(this.outcome);
    else this.readers.push(port1);
    return transfer({ ...this.track, updates: port2 }, [port2]);
  }

  private update(update: Track | JobErrorCode): void {
    if (this.outcome) return;
    if (typeof update !== 'string') this.track = update;
    for (const reader of this.readers) reader.postMessage(update satisfies TrackUpdate);
  }
}

export const portsOf = (...tracks: (Track | undefined)[]): MessagePort[] =>
  tracks.flatMap((track) => track?.updates ?? []);
