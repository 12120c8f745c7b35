import { clamp } from '@musical-eq/core';
import { createStore } from 'zustand';
import { eachFrame, type ChangeSource } from './frame-loop';

export const SLOW_FRAME_MS = 25;
const SLOW_FRAMES_TO_THROTTLE = 3;
/** An update waits a frame for each slow frame that the gesture has had, within these limits. */
const [MIN_WAIT_FRAMES, MAX_WAIT_FRAMES] = [4, 8];

/** Whether a gesture's frames are being watched. */
export const watchingFrames = createStore(() => false);

let slowFrames = 0;
const waiting = new Set<() => void>();

/** The oldest go first, a few in each frame, since all at once would make that frame late. */
function runWaiting(count = waiting.size) {
  for (const update of [...waiting].slice(0, count)) {
    waiting.delete(update);
    update();
  }
}

/** Counts a late frame. Phones paint on the UI thread, which reports its own through this. */
export function countSlowFrame() {
  if (watchingFrames.getState()) slowFrames++;
}

/**
 * Watches the frames of a gesture, until the function that it returns is called. On a device that
 * can't keep up, what the finger is not moving gets every fourth frame or fewer.
 */
export function throttleSlowFrames(): () => void {
  let due = 0;
  watchingFrames.setState(true);
  const stop = eachFrame((elapsedMs) => {
    if (elapsedMs > SLOW_FRAME_MS) countSlowFrame();
    due += waiting.size / clamp(slowFrames, MIN_WAIT_FRAMES, MAX_WAIT_FRAMES);
    runWaiting(Math.floor(due));
    due %= 1;
  });
  return () => {
    stop();
    watchingFrames.setState(false);
    slowFrames = 0;
    runWaiting();
  };
}

export const isShortOfTime = () => slowFrames >= SLOW_FRAMES_TO_THROTTLE;

/** Updates at once, or on one frame in several while a gesture is short of time. */
export function yieldToFinger(update: () => void) {
  if (isShortOfTime()) waiting.add(update);
  else update();
}

/** A source of changes whose reports yield to the finger. */
export const yielding =
  (source: ChangeSource): ChangeSource =>
  (changed) =>
    source(() => yieldToFinger(changed));
