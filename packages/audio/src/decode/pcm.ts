// Uncompressed samples, and the simple codecs that WAV, AIFF and CAF share.
import { decoder as createCafDecoder } from '@audio/decode-caf';
import { JobError } from '../job-error';
import type { FileBytes } from './file-bytes';
import { scanOf, type Probe } from './probe';
import { streamThrough } from './stream-through';

export interface PcmEncoding {
  codec: 'lpcm' | 'alaw' | 'ulaw' | 'ima4';
  /** Of a sample's container. */
  bits: number;
  isFloat?: boolean;
  isLittleEndian?: boolean;
  isUnsigned?: boolean;
}

export interface PcmFormat extends PcmEncoding {
  sampleRate: number;
  channels: number;
}

/** CAF can describe every one of these encodings, so its decoder serves all three containers. */
function cafHeader({ sampleRate, channels, codec, bits, isFloat, isLittleEndian }: PcmFormat) {
  const header = new Uint8Array(68);
  const view = new DataView(header.buffer);
  const ascii = new TextEncoder();
  header.set(ascii.encode('caff\0\x01\0\0desc'));
  view.setUint32(16, 32);
  view.setFloat64(20, sampleRate);
  header.set(ascii.encode(codec), 28);
  view.setUint32(32, (isFloat ? 1 : 0) | (isLittleEndian ? 2 : 0));
  view.setUint32(44, channels);
  view.setUint32(48, bits);
  header.set(ascii.encode('data'), 52);
  view.setBigInt64(56, -1n);
  return header;
}

const toSigned = (data: FileBytes): FileBytes => ({
  sizeBytes: data.sizeBytes,
  read: async (start, end) => (await data.read(start, end)).map((byte) => byte ^ 0x80),
});

export function probePcm(format: PcmFormat, data: FileBytes): Probe {
  const { sampleRate, channels, codec, bits, isFloat } = format;
  if (!(channels > 0 && sampleRate > 0)) throw new JobError('cutShort');
  if (codec === 'lpcm' && !(isFloat ? [32, 64] : [8, 16, 24, 32]).includes(bits)) {
    throw new JobError('unsupportedFormat', `${bits}-bit ${isFloat ? 'float' : 'PCM'}`);
  }
  // IMA 4:1 packs 64 samples into 34 bytes.
  const [packetBytes, packetFrames] =
    codec === 'ima4' ? [34, 64] : [codec === 'lpcm' ? bits / 8 : 1, 1];
  const frames = Math.floor(data.sizeBytes / (packetBytes * channels)) * packetFrames;
  const durationSec = frames / sampleRate;
  const samples = format.isUnsigned ? toSigned(data) : data;
  return {
    facts: {
      sampleRate,
      channels,
      durationSec,
    },
    scan: scanOf(data, durationSec),
    stream: () => streamThrough(createCafDecoder(), samples, cafHeader(format)),
  };
}

export const containerBits = (sampleBits: number): number => 8 * Math.ceil(sampleBits / 8);
