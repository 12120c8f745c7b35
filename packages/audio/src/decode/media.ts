// Compressed audio in the containers that Mediabunny reads.
import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import {
  ADTS,
  AudioSampleSink,
  CustomSource,
  EncodedPacketSink,
  FLAC,
  Input,
  IsobmffInputFormat,
  MATROSKA,
  MP4,
  OGG,
  QTFF,
  WEBM,
  type InputAudioTrack,
  type InputFormat,
} from 'mediabunny';
import { JobError } from '../job-error';
import { MAX_TRACK_MINUTES } from '../messages';
import { readMediaTags } from '../tags/media-tags';
import type { DecodedBlock } from '../track/store-track';
import { silentBlock } from '../track/track';
import { readAlacConfig, type AlacConfig } from './alac';
import { byteText, readAll, readText, readView, sliceFile, type FileBytes } from './file-bytes';
import { aacLayout, alacLayout, layoutOfMask, readCoreAudioLayout, vorbisLayout } from './layouts';
import { startAlac, startFlac, startMp3, streamPackets } from './packet-decoders';
import type { FileFacts, Probe } from './probe';
import { streamThrough } from './stream-through';

/**
 * Up to this size a compressed file goes to the platform's whole-file decoder, which trims the
 * encoder's padding so that loops are gapless, but needs several times the track's size in memory.
 */
const WHOLE_FILE_BYTES = 120 * 2 ** 20;
/** WebKit's streaming decoder crashes the page on AAC (seen in WebKitGTK 2.50), so it is not used. */
const IS_WEBKIT = /AppleWebKit(?!.*Chrome\/)/.test(navigator.userAgent);
const ALAC_CONFIG_BYTES = 24;
const CODEC_NAMES: Record<string, string | undefined> = {
  aac: 'AAC',
  opus: 'Opus',
  vorbis: 'Vorbis',
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  A_ALAC: 'ALAC in Matroska',
};

export const openInput = (
  file: FileBytes,
  formats: InputFormat[] = [MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, ADTS],
): Input =>
  new Input({
    formats,
    source: new CustomSource({
      getSize: () => file.sizeBytes,
      read: file.read,
      prefetchProfile: 'fileSystem',
    }),
  });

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

/** What follows a marker in `moov`, for the settings that Mediabunny doesn't give. */
async function findInMoov(file: FileBytes, marker: string): Promise<FileBytes | undefined> {
  const header = await readView(file, 0, 16);
  const boxBytes = header.getUint32(0) === 1 ? Number(header.getBigUint64(8)) : header.getUint32(0);
  if ((await readText(file, 4, 8)) !== 'moov')
    return findInMoov(sliceFile(file, boxBytes || Infinity), marker);
  const moov = sliceFile(file, 0, boxBytes || Infinity);
  const at = new TextDecoder('latin1').decode(await readAll(moov)).indexOf(marker);
  return at < 0 ? undefined : sliceFile(moov, at + marker.length);
}

async function findAlacConfig(file: FileBytes): Promise<AlacConfig> {
  const config = await findInMoov(file, '\0\0\0$alac\0\0\0\0');
  if (!config) throw new JobError('cutShort');
  return readAlacConfig(await readView(config, 0, ALAC_CONFIG_BYTES));
}

/** Where no length is stated, it counts packets, and stops just past the length limit. */
async function durationOf(track: InputAudioTrack): Promise<number> {
  // A piece of a longer stream keeps that stream's times.
  const startSec = Math.max(0, await track.getFirstTimestamp());
  const endSec = await track.getDurationFromMetadata();
  if (endSec) return endSec - startSec;
  const pastLimitSec = startSec + (MAX_TRACK_MINUTES + 1) * 60;
  const last = await new EncodedPacketSink(track).getPacket(pastLimitSec, { metadataOnly: true });
  return last ? last.timestamp + last.duration - startSec : 0;
}

