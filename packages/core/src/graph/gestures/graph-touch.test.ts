import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale, describePitch } from '../../music';
import { defaultDynamics, readState, removeBands, updateBand } from '../../state';
import { anyState, stateWith } from '../../testing/states';
import { distance, FULL_VIEW, hzAt, REACH, selectionOf, viewAround, viewRangeHz } from '..';
import { fakeGraph } from '../testing/fake-graph';

const plotOf = (change) => ({
  width: 1000,
  height: 520,
  viewport: FULL_VIEW,
  rangeDb: 24,
  ...change,
});
const EMPTY = { x: 150, y: 60 };

describe('dragging', () => {
  it('moves a node by what the finger moves, wherever it was grabbed', () => {
    const graph = fakeGraph(stateWith([{}]));
    const start = graph.at();
    graph.down({ x: start.x + 15, y: start.y - 15 });
    graph.slide(80, -50);
    expect(distance(graph.at(), { x: start.x + 80, y: start.y - 50 })).toBeLessThan(0.1);
  });

  it('keeps the frequency of a wavering vertical drag, then catches up without a jump', () => {
    const graph = fakeGraph(stateWith([{}]));
    const start = graph.at();
    graph.down(start);
    graph.slide(2, -30);
    graph.slide(14, -30);
    expect(graph.band().freqHz).toBe(1000);
    for (let step = 0; step < 60; step++) {
      const { x } = graph.at();
      graph.slide(1, 0);
      expect(graph.at().x - x).toBeLessThanOrEqual(2.001);
    }
    expect(graph.at().x).toBeCloseTo(start.x + 76, 5);
  });

  it('leaves an exact gain alone in a sideways drag', () => {
    const graph = fakeGraph(stateWith([{ gainDb: 3.14159 }]));
    graph.down(graph.at());
    graph.slide(50, 0);
    expect(graph.band().gainDb).toBe(3.14159);
  });

  it('grabs a node beyond the range at the edge, and changes its gain without a jump', () => {
    const graph = fakeGraph(stateWith([{ gainDb: 18 }]), { plot: plotOf({ rangeDb: 6 }) });
    graph.down(graph.at());
    graph.slide(0, 10);
    expect(graph.band().gainDb).toBeCloseTo(17, 1);
    graph.slide(0, 150);
    expect(graph.band().gainDb).toBeCloseTo(5, 1);
  });

  it('snaps to the key in its tuning', () => {
    const scale = buildScale(9, 'minorTriad', 432);
    const graph = fakeGraph(stateWith([{}], scale), { snap: 'key' });
    graph.down(graph.at());
    graph.slide(-10, 0);
    const names = new Set();
    for (let step = 0; step < 100; step++) {
      graph.slide(-1, 0);
      const { name, cents } = describePitch(graph.band().freqHz, scale);
      expect(cents).toBe(0);
      names.add(name);
    }
    expect([...names]).toEqual(['A5', 'E5', 'C5', 'A4']);
  });

  it('scrolls at the edge only when the finger moves toward it', () => {
    const viewport = viewAround(Math.log2(50), 0.98, 2);
    const graph = fakeGraph(stateWith([{}]), { plot: plotOf({ viewport }) });
    graph.down(graph.at());
    graph.slide(0, -60);
    graph.wait(500);
    expect(graph.plot.viewport).toBe(viewport);
    graph.up();
    graph.down(graph.at());
    graph.slide(15, 0);
    graph.wait(20_000);
    expect(viewRangeHz(graph.plot.viewport).max).toBeCloseTo(20_000);
    expect(graph.band().freqHz).toBeGreaterThan(19_000);
  });
});

