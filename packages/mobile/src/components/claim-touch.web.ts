/** Drags read pointer events, so React need not spend time on the same moves as touch events. */
function swallow(event: TouchEvent) {
  if (event.cancelable) event.preventDefault();
  event.stopPropagation();
}

/**
 * Tells the browser that a drag has taken the touch. Otherwise Chromium ends a quick drag with a
 * fling that moves nothing, and swallows the next tap to stop it.
 */
export function claimTouch() {
  const drag = new AbortController();
  const options = { signal: drag.signal, capture: true, passive: false };
  addEventListener('touchmove', swallow, options);
  addEventListener('pointerup', () => drag.abort(), options);
  addEventListener('pointercancel', () => drag.abort(), options);
}
