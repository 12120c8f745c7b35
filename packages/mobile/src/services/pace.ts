import { eachFrame, type ChangeSource } from './frame-loop';

const SLOW_FRAME_MS = 25;
const SLOW_FRAMES_TO_STRAIN = 3;
const FRAMES_PER_TURN = 4;

let slowFrames = 0;
const waiting = new Set<() => void>();

const isStrained = () => slowFrames >= SLOW_FRAMES_TO_STRAIN;

function takeTurn() {
  const due = [...waiting];
  waiting.clear();
  for (const update of due) update();
}

/**
 * Watches the frames of a gesture, until the function that it returns is called. On a device that
 * can't keep up, what the finger is not moving gets every fourth frame, and the curve the rest.
 */
export function keepPace(): () => void {
  let frames = 0;
  const stop = eachFrame((elapsedMs) => {
    if (elapsedMs > SLOW_FRAME_MS) slowFrames++;
    if (++frames % FRAMES_PER_TURN === 0) takeTurn();
  });
  return () => {
    stop();
    slowFrames = 0;
    takeTurn();
  };
}

/** Updates at once, or at its next turn if a gesture is short of time. */
export function yieldToFinger(update: () => void) {
  if (isStrained()) waiting.add(update);
  else update();
}

/** A source of changes whose reports yield to the finger. */
export const yielding =
  (source: ChangeSource): ChangeSource =>
  (changed) =>
    source(() => yieldToFinger(changed));
