import { countSlowFrame, throttleSlowFrames, yieldToFinger } from './frame-throttle';

/** How many of 40 frames of this length get an update that is asked for in each. */
function updatesAt(frameMs, onFrame = () => undefined) {
  let nowMs = 0;
  let nextFrame;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation((run) => (nextFrame = run));
  const update = jest.fn();
  const stop = throttleSlowFrames();
  for (let frame = 0; frame < 40; frame++) {
    nowMs += frameMs;
    nextFrame();
    onFrame();
    yieldToFinger(update);
  }
  const during = update.mock.calls.length;
  stop();
  jest.restoreAllMocks();
  return [during, update.mock.calls.length];
}

it('holds updates back only while frames are slow, and never loses the last', () => {
  expect(updatesAt(33)).toEqual([6, 7]);
  expect(updatesAt(16)).toEqual([40, 40]);
});

it('holds them back too when only the UI thread is slow, and forgets that afterwards', () => {
  expect(updatesAt(16, countSlowFrame)).toEqual([7, 8]);
  for (let late = 0; late < 5; late++) countSlowFrame();
  expect(updatesAt(16)).toEqual([40, 40]);
});
