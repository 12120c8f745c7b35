import { FLAT_Q } from '../../state';
import { SECTION_SIZE } from '../sections';
import type { SectionWriter } from './plain';

/** In radians a sample. Nearer to Nyquist, the bilinear transform breaks down. */
const HIGHEST_CROSSOVER = 3;

/**
 * Bass mono: a Linkwitz-Riley crossover of 24 dB/octave whose low half is summed to mono. The side
 * keeps only the high half. The mid keeps both, and their sum is a second-order all-pass with the
 * high half's phase. Were the phases to differ, a panned tone would leak to the other speaker.
 */
export const writeCrossover: SectionWriter = (coefs, band, shape) => {
  const k = Math.tan(Math.min(shape.centre, HIGHEST_CROSSOVER) / 2);
  const a0 = 1 + k / FLAT_Q + k * k;
  const a1 = (2 * (k * k - 1)) / a0;
  const a2 = (1 - k / FLAT_Q + k * k) / a0;
  const isAllPass = band.channel === 'mid';
  const sectionCount = isAllPass ? 1 : 2;
  for (let at = 0; at < sectionCount * SECTION_SIZE; at += SECTION_SIZE) {
    coefs[at] = isAllPass ? a2 : 1 / a0;
    coefs[at + 1] = isAllPass ? a1 : -2 / a0;
    coefs[at + 2] = isAllPass ? 1 : 1 / a0;
    coefs[at + 3] = a1;
    coefs[at + 4] = a2;
  }
  return sectionCount;
};
