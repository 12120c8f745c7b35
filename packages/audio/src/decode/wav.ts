import { decoder as createWavDecoder } from '@audio/decode-wav';
import { JobError } from '../job-error';
import { riffChunk } from '../riff';
import { readRifxTags, readWavTags } from '../tags/chunk-tags';
import { findChunks, PLACEHOLDER_BYTES, readChunks, type Chunk, type ChunkFormat } from './chunks';
import { readAll, readText, readView, type FileBytes } from './file-bytes';
import { layoutOfMask } from './layouts';
import { probeMp3 } from './mp3';
import { containerBits, probePcm, type PcmEncoding } from './pcm';
import { scanOf, type Probe } from './probe';
import { streamThrough } from './stream-through';

const FLOAT = 3;
const MS_ADPCM = 2;
const IMA_ADPCM = 0x11;
const MPEG = [0x50, 0x55];
const EXTENSIBLE = 0xfffe;
const PCM_CODECS: Record<number, PcmEncoding['codec'] | undefined> = {
  1: 'lpcm',
  [FLOAT]: 'lpcm',
  6: 'alaw',
  7: 'ulaw',
};
const CODEC_NAMES: Record<number, string | undefined> = {
  [MS_ADPCM]: 'surround ADPCM',
  [IMA_ADPCM]: '2, 3 or 5-bit ADPCM',
  0x20: 'Yamaha ADPCM',
  0x31: 'GSM',
  0x45: 'G.726',
  0xff: 'AAC',
  0x161: 'WMA',
  0x28f: 'G.722',
  0x2000: 'AC-3',
  0x2001: 'DTS',
};

async function chunkFormat(file: FileBytes, isLittleEndian: boolean): Promise<ChunkFormat> {
  const head = await readView(file, 0, 36);
  // RF64 has its sizes in a first chunk. The low halves are enough within the size limit.
  const isRf64 = (await readText(file, 12, 16)) === 'ds64';
  const riffBytes = head.getUint32(isRf64 ? 20 : 4, isLittleEndian);
  function sizeOf(header: DataView, id: string, bodyOffset: number): number {
    const size = header.getUint32(4, isLittleEndian);
    if (id !== 'data') return size;
    const dataBytes = isRf64 ? head.getUint32(28, true) : size;
    const isUnfinished = dataBytes === 0 && riffBytes + 8 <= bodyOffset;
    return isUnfinished || dataBytes >= PLACEHOLDER_BYTES ? Infinity : dataBytes;
  }
  return { firstOffset: 12, headerBytes: 8, isPadded: true, sizeOf };
}

async function probeSamples(
  chunks: Record<string, Chunk>,
  isLittleEndian: boolean,
): Promise<Probe> {
  const { 'fmt ': format, fact, data } = chunks;
  const view = await readView(format, 0, 40);
  const short = (offset: number) => view.getUint16(offset, isLittleEndian);
  const long = (offset: number) => view.getUint32(offset, isLittleEndian);
  const isExtensible = short(0) === EXTENSIBLE;
  const tag = isExtensible ? long(24) & 0xffff : short(0);
  const [channels, sampleRate, bits] = [short(2), long(4), containerBits(short(14))];
  const layout = isExtensible ? layoutOfMask(long(20)) : undefined;

  const codec = PCM_CODECS[tag];
  if (codec) {
    // Without the extensible header, writers disagree on where in a wider word the sample is.
    const wordBits = (8 * short(12)) / channels;
    if (wordBits > bits && wordBits <= 32 && long(8) === short(12) * sampleRate)
      throw new JobError('unsupportedFormat', `${bits}-bit PCM padded to ${wordBits} bits`);
    const isUnsigned = codec === 'lpcm' && bits === 8;
    const encoding = { codec, bits, isFloat: tag === FLOAT, isLittleEndian, isUnsigned };
    const { facts, ...pcm } = probePcm({ ...encoding, sampleRate, channels }, data);
    return { facts: { ...facts, layout }, ...pcm };
  }
  const mp3 = MPEG.includes(tag) && (await probeMp3(data));
  if (mp3) return mp3;

  if ((tag === MS_ADPCM && channels <= 2) || (tag === IMA_ADPCM && short(14) === 4)) {
    const header = riffChunk(
      'RIFF',
      'WAVE',
      riffChunk('fmt ', await readAll(format)),
      riffChunk('data'),
    );
    const [blockBytes, blockFrames] = [short(12), short(18)];
    const codedFrames = (data.sizeBytes / blockBytes) * blockFrames;
    // The stated length leaves out the last block's padding. Some writers state a wrong one.
    const statedFrames = fact ? (await readView(fact, 0, 4)).getUint32(0, isLittleEndian) : 0;
    const isStated = statedFrames <= codedFrames && statedFrames > codedFrames - blockFrames;
    const durationSec = (isStated ? statedFrames : codedFrames) / sampleRate;
    const scan = scanOf(data, isStated ? durationSec : undefined);
    const stream = () => streamThrough(createWavDecoder(), data, header);
    return { facts: { sampleRate, channels, durationSec, layout }, scan, stream };
  }
  const rareFormat = `${CODEC_NAMES[tag] ?? `codec 0x${tag.toString(16)}`} in WAV`;
  const bytesPerSec = long(8) || Infinity;
  return {
    facts: { sampleRate, channels, durationSec: data.sizeBytes / bytesPerSec, layout, rareFormat },
    scan: scanOf(data),
  };
}

/** WAV, RF64, BW64, and RIFX, which is big-endian. */
export async function probeWav(file: FileBytes): Promise<Probe> {
  const isLittleEndian = (await readText(file, 0, 4)) !== 'RIFX';
  const format = await chunkFormat(file, isLittleEndian);
  const chunks = await findChunks(readChunks(file, format), 'fmt ', 'data');
  return {
    ...(await probeSamples(chunks, isLittleEndian)),
    readTags: () => (isLittleEndian ? readWavTags : readRifxTags)(readChunks(file, format), format),
  };
}