describe('the range handle', () => {
  const dynamic = (ratio) =>
    fakeGraph(stateWith([{ gainDb: 3, dynamics: { ...defaultDynamics(), ratio } }]), {
      selection: selectionOf([0]),
    });

  it.each([
    [4, -9, 8],
    [0.5, 15, 16],
  ])('at a ratio of %d lies at %d dB, and sets the range alone', (ratio, db, rangeDb) => {
    const graph = dynamic(ratio);
    expect(graph.at(0, 'range').y).toBe(260 - 10 * db);
    graph.down(graph.at(0, 'range'));
    graph.slide(30, -40);
    expect(graph.band()).toMatchObject({ freqHz: 1000, gainDb: 3, dynamics: { ratio, rangeDb } });
  });

  it('stops at the node, and a double tap resets it', () => {
    const graph = dynamic(4);
    graph.down(graph.at(0, 'range'));
    graph.slide(0, -200);
    graph.up();
    expect(graph.band().dynamics.rangeDb).toBe(0);
    graph.tap(graph.at(0, 'range'));
    graph.tap(graph.at(0, 'range'));
    expect(graph.band()).toMatchObject({ gainDb: 3, dynamics: { rangeDb: 12 } });
  });
});

describe('a second finger', () => {
  it('takes back the start of a drag that was really a pinch', () => {
    const graph = fakeGraph(stateWith([{}]));
    const { x, y } = graph.at();
    graph.down({ x, y });
    graph.wait(300);
    graph.slide(-7, 3);
    graph.down({ x: x + 53, y: y + 3 }, 1);
    graph.slide(60, 0, 1);
    expect(graph.band()).toMatchObject({ freqHz: 1000, gainDb: 0 });
    expect(graph.band().q).toBeCloseTo(2 ** -1.5, 3);
  });

  it('may come late to a pinch', () => {
    const graph = fakeGraph(stateWith([{}]), { selection: selectionOf([0]) });
    graph.down(EMPTY);
    graph.wait(600);
    graph.down({ x: 250, y: 60 }, 1);
    graph.slide(100, 0, 1);
    expect(graph.state.bands).toHaveLength(1);
    expect(graph.selection.primary).toBe(0);
    expect(graph.plot.viewport.span).toBeCloseTo(FULL_VIEW.span / 2);
  });

  it('pinches a cut’s slope, and not its Q', () => {
    const graph = fakeGraph(stateWith([{ type: 'lowCut', q: 0.71 }]));
    const { x, y } = graph.at();
    [-90, 90].forEach((dx, id) => graph.down({ x: x + dx, y }, id));
    graph.slideAll([35, 0], [-35, 0]);
    expect(graph.band()).toMatchObject({ slopeDbOct: 24, q: 0.71, freqHz: 1000 });
  });

  it('is no tap when it rests', () => {
    const graph = fakeGraph(stateWith());
    graph.down(EMPTY);
    graph.down({ x: 250, y: 60 }, 1);
    graph.wait(900);
    graph.up(0);
    graph.up(1);
    expect(graph.calls).toEqual([]);
  });
});

describe('tapping', () => {
  it('reaches every node of a pile, and then drags the one that it reached', () => {
    const graph = fakeGraph(stateWith([{ gainDb: 3 }, { gainDb: 3 }, { gainDb: 5 }]));
    const spot = graph.at(0);
    const order = [0, 1, 2, 3, 4, 5].map(() => (graph.tap(spot), graph.selection.primary));
    expect(order).toEqual([0, 1, 2, 0, 1, 2]);
    graph.down(spot);
    graph.slide(0, -20);
    expect(graph.state.bands.map((band) => band.gainDb)).toEqual([3, 3, 7]);
  });

  it('reaches the rest of a pile after one of its bands is deleted, or moves away', () => {
    const graph = fakeGraph(stateWith([{}, {}, {}, {}]));
    const spot = graph.at(0);
    graph.tap(spot);
    graph.state = updateBand(removeBands(graph.state, [1]), 2, { freqHz: 100 });
    const order = [0, 1, 2].map(() => (graph.tap(spot), graph.selection.primary));
    expect(order).toEqual([3, 0, 3]);
  });

  it('needs two quick taps to reset a gain', () => {
    const graph = fakeGraph(stateWith([{ gainDb: 9 }]));
    graph.tap(graph.at());
    graph.wait(600);
    graph.tap(graph.at());
    expect(graph.band().gainDb).toBe(9);
    graph.tap(graph.at());
    expect(graph.band().gainDb).toBe(0);
  });

  it('adds the band under the finger in any view', () => {
    const graph = fakeGraph(stateWith(), { plot: plotOf({ viewport: viewAround(4, 0.5, 1.3) }) });
    graph.tap(EMPTY);
    expect(graph.band()).toMatchObject({ freqHz: hzAt(graph.plot, EMPTY.x), gainDb: 0 });
  });
});

