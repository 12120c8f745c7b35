import { readAtRate } from '../track/resample';
import type { Track } from '../track/track';
import { PAGE_FRAMES, type Page, type PageRequest } from '../worklet/wire';

/** Answers the worklet's requests for pages of a track. */
export function servePages(
  port: MessagePort,
  track: Track,
  sampleRate: number,
  onError: (error: unknown) => void,
): void {
  const serve = async (index: number) => {
    const block = await readAtRate(track, sampleRate, index * PAGE_FRAMES, PAGE_FRAMES);
    const buffers = block.map((samples) => samples.buffer);
    port.postMessage({ index, block } satisfies Page, buffers);
  };
  port.onmessage = ({ data }: MessageEvent<PageRequest>) => serve(data).catch(onError);
}
