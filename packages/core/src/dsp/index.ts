export { writeWeights } from './design/envelope';
export type { MeterReading } from './engine/signal-chain';
export type { ChangeDb } from './design/note-gains';
export { LOWEST_MIDI } from './design/note-table';
export { isTooMildToSing, makeResonatorSing, setRingTime } from './design/resonator-edits';
export {
  resonatorRingRange,
  resonatorRingSec,
  RING_SEC_RANGE,
  tuneResonator,
} from './design/resonator-ring';
export { createAudioEngine, type AudioEngine } from './engine/engine';
export { LIMITER_HOLD_SEC, LIMITER_RELEASE_SEC } from './engine/limiter';
export type { EngineListening } from './engine/listening';
export type { Levels } from './engine/meter';
export { TRACK_MIXES, TrackMixer, type TrackMix } from './engine/track-mixer';
export { warmUpEngine, warmUpSteps } from './engine/warm-up';
export { AUTO_GAIN_RANGE_DB, masterGainDb } from './live-gain/range';
export { integratedLufs, powerToLufs } from './loudness/gating';
export { kWeightingPower } from './loudness/k-weighting';
export { LoudnessMeter, measureLoudness, type Loudness } from './loudness/loudness-meter';
export { TRUE_PEAK_DELAY, TruePeakDetector } from './loudness/true-peak';
export { WeightedEnergy } from './loudness/weighted-energy';
export { bandCurveDb } from './response/curve';
export { createCurveGrid, type CurveGrid } from './response/grid';
export { noteFloorDb, noteGainDb, toneFloorDb } from './response/note-gain';
export { responseDb } from './response/response';
export { ringTimeSec } from './response/ring-time';
