import * as v from 'valibot';
import { clampTo, type Range } from '../math';
import { defaultSlot } from './defaults';
import { LIMITS, NOTE_AMOUNT_RANGE, SLOT_COUNT, STATE_VERSION } from './limits';
import { knownPart, newerStateSchema } from './newer-state';
import { setSlotLabel } from './scale-edits';
import { describeIssue, stateSchema } from './state-schema';
import type { PluginState } from './types';

export const MAX_STATE_FILE_BYTES = 1_000_000;

const NEWER = 'This state is from a newer version; only its known settings were loaded';
const RANGES: Partial<Record<string, Range>> = { ...LIMITS, noteAmounts: NOTE_AMOUNT_RANGE };

export interface ParsedState {
  state: PluginState;
  warnings: string[];
}

export class InvalidStateError extends Error {
  /** What is wrong with the file, in words for the user. */
  readonly reason: string;

  constructor(reason: string) {
    super('Not a valid EQ state');
    this.reason = reason;
  }
}

/** Clamps every number that has a range, in place and at every depth. */
function holdWithinLimits(fields: object, place: string, warnings: string[], listRange?: Range) {
  for (const [field, value] of Object.entries(fields)) {
    const path = Array.isArray(fields) ? `${place}[${field}]` : place ? `${place}.${field}` : field;
    const range = listRange ?? RANGES[field];
    if (value && typeof value === 'object') holdWithinLimits(value, path, warnings, range);
    else if (range && typeof value === 'number' && clampTo(value, range) !== value) {
      const held = clampTo(value, range);
      Object.assign(fields, { [field]: held });
      warnings.push(`${path} ${value} is out of range, and became ${held}`);
    }
  }
}

function requireDistinct<T>(items: T[], field: keyof T & string, plural: string) {
  if (new Set(items.map((item) => item[field])).size < items.length) {
    throw new InvalidStateError(`two ${plural} have the same "${field}"`);
  }
}

function checkShape(value: unknown, warnings: string[]): PluginState {
  const known = v.is(newerStateSchema, value) ? knownPart(value) : value;
  if (known !== value) {
    const { issues = [] } = v.safeParse(stateSchema, value);
    warnings.push(...issues.map((issue) => `Left out: ${describeIssue(issue)}`));
  }
  const result = v.safeParse(stateSchema, known, { abortEarly: true });
  if (!result.success) throw new InvalidStateError(describeIssue(result.issues[0]));
  if (result.output.version > STATE_VERSION) warnings.unshift(NEWER);
  return result.output;
}

/** Checks a value that is already parsed from JSON. */
export function readState(value: unknown): ParsedState {
  const warnings: string[] = [];
  const read = checkShape(value, warnings);
  requireDistinct(read.bands, 'id', 'bands');
  requireDistinct(read.bands, 'index', 'bands');
  requireDistinct(read.scaleSlots, 'slot', 'scale slots');
  holdWithinLimits(read, '', warnings);
  const state = {
    ...read,
    version: STATE_VERSION,
    bands: read.bands.sort((a, b) => a.index - b.index),
    scaleSlots: Array.from(
      { length: SLOT_COUNT },
      (_, slot) => read.scaleSlots.find((each) => each.slot === slot) ?? defaultSlot(slot),
    ),
  };
  return {
    state: read.scaleSlots.reduce(
      (next, { slot, label }) => setSlotLabel(next, slot, label),
      state,
    ),
    warnings,
  };
}

/** Reads a state file's text. Throws an `InvalidStateError` if it is not a state. */
export function parseState(text: string): ParsedState {
  if (text.length > MAX_STATE_FILE_BYTES)
    throw new InvalidStateError('the file is larger than 1 MB');
  // A byte-order mark counts as white space.
  const json = text.trim();
  if (!json) throw new InvalidStateError('the file is empty');
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (error) {
    throw new InvalidStateError(
      json.startsWith('{') && !json.includes('\0')
        ? `the JSON is damaged or cut short (${(error as Error).message.replace(/\s+/g, ' ')})`
        : 'the file is not JSON text (UTF-8 that starts with "{")',
    );
  }
  return readState(value);
}

/** A state file's text: indented, so that people can read and compare it. */
export const formatState = (state: PluginState): string => `${JSON.stringify(state, null, 2)}\n`;
