import {
  ADTS,
  AudioSampleSink,
  CustomSource,
  EncodedPacketSink,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';
import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import type { DecodedBlock } from '../track/store-track';
import { silentBlock } from '../track/track';
import { readSignature, type FileBytes } from './file-bytes';
import type { Probe } from './probe';

/**
 * Up to this size a compressed file goes to the platform's whole-file decoder, which trims the
 * encoder's padding so that loops are gapless, but needs several times the track's size in memory.
 */
const WHOLE_FILE_BYTES = 120 * 2 ** 20;
/** WebKit's streaming decoder crashes the page on AAC (seen in WebKitGTK 2.50), so it is not used. */
const IS_WEBKIT = /AppleWebKit(?!.*Chrome\/)/.test(navigator.userAgent);
/** Every platform decodes these, so a failure is the file's fault. */
const UNIVERSAL_CODECS: unknown[] = ['mp3', 'aac', 'flac'];

async function* streamTrack(track: InputAudioTrack): AsyncGenerator<DecodedBlock> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const { sampleRate, numberOfChannels, numberOfFrames, timestamp } = sample;
    // Frames before time 0 only prime the decoder.
    const frameOffset = Math.max(0, Math.round(-timestamp * sampleRate));
    if (frameOffset < numberOfFrames) {
      const block = silentBlock(numberOfChannels, numberOfFrames - frameOffset);
      block.forEach((samples, planeIndex) =>
        sample.copyTo(samples, { format: 'f32-planar', planeIndex, frameOffset }),
      );
      yield { block, sampleRate };
    }
    sample.close();
  }
}

const openInput = (file: FileBytes, sizeBytes = file.sizeBytes): Input =>
  new Input({
    formats: [WAVE, MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS],
    source: new CustomSource({
      getSize: () => sizeBytes,
      read: file.read,
      prefetchProfile: 'fileSystem',
    }),
  });

/**
 * For an MP3 file with no header frame, Mediabunny guesses the length from the file's size and the
 * first bit rate, and can be several times off. A guess shows by changing with the size.
 */
async function statedDurationSec(file: FileBytes, track: InputAudioTrack): Promise<number | null> {
  const durationSec = await track.getDurationFromMetadata();
  if ((await track.input.getFormat()) !== MP3) return durationSec;
  const shortened = openInput(file, Math.ceil(0.9 * file.sizeBytes));
  const shortenedSec = await shortened.getDurationFromMetadata().catch(() => null);
  return shortenedSec === durationSec ? durationSec : null;
}

/** Counts packets, and stops just past the length limit. */
async function countedDurationSec(track: InputAudioTrack): Promise<number> {
  const pastLimitSec = (MAX_TRACK_MINUTES + 1) * 60;
  const last = await new EncodedPacketSink(track).getPacket(pastLimitSec, { metadataOnly: true });
  return last ? last.timestamp + last.duration : 0;
}

/** Mediabunny takes the samples of a RIFX file as little-endian, which makes loud noise of them. */
async function readAsBigEndian(track: InputAudioTrack): Promise<void> {
  const config = await track.getDecoderConfig();
  if (!config || !/^pcm-[sf]\d\d$/.test(config.codec)) return;
  track.getDecoderConfig = async () => ({ ...config, codec: `${config.codec}be` });
}

/** WAV and the common compressed formats. Null for any other file. */
export async function probeMedia(file: FileBytes): Promise<Probe | null> {
  const input = openInput(file);
  if (!(await input.canRead())) return null;

  const track = await input.getPrimaryAudioTrack();
  if (!track && (await input.getPrimaryVideoTrack())) throw new JobError('notAudio');
  if (!track) throw new Error('The file has no track of a known kind');
  if ((await readSignature(file)) === 'RIFX') await readAsBigEndian(track);

  const statedSec = await statedDurationSec(file, track);
  const durationSec = statedSec || (await countedDurationSec(track));
  const sampleRate = await track.getSampleRate();
  const samples = durationSec * sampleRate * (await track.getNumberOfChannels());
  const bytes = Math.max(file.sizeBytes, samples * Float32Array.BYTES_PER_ELEMENT);
  const codec = await track.getCodec();
  const isPcm = (await input.getFormat()) === WAVE || codec?.startsWith('pcm-');
  const wantsStream = isPcm || (bytes > WHOLE_FILE_BYTES && !IS_WEBKIT);
  const isDecodable = await track.canDecode();
  return {
    facts: {
      sampleRate,
      durationSec,
      // A film's stated length may be its picture's.
      statesDuration: Boolean(statedSec) && !(await input.getPrimaryVideoTrack()),
      ifUndecodable:
        UNIVERSAL_CODECS.includes(codec) || isDecodable ? 'cutShort' : 'unsupportedFormat',
    },
    stream: wantsStream && isDecodable ? () => streamTrack(track) : undefined,
  };
}
