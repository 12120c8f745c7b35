import type { Block } from '../track/track';
import { PAGE_FRAMES, type Page, type PageRequest } from './wire';

/** About four seconds: enough to ride out a worker that is starved or busy. */
const PAGES_AHEAD = 12;
/** Few, so that a burst of seeks leaves the worker no backlog. */
const MAX_REQUESTS = 2;

/** The few pages of a track that playback needs next, fetched from the stream worker. */
export class PagedTrack {
  private readonly pages = new Map<number, Block>();
  private readonly requested = new Set<number>();
  private wanted: number[] = [];
  private loopFrames = 0;

  constructor(
    readonly frames: number,
    private readonly port: MessagePort,
  ) {
    port.onmessage = ({ data }: MessageEvent<Page>) => {
      this.requested.delete(data.index);
      // An empty page is not decoded yet, and is asked for again.
      if (data.block.length > 0) this.pages.set(data.index, data.block);
      this.request();
    };
  }

  /** Asks for the pages from a frame on, and for those after the turn of a loop. */
  prepare(frame: number, loopFrames: number): void {
    const first = Math.floor(frame / PAGE_FRAMES);
    if (first === this.wanted[0] && loopFrames === this.loopFrames) return;
    const loopPages = Math.ceil(loopFrames / PAGE_FRAMES);
    this.loopFrames = loopFrames;
    this.wanted = Array.from({ length: PAGES_AHEAD }, (_, ahead) => (first + ahead) % loopPages);
    this.request();
  }

  has(frame: number): boolean {
    return this.pages.has(Math.floor(frame / PAGE_FRAMES));
  }

  /** Copies frames of one page into a stereo block. A mono track goes to both sides. */
  copy(frame: number, count: number, into: Float32Array[], at: number): void {
    const page = this.pages.get(Math.floor(frame / PAGE_FRAMES));
    if (!page) return;
    const from = frame % PAGE_FRAMES;
    for (let side = 0; side < 2; side++) {
      const samples = page[Math.min(side, page.length - 1)];
      for (let i = 0; i < count; i++) into[side][at + i] = samples[from + i];
    }
  }

  close(): void {
    this.port.close();
  }

  private request(): void {
    for (const index of this.wanted) {
      if (this.requested.size === MAX_REQUESTS) return;
      if (this.pages.has(index) || this.requested.has(index)) continue;
      this.requested.add(index);
      this.port.postMessage(index satisfies PageRequest, this.takeSpent());
    }
  }

  /** Spent pages leave with a request, so that the audio thread never has to collect them. */
  private takeSpent(): ArrayBuffer[] {
    const spent = [...this.pages].filter(([index]) => !this.wanted.includes(index));
    for (const [index] of spent) this.pages.delete(index);
    return spent.flatMap(([, block]) => block.map((samples) => samples.buffer));
  }
}
