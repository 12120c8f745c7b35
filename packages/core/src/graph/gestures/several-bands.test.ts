import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { updateBand } from '../../state';
import { anyShape, stateWith } from '../../testing/states';
import { FULL_VIEW, moveGroup, selectionOf, viewAround } from '..';
import { gainAmount, hasGainAmount, setGainAmount } from '..';
import { fakeGraph } from '../testing/fake-graph';

// The fake plot has 10 points to a decibel.
const OCTAVE = 1000 / FULL_VIEW.span;
const EMPTY = { x: 60, y: 450 };
const row = (...gainsDb) =>
  stateWith(gainsDb.map((gainDb, at) => ({ freqHz: 100 * 4 ** at, gainDb })));
const gains = (graph) => graph.state.bands.map((band) => band.gainDb);

describe('fingers on different nodes', () => {
  it.each([2, 3, 4])('each drag their own when %d land together, as one step', (count) => {
    const graph = fakeGraph(row(0, 0, 0, 0));
    const ids = [0, 1, 2, 3].slice(0, count);
    for (const id of ids) graph.down(graph.at(id), id);
    graph.slideAll(...ids.map((id) => [0, -30 * (id + 1)]));
    expect(graph.grips).toHaveLength(count);
    for (const id of ids) graph.up(id);
    expect(gains(graph)).toEqual([3, 6, 9, 12].fill(0, count));
    expect(graph.state.bands.map((band) => band.q)).toEqual([1, 1, 1, 1]);
    expect([graph.undoSteps, graph.busy()]).toEqual([1, false]);
  });

  it('may join a drag and outlast it, at full speed', () => {
    const graph = fakeGraph(row(0, 0));
    graph.down(graph.at(0));
    graph.slide(0, -30);
    graph.down(graph.at(1), 1);
    graph.slide(3, 2, 1);
    graph.slide(0, -30);
    expect(gains(graph)).toEqual([6, 0]);
    graph.up(0);
    graph.slide(-3, 48, 1);
    graph.up(1);
    expect([gains(graph), graph.undoSteps]).toEqual([[6, -5], 1]);
  });

  it('still toggle the zoom with a tap', () => {
    const state = row(0, 0);
    const graph = fakeGraph(state);
    graph.down(graph.at(0));
    graph.down(graph.at(1), 1);
    graph.slide(0, 12, 1);
    graph.up(0);
    graph.up(1);
    expect(graph).toMatchObject({ state, calls: ['toggleZoom'], undoSteps: 0 });
  });
});

describe('a resting finger', () => {
  it.each([-900, -100, 0, 100, 900])('means Fine when it lands %d ms after the other', (ms) => {
    const graph = fakeGraph(row(0));
    const landings = [() => graph.down(graph.at()), () => graph.down(EMPTY, 1)];
    const [first, second] = ms < 0 ? landings.reverse() : landings;
    first();
    graph.wait(Math.abs(ms));
    second();
    graph.slide(2, 1, 1);
    graph.slide(0, -100);
    expect(graph.grips).toMatchObject([{ index: 0, phase: 'fine' }]);
    graph.up(1);
    graph.slide(0, -10);
    graph.up(0);
    expect(graph.state.bands).toMatchObject([{ freqHz: 100, gainDb: 2, q: 1 }]);
    expect(graph.undoSteps).toBe(1);
  });

  it('stays in effect for one drag after another, and may shift', () => {
    const graph = fakeGraph(row(0, 0));
    graph.down(EMPTY, 1);
    for (const index of [0, 1]) {
      graph.down(graph.at(index));
      graph.slide(0, -50);
      graph.wait(400);
      graph.slide(25, 0, 1);
      graph.slide(0, -50);
      graph.up(0);
    }
    expect(gains(graph)).toEqual([1, 1]);
  });

  it('that starts to move a moment later makes a pinch after all', () => {
    const graph = fakeGraph(row(0));
    const { x, y } = graph.at();
    graph.down({ x, y });
    graph.down({ x: x + 60, y }, 1);
    graph.slide(-30, 0);
    graph.wait(100);
    graph.slide(30, 0, 1);
    expect(graph.band()).toMatchObject({ freqHz: 100, gainDb: 0 });
    expect(graph.band().q).toBeCloseTo(2 ** -1.5, 3);
  });
});

it('holds a drag back while the other half of A/B is heard', () => {
  const graph = fakeGraph(row(0));
  graph.down(graph.at());
  graph.slide(0, -30);
  graph.abSide = 'B';
  graph.slide(0, -50);
  expect(gains(graph)).toEqual([3]);
  graph.abSide = 'A';
  graph.slide(0, -10);
  expect(gains(graph)).toEqual([4]);
});

