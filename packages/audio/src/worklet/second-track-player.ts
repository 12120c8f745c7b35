import { TrackMixer, type TrackMix } from '@musical-eq/core';
import type { PagedTrack } from './paged-track';
import type { Transport } from './transport';

/** Lets the second track be heard. One that is heard fades out before it is replaced or removed. */
export class SecondTrackPlayer {
  private readonly mixer: TrackMixer;
  private wanted = { mix: 'song' as TrackMix, aloneGainDb: 0 };
  /** What takes the track's place once it has faded out. */
  private next: { track: PagedTrack | null } | null = null;

  constructor(
    sampleRate: number,
    private readonly transport: Transport,
  ) {
    this.mixer = new TrackMixer(sampleRate);
  }

  load(track: PagedTrack | null): void {
    this.next?.track?.close();
    this.next = { track };
    this.update();
  }

  setMix(wanted: typeof this.wanted): void {
    this.wanted = wanted;
    this.update();
  }

  /** Ends the fades, when nothing sounds. */
  reset(): void {
    this.mixer.reset();
    this.update();
  }

  /** `block` is the second track's, if it is playing. The mix replaces `output`. */
  process(output: Float32Array[], block: Float32Array[] | undefined): void {
    if (block) this.mixer.process(output, block);
    if (this.next) this.update();
  }

  private update(): void {
    const { mixer, transport, wanted } = this;
    if (this.next && mixer.isSecondSilent) {
      transport.setSidechain(this.next.track);
      this.next = null;
    }
    mixer.set(transport.hasSidechain && !this.next ? wanted.mix : 'song', wanted.aloneGainDb);
  }
}
