import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSpectrumAnalyser, SPECTRUM_BINS, spectrumBinAt } from '../analysis/spectrum';
import { buildScale, hzToMidi } from '../music';
import { withChord } from '../state';
import { stateWith } from '../testing/states';
import { barsOf } from './testing/read-paths';
import * as graph from '.';

const RATE = 48_000;
const PLOT = { width: 1200, height: 600, viewport: graph.FULL_VIEW, rangeDb: 12 };
const C_MAJOR = buildScale(0, 'major');
const midiAt = (x) => Math.round(hzToMidi(graph.hzAt(PLOT, x), 440));

function spectrumOf(...tones) {
  const sound = Float32Array.from({ length: RATE }, (_, i) =>
    tones.reduce((sum, [hz, gain]) => sum + gain * Math.sin((2 * Math.PI * hz * i) / RATE), 0),
  );
  const analyser = createSpectrumAnalyser(RATE);
  analyser.push(sound, sound);
  return analyser.read();
}

it('lights the keys of the notes that sound, by their level, and no neighbour', () => {
  const levelsDb = spectrumOf([110, 0.3], [466.16, 0.2], [1318.5, 0.04]);
  const notes = (path) => [...path.matchAll(/M(\d+)/g)].map(([, x]) => midiAt(x / 10 + 2));
  const [faint, full] = graph.litKeyPaths(levelsDb, 2, PLOT, C_MAJOR);
  expect([full.inKey, full.outOfKey, faint.inKey, faint.outOfKey].map(notes)).toEqual([
    [45],
    [70],
    [88],
    [],
  ]);
  expect(graph.litKeyPaths(spectrumOf(), 1, PLOT, C_MAJOR)).toEqual([{ inKey: '', outOfKey: '' }]);
});

it('tints each note by the key, and leaves the ends of the axis grey', () => {
  const steps = graph.tintPaths(PLOT, C_MAJOR);
  const notes = (side) =>
    steps.flatMap((step) => barsOf(step[side], PLOT).map((it) => midiAt(it.x)));
  expect(new Set(notes('outOfKey').map((midi) => midi % 12))).toEqual(new Set([1, 3, 6, 8, 10]));
  expect(new Set(notes('inKey').map((midi) => midi % 12)).size).toBe(7);
  expect(Math.min(...notes('inKey'))).toBeGreaterThan(hzToMidi(36, 440));
  expect(Math.max(...notes('inKey'))).toBeLessThan(hzToMidi(6500, 440));
});

it('keeps any level inside the spectrum’s box, in order', () => {
  const levels = [-80, -40, -18, -10, 0, 24].map((db) => graph.spectrumLevel(PLOT, db));
  expect(levels).toEqual(levels.toSorted((a, b) => a - b));
  expect([levels[0], levels.at(-1) < 1]).toEqual([0, true]);
});

it('fits the axis so that a quiet and a loud sound stand equally high', () => {
  const heights = [1, 0.1, 0.003, 0.0005].map((gain) => {
    const levelsDb = spectrumOf([1000, gain]);
    const plot = { ...PLOT, spectrumTopDb: graph.fitSpectrumTopDb([...levelsDb]) };
    return graph.spectrumLevel(plot, Math.max(...levelsDb));
  });
  for (const height of heights) expect(height).toBeCloseTo(0.69, 1);
  expect(graph.fitSpectrumTopDb([...spectrumOf()])).toBeNull();
});

it('labels round levels, a line of text apart and inside the plot', () => {
  fc.assert(
    fc.property(fc.integer({ min: 96, max: 1400 }), fc.nat(20), (height, step) => {
      const plot = { ...PLOT, height, spectrumTopDb: 5 * step - 60 };
      const ticks = graph.levelTicks(plot);
      const ys = [...ticks.map((db) => graph.yOfLevel(plot, db)), height];
      expect(ticks.length).toBeGreaterThan(0);
      ticks.forEach((db, i) => {
        expect(Math.abs(db % 10)).toBe(0);
        expect(ys[i + 1] - ys[i]).toBeGreaterThan(16);
      });
    }),
  );
});

it('marks the keys of the chord in every octave', () => {
  const path = graph.chordKeysPath(PLOT, withChord(C_MAJOR, [4, 8, 11]));
  const notes = [...path.matchAll(/M(-?\d+)/g)].map(([, x]) => midiAt(x / 10 + 2) % 12);
  expect([new Set(notes), notes.length]).toEqual([new Set([4, 8, 11]), 30]);
  expect(graph.chordKeysPath(PLOT, C_MAJOR)).toBe('');
});

it('passes a song’s spectrum through the bands that the mid channel has', () => {
  const { bands } = stateWith([{ gainDb: -9 }, { gainDb: 5, channel: 'side' }]);
  const after = graph.createSpectrumFilter(RATE)(Array(SPECTRUM_BINS).fill(-40), bands, C_MAJOR);
  expect(after[Math.round(spectrumBinAt(1000))]).toBeCloseTo(-49, 1);
  expect(after[0]).toBeCloseTo(-40, 1);
});

it('names a song’s rings, and then its peaks that are out of key', () => {
  const peaks = [440, 466.2, 1244.5, 277.2].map((freqHz) => ({ freqHz, db: -30 }));
  expect(graph.songPeaks({ resonances: [{ freqHz: 1250 }], peaks }, C_MAJOR, PLOT)).toEqual([
    { freqHz: 1250, ring: { freqHz: 1250 } },
    { freqHz: 466.2 },
    { freqHz: 277.2 },
  ]);
});

it('never puts a name’s target within reach of a handle', () => {
  const plot = { ...PLOT, width: 340 };
  const point = fc.record({ x: fc.nat(340), y: fc.nat(600) });
  const peak = fc.record({ freqHz: fc.integer({ min: 20, max: 9000 }), width: fc.constant(70) });
  fc.assert(
    fc.property(fc.array(point), fc.array(peak), (handles, peaks) => {
      const labels = graph.placePeakLabels(peaks, Array(SPECTRUM_BINS).fill(-40), plot, handles);
      for (const label of labels) {
        for (const { x, y } of handles) {
          const gap = Math.max(Math.abs(label.x - x) - 35, Math.abs(label.y - y) - 22);
          expect(gap).toBeGreaterThanOrEqual(graph.REACH);
        }
      }
    }),
  );
});

it('stretches a picture so that each frequency lies where the new view has it', () => {
  const view = fc
    .tuple(fc.nat(99), fc.integer({ min: 10, max: 100 }))
    .map(([octave, span]) => graph.viewAround(octave / 10, 0.5, span / 10));
  fc.assert(
    fc.property(view, view, (drawn, shown) => {
      const { x, scaleX } = graph.stretchBetween(drawn, shown, PLOT.width);
      const [from, to] = [drawn, shown].map((viewport) => graph.xOfHz({ ...PLOT, viewport }, 440));
      expect(600 + (from - 600) * scaleX + x).toBeCloseTo(to, 6);
    }),
  );
});
