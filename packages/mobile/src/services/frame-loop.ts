/** Starts to report changes, and returns a way to stop. */
export type ChangeSource = (changed: () => void) => () => void;

/** After a stall, time goes on from where it was rather than leaping. */
const LONGEST_FRAME_MS = 50;

/** Calls `run` before each frame, until the function that it returns is called. */
export function eachFrame(run: (elapsedMs: number) => void): () => void {
  let lastMs = performance.now();
  let request = requestAnimationFrame(function frame() {
    const elapsedMs = performance.now() - lastMs;
    lastMs += elapsedMs;
    request = requestAnimationFrame(frame);
    run(Math.min(elapsedMs, LONGEST_FRAME_MS));
    drawPending();
  });
  return () => cancelAnimationFrame(request);
}

const pending = new Set<() => void>();
let drawing = false;

/** What a draw asks for is drawn in the same frame. */
function drawPending() {
  drawing = true;
  try {
    for (const draw of pending) {
      pending.delete(draw);
      draw();
    }
  } finally {
    drawing = false;
    pending.clear();
  }
}

/** Calls `draw` once before the next frame, however often it is asked. */
export function requestDraw(draw: () => void) {
  if (pending.size === 0 && !drawing) requestAnimationFrame(drawPending);
  pending.add(draw);
}

/** Reports the changes of all these sources. */
export const anyOf =
  (...sources: ChangeSource[]): ChangeSource =>
  (changed) => {
    const stops = sources.map((source) => source(changed));
    return () => stops.forEach((stop) => stop());
  };
