import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createKeyListener, detectKey, MORE_SIGNAL_NEEDED, NO_SIGNAL } from '.';
import { add, atLevel, join, music, noise, RATE, silence, tone } from './testing/sounds';

const KEY = { root: 9, mode: 'minor' };
const song = music(KEY);
const clean = detectKey([song], RATE);

describe('too little signal', () => {
  it.each([
    ['silence', [silence(10), silence(10)]],
    ['no samples', [silence(0)]],
    ['no channels', []],
    ['noise at −60 dBFS', [atLevel(noise(10), -60)]],
    ['a DC offset', [silence(10).fill(0.25)]],
    ['nothing but NaN', [silence(10).fill(NaN)]],
  ])('fails with "No signal detected" on %s', (_, buffer) => {
    expect(detectKey(buffer, RATE)).toMatchObject({
      state: 'failed',
      error: 'No signal detected',
      secondsAnalysed: 0,
      confidence: 0,
      runnerUp: null,
    });
  });

  it('draws the line at a sine of −50 dBFS', () => {
    expect(detectKey([atLevel(tone(440, 6), -53.5)], RATE).error).toBe(NO_SIGNAL);
    expect(detectKey([atLevel(tone(440, 6), -52.5)], RATE).state).toBe('done');
  });

  it.each([16000, 44100])('needs 5 seconds, however much silence is around, at %i Hz', (rate) => {
    const samples = music(KEY, { rate });
    const short = join(silence(6, rate), samples.subarray(0, 4.8 * rate), silence(6, rate));
    expect(detectKey([short], rate)).toMatchObject({ state: 'failed', error: MORE_SIGNAL_NEEDED });
    expect(detectKey([samples.subarray(0, 5 * rate)], rate)).toMatchObject({
      state: 'done',
      secondsAnalysed: 5,
    });
  });
});

describe('streaming', () => {
  it('gives the same result however the input is cut into blocks', () => {
    const samples = join(silence(0.3), song);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9000 }), (length) => {
        const listener = createKeyListener(RATE);
        for (let at = 0; at < samples.length; at += length) {
          listener.push([samples.subarray(at, at + length)]);
        }
        expect(listener.result()).toEqual(clean);
      }),
      { numRuns: 15 },
    );
  });

  it('counts signal as it comes, and can be asked along the way', () => {
    const listener = createKeyListener(RATE);
    listener.push([silence(3)]);
    expect(listener.signalSec).toBe(0);
    listener.push([song.subarray(0, 2 * RATE)]);
    expect(listener.signalSec).toBe(2);
    expect(listener.result().error).toBe(MORE_SIGNAL_NEEDED);
    listener.push([song.subarray(2 * RATE)]);
    expect(listener.result()).toEqual(clean);
  });

  it('follows an input that gains and loses a channel', () => {
    const listener = createKeyListener(RATE);
    for (const channels of [1, 2, 1]) listener.push(Array(channels).fill(song));
    expect(listener.result()).toMatchObject({ ...KEY, secondsAnalysed: 24 });
  });

  it('hears 20 minutes of signal and no more', () => {
    const rate = 6000;
    const samples = music(KEY, { rate });
    const listener = createKeyListener(rate);
    for (let sec = 0; sec < 21 * 60; sec += 8) listener.push([samples]);
    expect(listener.result()).toMatchObject({ ...KEY, secondsAnalysed: 20 * 60 });
  });
});

describe('awkward input', () => {
  it.each([
    ['channels in opposite phase', [song, song.map((sample) => -sample)]],
    ['music in the right channel only', [silence(8), song]],
    [
      'music in the centre of six channels',
      [0, 0, 1, 0, 0, 0].map((on) => (on ? song : silence(8))),
    ],
    ['channels of unequal length', [song.subarray(0, RATE), song]],
    ['a DC offset', [add(song, silence(8).fill(0.3))]],
    ['hard clipping', [song.map((sample) => Math.max(-0.1, Math.min(0.1, sample)))]],
  ])('finds the key with %s', (_, buffer) => {
    const found = detectKey(buffer, RATE);
    expect(found).toMatchObject(KEY);
    expect(found.confidence).toBeGreaterThan(0.7);
  });

  it('reads past damaged samples, and leaves its input as it was', () => {
    const damage = fc.constantFrom(NaN, Infinity, -Infinity, 3e38, 1e5);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(song.length - 1), damage), { maxLength: 5 }),
        (spots) => {
          const samples = song.slice();
          for (const [at, value] of spots) samples[at] = value;
          const before = samples.slice();
          expect(detectKey([samples], RATE)).toMatchObject(KEY);
          expect(samples.every((sample, i) => Object.is(sample, before[i]))).toBe(true);
        },
      ),
      { numRuns: 20 },
    );
  });

  it('gives a result that survives JSON, whatever repeats in the input', () => {
    fc.assert(
      fc.property(fc.float32Array({ minLength: 1, maxLength: 200 }), (period) => {
        const found = detectKey([silence(6).map((_, i) => period[i % period.length])], RATE);
        expect(JSON.parse(JSON.stringify(found))).toEqual(found);
        expect(found.confidence).toBeLessThan(0.5);
      }),
      { numRuns: 40 },
    );
  });

  it.each([0, -44100, NaN, Infinity, 44.1])('refuses a sample rate of %d', (rate) => {
    expect(() => createKeyListener(rate)).toThrow(/needs a sample rate from 3000 to 768000 Hz/);
  });
});
