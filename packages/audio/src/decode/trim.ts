import { JobError } from '../job-error';
import type { DecodedBlock } from '../track/store-track';
import { silentBlock } from '../track/track';
import { shortestSecOf, type Extent } from './probe';

/** Gives exactly the extent's frames. Silence at the end stands in for a packet that was dropped. */
export async function* trim(
  decoded: AsyncIterable<DecodedBlock>,
  { delaySec, durationSec }: Extent,
): AsyncGenerator<DecodedBlock> {
  let last: DecodedBlock | undefined;
  let position = 0;
  let frames = 0;
  for await (const { block, sampleRate } of decoded) {
    if (!last) {
      position = -Math.round(delaySec * sampleRate);
      frames = Math.round(durationSec * sampleRate);
    }
    const kept = block.map((samples) =>
      samples.subarray(Math.max(0, -position), frames - position),
    );
    yield (last = { block: kept, sampleRate });
    position += block[0].length;
    if (position >= frames) return;
  }
  if (!last) return;
  const { block, sampleRate } = last;
  if (position / sampleRate < shortestSecOf(durationSec)) throw new JobError('cutShort');
  yield { block: silentBlock(block.length, frames - Math.max(0, position)), sampleRate };
}
