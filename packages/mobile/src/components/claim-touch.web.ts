/** Drags read pointer events, so React need not spend time on the same moves as touch events. */
function swallow(event: Event) {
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
  // The other hand may tap a button meanwhile, so the claim lasts until the last finger lifts.
  const release = (event: Event) => (event as TouchEvent).touches.length === 0 && drag.abort();
  // If the drag removes the element that was touched, its touch events go to that element alone.
  for (const target of [window, window.event?.target]) {
    target?.addEventListener('touchmove', swallow, options);
    target?.addEventListener('touchend', release, options);
    target?.addEventListener('touchcancel', release, options);
  }
  addEventListener('pointerup', (event) => event.pointerType === 'mouse' && drag.abort(), options);
}
