import { watchingFrames } from '../../services/frame-throttle';

const animated = new WeakSet<HTMLElement>();

/**
 * Sets an element's transform. Chromium then sorts the whole page into layers again, unless the
 * element has a transform animation. So during a gesture it gets one that is paused before its start.
 */
export function setTransform(element: HTMLElement, transform: string) {
  element.style.transform = transform;
  if (!watchingFrames.getState() || animated.has(element)) return;
  const animation = element.animate({ transform: ['none', 'none'] }, { delay: 1000, duration: 1 });
  animation.pause();
  animated.add(element);
  const stop = watchingFrames.subscribe(() => {
    stop();
    animation.cancel();
    animated.delete(element);
  });
}