describe('real fingers', () => {
  it('may roll in a tap, a double tap and a long press', () => {
    const graph = fakeGraph(stateWith([{ gainDb: 6 }]));
    const press = (ms) => {
      graph.down(graph.at());
      graph.slide(6, 5);
      graph.wait(ms);
      graph.up();
    };
    press(700);
    expect(graph.calls).toEqual(['openEditor']);
    press(80);
    expect(graph.band()).toMatchObject({ freqHz: 1000, gainDb: 6 });
    press(80);
    expect(graph.band()).toMatchObject({ freqHz: 1000, gainDb: 0 });
  });

  it('can still nudge a node by a few points', () => {
    const graph = fakeGraph(stateWith([{}]));
    graph.down(graph.at());
    graph.wait(250);
    graph.slide(0, -5);
    graph.wait(600);
    graph.up();
    expect([graph.band().gainDb, graph.calls]).toEqual([0.5, []]);
  });

  it.each([
    ['the empty plot', EMPTY, { x: 233, y: 60 }],
    ['a node', { x: 566, y: 260 }, { x: 649, y: 260 }],
    ['the plot and the note strip', { x: 150, y: 500 }, { x: 233, y: 540 }],
    ['the note strip', { x: 150, y: 540 }, { x: 233, y: 540 }],
  ])('may slide in a two-finger tap on %s', (_, first, second) => {
    const state = stateWith([{}]);
    const graph = fakeGraph(state);
    graph.down(first);
    graph.down(second, 1);
    graph.slide(-6, 0);
    graph.slide(11, 0, 1);
    graph.wait(120);
    graph.up(1);
    graph.up(0);
    expect(graph).toMatchObject({ state, calls: ['toggleZoom'], plot: { viewport: FULL_VIEW } });
  });
});

describe('adding a band', () => {
  it('takes one tap, and a double tap adds no second', () => {
    const graph = fakeGraph(stateWith());
    graph.tap(EMPTY);
    graph.tap({ x: EMPTY.x + 20, y: EMPTY.y });
    expect(graph.state.bands).toHaveLength(1);
  });

  it('goes on as a drag if the finger comes straight back', () => {
    const graph = fakeGraph(stateWith());
    graph.tap(EMPTY);
    graph.down(EMPTY);
    graph.slide(50, -60);
    expect([graph.band().gainDb, graph.at().x]).toEqual([6, expect.closeTo(EMPTY.x + 50)]);
  });

  it.each([
    ['on the curve', { x: 500, y: 260 }, 0],
    ['after a rest', { x: 500, y: 200 }, 1500],
  ])('is not what a lasso does that starts %s', (_, start, restMs) => {
    const graph = fakeGraph(stateWith([{}]));
    graph.down(start);
    graph.wait(restMs);
    for (const leg of [[0, 100], [130, 0], [0, -140], [-130, 0]]) graph.slide(...leg); // prettier-ignore
    graph.up();
    expect(graph).toMatchObject({ selection: { indices: [0] }, undoSteps: 0 });
  });

  it.each([
    ['a tap that just misses a node', { x: 566, y: 230 }, 0],
    ['a touch at the screen’s edge', { x: -18, y: 100 }, 0],
    ['a finger that rests and lifts', EMPTY, 900],
  ])('is not what %s does', (_, point, restMs) => {
    const graph = fakeGraph(stateWith([{}]));
    graph.down(point);
    graph.wait(restMs);
    graph.up();
    expect(graph).toMatchObject({ undoSteps: 0, calls: [] });
  });

  it('is not what a tap does beside a finger on a button, or on a name', () => {
    const onTap = () => graph.calls.push('name');
    const graph = fakeGraph(stateWith(), {
      tapAreas: [{ ...EMPTY, width: 44, height: 44, onTap }],
    });
    graph.tap(EMPTY);
    graph.paired = true;
    graph.tap({ x: 400, y: 60 });
    expect(graph).toMatchObject({ undoSteps: 0, calls: ['name', 'toggleZoom'] });
  });
});

