import { PAGE_FRAMES, type Page, type PageRequest } from './wire';

/** About four seconds: enough to ride out a worker that is starved or busy. */
const PAGES_AHEAD = 12;
/** Few, so that a burst of seeks leaves the worker no backlog. */
const MAX_REQUESTS = 2;

const pageOf = (frame: number) => Math.floor(frame / PAGE_FRAMES);

/** The few pages of a track that playback needs next, fetched from the stream worker. */
export class PagedTrack {
  private readonly pages = new Map<number, Page>();
  private readonly requested = new Set<number>();
  private wanted: number[] = [];
  private lastPage = 0;
  private restartPage = 0;
  private filePeak = 0;

  constructor(
    readonly frames: number,
    private readonly port: MessagePort,
  ) {
    port.onmessage = ({ data }: MessageEvent<Page>) => {
      this.requested.delete(data.index);
      // An empty page is not decoded yet, and is asked for again.
      if (data.block.length > 0) this.pages.set(data.index, data);
      this.request();
    };
  }

  /** Asks for the pages from `frame` to `lastFrame`, and then for those from `restartFrame` on. */
  prepare(frame: number, lastFrame: number, restartFrame: number): void {
    const first = pageOf(frame);
    const last = pageOf(lastFrame);
    const restart = pageOf(restartFrame);
    if (first === this.wanted[0] && last === this.lastPage && restart === this.restartPage) return;
    this.lastPage = last;
    this.restartPage = restart;
    this.wanted = [first];
    for (let page = first; this.wanted.length < PAGES_AHEAD;) {
      page = page < last ? page + 1 : restart;
      this.wanted.push(page);
    }
    this.request();
  }

  has(frame: number): boolean {
    return this.pages.has(pageOf(frame));
  }

  /** Copies frames into a stereo block, if their pages are here. A mono track goes to both channels. */
  copy(frame: number, count: number, into: Float32Array[], at: number): void {
    for (let done = 0; done < count;) {
      const page = this.pages.get(pageOf(frame + done));
      const from = (frame + done) % PAGE_FRAMES;
      const length = Math.min(count - done, PAGE_FRAMES - from);
      for (let channel = 0; page && channel < 2; channel++) {
        const samples = page.block[Math.min(channel, page.block.length - 1)];
        for (let i = 0; i < length; i++) into[channel][at + done + i] = samples[from + i];
      }
      this.filePeak = Math.max(this.filePeak, page?.filePeak ?? 0);
      done += length;
    }
  }

  /** The file's highest sample in the pages that were copied from since the last call. */
  takeFilePeak(): number {
    const { filePeak } = this;
    this.filePeak = 0;
    return filePeak;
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
    return spent.flatMap(([, { block }]) => block.map((samples) => samples.buffer));
  }
}
