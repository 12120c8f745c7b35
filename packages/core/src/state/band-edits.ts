import { keepEarlierTypes, withType } from './band-type-change';
import type { Eq } from './compose';
import { defaultBand, defaultDynamics } from './defaults';
import { MAX_BANDS } from './limits';
import { applyPatch } from './patch';
import type { Band, BandType, Dynamics } from './types';

export type BandPatch = Partial<Omit<Band, 'id' | 'index' | 'type'>>;

/** A patch for each of several bands, by index. */
export type BandPatches = Partial<Record<number, BandPatch>>;

export const findBand = (eq: Eq, index: number | null): Band | undefined =>
  eq.bands.find((band) => band.index === index);

/** The index that the next band gets, or null when all are taken. */
export function freeBandIndex(eq: Eq): number | null {
  for (let index = 0; index < MAX_BANDS; index++) if (!findBand(eq, index)) return index;
  return null;
}

/** Adds a band at `freeBandIndex`: a bell, but for what is given. A full EQ comes back unchanged. */
export function addBand<S extends Eq>(eq: S, given: BandPatch & { type?: BandType }): S {
  const index = freeBandIndex(eq);
  if (index === null) return eq;
  const bell = defaultBand(index);
  const band = { ...applyPatch(bell, given), id: bell.id, index };
  while (eq.bands.some(({ id }) => id === band.id)) band.id += '+';
  return { ...eq, bands: [...eq.bands, band].sort((a, b) => a.index - b.index) };
}

export function removeBands<S extends Eq>(eq: S, indices: readonly number[]): S {
  const bands = eq.bands.filter((band) => !indices.includes(band.index));
  return bands.length === eq.bands.length ? eq : { ...eq, bands };
}

/** Returns `eq` itself if no band changes. */
function mapBands<S extends Eq>(eq: S, change: (band: Band) => Band): S {
  const bands = eq.bands.map(change);
  return bands.every((band, i) => band === eq.bands[i]) ? eq : { ...eq, bands };
}

export const updateBands = <S extends Eq>(eq: S, patches: BandPatches): S =>
  mapBands(eq, (band) => {
    const patch = patches[band.index];
    return patch ? keepEarlierTypes(band, applyPatch(band, patch)) : band;
  });

export const updateBand = <S extends Eq>(eq: S, index: number, patch: BandPatch): S =>
  updateBands(eq, { [index]: patch });

export function updateDynamics<S extends Eq>(eq: S, index: number, patch: Partial<Dynamics>): S {
  const dynamics = findBand(eq, index)?.dynamics ?? defaultDynamics();
  return updateBand(eq, index, { dynamics: applyPatch(dynamics, patch) });
}

export const setBandType = <S extends Eq>(eq: S, index: number, type: BandType): S =>
  mapBands(eq, (band) => (band.index === index ? withType(band, type) : band));
