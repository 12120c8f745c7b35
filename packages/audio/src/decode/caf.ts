import { readCafTags } from '../tags/chunk-tags';
import { findChunks, readChunks, type ChunkFormat } from './chunks';
import { readText, readView, sliceFile, type FileBytes } from './file-bytes';
import { readCoreAudioLayout } from './layouts';
import { probePcm } from './pcm';
import { scanOf, type Probe } from './probe';

const CHUNKS: ChunkFormat = {
  firstOffset: 8,
  headerBytes: 12,
  isPadded: false,
  sizeOf: (header) => (header.getInt32(4) < 0 ? Infinity : Number(header.getBigInt64(4))),
};

export async function probeCaf(file: FileBytes): Promise<Probe> {
  const { desc, data, chan, pakt } = await findChunks(readChunks(file, CHUNKS), 'desc', 'data');
  const view = await readView(desc, 0, 32);
  const [sampleRate, codec] = [Math.round(view.getFloat64(0)), await readText(desc, 8, 12)];
  const [flags, packetBytes, channels] = [12, 16, 24].map((offset) => view.getUint32(offset));
  // The audio follows a count of edits.
  const audio = sliceFile(data, 4);
  // Without the last packet's padding.
  const frames = pakt ? Number((await readView(pakt, 8, 16)).getBigInt64(0)) : 0;
  const readTags = () => readCafTags(readChunks(file, CHUNKS));

  if (codec === 'lpcm' || codec === 'alaw' || codec === 'ulaw' || codec === 'ima4') {
    const bits = (8 * packetBytes) / channels;
    const encoding = {
      codec,
      bits,
      isFloat: (flags & 1) > 0,
      isLittleEndian: (flags & 2) > 0,
    } as const;
    const { facts, stream } = probePcm({ ...encoding, sampleRate, channels }, audio);
    const scan = scanOf(audio, Math.min(facts.durationSec, frames / sampleRate || Infinity));
    return { facts: { ...facts, layout: await readCoreAudioLayout(chan) }, scan, stream, readTags };
  }
  const rareFormat = `${codec.trim().toUpperCase()} in CAF`;
  return {
    facts: { sampleRate, channels, durationSec: frames / sampleRate, rareFormat },
    scan: scanOf(audio),
    readTags,
  };
}
