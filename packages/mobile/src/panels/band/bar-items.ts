import { followsChords, isHarmonic, shapeFields, widthField, type Band } from '@musical-eq/core';
import { TOUCH } from '../../theme/theme';
import type { BandField } from './band-state';

/** The least width of each thing that the band bar can show. */
export const BAR_WIDTHS = {
  number: TOUCH,
  type: TOUCH,
  /** What the type's name adds to its tile. */
  typeName: 104,
  follows: 52,
  freqHz: 66,
  gainDb: TOUCH,
  inKeyGainDb: TOUCH,
  offChordGainDb: TOUCH,
  outKeyGainDb: TOUCH,
  q: TOUCH,
  slopeDbOct: TOUCH,
  harmonicWidthCents: TOUCH,
  /** What "dB" and "cents" add to the tiles. */
  units: 74,
  amount: 50,
  count: 48,
  channel: 152,
  add: TOUCH,
  solo: TOUCH,
  power: TOUCH,
  duplicate: TOUCH,
  delete: TOUCH,
};

export type BandBarItem = keyof typeof BAR_WIDTHS;

/** From left to right. */
// prettier-ignore
export const BAR_FIELDS = [
  'freqHz', 'gainDb', 'inKeyGainDb', 'offChordGainDb', 'outKeyGainDb',
  'q', 'slopeDbOct', 'harmonicWidthCents',
] as const satisfies BandField[];

const SPARE: BandBarItem[] = [
  'solo',
  'amount',
  'add',
  'number',
  'typeName',
  'units',
  'power',
  'duplicate',
];

/** What the bar shows for one band, the most needed first. */
export function itemsOfBand(band: Band): BandBarItem[] {
  const fields = shapeFields(band);
  if (!isHarmonic(band.type)) return ['type', 'freqHz', ...fields, 'delete', ...SPARE];
  // A drag and a pinch on the node set frequency and Q, so their tiles give way first.
  const pinched = widthField(band);
  const others = new Set<BandField>(fields.filter((field) => field !== pinched));
  if (followsChords(band)) others.add('offChordGainDb');
  return ['type', 'follows', ...others, 'delete', 'freqHz', pinched, ...SPARE];
}

// prettier-ignore
export const ITEMS_OF_SEVERAL: BandBarItem[] = [
  'count', 'amount', 'channel', 'delete', 'power', 'solo', 'add', 'duplicate',
];

/** The first items that together fit a width. */
export function fitting(items: BandBarItem[], width: number): BandBarItem[] {
  let used = 0;
  return items.filter((item) => (used += BAR_WIDTHS[item]) <= width);
}
