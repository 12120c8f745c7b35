export { isRetuned, LOW_CONFIDENCE, MORE_SIGNAL_NEEDED, NO_SIGNAL } from './detection';
export type { Key, KeyDetection } from './detection';
export * from './listener';
export { hasSignal } from './partial-tracker';
export type { KeySection } from './sections';
