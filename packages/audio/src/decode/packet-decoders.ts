// The codecs that are decoded here in any container, because Chromium lacks ALAC, clips MP3, and
// scales the positive half of 16-bit FLAC by 32,767.
import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';
import { MPEGDecoder } from 'mpg123-decoder';
import { JobError } from '../job-error';
import type { DecodedBlock } from '../track/store-track';
import { decodeAlacPacket, type AlacConfig } from './alac';
import { frameAt } from './mp3-frames';
import { blocksIn, type Decoded } from './stream-through';

type DecodePacket = (packet: Uint8Array) => Decoded | Promise<Decoded>;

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

export const startAlac =
  async (config: AlacConfig): Promise<DecodePacket> =>
  (packet) => ({ channelData: decodeAlacPacket(packet, config), sampleRate: config.sampleRate });

export async function* streamPackets(
  track: InputAudioTrack,
  started: Promise<DecodePacket>,
): AsyncGenerator<DecodedBlock> {
  const decode = await started;
  for await (const { data, timestamp } of new EncodedPacketSink(track).packets()) {
    const { channelData, sampleRate } = await decode(data);
    // Frames before time 0 only prime the decoder.
    const skipped = Math.max(0, Math.round(-timestamp * sampleRate));
    yield* blocksIn({
      channelData: channelData.map((samples) => samples.subarray(skipped)),
      sampleRate,
    });
  }
}
