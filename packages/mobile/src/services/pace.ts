export { throttleSlowFrames as keepPace, yielding, yieldToFinger } from './frame-throttle';
