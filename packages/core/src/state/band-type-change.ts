import { gainField, isHarmonic, meaningOfQ } from './band-traits';
import { FLAT_Q } from './defaults';
import type { Band, BandType } from './types';

const AUDIBLE_COMB = { inKeyGainDb: 6, outKeyGainDb: -3, harmonicWidthCents: 40, q: 0.5 };

/** The fields that a change of type may overwrite. A group is kept or forgotten as one. */
const GROUPS = [
  ['gainDb', 'inKeyGainDb'],
  ['outKeyGainDb'],
  ['harmonicWidthCents'],
  ['q'],
] as const;

type Values = Partial<Pick<Band, (typeof GROUPS)[number][number]>>;

/** What a band held in each type that it has left. Kept by band object, so it follows undo and A/B. */
const earlierTypes = new WeakMap<Band, [BandType, Values][]>();

const valuesOf = (source: Values, groups: readonly (typeof GROUPS)[number][]): Values =>
  Object.fromEntries(
    groups.flat().flatMap((field) => (field in source ? [[field, source[field]]] : [])),
  );

/** Passes a band's earlier values on to its edited copy, except those that the edit replaced. */
export function keepEarlierTypes(before: Band, after: Band): Band {
  const earlier = earlierTypes.get(before);
  if (!earlier) return after;
  const untouched = GROUPS.filter((group) =>
    group.every((field) => before[field] === after[field]),
  );
  earlierTypes.set(
    after,
    earlier.map(([type, values]) => [type, valuesOf(values, untouched)]),
  );
  return after;
}

/** Carries the gain over. A flat band that turns harmonic is heard at once. */
function startingValues(band: Band, type: BandType): Values {
  const gainDb = band[gainField(band.type) ?? 'gainDb'];
  const gains = { gainDb, inKeyGainDb: gainDb };
  if (isHarmonic(type) && !isHarmonic(band.type) && band.outKeyGainDb === 0) {
    if (gainDb === 0) return { ...gains, ...AUDIBLE_COMB };
    return gainDb > 0 ? { ...gains, outKeyGainDb: AUDIBLE_COMB.outKeyGainDb } : gains;
  }
  // A bell's Q would be a surprising bump at the corner of a shelf or a cut.
  const q = meaningOfQ(type);
  const getsCorner = (q === 'shelfCorner' || q === 'cutCorner') && q !== meaningOfQ(band.type);
  return getsCorner ? { ...gains, q: FLAT_Q } : gains;
}

/** The band as another type. Going back to a type restores what has not been edited since. */
export function withType(band: Band, type: BandType): Band {
  if (type === band.type) return band;
  const earlier = new Map(earlierTypes.get(band)).set(band.type, valuesOf(band, GROUPS));
  const next = { ...band, type, ...startingValues(band, type), ...earlier.get(type) };
  if (isHarmonic(type) && ![...earlier.keys()].some(isHarmonic)) next.keepAttacks ??= true;
  earlierTypes.set(next, [...earlier]);
  return next;
}
