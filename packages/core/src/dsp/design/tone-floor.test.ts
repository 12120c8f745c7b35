import fc from 'fast-check';
import { expect, it } from 'vitest';
import { midiToHz, notesBetween } from '../../music';
import { activeScale, isHarmonic, withChord } from '../../state';
import { anyScale, anyShape, stateWith } from '../../testing/states';
import { bandCurveDb, createCurveGrid, noteGainDb, responseDb, toneFloorDb } from '..';
import { hz } from '../testing/instruments';
import { logSpaced, measuredDb, RATE } from '../testing/sound';

const BELL = { type: 'harmonicBell', freqHz: 500, q: 0.5, inKeyGainDb: 6, outKeyGainDb: -3 };

it('lowers the notes and what lies between them alike, by the floor that is drawn', () => {
  const [on, off] = [true, false].map((keepTone) => stateWith([{ ...BELL, keepTone }]));
  const freqsHz = logSpaced(200, 12000, 40);
  const [onDb, offDb] = [on, off].map((state) => measuredDb(state, RATE, freqsHz, 'mid'));
  const floorDb = toneFloorDb(on.bands[0], activeScale(on), createCurveGrid(freqsHz, RATE));
  floorDb.forEach((db, i) => expect(onDb[i] - offDb[i]).toBeCloseTo(db, 1));
  expect(Math.min(...floorDb)).toBeLessThan(-3);
  const [c, cSharp] = responseDb(on, RATE, [hz(72), hz(73)], 'mid');
  expect(Math.abs(c - cSharp - 9)).toBeLessThan(0.2);
});

it('every note meets the law, and is drawn so, for any band, scale, chord and rate', () => {
  fc.assert(
    fc.property(
      anyShape.filter(({ type }) => isHarmonic(type)),
      anyScale,
      fc.uniqueArray(fc.nat(11), { maxLength: 4 }),
      fc.constantFrom(8000, 22050, 44100, 48000, 96000),
      (shape, key, chord, rate) => {
        const state = stateWith(
          [{ ...shape, keepTone: true, follows: 'chords', offChordGainDb: shape.gainDb }],
          key,
        );
        const [[band], scale] = [state.bands, withChord(key, chord)];
        const midis = notesBetween(21, Math.min(19000, 0.45 * rate), key.tuningA4Hz);
        const freqsHz = midis.map((midi) => midiToHz(midi, key.tuningA4Hz));
        const runDb = responseDb(state, rate, freqsHz, 'mid', chord);
        const drawnDb = bandCurveDb(band, scale, createCurveGrid(freqsHz, rate));
        const errorsDb = midis.flatMap((midi, i) =>
          [runDb[i], drawnDb[i]].map((db) => Math.abs(db - noteGainDb(band, scale, midi))),
        );
        expect(Math.max(...errorsDb)).toBeLessThan(0.05);
      },
    ),
    { numRuns: 150 },
  );
});
