import { uncrowded } from './time-axis';

it('keeps the last of a crowd, since that one lasts, and nothing past the track', () => {
  const things = [0, 20, 21, 22, 60, 101].map((atSec) => ({ atSec }));
  expect(uncrowded({ width: 200, durationSec: 100 }, things)).toEqual(
    [0, 22, 60].map((atSec) => ({ atSec })),
  );
});
