// The codecs that are decoded here in any container. Chromium lacks ALAC, clips MP3, scales the
// positive half of 16-bit FLAC by 32,767 and loses Vorbis channels, and WebKit can't stream.
import { dbToGain } from '@musical-eq/core';
import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';
import { MPEGDecoder } from 'mpg123-decoder';
import { OpusDecoder } from 'opus-decoder';
import { JobError } from '../job-error';
import type { DecodedBlock } from '../track/store-track';
import { decodeAlacPacket, type AlacConfig } from './alac';
import { frameAt } from './mp3-frames';
import { blocksIn, type Decoded } from './stream-through';
import { readOpusHeader, splitVorbisHeaders } from './xiph';

type DecodePacket = (packet: Uint8Array) => Decoded | Promise<Decoded>;
type OggPages = Parameters<OggVorbisDecoder['decodeOggPages']>[0];

export async function startFlac(): Promise<DecodePacket> {
  const decoder = new FLACDecoder();
  await decoder.ready;
  return async (packet) => {
    const decoded = await decoder.decodeFrames([packet]);
    if (decoded.errors.length > 0) throw new JobError('cutShort');
    // The library divides by one step less than full scale, and a flat export must be bit-exact.
    const steps = 2 ** (decoded.bitDepth - 1);
    for (const samples of decoded.channelData) {
      for (let i = 0; i < samples.length; i++) {
        samples[i] = Math.floor(samples[i] * (steps - 1) + 0.5) / steps;
      }
    }
    return decoded;
  };
}

export async function startMp3(): Promise<DecodePacket> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  return (packet) => {
    const { channelData, sampleRate } = decoder.decode(packet);
    // mpg123 gives mono on two channels.
    return { channelData: channelData.slice(0, frameAt(packet, 0)?.channels), sampleRate };
  };
}

export async function startOpus(header: Uint8Array): Promise<DecodePacket> {
  const { streams, gainDb } = readOpusHeader(header);
  const decoder = new OpusDecoder(streams);
  await decoder.ready;
  const gain = dbToGain(gainDb);
  return (packet) => {
    const decoded = decoder.decodeFrame(packet);
    for (const samples of gain === 1 ? [] : decoded.channelData) {
      for (let i = 0; i < samples.length; i++) samples[i] *= gain;
    }
    return decoded;
  };
}

export async function startVorbis(headers: Uint8Array): Promise<DecodePacket> {
  const { identification, setup } = splitVorbisHeaders(headers);
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  // The library takes packets only as parts of parsed Ogg pages. These are the fields that it reads.
  return (data) =>
    decoder.decodeOggPages([
      { data: identification, codecFrames: [{ data, header: { vorbisSetup: setup } }] },
    ] as unknown as OggPages);
}

export const startAlac =
  async (config: AlacConfig): Promise<DecodePacket> =>
  (packet) => ({ channelData: decodeAlacPacket(packet, config), sampleRate: config.sampleRate });

export async function* streamPackets(
  track: InputAudioTrack,
  started: Promise<DecodePacket>,
): AsyncGenerator<DecodedBlock> {
  const decode = await started;
  for await (const { data } of new EncodedPacketSink(track).packets())
    yield* blocksIn(await decode(data));
}
