// How each container states which speaker a channel is for.
import type { ChannelLayout } from '../track/mix-down';
import { readView, type FileBytes } from './file-bytes';

/** By bit of a WAVE channel mask. Side and height speakers count as surrounds. */
const MASK_SPEAKERS = 'L R C LFE Ls Rs L R Cs Ls Rs Cs Ls Cs Rs Ls Cs Rs'.split(' ');

export const layoutOfMask = (mask: number): ChannelLayout =>
  MASK_SPEAKERS.filter((_, bit) => mask & (1 << bit)).join(' ');

/** By Core Audio's layout tag. */
const TAGGED_LAYOUTS: Record<number, ChannelLayout | undefined> = {
  108: 'L R Ls Rs',
  109: 'L R Ls Rs C',
  110: 'L R Ls Rs C Cs',
  113: 'L R C',
  114: 'C L R',
  115: 'L R C Cs',
  116: 'C L R Cs',
  117: 'L R C Ls Rs',
  118: 'L R Ls Rs C',
  119: 'L C R Ls Rs',
  120: 'C L R Ls Rs',
  121: 'L R C LFE Ls Rs',
  122: 'L R Ls Rs C LFE',
  123: 'L C R Ls Rs LFE',
  124: 'C L R Ls Rs LFE',
  125: 'L R C LFE Ls Rs Cs',
  126: 'L R C LFE Ls Rs L R',
  127: 'C L R L R Ls Rs LFE',
  128: 'L R C LFE Ls Rs Ls Rs',
  131: 'L R Cs',
  132: 'L R Ls Rs',
  133: 'L R LFE',
  134: 'L R LFE Cs',
  135: 'L R LFE Ls Rs',
  136: 'L R C LFE',
  137: 'L R C LFE Cs',
  138: 'L R Ls Rs LFE',
  141: 'C L R Ls Rs Cs',
  142: 'C L R Ls Rs Cs LFE',
};
const TAG_DESCRIPTIONS = 0;
const TAG_MASK = 1;
const DESCRIPTION_BYTES = 20;
const MAX_DESCRIPTIONS = 64;

/** Core Audio's `AudioChannelLayout`, which CAF and AIFF hold as a chunk. */
export async function readCoreAudioLayout(chunk?: FileBytes): Promise<ChannelLayout | undefined> {
  if (!chunk) return undefined;
  const view = await readView(chunk, 0, 12 + MAX_DESCRIPTIONS * DESCRIPTION_BYTES);
  const tag = view.getUint16(0);
  if (tag === TAG_MASK) return layoutOfMask(view.getUint32(4));
  if (tag !== TAG_DESCRIPTIONS) return TAGGED_LAYOUTS[tag];
  // A description begins with a label, and the first 18 labels are the mask's bits from 1.
  const speakers = Array.from(
    { length: Math.min(view.getUint32(8), MAX_DESCRIPTIONS) },
    (_, i) => MASK_SPEAKERS[view.getUint32(12 + i * DESCRIPTION_BYTES) - 1],
  );
  return speakers.every(Boolean) ? speakers.join(' ') : undefined;
}

/** Apple Lossless has one layout for each channel count. */
export const alacLayout = (channels: number): ChannelLayout | undefined =>
  TAGGED_LAYOUTS[[114, 116, 120, 124, 142, 127][channels - 3]];

/** Vorbis and Opus have one layout for each channel count. */
export const vorbisLayout = (channels: number): ChannelLayout | undefined =>
  [
    'L C R',
    'L R Ls Rs',
    'L C R Ls Rs',
    'L C R Ls Rs LFE',
    'L C R Ls Rs Cs LFE',
    'L C R Ls Rs Ls Rs LFE',
  ][channels - 3];

/**
 * Decoders put AAC's channels in the usual order, but three or four can be several sets of speakers.
 * An `AudioSpecificConfig` either numbers a standard set, or lists its own, with a count of LFEs.
 */
export function aacLayout(channels: number, config: Uint8Array): ChannelLayout | undefined {
  const isListed = config.length > 0 && (config[1] & 0x78) === 0;
  if (!isListed) return channels === 4 ? 'L R C Cs' : undefined;
  return config[4] & 3 ? ['L R LFE', 'L R C LFE', 'L R C LFE Cs'][channels - 3] : undefined;
}
