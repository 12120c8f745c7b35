export * from './analyser';
export type { Resonance } from './resonances';
export { WAVEFORM_POINTS } from './waveform';
export * from '../effect';
export * from './region-level';
