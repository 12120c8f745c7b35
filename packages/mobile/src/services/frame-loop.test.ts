import { requestDraw } from './frame-loop';

it('draws once a frame, and what a draw asks for in that same frame', () => {
  const frames = [];
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation((run) => frames.push(run));
  const drawCurve = jest.fn();
  const move = jest.fn(() => requestDraw(drawCurve));
  requestDraw(move);
  requestDraw(move);
  frames[0]();
  expect([move.mock.calls.length, drawCurve.mock.calls.length, frames.length]).toEqual([1, 1, 1]);
  jest.restoreAllMocks();
});
