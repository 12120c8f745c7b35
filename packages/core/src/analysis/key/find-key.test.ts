import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectKey, isRetuned, LOW_CONFIDENCE } from '.';
import { hasTestData, testData } from '../../../../../tests/support/test-data';
import { KEYS } from './evidence';
import { add, atLevel, drums, join, music, noise, room, silence, tone } from './testing/sounds';
import { RATE, SAW, SINE } from './testing/sounds';

const ROOM = room(8);
const WAIT = atLevel(room(20), -42);
const DRUMS = drums(8);

const anyKey = fc.constantFrom(...KEYS);
const detect = (samples) => detectKey([samples], RATE);
const check = (...property) => fc.assert(fc.property(...property), { numRuns: 12 });

function expectSure(found, key) {
  expect(found).toMatchObject({ state: 'done', ...key });
  expect(found.confidence).toBeGreaterThanOrEqual(LOW_CONFIDENCE);
}

describe('the key', () => {
  it.skipIf(!hasTestData)('is A minor, not C major, for ten seconds of Handel on a piano', () => {
    const wav = readFileSync(testData('keys/a-minor-piano.wav'));
    expect([wav.readUInt16LE(22), wav.readUInt16LE(34)]).toEqual([1, 16]);
    const pcm = new Int16Array(Uint8Array.from(wav.subarray(wav.indexOf('data') + 8)).buffer);
    const found = detectKey([Float32Array.from(pcm, (x) => x / 2 ** 15)], wav.readUInt32LE(24));
    expectSure(found, { root: 9, mode: 'minor' });
    expect(isRetuned(found)).toBe(false);
  });

  it.each([
    ['pure tones', SINE],
    ['tones whose overtones spell a major chord', SAW],
  ])('is found in all 24 keys, on %s', (_, timbre) => {
    for (const key of KEYS) {
      const found = detect(music(key, { timbre }));
      expectSure(found, key);
      expect(found.runnerUp).not.toEqual(key);
    }
  });

  it('tells relative keys apart by their chords, and names the other as runner-up', () => {
    const [C, Dm, Em, F, G, Am] = [
      [0, 4, 7],
      [2, 5, 9],
      [4, 7, 11],
      [5, 9, 12],
      [7, 11, 14],
      [-3, 0, 4],
    ];
    const play = (...chords) => detect(music({ root: 0 }, { chords }));
    expect(play(C, Am, F, G, C, C)).toMatchObject({ root: 0, mode: 'major' });
    expect(play(Am, Dm, Am, C, Em, Am)).toMatchObject({
      root: 9,
      mode: 'minor',
      runnerUp: { root: 0, mode: 'major' },
    });
  });

  it('is the one that most of a song is in, not its introduction or its last chorus', () => {
    const [intro, body, lift] = [7, 2, 4].map((root) => music({ root, mode: 'major' }));
    const song = join(intro, ...Array(6).fill(body), atLevel(lift, -8), atLevel(lift, -8));
    expect(detect(song)).toMatchObject({ root: 2, mode: 'major' });
  });

  it('holds wherever an excerpt starts', () => {
    check(anyKey, fc.nat(4 * RATE), (key, start) => {
      const samples = music(key);
      expectSure(detect(join(samples, samples).subarray(start, start + 8 * RATE)), key);
    });
  });

  it.each([8000, 11025, 22050, 44100, 48000, 96000, 192000])('is the same at %i Hz', (rate) => {
    const key = { root: 3, mode: 'minor' };
    const found = detectKey([music(key, { rate, tuningA4Hz: 445 })], rate);
    expectSure(found, key);
    expect(Math.abs(found.tuningA4Hz - 445)).toBeLessThan(0.5);
  });

  it('is the same at any level, and after any silence', () => {
    check(anyKey, fc.integer({ min: -44, max: 0 }), fc.nat(20 * RATE), (key, db, gap) => {
      const samples = atLevel(music(key), db);
      const found = detect(samples);
      expectSure(found, key);
      expect(detect(join(new Float32Array(gap), samples))).toEqual(found);
    });
  });

  it.each([
    ['room noise as loud as the music', (samples) => add(samples, ROOM)],
    ['a long wait in a noisy room', (samples) => join(WAIT, samples)],
    ['drums', (samples) => add(samples, DRUMS)],
  ])('is heard through %s', (_, spoil) => {
    check(anyKey, (key) => expectSure(detect(spoil(music(key))), key));
  });
});

