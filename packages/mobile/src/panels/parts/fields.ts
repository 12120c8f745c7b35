import {
  LIMITS,
  NOTE_AMOUNT_RANGE,
  RING_SEC_RANGE,
  SLOPES,
  type NumericField,
  type Unit,
} from '@musical-eq/core';
import type { SliderRange } from '../../components/slider-range';

export type Field = NumericField | 'slopeDbOct' | 'noteAmountPct' | 'ringSec';

interface Control extends SliderRange {
  unit: Unit;
  /** For a value that is about the notes in or out of the key. */
  tone?: 'key' | 'off-key';
  choices?: readonly number[];
}

const LEVEL = { unit: 'db', step: 0.5, decimals: 1 } as const;
const GAIN = { ...LEVEL, origin: 0 };
const TIME = { unit: 'ms', log: true, step: 2 ** (1 / 4) } as const;

/** How each number of the state is shown, dragged and typed. */
export const CONTROLS: Record<Field, Control> = {
  freqHz: { ...LIMITS.freqHz, unit: 'hz', log: true, step: 2 ** (1 / 12) },
  gainDb: { ...LIMITS.gainDb, ...GAIN },
  inKeyGainDb: { ...LIMITS.inKeyGainDb, ...GAIN, tone: 'key' },
  offChordGainDb: { ...LIMITS.offChordGainDb, ...GAIN, tone: 'key' },
  outKeyGainDb: { ...LIMITS.outKeyGainDb, ...GAIN, tone: 'off-key' },
  harmonicWidthCents: { ...LIMITS.harmonicWidthCents, unit: 'cents', step: 1, decimals: 0 },
  q: { ...LIMITS.q, unit: 'q', log: true, step: 2 ** (1 / 6), decimals: 2 },
  slopeDbOct: { min: 6, max: 48, unit: 'slope', log: true, step: 2, choices: SLOPES },
  thresholdDb: { ...LIMITS.thresholdDb, ...LEVEL },
  ratio: { ...LIMITS.ratio, unit: 'ratio', log: true, step: 2 ** (1 / 4), decimals: 2, origin: 1 },
  attackMs: { ...LIMITS.attackMs, ...TIME },
  releaseMs: { ...LIMITS.releaseMs, ...TIME, decimals: 0 },
  rangeDb: { ...LIMITS.rangeDb, ...LEVEL, unit: 'dbSpan' },
  tuningA4Hz: { ...LIMITS.tuningA4Hz, unit: 'hz', step: 1, decimals: 1, origin: 440 },
  noteAmountPct: {
    min: 0,
    max: 100 * NOTE_AMOUNT_RANGE.max,
    unit: 'percent',
    step: 5,
    origin: 100,
    decimals: 0,
  },
  ringSec: { ...RING_SEC_RANGE, unit: 'sec', log: true, step: 2 ** (1 / 4) },
  inputGainDb: { ...LIMITS.inputGainDb, ...GAIN },
  outputGainDb: { ...LIMITS.outputGainDb, ...GAIN },
  ceilingDb: { ...LIMITS.ceilingDb, ...LEVEL, step: 0.1 },
  widthPct: { ...LIMITS.widthPct, unit: 'percent', step: 5, origin: 100, decimals: 0 },
  bassMonoHz: { ...LIMITS.bassMonoHz, unit: 'hz', step: 5, decimals: 0 },
};

/** The nearest value that the field can hold. */
export function nearestLegal(value: number, field: Field): number {
  const { choices } = CONTROLS[field];
  const distance = (choice: number) => Math.abs(Math.log(choice / value));
  return choices?.reduce((a, b) => (distance(b) < distance(a) ? b : a)) ?? value;
}
