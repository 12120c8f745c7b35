import { clamp } from '@musical-eq/core';
import { createStore } from 'zustand';
import { eachFrame, type ChangeSource } from './frame-loop';

export const SLOW_FRAME_MS = 25;
const SLOW_FRAMES_TO_THROTTLE = 3;
/** Each further run of slow frames holds updates back for longer. */
const FRAMES_PER_UPDATE = [4, 8, 12];

/** Whether a gesture's frames are being watched. */
export const watchingFrames = createStore(() => false);

let slowFrames = 0;
const waiting = new Set<() => void>();

function runWaiting() {
  const due = [...waiting];
  waiting.clear();
  for (const update of due) update();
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
  let frames = 0;
  watchingFrames.setState(true);
  const stop = eachFrame((elapsedMs) => {
    if (elapsedMs > SLOW_FRAME_MS) countSlowFrame();
    const runs = Math.floor(slowFrames / SLOW_FRAMES_TO_THROTTLE);
    if (++frames < FRAMES_PER_UPDATE[clamp(runs, 1, FRAMES_PER_UPDATE.length) - 1]) return;
    frames = 0;
    runWaiting();
  });
  return () => {
    stop();
    watchingFrames.setState(false);
    slowFrames = 0;
    runWaiting();
  };
}

/** Updates at once, or on one frame in several while a gesture is short of time. */
export function yieldToFinger(update: () => void) {
  if (slowFrames >= SLOW_FRAMES_TO_THROTTLE) waiting.add(update);
  else update();
}

/** A source of changes whose reports yield to the finger. */
export const yielding =
  (source: ChangeSource): ChangeSource =>
  (changed) =>
    source(() => yieldToFinger(changed));
