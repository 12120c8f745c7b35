import { silentBlock, type Block } from './track';

const LEFT = [1, 0];
const RIGHT = [0, 1];
const CENTRE = [Math.SQRT1_2, Math.SQRT1_2];
const LOW = [0.5, 0.5];
const LEFT_BACK = [Math.SQRT1_2, 0];
const RIGHT_BACK = [0, Math.SQRT1_2];

/** The usual speakers for each channel count, in the order that WAV files and decoders use. */
const LAYOUTS: Record<number, number[][] | undefined> = {
  3: [LEFT, RIGHT, CENTRE],
  4: [LEFT, RIGHT, LEFT_BACK, RIGHT_BACK],
  5: [LEFT, RIGHT, CENTRE, LEFT_BACK, RIGHT_BACK],
  6: [LEFT, RIGHT, CENTRE, LOW, LEFT_BACK, RIGHT_BACK],
  7: [LEFT, RIGHT, CENTRE, LOW, CENTRE, LEFT_BACK, RIGHT_BACK],
  8: [LEFT, RIGHT, CENTRE, LOW, LEFT_BACK, RIGHT_BACK, LEFT_BACK, RIGHT_BACK],
};

/** Mixes more than two channels to stereo. Each side's weights add up to 1, so it can't clip. */
export function mixDown(block: Block): Block {
  if (block.length <= 2) return block;
  const layout = LAYOUTS[block.length] ?? block.map((_, channel) => (channel % 2 ? RIGHT : LEFT));
  const stereo = silentBlock(2, block[0].length);
  stereo.forEach((mix, side) => {
    const total = layout.reduce((sum, weights) => sum + weights[side], 0);
    block.forEach((samples, channel) => {
      const weight = layout[channel][side] / total;
      for (let i = 0; i < mix.length; i++) mix[i] += weight * samples[i];
    });
  });
  return stereo;
}
