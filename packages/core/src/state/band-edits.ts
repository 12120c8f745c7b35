import { gainField, isCut, isHarmonic } from './band-traits';
import { defaultBand, defaultDynamics, FLAT_Q } from './defaults';
import { MAX_BANDS } from './limits';
import { applyPatch } from './patch';
import type { Band, BandType, Dynamics, PluginState } from './types';

export type BandPatch = Partial<Omit<Band, 'id' | 'index' | 'type'>>;

const AUDIBLE_COMB = { inKeyGainDb: 6, outKeyGainDb: -3, harmonicWidthCents: 40, q: 0.5 };

export const findBand = (state: PluginState, index: number | null): Band | undefined =>
  state.bands.find((band) => band.index === index);

/** The index that the next band gets, or null when all are taken. */
export function freeBandIndex(state: PluginState): number | null {
  for (let index = 0; index < MAX_BANDS; index++) if (!findBand(state, index)) return index;
  return null;
}

/** Adds a bell at `freeBandIndex`. A full state comes back unchanged. */
export function addBand(state: PluginState, patch: BandPatch): PluginState {
  const index = freeBandIndex(state);
  if (index === null) return state;
  const band = applyPatch(defaultBand(index), patch);
  while (state.bands.some(({ id }) => id === band.id)) band.id += '+';
  return { ...state, bands: [...state.bands, band].sort((a, b) => a.index - b.index) };
}

export function removeBand(state: PluginState, index: number): PluginState {
  if (!findBand(state, index)) return state;
  return { ...state, bands: state.bands.filter((band) => band.index !== index) };
}

function replaceBand(state: PluginState, index: number, change: (band: Band) => Band): PluginState {
  const before = findBand(state, index);
  const after = before && change(before);
  if (!after || after === before) return state;
  return { ...state, bands: state.bands.map((band) => (band === before ? after : band)) };
}

export const updateBand = (state: PluginState, index: number, patch: BandPatch): PluginState =>
  replaceBand(state, index, (band) => applyPatch(band, patch));

export const updateDynamics = (
  state: PluginState,
  index: number,
  patch: Partial<Dynamics>,
): PluginState =>
  replaceBand(state, index, (band) =>
    applyPatch(band, { dynamics: applyPatch(band.dynamics ?? defaultDynamics(), patch) }),
  );

/** In these types Q is a bump at the corner, so a bell's Q would come as a surprise. */
const hasCorner = (type: BandType): boolean =>
  isCut(type) || (gainField(type) === 'gainDb' && type !== 'bell');

function retype(band: Band, type: BandType): Band {
  if (type === band.type) return band;
  const gainDb = band[gainField(band.type) ?? 'gainDb'];
  const next = { ...band, type, gainDb, inKeyGainDb: gainDb };
  if (isHarmonic(type) && !isHarmonic(band.type)) {
    if (gainDb === 0) return { ...next, ...AUDIBLE_COMB };
    const setOnce = band.outKeyGainDb !== 0;
    return setOnce || gainDb < 0 ? next : { ...next, outKeyGainDb: AUDIBLE_COMB.outKeyGainDb };
  }
  if (hasCorner(type) && (!hasCorner(band.type) || isCut(type) !== isCut(band.type))) {
    return { ...next, q: FLAT_Q };
  }
  return next;
}

/** Changes the type and carries the gain over. A flat band that turns harmonic is heard at once. */
export const setBandType = (state: PluginState, index: number, type: BandType): PluginState =>
  replaceBand(state, index, (band) => retype(band, type));
