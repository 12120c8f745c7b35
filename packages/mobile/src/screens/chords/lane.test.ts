import fc from 'fast-check';
import { layChords, replaceSpan } from '../../stores/song/chord-choices';
import { join, moveBoundary, placesLike, split } from './corrections';
import { layCells, scrollFor } from './lane-layout';
import { createLaneTouch } from './lane-touch';

const [C, F, G] = [[0, 4, 7], [5, 9, 0], [7, 11, 2]]; // prettier-ignore
const WIDTH = 316;
const everyTwoSec = (...chords) => chords.map((notes, at) => ({ atSec: 2 * at, notes }));
const DETECTED = everyTwoSec(C, F, G, F, C, F, G, C);
const CELLS = layCells(DETECTED, 16, WIDTH);

it('shows the sounding chord whole and the next one’s name, however long they are', () => {
  const lengths = fc.array(fc.constantFrom(0.05, 1, 3, 90), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(lengths, fc.constantFrom(240, 316, 1176), (lengthsSec, width) => {
      let endSec = 0;
      const chords = lengthsSec.map((sec) => ({ atSec: (endSec += sec) - sec, notes: C }));
      const cells = layCells(chords, endSec, width);
      cells.forEach(({ left, right }, index) => {
        const scroll = scrollFor(cells, index, width);
        const next = cells[index + 1] ?? cells[index];
        expect(right - left).toBeGreaterThanOrEqual(44);
        expect(left).toBeGreaterThanOrEqual(scroll);
        expect((next.left + next.right) / 2 + 25).toBeLessThanOrEqual(scroll + width);
      });
    }),
    { seed: 22 },
  );
});

it('changes only the chords that a correction names, after any others', () => {
  const step = fc.tuple(fc.constantFrom(-1, 0, 1), fc.nat(), fc.nat(1600));
  const bare = (cells) => cells.map(({ fromSec, toSec, notes }) => ({ fromSec, toSec, notes }));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let [chosen, cells] = [[], bare(CELLS)];
      for (const [growth, nth, hundredths] of steps) {
        if (cells.length < 2) return;
        const at = 1 + (nth % (cells.length - 1));
        const spans = [
          join(cells[at], cells[at - 1]),
          moveBoundary(cells, at, hundredths / 100),
          split(cells[at], hundredths / 100),
        ][growth + 1];
        const expected = [...cells];
        if (spans.length)
          expected.splice(growth === 1 ? at : at - 1, spans.length - growth, ...bare(spans));
        chosen = spans.reduce((all, span) => replaceSpan(all, span, span), chosen);
        cells = bare(layCells(layChords(chosen, DETECTED), 16, WIDTH));
        expect(cells).toEqual(expected);
      }
    }),
    { seed: 22 },
  );
});

it('finds the places like a chord', () => {
  const { after, all } = placesLike(CELLS, 1);
  expect(after.map(({ fromSec }) => fromSec)).toEqual([2, 10]);
  expect(all.map(({ fromSec }) => fromSec)).toEqual([2, 6, 10]);
});

// Each chord is 84 points wide, and the first one sounds.
it.each([
  ['a tap on a grip opens the chord under it', { x: 90, dx: 5 }, [['open', 1]]],
  ['a grip is dragged at once', { x: 96, dx: -30 }, [['boundary', 1, 54]]],
  ['a swipe from another boundary seeks', { x: 168, dx: -150 }, [['seek', 4]]],
  ['a rest takes that boundary', { x: 160, dx: 20, restMs: 300 }, [['boundary', 2, 188]]],
  ['a short swipe does nothing', { x: 200, dx: -30 }, []],
  ['an upward swipe does nothing', { x: 84, dx: 12, dy: -40 }, []],
])('%s', (_, { x, dx, dy = 0, restMs = 0 }, expected) => {
  jest.useFakeTimers();
  const done = [];
  const input = createLaneTouch({
    view: () => ({ cells: CELLS, current: 0, scroll: 0 }),
    hold() {},
    open: (_cells, index) => done.push(['open', index]),
    seek: (atSec) => done.push(['seek', atSec]),
    moveBoundary: (_cells, ...place) => done.push(['boundary', ...place]),
  });
  input.down([{ id: 0, x, y: 20 }]);
  jest.advanceTimersByTime(restMs);
  for (const kind of ['move', 'up']) input[kind]([{ id: 0, x: x + dx, y: 20 + dy }]);
  expect(done).toEqual(expected);
});
