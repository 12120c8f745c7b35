import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyseSong, matchBands, responseDb } from '../../packages/core/src';
import { logSpaced, render } from '../../packages/core/src/dsp/testing/sound';
import { linear, logarithmic, stateWith } from '../../packages/core/src/testing/states';
import { decodeSong, filtered, listSongs } from '../../bench/song/songs';
import { worstOctaveDb } from '../../bench/song/balance';
import { hasTestData } from '../support/test-data';

const RATE = 44_100;
const analyse = (samples, rate = RATE) => analyseSong([samples], rate);
const quietly = (samples) => samples.map((sample) => sample / 32);
const through = (bands, samples) => render(stateWith(bands), [samples], RATE)[0];
const curveDb = (bands, lowHz, highHz) =>
  responseDb(stateWith(bands), RATE, logSpaced(lowHz, highHz, 300), 'mid');

const anyBand = fc.oneof(
  fc.record({
    freqHz: logarithmic({ min: 60, max: 10_000 }),
    gainDb: linear({ min: -6, max: 6 }),
    q: logarithmic({ min: 0.5, max: 3 }),
  }),
  fc.record({
    type: fc.constantFrom('lowShelf', 'highShelf', 'tilt'),
    freqHz: logarithmic({ min: 100, max: 6000 }),
    gainDb: linear({ min: -6, max: 6 }),
    q: fc.constant(0.71),
  }),
);

describe.skipIf(!hasTestData)('Match, on excerpts of recorded songs', () => {
  const excerpts = new Map();
  function excerpt(number) {
    if (!excerpts.has(number)) {
      const [whole] = decodeSong(listSongs()[2 * number], RATE, 1);
      const samples = quietly(whole.subarray(40 * RATE, 55 * RATE));
      excerpts.set(number, { samples, analysis: analyse(samples) });
    }
    return excerpts.get(number);
  }

  it('gives a song the balance of an equalised copy within 0.7 dB', () => {
    const curves = fc.array(anyBand, { minLength: 1, maxLength: 4 });
    const property = fc.property(fc.nat(3), curves, (number, curve) => {
      const { samples, analysis } = excerpt(number);
      const copy = through(curve, samples);
      const matched = through(matchBands(analysis, analyse(copy)), samples);
      expect(worstOctaveDb([matched], [copy], RATE)).toBeLessThan(0.7);
    });
    fc.assert(property, { numRuns: 6 });
  });

  it.each([0, 1, 2, 3])('gives song %i the balance of another within 1.5 dB', (number) => {
    const [song, other] = [excerpt(number), excerpt((number + 1) % 4)];
    const bands = matchBands(song.analysis, other.analysis);
    expect(worstOctaveDb([through(bands, song.samples)], [other.samples], RATE)).toBeLessThan(1.5);
    expect(bands.length).toBeLessThanOrEqual(6);
    expect(matchBands(song.analysis, other.analysis, 2)).toHaveLength(2);
  });

  it('adds nothing for the song itself, at any level or rate, or for silence', () => {
    const { samples, analysis } = excerpt(0);
    const halfRate = filtered(samples, RATE, 'aresample=22050').filter((_, i) => i % 2 === 0);
    const silent = analyse(new Float32Array(RATE));
    const louder = analyse(samples.map((sample) => 8 * sample));
    for (const reference of [analysis, louder, analyse(halfRate, RATE / 2), silent]) {
      expect(matchBands(analysis, reference)).toEqual([]);
    }
    expect(matchBands(silent, analysis)).toEqual([]);
  });

  it('makes no notch for the song in another key', () => {
    const { samples, analysis } = excerpt(0);
    const sharp = filtered(samples, RATE, `asetrate=${Math.round(RATE * 2 ** (1 / 12))}`);
    const bands = matchBands(analysis, analyse(sharp));
    expect(Math.max(...curveDb(bands, 60, 10_000).map(Math.abs))).toBeLessThan(4);
    for (const { q } of bands) expect(q).toBeLessThanOrEqual(1.6);
  });

  it('boosts by 12 dB at most, and not where the song has nothing', () => {
    const dull = through([{ type: 'highShelf', freqHz: 1500, gainDb: -20 }], excerpt(1).samples);
    const cutOff = filtered(dull, RATE, 'aresample=16000:filter_size=256,volume=32');
    const bands = matchBands(analyse(cutOff), excerpt(1).analysis);
    const slopeDb = curveDb(bands, 300, 5000);
    expect(slopeDb.at(-1) - slopeDb[0]).toBeGreaterThan(15);
    expect(Math.max(...curveDb(bands, 20, 20_000))).toBeLessThanOrEqual(12);
    expect(Math.max(...curveDb(bands, 8500, 20_000))).toBeLessThan(0.5);
  });
});
