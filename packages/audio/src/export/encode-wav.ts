import { TIME_REFERENCE_OFFSET } from '../decode/tags';
import type { ExportReport } from '../messages';
import { chunkHeader, concatBytes, formatChunk, riffChunk } from '../riff';
import { storeBytes } from '../track/store-track';
import type { Block, Tags, Track } from '../track/track';

type Bits = ExportReport['bits'];

const BEXT_BYTES = 602;
const INFO_CHUNKS = { title: 'INAM', artist: 'IART', album: 'IPRD' } as const;

/** Rounds to whole steps of an integer format, in place. */
function roundToSteps(samples: Float32Array, bits: number, withDither: boolean): void {
  const steps = 2 ** (bits - 1);
  for (let i = 0; i < samples.length; i++) {
    const dither = withDither ? Math.random() - Math.random() : 0;
    const rounded = Math.floor(samples[i] * steps + dither + 0.5);
    samples[i] = Math.max(-steps, Math.min(steps - 1, rounded)) / steps;
  }
}

/** 16 bits get triangular dither, unless they hold the block exactly, as in a flat export of a CD. */
export function quantize(block: Block, bits: Bits): void {
  if (bits === 32) return;
  const needsRounding = (samples: Float32Array) =>
    samples.some((x) => !Number.isInteger(x * 2 ** 15));
  const withDither = bits === 16 && block.some(needsRounding);
  for (const samples of block) roundToSteps(samples, bits, withDither);
}

function packSamples(block: Block, bits: Bits): DataView<ArrayBuffer> {
  const frameBytes = (block.length * bits) / 8;
  const view = new DataView(new ArrayBuffer(block[0].length * frameBytes));
  for (let channel = 0; channel < block.length; channel++) {
    const samples = block[channel];
    for (let i = 0, at = (channel * bits) / 8; i < samples.length; i++, at += frameBytes) {
      if (bits === 32) view.setFloat32(at, samples[i], true);
      else if (bits === 16) view.setInt16(at, samples[i] * 2 ** 15, true);
      else {
        const value = (samples[i] * 2 ** 23) | 0;
        view.setUint16(at, value, true);
        view.setUint8(at + 2, value >> 16);
      }
    }
  }
  return view;
}

function tagChunks(tags: Tags): Uint8Array[] {
  const texts = Object.entries(INFO_CHUNKS).flatMap(([name, id]) => {
    const text = tags[name as keyof typeof INFO_CHUNKS];
    return text ? [riffChunk(id, text, '\0')] : [];
  });
  const chunks = texts.length > 0 ? [riffChunk('LIST', 'INFO', ...texts)] : [];
  if (tags.timeReference === undefined) return chunks;
  const bext = new Uint8Array(BEXT_BYTES);
  new DataView(bext.buffer).setBigUint64(TIME_REFERENCE_OFFSET, tags.timeReference, true);
  return [riffChunk('bext', bext), ...chunks];
}

/** Writes quantized blocks as a WAV file with a track's format and tags, one block at a time. */
export async function encodeWav(
  blocks: AsyncIterable<Block>,
  track: Track,
  bits: Bits,
): Promise<Blob> {
  const parts: Blob[] = [];
  for await (const block of blocks) parts.push(await storeBytes(packSamples(block, bits)));

  const data = new Blob(parts);
  const padding = new Uint8Array(data.size % 2);
  const header = concatBytes([
    new TextEncoder().encode('WAVE'),
    formatChunk(track.info.sampleRate, track.channels, bits),
    ...tagChunks(track.tags ?? {}),
    chunkHeader('data', data.size),
  ]);
  const riff = chunkHeader('RIFF', header.length + data.size + padding.length);
  return new Blob([riff, header, data, padding], { type: 'audio/wav' });
}
