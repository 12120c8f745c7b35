import type { Band, Scale } from '../../state';
import { isSilenced } from '../design/setting';
import { applyPower, halfSineSquared, powerToDb } from '../sections';
import { bandCascade } from './cascades';

/** The points of a drawn curve, with what can be worked out once for all bands. */
export interface CurveGrid {
  readonly freqsHz: Float64Array;
  readonly sampleRate: number;
  /** sin²(ω/2) at each point. */
  readonly xs: Float64Array;
}

/** `freqsHz` must ascend. */
export function createCurveGrid(freqsHz: ArrayLike<number>, sampleRate: number): CurveGrid {
  const points = Float64Array.from(freqsHz);
  return { freqsHz: points, sampleRate, xs: points.map((hz) => halfSineSquared(hz, sampleRate)) };
}

/** One band's own curve, whether it is enabled or not. `gainChangeDb` is its dynamics' change. */
export function bandCurveDb(
  band: Band,
  scale: Scale,
  grid: CurveGrid,
  gainChangeDb = 0,
): Float64Array {
  const setting = { band, scale };
  if (isSilenced(setting)) return new Float64Array(grid.xs.length);
  const { coefs, sectionCount } = bandCascade(setting, grid.sampleRate, gainChangeDb);
  const power = new Float64Array(grid.xs.length).fill(1);
  applyPower(coefs, sectionCount, grid.xs, power);
  return power.map(powerToDb);
}
