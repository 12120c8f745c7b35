// MP3 goes through mpg123, because Chromium's decoder clips at full scale and WebKit's can't stream.
import { MPEGDecoder } from 'mpg123-decoder';
import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import { concatBytes } from '../riff';
import type { DecodedBlock } from '../track/store-track';
import { silentBlock, type Block } from '../track/track';
import { byteText, type FileBytes } from './file-bytes';
import { endOf, findFrame, listFrames, readXingHeader } from './mp3-frames';
import { refuseTooLong, type Probe } from './probe';

/** How far into the file the first frames are looked for. */
const HEAD_BYTES = 2 ** 17;
/** A minute more than the length limit, at the highest bit rate. */
const MAX_BYTES = ((MAX_TRACK_MINUTES + 1) * 60 * 448_000) / 8;
const FRAMES_AT_ONCE = 64;

/** Gives exactly `length` samples a channel, from `skip` on. */
async function* decodePackets(
  packets: Uint8Array[],
  {
    sampleRate,
    channels,
    skip,
    length,
  }: Record<'sampleRate' | 'channels' | 'skip' | 'length', number>,
): AsyncGenerator<DecodedBlock> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  let position = -skip;
  for (let i = 0; i < packets.length && position < length; i += FRAMES_AT_ONCE) {
    const { channelData, samplesDecoded } = decoder.decode(
      concatBytes(packets.slice(i, i + FRAMES_AT_ONCE)),
    );
    const kept = (samples: Float32Array) =>
      samples.subarray(Math.max(0, -position), length - position);
    if (samplesDecoded > 0)
      yield { block: channelData.slice(0, channels).map(kept) as Block, sampleRate };
    position += samplesDecoded;
  }
  // The decoder drops a frame that is damaged.
  if (position < length)
    yield { block: silentBlock(channels, length - Math.max(0, position)), sampleRate };
}

/** Null unless the bytes are MPEG audio. They are all read here, so decoding needs the file no more. */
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
  const packets = frames.map((frame) => bytes.subarray(frame.offset, endOf(frame)));
  return {
    facts: { sampleRate, channels, durationSec: length / sampleRate },
    exactFrames: length,
    async *readCoded() {
      for (let i = 0; i < packets.length; i += FRAMES_AT_ONCE)
        yield concatBytes(packets.slice(i, i + FRAMES_AT_ONCE));
    },
    stream: () => decodePackets(packets, { sampleRate, channels, skip, length }),
  };
}
