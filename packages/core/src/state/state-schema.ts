import * as v from 'valibot';
import { MAX_BANDS, SLOT_COUNT } from './limits';
import { BAND_TYPES, BAND_CHANNELS, DYNAMICS_SOURCES, FOLLOWS, SLOPES } from './types';

// Each message ends the sentence "<field> should be …".
const number = v.number('a number');
const flag = v.boolean('true or false');
const text = v.string('text');
const group = <E extends v.ObjectEntries>(entries: E) => v.object(entries, 'an object');
const list = <S extends v.GenericSchema>(item: S) => v.array(item, 'a list');
const oneOf = <O extends v.PicklistOptions>(options: O) =>
  v.picklist(options, `one of ${options.join(', ')}`);
const whole = (min: number, max: number, message = `a whole number from ${min} to ${max}`) =>
  v.pipe(
    number,
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );

const perNote = <S extends v.GenericSchema>(item: S) =>
  v.pipe(list(item), v.length(12, '12 notes long'));

const limiter = group({ enabled: flag, ceilingDb: number });

export const dynamicsSchema = group({
  enabled: flag,
  thresholdDb: number,
  ratio: number,
  attackMs: number,
  releaseMs: number,
  source: oneOf(DYNAMICS_SOURCES),
  rangeDb: number,
  eachNote: v.optional(flag),
});

export const bandSchema = group({
  id: text,
  index: whole(0, MAX_BANDS - 1),
  type: v.picklist(BAND_TYPES, 'a known band type'),
  freqHz: number,
  gainDb: number,
  q: number,
  slopeDbOct: oneOf(SLOPES),
  channel: oneOf(BAND_CHANNELS),
  enabled: flag,
  solo: flag,
  inKeyGainDb: number,
  outKeyGainDb: number,
  harmonicWidthCents: number,
  dynamics: v.nullish(dynamicsSchema, null),
  follows: v.optional(oneOf(FOLLOWS)),
  offChordGainDb: v.optional(number),
  keepAttacks: v.optional(flag),
  keepTone: v.optional(flag),
});

export const slotSchema = group({
  slot: whole(0, SLOT_COUNT - 1),
  scale: group({
    root: whole(0, 11),
    name: text,
    notes: perNote(flag),
    noteAmounts: v.optional(perNote(number)),
    tuningA4Hz: number,
  }),
  label: text,
});

/** The shape of a state. Ranges are not part of it: a value past its limit is held, not refused. */
export const stateSchema = group({
  version: whole(1, Infinity, 'a whole number from 1 up'),
  bands: v.pipe(
    v.array(v.unknown(), 'a list'),
    v.maxLength(MAX_BANDS, `at most ${MAX_BANDS} bands long`),
    list(bandSchema),
  ),
  scaleSlots: list(slotSchema),
  activeSlot: whole(0, SLOT_COUNT - 1),
  master: group({
    inputGainDb: number,
    outputGainDb: number,
    inLimiter: limiter,
    outLimiter: limiter,
    widthPct: number,
    bassMono: flag,
    bassMonoHz: number,
    autoGain: v.optional(flag),
  }),
  bypass: flag,
});
