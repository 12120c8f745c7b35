import { expect, it } from 'vitest';
import { buildScale, midiToHz } from '../../music';
import { activeScale, defaultDynamics, setNoteAmount, withChord } from '../../state';
import { stateWith } from '../../testing/states';
import { bandCurveDb, createCurveGrid, noteGainDb, responseDb } from '..';
import { engineWith, lastHalf, RATE, rmsDb, run, sine } from '../testing/sound';
import { sineGainDb, trebleDb } from '../testing/sound';

const [G_SHARP_4, A4] = [68, 69];
const BELL = { type: 'harmonicBell', freqHz: 440, q: 0.1, inKeyGainDb: 6, outKeyGainDb: -9 };
const inAMinor = (band = {}) => stateWith([{ ...BELL, ...band }], buildScale(9, 'minor'));
const withAmount = (midi, amount, band) => setNoteAmount(inAMinor(band), midi % 12, amount);
const hz = (midi) => midiToHz(midi, 440);

it.each([
  ['leaves the leading note alone', G_SHARP_4, 0, {}, 0],
  ['halves a cut', G_SHARP_4, 0.5, {}, -4.5],
  ['doubles a boost', A4, 2, {}, 12],
  ['stops at 24 dB', A4, 2, { inKeyGainDb: 20 }, 24],
  ['lifts a note off a resonator’s floor', G_SHARP_4, 0, { type: 'harmonicResonator' }, 0],
])('an amount %s: heard, drawn and reported', (_, midi, amount, band, expectedDb) => {
  const state = withAmount(midi, amount, band);
  const [scale, [bell]] = [activeScale(state), state.bands];
  const heard = sineGainDb(state, hz(midi), { seconds: 3, levelDb: -40 });
  const [drawn] = bandCurveDb(bell, scale, createCurveGrid([hz(midi)], RATE));
  for (const db of [heard, drawn, noteGainDb(bell, scale, midi)]) {
    expect(Math.abs(db - expectedDb)).toBeLessThan(0.05);
  }
});

it('acts in every octave, and on no other note', () => {
  const state = withAmount(G_SHARP_4, 0);
  expect(sineGainDb(state, hz(G_SHARP_4 + 24))).toBeCloseTo(0, 1);
  expect(sineGainDb(state, hz(A4), { seconds: 2 })).toBeCloseTo(6, 1);
});

it('keeps dynamics off a note that is left alone', () => {
  const state = withAmount(A4, 0, { dynamics: { ...defaultDynamics(), ratio: 10 } });
  expect(sineGainDb(state, 440, { levelDb: -6, seconds: 2 })).toBeCloseTo(0, 1);
});

it('reaches a running engine with no click', () => {
  const input = sine(440, -20, 2);
  const engine = engineWith(withAmount(A4, 0));
  const output = new Float32Array(input.length);
  output.set(run(engine, [input.subarray(0, RATE / 4)])[0]);
  engine.setState(withAmount(A4, 2));
  output.set(run(engine, [input.subarray(RATE / 4)])[0], RATE / 4);
  expect(rmsDb(lastHalf(output)) - rmsDb(input)).toBeCloseTo(12, 1);
  expect(trebleDb(output)).toBeLessThan(-90);
});

const E_MAJOR = [4, 8, 11];
it.each([
  ['a chord note outside the key', G_SHARP_4, E_MAJOR, 'chords', 6],
  ['a note of the key outside the chord', A4, E_MAJOR, 'chords', 2],
  ['a note outside both', A4 + 1, E_MAJOR, 'chords', -9],
  ['a note of the key where there is no chord', A4, [], 'chords', 6],
  ['a band that follows the key', G_SHARP_4, E_MAJOR, 'key', -9],
])('the chord law for %s: heard, drawn and reported', (_, midi, notes, follows, expectedDb) => {
  const state = inAMinor({ follows, offChordGainDb: 2 });
  const [scale, [bell]] = [withChord(activeScale(state), notes), state.bands];
  const engine = engineWith(state);
  engine.setHarmony({ timeline: [], chords: [{ atSec: 0, notes }] });
  const input = sine(hz(midi), -30, 2);
  const heard = rmsDb(lastHalf(run(engine, [input])[0])) - rmsDb(input);
  const [drawn] = bandCurveDb(bell, scale, createCurveGrid([hz(midi)], RATE));
  const [response] = responseDb(state, RATE, [hz(midi)], 'mid', notes);
  for (const db of [heard, drawn, response, noteGainDb(bell, scale, midi)]) {
    expect(Math.abs(db - expectedDb)).toBeLessThan(0.05);
  }
});
