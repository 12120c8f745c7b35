import * as v from 'valibot';
import { defaultBand, defaultDynamics, defaultSlot, defaultState } from './defaults';
import { STATE_VERSION } from './limits';
import { bandSchema, dynamicsSchema, slotSchema, stateSchema } from './state-schema';

/** The least that tells a later version's state from some other program's JSON. */
export const newerStateSchema = v.looseObject({
  version: v.pipe(v.number(), v.integer(), v.gtValue(STATE_VERSION)),
  bands: v.array(v.unknown()),
  scaleSlots: v.array(v.unknown()),
  master: v.object({}),
});

type Fields = Record<string, unknown>;
const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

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
export function knownPart(newer: v.InferInput<typeof newerStateSchema>): unknown {
  const bands = newer.bands
    .filter((band) => v.is(usableBand, band))
    .map((band) => {
      const dynamics =
        band.dynamics && orDefaults(dynamicsSchema, band.dynamics, defaultDynamics());
      return orDefaults(bandSchema, { ...band, dynamics }, defaultBand(band.index));
    });
  const scaleSlots = newer.scaleSlots
    .filter((slot) => v.is(usableSlot, slot))
    .map((slot) => orDefaults(slotSchema, slot, defaultSlot(slot.slot)));
  const fallback = { ...defaultState(), bands, scaleSlots };
  return orDefaults(stateSchema, { ...newer, bands, scaleSlots }, fallback);
}
