import { describe, expect, it } from 'vitest';
import { buildScale, noteAmount } from '../../music';
import { setActiveSlot } from '../../state';
import { stateWith } from '../../testing/states';
import { FULL_VIEW, hzToOctave, selectionOf, viewAround, xOfHz } from '..';
import { fakeGraph } from '../testing/fake-graph';

const [C5, G_SHARP4, A4] = [72, 68, 69];
const COMB = { type: 'harmonicBell', freqHz: 440, q: 0.3, inKeyGainDb: 10, outKeyGainDb: -8 };

/** A phone's plot, zoomed around A4 in A minor, with 10 points to a decibel. */
function zoomed(bands = [COMB]) {
  const graph = fakeGraph(stateWith(bands, buildScale(9, 'minor')), {
    plot: { width: 390, height: 520, viewport: viewAround(hzToOctave(440), 0.5, 2), rangeDb: 24 },
    selection: selectionOf([0]),
  });
  return Object.assign(graph, {
    tip: (midi) => graph.teeth().find((tooth) => tooth.midi === midi),
    amount: (midi, slot = 0) => noteAmount(graph.state.scaleSlots[slot].scale, midi % 12),
  });
}

describe('pulling a tooth', () => {
  it.each([
    ['alone', [COMB]],
    ['with Keep tone', [{ ...COMB, keepTone: true }]],
    ['on a bell and a second comb', [COMB, { gainDb: -5 }, { ...COMB, freqHz: 150, q: 1 }]],
    ['of a side band', [{ ...COMB, channel: 'side' }, { gainDb: 9, channel: 'mid' }]], // prettier-ignore
  ])('%s keeps the tip under the finger, and edits only its note', (_, bands) => {
    const graph = zoomed(bands);
    const [before, tip] = [graph.state.bands, graph.tip(C5)];
    graph.down(tip);
    graph.slide(3, -50);
    expect(graph.grips).toMatchObject([{ tooth: { midi: C5, amount: graph.amount(C5) } }]);
    graph.up();
    expect(Math.abs(graph.tip(C5).y - (tip.y - 50))).toBeLessThan(2);
    expect(graph.state.scaleSlots[0].scale.noteAmounts.filter((each) => each !== 1)).toHaveLength(
      1,
    );
    expect([graph.state.bands, graph.undoSteps]).toEqual([before, 1]);
  });

  it('goes from 0 to 200%, with detents, and down is more for a dip', () => {
    const graph = zoomed();
    graph.down(graph.tip(G_SHARP4));
    const amounts = [40, -37, -80, -50, 300].map(
      (dy) => (graph.slide(0, dy), graph.amount(G_SHARP4)),
    );
    expect(amounts).toEqual([1.5, 1, 0, 0, 2]);
  });

  it('reaches amounts inside a detent with a resting finger', () => {
    const graph = zoomed();
    graph.down({ x: 30, y: 480 }, 1);
    graph.down(graph.tip(C5));
    graph.slide(0, -20);
    expect(graph.amount(C5)).toBe(1.02);
  });

  it('is undone by a double tap, and a tap adds no band', () => {
    const graph = zoomed();
    graph.down(graph.tip(C5));
    graph.slide(0, 200);
    graph.up();
    graph.tap(graph.tip(C5));
    expect([graph.amount(C5), graph.state.bands.length]).toEqual([0, 1]);
    graph.tap(graph.tip(C5));
    expect(graph.amount(C5)).toBe(1);
  });

  it('stays with its slot when the timeline moves on', () => {
    const graph = zoomed();
    graph.down(graph.tip(G_SHARP4));
    graph.slide(0, 20);
    graph.state = setActiveSlot(graph.state, 1);
    graph.slide(0, 20);
    expect([graph.amount(G_SHARP4), graph.amount(G_SHARP4, 1)]).toEqual([1.5, 1]);
  });

  it.each([
    ['in the chord', [0, 4, 7], 1.4],
    ['in the rest of the key', [2, 5, 9], 1.8],
  ])('%s goes by its own gain, also when the chord moves on', (_, chord, amount) => {
    const graph = zoomed([{ ...COMB, follows: 'chords', q: 0.1, offChordGainDb: 5 }]);
    graph.chord = chord;
    graph.down(graph.tip(C5));
    graph.chord = [7, 11, 2];
    graph.slide(0, -20);
    graph.chord = [5, 9, 0];
    graph.slide(0, -20);
    expect(graph.amount(C5)).toBe(amount);
  });

  it('adds no band with a tap where the last chord had a tooth', () => {
    const graph = zoomed([{ ...COMB, follows: 'chords' }]);
    graph.chord = [0, 4, 7];
    const tip = graph.tip(C5);
    graph.chord = [2, 5, 9];
    graph.tap(tip);
    expect(graph.undoSteps).toBe(0);
  });

  it('leaves the node its drag, and sideways pans', () => {
    const graph = zoomed();
    graph.down(graph.tip(A4));
    graph.slide(0, -20);
    graph.up();
    const { start } = graph.plot.viewport;
    graph.down(graph.tip(C5));
    graph.slide(-195, 5);
    expect(graph.plot.viewport.start).toBeCloseTo(start + 1);
    expect(graph.band().inKeyGainDb).toBe(12);
    expect(graph.state.scaleSlots[0].scale.noteAmounts).toBeUndefined();
  });

  it.each([25, 50, 80])('works %d points under its tip, and selects its band', (under) => {
    const graph = zoomed([COMB, { ...COMB, freqHz: 60, q: 2 }]);
    const { x, y } = graph.tip(C5);
    graph.selection = selectionOf([]);
    graph.down({ x: x + 5, y: y + under });
    graph.slide(0, -50);
    graph.up();
    expect(graph).toMatchObject({ selection: { primary: 0 }, undoSteps: 1 });
    expect([graph.tip(C5).y, graph.state.bands.length]).toEqual([expect.closeTo(y - 50, -0.5), 2]);
  });

  it.each([0, 900])('works with two fingers, the second %d ms later', (lateMs) => {
    const graph = zoomed();
    const [high, low] = [graph.tip(C5), graph.tip(63)];
    graph.down(high);
    if (lateMs) graph.slide(0, -20);
    graph.wait(lateMs);
    graph.down(low, 1);
    graph.slideAll([0, lateMs ? -20 : -40], [0, 30]);
    expect([graph.tip(C5).y - high.y, graph.tip(63).y - low.y].map(Math.round)).toEqual([-40, 30]);
  });

  it('works from its key, for a tooth that a node hides', () => {
    const graph = zoomed([{ ...COMB, inKeyGainDb: 1 }]);
    const before = graph.state.bands;
    graph.down({ x: graph.at().x, y: 540 });
    graph.slide(0, -24);
    graph.wait(900);
    graph.up();
    expect([graph.amount(A4), graph.state.bands, graph.undoSteps]).toEqual([2, before, 1]);
  });

  it('needs a zoomed view, and a harmonic band that is on', () => {
    const wide = zoomed();
    wide.plot = { ...wide.plot, width: 2000, viewport: FULL_VIEW };
    const graphs = [wide, zoomed([{}, COMB]), zoomed([{ ...COMB, enabled: false }])];
    expect(graphs.flatMap((graph) => graph.teeth())).toEqual([]);
  });
});

describe('holding a key', () => {
  function hold(ms) {
    const graph = zoomed();
    graph.down({ x: xOfHz(graph.plot, 415.3), y: 540 });
    expect(graph.heldKey).toBe(G_SHARP4);
    graph.state = setActiveSlot(graph.state, 1);
    graph.wait(ms);
    graph.up();
    expect(graph.busy()).toBe(false);
    return graph.state.scaleSlots.slice(0, 2).map(({ scale }) => scale.notes[8]);
  }

  it('edits the slot that was heard when it began', () => expect(hold(700)).toEqual([true, false]));
  it('does nothing to the scale where keys are narrow', () => {
    const graph = fakeGraph(stateWith([COMB]));
    graph.down({ x: 400, y: 540 });
    graph.wait(900);
    graph.up();
    expect(graph.undoSteps).toBe(0);
  });
  it('is not what a slow tap does', () => expect(hold(500)).toEqual([false, false]));
});
