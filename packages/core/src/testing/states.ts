import fc from 'fast-check';
import {
  BAND_TYPES,
  BAND_CHANNELS,
  DYNAMICS_SOURCES,
  FOLLOWS,
  LIMITS,
  NOTE_AMOUNT_RANGE,
  SLOPES,
} from '../state';
import { defaultBand, defaultState } from '../state';

/** A state with these bands, each given by what differs from a flat bell, and this scale. */
export function stateWith(bands = [], scale = undefined) {
  const state = defaultState();
  state.bands = bands.map((band, index) => ({ ...defaultBand(index), ...band }));
  if (scale) state.scaleSlots[0].scale = scale;
  return state;
}

/** Evenly spread, and often at the very ends: `fc.double` alone crowds around zero. */
const unit = fc.integer({ min: 0, max: 10_000 }).map((step) => step / 10_000);
export const linear = ({ min, max }) => unit.map((u) => min + (max - min) * u);
export const logarithmic = ({ min, max }) => unit.map((u) => Math.min(max, min * (max / min) ** u));

const record = (fields) => fc.record(fields, { noNullPrototype: true });

const anyNoteAmounts = fc.array(fc.oneof(fc.constantFrom(0, 1, 2), linear(NOTE_AMOUNT_RANGE)), {
  minLength: 12,
  maxLength: 12,
});

const anyPlainScale = record({
  root: fc.integer({ min: 0, max: 11 }),
  name: fc.constant('major'),
  notes: fc.array(fc.boolean(), { minLength: 12, maxLength: 12 }),
  tuningA4Hz: linear(LIMITS.tuningA4Hz),
});

export const anyScale = fc.oneof(
  anyPlainScale,
  fc
    .tuple(anyPlainScale, anyNoteAmounts)
    .map(([scale, noteAmounts]) => ({ ...scale, noteAmounts })),
);

const anyDynamics = record({
  enabled: fc.boolean(),
  thresholdDb: linear(LIMITS.thresholdDb),
  ratio: logarithmic(LIMITS.ratio),
  attackMs: logarithmic(LIMITS.attackMs),
  releaseMs: logarithmic(LIMITS.releaseMs),
  source: fc.constantFrom(...DYNAMICS_SOURCES),
  rangeDb: linear(LIMITS.rangeDb),
  eachNote: fc.boolean(),
});

/** The fields that shape a band's curve. */
export const anyShape = record({
  type: fc.constantFrom(...BAND_TYPES),
  freqHz: logarithmic(LIMITS.freqHz),
  gainDb: linear(LIMITS.gainDb),
  q: logarithmic(LIMITS.q),
  slopeDbOct: fc.constantFrom(...SLOPES),
  inKeyGainDb: linear(LIMITS.inKeyGainDb),
  outKeyGainDb: linear(LIMITS.outKeyGainDb),
  harmonicWidthCents: linear(LIMITS.harmonicWidthCents),
});

const anyRouting = record({
  channel: fc.constantFrom(...BAND_CHANNELS),
  enabled: fc.boolean(),
  solo: fc.boolean(),
  dynamics: fc.option(anyDynamics),
});

const anySwitches = fc.record(
  {
    follows: fc.constantFrom(...FOLLOWS),
    offChordGainDb: linear(LIMITS.offChordGainDb),
    keepAttacks: fc.boolean(),
    keepTone: fc.boolean(),
  },
  { requiredKeys: [], noNullPrototype: true },
);

const anyLimiter = record({ enabled: fc.boolean(), ceilingDb: linear(LIMITS.ceilingDb) });

const anyMaster = record({
  inputGainDb: linear(LIMITS.inputGainDb),
  outputGainDb: linear(LIMITS.outputGainDb),
  inLimiter: anyLimiter,
  outLimiter: anyLimiter,
  widthPct: fc.integer(LIMITS.widthPct),
  bassMono: fc.boolean(),
  bassMonoHz: fc.integer(LIMITS.bassMonoHz),
});

const anyBand = fc
  .tuple(anyShape, anyRouting, anySwitches)
  .map((parts) => Object.assign({}, ...parts));

export const anyState = fc
  .tuple(fc.array(anyBand, { maxLength: 16, size: 'max' }), anyScale, anyMaster, fc.boolean())
  .map(([bands, scale, master, bypass]) => ({ ...stateWith(bands, scale), master, bypass }));
