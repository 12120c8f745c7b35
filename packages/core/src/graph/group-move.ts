import { clamp, roundTo } from '../math';
import type { BandPatch, BandPatches } from '../state/band-edits';
import { gainField } from '../state/band-traits';
import { LIMITS } from '../state/limits';
import type { Band } from '../state/types';
import { heightDb } from './band-axes';
import { selectedAmong, type Selection } from './selection';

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

/** The rise nearest to `wantedDb` that keeps every gain within its limits. */
function commonRiseDb(group: Band[], wantedDb: number): number {
  const gainsDb = group.filter(({ type }) => gainField(type)).map((band) => heightDb(band));
  const { min, max } = LIMITS.gainDb;
  return clamp(wantedDb, min - Math.min(...gainsDb), max - Math.max(...gainsDb));
}

/**
 * Applies a move of the leader's node to its followers too: the same interval and the same
 * decibels. The group stops when one band reaches a limit, so it keeps its shape.
 */
export function moveGroup(leader: Band, followers: Band[], move: BandPatch): BandPatches {
  if (followers.length === 0) return { [leader.index]: move };
  const group = [leader, ...followers];
  const leadField = gainField(leader.type);
  const toDb = leadField ? move[leadField] : undefined;
  const riseDb = toDb === undefined ? null : commonRiseDb(group, toDb - heightDb(leader));
  const interval = move.freqHz && commonInterval(group, move.freqHz / leader.freqHz);
  return Object.fromEntries(
    group.map((band) => {
      const field = gainField(band.type);
      const patch: BandPatch = band === leader ? { ...move } : {};
      if (field && riseDb !== null) patch[field] = roundTo(band[field] + riseDb, 2);
      if (interval) patch.freqHz = band.freqHz * interval;
      return [band.index, patch];
    }),
  );
}
