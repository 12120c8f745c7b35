// Amount scales the gains of the selected bands together. The state holds only the result.
import { clamp, roundTo } from '../math';
import { gainField, isHarmonic } from '../state/band-traits';
import { keepEarlierTypes } from '../state/band-type-change';
import type { Eq } from '../state/compose';
import { LIMITS } from '../state/limits';
import type { Band } from '../state/types';

export const MAX_GAIN_AMOUNT = 2;

const COMB_GAINS = ['inKeyGainDb', 'offChordGainDb', 'outKeyGainDb'] as const;

/** A scaled band's gains at 100%. Kept by band object, so it follows undo and A/B. */
const scalings = new WeakMap<Band, { full: Band; amount: number }>();

function gainsOf(band: Band): [string, number][] {
  const fields = isHarmonic(band.type) ? COMB_GAINS : [gainField(band.type)];
  return fields.flatMap((field) => (field && band[field] ? [[field, band[field]]] : []));
}

/** Bands that were not scaled together, or were edited since, are at 100% as they are. */
function scalingOf({ bands }: Eq, indices: readonly number[]) {
  const group = bands.filter(
    (band) => indices.includes(band.index) && (scalings.has(band) || gainsOf(band).length > 0),
  );
  const each = group.map((band) => scalings.get(band) ?? { full: band, amount: 1 });
  const amount = each.at(0)?.amount ?? 1;
  return each.every((scaling) => scaling.amount === amount)
    ? { amount, fullBands: each.map(({ full }) => full) }
    : { amount: 1, fullBands: group };
}

/** Whether these bands have any gain for Amount to scale. */
export const hasGainAmount = (eq: Eq, indices: readonly number[]): boolean =>
  scalingOf(eq, indices).fullBands.length > 0;

export const gainAmount = (eq: Eq, indices: readonly number[]): number =>
  scalingOf(eq, indices).amount;

/** Stops where one gain reaches its limit, so the gains keep their proportions. */
export function setGainAmount<S extends Eq>(eq: S, indices: readonly number[], wanted: number): S {
  const { amount: before, fullBands } = scalingOf(eq, indices);
  const largestDb = Math.max(0, ...fullBands.flatMap(gainsOf).map(([, db]) => Math.abs(db)));
  const amount = clamp(wanted, 0, Math.min(MAX_GAIN_AMOUNT, LIMITS.gainDb.max / largestDb));
  if (amount === before || fullBands.length === 0) return eq;
  const bands = eq.bands.map((band) => {
    const full = fullBands.find(({ index }) => index === band.index);
    if (!full) return band;
    // Adding 0 turns −0 into 0.
    const gains = gainsOf(full).map(([field, db]) => [field, roundTo(db * amount, 2) + 0] as const);
    const scaled = keepEarlierTypes(band, { ...band, ...Object.fromEntries(gains) });
    scalings.set(scaled, { full, amount });
    return scaled;
  });
  return { ...eq, bands };
}
