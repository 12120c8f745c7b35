import { keepPace, yieldToFinger } from './pace';

/** How many of 40 frames of this length get an update that is asked for in each. */
function updatesAt(frameMs) {
  let nowMs = 0;
  let nextFrame;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation((run) => (nextFrame = run));
  const update = jest.fn();
  const stop = keepPace();
  for (let frame = 0; frame < 40; frame++) {
    nowMs += frameMs;
    nextFrame();
    yieldToFinger(update);
  }
  const during = update.mock.calls.length;
  stop();
  jest.restoreAllMocks();
  return [during, update.mock.calls.length];
}

it('holds updates back only while frames are slow, and never loses the last', () => {
  expect(updatesAt(33)).toEqual([12, 13]);
  expect(updatesAt(16)).toEqual([40, 40]);
});
