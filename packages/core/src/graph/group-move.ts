import { clamp, roundTo } from '../math';
import type { BandPatch, BandPatches } from '../state/band-edits';
import { gainField, isHarmonic } from '../state/band-traits';
import { LIMITS } from '../state/limits';
import type { Band } from '../state/types';
import { selectedAmong, type Selection } from './selection';

/** A gain nearer to 0 dB than this gives no usable ratio. */
const FLAT_DB = 1;
const MAX_DB = LIMITS.gainDb.max;

function gainFields({ type }: Band) {
  if (isHarmonic(type)) return ['inKeyGainDb', 'outKeyGainDb'] as const;
  return gainField(type) ? (['gainDb'] as const) : [];
}

/** The other selected bands, if this one is selected. */
export const followersOf = (index: number, bands: Band[], selection: Selection): Band[] =>
  selection.indices.includes(index)
    ? selectedAmong(bands, selection).filter((band) => band.index !== index)
    : [];

/** The frequency ratio nearest to `wanted` that keeps every band on the axis. */
function commonInterval(group: Band[], wanted: number): number {
  const freqsHz = group.map((band) => band.freqHz);
  const { min, max } = LIMITS.freqHz;
  return clamp(wanted, min / Math.min(...freqsHz), max / Math.max(...freqsHz));
}

/** Scales every gain by `toDb / fromDb`. From a flat gain it adds the difference instead. */
function commonGainChange(group: Band[], fromDb: number, toDb: number) {
  if (Math.abs(fromDb) < FLAT_DB) {
    return (band: Band): BandPatch => {
      const field = gainField(band.type);
      return field ? { [field]: roundTo(band[field] + toDb - fromDb, 2) } : {};
    };
  }
  const sizesDb = group.flatMap((band) => gainFields(band).map((field) => Math.abs(band[field])));
  const limit = MAX_DB / Math.max(...sizesDb);
  const ratio = clamp(toDb / fromDb, -limit, limit);
  return (band: Band): BandPatch =>
    Object.fromEntries(gainFields(band).map((field) => [field, roundTo(band[field] * ratio, 2)]));
}

/**
 * Applies a move of the leader's node to its followers too: the same interval, and gains in
 * proportion. The group stops when one band reaches a limit, so it keeps its shape.
 */
export function moveGroup(leader: Band, followers: Band[], move: BandPatch): BandPatches {
  if (followers.length === 0) return { [leader.index]: move };
  const group = [leader, ...followers];
  const field = gainField(leader.type);
  const toDb = field ? move[field] : undefined;
  const changeGain =
    field && toDb !== undefined ? commonGainChange(group, leader[field], toDb) : null;
  const interval = move.freqHz && commonInterval(group, move.freqHz / leader.freqHz);
  return Object.fromEntries(
    group.map((band) => [
      band.index,
      {
        ...(band === leader && move),
        ...changeGain?.(band),
        ...(interval && { freqHz: band.freqHz * interval }),
      },
    ]),
  );
}
