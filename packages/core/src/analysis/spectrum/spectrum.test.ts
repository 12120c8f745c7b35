import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createSpectrumAnalyser,
  SPECTRUM_BINS,
  SPECTRUM_FLOOR_DB,
  spectrumBinAt,
  spectrumBinHz,
  strongestPeaks,
} from '.';

const RATE = 48_000;
const tiltDb = (freqHz) => 4.5 * Math.log2(freqHz / 1000);
const cents = (a, b) => Math.abs(1200 * Math.log2(a / b));
const levelAt = (spectrum, freqHz) => spectrum[Math.round(spectrumBinAt(freqHz))];

const tones = (list, seconds, rate = RATE) =>
  Float32Array.from({ length: seconds * rate }, (_, i) =>
    list.reduce(
      (sum, [hz, db]) => sum + 10 ** (db / 20) * Math.sin((2 * Math.PI * hz * i) / rate),
      0,
    ),
  );

function play(analyser, left, right = left, block = 1279) {
  let spectrum;
  for (let at = 0; at < left.length; at += block) {
    analyser.push(left.subarray(at, at + block), right.subarray(at, at + block));
    spectrum = analyser.read();
  }
  return spectrum;
}
const analyse = (list, rate = RATE) => play(createSpectrumAnalyser(rate), tones(list, 1.2, rate));

describe('the spectrum analyser', () => {
  it('covers 20 Hz to 20 kHz', () => {
    expect(spectrumBinHz(0)).toBe(20);
    expect(spectrumBinHz(SPECTRUM_BINS - 2)).toBeLessThan(20_000);
    expect(spectrumBinHz(SPECTRUM_BINS - 1)).toBeGreaterThanOrEqual(20_000);
  });

  it('reads a sine as one peak at its tilted level and its pitch, at any rate', () => {
    const rates = fc.constantFrom(8000, 16_000, 44_100, 48_000, 96_000);
    fc.assert(
      fc.property(fc.integer({ min: 400, max: 7100 }), rates, (tenths, rate) => {
        const freqHz = spectrumBinHz(tenths / 10);
        fc.pre(freqHz < 0.45 * rate);
        const peaks = strongestPeaks(analyse([[freqHz, -20]], rate), 20, 20_000, 5);
        expect(peaks).toHaveLength(1);
        expect(cents(peaks[0].freqHz, freqHz)).toBeLessThan(freqHz < 60 ? 12 : 5);
        expect(Math.abs(peaks[0].db - (-20 + tiltDb(freqHz)))).toBeLessThan(0.4);
      }),
      { numRuns: 60 },
    );
  });

  it.each([44_100, 48_000])('shows tones at 41.2 and 49 Hz as two peaks at %i Hz', (rate) => {
    const spectrum = analyse(
      [
        [41.2, -20],
        [49, -20],
      ],
      rate,
    );
    const [high, low] = strongestPeaks(spectrum, 20, 200, 5);
    expect(cents(low.freqHz, 41.2)).toBeLessThan(10);
    expect(cents(high.freqHz, 49)).toBeLessThan(10);
    expect(low.db - levelAt(spectrum, 45)).toBeGreaterThan(10);
  });

  it('follows a high tone within 0.1 s, and falls to the floor after it', () => {
    const analyser = createSpectrumAnalyser(RATE);
    expect(levelAt(play(analyser, tones([[8000, -30]], 0.1)), 8000)).toBeGreaterThan(
      -32 + tiltDb(8000),
    );
    expect(Math.max(...play(analyser, new Float32Array(3 * RATE)))).toBe(SPECTRUM_FLOOR_DB);
  });

  it('shows sound that is only in the side', () => {
    const left = tones([[1000, -20]], 0.5);
    const spectrum = play(
      createSpectrumAnalyser(RATE),
      left,
      left.map((x) => -x),
    );
    expect(levelAt(spectrum, 1000)).toBeGreaterThan(-21);
  });

  it('stays finite through samples that are not', () => {
    const hostile = tones([[1000, -20]], 0.2)
      .fill(NaN, 10, 20)
      .fill(Infinity, 500, 510);
    expect(play(createSpectrumAnalyser(RATE), hostile).every(Number.isFinite)).toBe(true);
  });
});

describe('strongestPeaks', () => {
  const chord = analyse([
    [220, -12],
    [261.63, -20],
    [329.63, -26],
    [3000, -60],
  ]);
  const rounded = (peaks) => peaks.map(({ freqHz }) => Math.round(freqHz));

  it('lists the strongest first, up to the count', () => {
    expect(rounded(strongestPeaks(chord, 20, 20_000, 3))).toEqual([220, 262, 330]);
  });

  it('keeps to the range', () => {
    expect(rounded(strongestPeaks(chord, 240, 1000, 5))).toEqual([262, 330]);
  });

  it('names only the stronger of two peaks a semitone apart', () => {
    const cluster = analyse([
      [880, -12],
      [932.33, -15],
    ]);
    expect(rounded(strongestPeaks(cluster, 20, 20_000, 5))).toEqual([880]);
  });

  it('finds nothing in silence or in a slope', () => {
    const slope = Array.from({ length: SPECTRUM_BINS }, (_, bin) => -bin / 10 + (bin % 2));
    expect(strongestPeaks(analyse([]), 20, 20_000, 5)).toEqual([]);
    expect(strongestPeaks(slope, 30, 20_000, 5)).toEqual([]);
  });
});
