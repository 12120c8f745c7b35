import * as v from 'valibot';
import { defaultBand, defaultDynamics, defaultSlot, defaultState } from './defaults';
import { STATE_VERSION } from './limits';
import { describeUnknown, pathOf } from './state-messages';
import { bandSchema, dynamicsSchema, slotSchema, stateSchema } from './state-schema';

const newerVersion = v.pipe(v.number(), v.integer(), v.gtValue(STATE_VERSION));

/** The least that tells a later version's state from some other program's JSON: one main part. */
const newerStateSchema = v.union([
  v.looseObject({ version: newerVersion, bands: v.array(v.unknown()) }),
  v.looseObject({ version: newerVersion, scaleSlots: v.array(v.unknown()) }),
  v.looseObject({ version: newerVersion, master: v.object({}) }),
]);

type Fields = Record<string, unknown>;
const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

export const isNewerState = (value: unknown): value is Fields => v.is(newerStateSchema, value);

const listIn = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** The value, with the default in place of each field that this version can't read. */
function orDefaults(schema: v.GenericSchema, value: unknown, fallback: unknown): unknown {
  if (v.is(schema, value)) return value;
  if (!('entries' in schema) || !isFields(value) || !isFields(fallback)) return fallback;
  return Object.fromEntries(
    Object.entries(schema.entries as v.ObjectEntries)
      .map(([field, fieldSchema]) => [
        field,
        orDefaults(fieldSchema, value[field], fallback[field]),
      ])
      .filter(([, known]) => known !== undefined),
  );
}

const { index, type, channel } = bandSchema.entries;
/** No default can stand in for these: the band would do something else than was meant. */
const usableBand = v.looseObject({ index, type, channel: v.optional(channel) });
const usableSlot = v.looseObject({ slot: slotSchema.entries.slot });

/** What this version understands of a later version's state. */
export function knownPart(newer: Fields): unknown {
  const bands = listIn(newer.bands)
    .filter((band) => v.is(usableBand, band))
    .map((band) => {
      const dynamics =
        band.dynamics && orDefaults(dynamicsSchema, band.dynamics, defaultDynamics());
      return orDefaults(bandSchema, { ...band, dynamics }, defaultBand(band.index));
    });
  const scaleSlots = listIn(newer.scaleSlots)
    .filter((slot) => v.is(usableSlot, slot))
    .map((slot) => orDefaults(slotSchema, slot, defaultSlot(slot.slot)));
  const fallback = { ...defaultState(), bands, scaleSlots };
  return orDefaults(stateSchema, { ...newer, bands, scaleSlots }, fallback);
}

/** A warning for each value, band or slot that `knownPart` leaves out. */
export function describeUnknownParts(newer: Fields): string[] {
  const byPlace = new Map<string, string>();
  for (const issue of v.safeParse(stateSchema, newer).issues ?? []) {
    const path = pathOf(issue);
    const [list, position] = path;
    const isItemLeftOut =
      typeof position === 'number' &&
      !v.is(list === 'bands' ? usableBand : usableSlot, listIn(newer[list])[position]);
    // A band of a new type may differ in many fields. Its type tells the most.
    const place = (isItemLeftOut ? [list, position] : path).join();
    if (!byPlace.has(place) || path.at(-1) === 'type') {
      byPlace.set(place, describeUnknown(issue, isItemLeftOut));
    }
  }
  return [...byPlace.values()];
}
