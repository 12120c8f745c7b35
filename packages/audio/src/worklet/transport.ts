import { clamp } from '@musical-eq/core';
import { Fade } from './fade';
import type { PagedTrack } from './paged-track';
import { PAGE_FRAMES } from './wire';

/** Play, pause, seek and loop over the main track and its sidechain. Every move is faded. */
export class Transport {
  playing = false;
  loop = false;
  private main: PagedTrack | null = null;
  private sidechain: PagedTrack | null = null;
  private frame = 0;
  /** Where playback goes once the fade has shut. */
  private next: { track: PagedTrack; frame: number } | null = null;
  private readonly fade: Fade;

  constructor(
    private readonly sampleRate: number,
    private readonly onEnded: () => void,
  ) {
    this.fade = new Fade(sampleRate);
  }

  get positionSec(): number {
    return (this.next?.frame ?? this.frame) / this.sampleRate;
  }

  get isSounding(): boolean {
    return this.playing || !this.fade.isShut;
  }

  get hasSidechain(): boolean {
    return this.sidechain !== null;
  }

  load(track: PagedTrack): void {
    this.playing = false;
    if (this.next && this.next.track !== this.main) this.next.track.close();
    this.moveTo(track, 0);
  }

  setSidechain(track: PagedTrack | null): void {
    this.sidechain?.close();
    this.sidechain = track;
    this.settle();
  }

  seek(positionSec: number): void {
    const track = this.next?.track ?? this.main;
    if (!track) return;
    this.moveTo(track, clamp(Math.round(positionSec * this.sampleRate) || 0, 0, track.frames - 1));
  }

  halt(): void {
    this.playing = false;
    this.fade.jump(false);
    this.settle();
  }

  /** Writes the next block of each track into stereo blocks that are silent. */
  read(sound: Float32Array[], sidechainBlock: Float32Array[]): void {
    this.settle();
    const { main, sidechain, fade } = this;
    if (!main || !this.isSounding) return;
    if (fade.isShut) {
      if (!this.isLoaded(main) || (sidechain && !this.isLoaded(sidechain))) return;
      // A track's own start needs no fade, and one would blunt its first beat.
      if (this.frame === 0) fade.jump(true);
    }

    // If the worker falls behind, playback fades out and waits for it.
    const open = this.playing && !this.next && this.isLoaded(main);
    const complete = this.copy(main, sound, sidechainBlock);
    fade.apply(sound, open);
    if (!complete) fade.jump(false);
  }

  /** Whether there is enough in hand to play on, and then to fade out. */
  private isLoaded(track: PagedTrack): boolean {
    const loopFrames = this.main?.frames ?? 1;
    const ahead = this.frame + PAGE_FRAMES / 4;
    const beforeTurn = Math.min(ahead, loopFrames - 1);
    return track.has(this.frame) && track.has(beforeTurn) && track.has(ahead % loopFrames);
  }

  /** False if the track has ended. */
  private copy(main: PagedTrack, sound: Float32Array[], sidechainBlock: Float32Array[]): boolean {
    for (let at = 0; at < sound[0].length;) {
      const pageLeft = PAGE_FRAMES - (this.frame % PAGE_FRAMES);
      const count = Math.min(sound[0].length - at, pageLeft, main.frames - this.frame);
      main.copy(this.frame, count, sound, at);
      this.sidechain?.copy(this.frame, count, sidechainBlock, at);
      at += count;
      this.frame = (this.frame + count) % main.frames;
      if (this.frame > 0 || this.loop) continue;
      if (this.playing && !this.next) {
        this.playing = false;
        this.onEnded();
      }
      return false;
    }
    return true;
  }

  private moveTo(track: PagedTrack, frame: number): void {
    this.next = { track, frame };
    this.settle();
  }

  /** Makes a waiting move once it can't be heard, and keeps the pages ahead coming. */
  private settle(): void {
    if (this.next && this.fade.isShut) {
      if (this.next.track !== this.main) this.main?.close();
      this.main = this.next.track;
      this.frame = this.next.frame;
      this.next = null;
    }
    if (!this.main) return;
    this.main.prepare(this.frame, this.main.frames);
    this.sidechain?.prepare(this.frame, this.main.frames);
  }
}
