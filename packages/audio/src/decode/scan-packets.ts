// The scan of the containers that Mediabunny reads. Each states a track's extent in its own way.
import {
  EncodedPacketSink,
  IsobmffInputFormat,
  MatroskaInputFormat,
  OGG,
  type AudioCodec,
  type InputAudioTrack,
} from 'mediabunny';
import { aacPacketSec } from './aac';
import type { FileBytes } from './file-bytes';
import { flacPacketFrames } from './flac';
import { readDelaySec, readPaddingSec } from './matroska';
import { frameAt } from './mp3-frames';
import { mp4DurationSec } from './mp4';
import { scanOgg } from './ogg';
import type { Extent } from './probe';
import { opusPacketSec, readOpusHeader, vorbisFrameCounter } from './xiph';

export interface CodedTrack {
  track: InputAudioTrack;
  codec: AudioCodec | null;
  /** The codec's own header. Empty if it has none. */
  header: Uint8Array;
  sampleRate: number;
  channels: number;
}

/** Gives the seconds that each packet in turn decodes to, or NaN if that is not known. */
function packetTimer({ codec, header, sampleRate, channels }: CodedTrack) {
  const timed = (framesOf: (packet: Uint8Array) => number) => (packet: Uint8Array) =>
    framesOf(packet) / sampleRate;
  if (codec === 'opus') return opusPacketSec;
  if (codec === 'aac') return () => aacPacketSec(header);
  if (codec === 'vorbis') return timed(vorbisFrameCounter(header));
  if (codec === 'flac') return timed(flacPacketFrames);
  if (codec === 'mp3') return timed((packet) => frameAt(packet, 0)?.length ?? NaN);
  const bits = Number(/^pcm-.(\d+)/.exec(codec ?? '')?.[1]);
  return timed((packet) => (8 * packet.length) / (bits * channels));
}

export async function scanPackets(
  file: FileBytes,
  coded: CodedTrack,
  onCoded: (bytes: Uint8Array) => void,
): Promise<Extent | null> {
  const { track, codec, header, sampleRate } = coded;
  const format = await track.input.getFormat();
  const sink = new EncodedPacketSink(track);
  const first = await sink.getFirstPacket();
  if (!first) return null;
  // When the decoder's output starts. Vorbis gives none for its first packet.
  const outputSec = first.timestamp + (codec === 'vorbis' ? first.duration : 0);
  const opus = codec === 'opus' ? readOpusHeader(header) : null;
  const delaySec = Math.max(opus?.delaySec ?? 0, -outputSec);
  const startSec = outputSec + delaySec;
  // The header's gain is part of every sample.
  if (opus?.gainDb) onCoded(header);

  const timePacket = packetTimer(coded);
  if (format === OGG && (codec === 'opus' || codec === 'vorbis')) {
    const framesOf = (packet: Uint8Array) => Math.round(timePacket(packet) * sampleRate);
    const frames = await scanOgg(file, codec, framesOf, onCoded);
    const oggDelaySec = opus?.delaySec ?? delaySec;
    return { delaySec: oggDelaySec, durationSec: frames / sampleRate - oggDelaySec };
  }

  let last = first;
  let decodedSec = 0;
  for await (last of sink.packets()) {
    onCoded(last.data);
    decodedSec += timePacket(last.data);
  }

  if (format instanceof MatroskaInputFormat) {
    const exactDelaySec = codec === 'vorbis' ? 0 : await readDelaySec(file, delaySec);
    const durationSec = decodedSec - exactDelaySec - (await readPaddingSec(file, last));
    return durationSec > 0 ? { delaySec: exactDelaySec, durationSec } : null;
  }
  // A recording that dropped packets holds less than its times say.
  const packetsSec = Math.min(
    last.timestamp + last.duration - startSec,
    decodedSec - delaySec || Infinity,
  );
  const isMp4 = format instanceof IsobmffInputFormat;
  return {
    delaySec,
    durationSec: isMp4 ? await mp4DurationSec(file, track, packetsSec) : packetsSec,
  };
}
