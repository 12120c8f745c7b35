import { CONCERT_A4_HZ } from '../../music';

export interface Key {
  /** Pitch class, C = 0. */
  root: number;
  mode: 'major' | 'minor';
}

export const sameKey = (a: Key, b: Key): boolean => a.root === b.root && a.mode === b.mode;

export interface KeyDetection extends Key {
  state: 'idle' | 'listening' | 'analysing' | 'done' | 'failed';
  /** Silence is not counted. */
  secondsAnalysed: number;
  /** The chance that the key is right, from 0 to 1. */
  confidence: number;
  tuningA4Hz: number;
  runnerUp: Key | null;
  error?: string;
}

export const MIN_SIGNAL_SEC = 5;
export const LOW_CONFIDENCE = 0.5;
/** The values of `error`, for programs to compare. What users read is in the language files. */
export const NO_SIGNAL = 'No signal detected';
export const MORE_SIGNAL_NEEDED = 'More signal is needed';

/** 443 Hz and 437 Hz. A piano tuned to 440 Hz reads a few cents sharp, and singers stray. */
const RETUNED_CENTS = 11.5;

export const failedDetection = (error: string, secondsAnalysed: number): KeyDetection => ({
  state: 'failed',
  secondsAnalysed,
  root: 0,
  mode: 'major',
  confidence: 0,
  tuningA4Hz: CONCERT_A4_HZ,
  runnerUp: null,
  error,
});

/** Whether the music is clearly not tuned to 440 Hz. */
export const isRetuned = ({ tuningA4Hz }: { tuningA4Hz: number }): boolean =>
  Math.abs(1200 * Math.log2(tuningA4Hz / CONCERT_A4_HZ)) >= RETUNED_CENTS;
