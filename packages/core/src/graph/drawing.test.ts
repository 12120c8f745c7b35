import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LOWEST_MIDI, responseDb } from '../dsp';
import { buildScale, midiToHz } from '../music';
import { defaultDynamics, withChord } from '../state';
import { anyScale, anyShape, stateWith } from '../testing/states';
import { barsOf, levelsAt, pointsOf } from './testing/read-paths';
import * as graph from '.';

const RATE = 48_000;
const ZOOMED = graph.viewAround(5, 0.5, 2);
const COMB = { type: 'harmonicBell', freqHz: 640, inKeyGainDb: 9, outKeyGainDb: -6, q: 0.5 };

function sceneOf(state, { viewport = graph.FULL_VIEW, width = 390, height = 4840, ...more } = {}) {
  const plot = { width, height, viewport, rangeDb: 24 };
  const { scale } = state.scaleSlots[0];
  return { plot, scale, sampleRate: RATE, bands: state.bands, selected: [0], ...more };
}

function draw(state, options = {}, drawer = graph.createCurveDrawer()) {
  const scene = sceneOf(state, options);
  return {
    plot: scene.plot,
    ...drawer(scene),
    selection: graph.selectionPath(scene, scene.selected),
  };
}

const stemsOf = ({ inKey, offChord, outOfKey }, plot) => barsOf(inKey + offChord + outOfKey, plot);
const stemAt = (path, midi, plot) =>
  barsOf(path, plot).find(({ x }) => Math.abs(x - graph.xOfHz(plot, midiToHz(midi, 440))) < 0.3);
const peakOf = (path, plot) => Math.max(...pointsOf(path, plot).map(({ db }) => db));

const anyView = fc
  .tuple(fc.integer({ min: 0, max: 99 }), fc.integer({ min: 10, max: 21 }), fc.nat(8))
  .map(([octave, span, more]) => graph.viewAround(octave / 10, 0.5, span / 10 + (more % 2) * more));

