import { scoreFrames } from '../chords/score-frames';
import { failedDetection, MIN_SIGNAL_SEC, MORE_SIGNAL_NEEDED, NO_SIGNAL } from './detection';
import type { KeyDetection } from './detection';
import { findKey } from './find-key';
import { FITTED_MODEL } from './model';
import { createPartialTracker } from './partial-tracker';

export interface KeyListener {
  /** Takes the next samples of one or more channels, in blocks of any length. */
  push(buffer: Float32Array[]): void;
  /** How much of what was pushed is above −50 dBFS. It stops at 20 minutes, as the listener does. */
  readonly signalSec: number;
  /** The key of everything pushed so far. More can be pushed afterwards. */
  result(): KeyDetection;
}

export function createKeyListener(sampleRate: number): KeyListener {
  const tracker = createPartialTracker(sampleRate);
  return {
    push: tracker.push,
    get signalSec() {
      return tracker.signalSec;
    },
    result() {
      const { signalSec, frames } = tracker;
      if (signalSec === 0) return failedDetection(NO_SIGNAL, 0);
      if (signalSec < MIN_SIGNAL_SEC) return failedDetection(MORE_SIGNAL_NEEDED, signalSec);
      return {
        state: 'done',
        secondsAnalysed: signalSec,
        ...findKey(scoreFrames(frames), FITTED_MODEL),
      };
    },
  };
}

export function detectKey(buffer: Float32Array[], sampleRate: number): KeyDetection {
  const listener = createKeyListener(sampleRate);
  listener.push(buffer);
  return listener.result();
}
