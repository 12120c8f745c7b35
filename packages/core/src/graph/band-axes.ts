import { clamp, dbToGain, gainToDb, roundTo } from '../math';
import type { BandPatch } from '../state/band-edits';
import { gainField, isCut, shapeFields, widthField } from '../state/band-traits';
import { FLAT_Q } from '../state/defaults';
import { SLOPES, type Band } from '../state/types';

/** A band has a node. A harmonic band has a second handle too, for its out-of-key gain. */
export type HandleKind = 'node' | 'outOfKey';

function heightField(band: Band, kind: HandleKind) {
  if (kind === 'outOfKey') return 'outKeyGainDb';
  return isCut(band.type) && shapeFields(band).includes('q') ? 'q' : gainField(band.type);
}

/** A handle's height on the gain axis: a gain, a cut's resonance, or 0 when it has neither. */
export function heightDb(band: Band, kind: HandleKind = 'node'): number {
  const field = heightField(band, kind);
  if (field === null) return 0;
  return field === 'q' ? gainToDb(band.q / FLAT_Q) : band[field];
}

/** The edit that puts a handle at a height. */
export function withHeight(band: Band, kind: HandleKind, db: number): BandPatch {
  const field = heightField(band, kind);
  if (field === null) return {};
  return field === 'q' ? { q: FLAT_Q * dbToGain(db) } : { [field]: roundTo(db, 2) };
}

/** The edit that makes a band `factor` times as wide: a lower Q, or a gentler slope. */
export function widened(band: Band, factor: number): BandPatch {
  if (widthField(band) === 'q') return { q: roundTo(band.q / factor, 4) };
  const step = SLOPES.indexOf(band.slopeDbOct) - Math.round(Math.log2(factor));
  return { slopeDbOct: SLOPES[clamp(step, 0, SLOPES.length - 1)] };
}