it('draws the true level at every note, as a stem or as the curve, for any bands and view', () => {
  const switches = fc.record({
    follows: fc.constantFrom('key', 'chords'),
    offChordGainDb: fc.integer({ min: -12, max: 12 }),
    keepTone: fc.boolean(),
  });
  const anyChord = fc.uniqueArray(fc.nat(11), { maxLength: 4 });
  const anyBand = fc.tuple(anyShape, switches).map(([shape, more]) => ({ ...shape, ...more }));
  const shapes = fc.array(anyBand, { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(shapes, anyScale, anyChord, anyView, (bands, scale, chord, viewport) => {
      const state = stateWith(bands, scale);
      const { mid, plot } = draw(state, {
        viewport,
        scale: withChord(state.scaleSlots[0].scale, chord),
      });
      const points = pointsOf(mid.line, plot);
      const stems = graph.drawsStems(plot) ? stemsOf(mid, plot) : [];
      const marks = graph.noteMarks(plot, scale).filter(({ x }) => x >= 0 && x <= plot.width);
      const freqsHz = marks.map(({ midi }) => midiToHz(midi, scale.tuningA4Hz));
      responseDb(state, RATE, freqsHz, 'mid', chord).forEach((db, i) => {
        const stem = stems.find(({ x }) => Math.abs(x - marks[i].x) < 0.3);
        const { lowest, highest } = levelsAt(points, marks[i].x);
        const gapDb = stem ? Math.abs(stem.tipDb - db) : Math.max(lowest - db, db - highest);
        if (Math.abs(db) < 40) expect(gapDb).toBeLessThan(0.1);
      });
    }),
    { numRuns: 80 },
  );
});

it('stands stems on the line of the other bands, wide in key and narrow outside it', () => {
  const { mid, plot } = draw(stateWith([COMB, { type: 'lowShelf', freqHz: 9000, gainDb: 5 }]));
  const atNote = (path, freqHz) =>
    barsOf(path, plot).find(({ x }) => Math.abs(x - graph.xOfHz(plot, freqHz)) < 0.3);
  const [e, eFlat] = [atNote(mid.inKey, 659.26), atNote(mid.outOfKey, 622.25)];
  expect(e).toMatchObject({ footDb: expect.closeTo(5, 1), tipDb: expect.closeTo(14, 1) });
  expect(eFlat).toMatchObject({ footDb: expect.closeTo(5, 1), tipDb: expect.closeTo(-1, 1) });
  expect(e.width).toBeGreaterThan(1.3 * eFlat.width);
  expect(peakOf(mid.inKeyEnvelope, plot)).toBeCloseTo(14, 1);
  expect(levelsAt(pointsOf(mid.line, plot), e.x).highest).toBeCloseTo(5, 1);
});

it('draws a chord’s notes tallest, also one outside the key, and leaves a band that follows the key alone', () => {
  const chords = { ...COMB, q: 2, follows: 'chords', offChordGainDb: 3 };
  const state = stateWith([chords, { ...COMB, q: 2, freqHz: 65 }]);
  const drawer = graph.createCurveDrawer();
  const under = (chord) =>
    draw(state, { scale: withChord(state.scaleSlots[0].scale, chord) }, drawer);
  const kindsOf = ({ mid, plot }, ...midis) =>
    midis.map((midi) =>
      ['inKey', 'offChord', 'outOfKey'].find((kind) => stemAt(mid[kind], midi, plot)),
    );
  const [D2, D5, E_FLAT5, E5] = [38, 74, 75, 76];
  const cMinor = under([0, 3, 7]);
  expect(kindsOf(cMinor, D2, D5, E_FLAT5, E5)).toEqual(['inKey', 'offChord', 'inKey', 'offChord']);
  expect(stemAt(cMinor.mid.inKey, E_FLAT5, cMinor.plot).tipDb).toBeCloseTo(9, 0);
  expect(kindsOf(under([0, 4, 7]), E_FLAT5, E5)).toEqual(['outOfKey', 'inKey']);
});

it('stands the teeth on Keep tone’s floor, at their own length', () => {
  const { mid, plot } = draw(stateWith([{ ...COMB, keepTone: true }]));
  const { x, footDb, tipDb } = stemAt(mid.inKey, 76, plot);
  expect(footDb).toBeLessThan(-3);
  expect(tipDb - footDb).toBeCloseTo(9, 1);
  expect(levelsAt(pointsOf(mid.line, plot), x).highest).toBeCloseTo(footDb, 1);
  expect(levelsAt(pointsOf(mid.inKeyEnvelope, plot), x).highest).toBeCloseTo(tipDb, 1);
});

it('moves one tooth alone with Each note, zoomed too, and reports how far the drawing reaches', () => {
  const state = stateWith([{ ...COMB, dynamics: { ...defaultDynamics(), eachNote: true } }]);
  const changes = Array.from({ length: 120 }, (_, note) => (note + LOWEST_MIDI === 76 ? -20 : 0));
  for (const viewport of [graph.FULL_VIEW, ZOOMED]) {
    const moved = { viewport, gainChangeDb: [-20], noteChangesDb: { 0: changes } };
    const { mid, plot, heights } = draw(state, moved);
    const tipDb = (midi) =>
      stemAt(mid.inKey, midi, plot)?.tipDb ??
      levelsAt(pointsOf(mid.line, plot), graph.xOfHz(plot, midiToHz(midi, 440))).lowest;
    expect([74, 76, 77].map(tipDb).map(Math.round)).toEqual([9, -11, 9]);
    expect(Math.max(...heights())).toBeCloseTo(graph.yOfDb(plot, -11), -1.5);
  }
});

it('fills each tooth of a zoomed comb in the colour of its note', () => {
  const { mid, plot } = draw(stateWith([COMB]), { viewport: ZOOMED });
  const levels = (path) => pointsOf(path, plot).map(({ db }) => db);
  expect(Math.max(...levels(mid.inKey))).toBeCloseTo(9, 1);
  expect(Math.min(...levels(mid.outOfKey))).toBeCloseTo(-6, 1);
  expect(Math.max(...levels(mid.outOfKey))).toBeLessThan(1.5);
});

it.each([
  ['a bell at Q 30', { gainDb: 24, q: 30 }, 24],
  ['a resonant cut', { type: 'lowCut', q: 10 }, 20],
  ['a 1-cent comb', { type: 'harmonicShelfLow', inKeyGainDb: 12, harmonicWidthCents: 1 }, 12],
])('keeps the height of %s all through a drag', (_, band, peakDb) => {
  const drawer = graph.createCurveDrawer();
  const viewport = band.inKeyGainDb ? graph.viewAround(3, 0.5, 2) : graph.FULL_VIEW;
  for (let freqHz = 1000; freqHz < 1130; freqHz += 3.7) {
    const { mid, plot } = draw(stateWith([{ ...band, freqHz }]), { viewport }, drawer);
    expect(peakOf(mid.line, plot)).toBeCloseTo(peakDb, 1);
  }
});

it.each([graph.FULL_VIEW, ZOOMED])('draws after any edits as a fresh drawer does', (viewport) => {
  const drawer = graph.createCurveDrawer();
  let state = stateWith([{ gainDb: 3 }, COMB, COMB, {}]);
  fc.assert(
    fc.property(fc.nat(3), anyShape, (index, shape) => {
      state = { ...state, bands: state.bands.with(index, { ...state.bands[index], ...shape }) };
      const [kept, fresh] = [draw(state, { viewport }, drawer), draw(state, { viewport })];
      const line = pointsOf(fresh.mid.line, kept.plot);
      for (const { x, db } of pointsOf(kept.mid.line, kept.plot)) {
        const { lowest, highest } = levelsAt(line, x);
        expect(Math.max(lowest - db, db - highest)).toBeLessThan(0.005);
      }
      const tips = ({ mid, plot }) => stemsOf(mid, plot).reduce((sum, it) => sum + it.tipDb, 0);
      expect(tips(kept)).toBeCloseTo(tips(fresh), 1);
    }),
    { numRuns: 40 },
  );
});

it('draws the side apart only when it differs', () => {
  expect(draw(stateWith([{ gainDb: 6 }, { channel: 'side' }])).side.line).toBe('');
  const { mid, side, plot } = draw(stateWith([{ gainDb: 6, channel: 'side' }]));
  expect(peakOf(mid.line, plot)).toBeCloseTo(0, 1);
  expect(peakOf(side.line, plot)).toBeCloseTo(6, 1);
});

it('sets mid and side stems beside each other, and draws those they share once', () => {
  const high = { ...COMB, freqHz: 8000, q: 3, channel: 'side' };
  const { mid, side, plot } = draw(stateWith([{ ...COMB, q: 0.2 }, high]));
  const [mids, sides] = [stemsOf(mid, plot), stemsOf(side, plot)];
  expect(Math.min(...sides.map(({ x }) => x))).toBeGreaterThan(graph.xOfHz(plot, 2000));
  for (const a of sides) {
    for (const b of mids)
      expect(Math.abs(a.x - b.x)).toBeGreaterThan((a.width + b.width) / 2 - 0.1);
  }
});

it('moves the curve and the stems with the dynamics, and leaves the selection at rest', () => {
  const dynamics = defaultDynamics();
  const bell = draw(stateWith([{ gainDb: 10, dynamics }]), { gainChangeDb: [-4] });
  expect(peakOf(bell.mid.line, bell.plot)).toBeCloseTo(6, 1);
  expect(peakOf(bell.selection, bell.plot)).toBeCloseTo(10, 1);
  const { mid, plot } = draw(stateWith([{ ...COMB, dynamics }]), { gainChangeDb: [-4] });
  expect(Math.max(...stemsOf(mid, plot).map(({ tipDb }) => tipDb))).toBeCloseTo(5, 1);
});

it('shades every selected band', () => {
  const state = stateWith([{ gainDb: 3 }, { gainDb: 9 }, { gainDb: 6 }]);
  const { selection, plot } = draw(state, { selected: [0, 2] });
  const peaks = selection.split(/(?=M)/).map((area) => peakOf(area, plot));
  expect(peaks).toEqual([expect.closeTo(3, 1), expect.closeTo(6, 1)]);
});

it('steps through the notes of the key from a keyboard', () => {
  const scale = buildScale(0, 'major');
  const [band] = stateWith([{ freqHz: 440 }]).bands;
  expect(graph.nudged(band, 'higher', 'key', scale).freqHz).toBeCloseTo(493.88, 2);
  expect(graph.nudged(band, 'lower', 'off', scale).freqHz).toBeCloseTo(415.3, 1);
  expect(graph.nudged({ ...band, freqHz: 20_000 }, 'higher', 'key', scale).freqHz).toBe(20_000);
});

it('keeps the read-out on screen, and off the finger and the peaks of its band', () => {
  const { width, height } = graph.READOUT;
  const size = fc.record({
    width: fc.integer({ min: 272, max: 1318 }),
    height: fc.integer({ min: 200, max: 700 }),
  });
  const shape = fc.record({
    type: fc.constantFrom('bell', 'harmonicBell', 'harmonicShelfHigh'),
    freqHz: fc.integer({ min: 0, max: 99 }).map((tenths) => 20 * 2 ** (tenths / 10)),
    gainDb: fc.integer({ min: -24, max: 24 }),
    inKeyGainDb: fc.integer({ min: -24, max: 24 }),
    outKeyGainDb: fc.integer({ min: -12, max: 12 }),
    q: fc.constantFrom(0.1, 1, 10),
  });
  fc.assert(
    fc.property(size, shape, (box, band) => {
      const scene = sceneOf(stateWith([band]), box);
      const node = graph.handleOf(scene.plot, scene.bands[0]);
      const peaks = graph.peakColumns(scene.bands[0], scene);
      const { x, y } = graph.placeReadout([node], peaks, scene.plot);
      const gap = (at, top, bottom) =>
        Math.max(x - at, at - x - width, y - bottom, top - y - height);
      expect(gap(node.x, node.y, node.y)).toBeGreaterThanOrEqual(22);
      for (const peak of peaks) expect(gap(peak.x, peak.top, peak.bottom)).toBeGreaterThan(0);
      expect(x).toBeGreaterThanOrEqual(-graph.PLOT_GUTTER);
      expect(x + width).toBeLessThanOrEqual(box.width + graph.PLOT_GUTTER);
    }),
  );
});

it('draws a played resonator’s held notes, in key or not, and else its floor', () => {
  const state = stateWith([{ ...COMB, type: 'harmonicResonator', q: 0.1 }], buildScale(0, 'major'));
  const drawer = graph.createCurveDrawer();
  const risen = (heldNotes) => {
    const { mid, plot } = draw(state, { heldNotes }, drawer);
    const stems = stemsOf(mid, plot);
    const tipAt = (midi) =>
      stems.find(({ x }) => Math.abs(x - graph.xOfHz(plot, midiToHz(midi, 440))) < 0.3).tipDb;
    return [72, 73, 74, 76].map((midi) => Math.round(tipAt(midi)));
  };
  expect([null, [1, 4], [], null].map(risen)).toEqual([
    [9, -6, 9, 9],
    [-6, 9, -6, 9],
    [-6, -6, -6, -6],
    [9, -6, 9, 9],
  ]);
});

it('ties a dynamic band’s node to its range handle, also where that swings aside', () => {
  const plot = { width: 390, height: 520, viewport: graph.FULL_VIEW, rangeDb: 24 };
  for (const rangeDb of [12, 1]) {
    const [band] = stateWith([{ gainDb: 3, dynamics: { ...defaultDynamics(), rangeDb } }]).bands;
    expect(pointsOf(graph.rangePath(plot, band), plot)).toMatchObject([
      { x: expect.closeTo(graph.handleOf(plot, band).x, 0), db: expect.closeTo(3, 1) },
      {
        x: expect.closeTo(graph.handleOf(plot, band, 'range').x, 0),
        db: expect.closeTo(3 - rangeDb, 1),
      },
    ]);
  }
  expect(graph.rangePath(plot, stateWith([{}]).bands[0])).toBe('');
});
