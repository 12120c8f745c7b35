import * as v from 'valibot';
import { clampTo, type Range } from '../math';
import { defaultSlot } from './defaults';
import { LIMITS, MAX_BANDS, SLOT_COUNT, STATE_VERSION } from './limits';
import { BAND_TYPES, CHANNELS, DYNAMICS_SOURCES, SLOPES } from './types';
import type { Band, PluginState } from './types';

export const INVALID_STATE = 'Not a valid EQ state';

export interface ParsedState {
  state: PluginState;
  warnings: string[];
}

const whole = (max: number) => v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));

function stateSchema(warn: (message: string) => void) {
  const limited = (field: keyof typeof LIMITS, range: Range = LIMITS[field]) =>
    v.pipe(
      v.number(),
      v.transform((value) => {
        const held = clampTo(value, range);
        if (held !== value) warn(`${field} ${value} is out of range, and became ${held}`);
        return held;
      }),
    );
  const limiter = v.object({ enabled: v.boolean(), ceilingDb: limited('ceilingDb') });
  const dynamics = v.object({
    enabled: v.boolean(),
    thresholdDb: limited('thresholdDb'),
    ratio: limited('ratio'),
    attackMs: limited('attackMs'),
    releaseMs: limited('releaseMs'),
    source: v.picklist(DYNAMICS_SOURCES),
    rangeDb: limited('rangeDb'),
  });
  const band = v.object({
    id: v.string(),
    index: whole(MAX_BANDS - 1),
    type: v.picklist(BAND_TYPES),
    freqHz: limited('freqHz'),
    gainDb: limited('gainDb'),
    q: limited('q'),
    slopeDbOct: v.picklist(SLOPES),
    channel: v.picklist(CHANNELS),
    enabled: v.boolean(),
    solo: v.boolean(),
    inKeyGainDb: limited('inKeyGainDb'),
    outKeyGainDb: limited('outKeyGainDb'),
    harmonicWidthCents: limited('harmonicWidthCents'),
    dynamics: v.nullable(dynamics),
  });
  const scale = v.object({
    root: whole(11),
    name: v.string(),
    notes: v.pipe(v.array(v.boolean()), v.length(12)),
    tuningA4Hz: limited('tuningA4Hz'),
  });
  return v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    bands: v.pipe(v.array(band), v.maxLength(MAX_BANDS)),
    scaleSlots: v.array(v.object({ slot: whole(SLOT_COUNT - 1), scale, label: v.string() })),
    activeSlot: whole(SLOT_COUNT - 1),
    master: v.object({
      inputGainDb: limited('inputGainDb'),
      outputGainDb: limited('outputGainDb'),
      inLimiter: limiter,
      outLimiter: limiter,
      widthPct: limited('widthPct'),
      bassMono: v.boolean(),
      bassMonoHz: limited('bassMonoHz'),
    }),
    bypass: v.boolean(),
  });
}

const distinct = (bands: Band[], field: 'id' | 'index') =>
  new Set(bands.map((band) => band[field])).size === bands.length;

/** Checks a value that is already parsed from JSON. */
export function readState(value: unknown): ParsedState {
  const warnings: string[] = [];
  const result = v.safeParse(
    stateSchema((message) => warnings.push(message)),
    value,
  );
  if (!result.success) throw new Error(INVALID_STATE, { cause: v.summarize(result.issues) });
  const read = result.output;
  if (!distinct(read.bands, 'id') || !distinct(read.bands, 'index')) {
    throw new Error(INVALID_STATE, { cause: 'Two bands have the same id or index' });
  }
  if (read.version > STATE_VERSION) {
    warnings.unshift('This state is from a newer version; only its known settings were loaded');
  }
  const scaleSlots = Array.from(
    { length: SLOT_COUNT },
    (_, slot) => read.scaleSlots.find((each) => each.slot === slot) ?? defaultSlot(slot),
  );
  return { state: { ...read, version: STATE_VERSION, scaleSlots }, warnings };
}

/** Reads a state file's text. Throws "Not a valid EQ state", with the reason as its cause. */
export function parseState(text: string): ParsedState {
  let value: unknown;
  try {
    value = JSON.parse(text.trim());
  } catch (cause) {
    throw new Error(INVALID_STATE, { cause });
  }
  return readState(value);
}
