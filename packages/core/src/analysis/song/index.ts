export * from './analyser';
export type { Resonance } from './resonances';
export { WAVEFORM_POINTS } from './waveform';
export * from './eq-effect';
export { estimateBandLevelDb } from './region-level';
export { makeUpDbOf, masterBoostDb } from './make-up';
export { guessAutoGainDb } from './typical-music';
