// Compressed audio in the containers that Mediabunny reads.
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
import { hasSbr } from './aac';
import type { FileBytes } from './file-bytes';
import { aacLayout, alacLayout, layoutOfMask, readCoreAudioLayout, vorbisLayout } from './layouts';
import { findAlacConfig, findInMoov, mp4DurationSec } from './mp4';
import {
  startAlac,
  startFlac,
  startMp3,
  startOpus,
  startVorbis,
  streamPackets,
} from './packet-decoders';
import { shortestSecOf, type FileFacts, type Probe } from './probe';
import { scanPackets, type CodedTrack } from './scan-packets';

const BUNDLED_DECODERS = new Map([
  ['flac', startFlac],
  ['mp3', startMp3],
  ['opus', startOpus],
  ['vorbis', startVorbis],
]);
/** AAC that states no higher a rate may be HE-AAC of twice that rate. This many packets tell. */
const HIGHEST_SBR_CORE_RATE = 24_000;
const SBR_SEARCH_PACKETS = 40;
/** WebKit's streaming decoder crashes the page on AAC (seen in WebKitGTK 2.50), so it is not used. */
const IS_WEBKIT = /AppleWebKit(?!.*Chrome\/)/.test(navigator.userAgent);
const CODEC_NAMES: Record<string, string | undefined> = {
  aac: 'AAC',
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
    const block = silentBlock(sample.numberOfChannels, sample.numberOfFrames);
    block.forEach((samples, planeIndex) =>
      sample.copyTo(samples, { format: 'f32-planar', planeIndex }),
    );
    sample.close();
    yield { block, sampleRate: sample.sampleRate };
  }
}

/** Where no length is stated, it counts packets, and stops just past the length limit. */
async function durationOf(file: FileBytes, track: InputAudioTrack): Promise<number> {
  // A piece of a longer stream keeps that stream's times.
  const startSec = Math.max(0, await track.getFirstTimestamp());
  const endSec = await track.getDurationFromMetadata();
  const isMp4 = (await track.input.getFormat()) instanceof IsobmffInputFormat;
  if (endSec) return isMp4 ? mp4DurationSec(file, track, endSec - startSec) : endSec - startSec;
  const pastLimitSec = startSec + (MAX_TRACK_MINUTES + 1) * 60;
  const last = await new EncodedPacketSink(track).getPacket(pastLimitSec, { metadataOnly: true });
  return last ? last.timestamp + last.duration - startSec : 0;
}

/** The layout of what the decoder gives, where that is not the usual one. */
async function decodedLayout(file: FileBytes, { track, codec, header, channels }: CodedTrack) {
  if (channels <= 2) return undefined;
  if (codec === 'vorbis' || codec === 'opus') return vorbisLayout(channels);
  if (codec?.startsWith('pcm-') && (await track.input.getFormat()) instanceof IsobmffInputFormat)
    return readCoreAudioLayout(await findInMoov(file, 'chan\0\0\0\0'));
  if (codec === 'aac') return aacLayout(channels, header);
  // FLAC's mask is a tag: the file's, or in another container the header's.
  const { raw } = await track.input.getMetadataTags();
  return layoutOfMask(
    Number(
      raw?.WAVEFORMATEXTENSIBLE_CHANNEL_MASK ??
        /CHANNEL_MASK=(0x[\da-f]+)/i.exec(new TextDecoder().decode(header))?.[1],
    ),
  );
}

type Decoding = Pick<Probe, 'stream'> & Pick<FileFacts, 'layout' | 'rareFormat'>;

async function chooseDecoding(file: FileBytes, coded: CodedTrack): Promise<Decoding> {
  const { track, codec, header, channels } = coded;
  const id = String(codec ?? (await track.getInternalCodecId()));
  if (id === 'alac') {
    const config = await findAlacConfig(file);
    return {
      layout: alacLayout(config.channels),
      stream: () => streamPackets(track, startAlac(config)),
    };
  }
  const layout = await decodedLayout(file, coded);
  const start = BUNDLED_DECODERS.get(id);
  if (start) return { layout, stream: () => streamPackets(track, start(header)) };

  const isDecodable = await track.canDecode();
  // Every platform decodes mono and stereo AAC, so there a failure is the file's fault.
  const isCommon = channels <= 2 && (isDecodable || codec === 'aac');
  const canStream = isDecodable && (!IS_WEBKIT || id.startsWith('pcm-'));
  return {
    layout,
    rareFormat: isCommon ? undefined : `${channels > 2 ? 'surround ' : ''}${CODEC_NAMES[id] ?? id}`,
    stream: canStream ? () => streamTrack(track) : undefined,
  };
}

/** The whole-file decoder resamples to the rate that it is told, so HE-AAC's must be found first. */
async function decodedRate({ track, codec, sampleRate }: CodedTrack): Promise<number> {
  if (codec !== 'aac' || sampleRate > HIGHEST_SBR_CORE_RATE) return sampleRate;
  const packets = [];
  for await (const { data } of new EncodedPacketSink(track).packets())
    if (packets.push(data) === SBR_SEARCH_PACKETS) break;
  return hasSbr(packets) ? 2 * sampleRate : sampleRate;
}

export async function probeMedia(file: FileBytes): Promise<Probe> {
  const input = openInput(file);
  const track = await input.getPrimaryAudioTrack();
  const hasVideo = Boolean(await input.getPrimaryVideoTrack());
  if (!track) throw new JobError(hasVideo ? 'notAudio' : 'cutShort');

  const coded = {
    track,
    codec: await track.getCodec(),
    // Mediabunny gives it as a Uint8Array.
    header: ((await track.getDecoderConfig())?.description ?? new Uint8Array()) as Uint8Array,
    sampleRate: await track.getSampleRate(),
    channels: await track.getNumberOfChannels(),
  };
  const durationSec = await durationOf(file, track);
  const { stream, ...decoding } = await chooseDecoding(file, coded);
  return {
    facts: {
      ...decoding,
      sampleRate: await decodedRate(coded),
      channels: coded.channels,
      durationSec,
      // A film's stated length may be its picture's.
      shortestSec: hasVideo ? 0 : shortestSecOf(durationSec),
    },
    scan: (onCoded) => scanPackets(file, coded, onCoded),
    stream,
    async *readTags() {
      yield* await readMediaTags(input);
    },
  };
}
