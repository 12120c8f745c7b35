// MP3 goes through mpg123, because Chromium's decoder clips at full scale and WebKit's can't stream.
import { MPEGDecoder } from 'mpg123-decoder';
import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import { concatBytes } from '../riff';
import type { DecodedBlock } from '../track/store-track';
import { byteText, type FileBytes } from './file-bytes';
import { endOf, findFrame, listFrames, readXingHeader, type Mp3Frame } from './mp3-frames';
import { refuseTooLong, type Probe } from './probe';
import { blocksIn } from './stream-through';

/** How far into the file the first frames are looked for. */
const HEAD_BYTES = 2 ** 17;
/** A minute more than the length limit, at the highest bit rate. */
const MAX_BYTES = ((MAX_TRACK_MINUTES + 1) * 60 * 448_000) / 8;
const FRAMES_AT_ONCE = 64;

/** The frames' bytes, without what lies between them. */
function* joinFrames(bytes: Uint8Array, frames: Mp3Frame[]): Generator<Uint8Array> {
  for (let i = 0; i < frames.length; i += FRAMES_AT_ONCE) {
    const some = frames.slice(i, i + FRAMES_AT_ONCE);
    yield concatBytes(some.map((frame) => bytes.subarray(frame.offset, endOf(frame))));
  }
}

async function* decode(
  pieces: Iterable<Uint8Array>,
  channels: number,
): AsyncGenerator<DecodedBlock> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  for (const piece of pieces) {
    const { channelData, sampleRate } = decoder.decode(piece);
    yield* blocksIn({ channelData: channelData.slice(0, channels), sampleRate });
  }
}

/** Null unless the bytes are MPEG audio. */
export async function probeMp3(file: FileBytes): Promise<Probe | null> {
  const head = await file.read(0, HEAD_BYTES);
  const first = findFrame(head, 0);
  if (!first) return null;
  const { sampleRate } = first;
  const xing = readXingHeader(head, first);
  if (xing && xing.byteCount <= file.sizeBytes)
    refuseTooLong((xing.frameCount * first.length) / sampleRate);

  const bytes = await file.read(0, MAX_BYTES);
  const frames = listFrames(bytes, first).slice(xing ? 1 : 0);
  if (frames.length === 0) throw new JobError('cutShort');
  if (frames.some((frame) => frame.sampleRate !== sampleRate)) throw new JobError('formatChanges');

  // A file that was trimmed without re-encoding keeps its old header, but ends on a whole frame.
  const end = endOf(frames[frames.length - 1]);
  const endsCleanly = /^($|TAG|APE|ID3|LYR)/.test(byteText(bytes.subarray(end, end + 3)));
  if (xing && frames.length < xing.frameCount - 1 && !endsCleanly) throw new JobError('cutShort');

  const skip = xing?.skipAtStart ?? 0;
  const skipAtEnd = xing?.frameCount === frames.length ? xing.skipAtEnd : 0;
  const length = frames.reduce((sum, frame) => sum + frame.length, -skip - skipAtEnd);
  const channels = frames.some((frame) => frame.channels === 2) ? 2 : 1;
  const durationSec = length / sampleRate;
  return {
    facts: { sampleRate, channels, durationSec },
    async scan(onCoded) {
      for (const piece of joinFrames(bytes, frames)) onCoded(piece);
      return { delaySec: skip / sampleRate, durationSec };
    },
    stream: () => decode(joinFrames(bytes, frames), channels),
  };
}
