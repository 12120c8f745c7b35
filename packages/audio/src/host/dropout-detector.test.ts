import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DropoutDetector } from './dropout-detector';

/** When the detector first fires, for an audio clock that moves in buffers and is read late. */
function firesAtSec(lostSecBy, bufferSec = 0.004, delaysSec = [0]) {
  const detector = new DropoutDetector();
  for (let frame = 0; frame < 35 * 30; frame++) {
    const wallSec = frame / 35 + delaysSec[frame % delaysSec.length];
    const audioSec = Math.floor((wallSec - lostSecBy(wallSec)) / bufferSec) * bufferSec;
    if (detector.read(wallSec, audioSec)) return wallSec;
  }
  return null;
}

it('takes no buffer size, late reading or clock drift for dropouts', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(0.002, 0.025),
      fc.array(between(0, 0.02), { minLength: 1 }),
      between(-5e-4, 5e-4),
      (bufferSec, delaysSec, drift) =>
        firesAtSec((sec) => sec * drift, bufferSec, delaysSec) === null,
    ),
    { seed: 1 },
  );
});

it('forgives a single long stall', () => {
  expect(firesAtSec((sec) => Math.min(Math.max(sec - 5, 0), 0.5))).toBeNull();
});

it('fires within five seconds when two buffers a second are lost', () => {
  expect(firesAtSec((sec) => Math.floor(2 * sec) * 0.004)).toBeGreaterThan(3);
  expect(firesAtSec((sec) => Math.floor(2 * sec) * 0.004)).toBeLessThan(5);
});