describe('selecting several', () => {
  it('by a box, which edits nothing', () => {
    const graph = fakeGraph(row(6, 3, 6, 6));
    graph.down({ x: 150, y: 100 });
    graph.slide(400, 140);
    expect(graph.lasso).toHaveLength(4);
    graph.up();
    expect(graph).toMatchObject({ selection: { indices: [0, 1] }, undoSteps: 0, lasso: null });
  });

  it('by a loop, which leaves out a node that it bends round', () => {
    const graph = fakeGraph(row(6, 18, 6));
    graph.down({ x: 150, y: 40 });
    const legs = [[150, 0], [0, 110], [260, 0], [0, -110], [150, 0], [0, 200], [-560, 0]]; // prettier-ignore
    for (const leg of legs) graph.slide(...leg);
    graph.up();
    expect(graph.selection.indices).toEqual([0, 2]);
  });

  it('with the Select tool, by taps and by a box when zoomed', () => {
    const viewport = viewAround(2, 0, 5);
    const plot = { width: 1000, height: 520, viewport, rangeDb: 24 };
    const graph = fakeGraph(row(6, 6, 6), { selecting: true, plot });
    for (const index of [0, 2, 1, 1]) graph.tap(graph.at(index));
    expect([graph.selection.indices, gains(graph)]).toEqual([[0, 2], [6, 6, 6]]); // prettier-ignore
    graph.tap(EMPTY);
    expect(graph.selection.indices).toEqual([]);
    graph.down({ x: 300, y: 50 });
    graph.wait(900);
    graph.slide(690, 300);
    expect(graph).toMatchObject({ selection: { indices: [1, 2] }, plot, undoSteps: 0 });
  });

  it('ends with a tap on the empty graph, which adds nothing', () => {
    const graph = fakeGraph(row(6, 6), { selection: selectionOf([0, 1]) });
    graph.tap(EMPTY);
    expect(graph).toMatchObject({ selection: { indices: [] }, undoSteps: 0 });
  });
});

it('adds a band with the first tap after a group was deleted', () => {
  const graph = fakeGraph(row(6), { selection: selectionOf([1, 2]) });
  graph.tap(EMPTY);
  expect(graph.state.bands).toHaveLength(2);
});

describe('dragging a group', () => {
  it('moves it by one interval and the same decibels, as one step', () => {
    const graph = fakeGraph(row(4, -6, 5), { selection: selectionOf([0, 1]) });
    graph.down(graph.at(0));
    graph.slide(OCTAVE, -20);
    graph.up();
    expect(graph.state.bands.map((band) => Math.round(band.freqHz))).toEqual([200, 800, 1600]);
    expect(gains(graph)).toEqual([6, -4, 5]);
    expect(graph).toMatchObject({ selection: { indices: [0, 1], primary: 0 }, undoSteps: 1 });
  });

  it('stops when one gain reaches its limit, and comes back in shape', () => {
    const graph = fakeGraph(row(1.2, 20), { selection: selectionOf([0, 1]) });
    graph.down(graph.at(0));
    graph.slide(0, -100);
    expect(gains(graph)).toEqual([5.2, 24]);
    graph.slide(0, 130);
    expect(gains(graph)).toEqual([-1.8, 17]);
  });

  it('lets another finger take one band out', () => {
    const graph = fakeGraph(row(2, 2, 2), { selection: selectionOf([0, 1, 2]) });
    graph.down(graph.at(0));
    graph.slide(0, -20);
    graph.down(graph.at(2), 1);
    graph.slide(0, 80, 1);
    graph.slide(0, -20);
    expect(gains(graph)).toEqual([6, 6, -4]);
  });

  it('keeps its shape at the limits', () => {
    const move = fc.record({
      freqHz: fc.integer({ min: 20, max: 20_000 }),
      gainDb: fc.integer({ min: -24, max: 24 }),
    });
    fc.assert(
      fc.property(anyShape, move, ({ freqHz, gainDb }, to) => {
        const [leader, follower] = stateWith([{ gainDb: 4 }, { freqHz, gainDb }]).bands;
        const [a, b] = Object.values(moveGroup(leader, [follower], to));
        expect(b.freqHz / a.freqHz).toBeCloseTo(freqHz / 1000, 6);
        expect(b.freqHz > 19.999 && b.freqHz < 20_000.001 && Math.abs(b.gainDb) <= 24).toBe(true);
        expect(Math.abs(b.gainDb - a.gainDb - (gainDb - 4))).toBeLessThan(0.011);
      }),
      { seed: 14 },
    );
  });
});

describe('Amount', () => {
  const through = (state, indices, ...amounts) =>
    amounts.reduce((eq, amount) => setGainAmount(eq, indices, amount), state);

  it('scales the selected gains, and comes back from 0%', () => {
    const state = row(4, -6.33, 5, 0);
    expect(gains({ state: through(state, [0, 1, 3], 0) })).toEqual([0, 0, 5, 0]);
    expect(gains({ state: through(state, [0, 1, 3], 0, 2) })).toEqual([8, -12.66, 5, 0]);
    expect(through(state, [0, 1, 3], 0, 0.37, 1)).toEqual(state);
  });

  it('scales all gains of a harmonic band, and stops when one reaches its limit', () => {
    const comb = { type: 'harmonicBell', inKeyGainDb: 8, offChordGainDb: 2, outKeyGainDb: -16 };
    const scaled = through(stateWith([comb, { type: 'lowCut' }]), [0, 1], 2);
    expect(scaled.bands[0]).toMatchObject({
      inKeyGainDb: 12,
      offChordGainDb: 3,
      outKeyGainDb: -24,
    });
    expect(gainAmount(scaled, [0, 1])).toBe(1.5);
  });

  it('has nothing to scale in flat bands, unless it made them flat', () => {
    const flattened = through(row(4, 0), [0], 0);
    expect([0, 1].map((index) => hasGainAmount(flattened, [index]))).toEqual([true, false]);
  });

  it('reads 100% again after another edit, or with another band selected', () => {
    const half = through(row(4, -6, 5), [0, 1], 0.5);
    expect(gainAmount(half, [0, 1])).toBe(0.5);
    expect(gainAmount(updateBand(half, 0, { gainDb: 7 }), [0, 1])).toBe(1);
    expect(gains({ state: through(half, [1, 2], 2) })).toEqual([2, -6, 10]);
  });
});
