import fc from 'fast-check';
import { expect, it } from 'vitest';
import { responseDb } from '../dsp';
import { buildScale, midiToHz } from '../music';
import { anyScale, anyShape, stateWith } from '../testing/states';
import * as graph from '.';

const RATE = 48_000;

function draw(state, viewport = graph.FULL_VIEW, width = 390, drawer = graph.createCurveDrawer()) {
  const plot = { width, height: 4840, viewport, rangeDb: 24 };
  const { scale } = state.scaleSlots[0];
  const narrowestCents = graph.narrowestPeakCents(state.bands);
  const samples = graph.samplesFor({ ...plot, ...scale, narrowestCents, sampleRate: RATE });
  return { plot, ...drawer(state.bands, state.bands[0], scale, samples, plot) };
}

/** The path's points, as a place in points and a level in dB. */
const pointsOf = (path, plot) =>
  [...path.matchAll(/[ML](-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: x / graph.PATH_UNITS,
    db: (plot.height / 2 - y / graph.PATH_UNITS) / graph.pointsPerDb(plot),
  }));

const anyView = fc
  .tuple(fc.integer({ min: 0, max: 99 }), fc.integer({ min: 10, max: 100 }))
  .map(([octave, span]) => graph.viewAround(octave / 10, 0.5, span / 10));

it('draws the true level at every note, for any bands and view', () => {
  const shapes = fc.array(anyShape, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(shapes, anyScale, anyView, (bands, scale, viewport) => {
      const state = stateWith(bands, scale);
      const { mid, plot } = draw(state, viewport);
      const points = pointsOf(mid, plot);
      const marks = graph.noteMarks(plot, scale).filter(({ x }) => x >= 0 && x <= plot.width);
      const freqsHz = marks.map(({ midi }) => midiToHz(midi, scale.tuningA4Hz));
      responseDb(state, RATE, freqsHz, 'mid').forEach((db, i) => {
        if (Math.abs(db) > 40) return;
        const near = points.filter(({ x }) => Math.abs(x - marks[i].x) < 0.06);
        expect(Math.min(...near.map((point) => Math.abs(point.db - db)))).toBeLessThan(0.05);
      });
    }),
    { numRuns: 60 },
  );
});

it.each([
  ['a 1-cent comb', { type: 'harmonicShelfLow', inKeyGainDb: 12, harmonicWidthCents: 1 }, 12],
  ['a bell at Q 30', { gainDb: 24, q: 30 }, 24],
  ['a resonant cut', { type: 'lowCut', q: 10 }, 20],
])('keeps the height of %s all through a drag', (_, band, peakDb) => {
  const drawer = graph.createCurveDrawer();
  for (let freqHz = 1000; freqHz < 1130; freqHz += 3.7) {
    const { mid, plot } = draw(stateWith([{ ...band, freqHz }]), graph.FULL_VIEW, 390, drawer);
    expect(Math.max(...pointsOf(mid, plot).map(({ db }) => db))).toBeCloseTo(peakDb, 1);
  }
});

it('gives the same path after any edits as a fresh drawer does', () => {
  const drawer = graph.createCurveDrawer();
  let state = stateWith([{ gainDb: 3 }, { type: 'harmonicBell', inKeyGainDb: 6 }, {}]);
  fc.assert(
    fc.property(fc.nat(2), anyShape, (index, shape) => {
      state = { ...state, bands: state.bands.with(index, { ...state.bands[index], ...shape }) };
      const kept = draw(state, graph.FULL_VIEW, 390, drawer);
      const fresh = pointsOf(draw(state).mid, kept.plot);
      const gaps = pointsOf(kept.mid, kept.plot).map(({ db }, i) => Math.abs(db - fresh[i].db));
      expect(Math.max(...gaps)).toBeLessThan(0.002);
    }),
    { numRuns: 40 },
  );
});

it('draws the side apart only when it differs', () => {
  expect(draw(stateWith([{ gainDb: 6 }, { channel: 'side' }])).side).toBe('');
  const { mid, side, plot } = draw(stateWith([{ gainDb: 6, channel: 'side' }]));
  const peak = (path) => Math.max(...pointsOf(path, plot).map(({ db }) => db));
  expect([peak(mid), peak(side)]).toEqual([expect.closeTo(0, 1), expect.closeTo(6, 1)]);
});

it('steps through the notes of the key from a keyboard', () => {
  const scale = buildScale(0, 'major');
  const [band] = stateWith([{ freqHz: 440 }]).bands;
  expect(graph.nudged(band, 'higher', 'key', scale).freqHz).toBeCloseTo(493.88, 2);
  expect(graph.nudged(band, 'lower', 'off', scale).freqHz).toBeCloseTo(415.3, 1);
  expect(graph.nudged({ ...band, freqHz: 20_000 }, 'higher', 'key', scale).freqHz).toBe(20_000);
});

it('keeps the readout on the plot and clear of the finger', () => {
  const { width, height } = graph.READOUT;
  fc.assert(
    fc.property(fc.integer({ min: 280, max: 1366 }), fc.nat(100), fc.nat(700), (wide, pct, y) => {
      const finger = { x: (wide * pct) / 100, y };
      const box = graph.placeReadout(finger, finger, wide);
      const gapX = Math.max(box.x - finger.x, finger.x - box.x - width);
      const gapY = Math.max(box.y - finger.y, finger.y - box.y - height);
      expect(Math.max(gapX, gapY)).toBeGreaterThanOrEqual(22);
      expect(box.x >= 0 && box.x + width <= wide).toBe(true);
    }),
  );
});
