export {
  isRetuned,
  LOW_CONFIDENCE,
  MIN_SIGNAL_SEC,
  MORE_SIGNAL_NEEDED,
  NO_SIGNAL,
} from './detection';
export type { Key, KeyDetection } from './detection';
export * from './listener';
