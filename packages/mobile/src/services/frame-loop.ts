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
  });
  return () => cancelAnimationFrame(request);
}
