import { isHarmonic, type Band, type Scale } from '../../state';
import type { ChangeDb } from '../design/note-gains';
import { hasEmptyScale } from '../design/setting';
import { applyPower, powerToDb } from '../sections';
import { bandCascade } from './cascades';
import { combCurveDb } from './comb-curve';
import type { CurveGrid } from './grid';

/** One band's own curve, whether it is enabled or not. */
export function bandCurveDb(
  band: Band,
  scale: Scale,
  grid: CurveGrid,
  changeDb: ChangeDb = 0,
): Float64Array {
  const setting = { band, scale };
  if (hasEmptyScale(setting)) return new Float64Array(grid.xs.length);
  if (isHarmonic(band.type)) return combCurveDb(band, scale, grid, changeDb);
  const gainChangeDb = typeof changeDb === 'number' ? changeDb : 0;
  const { coefs, sectionCount } = bandCascade(setting, grid.sampleRate, gainChangeDb);
  const power = new Float64Array(grid.xs.length).fill(1);
  applyPower(coefs, sectionCount, grid.xs, power);
  return power.map(powerToDb);
}