/** The layout of what the decoder gives, where that is not the usual one. */
async function decodedLayout(file: FileBytes, track: InputAudioTrack) {
  const channels = await track.getNumberOfChannels();
  if (channels <= 2) return undefined;
  const codec = await track.getCodec();
  if (codec === 'vorbis') return vorbisLayout(channels);
  if (codec?.startsWith('pcm-') && (await track.input.getFormat()) instanceof IsobmffInputFormat)
    return readCoreAudioLayout(await findInMoov(file, 'chan\0\0\0\0'));
  // Mediabunny gives the codec's own header as a Uint8Array.
  const header = (await track.getDecoderConfig())?.description as Uint8Array | undefined;
  if (codec === 'aac') return aacLayout(channels, header);
  // FLAC's mask is a tag: the file's, or in another container the header's.
  const { raw } = await track.input.getMetadataTags();
  return layoutOfMask(
    Number(
      raw?.WAVEFORMATEXTENSIBLE_CHANNEL_MASK ??
        /CHANNEL_MASK=(0x[\da-f]+)/i.exec(byteText(header ?? new Uint8Array()))?.[1],
    ),
  );
}

type Decoding = Pick<Probe, 'stream'> & Pick<FileFacts, 'layout' | 'rareFormat'>;

/** Null for a codec that has no decoder in the bundle. */
async function bundledDecoding(file: FileBytes, track: InputAudioTrack): Promise<Decoding | null> {
  if ((await track.getInternalCodecId()) === 'alac') {
    const config = await findAlacConfig(file);
    return {
      layout: alacLayout(config.channels),
      stream: () => streamPackets(track, startAlac(config)),
    };
  }
  const [codec, layout] = [await track.getCodec(), await decodedLayout(file, track)];
  if (codec === 'flac') return { layout, stream: () => streamPackets(track, startFlac()) };
  if (codec === 'mp3') return { stream: () => streamPackets(track, startMp3()) };
  if (codec !== 'vorbis') return null;

  // Chromium's decoder loses channels of surround Vorbis, and the end of the last packet.
  if ((await track.input.getFormat()) === OGG) {
    return { layout, stream: () => streamThrough(new OggVorbisDecoder(), file) };
  }
  if (layout) throw new JobError('unsupportedFormat', 'surround Vorbis outside Ogg');
  return null;
}

async function platformDecoding(
  file: FileBytes,
  track: InputAudioTrack,
  frames: number,
): Promise<Decoding> {
  const [codec, channels] = [await track.getCodec(), await track.getNumberOfChannels()];
  const bytes = Math.max(file.sizeBytes, frames * channels * Float32Array.BYTES_PER_ELEMENT);
  const wantsStream = codec?.startsWith('pcm-') || (bytes > WHOLE_FILE_BYTES && !IS_WEBKIT);
  const isDecodable = await track.canDecode();
  // Every platform decodes mono and stereo AAC, so there a failure is the file's fault.
  const isCommon = channels <= 2 && (isDecodable || codec === 'aac');
  const id = String(codec ?? (await track.getInternalCodecId()));
  const name = CODEC_NAMES[id] ?? id;
  return {
    layout: await decodedLayout(file, track),
    rareFormat: isCommon ? undefined : `${channels > 2 ? 'surround ' : ''}${name}`,
    stream: wantsStream && isDecodable ? () => streamTrack(track) : undefined,
  };
}

/** `measuredFrames` takes the place of the length that the header states. */
export async function probeMedia(file: FileBytes, measuredFrames?: number | null): Promise<Probe> {
  const input = openInput(file);
  const track = await input.getPrimaryAudioTrack();
  const hasVideo = Boolean(await input.getPrimaryVideoTrack());
  if (!track) throw new JobError(hasVideo ? 'notAudio' : 'cutShort');

  const sampleRate = await track.getSampleRate();
  const durationSec = measuredFrames ? measuredFrames / sampleRate : await durationOf(track);
  // Lossy decoders drop padding, and a film's stated length may be its picture's.
  const marginSec = (await input.getFormat()) === FLAC ? 0.001 : 0.15 + 0.01 * durationSec;
  const { stream, ...decoding } =
    (await bundledDecoding(file, track)) ??
    (await platformDecoding(file, track, durationSec * sampleRate));
  return {
    facts: {
      ...decoding,
      sampleRate,
      channels: await track.getNumberOfChannels(),
      durationSec,
      shortestSec: hasVideo ? 0 : durationSec - marginSec,
    },
    async *readCoded() {
      yield `${sampleRate} ${await track.getNumberOfChannels()}`;
      for await (const { data } of new EncodedPacketSink(track).packets()) yield data;
    },
    stream,
    async *readTags() {
      yield* await readMediaTags(input);
    },
  };
}
