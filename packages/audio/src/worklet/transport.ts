import { clamp } from '@musical-eq/core';
import type { LoopRegion } from '../messages';
import { Crossfade } from './crossfade';
import { Fade, FADE_SEC } from './fade';
import { planTurn, type LoopTurn } from './loop-turn';
import type { PagedTrack } from './paged-track';
import { PAGE_FRAMES } from './wire';

/** Playback goes on only with this many frames in hand, which leaves time to fade out. */
const MARGIN_FRAMES = PAGE_FRAMES / 4;

/** Play, pause, seek and loop over the main track and its sidechain. Every move is faded. */
export class Transport {
  playing = false;
  private loops = false;
  private region: LoopRegion | null = null;
  /** Null when the whole track loops, or nothing does. */
  private turn: LoopTurn | null = null;
  private main: PagedTrack | null = null;
  private sidechain: PagedTrack | null = null;
  private frame = 0;
  /** Where playback goes once the fade has shut. */
  private next: { track: PagedTrack; frame: number } | null = null;
  private readonly fade: Fade;
  private readonly mainCrossfade: Crossfade;
  private readonly sidechainCrossfade: Crossfade;

  constructor(
    private readonly sampleRate: number,
    private readonly onEnded: () => void,
  ) {
    this.fade = new Fade(sampleRate);
    this.mainCrossfade = new Crossfade(Math.ceil(FADE_SEC * sampleRate));
    this.sidechainCrossfade = new Crossfade(this.mainCrossfade.frames);
  }

  get positionSec(): number {
    // A loop restarts one crossfade before its region. Reporting that time would flash the key
    // and the chord from before the region.
    const earliest = this.turn && this.mainCrossfade.isRunning ? this.turn.start : 0;
    return (this.next?.frame ?? Math.max(earliest, this.frame)) / this.sampleRate;
  }

  get isSounding(): boolean {
    return this.playing || !this.fade.isShut;
  }

  get hasSidechain(): boolean {
    return this.sidechain !== null;
  }

  takeFilePeak(): number {
    return this.main?.takeFilePeak() ?? 0;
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

  setLoop(enabled: boolean, region: LoopRegion | null): void {
    this.loops = enabled;
    this.region = enabled ? region : null;
    this.planLoop();
    this.settle();
  }

  halt(): void {
    this.playing = false;
    this.fade.jump(false);
    this.settle();
  }

  /** Writes the next block of each track into stereo blocks that are silent. */
  read(sound: Float32Array[], sidechainBlock: Float32Array[]): void {
    this.settle();
    const { main, fade } = this;
    if (!main || !this.isSounding) return;
    if (fade.isShut) {
      if (!this.isLoaded(main, this.frame)) return;
      if (this.sidechain && !this.isLoaded(this.sidechain, this.frame)) return;
      // A track's own start needs no fade, and one would blunt its first beat.
      if (this.frame === 0) fade.jump(true);
    }

    // If the worker falls behind, playback fades out and waits for it.
    const open = this.playing && !this.next && this.isLoaded(main, this.frame);
    const complete = this.copy(main, sound, sidechainBlock);
    if (!open || !fade.isOpen) fade.apply([...sound, ...sidechainBlock], open);
    if (!complete) fade.jump(false);
  }

  /** Whether there is enough in hand to play on from a frame, and then to fade out. */
  private isLoaded(track: PagedTrack, frame: number): boolean {
    const frames = this.main?.frames ?? 1;
    const ahead = frame + MARGIN_FRAMES;
    if (!track.has(frame) || !track.has(Math.min(ahead, frames - 1))) return false;
    return this.turn !== null || track.has(ahead % frames);
  }

  /** Where playback jumps next. Past a loop region, it returns to the region at the track's end. */
  private jumpFrame(main: PagedTrack): number {
    if (!this.turn) return main.frames;
    if (this.frame <= this.turn.from) return this.turn.from;
    return Math.max(this.frame, main.frames - 2 * this.mainCrossfade.frames);
  }

  /** False if the track has ended. */
  private copy(main: PagedTrack, sound: Float32Array[], sidechainBlock: Float32Array[]): boolean {
    for (let at = 0; at < sound[0].length;) {
      if (this.turn && !this.next && this.frame === this.jumpFrame(main)) {
        this.takeTurn(main, this.turn);
      }
      const stopFrame = this.next ? main.frames : this.jumpFrame(main);
      const count = Math.min(sound[0].length - at, stopFrame - this.frame);
      main.copy(this.frame, count, sound, at);
      this.sidechain?.copy(this.frame, count, sidechainBlock, at);
      this.mainCrossfade.mix(sound, at, count);
      this.sidechainCrossfade.mix(sidechainBlock, at, count);
      at += count;
      this.frame = (this.frame + count) % main.frames;
      if (this.frame > 0 || this.loops) continue;
      if (this.playing && !this.next) {
        this.playing = false;
        this.onEnded();
      }
      return false;
    }
    return true;
  }

  private takeTurn(main: PagedTrack, { to, start }: LoopTurn): void {
    const { frame, mainCrossfade, sidechainCrossfade } = this;
    const { frames } = mainCrossfade;
    const hasOutgoing = frame + frames <= main.frames && main.has(frame + frames - 1);
    if (mainCrossfade.isRunning || !hasOutgoing || !this.isLoaded(main, to)) {
      // The region was set a moment ago, or its pages are late: fade out and in, as a seek does.
      // Frame 0 would come in with no fade.
      this.next = { track: main, frame: Math.max(1, start) };
      return;
    }
    this.clearCrossfades();
    main.copy(frame, frames, mainCrossfade.outgoing, 0);
    this.sidechain?.copy(frame, frames, sidechainCrossfade.outgoing, 0);
    mainCrossfade.begin();
    sidechainCrossfade.begin();
    this.frame = to;
  }

  private clearCrossfades(): void {
    this.mainCrossfade.clear();
    this.sidechainCrossfade.clear();
  }

  private planLoop(): void {
    const { region, main, sampleRate } = this;
    this.turn =
      region && main && planTurn(region, sampleRate, main.frames, this.mainCrossfade.frames);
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
      this.clearCrossfades();
      this.planLoop();
    }
    if (!this.main) return;
    const lastFrame = Math.min(this.jumpFrame(this.main) + MARGIN_FRAMES, this.main.frames - 1);
    const restartFrame = this.turn?.to ?? 0;
    this.main.prepare(this.frame, lastFrame, restartFrame);
    this.sidechain?.prepare(this.frame, lastFrame, restartFrame);
  }
}
