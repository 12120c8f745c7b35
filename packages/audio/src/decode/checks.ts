import { JobError } from '../job-error';
import type { Track } from '../track/track';
import type { FileFacts } from './probe';
import type { FileBytes } from './file-bytes';

/** Writers that can't seek back leave a size near 2 or 4 GiB, in place of the real one. */
const PLACEHOLDER_BYTES = 0x7f000000;
/** Some writers count the header, or a padding byte that they leave out. */
const MISCOUNT_BYTES = 64;

/** WAV and AIFF begin with their own size. Decoders read what is there, and report no shortfall. */
export async function refuseShortOfStatedSize(file: FileBytes): Promise<void> {
  const head = new Uint8Array(24);
  head.set(await file.read(0, head.length));
  const view = new DataView(head.buffer);
  const statedBytes = {
    RIFF: view.getUint32(4, true),
    RIFX: view.getUint32(4),
    FORM: view.getUint32(4),
    RF64: view.getUint32(20, true),
  }[String.fromCharCode(...head.subarray(0, 4))];
  if (statedBytes === undefined || statedBytes >= PLACEHOLDER_BYTES) return;
  if (statedBytes > file.sizeBytes + MISCOUNT_BYTES) throw new JobError('cutShort');
}

/** The margin allows for encoder padding, and for lengths that are worked out from a bit rate. */
export function refuseShortOfStatedLength(track: Track, { durationSec }: FileFacts): void {
  if (durationSec === null) return;
  if (track.info.durationSec < 0.98 * durationSec - 0.15) throw new JobError('cutShort');
}
