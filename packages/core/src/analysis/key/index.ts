export {
  isRetuned,
  LOW_CONFIDENCE,
  MIN_SIGNAL_SEC,
  MORE_SIGNAL_NEEDED,
  NO_SIGNAL,
} from './detection';
export type { Key, KeyDetection } from './detection';
export * from './key-plan';
export * from './listener';
export { noteSharesIn } from './note-levels';
export * from './notes-heard';
export { hasSignal } from './partial-tracker';
export type { KeySection } from './sections';
