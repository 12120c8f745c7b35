import { CONCERT_A4_HZ, midiToHz } from '../../music';
import type { Partials } from '../key/partials';

/** Partials this far under the strongest are not counted. */
const FLOOR = 0.04;
/** The three or four sines of a chord can be evenly spaced by chance. */
const FEWEST_PARTIALS = 5;
const SPACING_TOLERANCE = 0.03;

/** Whether the partials are evenly spaced, as the harmonics of one tone are. */
export function isLoneTone({ pitches, amplitudes }: Partials): boolean {
  const floor = FLOOR * amplitudes.reduce((a, b) => Math.max(a, b), 0);
  const freqsHz: number[] = [];
  for (let i = 0; i < pitches.length; i++) {
    if (amplitudes[i] < floor) continue;
    const count = freqsHz.push(midiToHz(pitches[i], CONCERT_A4_HZ));
    if (count < 3) continue;
    const spacing = (freqsHz[count - 1] - freqsHz[count - 2]) / (freqsHz[1] - freqsHz[0]);
    if (Math.abs(spacing - 1) > SPACING_TOLERANCE) return false;
  }
  return freqsHz.length >= FEWEST_PARTIALS;
}
