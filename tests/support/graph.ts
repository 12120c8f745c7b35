import { expect } from '@playwright/test';
import { centre, whenClear } from './touch';

/** Reads the graph from the screen alone: from its nodes, its overview and its paths. */
export function readGraph(page, app) {
  const graph = {
    box: () => app.graph.boundingBox(),
    node: (index = 0) => centre(app.node(index)),

    /** A place on the plot, by shares of its width and height. */
    async at(across, down) {
      const { x, y, width, height } = await graph.box();
      return whenClear(page, { x: x + across * width, y: y + down * height });
    },

    /** The part of the axis in view, in octaves above 20 Hz. */
    async view() {
      const overview = page.getByTestId('overview-strip');
      const full = Math.log2(1000);
      if ((await overview.count()) === 0) return { start: 0, span: full };
      return overview.evaluate(
        (strip, all) => ({ start: +strip.ariaValueNow, span: all - strip.ariaValueMax }),
        full,
      );
    },

    async xOf(freqHz) {
      const [{ x, width }, { start, span }] = [await graph.box(), await graph.view()];
      return x + ((Math.log2(freqHz / 20) - start) / span) * width;
    },

    async pointsPerDb(rangeDb = 24) {
      return ((await graph.box()).height / 2 - 20) / rangeDb;
    },

    /** Waits until the zoom's animation and the layout have come to rest. */
    async rest() {
      const look = async () => {
        await page.evaluate(async () => {
          for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
        });
        const window = await page
          .getByTestId('overview-window')
          .evaluateAll(([it]) => it?.style.transform);
        return JSON.stringify([await graph.box(), await graph.view(), window]);
      };
      await expect.poll(async () => (await look()) === (await look())).toBe(true);
    },

    async zoom() {
      await app.button('Zoom').tap();
      await graph.rest();
    },

    /** A path's points, in points from the plot's corner. */
    async path(testId) {
      const d = (await page.getByTestId(testId).getAttribute('d')) ?? '';
      return [...d.matchAll(/[ML](-?\d+) (-?\d+)/g)].map(([, x, y]) => ({ x: x / 10, y: y / 10 }));
    },

    /** The height of a path's outline at a frequency, in points from its layer's top. */
    async yAt(freqHz, testId) {
      const x = (await graph.xOf(freqHz)) - (await graph.box()).x;
      const points = await graph.path(testId);
      const next = points.findIndex((point, i) => i > 0 && point.x >= x);
      const [a, b] = [points[next - 1], points[next]];
      return a && a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x);
    },

    /** The tips of a channel's stems, in points from the plot's corner. */
    async stems(channel = 'mid') {
      const d = await page
        .getByTestId(channel === 'side' ? /^side-teeth/ : /^teeth/)
        .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join(''));
      return [...d.matchAll(/M(-?\d+) -?\d+V(-?\d+)h(\d+)/g)].map(([, left, tip, width]) => ({
        x: (+left + width / 2) / 10,
        y: tip / 10,
      }));
    },

    /** The level that is drawn at a frequency: the tip of its stem, or else the line. */
    async drawnDb(freqHz, line = 'response-curve') {
      const [box, x] = [await graph.box(), await graph.xOf(freqHz)];
      const stems = await graph.stems(line === 'side-curve' ? 'side' : 'mid');
      const stem = stems.find((it) => Math.abs(box.x + it.x - x) < 1);
      const y = stem?.y ?? (await graph.yAt(freqHz, line));
      return (box.height / 2 - y) / (await graph.pointsPerDb());
    },

    /** Polls the saved bands. */
    expectBands: () => expect.poll(async () => (await app.saved())?.bands),
    expectBand: (index = 0) => expect.poll(async () => (await app.saved())?.bands[index]),

    savedBands: async () => (await app.saved()).bands,
  };
  return graph;
}
