import { readAtRate } from '../track/resample';
import { isStored, nextUpdate, type Block, type Track } from '../track/track';
import { PAGE_FRAMES, type Page, type PageRequest } from '../worklet/wire';

const never = () => new Promise<never>(() => undefined);

/** Answers the worklet's requests for pages of a track. */
export function servePages(
  port: MessagePort,
  track: Track,
  sampleRate: number,
  onError: (error: unknown) => void,
): void {
  /** A page that is not decoded yet comes back empty, so that waiting for it holds up no seek. */
  async function readPage(index: number): Promise<Block> {
    // One page more covers the resampler's reach.
    const end = ((index + 2) * PAGE_FRAMES * track.info.sampleRate) / sampleRate;
    // If decoding fails, the page tells the app.
    if (!isStored(track, end)) await nextUpdate(track).catch(never);
    if (!isStored(track, end)) return [];
    return readAtRate(track, sampleRate, index * PAGE_FRAMES, PAGE_FRAMES);
  }

  const serve = async (index: number) => {
    const block = await readPage(index);
    const buffers = block.map((samples) => samples.buffer);
    port.postMessage({ index, block } satisfies Page, buffers);
  };
  port.onmessage = ({ data }: MessageEvent<PageRequest>) => serve(data).catch(onError);
}
