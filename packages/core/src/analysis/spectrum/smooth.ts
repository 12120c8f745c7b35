import { SPECTRUM_BINS_PER_OCTAVE } from './grid';

const REACH_BINS = SPECTRUM_BINS_PER_OCTAVE / 6;

/** A spectrum's power averaged under a triangle a third of an octave wide: its tone, not its notes. */
export function smoothSpectrum(levelsDb: ArrayLike<number>): number[] {
  const powers = Array.from(levelsDb, (db) => 10 ** (db / 10));
  return powers.map((own, bin) => {
    let power = 0;
    for (let step = 1 - REACH_BINS; step < REACH_BINS; step++) {
      power += (REACH_BINS - Math.abs(step)) * (powers[bin + step] ?? own);
    }
    return 10 * Math.log10(power / REACH_BINS ** 2);
  });
}
