import fc from 'fast-check';
import { expect, it } from 'vitest';
import { placeStarts, START_HEIGHT } from './start-places';

it('keeps the starts on the plot, apart, and clear of the 0 dB line', () => {
  const size = fc.record({
    width: fc.integer({ min: 200, max: 1400 }),
    height: fc.integer({ min: 140, max: 1200 }),
  });
  fc.assert(
    fc.property(size, (plot) => {
      const places = placeStarts(plot, 3);
      expect(places).toHaveLength(3);
      places.forEach(({ x, y, width }, i) => {
        expect(y - START_HEIGHT / 2).toBeGreaterThanOrEqual(plot.height / 2 + 24);
        expect(y + START_HEIGHT / 2).toBeLessThanOrEqual(plot.height);
        expect(Math.abs(x - plot.width / 2) + width / 2).toBeLessThan(plot.width / 2 + 0.01);
        if (i > 0)
          expect(x - places[i - 1].x > width || y - places[i - 1].y > START_HEIGHT).toBe(true);
      });
    }),
  );
});
