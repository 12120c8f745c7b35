import * as v from 'valibot';
import { clampTo, type Range } from '../math';
import { defaultSlot } from './defaults';
import { LIMITS, NOTE_AMOUNT_RANGE, SLOT_COUNT, STATE_VERSION } from './limits';
import { describeUnknownParts, isNewerState, knownPart } from './newer-state';
import { setSlotLabel } from './scale-edits';
import { describeClamp, describeRefusal, otherKindOfFile, type Path } from './state-messages';
import { stateSchema } from './state-schema';
import type { PluginState } from './types';

export const MAX_STATE_FILE_BYTES = 1_000_000;

const NEWER = 'This state is from a newer version; only its known settings were loaded';
const RANGES: Partial<Record<string, Range>> = { ...LIMITS, noteAmounts: NOTE_AMOUNT_RANGE };

export interface ParsedState {
  state: PluginState;
  warnings: string[];
  /** A newer file had no scale slots that this version can read: the state's are only defaults. */
  lacksKeys?: true;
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
function clampNumbers(fields: object, parent: Path, warnings: string[], listRange?: Range) {
  for (const [field, value] of Object.entries(fields)) {
    const path = [...parent, Array.isArray(fields) ? Number(field) : field];
    const range = listRange ?? RANGES[field];
    if (value && typeof value === 'object') clampNumbers(value, path, warnings, range);
    else if (range && typeof value === 'number' && clampTo(value, range) !== value) {
      Object.assign(fields, { [field]: clampTo(value, range) });
      warnings.push(describeClamp(path, value, clampTo(value, range)));
    }
  }
}

function requireDistinct<T>(items: T[], field: keyof T & string, plural: string) {
  const values = items.map((item) => item[field]);
  const repeated = values.find((value, i) => values.indexOf(value) < i);
  if (repeated === undefined) return;
  const cause = `"${field}" is ${JSON.stringify(repeated)} twice`;
  throw new InvalidStateError(`two ${plural} can’t be told apart (${cause})`);
}

function checkShape(value: unknown, warnings: string[]): PluginState {
  const isNewer = isNewerState(value);
  if (isNewer) warnings.push(NEWER, ...describeUnknownParts(value));
  const result = v.safeParse(stateSchema, isNewer ? knownPart(value) : value, { abortEarly: true });
  if (!result.success) throw new InvalidStateError(describeRefusal(result.issues[0]));
  return result.output;
}

/** Checks a value that is already parsed from JSON. */
export function readState(value: unknown): ParsedState {
  const warnings: string[] = [];
  const read = checkShape(value, warnings);
  requireDistinct(read.bands, 'id', 'bands');
  requireDistinct(read.bands, 'index', 'bands');
  requireDistinct(read.scaleSlots, 'slot', 'scale slots');
  clampNumbers(read, [], warnings);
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
    ...(read.version > STATE_VERSION && read.scaleSlots.length === 0 && { lacksKeys: true }),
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
        ? `the file is damaged or cut short (${(error as Error).message.replace(/\s+/g, ' ')})`
        : otherKindOfFile('not UTF-8 JSON that starts with "{"'),
    );
  }
  return readState(value);
}

/** A state file's text: indented, so that people can read and compare it. */
export const formatState = (state: PluginState): string => `${JSON.stringify(state, null, 2)}\n`;
