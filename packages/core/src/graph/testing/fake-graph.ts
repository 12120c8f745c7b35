import { activeScale, addBand, freeBandIndex, toggleNote, updateBand } from '../../state';
import { createGraphTouch, FULL_VIEW, handleOf } from '..';

/** The app as the gestures see it, with a clock that the test turns. */
export function fakeGraph(state, scene = {}) {
  let timers = [];
  let nowMs = 0;
  let editStart;
  const loops = new Set();
  const graph = {
    state,
    plot: { width: 1000, height: 520, viewport: FULL_VIEW, rangeDb: 24 },
    selectedIndex: null,
    snap: 'off',
    fine: false,
    ...scene,
    openEdits: 0,
    grip: null,
    calls: [],
    band: (index = 0) => graph.state.bands.find((band) => band.index === index),
    at: (index = 0, kind = 'node') => handleOf(graph.plot, graph.band(index), kind),
    busy: () => loops.size > 0 || graph.openEdits !== 0 || graph.grip !== null,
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
  graph.port = {
    scene: () => ({ ...graph, bands: graph.state.bands, scale: activeScale(graph.state) }),
    select: (index) => (graph.selectedIndex = index),
    add(freqHz) {
      const index = freeBandIndex(graph.state);
      graph.state = addBand(graph.state, { freqHz });
      graph.selectedIndex = index ?? graph.selectedIndex;
      return index;
    },
    edit: (index, patch) => (graph.state = updateBand(graph.state, index, patch)),
    beginEdit() {
      if (graph.openEdits++ === 0) editStart = graph.state;
    },
    endEdit: () => graph.openEdits--,
    revertEdit: () => (graph.state = editStart),
    toggleNote: (note) => (graph.state = toggleNote(graph.state, note)),
    setViewport: (viewport) => (graph.plot = { ...graph.plot, viewport }),
    showGrip: (grip) => (graph.grip = grip),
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

  const input = createGraphTouch(graph.port);
  const places = new Map();
  return Object.assign(graph, {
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
    up: (id = 0) => input.up([{ id, x: 0, y: 0 }]),
    tap(point) {
      graph.down(point);
      graph.up();
    },
  });
}
