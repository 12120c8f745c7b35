import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildScale, midiToHz } from '../../music';
import { activeScale, defaultDynamics, setNoteAmount, withChord } from '../../state';
import { linear, stateWith } from '../../testing/states';
import { bandCurveDb, createCurveGrid, LOWEST_MIDI, noteGainDb } from '..';
import { hz, toneDb, tones } from '../testing/instruments';
import {
  engineWith,
  largestGap,
  lastHalf,
  noise,
  peakOf,
  RATE,
  render,
  run,
  scaled,
} from '../testing/sound';

const DYNAMICS = { ...defaultDynamics(), thresholdDb: -30, ratio: 4, rangeDb: 24, eachNote: true };
const WHOLE_RANGE = { type: 'harmonicShelfHigh', freqHz: 20, slopeDbOct: 48 };
const withBand = (fields = {}, dynamics = {}, scale = undefined) =>
  stateWith([{ ...WHOLE_RANGE, ...fields, dynamics: { ...DYNAMICS, ...dynamics } }], scale);

/** The gain that each of these `[midi, levelDb]` gets while all sound together. */
function gainsDb(state, notes, { rate = RATE, seconds = 2, sidechain = undefined } = {}) {
  const partials = notes.map(([midi, levelDb]) => [hz(midi), levelDb]);
  const [output] = run(engineWith(state, rate), [tones(partials, seconds, rate)], sidechain);
  return partials.map(([freqHz, levelDb]) => toneDb(lastHalf(output), freqHz, rate) - levelDb);
}

it.each([
  ['G, B and D', [67, 71, 74], 44100],
  ['the same at 96 kHz', [55, 59, 62], 96000],
  ['a bass chord', [31, 35, 38], 48000],
  ['a high chord', [115, 119, 122], 44100],
  ['three semitones', [69, 70, 71], 48000],
])('in %s, only the note 12 dB over the threshold falls', (_, [low, loud, high], rate) => {
  const notes = [
    [low, -32],
    [loud, -18],
    [high, -32],
  ];
  const [lowDb, loudDb, highDb] = gainsDb(withBand(), notes, { rate, seconds: low < 40 ? 4 : 1.5 });
  expect(Math.abs(loudDb + 9)).toBeLessThan(0.3);
  expect(Math.max(Math.abs(lowDb), Math.abs(highDb))).toBeLessThan(0.3);
});

it('ducks only the notes that the sidechain plays, however loud that is', () => {
  const state = withBand({}, { source: 'sidechain', thresholdDb: -55, rangeDb: 12 });
  const notes = [60, 62, 63, 64, 65, 67, 76].map((midi) => [midi, -26]);
  const ducked = gainsDb(state, notes, { sidechain: [tones([[hz(64), -6]], 2)] });
  ducked.forEach((db, i) => expect(Math.abs(db - (i === 3 ? -12 : 0))).toBeLessThan(0.1));
});

it('lets a note go once the sidechain stops, and leaves a note with no amount alone', () => {
  const state = withBand({}, { source: 'sidechain' });
  const sidechain = [tones([[hz(69), -6]], 0.2)];
  expect(gainsDb(state, [[69, -20]], { sidechain })[0]).toBeCloseTo(0, 1);
  expect(gainsDb(setNoteAmount(withBand(), 9, 0), [[69, -6]])[0]).toBeCloseTo(0, 1);
});

it('is heard as it is metered and drawn, with any other switch, channel and tuning', () => {
  const anyBand = fc.record({
    type: fc.constantFrom('harmonicBell', 'harmonicShelfLow', 'harmonicResonator'),
    freqHz: linear({ min: 800, max: 3000 }),
    inKeyGainDb: linear({ min: -9, max: 9 }),
    offChordGainDb: linear({ min: -6, max: 6 }),
    outKeyGainDb: linear({ min: -9, max: 3 }),
    harmonicWidthCents: linear({ min: 30, max: 100 }),
    channel: fc.constantFrom('stereo', 'mid', 'side'),
    follows: fc.constantFrom('key', 'chords'),
    keepAttacks: fc.boolean(),
    keepTone: fc.boolean(),
  });
  const anyCase = fc.record({
    rate: fc.constantFrom(44100, 48000, 96000),
    midi: fc.integer({ min: 80, max: 100 }),
    tuningA4Hz: linear({ min: 415, max: 466 }),
    amount: linear({ min: 0, max: 1.5 }),
    ratio: fc.constantFrom(0.7, 2, 10),
  });
  const chord = [2, 6, 9];
  fc.assert(
    fc.property(anyBand, anyCase, (fields, { rate, midi, tuningA4Hz, amount, ratio }) => {
      const inTuning = withBand(fields, { ratio }, buildScale(0, 'major', tuningA4Hz));
      const state = setNoteAmount(inTuning, midi % 12, amount);
      const [[band], scale] = [state.bands, withChord(activeScale(state), chord)];
      const freqHz = midiToHz(midi, tuningA4Hz);
      const engine = engineWith(state, rate);
      engine.setHarmony({ timeline: [], chords: [{ atSec: 0, notes: chord }] });
      const input = tones([[freqHz, -20]], 1.2, rate);
      const [left] = run(engine, [input, scaled(input, band.channel === 'side' ? -1 : 1)]);
      const heardDb = toneDb(lastHalf(lastHalf(left)), freqHz, rate) + 20;
      const changesDb = engine.readMeters().noteChangesDb[0];
      const [drawnDb] = bandCurveDb(band, scale, createCurveGrid([freqHz], rate), changesDb);
      expect(Math.abs(changesDb[midi - LOWEST_MIDI] - 10 * (1 / ratio - 1))).toBeLessThan(0.1);
      expect(Math.abs(heardDb - drawnDb)).toBeLessThan(0.1);
      expect(Math.abs(heardDb - noteGainDb(band, scale, midi, changesDb))).toBeLessThan(0.1);
    }),
    { numRuns: 15 },
  );
});

it('meters the loudest note before it is switched on, and then the largest change', () => {
  const input = tones(
    [
      [hz(60), -18],
      [hz(64), -22],
      [hz(67), -22],
    ],
    1,
  );
  const [before, after] = [false, true].map((enabled) => {
    const engine = engineWith(withBand({}, { enabled }));
    engine.setListening({ meteredBand: 0 });
    run(engine, [input]);
    return engine.readMeters();
  });
  expect(Math.abs(before.bandLevel.notePeakDb + 18)).toBeLessThan(0.6);
  expect(before.noteChangesDb).toBeUndefined();
  expect(after.bandLevel.peakDb).toBeCloseTo(before.bandLevel.peakDb, 1);
  expect(after.gainChangeDb[0]).toBeCloseTo(-9, 0);
});

it('never gives more than its gain, with the tallest peaks and the fastest expansion', () => {
  const tallest = {
    type: 'harmonicResonator',
    freqHz: 466,
    q: 0.1,
    inKeyGainDb: 24,
    outKeyGainDb: -24,
  };
  const state = withBand(tallest, { thresholdDb: -50, ratio: 0.1, attackMs: 0.1, releaseMs: 5 });
  state.master.outLimiter.enabled = false;
  expect(peakOf(render(state, [noise(0.1, RATE)])[0])).toBeLessThan(0.1 * 10 ** (48 / 20));
});

it('does nothing to a plain band', () => {
  const [on, off] = [true, false].map(
    (eachNote) =>
      render(withBand({ type: 'bell', freqHz: 440 }, { eachNote }), [tones([[440, -10]], 0.2)])[0],
  );
  expect(largestGap(on, off)).toBe(0);
});
