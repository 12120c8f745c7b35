import decodeWholeAiff from '@audio/decode-aiff';
import { readAiffTags } from '../tags/chunk-tags';
import type { Block } from '../track/track';
import { findChunks, PLACEHOLDER_BYTES, readChunks, type ChunkFormat } from './chunks';
import { readAll, readText, readView, sliceFile, type FileBytes } from './file-bytes';
import { readCoreAudioLayout } from './layouts';
import { containerBits, probePcm, type PcmEncoding } from './pcm';
import { scanOf, type Probe } from './probe';

const CHUNKS: ChunkFormat = {
  firstOffset: 12,
  headerBytes: 8,
  isPadded: true,
  sizeOf(header, id) {
    const size = header.getUint32(4);
    return id === 'SSND' && (size === 0 || size >= PLACEHOLDER_BYTES) ? Infinity : size;
  },
};

/** By AIFF-C's compression type. */
const ENCODINGS: Record<string, Partial<PcmEncoding> | undefined> = {
  none: {},
  twos: {},
  sowt: { isLittleEndian: true },
  'raw ': { isUnsigned: true },
  in24: { bits: 24 },
  in32: { bits: 32 },
  '42ni': { bits: 24, isLittleEndian: true },
  '23ni': { bits: 32, isLittleEndian: true },
  fl32: { bits: 32, isFloat: true },
  fl64: { bits: 64, isFloat: true },
  alaw: { codec: 'alaw' },
  ulaw: { codec: 'ulaw' },
  ima4: { codec: 'ima4' },
};
/** GSM packs 160 samples into 33 bytes. */
const GSM_SAMPLES_PER_BYTE = 160 / 33;

/** An 80-bit float, of which the top of the mantissa is enough for a sample rate. */
const readExtended = (view: DataView, offset: number): number =>
  view.getUint32(offset + 2) * 2 ** (view.getUint16(offset) - 16383 - 31);

export async function probeAiff(file: FileBytes): Promise<Probe> {
  const { COMM, SSND, CHAN } = await findChunks(readChunks(file, CHUNKS), 'COMM', 'SSND');
  const common = await readView(COMM, 0, 18);
  const [channels, bits] = [common.getUint16(0), containerBits(common.getUint16(6))];
  const sampleRate = Math.round(readExtended(common, 8));
  const isAifc = (await readText(file, 8, 12)) === 'AIFC';
  const compression = (isAifc && (await readText(COMM, 18, 22))) || 'none';
  const data = sliceFile(SSND, 8 + (await readView(SSND, 0, 4)).getUint32(0));
  const readTags = () => readAiffTags(readChunks(file, CHUNKS), sampleRate);

  const encoding = ENCODINGS[compression.toLowerCase()];
  if (encoding) {
    const { facts, ...pcm } = probePcm(
      { codec: 'lpcm', bits, ...encoding, sampleRate, channels },
      data,
    );
    return { facts: { ...facts, layout: await readCoreAudioLayout(CHAN) }, ...pcm, readTags };
  }
  const scan = scanOf(data);
  if (compression.toLowerCase() === 'gsm ') {
    const durationSec = (data.sizeBytes * GSM_SAMPLES_PER_BYTE) / sampleRate;
    async function* stream() {
      yield { block: decodeWholeAiff(await readAll(file)).channelData as Block, sampleRate };
    }
    return { facts: { sampleRate, channels, durationSec }, scan, stream, readTags };
  }
  const durationSec = common.getUint32(2) / sampleRate;
  return {
    facts: { sampleRate, channels, durationSec, rareFormat: `${compression} in AIFF` },
    scan,
    readTags,
  };
}
