import { silentBlock, type Block } from './track';

/** Each speaker's gain into left and right: ITU-R BS.775's, which leaves the LFE out, as FFmpeg does. */
const GAINS = {
  L: [1, 0],
  R: [0, 1],
  C: [Math.SQRT1_2, Math.SQRT1_2],
  LFE: [0, 0],
  Ls: [Math.SQRT1_2, 0],
  Rs: [0, Math.SQRT1_2],
  Cs: [0.5, 0.5],
};

/** The speaker of each channel, in order, as in `'L R C LFE Ls Rs'`. */
export type ChannelLayout = string;

/** For a file that states no layout: the order that WAV, FLAC and most decoders use. */
const USUAL_LAYOUTS: Record<number, ChannelLayout | undefined> = {
  3: 'L R C',
  4: 'L R Ls Rs',
  5: 'L R C Ls Rs',
  6: 'L R C LFE Ls Rs',
  7: 'L R C LFE Cs Ls Rs',
  8: 'L R C LFE Ls Rs Ls Rs',
};

function gainsOf(channels: number, stated?: ChannelLayout): number[][] {
  const speakers = [stated, USUAL_LAYOUTS[channels]]
    .map((layout) => layout?.split(' ') as (keyof typeof GAINS)[] | undefined)
    .find((names) => names?.length === channels);
  return Array.from({ length: channels }, (_, i) => GAINS[speakers?.[i] ?? (i % 2 ? 'R' : 'L')]);
}

/** Mixes more than two channels to stereo. Neither output's gains add up to over 1, so it can't clip. */
export function mixDown(block: Block, layout?: ChannelLayout): Block {
  if (block.length <= 2) return block;
  const gains = gainsOf(block.length, layout);
  const sumOf = (output: number) => gains.reduce((sum, pair) => sum + pair[output], 0);
  const total = Math.max(1, sumOf(0), sumOf(1));
  const stereo = silentBlock(2, block[0].length);
  stereo.forEach((mix, output) => {
    block.forEach((samples, channel) => {
      const gain = gains[channel][output] / total;
      if (gain > 0) for (let i = 0; i < mix.length; i++) mix[i] += gain * samples[i];
    });
  });
  return stereo;
}