describe('the tuning', () => {
  it('with the root, gives the pitch that was played, from 415 to 466 Hz', () => {
    const property = fc.property(anyKey, fc.integer({ min: 415, max: 466 }), (key, tuningA4Hz) => {
      const found = detect(music(key, { tuningA4Hz }));
      const semitones = 12 * Math.log2(tuningA4Hz / found.tuningA4Hz);
      const shift = Math.round(semitones);
      expectSure(found, { root: (key.root + shift + 12) % 12, mode: key.mode });
      expect(Math.abs(semitones - shift)).toBeLessThan(0.025);
      expect(Math.abs(12 * Math.log2(found.tuningA4Hz / 440))).toBeLessThan(0.51);
    });
    const examples = [415, 427, 428, 452, 453, 466].map((hz) => [KEYS[21], hz]);
    fc.assert(property, { numRuns: 30, examples });
  });

  it.each([
    [432, true],
    [439, false],
    [440, false],
    [442, false],
    [445, true],
  ])('at %i Hz is offered: %s', (tuningA4Hz, offered) => {
    expect(isRetuned(detect(music(KEYS[0], { tuningA4Hz })))).toBe(offered);
  });

  it('is not offered for noise or silence', () => {
    for (const samples of [noise(8), ROOM, silence(8)]) {
      expect(detect(samples).tuningA4Hz).toBe(440);
    }
  });
});

it('is surer of a key the longer it has heard it', () => {
  const samples = music(KEYS[0]);
  const [short, long] = [samples, join(...Array(8).fill(samples))].map(detect);
  expect(short.confidence).toBeLessThan(0.87);
  expect(long.confidence).toBeGreaterThan(0.9);
});

describe('confidence stays under 0.5', () => {
  const seed = fc.integer({ min: 1 });
  const freqHz = fc.integer({ min: 40, max: 2500 });
  const timbre = fc.constantFrom(SINE, SAW, Array(24).fill(0.2));

  function expectUnsure(samples) {
    const found = detect(atLevel(samples, -20));
    expect(found.state).toBe('done');
    expect(found.confidence).toBeLessThan(LOW_CONFIDENCE);
  }

  it('for noise', () => {
    check(seed, fc.constantFrom(0, 0.9, 0.995), (seed, darkness) =>
      expectUnsure(noise(6, { seed, darkness })),
    );
  });

  it('for drums alone', () => {
    const between = (min, max) => fc.integer({ min, max });
    check(fc.record({ seed, bpm: between(70, 180), tomHz: between(70, 180) }), (kit) =>
      expectUnsure(drums(16, kit)),
    );
  });

  it('for one steady tone, also over noise or drums', () => {
    const backings = [silence(8), atLevel(noise(8), -30), DRUMS];
    check(freqHz, timbre, (freqHz, timbre) => {
      const steady = tone(freqHz, 8, { timbre });
      for (const backing of backings) expectUnsure(add(steady, backing));
    });
  });

  it('for one note struck again and again', () => {
    check(freqHz, timbre, (freqHz, timbre) =>
      expectUnsure(join(...Array(8).fill(tone(freqHz, 1, { timbre, decayPerSec: 3 })))),
    );
  });

  it('for all twelve notes alike', () => {
    const chords = Array.from({ length: 12 }, (_, i) => [(7 * i) % 12]);
    expectUnsure(music({ root: 0 }, { chords }));
  });
});
