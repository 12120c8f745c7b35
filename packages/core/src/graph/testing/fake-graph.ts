import { activeScale, addBand, freeBandIndex, setActiveSlot, setNoteAmount } from '../../state';
import { toggleNote, updateBands, withChord } from '../../state';
import { createGraphTouch, FULL_VIEW, handleOf, selectionOf, visibleTeeth } from '..';

/** The app as the gestures see it, with a clock that the test turns. */
export function fakeGraph(state, scene = {}) {
  let timers = [];
  let nowMs = 0;
  let editStart;
  const loops = new Set();
  const graph = {
    state,
    plot: { width: 1000, height: 520, viewport: FULL_VIEW, rangeDb: 24 },
    selection: selectionOf([]),
    selecting: false,
    abSide: 'A',
    snap: 'off',
    fine: false,
    tapAreas: [],
    paired: false,
    chord: [],
    ...scene,
    openEdits: 0,
    undoSteps: 0,
    grips: [],
    lasso: null,
    heldKey: null,
    calls: [],
    band: (index = 0) => graph.state.bands.find((band) => band.index === index),
    at: (index = 0, kind = 'node') => handleOf(graph.plot, graph.band(index), kind),
    teeth: () => visibleTeeth(graph.delegate.scene(), graph.selection.primary),
    busy: () =>
      [loops.size, graph.openEdits, graph.grips.length, graph.lasso, graph.heldKey].some(Boolean),
    wait(ms) {
      for (const end = nowMs + ms; nowMs < end; nowMs += 10) {
        const due = timers.filter(({ atMs }) => atMs <= nowMs + 10);
        timers = timers.filter((timer) => !due.includes(timer));
        for (const { run } of due) run();
        for (const run of loops) run(10);
      }
    },
  };
  const record = (name) => () => graph.calls.push(name);
  function edit(state) {
    if (graph.openEdits === 0 && state !== graph.state) graph.undoSteps++;
    graph.state = state;
  }
  const editSlot = (slot, change) =>
    edit(setActiveSlot(change(setActiveSlot(graph.state, slot)), graph.state.activeSlot));
  graph.delegate = {
    scene: () => ({
      ...graph,
      bands: graph.state.bands,
      scale: withChord(activeScale(graph.state), graph.chord),
      slot: graph.state.activeSlot,
    }),
    isPaired: () => graph.paired,
    select: (selection) => (graph.selection = selection),
    add(freqHz) {
      const index = freeBandIndex(graph.state);
      edit(addBand(graph.state, { freqHz }));
      if (index !== null) graph.selection = selectionOf([index]);
      return index;
    },
    edit: (patches) => edit(updateBands(graph.state, patches)),
    beginEdit() {
      if (graph.openEdits++ === 0) editStart = graph.state;
    },
    endEdit() {
      if (--graph.openEdits === 0 && graph.state !== editStart) graph.undoSteps++;
    },
    revertEdit: () => (graph.state = editStart),
    toggleNote: (slot, note) => editSlot(slot, (state) => toggleNote(state, note)),
    setNoteAmount: (slot, ...change) => editSlot(slot, (state) => setNoteAmount(state, ...change)),
    setViewport: (viewport) => (graph.plot = { ...graph.plot, viewport }),
    showGrips: (grips) => (graph.grips = grips),
    showLasso: (outline) => (graph.lasso = outline),
    showHeldKey: (midi) => (graph.heldKey = midi),
    openEditor: record('openEditor'),
    askForBand: record('askForBand'),
    zoomIn: record('zoomIn'),
    toggleZoom: record('toggleZoom'),
    after(ms, run) {
      const timer = { atMs: nowMs + ms, run };
      timers.push(timer);
      return () => (timers = timers.filter((each) => each !== timer));
    },
    eachFrame(run) {
      loops.add(run);
      return () => loops.delete(run);
    },
  };

  const input = createGraphTouch(graph.delegate);
  const places = new Map();
  return Object.assign(graph, {
    input,
    cancel: input.cancel,
    down({ x, y }, id = 0) {
      places.set(id, { x, y });
      input.down([{ id, x, y }]);
    },
    /** Slides a finger a point at a time. */
    slide(dx, dy, id = 0) {
      const from = places.get(id) ?? { x: 0, y: 0 };
      const steps = Math.ceil(Math.hypot(dx, dy));
      for (let step = 1; step <= steps; step++) {
        places.set(id, { x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps });
        input.move([{ id, ...places.get(id) }]);
      }
    },
    /** Slides the fingers 0, 1, … together, each by its own [dx, dy]. */
    slideAll(...moves) {
      for (let step = 0; step < 20; step++) {
        moves.forEach(([dx, dy], id) => graph.slide(dx / 20, dy / 20, id));
      }
    },
    up: (id = 0) => input.up([{ id, x: 0, y: 0 }]),
    tap(point) {
      graph.down(point);
      graph.up();
    },
  });
}
