import { clamp, clampTo, dbToGain, gainToDb, roundTo } from '../math';
import type { BandPatch } from '../state/band-edits';
import { gainField, isCut, shapeFields, widthField } from '../state/band-traits';
import { defaultDynamics, FLAT_Q } from '../state/defaults';
import { LIMITS } from '../state/limits';
import { SLOPES, type Band, type Dynamics } from '../state/types';

/** Every band has a node. The selected one may have handles for its out-of-key gain and range. */
export type HandleKind = 'node' | 'outOfKey' | 'range';

/** Compression lowers a band from its node, and expansion raises it. */
export const rangeDirection = ({ ratio }: Dynamics): 1 | -1 => (ratio < 1 ? 1 : -1);

function heightField(band: Band, kind: HandleKind) {
  if (kind === 'outOfKey') return 'outKeyGainDb';
  return isCut(band.type) && shapeFields(band).includes('q') ? 'q' : gainField(band.type);
}

/** A handle's height on the gain axis: a gain, a cut's resonance, or 0 when it has neither. */
export function heightDb(band: Band, kind: HandleKind = 'node'): number {
  if (kind === 'range' && band.dynamics) {
    return heightDb(band) + rangeDirection(band.dynamics) * band.dynamics.rangeDb;
  }
  const field = heightField(band, kind);
  if (field === null) return 0;
  return field === 'q' ? gainToDb(band.q / FLAT_Q) : band[field];
}

const withRange = (dynamics: Dynamics, rangeDb: number): BandPatch => ({
  dynamics: rangeDb === dynamics.rangeDb ? dynamics : { ...dynamics, rangeDb },
});

/** The edit that puts a handle at a height. */
export function withHeight(band: Band, kind: HandleKind, db: number): BandPatch {
  if (kind === 'range' && band.dynamics) {
    const rangeDb = rangeDirection(band.dynamics) * (db - heightDb(band));
    return withRange(band.dynamics, roundTo(clampTo(rangeDb, LIMITS.rangeDb), 2));
  }
  const field = heightField(band, kind);
  if (field === null) return {};
  return field === 'q' ? { q: FLAT_Q * dbToGain(db) } : { [field]: roundTo(db, 2) };
}

/** The edit that a double tap makes: 0 dB, or the default range. */
export const resetHandle = (band: Band, kind: HandleKind): BandPatch =>
  kind === 'range' && band.dynamics
    ? withRange(band.dynamics, defaultDynamics().rangeDb)
    : withHeight(band, kind, 0);

/** The edit that makes a band `factor` times as wide: a lower Q, or a gentler slope. */
export function widened(band: Band, factor: number): BandPatch {
  if (widthField(band) === 'q') return { q: band.q / factor };
  const step = SLOPES.indexOf(band.slopeDbOct) - Math.round(Math.log2(factor));
  return { slopeDbOct: SLOPES[clamp(step, 0, SLOPES.length - 1)] };
}