const id = fc.integer({ min: 0, max: 3 });
const travel = fc.oneof(fc.integer({ min: -12, max: 12 }), fc.integer({ min: -900, max: 900 }));
const anyTouch = fc.oneof(
  fc.tuple(fc.constantFrom('downOnNode', 'downOnTooth'), fc.nat(15), id),
  fc.tuple(
    fc.constant('down'),
    fc.record({ x: fc.nat(1000), y: fc.integer({ min: -44, max: 564 }) }),
    id,
  ),
  fc.tuple(fc.constant('slide'), travel, travel, id),
  fc.tuple(fc.constant('up'), id),
  fc.tuple(fc.constant('wait'), fc.nat(600)),
  fc.tuple(fc.constant('cancel')),
);

const anyScene = fc.record({
  plot: fc.constantFrom(plotOf(), plotOf({ viewport: viewAround(5, 0.5, 2) })),
  selection: fc.subarray([0, 1, 2, 3]).map(selectionOf),
  selecting: fc.boolean(),
});

it('is left in a sound state by any run of touches', () => {
  const touches = fc.array(anyTouch, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(anyState, anyScene, touches, (state, scene, events) => {
      const graph = fakeGraph(state, scene);
      for (const [name, ...args] of events) {
        const [nth, finger] = args;
        if (name === 'downOnNode') graph.down(graph.band(nth) ? graph.at(nth) : EMPTY, finger);
        else if (name === 'downOnTooth') graph.down(graph.teeth()[nth] ?? EMPTY, finger);
        else graph[name](...args);
      }
      graph.cancel();
      const settled = graph.state;
      graph.wait(1000);
      expect(graph.busy()).toBe(false);
      expect(graph.state).toBe(settled);
      expect(readState(graph.state).warnings).toEqual([]);
      const { start, span } = graph.plot.viewport;
      expect([start >= 0, span >= 1, start + span <= FULL_VIEW.span + 1e-9]).not.toContain(false);
    }),
    { numRuns: 300, seed: 14 },
  );
});

it('keeps all handles of a band in reach, at any gains and place', () => {
  const gain = fc.integer({ min: -24, max: 24 });
  const anyBand = fc.record({
    type: fc.constant('harmonicBell'),
    freqHz: fc.constantFrom(20, 1000, 20_000),
    inKeyGainDb: gain,
    outKeyGainDb: gain,
    dynamics: fc.record({ ratio: fc.constantFrom(0.5, 4), rangeDb: fc.nat(24) }),
  });
  fc.assert(
    fc.property(anyBand, (band) => {
      const graph = fakeGraph(stateWith([band]), { plot: plotOf({ rangeDb: 6 }) });
      const handles = ['node', 'outOfKey', 'range'].map((kind) => graph.at(0, kind));
      handles.forEach((handle, at) => {
        expect(distance(handle, handles[(at + 1) % 3])).toBeGreaterThan(REACH * 1.5);
        expect(handle.x >= 0 && handle.x <= 1000.001).toBe(true);
      });
    }),
    { numRuns: 300, seed: 14 },
  );
});

it('drags a gain to a round tenth of a decibel, and more finely with Fine', () => {
  const gainAfter = (fine) => {
    const graph = fakeGraph(stateWith([{}]), { fine });
    graph.down(graph.at());
    graph.slide(0, -37.3);
    return graph.band().gainDb;
  };
  expect([false, true].map(gainAfter)).toEqual([3.7, 0.37]);
});
