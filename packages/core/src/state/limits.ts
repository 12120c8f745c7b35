import type { Range } from '../math';

export const STATE_VERSION = 3;
export const MAX_BANDS = 16;
export const SLOT_COUNT = 8;
export const MAX_SLOT_LABEL_LENGTH = 40;

export const NOTE_AMOUNT_RANGE: Range = { min: 0, max: 2 };

const GAIN: Range = { min: -24, max: 24 };

/** The legal range of every numeric field, for the schema, the edits and the controls alike. */
export const LIMITS = {
  freqHz: { min: 20, max: 20000 },
  gainDb: GAIN,
  q: { min: 0.1, max: 30 },
  inKeyGainDb: GAIN,
  outKeyGainDb: GAIN,
  offChordGainDb: GAIN,
  harmonicWidthCents: { min: 1, max: 100 },
  thresholdDb: { min: -60, max: 0 },
  ratio: { min: 0.1, max: 10 },
  attackMs: { min: 0.1, max: 200 },
  releaseMs: { min: 5, max: 2000 },
  rangeDb: { min: 0, max: 24 },
  tuningA4Hz: { min: 415, max: 466 },
  inputGainDb: GAIN,
  outputGainDb: GAIN,
  ceilingDb: { min: -12, max: 0 },
  widthPct: { min: 0, max: 200 },
  bassMonoHz: { min: 20, max: 300 },
} satisfies Record<string, Range>;

export type NumericField = keyof typeof LIMITS;
