import { framesAtRate, readAtRate } from '../track/resample';
import { isStored, nextUpdate, readFrames, type Block, type Track } from '../track/track';
import { PAGE_FRAMES, type Page, type PageRequest } from '../worklet/wire';

const never = () => new Promise<never>(() => undefined);

function peakOf(block: Block): number {
  let peak = 0;
  for (const samples of block)
    for (let i = 0; i < samples.length; i++) peak = Math.max(peak, Math.abs(samples[i]));
  return peak;
}

/** Answers the worklet's requests for pages of a track. */
export function servePages(
  port: MessagePort,
  track: Track,
  sampleRate: number,
  onError: (error: unknown) => void,
): void {
  const fileFramesPerPage = (PAGE_FRAMES * track.frames) / framesAtRate(track, sampleRate);

  /** A page that is not decoded yet comes back empty, so that waiting for it holds up no seek. */
  async function readPage(index: number): Promise<Page> {
    // One page more covers the resampler's reach.
    const end = (index + 2) * fileFramesPerPage;
    // If decoding fails, the page tells the app.
    if (!isStored(track, end)) await nextUpdate(track).catch(never);
    if (!isStored(track, end)) return { index, block: [], filePeak: 0 };
    const [block, original] = await Promise.all([
      readAtRate(track, sampleRate, index * PAGE_FRAMES, PAGE_FRAMES),
      readFrames(track, Math.floor(index * fileFramesPerPage), Math.ceil(fileFramesPerPage) + 1),
    ]);
    return { index, block, filePeak: peakOf(original) };
  }

  const serve = async (index: number) => {
    const page = await readPage(index);
    const buffers = page.block.map((samples) => samples.buffer);
    port.postMessage(page, buffers);
  };
  port.onmessage = ({ data }: MessageEvent<PageRequest>) => serve(data).catch(onError);
}
