import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildChord,
  DETECTED_CHORD_TYPES,
  DETECTED_CHORDS,
  midiToHz,
  parseChord,
} from '../../music';
import { createPartialTracker } from '../key/partial-tracker';
import { add, drums, join, noise, room, silence, tone } from '../key/testing/sounds';
import { SAW, SINE } from '../key/testing/sounds';
import { analyseSong } from '../song';
import { findChords } from './find-chords';
import { scoreFrames } from './score-frames';

const rate = 8000;
const BRIGHT_SAW = Array.from({ length: 40 }, (_, i) => 1 / (i + 1));
const SQUARE = BRIGHT_SAW.map((gain, i) => (i % 2 ? 0 : gain));
const named = (names) => names.split(' ').map(parseChord);
const check = (...property) => fc.assert(fc.property(...property), { numRuns: 12, seed: 22 });

/** A close chord from the octave of G3, over its root. */
function play(notes, sec, { tuningA4Hz = 440, hasBass = true, ...options } = {}) {
  const root = 55 + ((notes[0] + 5) % 12);
  return [
    ...(hasBass ? [root - 12] : []),
    ...notes.map((note) => root + ((note - notes[0] + 12) % 12)),
  ]
    .map((midi) => tone(midiToHz(midi, tuningA4Hz), sec, { rate, timbre: SAW, ...options }))
    .reduce(add);
}
const playAll = (chords, sec, options?) =>
  join(...chords.map((notes) => play(notes, sec, options)));

function chordsOf(samples) {
  const tracker = createPartialTracker(rate);
  tracker.push([samples]);
  return findChords(scoreFrames(tracker.frames), samples.length / rate).chords;
}
const notesOf = (samples) => chordsOf(samples).map(({ notes }) => notes);

function expectChanges(samples, chords, timesSec) {
  const found = chordsOf(samples);
  expect(found.map(({ notes }) => notes)).toEqual(chords);
  found.forEach(({ atSec }, i) => expect(Math.abs(atSec - timesSec[i])).toBeLessThan(0.1));
}

describe.each([
  ['bare sines', { timbre: SINE, hasBass: false }],
  ['saws over a bass', { timbre: SAW }],
])('on %s', (_, options) => {
  it.each(DETECTED_CHORD_TYPES)('hears the chord $steps on every root', (type) => {
    const chords = [0, 3, 6, 9, 1, 4, 7, 10, 2, 5, 8, 11].map((root) => buildChord(root, type));
    expect(notesOf(playAll(chords, 1.5, options))).toEqual(chords);
  });

  it('places each change within 100 ms, in any tuning', () => {
    const chords = named('C Am F G7 Em Dm7 Bb E');
    const between = (min, max) => fc.integer({ min, max });
    check(between(700, 2000), between(430, 450), between(0, 2), (ms, tuningA4Hz, decayPerSec) => {
      const samples = playAll(chords, ms / 1000, { ...options, tuningA4Hz, decayPerSec });
      expectChanges(
        samples,
        chords,
        chords.map((_, i) => (i * ms) / 1000),
      );
    });
  });

  it('tells apart chords on one root', () => {
    const chords = named('Csus4 C Cmaj7 C7 Cm Cm7 Cdim');
    expect(notesOf(playAll(chords, 2, options))).toEqual(chords);
  });
});

it('makes no change for passing notes or drums', () => {
  const chords = named('C F G C');
  const run = [72, 74, 76, 77, 79, 77, 76, 74, 77, 79, 81, 83, 84, 83, 81, 79];
  const melody = [...run, 79, 77, 74, 72, 71, 72, 74, 76, ...run.slice(0, 8)].map((midi) =>
    tone(midiToHz(midi, 440), 0.25, { rate, timbre: SAW }),
  );
  const mix = [playAll(chords, 2), join(...melody), drums(8, { rate })].reduce(add);
  expectChanges(mix, chords, [0, 2, 4, 6]);
});

describe('no chord', () => {
  it('is in silence, noise, a room or drums', () => {
    for (const samples of [silence(0), silence(5), room(6, rate)]) {
      expect(chordsOf(samples)).toEqual([{ atSec: 0, notes: [] }]);
    }
    check(
      fc.nat(),
      fc.constantFrom(0, 0.9, 0.995),
      fc.integer({ min: 70, max: 180 }),
      (seed, darkness, bpm) => {
        expect(notesOf(noise(5, { seed, darkness, rate }))).toEqual([[]]);
        expect(notesOf(drums(8, { seed, bpm, tomHz: 250 - bpm, rate }))).toEqual([[]]);
      },
    );
  });

  it('is in a lone tone, however rich', () => {
    check(fc.integer({ min: 280, max: 960 }), (tenths) => {
      for (const timbre of [SINE, SAW, BRIGHT_SAW, SQUARE]) {
        expect(notesOf(tone(midiToHz(tenths / 10, 440), 4, { rate, timbre }))).toEqual([[]]);
      }
    });
  });

  it('is in the silences and drum breaks of a song, but not in a short rest', () => {
    const [C, G] = named('C G').map((notes) => play(notes, 2));
    const [rest, pause] = [silence(0.3, rate), silence(2, rate)];
    expectChanges(
      join(pause, C, rest, C, pause, G, pause),
      named('NC C NC G NC'),
      [0, 2, 6.3, 8.3, 10.3],
    );
    expect(notesOf(join(C, drums(4, { rate }), G))).toEqual(named('C NC G'));
  });
});

it('gives a song its chords, each with near ones to offer', () => {
  const { chords, otherChords } = analyseSong([playAll(named('Am7 D7 G'), 2)], rate);
  expect(chords.map(({ notes }) => notes)).toEqual(named('Am7 D7 G'));
  const others = otherChords.map((row) => row.map((index) => DETECTED_CHORDS[index]));
  expect(others[0]).toContainEqual(parseChord('Am'));
  expect(others[1]).toContainEqual(parseChord('D'));
  chords.forEach(({ notes }, i) => expect(others[i]).not.toContainEqual(notes));
});
