import type { Band } from '../../state';

/** A harmonic band's envelope w(f): the share of its gains that a note at `freqHz` gets. */
export function harmonicWeight(band: Band, freqHz: number): number {
  const ratio = freqHz / band.freqHz;
  if (band.type === 'harmonicShelfLow') return 1 / (1 + ratio ** (band.slopeDbOct / 3));
  if (band.type === 'harmonicShelfHigh') return 1 / (1 + ratio ** (-band.slopeDbOct / 3));
  const detune = band.q * (ratio - 1 / ratio);
  return 1 / (1 + detune * detune);
}
